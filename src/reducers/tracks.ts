import { clampNumber } from '../model/limits';
import type { Project, Track } from '../model/project';
import { getTrack } from '../model/projectQueries';

export type TrackSettings = Pick<Track, 'name' | 'volumeDb' | 'pan' | 'mute' | 'solo'>;

export const TRACK_VOLUME_RANGE_DB = { min: -48, max: 12 };

export function updateTrack(draft: Project, trackId: string, settings: Partial<TrackSettings>) {
  Object.assign(getTrack(draft, trackId), settings);
}

export function moveTrack(draft: Project, trackId: string, targetIndex: number): void {
  const track = getTrack(draft, trackId);
  const index = draft.tracks.indexOf(track);
  const newIndex = clampNumber(targetIndex, 0, draft.tracks.length - 1);
  if (newIndex === index) return;
  draft.tracks.splice(index, 1);
  draft.tracks.splice(newIndex, 0, track);
}

export function deleteTrack(draft: Project, trackId: string): void {
  draft.tracks.splice(draft.tracks.indexOf(getTrack(draft, trackId)), 1);
}

/** Returns the first name from `formatName` that no track has, counting from `firstNumber`. */
export function chooseTrackName(
  project: Project,
  formatName: (number: number) => string,
  firstNumber = project.tracks.length + 1,
): string {
  const names = new Set(project.tracks.map(track => track.name));
  let number = firstNumber;
  while (names.has(formatName(number))) number++;
  return formatName(number);
}
