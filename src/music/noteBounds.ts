import type { Note } from '../model/note';

/** A shorter gap is not heard as a rest, and is too short to absorb a move. */
const CONNECTION_GAP_SEC = 0.03;

/** Returns the source time at which the note's consonant or breath starts. */
export function getLeadInStartSec(note: Note): number {
  return note.startSec - note.leadInSec;
}

/** Returns the source time at which the note's closing consonant or release ends. */
export function getTailEndSec(note: Note): number {
  return note.startSec + note.lengthSec + note.tailSec;
}

/** Returns the length of the silence between the tail of `note` and the lead-in of `next`. */
export function getGapSec(note: Note, next: Note): number {
  return getLeadInStartSec(next) - getTailEndSec(note);
}

export function areNotesConnected(note: Note, next: Note): boolean {
  return getGapSec(note, next) < CONNECTION_GAP_SEC;
}
