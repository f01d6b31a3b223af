import { useRef } from 'react';
import { getNoteIds } from '../../../music/noteRanges';
import { useNoteEditor } from '../NoteEditorContext';
import { useNoteCommands } from '../useNoteCommands';
import type { Marquee } from './drawSelection';
import type { OtherClip } from './figures';
import { findNearestBox, listInRange, listInRegion, TOUCH_RADIUS } from './noteBoxes';
import {
  convertXToSec,
  convertYToPitch,
  getVisibleRange,
  type Point,
  type Viewport,
} from './viewport';

const DOUBLE_TAP_MS = 320;

/** Returns what a tap and a dragged rectangle do. */
export function useCanvasSelection(otherClips: readonly OtherClip[]) {
  const editor = useNoteEditor();
  const { boxes, audition, selectNotes, switchClip, isAddingNote, isPanelOpen } = editor;
  const { centreSelection, addNoteAt } = useNoteCommands();
  const lastTap = useRef({ noteId: '', timeMs: 0 });

  function tapNote(noteId: string, timeMs: number) {
    const previous = lastTap.current;
    lastTap.current = { noteId, timeMs };
    const isDoubleTap = previous.noteId === noteId && timeMs - previous.timeMs < DOUBLE_TAP_MS;
    const noteIds = new Set([noteId]);
    selectNotes(noteIds);
    if (isDoubleTap && !isPanelOpen) centreSelection(noteIds);
    else audition.playNote(noteId);
  }

  /** A touch directly on a note wins, so another track's note is reachable beside an open one. */
  function handleTap(viewport: Viewport, point: Point, timeMs: number) {
    if (isAddingNote) {
      return addNoteAt(convertXToSec(viewport, point.x), convertYToPitch(viewport, point.y));
    }
    const range = getVisibleRange(viewport);
    const ownBoxes = listInRange(boxes, range);
    const otherBoxes = (isPanelOpen ? [] : otherClips).flatMap(other =>
      listInRange(other.boxes, range).map(box => ({ ...box, clipId: other.clipId })),
    );
    const isOnOwnNote = findNearestBox(viewport, ownBoxes, point, 2) !== undefined;
    const otherBox = isOnOwnNote ? undefined : findNearestBox(viewport, otherBoxes, point, 4);
    if (otherBox) return switchClip(otherBox.clipId, otherBox.note.id);
    const box = findNearestBox(viewport, ownBoxes, point, TOUCH_RADIUS);
    if (box) tapNote(box.note.id, timeMs);
    else selectNotes(new Set());
  }

  function handleMarquee(viewport: Viewport, { from, to }: Marquee) {
    const enclosedBoxes = listInRegion(boxes, {
      startSec: convertXToSec(viewport, Math.min(from.x, to.x)),
      endSec: convertXToSec(viewport, Math.max(from.x, to.x)),
      lowPitch: convertYToPitch(viewport, Math.max(from.y, to.y)),
      highPitch: convertYToPitch(viewport, Math.min(from.y, to.y)),
    });
    selectNotes(getNoteIds(enclosedBoxes.map(box => box.note)));
  }

  return { handleTap, handleMarquee };
}
