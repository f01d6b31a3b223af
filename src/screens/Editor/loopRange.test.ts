import { createAsset, createProjectWithClips } from '../../../test/support/builders';
import { createDefaultLoop, MIN_LOOP_SEC, moveLoopEdge } from './loopRange';

test.each([
  ["starts at the playhead's bar", 60, 5, { startSec: 4, endSec: 12 }],
  ['ends with the project', 60, 57, { startSec: 56, endSec: 60 }],
  ['is the last bar when the playhead is past the end', 60, 99, { startSec: 58, endSec: 60 }],
  ['covers a project shorter than a bar', 1, 0, { startSec: 0, endSec: 1 }],
])('the default loop at 120 BPM %s', (_behaviour, durationSec, playheadSec, expected) => {
  const project = createProjectWithClips([createAsset({ durationSec })]);

  expect(createDefaultLoop(project, playheadSec)).toEqual(expected);
});

test('a loop edge cannot pass the other edge', () => {
  const loop = { startSec: 2, endSec: 6 };

  expect(moveLoopEdge(loop, 'start', 9).startSec).toBe(6 - MIN_LOOP_SEC);
  expect(moveLoopEdge(loop, 'end', 0).endSec).toBe(2 + MIN_LOOP_SEC);
});
