import { clampNumber } from '../model/limits';
import { NOTE_EDIT_RANGES, type Note } from '../model/note';
import { areNotesConnected, getGapSec, getLeadInStartSec } from './noteBounds';

/** A gap never closes completely, which keeps the time map invertible. */
export const MINIMUM_GAP_SEC = 0.01;
/** Smaller differences between shifts are rounding errors. */
export const SHIFT_TOLERANCE_SEC = 1e-9;

const MINIMUM_GROWTH = NOTE_EDIT_RANGES.lengthScale.min - 1;
const MAXIMUM_GROWTH = NOTE_EDIT_RANGES.lengthScale.max - 1;

/** Output time minus source time at each note's start and end. */
export interface TimeShifts {
  startSec: Float64Array;
  endSec: Float64Array;
}

interface RequestedShifts extends TimeShifts {
  /** 1 where the next note's onset sets the note's end. */
  isEndDisplaced: Uint8Array;
}

function createTimeShifts(noteCount: number): TimeShifts {
  return { startSec: new Float64Array(noteCount), endSec: new Float64Array(noteCount) };
}

function getGrowthSec(note: Note): number {
  return note.lengthSec * (note.lengthScale - 1);
}

/** Returns by how much the gap after `note` can shrink. */
export function getSlackSec(note: Note, next: Note): number {
  return areNotesConnected(note, next) ? 0 : getGapSec(note, next) - MINIMUM_GAP_SEC;
}

/**
 * Resolves each overlap, and each opening between connected notes. An unmoved note gives way. A
 * moved onset gives way only to the previous note's length edit, so quantized onsets hold.
 */
function computeRequestedShifts(notes: readonly Note[]): RequestedShifts {
  const { startSec, endSec } = createTimeShifts(notes.length);
  const isEndDisplaced = new Uint8Array(notes.length);
  for (let index = 0; index < notes.length; index++) {
    const note = notes[index];
    startSec[index] += note.timeOffsetSec;
    endSec[index] = note.timeOffsetSec + getGrowthSec(note);
    if (index + 1 === notes.length) break;

    const next = notes[index + 1];
    if (endSec[index] === next.timeOffsetSec) continue;
    const overlapSec = endSec[index] - next.timeOffsetSec - getSlackSec(note, next);
    if (overlapSec <= 0 && !areNotesConnected(note, next)) continue;
    const pushSec =
      next.timeOffsetSec === 0
        ? overlapSec
        : clampNumber(getGrowthSec(note), Math.min(overlapSec, 0), Math.max(overlapSec, 0));
    startSec[index + 1] = pushSec;
    endSec[index] -= overlapSec - pushSec;
    isEndDisplaced[index] = Math.abs(overlapSec - pushSec) > SHIFT_TOLERANCE_SEC ? 1 : 0;
  }
  return { startSec, endSec, isEndDisplaced };
}

/** Returns the range of each shift within which every later unmoved note edge can stay. */
function computeShiftLimits(notes: readonly Note[], requested: TimeShifts) {
  const minimum = createTimeShifts(notes.length);
  const maximum = createTimeShifts(notes.length);
  let minimumSec = -Infinity;
  let maximumSec = Infinity;
  for (let index = notes.length - 1; index >= 0; index--) {
    const note = notes[index];
    const isUnmoved = note.timeOffsetSec === 0;
    if (isUnmoved && requested.endSec[index] === 0) minimumSec = maximumSec = 0;
    minimum.endSec[index] = minimumSec;
    maximum.endSec[index] = maximumSec;

    minimumSec -= MAXIMUM_GROWTH * note.lengthSec;
    maximumSec -= MINIMUM_GROWTH * note.lengthSec;
    if (isUnmoved && requested.startSec[index] === 0) minimumSec = maximumSec = 0;
    minimum.startSec[index] = minimumSec;
    maximum.startSec[index] = maximumSec;

    if (index > 0 && !areNotesConnected(notes[index - 1], note)) {
      minimumSec = -Infinity;
      maximumSec += getSlackSec(notes[index - 1], note);
    }
  }
  return { minimum, maximum };
}

type ShiftLimits = ReturnType<typeof computeShiftLimits>;

/** A move that meets a limit stops there and leaves the note's length alone. */
function keepsLength(notes: readonly Note[], requested: RequestedShifts, index: number): boolean {
  return notes[index].timeOffsetSec !== 0 && !requested.isEndDisplaced[index];
}

/** Reduces `requested`, from the last note to the first, to what the later notes allow. */
function applyLaterLimits(
  notes: readonly Note[],
  requested: RequestedShifts,
  { minimum, maximum }: ShiftLimits,
) {
  for (let index = notes.length - 1; index >= 0; index--) {
    let endSec = requested.endSec[index];
    if (index + 1 < notes.length) {
      const nextStartSec = requested.startSec[index + 1];
      endSec = areNotesConnected(notes[index], notes[index + 1])
        ? nextStartSec
        : Math.min(endSec, nextStartSec + getSlackSec(notes[index], notes[index + 1]));
    }
    endSec = clampNumber(endSec, minimum.endSec[index], maximum.endSec[index]);

    let startSec = requested.startSec[index];
    if (keepsLength(notes, requested, index)) {
      const stoppedSec = startSec + (endSec - requested.endSec[index]);
      startSec = clampNumber(stoppedSec, Math.min(startSec, 0), Math.max(startSec, 0));
    }
    requested.startSec[index] = clampNumber(
      startSec,
      minimum.startSec[index],
      maximum.startSec[index],
    );
    requested.endSec[index] = endSec;
  }
}

/** Returns the shifts nearest to the notes' timing edits that keep every length within range. */
export function computeTimeShifts(notes: readonly Note[]): TimeShifts {
  const requested = computeRequestedShifts(notes);
  const limits = computeShiftLimits(notes, requested);
  applyLaterLimits(notes, requested, limits);
  const shifts = createTimeShifts(notes.length);
  for (let index = 0; index < notes.length; index++) {
    const note = notes[index];
    let startSec = requested.startSec[index];
    if (index === 0) {
      startSec = Math.max(startSec, Math.min(MINIMUM_GAP_SEC - getLeadInStartSec(note), 0));
    } else if (areNotesConnected(notes[index - 1], note)) {
      startSec = shifts.endSec[index - 1];
    } else {
      startSec = Math.max(startSec, shifts.endSec[index - 1] - getSlackSec(notes[index - 1], note));
    }

    const carriedSec = keepsLength(notes, requested, index)
      ? startSec - requested.startSec[index]
      : 0;
    const endSec = clampNumber(
      requested.endSec[index] + carriedSec,
      startSec + MINIMUM_GROWTH * note.lengthSec,
      startSec + MAXIMUM_GROWTH * note.lengthSec,
    );
    shifts.startSec[index] = startSec;
    shifts.endSec[index] = clampNumber(
      endSec,
      limits.minimum.endSec[index],
      limits.maximum.endSec[index],
    );
  }
  return shifts;
}
