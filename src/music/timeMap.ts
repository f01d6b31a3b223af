import type { Note } from '../model/note';
import { getLeadInStartSec, getTailEndSec } from './noteBounds';
import { computeTimeShifts, MINIMUM_GAP_SEC, SHIFT_TOLERANCE_SEC } from './timeShifts';

/** The part of a gap at each end that moves with the adjacent note, to keep its reverberation. */
const GAP_MARGIN_RATIO = 0.25;
/** After a moved last note, the map returns to the identity within the move plus this time. */
const FINAL_GAP_SEC = 0.5;

/**
 * The piecewise-linear map from asset time to edited time of a monophonic clip. Both lists of
 * anchors increase, and the slope outside them is 1. No anchors means the identity.
 */
export interface TimeMap {
  sourceSec: readonly number[];
  outputSec: readonly number[];
}

/**
 * Lead-ins and tails keep their length. Silence absorbs a move first, then the adjacent notes do;
 * notes beyond those stay. A move or a length that cannot fit is clamped.
 */
export function createTimeMap(notes: readonly Note[]): TimeMap {
  const sourceSec: number[] = [];
  const outputSec: number[] = [];
  const map = { sourceSec, outputSec };
  if (notes.every(note => note.timeOffsetSec === 0 && note.lengthScale === 1)) return map;

  let shiftSec = 0;
  function addAnchor(atSec: number) {
    if (sourceSec.length > 0 && atSec <= sourceSec[sourceSec.length - 1] + SHIFT_TOLERANCE_SEC) {
      return;
    }
    sourceSec.push(atSec);
    outputSec.push(atSec + shiftSec);
  }
  function addStretch(startSec: number, endSec: number, endShiftSec: number) {
    if (Math.abs(endShiftSec - shiftSec) <= SHIFT_TOLERANCE_SEC) return;
    addAnchor(startSec);
    shiftSec = endShiftSec;
    addAnchor(endSec);
  }
  function addGap(startSec: number, endSec: number, endShiftSec: number) {
    const shortestSec = endSec - startSec + Math.min(endShiftSec - shiftSec, 0);
    const marginSec = GAP_MARGIN_RATIO * shortestSec;
    addStretch(startSec + marginSec, endSec - marginSec, endShiftSec);
  }

  const shifts = computeTimeShifts(notes);
  // A note at the very start has no silence to stretch, so the time before the asset serves.
  let gapStartSec = Math.min(getLeadInStartSec(notes[0]) - MINIMUM_GAP_SEC, 0);
  for (let index = 0; index < notes.length; index++) {
    const note = notes[index];
    addGap(gapStartSec, getLeadInStartSec(note), shifts.startSec[index]);
    addStretch(note.startSec, note.startSec + note.lengthSec, shifts.endSec[index]);
    gapStartSec = getTailEndSec(note);
  }
  addGap(gapStartSec, gapStartSec + Math.max(shiftSec, 0) + FINAL_GAP_SEC, 0);
  return map;
}

export function mapSourceToOutputSec(map: TimeMap, sec: number): number {
  const { sourceSec: from, outputSec: to } = map;
  const lastIndex = from.length - 1;
  if (lastIndex < 0) return sec;
  if (sec <= from[0]) return sec + (to[0] - from[0]);
  if (sec >= from[lastIndex]) return sec + (to[lastIndex] - from[lastIndex]);

  let low = 0;
  let high = lastIndex;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (from[middle] <= sec) low = middle;
    else high = middle;
  }
  // Interpolating the shift, not the time, returns unmoved times exactly.
  const lowShiftSec = to[low] - from[low];
  const fraction = (sec - from[low]) / (from[high] - from[low]);
  return sec + lowShiftSec + fraction * (to[high] - from[high] - lowShiftSec);
}
