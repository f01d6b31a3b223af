import { useMemo } from 'react';
import { useMusicalContext } from '../../contexts/useMusicalContext';
import type { Analysis } from '../../model/analysis';
import type { Note } from '../../model/note';
import type { ClipLocation } from '../../model/projectQueries';
import { getTuningContext, type TuningContext } from '../../music/intonation';
import { findPhrases, type Phrase } from '../../music/phrases';
import { createReviewQueue, type ReviewQueue } from '../../music/review';
import { createNoteBoxes, type NoteBox } from './canvas/noteBoxes';

/** The open clip as committed, without any preview. */
export interface EditedClip extends ClipLocation {
  analysis: Analysis;
  polyphonic: boolean;
  /** The whole list that edits start from, including notes that a trim hides. */
  notes: readonly Note[];
  /** The notes that the clip shows, in order of edited start. */
  shownNotes: readonly Note[];
  boxes: readonly NoteBox[];
  /** In project time. */
  phrases: readonly Phrase[];
  tuning: TuningContext;
  reviewQueue: ReviewQueue;
}

export function useEditedClip({ track, clip }: ClipLocation, analysis: Analysis): EditedClip {
  const { key, referenceHz } = useMusicalContext();
  const { polyphonic } = clip.noteMap;
  const notes = clip.noteMap.notes ?? analysis.notes;
  const tuning = useMemo(
    () => getTuningContext({ key, referenceHz }, polyphonic),
    [key, polyphonic, referenceHz],
  );
  const layout = useMemo(() => {
    const boxes = createNoteBoxes(notes, clip, referenceHz);
    return { boxes, shownNotes: boxes.map(box => box.note), phrases: findPhrases(boxes) };
  }, [clip, notes, referenceHz]);
  const reviewQueue = useMemo(() => createReviewQueue(layout.shownNotes, tuning), [layout, tuning]);
  return useMemo(
    () => ({ track, clip, analysis, polyphonic, notes, tuning, ...layout, reviewQueue }),
    [analysis, clip, layout, notes, polyphonic, reviewQueue, track, tuning],
  );
}
