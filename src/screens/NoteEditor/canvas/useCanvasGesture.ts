import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useFrameCallback,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../contexts/AppContext';
import type { NumberRange } from '../../../model/limits';
import type { GridContext } from '../../../music/grid';
import type { Marquee } from './drawSelection';
import { measureScroll, scrollAtEdge } from './edgeScroll';
import { findNearestBox, TOUCH_RADIUS } from './noteBoxes';
import { chooseDragKind, updateDrag, type DragTarget } from './noteDrag';
import { NO_LIMITS, type NoteDragController } from './useNoteDrag';
import { getCamera, setCamera, type ViewportController } from './useViewport';
import {
  clampViewport,
  getScrollLimits,
  pinchViewport,
  zoomViewport,
  type Point,
  type Viewport,
} from './viewport';

interface CanvasGestureOptions {
  view: ViewportController;
  noteDrag: NoteDragController;
  marquee: SharedValue<Marquee | null>;
  /** The selected notes that a drag can take hold of. */
  targets: readonly DragTarget[];
  hasHandles: boolean;
  grid: GridContext;
  onTap: (viewport: Viewport, point: Point, timeMs: number) => void;
  onMarquee: (viewport: Viewport, marquee: Marquee) => void;
}

/** What the current touch does. It is decided once, except that a second finger always zooms. */
type TouchMode = 'undecided' | 'scroll' | 'drag' | 'marquee' | 'zoom';

interface TouchStart {
  points: Point[];
  viewport: Viewport;
}

const ACTIVATION_DISTANCE = 6;
const LONG_PRESS_MS = 400;

/** `velocity` is in points per second, and one unit of `value` covers `pointsPerUnit`. */
function startMomentum(
  value: SharedValue<number>,
  velocity: number,
  pointsPerUnit: number,
  { min, max }: NumberRange,
): void {
  'worklet';
  value.set(withDecay({ velocity, velocityFactor: 1 / pointsPerUnit, clamp: [min, max] }));
}

/** Recognises every touch on the notes. All of it runs on the UI thread. */
export function useCanvasGesture(options: CanvasGestureOptions) {
  const { marquee, targets, hasHandles, grid, onTap, onMarquee } = options;
  const { viewport, camera, bounds, isTouched } = options.view;
  const { drag, limits, handleStart, handleChange, handleEnd } = options.noteDrag;
  const { device } = useServices();
  const triggerHapticTick = () => device.triggerHapticTick();
  const mode = useSharedValue<TouchMode>('undecided');
  const touchStart = useSharedValue<TouchStart | null>(null);
  const pinchStart = useSharedValue<TouchStart | null>(null);
  const finger = useSharedValue<Point | null>(null);

  /** The event's translation leaves out the activation distance and any scroll, so it is not used. */
  function dragTo(point: Point) {
    'worklet';
    const start = touchStart.get();
    const previous = drag.get();
    if (!start || !previous) return;
    const [origin] = start.points;
    const scroll = measureScroll(start.viewport, { ...start.viewport, ...getCamera(camera) });
    const translation = { x: point.x + scroll.x - origin.x, y: point.y + scroll.y - origin.y };
    const updated = updateDrag(previous, translation, start.viewport, grid, limits.get());
    if (updated.amount === previous.amount) return;
    drag.set(updated);
    scheduleOnRN(handleChange, updated);
  }

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const start = touchStart.get();
    const point = finger.get();
    const current = drag.get();
    if (!start || !point || !current || mode.get() !== 'drag') return;
    const { min, max } = limits.get();
    const isAtLimit = current.amount <= min || current.amount >= max;
    if (isAtLimit) return;
    const view = { ...start.viewport, ...getCamera(camera) };
    const elapsedSec = (timeSincePreviousFrame ?? 0) / 1000;
    const scrolled = scrollAtEdge(view, current.kind, start.points[0], point, elapsedSec);
    if (scrolled === view) return;
    setCamera(camera, clampViewport(scrolled, bounds.get()));
    dragTo(point);
  }, false);
  const setEdgeScrollActive = (isActive: boolean) => edgeScroll.setActive(isActive);

  const pan = usePanGesture({
    testID: 'notes-pan',
    maxPointers: 1,
    minDistance: ACTIVATION_DISTANCE,
    onBegin: ({ x, y }) => {
      if (pinchStart.get()) return;
      mode.set('undecided');
      isTouched.set(true);
      touchStart.set({ points: [{ x, y }], viewport: viewport.get() });
      setCamera(camera, viewport.get());
    },
    onActivate: ({ x, y }) => {
      const start = touchStart.get();
      if (!start || mode.get() !== 'undecided') return;
      const [origin] = start.points;
      const target = findNearestBox(start.viewport, targets, origin, TOUCH_RADIUS);
      mode.set(target ? 'drag' : 'scroll');
      if (!target) return;
      const kind = chooseDragKind(start.viewport, target, origin, { x, y }, hasHandles);
      const started = { kind, target, amount: 0, isSnapped: false };
      limits.set(NO_LIMITS);
      drag.set(started);
      scheduleOnRN(handleStart, started);
      scheduleOnRN(setEdgeScrollActive, true);
    },
    onUpdate: ({ x, y }) => {
      const start = touchStart.get();
      if (!start) return;
      const [origin] = start.points;
      if (mode.get() === 'scroll') {
        const scrolled = zoomViewport(start.viewport, { x: 1, y: 1 }, origin, { x, y });
        setCamera(camera, clampViewport(scrolled, bounds.get()));
      } else if (mode.get() === 'marquee') {
        marquee.set({ from: origin, to: { x, y } });
      } else if (mode.get() === 'drag') {
        finger.set({ x, y });
        dragTo({ x, y });
      }
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      const current = viewport.get();
      const rectangle = marquee.get();
      if (drag.get()) {
        finger.set(null);
        scheduleOnRN(setEdgeScrollActive, false);
        scheduleOnRN(handleEnd, canceled || mode.get() !== 'drag' ? null : drag.get());
      } else if (rectangle && !canceled) {
        scheduleOnRN(onMarquee, current, rectangle);
      } else if (mode.get() === 'scroll' && !canceled) {
        const { startSec, topPitch } = getScrollLimits(current, bounds.get());
        startMomentum(camera.startSec, -velocityX, current.pointsPerSec, startSec);
        startMomentum(camera.topPitch, velocityY, current.rowHeight, topPitch);
      }
    },
    onFinalize: () => {
      marquee.set(null);
      isTouched.set(false);
    },
  });

  const longPress = useLongPressGesture({
    testID: 'notes-long-press',
    minDuration: LONG_PRESS_MS,
    maxDistance: ACTIVATION_DISTANCE,
    onActivate: ({ x, y }) => {
      // A pause on a selected note is the start of a careful drag.
      const isOnTarget = findNearestBox(viewport.get(), targets, { x, y }, TOUCH_RADIUS);
      if (mode.get() !== 'undecided' || isOnTarget) return;
      mode.set('marquee');
      marquee.set({ from: { x, y }, to: { x, y } });
      scheduleOnRN(triggerHapticTick);
    },
  });

  const tap = useTapGesture({
    testID: 'notes-tap',
    maxDuration: LONG_PRESS_MS,
    maxDistance: ACTIVATION_DISTANCE,
    onActivate: ({ x, y }) => {
      if (mode.get() === 'undecided') scheduleOnRN(onTap, viewport.get(), { x, y }, Date.now());
    },
  });

  // The pinch's own scale is one number, so each axis is measured from the touches.
  const pinch = usePinchGesture({
    onTouchesDown: ({ allTouches }) => {
      if (allTouches.length < 2) return;
      mode.set('zoom');
      marquee.set(null);
      pinchStart.set({ points: allTouches, viewport: viewport.get() });
    },
    onTouchesMove: ({ allTouches }) => {
      const start = pinchStart.get();
      if (!start || allTouches.length < 2) return;
      const zoomed = pinchViewport(start.viewport, start.points, allTouches);
      setCamera(camera, clampViewport(zoomed, bounds.get()));
    },
    onTouchesUp: () => pinchStart.set(null),
    onFinalize: () => pinchStart.set(null),
  });

  return useSimultaneousGestures(pan, longPress, tap, pinch);
}
