import type { TimeRange } from '@pitchloom/audio-engine';
import { getVisibleSec, GUTTER_WIDTH, type Viewport } from './viewport';

/**
 * The range of project time for which shapes exist: the visible range and at least half a screen on
 * each side. It moves in whole tiles, so scrolling and zooming rebuild the shapes only now and then.
 */
export interface SceneWindow extends TimeRange {
  /** A power of two between half the visible time and all of it. */
  tileSec: number;
  /** The time that one point covers at the greatest zoom that has this `tileSec`. */
  secPerPoint: number;
}

export function getSceneWindow(viewport: Viewport): SceneWindow {
  'worklet';
  const tileSec = 2 ** Math.floor(Math.log2(getVisibleSec(viewport)));
  const tileIndex = Math.floor(viewport.startSec / tileSec);
  return {
    startSec: (tileIndex - 1) * tileSec,
    endSec: (tileIndex + 4) * tileSec,
    tileSec,
    secPerPoint: tileSec / (viewport.width - GUTTER_WIDTH),
  };
}

export function areWindowsEqual(left: SceneWindow, right: SceneWindow): boolean {
  'worklet';
  return left.startSec === right.startSec && left.secPerPoint === right.secPerPoint;
}
