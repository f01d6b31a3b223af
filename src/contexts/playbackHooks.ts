import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { MixTransform, PlaybackState } from '../services/project/Playback';
import { useOpenProject } from './ProjectContext';

/** The playhead keeps moving for this long after an update, which outlasts a late next update. */
const EXTRAPOLATION_SEC = 0.25;
/** A greater distance from the reported position is a seek or a loop, not clock drift. */
const MAX_DRIFT_SEC = 0.15;

export function usePlaybackState<Value>(select: (state: PlaybackState) => Value): Value {
  return useStore(useOpenProject().playback.store, select);
}

/** Returns the project time of the playhead. It moves on the UI thread, with no React render. */
export function usePlayheadSec(): SharedValue<number> {
  const { playback, session } = useOpenProject();
  const playheadSec = useSharedValue(playback.store.getState().positionSec);
  useEffect(() => {
    let previous = { positionSec: Number.NEGATIVE_INFINITY, timeMs: 0 };
    return playback.store.subscribe(({ isPlaying, positionSec }) => {
      if (!isPlaying) return playheadSec.set(positionSec);
      const speed = session.getProject().globalFx.tempoPct / 100;
      const expectedSec = previous.positionSec + ((Date.now() - previous.timeMs) / 1000) * speed;
      previous = { positionSec, timeMs: Date.now() };
      const movement = withTiming(positionSec + EXTRAPOLATION_SEC * speed, {
        duration: EXTRAPOLATION_SEC * 1000,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      });
      const hasJumped = Math.abs(positionSec - expectedSec) > MAX_DRIFT_SEC;
      const jump = withTiming(positionSec, { duration: 0 });
      playheadSec.set(hasJumped ? withSequence(ReduceMotion.Never, jump, movement) : movement);
    });
  }, [playback, playheadSec, session]);
  return playheadSec;
}

/** Applies a memoised `transform` to what is heard, while it is set and the caller is mounted. */
export function useMixTransform(transform: MixTransform | null): void {
  const { playback } = useOpenProject();
  useEffect(
    () => (transform ? playback.addMixTransform(transform) : undefined),
    [playback, transform],
  );
}
