import { createNote } from '../../../../test/support/builders';
import { createMelody, createNoteClip } from '../../../../test/support/music';
import { createBoxes, createNoteViewport } from '../../../../test/support/noteViewport';
import { createNoteBoxes, findNearestBox, listInRegion, TOUCH_RADIUS } from './noteBoxes';

const viewport = createNoteViewport();
// C4 spans x = 140 to 190 at y = 200, D4 follows at y = 160, and G4 at y = 60.
const boxes = createBoxes(createMelody('C4 D4 G4'));
const findNoteId = (x: number, y: number) =>
  findNearestBox(viewport, boxes, { x, y }, TOUCH_RADIUS)?.note.id;

test('a box is in project time, at the edited pitch relative to the tuning reference', () => {
  const note = createNote({ startSec: 3, detectedMidi: 69, pitchOffsetCents: 200 });
  const clip = createNoteClip(false, { startSec: 10, inSec: 2 });

  const [box] = createNoteBoxes([note], clip, 440 * 2 ** (0.25 / 12));

  expect(box).toMatchObject({ startSec: 11, endSec: 11.5, pitch: expect.closeTo(70.75) });
});

test('a touch between two notes hits the nearer one', () => {
  expect([findNoteId(190, 185), findNoteId(190, 175)]).toEqual(['n0', 'n1']);
});

test('a touch beside a note hits it within the minimum touch size', () => {
  expect([findNoteId(120, 200), findNoteId(165, 222)]).toEqual(['n0', 'n0']);
});

test('a touch far from every note hits none', () => {
  expect(findNoteId(165, 300)).toBeUndefined();
});

test('a rectangle takes the notes that it touches', () => {
  const region = { startSec: 1.4, endSec: 3, lowPitch: 60.3, highPitch: 65 };

  expect(listInRegion(boxes, region).map(box => box.note.id)).toEqual(['n0', 'n1']);
});
