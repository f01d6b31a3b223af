import type { TimeRange } from '@pitchloom/audio-engine';
import { clampNumber, type NumberRange } from '../../../model/limits';

/** The column of note names, which covers the left edge of the canvas. */
export const GUTTER_WIDTH = 40;

/** The minimum bounds the number of notes on screen, and with it the cost of a frame. */
export const POINTS_PER_SEC_RANGE: NumberRange = { min: 20, max: 900 };
const ROW_HEIGHT_RANGE: NumberRange = { min: 5, max: 72 };

/** A fitted view keeps short notes wide enough to tap, and a single note from filling it. */
const FITTED_POINTS_PER_SEC: NumberRange = { min: 64, max: 130 };
const MAX_FITTED_ROW_HEIGHT = 30;
const FIT_MARGIN_X = 16;
/** Half the height of a loud note's blob, in rows. */
const FIT_MARGIN_ROWS = 0.75;
/** A revealed note has room for one more step. */
const REVEAL_MARGIN_ROWS = 1.5;
/** Fingers that are closer than this along an axis do not zoom that axis. */
const MIN_PINCH_SPAN = 56;

export interface Point {
  x: number;
  y: number;
}

/** The size of the canvas, and the heights that floating controls cover. */
export interface CanvasFrame {
  width: number;
  height: number;
  insetTop: number;
  insetBottom: number;
}

export interface Camera {
  /** Project time at the right edge of the gutter. */
  startSec: number;
  /** Pitch at the top edge of the canvas. */
  topPitch: number;
  pointsPerSec: number;
  rowHeight: number;
}

export interface Viewport extends CanvasFrame, Camera {}

/** A rectangle in project time and pitch. */
export interface Region extends TimeRange {
  lowPitch: number;
  highPitch: number;
}

export function convertSecToX(viewport: Viewport, timeSec: number): number {
  'worklet';
  return GUTTER_WIDTH + (timeSec - viewport.startSec) * viewport.pointsPerSec;
}

export function convertXToSec(viewport: Viewport, x: number): number {
  'worklet';
  return viewport.startSec + (x - GUTTER_WIDTH) / viewport.pointsPerSec;
}

export function convertPitchToY(viewport: Viewport, pitch: number): number {
  'worklet';
  return (viewport.topPitch - pitch) * viewport.rowHeight;
}

export function convertYToPitch(viewport: Viewport, y: number): number {
  'worklet';
  return viewport.topPitch - y / viewport.rowHeight;
}

export function getVisibleSec(viewport: Viewport): number {
  'worklet';
  return (viewport.width - GUTTER_WIDTH) / viewport.pointsPerSec;
}

export function getVisibleRange(viewport: Viewport): TimeRange {
  'worklet';
  return { startSec: viewport.startSec, endSec: viewport.startSec + getVisibleSec(viewport) };
}

export function isTimeVisible(viewport: Viewport, timeSec: number): boolean {
  'worklet';
  return timeSec >= viewport.startSec && timeSec <= viewport.startSec + getVisibleSec(viewport);
}

/** Returns the values of `startSec` and `topPitch` that keep the view inside `bounds`. */
export function getScrollLimits(
  viewport: Viewport,
  bounds: Region,
): Record<'startSec' | 'topPitch', NumberRange> {
  'worklet';
  const marginSec = FIT_MARGIN_X / viewport.pointsPerSec;
  const firstSec = bounds.startSec - marginSec;
  const lastSec = bounds.endSec + marginSec - getVisibleSec(viewport);
  const lowestTopPitch = bounds.lowPitch + viewport.height / viewport.rowHeight;
  return {
    startSec: { min: firstSec, max: Math.max(firstSec, lastSec) },
    topPitch: {
      min: Math.min(lowestTopPitch, bounds.highPitch),
      max: Math.max(lowestTopPitch, bounds.highPitch),
    },
  };
}

export function clampViewport(viewport: Viewport, bounds: Region): Viewport {
  'worklet';
  const { startSec, topPitch } = getScrollLimits(viewport, bounds);
  return {
    ...viewport,
    startSec: clampNumber(viewport.startSec, startSec.min, startSec.max),
    topPitch: clampNumber(viewport.topPitch, topPitch.min, topPitch.max),
  };
}

/** Scales each axis, and moves the time and pitch that were at `from` to `to`. */
export function zoomViewport(viewport: Viewport, scale: Point, from: Point, to: Point): Viewport {
  'worklet';
  const { min, max } = POINTS_PER_SEC_RANGE;
  const pointsPerSec = clampNumber(viewport.pointsPerSec * scale.x, min, max);
  const rowHeight = clampNumber(
    viewport.rowHeight * scale.y,
    ROW_HEIGHT_RANGE.min,
    ROW_HEIGHT_RANGE.max,
  );
  return {
    ...viewport,
    pointsPerSec,
    rowHeight,
    startSec: convertXToSec(viewport, from.x) - (to.x - GUTTER_WIDTH) / pointsPerSec,
    topPitch: convertYToPitch(viewport, from.y) + to.y / rowHeight,
  };
}

function getPinchScale(fromSpan: number, toSpan: number): number {
  'worklet';
  return Math.max(Math.abs(toSpan), MIN_PINCH_SPAN) / Math.max(Math.abs(fromSpan), MIN_PINCH_SPAN);
}

function getMidpoint([first, second]: readonly Point[]): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Returns the view after two fingers have moved from the points `from` to the points `to`. */
export function pinchViewport(
  viewport: Viewport,
  from: readonly Point[],
  to: readonly Point[],
): Viewport {
  'worklet';
  const scale = {
    x: getPinchScale(from[1].x - from[0].x, to[1].x - to[0].x),
    y: getPinchScale(from[1].y - from[0].y, to[1].y - to[0].y),
  };
  return zoomViewport(viewport, scale, getMidpoint(from), getMidpoint(to));
}

/** Centres `range`, or shows its start when it is longer than the view. */
function centreRange(viewport: Viewport, range: TimeRange): Viewport {
  const spareSec = getVisibleSec(viewport) - (range.endSec - range.startSec);
  const marginSec = Math.max(spareSec / 2, FIT_MARGIN_X / viewport.pointsPerSec);
  return { ...viewport, startSec: range.startSec - marginSec };
}

export function fitRange(viewport: Viewport, range: TimeRange): Viewport {
  const availableWidth = viewport.width - GUTTER_WIDTH - 2 * FIT_MARGIN_X;
  const { min, max } = FITTED_POINTS_PER_SEC;
  const pointsPerSec = clampNumber(availableWidth / (range.endSec - range.startSec), min, max);
  return centreRange({ ...viewport, pointsPerSec }, range);
}

function centreRows(viewport: Viewport, { lowPitch, highPitch }: Region): Viewport {
  const centreY = (viewport.insetTop + viewport.height - viewport.insetBottom) / 2;
  return { ...viewport, topPitch: (lowPitch + highPitch) / 2 + centreY / viewport.rowHeight };
}

/** Zooms the rows of `region` to fill the height between the insets, up to `maxRowHeight`. */
export function fitRows(
  viewport: Viewport,
  region: Region,
  maxRowHeight = MAX_FITTED_ROW_HEIGHT,
): Viewport {
  const availableHeight = viewport.height - viewport.insetTop - viewport.insetBottom;
  const rowCount = region.highPitch - region.lowPitch + 2 * FIT_MARGIN_ROWS;
  const rowHeight = clampNumber(availableHeight / rowCount, ROW_HEIGHT_RANGE.min, maxRowHeight);
  return centreRows({ ...viewport, rowHeight }, region);
}

export function areRowsVisible(viewport: Viewport, region: Region): boolean {
  return (
    convertPitchToY(viewport, region.highPitch) >= viewport.insetTop &&
    convertPitchToY(viewport, region.lowPitch) <= viewport.height - viewport.insetBottom
  );
}

/** Scrolls as little as the rows of `region` need, or centres them if they do not fit. */
export function revealRows(viewport: Viewport, region: Region): Viewport {
  if (areRowsVisible(viewport, region)) return viewport;
  const { height, insetTop, insetBottom, rowHeight, topPitch } = viewport;
  const min = region.highPitch + REVEAL_MARGIN_ROWS + insetTop / rowHeight;
  const max = region.lowPitch - REVEAL_MARGIN_ROWS + (height - insetBottom) / rowHeight;
  if (min > max) return centreRows(viewport, region);
  return { ...viewport, topPitch: clampNumber(topPitch, min, max) };
}

export function revealRange(viewport: Viewport, range: TimeRange): Viewport {
  const isVisible =
    isTimeVisible(viewport, range.startSec) && isTimeVisible(viewport, range.endSec);
  return isVisible ? viewport : centreRange(viewport, range);
}
