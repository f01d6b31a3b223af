import type { TimeRange } from '@pitchloom/audio-engine';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useMixTransform, usePlaybackState } from '../../../contexts/playbackHooks';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { findPhraseAt } from '../../../music/phrases';
import type { MixTransform } from '../../../services/project/Playback';
import { listInRange } from '../canvas/noteBoxes';
import { useNoteEditor } from '../NoteEditorContext';
import { useFocusSec } from '../useFocusSec';

/** A loop has this much room at each end, so that its repeat does not cut a breath or a release. */
const LOOP_MARGIN_SEC = 0.12;

/** Loops the phrases of the selection, or else the one in view. A loop follows the selection. */
export function usePhraseLoop() {
  const { playback } = useOpenProject();
  const { track, phrases, selectedBoxes } = useNoteEditor();
  const getFocusSec = useFocusSec();
  const isLooping = usePlaybackState(state => state.isLoopEnabled && state.loopRange !== null);
  const [isSolo, setIsSolo] = useState(false);

  const trackId = track.id;
  const soloTrack = useMemo<MixTransform>(
    () => mix => ({
      ...mix,
      tracks: mix.tracks.map(other => ({ ...other, isAudible: other.id === trackId })),
    }),
    [trackId],
  );
  useMixTransform(isLooping && isSolo ? soloTrack : null);

  // The timeline's loop would take playback away from the clip, so it is off while one is open.
  useEffect(() => {
    const { loopRange, isLoopEnabled } = playback.store.getState();
    playback.setLoop(null, false);
    return () => playback.setLoop(loopRange, isLoopEnabled);
  }, [playback]);

  function findLoopRange(): TimeRange {
    const getPhrase = (box?: TimeRange) =>
      findPhraseAt(phrases, box ? (box.startSec + box.endSec) / 2 : getFocusSec()) ?? phrases[0];
    return {
      startSec: Math.max(getPhrase(selectedBoxes[0]).startSec - LOOP_MARGIN_SEC, 0),
      endSec: getPhrase(selectedBoxes[selectedBoxes.length - 1]).endSec + LOOP_MARGIN_SEC,
    };
  }

  function startLoop() {
    const range = findLoopRange();
    const { positionSec } = playback.store.getState();
    playback.setLoop(range, true);
    if (positionSec < range.startSec || positionSec >= range.endSec) playback.seek(range.startSec);
  }

  const followSelection = useEffectEvent(() => {
    const { loopRange, isLoopEnabled } = playback.store.getState();
    if (!loopRange || !isLoopEnabled) return;
    // Without a selection, the loop moves only when another clip opens that has no notes in it.
    const ranges = selectedBoxes.length > 0 ? [selectedBoxes[0]] : phrases;
    if (listInRange<TimeRange>(ranges, loopRange).length === 0) startLoop();
  });
  useEffect(() => followSelection(), [selectedBoxes]);

  function toggleLoop() {
    if (isLooping) return playback.setLoop(playback.store.getState().loopRange, false);
    startLoop();
    playback.play();
  }

  return { isLooping, isSolo, toggleLoop, toggleSolo: () => setIsSolo(!isSolo) };
}
