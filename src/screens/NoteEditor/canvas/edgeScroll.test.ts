import { createNoteViewport } from '../../../../test/support/noteViewport';
import { measureScroll, scrollAtEdge } from './edgeScroll';

const viewport = createNoteViewport();
const CENTRE = { x: 240, y: 200 };

test('a pitch drag at the top edge brings higher rows into view', () => {
  const scrolled = scrollAtEdge(viewport, 'pitch', CENTRE, { x: 240, y: 0 }, 1);

  expect(scrolled).toMatchObject({ startSec: 0, topPitch: 81 });
});

test('a timing drag at the right edge brings later time into view', () => {
  const scrolled = scrollAtEdge(viewport, 'time', CENTRE, { x: 440, y: 0 }, 1);

  expect(measureScroll(viewport, scrolled)).toEqual({ x: expect.closeTo(220), y: 0 });
});

test('the view scrolls at half speed halfway into the edge zone', () => {
  const scrolled = scrollAtEdge(viewport, 'pitch', CENTRE, { x: 240, y: 378 }, 1);

  expect(measureScroll(viewport, scrolled).y).toBeCloseTo(110);
});

test('a drag that starts near an edge and moves away from it does not scroll', () => {
  const scrolled = scrollAtEdge(viewport, 'pitch', { x: 240, y: 10 }, { x: 240, y: 30 }, 1);

  expect(scrolled).toBe(viewport);
});
