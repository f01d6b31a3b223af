import { findReviewNote, type ReviewQueue } from '../../music/review';
import { revealBox } from './canvas/framing';
import { useNoteEditor } from './NoteEditorContext';

/** Returns functions that select, show and play the next or previous note. */
export function useNoteStepping() {
  const { shownNotes, boxes, reviewQueue, selectedBoxes, selectNotes, view, audition } =
    useNoteEditor();

  function stepThrough(queue: ReviewQueue, direction: 1 | -1) {
    const currentNoteId = selectedBoxes[0]?.note.id;
    const note = findReviewNote(shownNotes, queue, currentNoteId, direction);
    const box = boxes.find(candidate => candidate.note === note);
    if (!box) return;
    selectNotes(new Set([box.note.id]));
    view.moveView(current => revealBox(current, box, boxes));
    audition.playNote(box.note.id);
  }

  return {
    stepThroughQueue: (direction: 1 | -1) => stepThrough(reviewQueue, direction),
    stepThroughAll: (direction: 1 | -1) =>
      stepThrough({ notes: shownNotes, isOffPitchOnly: false }, direction),
  };
}
