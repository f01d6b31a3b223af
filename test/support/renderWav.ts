import type { Project } from '../../src/model/project';
import { renderToFile } from '../../src/services/export/exportProject';
import type { Services } from '../../src/services/interfaces/Services';
import { SAMPLE_RATE } from './audioFiles';

/** Renders `project` as it plays, and returns the path of the file. */
export async function renderWav(services: Services, project: Project): Promise<string> {
  const settings = {
    format: 'wav',
    sampleRate: SAMPLE_RATE,
    bitrateKbps: 0,
    fileName: 'Mix',
  } as const;
  return (await renderToFile(services, project, settings)).path;
}
