import { createMelody, createNoteClip, parseKey } from '../../../../test/support/music';
import { createBoxes, createNoteViewport } from '../../../../test/support/noteViewport';
import { DEFAULT_MUSICAL_CONTEXT } from '../../../model/musicalContext';
import { getEditedMidi, type Note } from '../../../model/note';
import { createPitchSnap, type SnapMode } from '../../../music/snapping';
import { applyDrag, measureDragLimits } from './dragEdits';
import {
  chooseDragKind,
  formatBubble,
  getDragTransform,
  transformBox,
  updateDrag,
  type DragKind,
  type NoteDrag,
} from './noteDrag';

const viewport = createNoteViewport();
const WIDE_LIMITS = { min: -10000, max: 10000 };
const PITCH_NAMES = Object.assign([], { 60: 'C4', 61: 'C♯4' });
const createSnap = (mode: SnapMode) => createPitchSnap(mode, parseKey('C major'));

/** The note is 30 cents flat of C4, and spans x = 140 to 190. */
function createDrag(kind: DragKind, amount = 0, mode: SnapMode = 'semitone'): NoteDrag {
  const box = { noteId: 'n0', startSec: 1, endSec: 1.5, pitch: 59.7, targetPitch: 60 };
  const target = { ...box, isUnpitched: false, recordedLengthSec: 0.5, snap: createSnap(mode) };
  return { kind, target, amount, isSnapped: false };
}

function getAmount(drag: NoteDrag, x: number, y: number, limits = WIDE_LIMITS): number {
  return updateDrag(drag, { x, y }, viewport, DEFAULT_MUSICAL_CONTEXT, limits).amount;
}

function createSubject(notes: Note[], noteIds: string[], mode: SnapMode = 'semitone') {
  return {
    clip: createNoteClip(false),
    notes,
    selectedNoteIds: new Set(noteIds),
    selectedBoxes: createBoxes(notes).filter(box => noteIds.includes(box.note.id)),
    getSnap: () => createSnap(mode),
  };
}

test.each([
  ['up from the middle', 165, { x: 2, y: -6 }, true, 'pitch'],
  ['up from a handle', 140, { x: 2, y: -6 }, true, 'pitch'],
  ['sideways from the middle', 165, { x: 6, y: 2 }, true, 'time'],
  ['sideways from the left handle', 130, { x: 6, y: 2 }, true, 'start'],
  ['sideways from the right handle', 185, { x: -6, y: 2 }, true, 'end'],
  ['sideways from the edge of one of many notes', 185, { x: -6, y: 2 }, false, 'time'],
])('chooseDragKind: %s', (_, x, move, hasHandles, expected) => {
  const point = { x: x + move.x, y: 200 + move.y };

  expect(
    chooseDragKind(viewport, createDrag('pitch').target, { x, y: 200 }, point, hasHandles),
  ).toBe(expected);
});

describe('updateDrag', () => {
  test.each([
    ['semitone', 200],
    ['scale', 230],
    ['free', 185],
  ] as const)('a drag of 37 points up with %s snap adds %d cents', (mode, expected) => {
    expect(getAmount(createDrag('pitch', 0, mode), 0, -37)).toBeCloseTo(expected);
  });

  test('a time drag follows the finger exactly between grid lines', () => {
    expect(getAmount(createDrag('time'), 13, 0)).toBeCloseTo(0.13);
  });

  test('a time drag lands on a nearby eighth-note line, except with Free snap', () => {
    expect(getAmount(createDrag('time'), 23, 0)).toBeCloseTo(0.25);
    expect(getAmount(createDrag('time', 0, 'free'), 23, 0)).toBeCloseTo(0.23);
  });

  test('a drag stops at its limit', () => {
    expect(getAmount(createDrag('end'), 300, 0, { min: -0.1, max: 0.4 })).toBe(0.4);
  });
});

test.each([
  ['start', 0.2, { startSec: 1.2, endSec: 1.5 }],
  ['end', 0.5, { startSec: 1, endSec: 2 }],
  ['time', -0.3, { startSec: 0.7, endSec: 1.2 }],
] as const)('a %s drag draws the note where its edit puts it', (kind, amount, expected) => {
  const drag = createDrag(kind, amount);
  const range = {
    startSec: expect.closeTo(expected.startSec),
    endSec: expect.closeTo(expected.endSec),
  };

  const [editedBox] = createBoxes(applyDrag(drag, createSubject(createMelody('C4'), ['n0'])));

  expect(transformBox(drag.target, getDragTransform(drag))).toMatchObject(range);
  expect(editedBox).toMatchObject(range);
});

test.each([
  [null, 'C4 −30¢'],
  [createDrag('pitch', 130), 'C♯4'],
  [createDrag('time', 0.035), '+35 ms'],
  [createDrag('end', 0.1), '120%'],
])('formatBubble names the value that the drag changes (%#)', (drag, expected) => {
  expect(formatBubble(createDrag('pitch').target, drag, PITCH_NAMES)).toBe(expected);
});

test('Scale snap lands every selected note on the scale', () => {
  const subject = createSubject(createMelody('C4 E4'), ['n0', 'n1'], 'scale');

  const notes = applyDrag(createDrag('pitch', 190), subject);

  expect(notes.map(getEditedMidi)).toEqual([expect.closeTo(62), expect.closeTo(65)]);
});

describe('measureDragLimits', () => {
  test('a note cannot be dragged before the clip starts', () => {
    const limits = measureDragLimits(createDrag('time'), createSubject(createMelody('C4'), ['n0']));

    expect(limits.min).toBeCloseTo(-1, 1);
  });

  test('an end handle reaches from a quarter to four times the recorded length', () => {
    const limits = measureDragLimits(createDrag('end'), createSubject(createMelody('C4'), ['n0']));

    expect(limits).toEqual({ min: expect.closeTo(-0.375), max: expect.closeTo(1.5) });
  });

  test('a pitch drag ends 2400 cents from the recorded pitch', () => {
    const notes = createMelody('C4').map(note => ({ ...note, pitchOffsetCents: 2000 }));

    expect(measureDragLimits(createDrag('pitch'), createSubject(notes, ['n0']))).toEqual({
      min: -4400,
      max: 400,
    });
  });
});
