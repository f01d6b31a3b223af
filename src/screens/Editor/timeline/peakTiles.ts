import { convertProjectToAssetSec, getClipEndSec } from '../../../model/projectQueries';
import type { Scene, SceneAsset } from './scene';
import { getTrackIndex, getVisibleRange, type Viewport } from './viewport';

/** Runs of `TILE_PEAK_COUNT` peak amplitudes by `getTileKey`, and each asset's overview by its id. */
export type PeakTiles = Record<string, number[]>;

export interface TileAddress {
  assetId: string;
  level: number;
  index: number;
}

/** The tiles that a viewport needs. It changes only about once per screen of scrolling. */
export interface TileWindow {
  level: number;
  startSec: number;
  endSec: number;
  firstTrackIndex: number;
  lastTrackIndex: number;
}

export const TILE_PEAK_COUNT = 128;
/** Each peak is one bar, and bars are this many points apart, within a factor of 1.2. */
const BAR_SPACING = 3.6;
const LEVELS_PER_OCTAVE = 2;
/** The levels that stand in for a tile while it loads, nearest first. */
const FALLBACK_LEVEL_OFFSETS = [1, -1, 2, -2, 3, -3, 4];

export function choosePeakLevel(pointsPerSec: number): number {
  'worklet';
  return Math.round(LEVELS_PER_OCTAVE * Math.log2(BAR_SPACING / pointsPerSec));
}

export function getPeakSec(level: number): number {
  'worklet';
  return 2 ** (level / LEVELS_PER_OCTAVE);
}

export function getTileKey(assetId: string, level: number, index: number): string {
  'worklet';
  return `${assetId}/${level}/${index}`;
}

function estimatePeak(tiles: PeakTiles, asset: SceneAsset, level: number, assetSec: number) {
  'worklet';
  for (const offset of FALLBACK_LEVEL_OFFSETS) {
    const index = Math.floor(assetSec / getPeakSec(level + offset));
    const tile = tiles[getTileKey(asset.id, level + offset, Math.floor(index / TILE_PEAK_COUNT))];
    if (tile) return tile[index % TILE_PEAK_COUNT];
  }
  const overview = tiles[asset.id] ?? [];
  return overview[Math.floor((assetSec / asset.durationSec) * overview.length)] ?? 0;
}

/** Returns the peaks from `firstIndex` up to `endIndex`, estimated where a tile is not loaded. */
export function readPeaks(
  tiles: PeakTiles,
  asset: SceneAsset,
  level: number,
  firstIndex: number,
  endIndex: number,
): number[] {
  'worklet';
  const peakSec = getPeakSec(level);
  const peaks: number[] = [];
  let tile: number[] | undefined;
  for (let index = firstIndex; index < endIndex; index++) {
    const indexInTile = index % TILE_PEAK_COUNT;
    if (index === firstIndex || indexInTile === 0) {
      tile = tiles[getTileKey(asset.id, level, Math.floor(index / TILE_PEAK_COUNT))];
    }
    peaks.push(
      tile ? tile[indexInTile] : estimatePeak(tiles, asset, level, (index + 0.5) * peakSec),
    );
  }
  return peaks;
}

/** The window extends one tile and one track beyond the viewport, so tiles load ahead of a scroll. */
export function getTileWindow(viewport: Viewport): TileWindow {
  'worklet';
  const level = choosePeakLevel(viewport.pointsPerSec);
  const tileSec = getPeakSec(level) * TILE_PEAK_COUNT;
  const { startSec, endSec } = getVisibleRange(viewport);
  return {
    level,
    startSec: (Math.floor(startSec / tileSec) - 1) * tileSec,
    endSec: (Math.ceil(endSec / tileSec) + 1) * tileSec,
    firstTrackIndex: getTrackIndex(viewport, 0) - 1,
    lastTrackIndex: getTrackIndex(viewport, viewport.height) + 1,
  };
}

/** Includes trimmed-off audio inside the window, which a trim handle can reveal. */
export function listWindowTiles(scene: Scene, window: TileWindow): TileAddress[] {
  const { level, startSec, endSec, firstTrackIndex, lastTrackIndex } = window;
  const tileSec = getPeakSec(level) * TILE_PEAK_COUNT;
  const addresses = new Map<string, TileAddress>();
  for (const clip of scene.clips) {
    if (clip.trackIndex < firstTrackIndex || clip.trackIndex > lastTrackIndex) continue;
    if (clip.startSec >= endSec || getClipEndSec(clip) <= startSec) continue;
    const assetId = clip.asset.id;
    const fromSec = Math.max(0, convertProjectToAssetSec(clip, startSec));
    const toSec = Math.min(clip.asset.durationSec, convertProjectToAssetSec(clip, endSec));
    for (let index = Math.floor(fromSec / tileSec); index * tileSec < toSec; index++) {
      addresses.set(getTileKey(assetId, level, index), { assetId, level, index });
    }
  }
  return [...addresses.values()];
}
