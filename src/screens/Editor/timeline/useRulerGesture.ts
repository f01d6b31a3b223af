import type { TimeRange } from '@pitchloom/audio-engine';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../contexts/AppContext';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { clampNumber } from '../../../model/limits';
import type { GridContext } from '../../../music/grid';
import type { RangeEdge } from '../../../reducers/clipTiming';
import { moveLoopEdge } from '../loopRange';
import { findLoopEdge } from './rulerGeometry';
import { findNearestGridLineSec } from './snapping';
import { convertXToTime, type Viewport } from './viewport';

interface RulerGestureOptions {
  viewport: DerivedValue<Viewport>;
  scrubSec: SharedValue<number | null>;
  loop: SharedValue<TimeRange | null>;
  /** The grid that the playhead and the loop snap to, if any. */
  snapGrid: GridContext | undefined;
}

/** A tap or a drag moves the playhead, and a drag of a loop handle moves that edge. */
export function useRulerGesture({ viewport, scrubSec, loop, snapGrid }: RulerGestureOptions) {
  const { playback } = useOpenProject();
  const { device } = useServices();
  const draggedEdge = useSharedValue<RangeEdge | null>(null);
  const previousSec = useSharedValue(0);

  function seekPlayback(timeSec: number) {
    playback.seek(timeSec);
    scrubSec.set(null);
  }

  function commitLoop(range: TimeRange) {
    playback.setProjectLoop(range, true);
  }

  function triggerHapticTick() {
    device.triggerHapticTick();
  }

  const getTimeSec = (x: number) => {
    'worklet';
    const { width, pointsPerSec } = viewport.get();
    const timeSec = convertXToTime(viewport.get(), clampNumber(x, 1, width - 1));
    return Math.max(
      0,
      snapGrid ? findNearestGridLineSec(snapGrid, pointsPerSec, timeSec) : timeSec,
    );
  };

  const pan = usePanGesture({
    testID: 'ruler-pan',
    minDistance: 4,
    maxPointers: 1,
    onBegin: ({ x }) => {
      const range = loop.get();
      draggedEdge.set(range && findLoopEdge(viewport.get(), range, x));
    },
    onUpdate: ({ x }) => {
      const timeSec = getTimeSec(x);
      const range = loop.get();
      const edge = draggedEdge.get();
      if (range && edge) loop.set(moveLoopEdge(range, edge, timeSec));
      else scrubSec.set(timeSec);
      if (snapGrid && timeSec !== previousSec.get()) scheduleOnRN(triggerHapticTick);
      previousSec.set(timeSec);
    },
    onDeactivate: ({ x }) => {
      const range = loop.get();
      if (range && draggedEdge.get()) scheduleOnRN(commitLoop, range);
      else scheduleOnRN(seekPlayback, scrubSec.get() ?? getTimeSec(x));
    },
  });

  const tap = useTapGesture({
    testID: 'ruler-tap',
    onActivate: ({ x }) => scheduleOnRN(seekPlayback, getTimeSec(x)),
  });

  return useCompetingGestures(pan, tap);
}
