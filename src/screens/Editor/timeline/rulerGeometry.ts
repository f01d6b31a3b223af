import type { TimeRange } from '@pitchloom/audio-engine';
import { formatDuration, formatPosition } from '../../../i18n/formatters';
import type { RangeEdge } from '../../../reducers/clipTiming';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { convertTimeToX, getVisibleRange, type Viewport } from './viewport';

export interface RulerMark {
  x: number;
  label: string;
}

export const RULER_HEIGHT = MIN_TOUCH_SIZE;

const MARK_STEPS_SEC = [0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600];
const MIN_MARK_SPACING = 56;

/** Includes the mark before the leading edge, whose label may still be visible. */
export function listRulerMarks(viewport: Viewport): RulerMark[] {
  'worklet';
  const minStepSec = MIN_MARK_SPACING / viewport.pointsPerSec;
  const stepSec =
    MARK_STEPS_SEC.find(step => step >= minStepSec) ?? 3600 * Math.ceil(minStepSec / 3600);
  const { startSec, endSec } = getVisibleRange(viewport);
  const marks: RulerMark[] = [];
  for (let index = Math.max(0, Math.floor(startSec / stepSec)); index * stepSec < endSec; index++) {
    const timeSec = index * stepSec;
    const label = stepSec < 1 ? formatPosition(timeSec) : formatDuration(timeSec);
    marks.push({ x: convertTimeToX(viewport, timeSec), label });
  }
  return marks;
}

/** Returns the nearer edge of the loop if it is within reach of `x`. */
export function findLoopEdge(viewport: Viewport, loop: TimeRange, x: number): RangeEdge | null {
  'worklet';
  const startDistance = Math.abs(convertTimeToX(viewport, loop.startSec) - x);
  const endDistance = Math.abs(convertTimeToX(viewport, loop.endSec) - x);
  if (Math.min(startDistance, endDistance) > MIN_TOUCH_SIZE / 2) return null;
  return startDistance < endDistance ? 'start' : 'end';
}
