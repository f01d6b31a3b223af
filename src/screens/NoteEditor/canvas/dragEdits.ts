import type { NumberRange } from '../../../model/limits';
import { NOTE_EDIT_RANGES, type Note } from '../../../model/note';
import type { Clip } from '../../../model/project';
import { getTimeShifts } from '../../../music/noteRanges';
import { snapPitchDrag, type PitchSnap } from '../../../music/snapping';
import { transposeNotes } from '../../../reducers/notePitch';
import { moveNotes, resizeNotes } from '../../../reducers/noteTiming';
import type { NoteBox } from './noteBoxes';
import type { NoteDrag } from './noteDrag';

export interface DragSubject {
  clip: Clip;
  notes: readonly Note[];
  selectedNoteIds: ReadonlySet<string>;
  selectedBoxes: readonly NoteBox[];
  getSnap: (box: NoteBox) => PitchSnap;
}

/** Returns the notes after `drag`. Each selected note snaps to the scale or chord on its own. */
export function applyDrag({ kind, amount }: NoteDrag, subject: DragSubject): Note[] {
  const { clip, notes, selectedNoteIds, selectedBoxes, getSnap } = subject;
  if (kind === 'time') return moveNotes(notes, selectedNoteIds, amount, clip);
  if (kind !== 'pitch') return resizeNotes(notes, selectedNoteIds, kind, amount, clip);
  const centsById = new Map(
    selectedBoxes.map(box => [box.note.id, snapPitchDrag(box.pitch, amount, getSnap(box))]),
  );
  return transposeNotes(notes, selectedNoteIds, note => centsById.get(note.id) ?? 0);
}

/** Returns the amounts that `drag` can reach, so that the note stops where its edit would. */
export function measureDragLimits(drag: NoteDrag, subject: DragSubject): NumberRange {
  const { clip, notes } = subject;
  const index = notes.findIndex(note => note.id === drag.target.noteId);
  if (drag.kind === 'pitch') {
    const { min, max } = NOTE_EDIT_RANGES.pitchOffsetCents;
    const { pitchOffsetCents, isUnpitched } = notes[index];
    if (isUnpitched) return { min: 0, max: 0 };
    return { min: min - pitchOffsetCents, max: max - pitchOffsetCents };
  }
  const edge = drag.kind === 'end' ? 'endSec' : 'startSec';
  const getShiftSec = (list: readonly Note[]) =>
    getTimeShifts(list, clip.noteMap.polyphonic)[edge][index];
  const measureMoveSec = (amount: number) =>
    getShiftSec(applyDrag({ ...drag, amount }, subject)) - getShiftSec(notes);
  const clipSec = clip.outSec - clip.inSec;
  return { min: measureMoveSec(-clipSec), max: measureMoveSec(clipSec) };
}
