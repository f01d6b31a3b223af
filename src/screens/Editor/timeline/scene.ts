import type { TimeRange } from '@pitchloom/audio-engine';
import {
  getMusicalContext,
  type Clip,
  type ClipTiming,
  type Project,
} from '../../../model/project';
import { getAsset, getProjectDurationSec, isTrackAudible } from '../../../model/projectQueries';
import type { GridContext } from '../../../music/grid';
import { placeClipNotes } from '../../../music/noteRanges';
import { getTrackColor, type ColorName } from '../../../theme/themes';

export interface ClipPlacement extends ClipTiming {
  trackIndex: number;
}

export interface SceneAsset {
  id: string;
  durationSec: number;
}

export interface SceneClip extends ClipPlacement {
  id: string;
  asset: SceneAsset;
  /** Converts a peak amplitude to a fraction of the clip's height. It includes the clip's gain. */
  peakScale: number;
  fadeInSec: number;
  fadeOutSec: number;
  isMuted: boolean;
  /** The ranges of asset time in which a harmony voice sounds. Null for any other clip. */
  soundingRanges: TimeRange[] | null;
}

/** What the UI thread needs to draw and hit-test a project: plain data, without the notes. */
export interface Scene {
  tracks: { color: ColorName; isAudible: boolean }[];
  /** In drawing order. */
  clips: SceneClip[];
  durationSec: number;
  grid: GridContext;
}

/** Keeps near-silence from being enlarged to full height. */
const MIN_FULL_SCALE = 0.05;

/** Clips are immutable, so an edit converts only those that it changed. */
const sceneClipCache = new WeakMap<Clip, SceneClip>();

function listSoundingRanges(clip: Clip): TimeRange[] | null {
  const { notes, silencesGaps } = clip.noteMap;
  if (!notes || !silencesGaps) return null;
  return placeClipNotes(notes, clip)
    .filter(({ note }) => !note.isMuted)
    .map(({ startSec, endSec }) => ({ startSec, endSec }));
}

function getSceneClip(project: Project, clip: Clip, trackIndex: number): SceneClip {
  const cachedClip = sceneClipCache.get(clip);
  if (cachedClip?.trackIndex === trackIndex) return cachedClip;
  const { id, startSec, inSec, outSec, fadeInSec, fadeOutSec } = clip;
  const { durationSec, overviewPeaks } = getAsset(project, clip.assetId);
  const sceneClip = {
    id,
    trackIndex,
    startSec,
    inSec,
    outSec,
    fadeInSec,
    fadeOutSec,
    asset: { id: clip.assetId, durationSec },
    peakScale: 10 ** (clip.gainDb / 20) / Math.max(MIN_FULL_SCALE, ...overviewPeaks),
    isMuted: clip.mute,
    soundingRanges: listSoundingRanges(clip),
  };
  sceneClipCache.set(clip, sceneClip);
  return sceneClip;
}

/** Later clips come last, so they lie on top where clips overlap. */
export function sortClipsByStart(clips: readonly Clip[]): Clip[] {
  return [...clips].sort((left, right) => left.startSec - right.startSec);
}

export function createScene(project: Project): Scene {
  const { bpm, gridOffsetSec, beatsPerBar, beatUnit } = getMusicalContext(project);
  return {
    tracks: project.tracks.map(track => ({
      color: getTrackColor(track.colorIndex),
      isAudible: isTrackAudible(project, track),
    })),
    clips: project.tracks.flatMap((track, trackIndex) =>
      sortClipsByStart(track.clips).map(clip => getSceneClip(project, clip, trackIndex)),
    ),
    durationSec: getProjectDurationSec(project),
    grid: { bpm, gridOffsetSec, beatsPerBar, beatUnit },
  };
}
