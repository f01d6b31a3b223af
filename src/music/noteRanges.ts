import type { TimeRange } from '@pitchloom/audio-engine';
import type { Note } from '../model/note';
import type { Clip } from '../model/project';
import { computeTimeShifts, type TimeShifts } from './timeShifts';

/** A note with the range of asset time in which it sounds after the edits. */
export interface PlacedNote extends TimeRange {
  note: Note;
}

/** Polyphonic notes move independently; monophonic notes share one time map. */
export function getTimeShifts(notes: readonly Note[], polyphonic: boolean): TimeShifts {
  if (!polyphonic) return computeTimeShifts(notes);
  const startSec = new Float64Array(notes.length);
  const endSec = new Float64Array(notes.length);
  notes.forEach((note, index) => {
    startSec[index] = note.timeOffsetSec;
    endSec[index] = note.timeOffsetSec + note.lengthSec * (note.lengthScale - 1);
  });
  return { startSec, endSec };
}

/** Returns the notes that sound within the clip's `inSec` to `outSec`, in order of edited start. */
export function placeClipNotes(notes: readonly Note[], clip: Clip): PlacedNote[] {
  const shifts = getTimeShifts(notes, clip.noteMap.polyphonic);
  const placedNotes: PlacedNote[] = [];
  let isSorted = true;
  notes.forEach((note, index) => {
    const startSec = note.startSec + shifts.startSec[index];
    const endSec = note.startSec + note.lengthSec + shifts.endSec[index];
    if (endSec <= clip.inSec || startSec >= clip.outSec) return;
    if (startSec < placedNotes[placedNotes.length - 1]?.startSec) isSorted = false;
    placedNotes.push({ note, startSec, endSec });
  });
  return isSorted ? placedNotes : placedNotes.sort((left, right) => left.startSec - right.startSec);
}

/** Returns the notes that the clip shows. */
export function listClipNotes(notes: readonly Note[], clip: Clip): Note[] {
  return placeClipNotes(notes, clip).map(placed => placed.note);
}

export function getNoteIds(notes: readonly Note[]): Set<string> {
  return new Set(notes.map(note => note.id));
}
