import type { MixExcerpt, RenderResult, TimeRange } from '@pitchloom/audio-engine';
import { createId } from '../../model/id';
import { createSafeFileName } from '../../model/names';
import type { Project } from '../../model/project';
import { getProjectDurationSec } from '../../model/projectQueries';
import { createMix } from '../engine/createMix';
import { runEngineJob, type JobOptions } from '../engine/engineJob';
import type { Services } from '../interfaces/Services';
import type { OutgoingFile } from '../interfaces/Sharing';
import type { ProjectSession } from '../project/ProjectSession';
import { getDirectories } from '../storage/directories';
import { requireFreeSpace } from '../storage/freeSpace';
import { runRecordedJob, type ExportSettings } from '../storage/jobRecords';
import { estimateByteCount, EXPORT_FORMATS } from './exportFormats';

export interface ExportedFile extends OutgoingFile, RenderResult {
  name: string;
}

type ExportServices = Pick<Services, 'database' | 'engine' | 'files'>;

const FALLBACK_FILE_NAME = 'Pitchloom';

/** Returns how long `range`, or the whole project, lasts at the project's tempo, without tails. */
export function getOutputDurationSec(project: Project, range?: TimeRange): number {
  const lengthSec = range ? range.endSec - range.startSec : getProjectDurationSec(project);
  return (lengthSec * 100) / project.globalFx.tempoPct;
}

/** An extension that the user typed is not repeated. */
export function createExportFileName({ fileName, format }: ExportSettings): string {
  const { extension } = EXPORT_FORMATS[format];
  const baseName = fileName.trim().replace(new RegExp(`\\.${extension}$`, 'i'), '');
  return `${createSafeFileName(baseName) || FALLBACK_FILE_NAME}.${extension}`;
}

/** Renders into a new temporary directory, which the next launch deletes. */
export async function renderToFile(
  { engine, files }: ExportServices,
  project: Project,
  settings: ExportSettings & { excerpt?: MixExcerpt },
  { signal, onProgress }: JobOptions = {},
): Promise<ExportedFile> {
  const { format, sampleRate, bitrateKbps, range, excerpt } = settings;
  await requireFreeSpace(files, estimateByteCount(settings, getOutputDurationSec(project, range)));
  const directory = `${getDirectories(files).temporary}/${createId()}`;
  const name = createExportFileName(settings);
  const outputPath = `${directory}/${name}`;
  const mix = { ...createMix(project, files.documentDirectory), excerpt };
  const options = { outputPath, format, sampleRate, bitrateKbps, range };
  await files.createDirectory(directory);
  const result = await runEngineJob(engine, signal, jobId =>
    engine.renderProject(jobId, mix, options, fraction => onProgress?.(fraction)),
  );
  return { ...result, path: outputPath, name, mimeType: EXPORT_FORMATS[format].mimeType };
}

/** A successful export ends the project's draft status. */
export async function exportProject(
  services: ExportServices,
  session: ProjectSession,
  settings: ExportSettings,
  options?: JobOptions,
): Promise<ExportedFile> {
  const project = session.getProject();
  const job = { kind: 'export', data: settings } as const;
  const file = await runRecordedJob(services.database, project.id, job, () =>
    renderToFile(services, project, settings, options),
  );
  if (session.getProject().updatedAt === project.updatedAt) session.setMetadata({ isDraft: false });
  return file;
}
