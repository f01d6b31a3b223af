import { useEffect } from 'react';
import { useAnimatedReaction, withTiming, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { usePlaybackState } from '../../../contexts/playbackHooks';
import { getClipEndSec } from '../../../model/projectQueries';
import { fitTimeline, readViewport, type TimelineValues } from './timelineValues';
import {
  getScrollXForTime,
  getScrollYForTrack,
  getScrollYLimits,
  isRangeVisible,
  shouldFollowPlayhead,
} from './viewport';

function revealRange(timeline: TimelineValues, startSec: number, endSec: number): void {
  'worklet';
  const viewport = readViewport(timeline);
  if (viewport.width === 0 || isRangeVisible(viewport, startSec, endSec)) return;
  timeline.scrollX.set(getScrollXForTime(viewport, startSec));
}

/** Keeps the playhead and the selected clip in view, and the tracks within their scroll range. */
export function useAutoScroll(
  timeline: TimelineValues,
  playheadSec: DerivedValue<number>,
  selectedClipId: string | undefined,
): void {
  const { scene, size, scrollY, isTouched } = timeline;
  const isPlaying = usePlaybackState(state => state.isPlaying);

  useAnimatedReaction(
    () => playheadSec.get(),
    (timeSec, previousSec) => {
      if (previousSec === null || isTouched.get()) return;
      if (shouldFollowPlayhead(readViewport(timeline), timeSec, previousSec)) {
        revealRange(timeline, timeSec, timeSec);
      }
    },
  );

  useAnimatedReaction(
    () => scene.get().durationSec > 0,
    (hasAudio, hadAudio) => {
      if (hasAudio && hadAudio === false) fitTimeline(timeline);
    },
  );

  useEffect(() => {
    if (!isPlaying) return;
    scheduleOnUI(() => revealRange(timeline, playheadSec.get(), playheadSec.get()));
  }, [isPlaying, playheadSec, timeline]);

  useAnimatedReaction(
    () => {
      const clip = scene.get().clips.find(candidate => candidate.id === selectedClipId);
      const { height } = size.get();
      const trackCount = scene.get().tracks.length;
      const key = [clip?.id, clip?.trackIndex, clip?.startSec, height, trackCount].join();
      return { key, clip, trackCount };
    },
    ({ key, clip, trackCount }, previous) => {
      const viewport = readViewport(timeline);
      if (key === previous?.key || viewport.height === 0 || isTouched.get()) return;
      const targetY = clip ? getScrollYForTrack(viewport, clip.trackIndex) : viewport.scrollY;
      scrollY.set(withTiming(Math.min(targetY, getScrollYLimits(viewport, trackCount).max)));
      if (clip) revealRange(timeline, clip.startSec, getClipEndSec(clip));
    },
  );
}
