import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import type { AssetSource } from '../../src/model/asset';
import type { AppRuntime } from '../../src/services/AppRuntime';
import { addAssetToProject } from '../../src/services/import/addAssetToProject';
import { createDemoProject } from '../../src/services/import/createDemoProject';
import { importFile } from '../../src/services/import/importFile';
import type { IncomingFile } from '../../src/services/interfaces/ImportSources';
import type { Services } from '../../src/services/interfaces/Services';

export const DEMO_VOCAL_PATH = path.resolve('assets/bundled/demo_vocal.m4a');
export const DEMO_PIANO_PATH = path.resolve('assets/bundled/demo_piano.m4a');
export const SAMPLE_TITLE = 'Late Night Demo';

/** Copies `sourcePath` to the cache, as a phone's picker does. */
export async function createIncomingFile(
  { files }: Pick<Services, 'files'>,
  sourcePath: string,
  source: AssetSource = 'file',
): Promise<IncomingFile> {
  const copyPath = path.join(files.cacheDirectory, randomUUID());
  await files.createDirectory(files.cacheDirectory);
  await copyFile(sourcePath, copyPath);
  return { path: copyPath, name: path.basename(sourcePath), source };
}

/** Stores the demo song, with the tracks "Lead vocal" and "Piano", and leaves it open. */
export function seedDemoProject({ services, workspace }: AppRuntime, title = SAMPLE_TITLE) {
  const names = { title, vocalTrack: 'Lead vocal', pianoTrack: 'Piano' };
  return createDemoProject(services, workspace, names);
}

/** Stores a project with one track per file, and leaves it open. */
export async function seedProject(runtime: AppRuntime, audioPaths: string[], title = SAMPLE_TITLE) {
  const { services, workspace } = runtime;
  const openProject = await workspace.createProject(title);
  for (const audioPath of audioPaths) {
    const asset = await importFile(services, await createIncomingFile(services, audioPath));
    await addAssetToProject(openProject.session, asset);
  }
  return openProject;
}
