import { createViewport } from '../../../../test/support/timeline';
import { findLoopEdge, listRulerMarks } from './rulerGeometry';
import {
  convertTimeToX,
  convertXToTime,
  getFittedZoom,
  getScrollYForTrack,
  getScrollYLimits,
  shouldFitAddedAudio,
  shouldFollowPlayhead,
  zoomViewport,
} from './viewport';

test('the fitted zoom ends the project at the trailing margin', () => {
  const viewport = createViewport({ pointsPerSec: getFittedZoom(400, 3600) });

  expect(convertTimeToX(viewport, 3600)).toBeCloseTo(384);
});

test('zoomViewport keeps the time under the fingers in place', () => {
  const viewport = createViewport({ scrollX: 900 });

  const zoomed = zoomViewport(viewport, 3, 250, 180);

  expect(zoomed.pointsPerSec).toBe(60);
  expect(convertXToTime(zoomed, 250)).toBeCloseTo(convertXToTime(viewport, 250));
});

test('zoomViewport stops when the project fills half of the width', () => {
  const zoomed = zoomViewport(createViewport({ scrollX: 900 }), 0.001, 250, 180);

  expect(convertTimeToX(zoomed, 180)).toBeCloseTo(200);
});

test('tracks that fit do not scroll', () => {
  expect(getScrollYLimits(createViewport(), 2)).toEqual({ min: 0, max: 0 });
});

test.each([
  [1, 120],
  [3, 200],
  [9, 720],
])('getScrollYForTrack reveals track %d with the least movement', (trackIndex, expected) => {
  expect(getScrollYForTrack(createViewport({ scrollY: 200 }), trackIndex)).toBe(expected);
});

test.each([
  ['stays while the playhead is visible', 10, 10.02, false],
  ['follows a playhead that leaves it', 19.19, 19.21, true],
  ['stays while the playhead moves on outside it', 40, 40.02, false],
  ['follows a seek', 40, 80, true],
])('the view %s', (_behaviour, previousSec, timeSec, expected) => {
  expect(shouldFollowPlayhead(createViewport(), timeSec, previousSec)).toBe(expected);
});

test.each([
  [0.05, ['0:00', '30:00', '1:00:00', '1:30:00', '2:00:00']],
  [20, ['0:00', '0:05', '0:10', '0:15']],
  [200, ['0:00.0', '0:00.5', '0:01.0', '0:01.5']],
])('the ruler at %d points per second has round labels', (pointsPerSec, expected) => {
  const marks = listRulerMarks(createViewport({ pointsPerSec }));

  expect(marks.map(mark => mark.label)).toEqual(expected);
});

test.each([
  [100, 'start'],
  [166, null],
  [230, 'end'],
])('findLoopEdge at x = %d returns %s', (x, expected) => {
  expect(findLoopEdge(createViewport(), { startSec: 5, endSec: 10 }, x)).toBe(expected);
});

test.each([
  ['the first audio', 0, 5, true],
  ['audio that outgrows a view of the whole project', 15, 60, true],
  ['audio that is already in view', 10, 15, false],
  ['audio added while zoomed in', 60, 90, false],
])('shouldFitAddedAudio for %s', (_name, previousSec, durationSec, expected) => {
  expect(shouldFitAddedAudio(createViewport(), durationSec, previousSec)).toBe(expected);
});
