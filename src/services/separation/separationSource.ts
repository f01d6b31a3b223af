import type { SeparationRequest } from '@pitchloom/audio-engine';
import { DEFAULT_GLOBAL_FX } from '../../model/effects';
import { isNoteEdited } from '../../model/note';
import { createTrack, getDefaultFilters, type Clip, type Project } from '../../model/project';
import { createClipInput } from '../engine/createMix';
import { renderToFile } from '../export/exportProject';
import type { Services } from '../interfaces/Services';

type SourceServices = Pick<Services, 'database' | 'engine' | 'files'>;
type SeparationSource = Pick<SeparationRequest, 'input' | 'range'>;

export function hasNoteEdits({ noteMap }: Clip): boolean {
  return noteMap.silencesGaps || (noteMap.notes?.some(isNoteEdited) ?? false);
}

/** Returns a project that plays only `clip` and its note edits, from time 0. */
function isolateClip(project: Project, clip: Clip): Project {
  const dryClip = {
    ...clip,
    startSec: 0,
    gainDb: 0,
    fadeInSec: 0,
    fadeOutSec: 0,
    mute: false,
    effects: [],
  };
  const track = createTrack({ name: '', colorIndex: 0, clips: [dryClip] });
  return { ...project, tracks: [track], globalFx: DEFAULT_GLOBAL_FX };
}

/**
 * Calls `separate` with the clip's audio. Note edits cannot be divided between the stems, so a clip
 * that has any is first rendered to a temporary file.
 */
export async function withSeparationSource(
  services: SourceServices,
  project: Project,
  clip: Clip,
  signal: AbortSignal | undefined,
  separate: (source: SeparationSource) => Promise<void>,
): Promise<void> {
  const { engine, files } = services;
  const input = createClipInput(project, clip, files.documentDirectory);
  if (!hasNoteEdits(clip)) {
    return separate({ input, range: { startSec: clip.inSec, endSec: clip.outSec } });
  }

  const range = { startSec: 0, endSec: clip.outSec - clip.inSec };
  const { path } = await renderToFile(
    services,
    isolateClip(project, clip),
    { format: 'wav', sampleRate: project.sampleRate, bitrateKbps: 0, fileName: 'source', range },
    { signal },
  );
  try {
    const filters = getDefaultFilters({ source: 'separation' });
    await separate({ input: { ...input, ...filters, path }, range });
  } finally {
    await engine.deleteDerivedFiles(path);
    await files.deletePath(path);
  }
}
