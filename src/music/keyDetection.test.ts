import { createChordNotes, createMelody, parseKey, parsePitches } from '../../test/support/music';
import { detectKey } from './keyDetection';
import { PITCH_CLASSES } from './scales';
import { detectReferenceHz } from './tuningReference';

const ODE_TO_JOY = 'E E F G G F E D C C D E D C C';

test.each([
  ['Ode to Joy', ODE_TO_JOY, 'C major'],
  ['Happy Birthday', 'C C D C F E C C D C G F C C C5 A F E D Bb Bb A F G F', 'F major'],
  [
    'God Rest Ye Merry',
    'E E B B A G F# E D E F# G A B B C5 A B C5 D5 E5 B A G E F# G A G F# E',
    'E minor',
  ],
  [
    'Scarborough Fair',
    'D D A A E F E D A C5 D5 C5 A B G A D5 D5 C5 A A G F E C D A G F E D C D',
    'D dorian',
  ],
  [
    'Old Joe Clark',
    'E5 F#5 G5 F#5 E5 D5 C#5 E5 F#5 G5 F#5 E5 A C#5 B G A A A A E5 C#5 B G A',
    'A mixolydian',
  ],
  ['a minor cadence', 'A B C5 D5 E5 F5 E5 D5 C5 B G# A E G# A', 'A harmonicMinor'],
])('detectKey finds the key of %s', (_title, melody, expected) => {
  expect(detectKey(createMelody(melody))).toEqual(parseKey(expected));
});

test.each(PITCH_CLASSES)('detectKey follows a transposition by %d semitones', semitones => {
  const melody = createMelody(parsePitches(ODE_TO_JOY).map(pitch => pitch + semitones));

  expect(detectKey(melody)).toEqual({ tonic: semitones, scale: 'major' });
});

test('detectKey keeps a singer who is 35 to 55 cents flat in one key', () => {
  const pitches = parsePitches(ODE_TO_JOY).map((pitch, index) => pitch - (index % 2 ? 0.55 : 0.35));

  expect(detectKey(createMelody(pitches))).toEqual(parseKey('C major'));
});

test('detectKey tells a minor progression from its relative major', () => {
  const chords = ['A2 A3 C4 E4', 'D3 A3 D4 F4', 'E3 G3 B3 E4', 'A2 A3 C4 E4'];

  expect(detectKey(createChordNotes(chords))).toEqual(parseKey('A minor'));
});

test('detectKey calls a twelve-note row chromatic', () => {
  expect(detectKey(createMelody(PITCH_CLASSES.map(step => 60 + step)))?.scale).toBe('chromatic');
});

test.each([[[]], [[60, 62, 60]]])('detectKey gives no key for the pitches %p', pitches => {
  expect(detectKey(createMelody(pitches))).toBeUndefined();
});

describe('detectReferenceHz', () => {
  const createDetuned = (getCents: (index: number) => number) =>
    createMelody(parsePitches(ODE_TO_JOY).map((pitch, index) => pitch + getCents(index) / 100));

  test('finds an instrument at 432 Hz', () => {
    expect(detectReferenceHz(createDetuned(index => -32 + (index % 3) * 4 - 4))).toBe(432);
  });

  test('stays at 440 Hz for an offset of 5 cents', () => {
    expect(detectReferenceHz(createDetuned(() => 5))).toBe(440);
  });

  test('stays at 440 Hz when the notes disagree', () => {
    expect(detectReferenceHz(createDetuned(index => (index % 3) * 25))).toBe(440);
  });
});
