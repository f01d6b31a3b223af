import { clampNumber } from '../../../model/limits';
import { getClipEndSec } from '../../../model/projectQueries';
import { trimTiming, type RangeEdge } from '../../../reducers/clipTiming';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import type { ClipPlacement, Scene, SceneClip } from './scene';
import { SNAP_DISTANCE, snapEdges } from './snapping';
import {
  convertTimeToX,
  convertXToTime,
  getClipHeight,
  getClipTop,
  getTrackIndex,
  type Point,
  type Viewport,
} from './viewport';

/** The body moves the clip, and an edge trims it. */
export type ClipPart = 'body' | RangeEdge;

export interface ClipDrag {
  /** The clip as it was when the drag began. */
  clip: SceneClip;
  part: ClipPart;
  /** The time from the dragged edge, or the body's start, to the finger. */
  grabOffsetSec: number;
  /** Null while snapping is off. */
  snapTargetsSec: number[] | null;
  placement: ClipPlacement;
  snapLineSec: number | null;
}

const HANDLE_REACH = MIN_TOUCH_SIZE / 2;
const EDGE_ZONE_SIZE = 36;
const MAX_EDGE_SCROLL_POINTS_PER_SEC = 600;

/** The middle third of a narrow clip stays its body. */
export function findClipPart(viewport: Viewport, clip: SceneClip, point: Point): ClipPart | null {
  'worklet';
  const top = getClipTop(viewport, clip.trackIndex);
  if (point.y < top || point.y > top + getClipHeight(viewport.trackHeight)) return null;
  const left = convertTimeToX(viewport, clip.startSec);
  const right = convertTimeToX(viewport, getClipEndSec(clip));
  if (point.x < left - HANDLE_REACH || point.x > right + HANDLE_REACH) return null;
  const innerReach = Math.min(HANDLE_REACH, (right - left) / 3);
  if (point.x <= left + innerReach) return 'start';
  return point.x >= right - innerReach ? 'end' : 'body';
}

/** Returns the time of the edge that `part` drags. The body is dragged by its start. */
export function getPartSec(placement: ClipPlacement, part: ClipPart): number {
  'worklet';
  return part === 'end' ? getClipEndSec(placement) : placement.startSec;
}

/** Returns null if `point` is not on the clip or its handles. */
export function startClipDrag(
  viewport: Viewport,
  clip: SceneClip,
  point: Point,
  snapTargetsSec: number[] | null,
): ClipDrag | null {
  'worklet';
  const part = findClipPart(viewport, clip, point);
  if (!part) return null;
  const { trackIndex, startSec, inSec, outSec } = clip;
  return {
    clip,
    part,
    grabOffsetSec: convertXToTime(viewport, point.x) - getPartSec(clip, part),
    snapTargetsSec,
    placement: { trackIndex, startSec, inSec, outSec },
    snapLineSec: null,
  };
}

export function updateClipDrag(
  viewport: Viewport,
  scene: Scene,
  drag: ClipDrag,
  point: Point,
): ClipDrag {
  'worklet';
  const { clip, part, snapTargetsSec } = drag;
  const { inSec, outSec } = clip;
  const freeSec = convertXToTime(viewport, point.x) - drag.grabOffsetSec;
  const edgesSec = part === 'body' ? [freeSec, freeSec + outSec - inSec] : [freeSec];
  const snap =
    snapTargetsSec && snapEdges(edgesSec, snapTargetsSec, scene.grid, viewport.pointsPerSec);
  const timeSec = freeSec + (snap?.offsetSec ?? 0);
  const snapLineSec = snap?.lineSec ?? null;

  if (part !== 'body') {
    const timing = trimTiming(clip, part, timeSec, clip.asset.durationSec);
    return { ...drag, placement: { ...timing, trackIndex: clip.trackIndex }, snapLineSec };
  }
  const trackIndex = clampNumber(getTrackIndex(viewport, point.y), 0, scene.tracks.length - 1);
  // A clip that is dragged straight to another track keeps its exact time.
  const isVertical =
    trackIndex !== clip.trackIndex &&
    Math.abs(freeSec - clip.startSec) * viewport.pointsPerSec < SNAP_DISTANCE;
  const startSec = isVertical ? clip.startSec : Math.max(0, timeSec);
  return {
    ...drag,
    placement: { trackIndex, startSec, inSec, outSec },
    snapLineSec: isVertical ? null : snapLineSec,
  };
}

/**
 * Returns the scroll velocity, in points per second, for a finger at `position` along an axis of
 * `length`. A drag that began inside an edge zone scrolls only once it is nearer that edge.
 */
export function getEdgeScrollVelocity(position: number, origin: number, length: number): number {
  'worklet';
  const leadingDepth = Math.min(EDGE_ZONE_SIZE, origin) - position;
  const trailingDepth = position - Math.max(length - EDGE_ZONE_SIZE, origin);
  const depth = Math.max(0, trailingDepth) - Math.max(0, leadingDepth);
  return clampNumber(depth / EDGE_ZONE_SIZE, -1, 1) * MAX_EDGE_SCROLL_POINTS_PER_SEC;
}
