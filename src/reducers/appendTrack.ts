import { MAX_TRACK_COUNT } from '../model/limits';
import { createUniqueName } from '../model/names';
import { createTrack, type Project, type Track } from '../model/project';

export function canAddTracks(project: Project, trackCount = 1): boolean {
  return project.tracks.length + trackCount <= MAX_TRACK_COUNT;
}

/**
 * Adds a track in the first unused colour, and numbers its name if another track has it. Callers
 * check `canAddTracks` and tell the user.
 */
export function appendTrack(draft: Project, fields: Pick<Track, 'name'> & Partial<Track>): void {
  if (!canAddTracks(draft)) throw new Error(`A project holds at most ${MAX_TRACK_COUNT} tracks`);
  const usedColorIndices = new Set(draft.tracks.map(track => track.colorIndex));
  let colorIndex = 0;
  while (usedColorIndices.has(colorIndex)) colorIndex++;
  const usedNames = draft.tracks.map(track => track.name);
  const name = createUniqueName(fields.name, usedNames);
  draft.tracks.push(createTrack({ colorIndex, ...fields, name }));
}
