import type { Note } from '../model/note';
import { getTargetPitch, isOffPitch, type TuningContext } from './intonation';
import { getNoteIds } from './noteRanges';
import type { Phrase } from './phrases';

/** Extends the selection to the whole of every phrase that it touches. */
export function selectPhrases(
  phrases: readonly Phrase[],
  selectedNoteIds: ReadonlySet<string>,
): Set<string> {
  const touched = phrases.filter(({ notes }) => notes.some(note => selectedNoteIds.has(note.id)));
  return getNoteIds(touched.flatMap(phrase => phrase.notes));
}

/** Extends the selection to every note with the target pitch of a selected note. */
export function selectSamePitch(
  notes: readonly Note[],
  selectedNoteIds: ReadonlySet<string>,
  context: TuningContext,
): Set<string> {
  const pitchedNotes = notes.filter(note => !note.isUnpitched);
  const selectedNotes = pitchedNotes.filter(note => selectedNoteIds.has(note.id));
  const pitches = new Set(selectedNotes.map(note => getTargetPitch(note, context)));
  return getNoteIds(pitchedNotes.filter(note => pitches.has(getTargetPitch(note, context))));
}

export function selectOffPitch(notes: readonly Note[], context: TuningContext): Set<string> {
  return getNoteIds(notes.filter(note => isOffPitch(note, context)));
}
