import fc from 'fast-check';
import { createNote } from '../../test/support/builders';
import { createMelody, parseKey, PROPERTY_OPTIONS } from '../../test/support/music';
import { getEditedMidi, type Note } from '../model/note';
import { getDeviationCents, isOffPitch } from '../music/intonation';
import { getNoteIds } from '../music/noteRanges';
import { SCALE_NAMES } from '../music/scales';
import {
  centreNotes,
  listTunableNotes,
  transposeNotes,
  TUNE_PRESETS,
  tuneNotes,
  type TuneSettings,
} from './notePitch';

const context = { key: parseKey('C major'), referenceHz: 440 };

function tuneAll(notes: Note[], settings: Partial<TuneSettings>, tuning = context) {
  return tuneNotes(notes, getNoteIds(notes), { ...TUNE_PRESETS.tight, ...settings }, tuning);
}

describe('tuneNotes', () => {
  test('at 100% puts every note on the scale', () => {
    const tuned = tuneAll(createMelody([60.3, 61.2, 63.6]), { pitchPct: 100 });

    expect(tuned.map(getEditedMidi)).toEqual([60, 62, 64].map(midi => expect.closeTo(midi)));
  });

  test('at a low amount brings the worst note into tune and leaves the others', () => {
    const tuned = tuneAll(createMelody([60.1, 62.25, 64.45]), { pitchPct: 30 });

    expect(tuned.map(note => note.pitchOffsetCents !== 0)).toEqual([false, false, true]);
    expect(isOffPitch(tuned[2], context)).toBe(false);
  });

  test('at 0% leaves even a note outside the scale', () => {
    expect(tuneAll(createMelody([60.9]), { pitchPct: 0 })[0].pitchOffsetCents).toBe(0);
  });

  test('tunes to the reference', () => {
    const [note] = tuneAll(createMelody([69]), {}, { ...context, referenceHz: 432 });

    expect(note.pitchOffsetCents).toBeCloseTo(-31.8, 1);
  });

  test('only the Hard preset flattens vibrato', () => {
    const { natural, tight, hard } = TUNE_PRESETS;

    const depths = [natural, tight, hard].map(s => tuneAll([createNote()], s)[0].vibratoPct);

    expect(depths).toEqual([100, 100, 0]);
  });

  test('does not restore drift that the user removed', () => {
    expect(tuneAll([createNote({ driftPct: 10 })], TUNE_PRESETS.natural)[0].driftPct).toBe(10);
  });

  test('applied twice equals applied once', () => {
    const pitches = fc.array(fc.double({ min: 40, max: 80, noNaN: true }), { maxLength: 8 });
    const settings = fc.record({
      pitchPct: fc.nat(100),
      driftPct: fc.nat(100),
      flattensVibrato: fc.boolean(),
    });
    const tuning = fc.record({
      key: fc.record({ tonic: fc.nat(11), scale: fc.constantFrom(...SCALE_NAMES) }),
      referenceHz: fc.integer({ min: 415, max: 466 }),
    });
    const property = fc.property(pitches, settings, tuning, (midis, anySettings, anyTuning) => {
      const once = tuneAll(createMelody(midis), anySettings, anyTuning);
      expect(tuneAll(once, anySettings, anyTuning)).toEqual(once);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('listTunableNotes', () => {
  const notes = [
    createNote({ id: 'sung' }),
    createNote({ id: 'manual', isTunedManually: true }),
    createNote({ id: 'breath', isUnpitched: true }),
  ];

  test('skips manually tuned and unpitched notes', () => {
    expect(listTunableNotes(notes, new Set())).toEqual([notes[0]]);
  });

  test('includes a manually tuned note that is selected', () => {
    expect(listTunableNotes(notes, new Set(['manual', 'breath']))).toEqual([notes[1]]);
  });
});

test('transposeNotes stops at two octaves and marks the note as tuned manually', () => {
  const [note] = transposeNotes(createMelody([60]), new Set(['n0']), 2500);

  expect(note).toMatchObject({ pitchOffsetCents: 2400, isTunedManually: true });
});

test('centreNotes removes the deviation', () => {
  const [note] = centreNotes(createMelody([63.66]), new Set(['n0']), context);

  expect(getEditedMidi(note)).toBeCloseTo(64);
  expect(getDeviationCents(note, context)).toBeCloseTo(0);
});
