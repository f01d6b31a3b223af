import { createNote } from '../../../../test/support/builders';
import { createSceneWithClips, createViewport } from '../../../../test/support/timeline';
import type { Clip } from '../../../model/project';
import { MAX_TILE_COUNT, PeakTileLoader, type TileUpdate } from './PeakTileLoader';
import {
  getTileKey,
  getTileWindow,
  listWindowTiles,
  readPeaks,
  TILE_PEAK_COUNT,
  type TileAddress,
} from './peakTiles';
import { convertXToTime } from './viewport';
import { computeWaveformBars } from './waveformBars';

const ASSET = { id: 'asset', durationSec: 4 };
const createTile = (peak: number) => new Array<number>(TILE_PEAK_COUNT).fill(peak);

/** Returns the height of the bar nearest to each time, for a clip of constant amplitude. */
function measureBarHeights(fields: Partial<Clip>, timesSec: number[]): number[] {
  const viewport = createViewport();
  const [clip] = createSceneWithClips([fields]).clips;
  const { points } = computeWaveformBars(viewport, clip, { [clip.asset.id]: [0.8] });
  return timesSec.map(timeSec => {
    const index = points.findIndex(({ x }) => convertXToTime(viewport, x) >= timeSec);
    return points[index + 1].y - points[index].y;
  });
}

function createLoader() {
  const loadedIndices: number[] = [];
  const updates: TileUpdate[] = [];
  async function loadPeaks({ index }: TileAddress) {
    loadedIndices.push(index);
    return [];
  }
  const loader = new PeakTileLoader(loadPeaks, update => updates.push(update));
  const requestTiles = (indices: number[]) =>
    loader.requestTiles(indices.map(index => ({ assetId: 'asset', level: 0, index })));
  return { requestTiles, loadedIndices, updates };
}

const waitForLoads = () => new Promise(resolve => setImmediate(resolve));

test('readPeaks continues across a tile boundary', () => {
  const tiles = {
    [getTileKey('asset', -12, 0)]: createTile(0.1),
    [getTileKey('asset', -12, 1)]: createTile(0.3),
  };

  expect(readPeaks(tiles, ASSET, -12, TILE_PEAK_COUNT - 1, TILE_PEAK_COUNT + 1)).toEqual([
    0.1, 0.3,
  ]);
});

test('readPeaks uses a neighbouring level while a tile loads', () => {
  const tiles = { [getTileKey('asset', 2, 0)]: createTile(0.5) };

  expect(readPeaks(tiles, ASSET, 0, 0, 2)).toEqual([0.5, 0.5]);
});

test("readPeaks uses the asset's overview when no tile is loaded", () => {
  expect(readPeaks({ asset: [0.2, 0.8] }, ASSET, 0, 0, 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
});

test('64 tracks of 60 minutes need the same tiles as 8 tracks of 3 minutes', () => {
  const window = getTileWindow(createViewport({ scrollX: 1500 }));
  const countTiles = (trackCount: number, assetSec: number) =>
    listWindowTiles(createSceneWithClips(new Array(trackCount).fill({}), assetSec), window).length;

  expect(countTiles(8, 180)).toBeGreaterThan(0);
  expect(countTiles(64, 3600)).toBe(countTiles(8, 180));
});

test('only the visible bars of a 60-minute clip are computed', () => {
  const [clip] = createSceneWithClips([{}], 3600).clips;

  const { points } = computeWaveformBars(createViewport({ scrollX: 30000 }), clip, {});

  expect(points[0].x).toBeCloseTo(0, -1);
  expect(points[points.length - 1].x).toBeCloseTo(400, -1);
});

test('a fade halves the bar at its midpoint', () => {
  const [fadedHeight, fullHeight] = measureBarHeights({ fadeInSec: 4 }, [2, 6]);

  expect(fadedHeight / fullHeight).toBeCloseTo(0.5, 1);
});

test('a harmony voice is flat outside its notes', () => {
  const notes = [createNote({ startSec: 4, lengthSec: 2 })];
  const noteMap = { polyphonic: false, silencesGaps: true, notes };

  expect(measureBarHeights({ noteMap }, [2, 5, 8]).map(Math.round)).toEqual([0, 54, 0]);
});

test('the loader loads a tile once', async () => {
  const { requestTiles, loadedIndices } = createLoader();

  requestTiles([0, 1]);
  requestTiles([1, 2]);
  await waitForLoads();
  requestTiles([0, 2]);

  expect(loadedIndices).toEqual([0, 1, 2]);
});

test('the loader skips waiting tiles that a newer request does not need', async () => {
  const { requestTiles, loadedIndices } = createLoader();

  requestTiles([0, 1, 2, 3, 4, 5]);
  requestTiles([9]);
  await waitForLoads();

  expect(loadedIndices).toEqual([0, 1, 2, 3, 9]);
});

test('the loader evicts the least recently requested tile', async () => {
  const { requestTiles, updates } = createLoader();
  requestTiles(Array.from({ length: MAX_TILE_COUNT }, (_, index) => index));
  await waitForLoads();

  requestTiles([0, MAX_TILE_COUNT]);
  await waitForLoads();

  expect(updates.flatMap(update => update.evictedKeys)).toEqual([getTileKey('asset', 0, 1)]);
});
