import { choosePeakLevel, getPeakSec, readPeaks, type PeakTiles } from './peakTiles';
import type { SceneClip } from './scene';
import {
  convertTimeToX,
  getClipHeight,
  getClipTop,
  getVisibleRange,
  type Point,
  type Viewport,
} from './viewport';

export interface WaveformBars {
  /** The top and the bottom of each bar in turn. */
  points: Point[];
  barWidth: number;
}

const BAR_FILL_RATIO = 0.58;
const VERTICAL_PADDING = 7;
/** Keeps the bars clear of the clip's outline. */
const HORIZONTAL_PADDING = 3;
const MIN_HALF_HEIGHT = 0.1;

/** Returns the linear gain of the clip's fades at a time in its asset. */
function getFadeGain(clip: SceneClip, assetSec: number): number {
  'worklet';
  const fadeInGain = clip.fadeInSec > 0 ? (assetSec - clip.inSec) / clip.fadeInSec : 1;
  const fadeOutGain = clip.fadeOutSec > 0 ? (clip.outSec - assetSec) / clip.fadeOutSec : 1;
  return Math.min(1, fadeInGain) * Math.min(1, fadeOutGain);
}

/** Returns the visible bars only. They are fixed in asset time, so they do not flicker in a scroll. */
export function computeWaveformBars(
  viewport: Viewport,
  clip: SceneClip,
  tiles: PeakTiles,
): WaveformBars {
  'worklet';
  const level = choosePeakLevel(viewport.pointsPerSec);
  const peakSec = getPeakSec(level);
  const assetStartSec = clip.startSec - clip.inSec;
  const paddingSec = HORIZONTAL_PADDING / viewport.pointsPerSec;
  const visible = getVisibleRange(viewport);
  const fromSec = Math.max(clip.inSec + paddingSec, visible.startSec - assetStartSec - peakSec);
  const toSec = Math.min(clip.outSec - paddingSec, visible.endSec - assetStartSec + peakSec);
  const firstIndex = Math.round(fromSec / peakSec);
  const peaks = readPeaks(tiles, clip.asset, level, firstIndex, Math.round(toSec / peakSec));
  const soundingRanges = clip.soundingRanges?.filter(
    range => range.endSec > fromSec && range.startSec < toSec,
  );

  const halfHeight = getClipHeight(viewport.trackHeight) / 2;
  const centerY = getClipTop(viewport, clip.trackIndex) + halfHeight;
  const points: Point[] = [];
  let rangeIndex = 0;
  for (let index = 0; index < peaks.length; index++) {
    const assetSec = (firstIndex + index + 0.5) * peakSec;
    let amplitude = Math.min(1, peaks[index] * clip.peakScale) * getFadeGain(clip, assetSec);
    if (soundingRanges) {
      while (soundingRanges[rangeIndex]?.endSec < assetSec - peakSec / 2) rangeIndex++;
      const range = soundingRanges[rangeIndex];
      if (!range || range.startSec > assetSec + peakSec / 2) amplitude = 0;
    }
    const x = convertTimeToX(viewport, assetStartSec + assetSec);
    const extent = Math.max(MIN_HALF_HEIGHT, amplitude * (halfHeight - VERTICAL_PADDING));
    points.push({ x, y: centerY - extent }, { x, y: centerY + extent });
  }
  return { points, barWidth: BAR_FILL_RATIO * peakSec * viewport.pointsPerSec };
}
