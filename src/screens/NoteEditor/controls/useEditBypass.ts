import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useMixTransform } from '../../../contexts/playbackHooks';
import { useOpenProject } from '../../../contexts/ProjectContext';
import type { MixTransform } from '../../../services/project/Playback';
import { mapMixClip } from '../Audition';
import { useNoteEditor } from '../NoteEditorContext';
import { usePlayFromView } from './usePlayFromView';

/** A comparison starts this long before the selection, so that its first note is heard whole. */
const PRE_ROLL_SEC = 0.15;

/** Plays the clip without its note edits. While stopped, it also starts and ends playback. */
export function useEditBypass() {
  const { playback } = useOpenProject();
  const { clip, selectedBoxes, bypassEdits, isPanelOpen, updateUi } = useNoteEditor();
  const playFromView = usePlayFromView();
  /** Where the playhead stood when a comparison started playback. */
  const returnSec = useRef<number | null>(null);

  const clipId = clip.id;
  const removeEdits = useMemo<MixTransform>(
    () => mix =>
      mapMixClip(mix, clipId, edited => ({
        ...edited,
        voiceEdits: undefined,
        chordEdits: undefined,
      })),
    [clipId],
  );
  useMixTransform(bypassEdits ? removeEdits : null);

  function startBypass() {
    updateUi({ bypassEdits: true });
    const { isPlaying, positionSec } = playback.store.getState();
    if (isPlaying) return;
    returnSec.current = positionSec;
    if (selectedBoxes.length === 0) return playFromView();
    playback.seek(selectedBoxes[0].startSec - PRE_ROLL_SEC);
    playback.play();
  }

  function endBypass() {
    updateUi({ bypassEdits: false });
    if (returnSec.current === null) return;
    playback.pause();
    playback.seek(returnSec.current);
    returnSec.current = null;
  }

  // No release arrives once a panel has replaced the button, or the screen has closed.
  const cancelBypass = useEffectEvent(() => {
    if (bypassEdits) endBypass();
  });
  useEffect(() => () => cancelBypass(), [isPanelOpen]);

  return { startBypass, endBypass };
}
