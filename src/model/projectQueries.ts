import type { AudioAsset } from './asset';
import type { Clip, ClipTiming, Project, Track } from './project';

export interface ClipLocation {
  track: Track;
  clip: Clip;
}

/** Also accepts an Immer draft, and then returns drafts. */
export function findClip(project: Project, clipId: string): ClipLocation | undefined {
  for (const track of project.tracks) {
    const clip = track.clips.find(candidate => candidate.id === clipId);
    if (clip) return { track, clip };
  }
  return undefined;
}

export function getClip(project: Project, clipId: string): ClipLocation {
  const location = findClip(project, clipId);
  if (!location) throw new Error(`Project ${project.id} has no clip with clipId ${clipId}`);
  return location;
}

export function getTrack(project: Project, trackId: string): Track {
  const track = project.tracks.find(candidate => candidate.id === trackId);
  if (!track) throw new Error(`Project ${project.id} has no track with trackId ${trackId}`);
  return track;
}

export function getAsset(project: Project, assetId: string): AudioAsset {
  const asset = project.assets[assetId];
  if (!asset) throw new Error(`Project ${project.id} has no asset with assetId ${assetId}`);
  return asset;
}

export function listClips(project: Project): Clip[] {
  return project.tracks.flatMap(track => track.clips);
}

export function getClipEndSec(clip: ClipTiming): number {
  'worklet';
  return clip.startSec + clip.outSec - clip.inSec;
}

export function convertAssetToProjectSec(clip: Clip, assetSec: number): number {
  return clip.startSec + assetSec - clip.inSec;
}

export function convertProjectToAssetSec(clip: ClipTiming, projectSec: number): number {
  return clip.inSec + projectSec - clip.startSec;
}

/** Returns the end of the last clip, at 100% tempo. */
export function getProjectDurationSec(project: Project): number {
  return Math.max(0, ...listClips(project).map(getClipEndSec));
}

export function hasDefaultTitle(project: Project): boolean {
  return project.title === project.defaultTitle;
}

/** True once audio has been added, even if an undo or a deletion has removed its clips. */
export function hasAssets(project: Project): boolean {
  return Object.keys(project.assets).length > 0;
}

/** Mute overrides solo. */
export function isTrackAudible(project: Project, track: Track): boolean {
  return !track.mute && (track.solo || !project.tracks.some(other => other.solo));
}

export function hasAudibleClip(project: Project): boolean {
  return project.tracks.some(
    track => isTrackAudible(project, track) && track.clips.some(clip => !clip.mute),
  );
}
