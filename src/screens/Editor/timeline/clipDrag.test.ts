import { createSceneWithClips, createViewport } from '../../../../test/support/timeline';
import { findClipPart, getEdgeScrollVelocity, startClipDrag, updateClipDrag } from './clipDrag';
import { chooseGridStepSec, listSnapTargets } from './snapping';
import type { Point } from './viewport';

const viewport = createViewport();
/** The first clip spans x = 116 to 236, and the second starts at x = 322. */
const scene = createSceneWithClips([{ startSec: 5, inSec: 2, outSec: 8 }, { startSec: 15.3 }]);
const [clip] = scene.clips;

function dragClip(from: Point, to: Point, { isSnapEnabled = false } = {}) {
  const targetsSec = isSnapEnabled ? listSnapTargets(scene, clip.id, 0) : null;
  const drag = startClipDrag(viewport, clip, from, targetsSec);
  if (!drag) throw new Error(`No drag starts at ${JSON.stringify(from)}`);
  return updateClipDrag(viewport, scene, drag, to).placement;
}

test.each([
  [80, 80, null],
  [100, 80, 'start'],
  [170, 80, 'body'],
  [250, 80, 'end'],
  [170, 20, null],
])('findClipPart at (%d, %d) returns %s', (x, y, expected) => {
  expect(findClipPart(viewport, clip, { x, y })).toBe(expected);
});

test('the middle of a narrow clip is its body', () => {
  expect(findClipPart(viewport, { ...clip, outSec: 3 }, { x: 126, y: 80 })).toBe('body');
});

test('a body drag moves the clip by the distance of the finger', () => {
  expect(dragClip({ x: 170, y: 80 }, { x: 193, y: 85 })).toMatchObject({
    startSec: expect.closeTo(6.15),
    trackIndex: 0,
  });
});

test('a body drag stays within time 0 and the last track', () => {
  expect(dragClip({ x: 170, y: 80 }, { x: 0, y: 470 })).toMatchObject({
    startSec: 0,
    trackIndex: 1,
  });
});

test('a nearly vertical drag changes the track and keeps the exact time', () => {
  expect(dragClip({ x: 170, y: 80 }, { x: 175, y: 200 })).toMatchObject({
    startSec: 5,
    trackIndex: 1,
  });
});

test('a handle drag trims without a jump to the finger', () => {
  expect(dragClip({ x: 105, y: 80 }, { x: 125, y: 200 })).toEqual({
    trackIndex: 0,
    startSec: expect.closeTo(6),
    inSec: expect.closeTo(3),
    outSec: 8,
  });
});

test('with snapping, the start lands on a grid line', () => {
  const placement = dragClip({ x: 170, y: 80 }, { x: 193, y: 80 }, { isSnapEnabled: true });

  expect(placement.startSec).toBeCloseTo(6);
});

test("with snapping, the end lands on another clip's edge in preference to the grid", () => {
  const placement = dragClip({ x: 170, y: 80 }, { x: 252, y: 80 }, { isSnapEnabled: true });

  expect(placement.startSec).toBeCloseTo(9.3);
});

test.each([
  [200, 0.125],
  [40, 0.5],
  [20, 2],
  [1, 16],
])('the grid step at %d points per second is %d s', (pointsPerSec, expected) => {
  expect(chooseGridStepSec(scene.grid, pointsPerSec)).toBe(expected);
});

test.each([
  ['is still in the middle', 200, 200, 0],
  ['scrolls forward at the trailing edge', 382, 200, 300],
  ['scrolls back at full speed past the leading edge', -20, 200, -600],
  ['is still where the drag began near an edge', 384, 384, 0],
])('edge scrolling %s', (_behaviour, position, origin, expected) => {
  expect(getEdgeScrollVelocity(position, origin, 400)).toBe(expected);
});
