import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../../../contexts/AppContext';
import { useMusicalContext } from '../../../contexts/useMusicalContext';
import type { NumberRange } from '../../../model/limits';
import { findSegmentAt } from '../../../music/chords';
import { getTargetPitch } from '../../../music/intonation';
import { createPitchSnap } from '../../../music/snapping';
import { useNoteEditor } from '../NoteEditorContext';
import { applyDrag, measureDragLimits } from './dragEdits';
import type { NoteBox } from './noteBoxes';
import type { DragTarget, NoteDrag } from './noteDrag';

export interface NoteDragController {
  /** The drag in progress. Only the UI thread changes it until its edit is drawn. */
  drag: SharedValue<NoteDrag | null>;
  limits: SharedValue<NumberRange>;
  createTarget: (box: NoteBox) => DragTarget;
  handleStart: (drag: NoteDrag) => void;
  handleChange: (drag: NoteDrag) => void;
  /** Null discards the drag. */
  handleEnd: (drag: NoteDrag | null) => void;
}

export const NO_LIMITS: NumberRange = { min: -Infinity, max: Infinity };

/** A free drag changes the pitch on every frame, and each sound restarts the note. */
const MIN_SOUND_INTERVAL_MS = 140;

/** The JS side of a drag: its limits, sound, haptics and one edit. It renders only at the end. */
export function useNoteDrag(): NoteDragController {
  const editor = useNoteEditor();
  const { tuning, chords, snapMode, audition, applyNotes } = editor;
  const { device } = useServices();
  const { key } = useMusicalContext();
  const drag = useSharedValue<NoteDrag | null>(null);
  const limits = useSharedValue(NO_LIMITS);
  const sound = useRef<{ timeMs: number; timeout?: ReturnType<typeof setTimeout> }>({ timeMs: 0 });

  // The drag is cleared in the same commit as the edited scene, so the note does not jump back.
  const [endedDragCount, setEndedDragCount] = useState(0);
  useEffect(() => drag.set(null), [drag, endedDragCount]);
  useEffect(() => () => clearTimeout(sound.current.timeout), []);

  const getSnap = useCallback(
    ({ startSec, endSec }: NoteBox) =>
      createPitchSnap(snapMode, key, findSegmentAt(chords, (startSec + endSec) / 2)?.chord),
    [chords, key, snapMode],
  );

  const createTarget = useCallback(
    (box: NoteBox): DragTarget => ({
      noteId: box.note.id,
      startSec: box.startSec,
      endSec: box.endSec,
      pitch: box.pitch,
      targetPitch: getTargetPitch(box.note, tuning),
      isUnpitched: box.note.isUnpitched,
      recordedLengthSec: box.note.lengthSec,
      snap: getSnap(box),
    }),
    [getSnap, tuning],
  );

  return useMemo(() => {
    const subject = { ...editor, getSnap };

    function handleChange(changed: NoteDrag) {
      if (changed.isSnapped) device.triggerHapticTick();
      if (changed.kind !== 'pitch') return;
      clearTimeout(sound.current.timeout);
      const delayMs = Math.max(sound.current.timeMs + MIN_SOUND_INTERVAL_MS - Date.now(), 0);
      sound.current.timeout = setTimeout(() => {
        sound.current.timeMs = Date.now();
        sound.current.timeout = undefined;
        audition.playDraft(applyDrag(changed, subject), changed.target.noteId);
      }, delayMs);
    }

    function handleEnd(ended: NoteDrag | null) {
      const isSoundPending = sound.current.timeout !== undefined;
      clearTimeout(sound.current.timeout);
      sound.current.timeout = undefined;
      if (ended && ended.amount !== 0) {
        applyNotes(`note.${ended.kind}`, applyDrag(ended, subject));
        if (ended.kind !== 'pitch' || isSoundPending) audition.playNote(ended.target.noteId);
      }
      audition.endDraft();
      setEndedDragCount(count => count + 1);
    }

    const handleStart = (started: NoteDrag) => limits.set(measureDragLimits(started, subject));
    return { drag, limits, createTarget, handleStart, handleChange, handleEnd };
  }, [applyNotes, audition, createTarget, device, drag, editor, getSnap, limits]);
}
