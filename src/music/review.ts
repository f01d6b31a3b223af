import type { Note } from '../model/note';
import { isOffPitch, type TuningContext } from './intonation';

export interface ReviewQueue {
  /** The off-pitch notes in time order, or all notes when none is off pitch. */
  notes: readonly Note[];
  isOffPitchOnly: boolean;
}

export function createReviewQueue(notes: readonly Note[], context: TuningContext): ReviewQueue {
  const offPitchNotes = notes.filter(note => isOffPitch(note, context));
  const isOffPitchOnly = offPitchNotes.length > 0;
  return { notes: isOffPitchOnly ? offPitchNotes : notes, isOffPitchOnly };
}

/**
 * Returns the queue's note after (1) or before (-1) `currentNoteId`, and wraps at the ends. The
 * current note need not be in the queue, which it leaves as soon as it is tuned.
 */
export function findReviewNote(
  notes: readonly Note[],
  queue: ReviewQueue,
  currentNoteId: string | undefined,
  direction: 1 | -1,
): Note | undefined {
  const orderedNotes = direction === 1 ? notes : [...notes].reverse();
  const nextIndex = orderedNotes.findIndex(note => note.id === currentNoteId) + 1;
  const queuedIds = new Set(queue.notes.map(note => note.id));
  return [...orderedNotes.slice(nextIndex), ...orderedNotes.slice(0, nextIndex)].find(note =>
    queuedIds.has(note.id),
  );
}
