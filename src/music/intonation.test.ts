import { createNote } from '../../test/support/builders';
import { createMelody, parseChord, parseKey } from '../../test/support/music';
import {
  getDeviationCents,
  getIntonationLevel,
  getTargetPitch,
  getTuningContext,
  isOffPitch,
} from './intonation';
import { createReviewQueue, findReviewNote } from './review';
import { selectOffPitch, selectSamePitch } from './selection';
import { createPitchSnap, snapPitchDrag } from './snapping';

const key = parseKey('C major');
const context = { key, referenceHz: 440 };

describe('target pitch', () => {
  test('is the nearest scale note, although another semitone is nearer', () => {
    const note = createNote({ detectedMidi: 60.7 });

    expect(getTargetPitch(note, context)).toBe(60);
    expect(getDeviationCents(note, context)).toBeCloseTo(70);
  });

  test('is an accidental when the user put the note there', () => {
    const note = createNote({ pitchOffsetCents: 100, isTunedManually: true });

    expect(isOffPitch(note, context)).toBe(false);
  });

  test("is an instrument's own accidental", () => {
    expect(isOffPitch(createNote({ detectedMidi: 61 }), getTuningContext(context, true))).toBe(
      false,
    );
  });

  test('follows the reference: 440 Hz is 32 cents sharp at A4 = 432 Hz', () => {
    const deviationCents = getDeviationCents(createNote({ detectedMidi: 69 }), {
      key,
      referenceHz: 432,
    });

    expect(deviationCents).toBeCloseTo(31.8, 1);
  });
});

test('the intonation level changes after 15 and after 30 cents', () => {
  const levels = [15, -16, 30, -31].map(getIntonationLevel);

  expect(levels).toEqual(['inTune', 'slightlyOff', 'slightlyOff', 'farOff']);
});

test.each([{ isMuted: true }, { isUnpitched: true }])('a note with %p is not off pitch', fields => {
  expect(isOffPitch(createNote({ detectedMidi: 60.4, ...fields }), context)).toBe(false);
});

describe('snapPitchDrag from an E that is 20 cents flat', () => {
  test.each([
    ['semitone', 170, 200],
    ['scale', 170, 120],
    ['chord', 200, 320],
    ['free', 170, 170],
  ] as const)('%s snap turns %d cents into %d', (mode, dragCents, expectedCents) => {
    const snap = createPitchSnap(mode, key, parseChord('C'));

    expect(snapPitchDrag(63.8, dragCents, snap)).toBeCloseTo(expectedCents);
  });

  test('chord snap uses the scale where no chord sounds', () => {
    expect(snapPitchDrag(63.8, 200, createPitchSnap('chord', key))).toBeCloseTo(120);
  });
});

describe('review', () => {
  const notes = createMelody([60, 62.4, 64, 64.7, 67]);
  const queue = createReviewQueue(notes, context);

  test.each([
    [undefined, 1, 'n1'],
    ['n1', 1, 'n3'],
    ['n3', 1, 'n1'],
    ['n2', -1, 'n1'],
    [undefined, -1, 'n3'],
  ] as const)(
    'from %s in direction %d reaches off-pitch note %s',
    (noteId, direction, expected) => {
      expect(findReviewNote(notes, queue, noteId, direction)?.id).toBe(expected);
    },
  );

  test('steps through all notes once none is off pitch', () => {
    const tuned = createMelody('C4 D4 E4');

    expect(findReviewNote(tuned, createReviewQueue(tuned, context), 'n0', 1)?.id).toBe('n1');
  });
});

describe('selection', () => {
  const notes = createMelody([60.1, 62, 59.7, 72]);

  test('the same pitch includes a flat note and excludes the octave', () => {
    expect([...selectSamePitch(notes, new Set(['n0']), context)]).toEqual(['n0', 'n2']);
  });

  test('off pitch selects the notes beyond 15 cents', () => {
    expect([...selectOffPitch(notes, context)]).toEqual(['n2']);
  });
});
