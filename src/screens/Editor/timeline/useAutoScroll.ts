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
  shouldFitAddedAudio,
  shouldFollowPlayhead,
} from './viewport';

function revealRange(timeline: TimelineValues, startSec: number, endSec: number): void {
  'worklet';
  const viewport = readViewport(timeline);
  if (viewport.width === 0 || isRangeVisible(viewport, startSec, endSec)) return;
  timeline.scrollX.set(getScrollXForTime(viewport, startSec));
}

/** Brings added audio, the playhead, a new track and the selected clip into view. */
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
    () => ({ clipCount: scene.get().clips.length, durationSec: scene.get().durationSec }),
    ({ clipCount, durationSec }, previous) => {
      if (!previous || clipCount <= previous.clipCount) return;
      if (shouldFitAddedAudio(readViewport(timeline), durationSec, previous.durationSec)) {
        fitTimeline(timeline);
      }
    },
  );

  useEffect(() => {
    if (!isPlaying) return;
    scheduleOnUI(() => revealRange(timeline, playheadSec.get(), playheadSec.get()));
  }, [isPlaying, playheadSec, timeline]);

  useAnimatedReaction(
    () => ({ trackCount: scene.get().tracks.length, height: size.get().height }),
    ({ trackCount, height }, previous) => {
      if (trackCount === previous?.trackCount && height === previous.height) return;
      const maxScrollY = getScrollYLimits(readViewport(timeline), trackCount).max;
      const isTrackAdded = previous !== null && trackCount > previous.trackCount;
      if (isTrackAdded || scrollY.get() > maxScrollY) scrollY.set(withTiming(maxScrollY));
    },
  );

  useAnimatedReaction(
    () => {
      const clip = scene.get().clips.find(candidate => candidate.id === selectedClipId);
      return { clip, key: [clip?.id, clip?.trackIndex, clip?.startSec, size.get().height].join() };
    },
    ({ clip, key }, previous) => {
      if (!clip || !previous || key === previous.key || isTouched.get()) return;
      const viewport = readViewport(timeline);
      const maxScrollY = getScrollYLimits(viewport, scene.get().tracks.length).max;
      scrollY.set(withTiming(Math.min(getScrollYForTrack(viewport, clip.trackIndex), maxScrollY)));
      revealRange(timeline, clip.startSec, getClipEndSec(clip));
    },
  );
}
