import { MAX_TRACK_COUNT } from '../model/limits';
import { createTrack, type Project, type Track } from '../model/project';

export function canAddTracks(project: Project, trackCount = 1): boolean {
  return project.tracks.length + trackCount <= MAX_TRACK_COUNT;
}

/** Adds a track in the first unused colour. Callers check `canAddTracks` and tell the user. */
export function appendTrack(draft: Project, fields: Pick<Track, 'name'> & Partial<Track>): void {
  if (!canAddTracks(draft)) throw new Error(`A project holds at most ${MAX_TRACK_COUNT} tracks`);
  const usedColorIndices = new Set(draft.tracks.map(track => track.colorIndex));
  let colorIndex = 0;
  while (usedColorIndices.has(colorIndex)) colorIndex++;
  draft.tracks.push(createTrack({ colorIndex, ...fields }));
}
