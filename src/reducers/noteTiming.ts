import type { Note } from '../model/note';
import type { Clip } from '../model/project';
import { convertAssetToProjectSec } from '../model/projectQueries';
import { snapToGrid, type GridContext, type GridDivision } from '../music/grid';
import { SHIFT_TOLERANCE_SEC } from '../music/timeShifts';
import { clampToLimits, TimingLayout } from './TimingLayout';

export interface QuantizeSettings {
  division: GridDivision;
  strengthPct: number;
}

interface OnsetMove {
  index: number;
  deltaSec: number;
}

export function listNoteIndices(notes: readonly Note[], noteIds: ReadonlySet<string>): number[] {
  const indices: number[] = [];
  notes.forEach((note, index) => {
    if (noteIds.has(note.id)) indices.push(index);
  });
  return indices;
}

/** Moves the notes together and keeps their lengths. All stop when one of them meets a limit. */
export function moveNotes(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  deltaSec: number,
  clip: Clip,
): Note[] {
  const layout = new TimingLayout(notes, clip);
  const indices = listNoteIndices(notes, noteIds);
  const limits = indices.flatMap((index, position) => [
    layout.getClipLimits(index),
    ...(indices[position - 1] === index - 1 ? [] : [layout.getOnsetLimits(index)]),
    ...(indices[position + 1] === index + 1 ? [] : [layout.getEndLimits(index)]),
  ]);
  const allowedSec = clampToLimits(deltaSec, limits);
  indices.forEach(index => layout.moveEdges(index, allowedSec, allowedSec));
  indices.forEach(index => layout.adjustNeighbours(index));
  return layout.createNotes();
}

/** Moves one edge of each note and keeps the other. */
export function resizeNotes(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  edge: 'start' | 'end',
  deltaSec: number,
  clip: Clip,
): Note[] {
  const layout = new TimingLayout(notes, clip);
  for (const index of listNoteIndices(notes, noteIds)) {
    if (edge === 'start') layout.moveOnset(index, deltaSec);
    else layout.moveEnd(index, deltaSec);
  }
  return layout.createNotes();
}

/** Sets each note's length to `lengthScale` times its recorded length, as far as there is room. */
export function scaleNoteLengths(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  lengthScale: number,
  clip: Clip,
): Note[] {
  const layout = new TimingLayout(notes, clip);
  for (const index of listNoteIndices(notes, noteIds)) {
    const endSec = layout.getOnsetSec(index) + lengthScale * notes[index].lengthSec;
    layout.moveEnd(index, endSec - layout.getEndSec(index));
  }
  return layout.createNotes();
}

/** A note keeps its length where silence follows it, and keeps its end where a note follows. */
function shiftOnset(layout: TimingLayout, index: number, deltaSec: number): void {
  if (layout.isConnected(index)) {
    layout.moveOnset(index, deltaSec);
    return;
  }
  const limits = [layout.getClipLimits(index), layout.getOnsetLimits(index)];
  const wholeNoteSec = Math.min(clampToLimits(deltaSec, limits), layout.getSilenceSec(index));
  layout.moveEdges(index, wholeNoteSec, wholeNoteSec);
  layout.adjustNeighbours(index);
  layout.moveOnset(index, deltaSec - wholeNoteSec);
}

/** `moves` are in note order. Each direction starts with the note that makes room for the rest. */
function shiftOnsets(layout: TimingLayout, moves: readonly OnsetMove[]): Note[] {
  const earlierMoves = moves.filter(move => move.deltaSec < 0);
  const laterMoves = moves.filter(move => move.deltaSec > 0).reverse();
  for (const { index, deltaSec } of [...earlierMoves, ...laterMoves]) {
    shiftOnset(layout, index, deltaSec);
  }
  return layout.createNotes();
}

/** Moves each note's onset by its own amount. */
export function shiftNoteOnsets(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  getDeltaSec: (note: Note) => number,
  clip: Clip,
): Note[] {
  const moves = listNoteIndices(notes, noteIds).map(index => ({
    index,
    deltaSec: getDeltaSec(notes[index]),
  }));
  return shiftOnsets(new TimingLayout(notes, clip), moves);
}

/**
 * Moves each onset towards the nearest grid line in project time. Where several notes of one voice
 * share a line, only the nearest moves, so that an ornament is not crushed.
 */
export function quantizeNotes(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  { division, strengthPct }: QuantizeSettings,
  clip: Clip,
  grid: GridContext,
): Note[] {
  const layout = new TimingLayout(notes, clip);
  const moves: (OnsetMove & { lineSec: number })[] = [];
  for (const index of listNoteIndices(notes, noteIds)) {
    const onsetSec = convertAssetToProjectSec(clip, layout.getOnsetSec(index));
    const lineSec = snapToGrid(onsetSec, grid, division);
    const move = { index, lineSec, deltaSec: ((lineSec - onsetSec) * strengthPct) / 100 };
    const previous = moves[moves.length - 1];
    if (clip.noteMap.polyphonic || !previous || lineSec - previous.lineSec > SHIFT_TOLERANCE_SEC)
      moves.push(move);
    else if (Math.abs(move.deltaSec) < Math.abs(previous.deltaSec)) moves[moves.length - 1] = move;
  }
  return shiftOnsets(layout, moves);
}
