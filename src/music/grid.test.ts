import { listBeatLines, snapToGrid } from './grid';
import { addTap, estimateTappedBpm } from './tapTempo';

const grid = { bpm: 120, gridOffsetSec: 4.5, beatsPerBar: 4, beatUnit: 4 };

test('the beats before the first downbeat are a pickup in bar 0', () => {
  expect(listBeatLines(grid, 0, 1.1)).toEqual([
    { timeSec: 0, barNumber: 0, beatIndex: 3 },
    { timeSec: 0.5, barNumber: 1, beatIndex: 0 },
    { timeSec: 1, barNumber: 1, beatIndex: 1 },
  ]);
});

test.each([
  [4, 0.5],
  [8, 0.75],
  [12, 0.5 + 1 / 6],
  [16, 0.625],
  [32, 0.6875],
] as const)('snapToGrid with division %d moves 0.68 s to %d s', (division, expectedSec) => {
  expect(snapToGrid(0.68, grid, division)).toBeCloseTo(expectedSec);
});

test('quarter-note lines restart at each downbeat of 7/8', () => {
  const sevenEight = { bpm: 120, gridOffsetSec: 0, beatsPerBar: 7, beatUnit: 8 };

  expect([3.4, 4.4].map(sec => snapToGrid(sec, sevenEight, 4))).toEqual([3.5, 4.5]);
});

describe('tap tempo', () => {
  const tapAt = (timesMs: number[]) => estimateTappedBpm(timesMs.reduce<number[]>(addTap, []));

  test('averages uneven taps', () => {
    expect(tapAt([0, 620, 1190, 1815, 2400])).toBe(100);
  });

  test('ignores a missed beat', () => {
    expect(tapAt([0, 500, 1000, 2000, 2500])).toBe(120);
  });

  test('needs three taps', () => {
    expect(tapAt([0, 500])).toBeUndefined();
  });

  test('starts again after a pause', () => {
    expect(tapAt([0, 500, 1000, 1500, 9000, 9750, 10500])).toBe(80);
  });
});
