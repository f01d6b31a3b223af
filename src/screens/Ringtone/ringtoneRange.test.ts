import fc from 'fast-check';
import { createAsset, createProjectWithClips } from '../../../test/support/builders';
import { getOutputDurationSec } from '../../services/export/exportProject';
import { createInitialRange, getRangeLimits, moveRangePart } from './ringtoneRange';

function createSong(durationSec: number, tempoPct = 100) {
  const project = createProjectWithClips([createAsset({ durationSec })]);
  return { ...project, globalFx: { ...project.globalFx, tempoPct } };
}

test('the initial range is the loop region', () => {
  const loop = { startSec: 48, endSec: 72 };

  expect(createInitialRange(getRangeLimits(createSong(180)), loop, 0)).toEqual(loop);
});

test('the initial range of a short song is the whole song', () => {
  expect(createInitialRange(getRangeLimits(createSong(12)), null, 5)).toEqual({
    startSec: 0,
    endSec: 12,
  });
});

test('after any moves at any tempo, the range is inside the song and plays for under 30 s', () => {
  const moveArbitrary = fc.tuple(
    fc.constantFrom('start', 'end', 'whole' as const),
    fc.integer({ min: -100, max: 100 }),
  );
  const property = fc.property(
    fc.integer({ min: 1, max: 300 }),
    fc.integer({ min: 50, max: 200 }),
    fc.array(moveArbitrary),
    (durationSec, tempoPct, moves) => {
      const project = createSong(durationSec, tempoPct);
      const limits = getRangeLimits(project);

      const range = moves.reduce(
        (current, [part, deltaSec]) => moveRangePart(current, part, deltaSec, limits),
        createInitialRange(limits, null, 0),
      );

      expect(range.startSec).toBeGreaterThan(-1e-9);
      expect(range.endSec).toBeLessThan(durationSec + 1e-9);
      expect(getOutputDurationSec(project, range)).toBeLessThan(30);
    },
  );
  fc.assert(property, { seed: 1 });
});
