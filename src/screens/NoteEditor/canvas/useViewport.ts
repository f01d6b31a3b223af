import { useLayoutEffect, useMemo, useRef } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  clampViewport,
  type Camera,
  type CanvasFrame,
  type Region,
  type Viewport,
} from './viewport';

export type CameraValues = Record<keyof Camera, SharedValue<number>>;

export interface ViewportController {
  viewport: DerivedValue<Viewport>;
  camera: CameraValues;
  /** The region that scrolling stays inside. */
  bounds: SharedValue<Region>;
  /** True while a finger is on the notes. The view then does not follow the playhead. */
  isTouched: SharedValue<boolean>;
  /** Returns the view on the JS thread. During a move, it is the view at the move's end. */
  getViewport: () => Viewport;
  moveView: (getTarget: (viewport: Viewport) => Viewport, isAnimated?: boolean) => void;
}

const MOVE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const CAMERA_FIELDS = ['startSec', 'topPitch', 'pointsPerSec', 'rowHeight'] as const;

/** Also ends any momentum or move, because assigning a shared value cancels its animation. */
export function setCamera(camera: CameraValues, target: Camera): void {
  'worklet';
  camera.startSec.set(target.startSec);
  camera.topPitch.set(target.topPitch);
  camera.pointsPerSec.set(target.pointsPerSec);
  camera.rowHeight.set(target.rowHeight);
}

export function getCamera(camera: CameraValues): Camera {
  'worklet';
  return {
    startSec: camera.startSec.get(),
    topPitch: camera.topPitch.get(),
    pointsPerSec: camera.pointsPerSec.get(),
    rowHeight: camera.rowHeight.get(),
  };
}

/** Holds the scroll position and zoom on the UI thread. The result keeps its identity. */
export function useViewport(frame: CanvasFrame, scrollBounds: Region): ViewportController {
  const startSec = useSharedValue(scrollBounds.startSec);
  const topPitch = useSharedValue(scrollBounds.highPitch);
  const pointsPerSec = useSharedValue(100);
  const rowHeight = useSharedValue(24);
  const bounds = useSharedValue(scrollBounds);
  const isTouched = useSharedValue(false);
  const camera = useMemo(
    () => ({ startSec, topPitch, pointsPerSec, rowHeight }),
    [pointsPerSec, rowHeight, startSec, topPitch],
  );
  const viewport = useDerivedValue<Viewport>(() => ({ ...frame, ...getCamera(camera) }));

  // A layout effect runs before the effects of child components, which move the view.
  const latest = useRef({ frame, scrollBounds });
  useLayoutEffect(() => {
    latest.current = { frame, scrollBounds };
    bounds.set(scrollBounds);
  }, [bounds, frame, scrollBounds]);

  return useMemo(() => {
    let lastMove: { target: Camera; endTimeMs: number } | undefined;

    function getViewport(): Viewport {
      const movingTo = lastMove && Date.now() < lastMove.endTimeMs ? lastMove.target : undefined;
      return { ...(movingTo ?? getCamera(camera)), ...latest.current.frame };
    }

    function moveView(getTarget: (viewport: Viewport) => Viewport, isAnimated = true) {
      const current = getViewport();
      const unclamped = getTarget(current);
      if (unclamped === current) return;
      const target = clampViewport(unclamped, latest.current.scrollBounds);
      lastMove = { target, endTimeMs: Date.now() + MOVE_TIMING.duration };
      for (const field of CAMERA_FIELDS) {
        camera[field].set(isAnimated ? withTiming(target[field], MOVE_TIMING) : target[field]);
      }
    }

    return { viewport, camera, bounds, isTouched, getViewport, moveView };
  }, [bounds, camera, isTouched, viewport]);
}
