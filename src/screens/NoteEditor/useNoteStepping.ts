import { useMemo } from 'react';
import { createReviewQueue, findReviewNote, type ReviewQueue } from '../../music/review';
import { revealBox } from './canvas/framing';
import { useNoteEditor } from './NoteEditorContext';

/** Returns the review queue, and functions that select, show and play the next or previous note. */
export function useNoteStepping() {
  const { shownNotes, boxes, tuning, selectedBoxes, selectNotes, view, audition } = useNoteEditor();
  const queue = useMemo(() => createReviewQueue(shownNotes, tuning), [shownNotes, tuning]);

  function stepThrough(steppedQueue: ReviewQueue, direction: 1 | -1) {
    const currentNoteId = selectedBoxes[0]?.note.id;
    const note = findReviewNote(shownNotes, steppedQueue, currentNoteId, direction);
    const box = boxes.find(candidate => candidate.note === note);
    if (!box) return;
    selectNotes(new Set([box.note.id]));
    view.moveView(current => revealBox(current, box, boxes));
    audition.playNote(box.note.id);
  }

  return {
    queue,
    stepThroughQueue: (direction: 1 | -1) => stepThrough(queue, direction),
    stepThroughAll: (direction: 1 | -1) =>
      stepThrough({ notes: shownNotes, isOffPitchOnly: false }, direction),
  };
}
