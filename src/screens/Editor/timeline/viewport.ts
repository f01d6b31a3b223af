import type { TimeRange } from '@pitchloom/audio-engine';
import { clampNumber, type NumberRange } from '../../../model/limits';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../theme/metrics';

/** The visible part of the timeline. Lengths are points. */
export interface Viewport {
  width: number;
  height: number;
  scrollX: number;
  scrollY: number;
  pointsPerSec: number;
  trackHeight: number;
}

export interface Point {
  x: number;
  y: number;
}

export const TRACK_HEADER_HEIGHT = MIN_TOUCH_SIZE;
export const TRACK_BOTTOM_PADDING = 8;

const COMPACT_TRACK_HEIGHT = 100;
const MIN_TRACK_HEIGHT = 112;
const MAX_TRACK_HEIGHT = 172;

/** Keeps a two-hour timeline narrower than Android's largest view, 2^24 pixels. */
const MAX_POINTS_PER_SEC = 600;
/** The time span of a project with no audio, and the least span of the widest zoom. */
const DEFAULT_SPAN_SEC = 30;
/** Lets the user pull the first trim handle out of the system's back gesture area. */
const LEADING_OVERSCROLL = 40;

export function convertTimeToX(viewport: Viewport, timeSec: number): number {
  'worklet';
  return SCREEN_MARGIN + timeSec * viewport.pointsPerSec - viewport.scrollX;
}

export function convertXToTime(viewport: Viewport, x: number): number {
  'worklet';
  return (x - SCREEN_MARGIN + viewport.scrollX) / viewport.pointsPerSec;
}

export function getVisibleRange(viewport: Viewport): TimeRange {
  'worklet';
  return {
    startSec: convertXToTime(viewport, 0),
    endSec: convertXToTime(viewport, viewport.width),
  };
}

export function getTrackIndex(viewport: Viewport, y: number): number {
  'worklet';
  return Math.floor((y + viewport.scrollY) / viewport.trackHeight);
}

export function getClipTop(viewport: Viewport, trackIndex: number): number {
  'worklet';
  return trackIndex * viewport.trackHeight + TRACK_HEADER_HEIGHT - viewport.scrollY;
}

export function getClipHeight(trackHeight: number): number {
  'worklet';
  return trackHeight - TRACK_HEADER_HEIGHT - TRACK_BOTTOM_PADDING;
}

/** A few tracks grow to use the space, and a low viewport gets compact tracks. */
export function chooseTrackHeight(viewportHeight: number, trackCount: number): number {
  'worklet';
  const isLow = viewportHeight < 3 * MIN_TRACK_HEIGHT;
  const minHeight = isLow ? COMPACT_TRACK_HEIGHT : MIN_TRACK_HEIGHT;
  const fittedHeight = Math.floor(viewportHeight / Math.max(1, trackCount));
  return clampNumber(fittedHeight, minHeight, MAX_TRACK_HEIGHT);
}

/** Returns the `pointsPerSec` that shows the whole project between the margins. */
export function getFittedZoom(width: number, durationSec: number): number {
  'worklet';
  const contentWidth = Math.max(1, width - 2 * SCREEN_MARGIN);
  return Math.min(MAX_POINTS_PER_SEC, contentWidth / (durationSec || DEFAULT_SPAN_SEC));
}

function getZoomLimits(width: number, durationSec: number): NumberRange {
  'worklet';
  const widestSpanSec = Math.max(DEFAULT_SPAN_SEC, 2 * durationSec);
  return { min: getFittedZoom(width, widestSpanSec), max: MAX_POINTS_PER_SEC };
}

/** The end of the project can scroll to the centre, which leaves room to drop a clip after it. */
export function getScrollXLimits(viewport: Viewport, durationSec: number): NumberRange {
  'worklet';
  const endX = SCREEN_MARGIN + durationSec * viewport.pointsPerSec;
  return { min: -LEADING_OVERSCROLL, max: Math.max(0, endX - viewport.width / 2) };
}

export function getScrollYLimits(viewport: Viewport, trackCount: number): NumberRange {
  'worklet';
  return { min: 0, max: Math.max(0, trackCount * viewport.trackHeight - viewport.height) };
}

/** Multiplies the zoom by `scale`, within its limits, and keeps the time at `focusX` in place. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  focusX: number,
  durationSec: number,
): Viewport {
  'worklet';
  const zoomLimits = getZoomLimits(viewport.width, durationSec);
  const pointsPerSec = clampNumber(viewport.pointsPerSec * scale, zoomLimits.min, zoomLimits.max);
  const zoomed = { ...viewport, pointsPerSec };
  const scrollX = SCREEN_MARGIN + convertXToTime(viewport, focusX) * pointsPerSec - focusX;
  const minScrollX = Math.min(0, viewport.scrollX);
  const maxScrollX = getScrollXLimits(zoomed, durationSec).max;
  return { ...zoomed, scrollX: clampNumber(scrollX, minScrollX, maxScrollX) };
}

export function isRangeVisible(viewport: Viewport, startSec: number, endSec: number): boolean {
  'worklet';
  return (
    convertTimeToX(viewport, endSec) >= 0 && convertTimeToX(viewport, startSec) <= viewport.width
  );
}

/** The first audio is fitted, and a view of the whole project stays one when the project grows. */
export function shouldFitAddedAudio(viewport: Viewport, durationSec: number, previousSec: number) {
  'worklet';
  const { startSec, endSec } = getVisibleRange(viewport);
  return previousSec === 0 || (startSec <= 0 && previousSec <= endSec && endSec < durationSec);
}

/** Returns the `scrollX` that puts `timeSec` near the leading edge. */
export function getScrollXForTime(viewport: Viewport, timeSec: number): number {
  'worklet';
  return Math.max(0, timeSec * viewport.pointsPerSec - SCREEN_MARGIN);
}

/** Returns the nearest `scrollY` that shows the whole track. */
export function getScrollYForTrack(viewport: Viewport, trackIndex: number): number {
  'worklet';
  const top = trackIndex * viewport.trackHeight;
  return clampNumber(viewport.scrollY, top + viewport.trackHeight - viewport.height, top);
}

/**
 * The view follows a playhead that leaves it or jumps. It stays where the user has scrolled while
 * the playhead moves on outside it.
 */
export function shouldFollowPlayhead(viewport: Viewport, timeSec: number, previousSec: number) {
  'worklet';
  const maxFrameStepSec = 0.5;
  if (isRangeVisible(viewport, timeSec, timeSec)) return false;
  const hasJumped = Math.abs(timeSec - previousSec) > maxFrameStepSec;
  return hasJumped || isRangeVisible(viewport, previousSec, previousSec);
}
