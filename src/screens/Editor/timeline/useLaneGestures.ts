import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated';
import { readViewport, scrollTimeline, zoomTimeline, type TimelineValues } from './timelineValues';
import type { ClipDragHandlers } from './useClipDrag';
import { getScrollXLimits, getScrollYLimits } from './viewport';

type PanAction = 'dragClip' | 'scrollTime' | 'scrollTracks';

const ACTIVATION_DISTANCE = 6;

/** One finger drags the selected clip, or scrolls along one axis. Two fingers zoom and scroll. */
export function useLaneGestures(timeline: TimelineValues, clipDrag: ClipDragHandlers) {
  const { scene, scrollX, scrollY, isTouched } = timeline;
  const { startDrag, moveDrag, endDrag } = clipDrag;
  const origin = useSharedValue({ x: 0, y: 0 });
  const isMultiTouch = useSharedValue(false);
  const action = useSharedValue<PanAction>('scrollTime');

  const pan = usePanGesture({
    testID: 'timeline-pan',
    minDistance: ACTIVATION_DISTANCE,
    averageTouches: true,
    onTouchesDown: ({ numberOfTouches }) => isMultiTouch.set(numberOfTouches > 1),
    onBegin: ({ x, y }) => {
      cancelAnimation(scrollX);
      cancelAnimation(scrollY);
      origin.set({ x, y });
      isTouched.set(true);
    },
    // The distance comes from `origin`, because a gesture's translation restarts at activation.
    onActivate: ({ x, y }) => {
      const isVertical = Math.abs(y - origin.get().y) > Math.abs(x - origin.get().x);
      if (isMultiTouch.get()) action.set('scrollTime');
      else if (startDrag(origin.get())) action.set('dragClip');
      else action.set(isVertical ? 'scrollTracks' : 'scrollTime');
    },
    onUpdate: ({ x, y, changeX, changeY }) => {
      if (isMultiTouch.get() && action.get() !== 'scrollTime') {
        endDrag(false);
        action.set('scrollTime');
      }
      const { durationSec } = scene.get();
      if (action.get() === 'dragClip') moveDrag({ x, y });
      else if (action.get() === 'scrollTime') scrollTimeline(timeline, -changeX, 0, durationSec);
      else scrollTimeline(timeline, 0, -changeY, durationSec);
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      const { durationSec, tracks } = scene.get();
      if (action.get() === 'dragClip') {
        endDrag(!canceled);
      } else if (action.get() === 'scrollTime') {
        const { min, max } = getScrollXLimits(readViewport(timeline), durationSec);
        scrollX.set(withDecay({ velocity: -velocityX, clamp: [min, max] }));
      } else {
        const { min, max } = getScrollYLimits(readViewport(timeline), tracks.length);
        scrollY.set(withDecay({ velocity: -velocityY, clamp: [min, max] }));
      }
    },
    onFinalize: () => isTouched.set(false),
  });

  const pinch = usePinchGesture({
    testID: 'timeline-pinch',
    onUpdate: ({ scaleChange, focalX }) => zoomTimeline(timeline, scaleChange, focalX),
  });

  return useSimultaneousGestures(pan, pinch);
}
