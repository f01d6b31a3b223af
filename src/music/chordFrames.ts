import type { TimeRange } from '@pitchloom/audio-engine';
import { getBeatSec, listBeatLines, type GridContext } from './grid';
import type { PlacedNote } from './noteRanges';
import { getNotePitch, getPitchClass } from './pitch';
import { findFirstIndex } from './search';

/** Without a grid, onsets closer than this belong to one strum and so to one frame. */
const MIN_FRAME_SEC = 0.3;
/** The grid fits when the onsets' mean phase agreement with its eighth notes reaches this. */
const MIN_GRID_AGREEMENT = 0.3;
/** The ear holds a short note of an arpeggio or a muted strum for about this long. */
const MIN_NOTE_SEC = 0.2;
/** Notes above E5 are more often melody or overtones than chord tones. */
const TREBLE_PITCH = 76;
const TREBLE_WEIGHT = 0.5;

/** A stretch of time within which the chord does not change. */
export interface ChordFrame extends TimeRange {
  /** How present each pitch class is, from 0 to 1. Octave doublings do not add beyond 1. */
  presence: Float64Array;
  /** The lowest pitch that fills a good part of the frame, or Infinity. */
  bassPitch: number;
  /** 1 on a downbeat, 0.5 in the middle of a bar or without a grid, and 0 on other beats. */
  accent: number;
}

function doesGridFit(placedNotes: readonly PlacedNote[], grid: GridContext): boolean {
  const eighthSec = getBeatSec(grid) / 2;
  let agreement = 0;
  let totalSec = 0;
  for (const { startSec, endSec } of placedNotes) {
    const phase = (startSec - grid.gridOffsetSec) / eighthSec;
    agreement += (endSec - startSec) * Math.cos(2 * Math.PI * phase);
    totalSec += endSec - startSec;
  }
  return agreement >= MIN_GRID_AGREEMENT * totalSec;
}

function createFrame(startSec: number, endSec: number, accent: number): ChordFrame {
  return { startSec, endSec, accent, presence: new Float64Array(12), bassPitch: Infinity };
}

function createBeatFrames(range: TimeRange, grid: GridContext): ChordFrame[] {
  const beatSec = getBeatSec(grid);
  return listBeatLines(grid, range.startSec - beatSec / 2, range.endSec - beatSec / 4).map(line => {
    const accent = line.beatIndex === 0 ? 1 : Number(2 * line.beatIndex === grid.beatsPerBar) / 2;
    return createFrame(line.timeSec, line.timeSec + beatSec, accent);
  });
}

function createOnsetFrames(placedNotes: readonly PlacedNote[]): ChordFrame[] {
  const frames: ChordFrame[] = [];
  let latestEndSec = -Infinity;
  for (const { startSec, endSec } of placedNotes) {
    const previous = frames[frames.length - 1];
    if (!previous || startSec - previous.startSec >= MIN_FRAME_SEC) {
      if (previous) previous.endSec = Math.min(previous.endSec, startSec);
      frames.push(createFrame(startSec, startSec, 0.5));
    }
    latestEndSec = Math.max(latestEndSec, endSec, startSec + MIN_NOTE_SEC);
    frames[frames.length - 1].endSec = latestEndSec;
  }
  return frames;
}

function addNoteToFrames(frames: ChordFrame[], pitch: number, { startSec, endSec }: TimeRange) {
  const heardEndSec = Math.max(endSec, startSec + MIN_NOTE_SEC);
  const pitchClass = getPitchClass(pitch);
  const weight = pitch > TREBLE_PITCH ? TREBLE_WEIGHT : 1;
  let index = findFirstIndex(frames, frame => frame.endSec > startSec);
  for (; index < frames.length && frames[index].startSec < heardEndSec; index++) {
    const frame = frames[index];
    const overlapSec = Math.min(heardEndSec, frame.endSec) - Math.max(startSec, frame.startSec);
    const fraction = overlapSec / (frame.endSec - frame.startSec);
    frame.presence[pitchClass] = Math.min(frame.presence[pitchClass] + weight * fraction, 1);
    if (fraction > 1 / 3) frame.bassPitch = Math.min(frame.bassPitch, pitch);
  }
}

/**
 * Divides the notes into beats when they follow `grid`, and otherwise at their onsets. `grid` uses
 * the notes' time base. Frames in which nothing sounds are left out.
 */
export function createChordFrames(
  placedNotes: readonly PlacedNote[],
  referenceHz: number,
  grid: GridContext,
): ChordFrame[] {
  if (placedNotes.length === 0) return [];
  const startSec = placedNotes[0].startSec;
  const endSec = placedNotes.reduce((latestSec, placed) => Math.max(latestSec, placed.endSec), 0);
  const frames = doesGridFit(placedNotes, grid)
    ? createBeatFrames({ startSec, endSec }, grid)
    : createOnsetFrames(placedNotes);
  for (const placed of placedNotes) {
    addNoteToFrames(frames, Math.round(getNotePitch(placed.note, referenceHz)), placed);
  }
  return frames.filter(frame => frame.presence.some(presence => presence > 0));
}
