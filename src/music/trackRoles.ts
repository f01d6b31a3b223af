import type { Clip, Project, Track } from '../model/project';

/** Tells whether the monophonic analysis of a clip, if there is one yet, heard simultaneous notes. */
export type PolyphonyTest = (clip: Clip) => boolean;

/** Returns the clips that are heard. Separation mutes its source, which the stems then replace. */
export function listActiveClips(track: Track): Clip[] {
  return track.clips.filter(clip => !clip.mute);
}

/** Returns the tracks with their own audio. A harmony track only repeats its lead. */
export function listSourceTracks(project: Project): Track[] {
  return project.tracks.filter(
    track => track.kind !== 'harmony' && listActiveClips(track).length > 0,
  );
}

/**
 * Returns the track that the key, tempo and chords come from: one in Chords mode, or else a
 * separated backing, or else one that sounds polyphonic.
 */
export function findAccompanimentTrack(
  project: Project,
  isLikelyPolyphonic: PolyphonyTest,
): Track | undefined {
  const tracks = listSourceTracks(project);
  return (
    tracks.find(track => listActiveClips(track).some(clip => clip.noteMap.polyphonic)) ??
    tracks.find(track => track.kind === 'backing') ??
    tracks.find(track => track.kind !== 'vocals' && listActiveClips(track).some(isLikelyPolyphonic))
  );
}
