import { createMelody } from '../../../../test/support/music';
import { createBoxes, createNoteViewport } from '../../../../test/support/noteViewport';
import { fitPhrase, revealBox, turnPage, widenVisibleRows } from './framing';
import { getBoundingRegion } from './noteBoxes';
import { getSceneWindow } from './sceneWindow';
import {
  areRowsVisible,
  clampViewport,
  convertPitchToY,
  convertSecToX,
  convertXToSec,
  convertYToPitch,
  getVisibleRange,
  isTimeVisible,
  pinchViewport,
  POINTS_PER_SEC_RANGE,
} from './viewport';

const viewport = createNoteViewport();
const createFingers = (x: number, y: number) => [
  { x: 240 - x, y: 200 - y },
  { x: 240 + x, y: 200 + y },
];

describe('pinchViewport', () => {
  test('a sideways pinch zooms time and leaves the rows', () => {
    const zoomed = pinchViewport(viewport, createFingers(50, 5), createFingers(100, 20));

    expect(zoomed).toMatchObject({ pointsPerSec: 200, rowHeight: 20 });
  });

  test('a vertical pinch zooms the rows and leaves time', () => {
    const zoomed = pinchViewport(viewport, createFingers(0, 100), createFingers(10, 50));

    expect(zoomed).toMatchObject({ pointsPerSec: 100, rowHeight: 10 });
  });

  test('the time and pitch between the fingers stay there, also at the zoom limit', () => {
    const zoomed = pinchViewport(viewport, createFingers(30, 50), createFingers(3000, 80));

    expect(zoomed.pointsPerSec).toBe(POINTS_PER_SEC_RANGE.max);
    expect(convertXToSec(zoomed, 240)).toBeCloseTo(2);
    expect(convertYToPitch(zoomed, 200)).toBeCloseTo(60);
  });
});

describe('clampViewport', () => {
  const bounds = { startSec: 10, endSec: 30, lowPitch: 40, highPitch: 90 };

  test("scrolling stops with the clip's end just inside the right edge", () => {
    const clamped = clampViewport({ ...viewport, startSec: 100 }, bounds);

    expect(convertSecToX(clamped, 30)).toBeCloseTo(viewport.width - 16);
  });

  test('a clip that is shorter than the view stays at the left edge', () => {
    const clamped = clampViewport({ ...viewport, startSec: 11 }, { ...bounds, endSec: 12 });

    expect(clamped.startSec).toBeCloseTo(9.84);
  });
});

describe('framing', () => {
  test('a fitted phrase shows all of its notes clear of the floating controls', () => {
    const boxes = createBoxes(createMelody('C3 G3 E4 C5'));
    const region = getBoundingRegion(boxes);

    const fitted = fitPhrase({ ...viewport, insetTop: 48, insetBottom: 48 }, region, boxes);

    expect(isTimeVisible(fitted, 1) && isTimeVisible(fitted, 3)).toBe(true);
    expect(convertPitchToY(fitted, 72)).toBeGreaterThan(48);
    expect(convertPitchToY(fitted, 48)).toBeLessThan(400 - 48);
  });

  test('a long phrase opens at its start, with short notes still wide enough to tap', () => {
    const boxes = createBoxes(createMelody(Array(20).fill(60)));

    const fitted = fitPhrase(viewport, getBoundingRegion(boxes), boxes);

    expect(fitted.pointsPerSec).toBe(64);
    expect(fitted.startSec).toBeCloseTo(0.75);
  });

  test('revealing a visible note leaves the view as it is', () => {
    const boxes = createBoxes(createMelody('C4 D4'));

    expect(revealBox(viewport, boxes[1], boxes)).toBe(viewport);
  });

  test('revealing a distant note scrolls both axes and keeps the zoom', () => {
    const box = { startSec: 50, endSec: 51, pitch: 84 };

    const revealed = revealBox(viewport, box, [box]);

    expect(convertSecToX(revealed, 50.5)).toBeCloseTo(240);
    expect(convertPitchToY(revealed, 84)).toBeCloseTo(30);
    expect(revealed).toMatchObject({ pointsPerSec: 100, rowHeight: 20 });
  });

  test('voices an octave above and below zoom the rows out until all are visible', () => {
    const boxes = createBoxes(createMelody('C3 C4 C5'));

    expect(areRowsVisible(widenVisibleRows(viewport, boxes), getBoundingRegion(boxes))).toBe(true);
  });

  test('a page turn puts the playhead near the left edge', () => {
    expect(convertSecToX(turnPage(viewport, 4, []), 4)).toBeCloseTo(72);
  });
});

describe('getSceneWindow', () => {
  test.each([20, 51, 100, 101, 900])(
    'covers half a screen on each side at %d points a second',
    pointsPerSec => {
      for (let startSec = 0; startSec < 40; startSec += 0.37) {
        const view = { ...viewport, startSec, pointsPerSec };
        const visible = getVisibleRange(view);
        const marginSec = (visible.endSec - visible.startSec) / 2;

        expect(getSceneWindow(view).startSec).toBeLessThanOrEqual(visible.startSec - marginSec);
        expect(getSceneWindow(view).endSec).toBeGreaterThanOrEqual(visible.endSec + marginSec);
      }
    },
  );

  test('stays the same while the view scrolls within a tile', () => {
    expect(getSceneWindow({ ...viewport, startSec: 3.9 })).toEqual(getSceneWindow(viewport));
  });
});
