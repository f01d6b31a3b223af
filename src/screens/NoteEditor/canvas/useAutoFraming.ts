import { useEffect, useEffectEvent, useRef } from 'react';
import { findPhraseAt } from '../../../music/phrases';
import { useNoteEditor } from '../NoteEditorContext';
import { fitPhrase, fitVisibleRows, revealBox, widenVisibleRows } from './framing';
import { getBoundingRegion, listInRange } from './noteBoxes';
import type { DrawnClips } from './useDrawnClips';
import { getVisibleRange, revealRange, revealRows, type Viewport } from './viewport';

/** Keeps the relevant notes in view when the canvas, the clip, a preview or a note changes. */
export function useAutoFraming({ openClip, otherClips }: DrawnClips): void {
  const editor = useNoteEditor();
  const { clip, polyphonic, boxes, phrases, selectedBoxes, isPanelOpen, canvasSize } = editor;
  const { moveView } = editor.view;
  const focusRange = editor.panel?.segment;
  const isFitted = useRef(false);
  // Harmony voices share the open clip's analysis, and are framed together with it.
  const voices = otherClips.filter(other => other.analysis === openClip.analysis);
  const listDrawnBoxes = () => openClip.boxes.concat(...voices.map(voice => voice.boxes));
  const hasVisibleBox = (viewport: Viewport, candidates: typeof boxes) =>
    listInRange(candidates, getVisibleRange(viewport)).length > 0;

  function scrollToFocus(viewport: Viewport): Viewport {
    if (focusRange) return revealRange(viewport, focusRange);
    const candidates = selectedBoxes.length > 0 ? selectedBoxes : boxes;
    if (hasVisibleBox(viewport, candidates)) return viewport;
    return revealRange(viewport, selectedBoxes[0] ?? findPhraseAt(phrases, viewport.startSec));
  }

  const refitView = useEffectEvent(() => {
    if (isFitted.current)
      moveView(current => fitVisibleRows(scrollToFocus(current), listDrawnBoxes()));
    else moveView(current => fitPhrase(current, phrases[0], boxes), false);
    isFitted.current = canvasSize !== null;
  });
  useEffect(() => refitView(), [canvasSize, polyphonic, focusRange]);

  const showClip = useEffectEvent(() =>
    moveView(current => widenVisibleRows(scrollToFocus(current), boxes)),
  );
  useEffect(() => showClip(), [clip.id]);

  const showPreview = useEffectEvent(() => {
    if (isPanelOpen) moveView(current => widenVisibleRows(current, listDrawnBoxes()));
  });
  useEffect(() => showPreview(), [openClip, otherClips]);

  // Only an edit scrolls here. Scrolling to a note that was just tapped would spoil a double tap.
  const selectedBox = selectedBoxes.length === 1 ? selectedBoxes[0] : undefined;
  const previousBox = useRef(selectedBox);
  const showEditedNote = useEffectEvent(() => {
    const previous = previousBox.current;
    previousBox.current = selectedBox;
    if (!selectedBox || previous?.note.id !== selectedBox.note.id) return;
    if (previous.note === selectedBox.note) return;
    moveView(current =>
      hasVisibleBox(current, [selectedBox])
        ? revealRows(current, getBoundingRegion([selectedBox]))
        : revealBox(current, selectedBox, boxes),
    );
  });
  useEffect(() => showEditedNote(), [selectedBox]);
}
