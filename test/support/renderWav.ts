import path from 'node:path';
import type { Project } from '../../src/model/project';
import { createMix } from '../../src/services/engine/createMix';
import type { Services } from '../../src/services/interfaces/Services';
import { SAMPLE_RATE } from './audioFiles';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Renders `project` as it plays, and returns the path of the file. */
export async function renderWav({ engine, files }: Services, project: Project): Promise<string> {
  const outputPath = path.join(createTemporaryDirectory(), `${project.id}.wav`);
  const options = { outputPath, format: 'wav', sampleRate: SAMPLE_RATE, bitrateKbps: 0 } as const;
  await engine.renderProject(
    'export',
    createMix(project, files.documentDirectory),
    options,
    () => {},
  );
  return outputPath;
}
