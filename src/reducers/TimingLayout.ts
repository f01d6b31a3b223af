import { clampNumber, type NumberRange } from '../model/limits';
import { NOTE_EDIT_RANGES, type Note } from '../model/note';
import type { Clip } from '../model/project';
import { areNotesConnected, getLeadInStartSec } from '../music/noteBounds';
import { getTimeShifts } from '../music/noteRanges';
import { getSlackSec, MINIMUM_GAP_SEC, SHIFT_TOLERANCE_SEC } from '../music/timeShifts';
import { editNote } from './notes';

const { min: MIN_SCALE, max: MAX_SCALE } = NOTE_EDIT_RANGES.lengthScale;
/** A note's onset stays this far before the clip's end, so that the note remains reachable. */
const END_MARGIN_SEC = 0.05;

function removeRoundingError(shiftSec: number): number {
  return Math.abs(shiftSec) < SHIFT_TOLERANCE_SEC ? 0 : shiftSec;
}

function hasTimingEdit(note: Note): boolean {
  return note.timeOffsetSec !== 0 || note.lengthScale !== 1;
}

/**
 * A working copy of where a clip's note edges sound, which turns edge moves into `timeOffsetSec`
 * and `lengthScale` values that the time map reproduces. A shift is edited time minus source time.
 */
export class TimingLayout {
  private readonly startShifts: Float64Array;
  private readonly endShifts: Float64Array;
  private readonly changedIndices = new Set<number>();

  constructor(
    private readonly notes: readonly Note[],
    private readonly clip: Clip,
  ) {
    const shifts = getTimeShifts(notes, clip.noteMap.polyphonic);
    this.startShifts = shifts.startSec;
    this.endShifts = shifts.endSec;
  }

  getOnsetSec(index: number): number {
    return this.notes[index].startSec + this.startShifts[index];
  }

  getEndSec(index: number): number {
    return this.notes[index].startSec + this.notes[index].lengthSec + this.endShifts[index];
  }

  /** Returns by how much the note's length can change. */
  getGrowthLimits(index: number): NumberRange {
    const { lengthSec } = this.notes[index];
    const currentSec = this.getEndSec(index) - this.getOnsetSec(index);
    return { min: MIN_SCALE * lengthSec - currentSec, max: MAX_SCALE * lengthSec - currentSec };
  }

  /** Returns how far the onset can move within the clip. */
  getClipLimits(index: number): NumberRange {
    const earliestSec = Math.max(
      this.clip.inSec,
      this.clip.noteMap.polyphonic ? 0 : MINIMUM_GAP_SEC,
    );
    const leadInStartSec = getLeadInStartSec(this.notes[index]) + this.startShifts[index];
    return {
      min: Math.min(earliestSec - leadInStartSec, 0),
      max: Math.max(this.clip.outSec - END_MARGIN_SEC - this.getOnsetSec(index), 0),
    };
  }

  /** Returns how far the onset can move while the previous note's onset stays. */
  getOnsetLimits(index: number): NumberRange {
    if (!this.hasNext(index - 1)) return { min: -Infinity, max: Infinity };
    const growth = this.getGrowthLimits(index - 1);
    return {
      min: growth.min - this.getSilenceSec(index - 1),
      max: this.isConnected(index - 1) ? growth.max : Infinity,
    };
  }

  /** Returns how far the end can move while the next note's end stays. */
  getEndLimits(index: number): NumberRange {
    if (!this.hasNext(index)) return { min: -Infinity, max: Infinity };
    const growth = this.getGrowthLimits(index + 1);
    return {
      min: this.isConnected(index) ? -growth.max : -Infinity,
      max: this.getSilenceSec(index) - growth.min,
    };
  }

  /** Returns whether the note's end and the next note's onset are one edge. */
  isConnected(index: number): boolean {
    return this.hasNext(index) && areNotesConnected(this.notes[index], this.notes[index + 1]);
  }

  /** Returns the silence after the note that a move can use up. It is negative for an overlap. */
  getSilenceSec(index: number): number {
    if (!this.hasNext(index)) return Infinity;
    const slackSec = getSlackSec(this.notes[index], this.notes[index + 1]);
    return slackSec + this.startShifts[index + 1] - this.endShifts[index];
  }

  /** Moves the note's edges and nothing else. Call `adjustNeighbours` afterwards. */
  moveEdges(index: number, onsetDeltaSec: number, endDeltaSec: number): void {
    if (removeRoundingError(onsetDeltaSec) === 0 && removeRoundingError(endDeltaSec) === 0) return;
    this.startShifts[index] += onsetDeltaSec;
    this.endShifts[index] += endDeltaSec;
    this.changedIndices.add(index);
  }

  /** Moves the facing edges of the adjacent notes so that they neither overlap nor come apart. */
  adjustNeighbours(index: number): void {
    const beforeSec = this.getMismatchSec(index - 1);
    if (beforeSec !== 0) this.adjustNeighbour(index - 1, 0, beforeSec);
    const afterSec = this.getMismatchSec(index);
    if (afterSec !== 0) this.adjustNeighbour(index + 1, -afterSec, 0);
  }

  /** Moves the onset as far as the limits allow and keeps the end. */
  moveOnset(index: number, deltaSec: number): void {
    const growth = this.getGrowthLimits(index);
    const limits = [this.getClipLimits(index), this.getOnsetLimits(index)];
    const ownLimits = { min: -growth.max, max: -growth.min };
    this.moveEdges(index, clampToLimits(deltaSec, [...limits, ownLimits]), 0);
    this.adjustNeighbours(index);
  }

  /** Moves the end as far as the limits allow and keeps the onset. */
  moveEnd(index: number, deltaSec: number): void {
    const limits = [this.getEndLimits(index), this.getGrowthLimits(index)];
    this.moveEdges(index, 0, clampToLimits(deltaSec, limits));
    this.adjustNeighbours(index);
  }

  /** Returns the note list with the moves applied. Unchanged notes keep their identity. */
  createNotes(): Note[] {
    return this.notes.map((note, index) => {
      if (!this.changedIndices.has(index)) return note;
      const timeOffsetSec = removeRoundingError(this.startShifts[index]);
      const growthSec = removeRoundingError(this.endShifts[index] - timeOffsetSec);
      return editNote(note, { timeOffsetSec, lengthScale: 1 + growthSec / note.lengthSec });
    });
  }

  private hasNext(index: number): boolean {
    return !this.clip.noteMap.polyphonic && index >= 0 && index + 1 < this.notes.length;
  }

  /** Returns the opening (positive) or overlap (negative) after the note that must be closed. */
  private getMismatchSec(index: number): number {
    const silenceSec = this.getSilenceSec(index);
    return removeRoundingError(this.isConnected(index) ? silenceSec : Math.min(silenceSec, 0));
  }

  /** A neighbour without timing edits stays unedited, since the time map makes it give way. */
  private adjustNeighbour(index: number, onsetDeltaSec: number, endDeltaSec: number): void {
    this.startShifts[index] += onsetDeltaSec;
    this.endShifts[index] += endDeltaSec;
    if (hasTimingEdit(this.notes[index])) this.changedIndices.add(index);
  }
}

/** Returns the move nearest to `deltaSec` that lies within all of `limits`. */
export function clampToLimits(deltaSec: number, limits: readonly NumberRange[]): number {
  return limits.reduce((sec, { min, max }) => clampNumber(sec, min, max), deltaSec);
}
