import type { MixExcerpt } from '@pitchloom/audio-engine';
import type { Project } from '../../model/project';
import type { JobOptions } from '../engine/engineJob';
import type { Services } from '../interfaces/Services';
import { renderToFile, type ExportedFile } from './exportProject';

/** `uri` identifies the file in Android's ringtone collection. */
export type Ringtone = { file: ExportedFile; title: string } & (
  { nextStep: 'none' | 'setManually' } | { nextStep: 'requestPermission'; uri: string }
);

/** Renders `excerpt` and, where the system allows it, makes it the default ringtone. */
export async function createRingtone(
  services: Services,
  project: Project,
  excerpt: MixExcerpt,
  options?: JobOptions,
): Promise<Ringtone> {
  const { ringtones } = services;
  const file = await renderToFile(
    services,
    project,
    {
      format: 'm4a',
      sampleRate: 44100,
      bitrateKbps: 256,
      fileName: project.title,
      range: excerpt.range,
      excerpt,
    },
    options,
  );
  const title = file.name.replace(/\.m4a$/, '');
  if (!ringtones.isSupported) return { file, title, nextStep: 'setManually' };
  const uri = await ringtones.addRingtone(file.path, title);
  if (!(await ringtones.hasPermission()))
    return { file, title, nextStep: 'requestPermission', uri };
  await ringtones.setDefaultRingtone(uri);
  return { file, title, nextStep: 'none' };
}
