import { current } from 'immer';
import { clampNumber } from '../model/limits';
import type { Clip, Project, Track } from '../model/project';
import {
  convertProjectToAssetSec,
  getAsset,
  getClip,
  getClipEndSec,
  getTrack,
} from '../model/projectQueries';
import { MIN_CLIP_SEC, trimTiming, type RangeEdge } from './clipTiming';

export type ClipSettings = Pick<
  Clip,
  'gainDb' | 'mute' | 'interferenceFilterEnabled' | 'humFilterEnabled'
>;

export type FadeField = 'fadeInSec' | 'fadeOutSec';

export const CLIP_GAIN_RANGE_DB = { min: -24, max: 12 };

function addClip(draft: Project, trackId: string, clip: Clip): void {
  getTrack(draft, trackId).clips.push(clip);
}

export function deleteClip(draft: Project, clipId: string): void {
  const { track, clip } = getClip(draft, clipId);
  track.clips.splice(track.clips.indexOf(clip), 1);
}

export function updateClip(draft: Project, clipId: string, settings: Partial<ClipSettings>): void {
  Object.assign(getClip(draft, clipId).clip, settings);
}

export function moveClip(draft: Project, clipId: string, startSec: number): void {
  getClip(draft, clipId).clip.startSec = Math.max(0, startSec);
}

export function moveClipToTrack(draft: Project, clipId: string, trackId: string): void {
  const { track, clip } = getClip(draft, clipId);
  if (track.id === trackId) return;
  deleteClip(draft, clipId);
  addClip(draft, trackId, clip);
}

/** Moves one edge towards the project time `timeSec`, and shortens fades that no longer fit. */
export function trimClip(draft: Project, clipId: string, edge: RangeEdge, timeSec: number): void {
  const { clip } = getClip(draft, clipId);
  Object.assign(clip, trimTiming(clip, edge, timeSec, getAsset(draft, clip.assetId).durationSec));
  const lengthSec = clip.outSec - clip.inSec;
  const excessRatio = Math.max(1, (clip.fadeInSec + clip.fadeOutSec) / lengthSec);
  clip.fadeInSec /= excessRatio;
  clip.fadeOutSec /= excessRatio;
}

/** Undoes all trimming. The clip moves later if its audio would otherwise start before time 0. */
export function restoreClipLength(draft: Project, clipId: string): void {
  const { clip } = getClip(draft, clipId);
  clip.startSec = Math.max(0, clip.startSec - clip.inSec);
  clip.inSec = 0;
  clip.outSec = getAsset(draft, clip.assetId).durationSec;
}

export function canCropClip(clip: Clip, startSec: number, endSec: number): boolean {
  const overlapSec = Math.min(endSec, getClipEndSec(clip)) - Math.max(startSec, clip.startSec);
  return overlapSec >= MIN_CLIP_SEC;
}

/** Keeps the part of the clip that lies between two project times, if there is one. */
export function cropClip(draft: Project, clipId: string, startSec: number, endSec: number): void {
  const { clip } = getClip(draft, clipId);
  if (!canCropClip(clip, startSec, endSec)) return;
  if (endSec < getClipEndSec(clip)) trimClip(draft, clipId, 'end', endSec);
  if (startSec > clip.startSec) trimClip(draft, clipId, 'start', startSec);
}

export function canSplitClip(clip: Clip, timeSec: number): boolean {
  return timeSec >= clip.startSec + MIN_CLIP_SEC && timeSec <= getClipEndSec(clip) - MIN_CLIP_SEC;
}

/**
 * Gives the part after the project time `timeSec` to a new clip. A fade keeps its length even when
 * it crosses the cut, because the mixer renders contiguous parts as one clip.
 */
export function splitClip(draft: Project, clipId: string, timeSec: number, newClipId: string) {
  const { track, clip } = getClip(draft, clipId);
  if (!canSplitClip(clip, timeSec)) return;
  const cutSec = convertProjectToAssetSec(clip, timeSec);
  const secondPart = { id: newClipId, startSec: timeSec, inSec: cutSec, fadeInSec: 0 };
  track.clips.push({ ...current(clip), ...secondPart });
  clip.outSec = cutSec;
  clip.fadeOutSec = 0;
}

/** Adds `clip` at the first position from its `startSec` where it overlaps no other clip. */
export function insertClip(track: Track, clip: Clip): void {
  const lengthSec = clip.outSec - clip.inSec;
  let { startSec } = clip;
  for (const other of [...track.clips].sort((left, right) => left.startSec - right.startSec)) {
    if (canCropClip(other, startSec, startSec + lengthSec)) startSec = getClipEndSec(other);
  }
  track.clips.push({ ...clip, startSec });
}

export function duplicateClip(draft: Project, clipId: string, newClipId: string): void {
  const { track, clip } = getClip(draft, clipId);
  insertClip(track, { ...current(clip), id: newClipId, startSec: getClipEndSec(clip) });
}

/** The opposite fade is shortened where the two would overlap. */
export function setClipFade(draft: Project, clipId: string, field: FadeField, fadeSec: number) {
  const { clip } = getClip(draft, clipId);
  const lengthSec = clip.outSec - clip.inSec;
  const oppositeField = field === 'fadeInSec' ? 'fadeOutSec' : 'fadeInSec';
  clip[field] = clampNumber(fadeSec, 0, lengthSec);
  clip[oppositeField] = Math.min(clip[oppositeField], lengthSec - clip[field]);
}
