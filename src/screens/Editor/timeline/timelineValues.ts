import { useEffect, useMemo, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useOpenProject } from '../../../contexts/ProjectContext';
import { clampNumber } from '../../../model/limits';
import { getVisibleProject } from '../../../services/project/ProjectSession';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import type { ClipDrag } from './clipDrag';
import { createScene, type Scene } from './scene';
import {
  chooseTrackHeight,
  getFittedZoom,
  getScrollXLimits,
  getScrollYLimits,
  zoomViewport,
  type Viewport,
} from './viewport';

interface ViewportInputs {
  scene: SharedValue<Scene>;
  size: SharedValue<{ width: number; height: number }>;
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  pointsPerSec: SharedValue<number>;
}

/** The timeline's state on the UI thread. */
export interface TimelineValues extends ViewportInputs {
  /** Follows the inputs once per frame. A worklet that changes them uses `readViewport`. */
  viewport: DerivedValue<Viewport>;
  drag: SharedValue<ClipDrag | null>;
  isTouched: SharedValue<boolean>;
}

export function readViewport(inputs: ViewportInputs): Viewport {
  'worklet';
  const { width, height } = inputs.size.get();
  return {
    width,
    height,
    scrollX: inputs.scrollX.get(),
    scrollY: inputs.scrollY.get(),
    pointsPerSec: inputs.pointsPerSec.get(),
    trackHeight: chooseTrackHeight(height, inputs.scene.get().tracks.length),
  };
}

/** Scrolls within a project that lasts `durationSec`. */
export function scrollTimeline(
  timeline: TimelineValues,
  deltaX: number,
  deltaY: number,
  durationSec: number,
): void {
  'worklet';
  const viewport = readViewport(timeline);
  const xLimits = getScrollXLimits(viewport, durationSec);
  const yLimits = getScrollYLimits(viewport, timeline.scene.get().tracks.length);
  // A position that is already past the end, as after a trim, does not jump back.
  const maxScrollX = Math.max(xLimits.max, viewport.scrollX);
  timeline.scrollX.set(clampNumber(viewport.scrollX + deltaX, xLimits.min, maxScrollX));
  timeline.scrollY.set(clampNumber(viewport.scrollY + deltaY, yLimits.min, yLimits.max));
}

export function zoomTimeline(timeline: TimelineValues, scale: number, focusX: number): void {
  'worklet';
  const { durationSec } = timeline.scene.get();
  const zoomed = zoomViewport(readViewport(timeline), scale, focusX, durationSec);
  timeline.pointsPerSec.set(zoomed.pointsPerSec);
  timeline.scrollX.set(zoomed.scrollX);
}

export function fitTimeline(timeline: TimelineValues): void {
  'worklet';
  const { durationSec } = timeline.scene.get();
  timeline.pointsPerSec.set(getFittedZoom(timeline.size.get().width, durationSec));
  timeline.scrollX.set(0);
}

/** The first layout shows the whole project, and a rotation keeps the visible time span. */
export function resizeTimeline(timeline: TimelineValues, width: number, height: number): void {
  'worklet';
  const previousWidth = timeline.size.get().width;
  timeline.size.set({ width, height });
  if (previousWidth === 0) return fitTimeline(timeline);
  if (width === previousWidth) return;
  zoomTimeline(timeline, getFittedZoom(width, 0) / getFittedZoom(previousWidth, 0), SCREEN_MARGIN);
}

/** An edit updates the scene before it returns, with no React render in between. */
function useScene(): SharedValue<Scene> {
  const { session } = useOpenProject();
  const [initialScene] = useState(() => createScene(session.getProject()));
  const scene = useSharedValue(initialScene);
  useEffect(() => {
    scene.set(createScene(session.getProject()));
    return session.store.subscribe((state, previous) => {
      const project = getVisibleProject(state);
      if (project !== getVisibleProject(previous)) scene.set(createScene(project));
    });
  }, [scene, session]);
  return scene;
}

export function useTimelineValues(): TimelineValues {
  const scene = useScene();
  const size = useSharedValue({ width: 0, height: 0 });
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const pointsPerSec = useSharedValue(1);
  const drag = useSharedValue<ClipDrag | null>(null);
  const isTouched = useSharedValue(false);
  const viewport = useDerivedValue(() =>
    readViewport({ scene, size, scrollX, scrollY, pointsPerSec }),
  );
  return useMemo(
    () => ({ scene, size, scrollX, scrollY, pointsPerSec, viewport, drag, isTouched }),
    [scene, size, scrollX, scrollY, pointsPerSec, viewport, drag, isTouched],
  );
}
