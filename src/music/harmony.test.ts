import fc from 'fast-check';
import { parseChord, parseKey, parsePitches, PROPERTY_OPTIONS } from '../../test/support/music';
import { CHORD_QUALITIES, isChordTone } from './chords';
import { getIntendedPitch, harmonizeLine, type HarmonyVoice } from './harmony';
import { SCALE_NAMES } from './scales';

function harmonize(melody: string, voice: HarmonyVoice, keyName: string, chords?: string) {
  const leadNotes = parsePitches(melody).map((pitch, index) => ({
    pitch,
    lengthSec: 0.25,
    chord: chords ? parseChord(chords.split(' ')[index]) : undefined,
    startsPhrase: index === 0,
  }));
  return harmonizeLine(leadNotes, voice, parseKey(keyName));
}

test.each([
  ['a third above alternates major and minor', 2, 'C major', 'C D E F G', 'E F G A B'],
  ['a sixth below', -5, 'G major', 'G A B D5', 'B3 C D F#'],
  ['a fourth below', -3, 'A minor', 'C D E G F', 'G3 A3 B3 D C'],
  ['harmonic minor raises the seventh', 2, 'A harmonicMinor', 'E F', 'G# A'],
  ['a pentatonic melody gets true thirds', 2, 'A minorPentatonic', 'A C5 D5', 'C5 E5 F5'],
  ['an accidental gets a consonant scale note', 2, 'C major', 'F# Bb G#', 'A D5 B'],
  ['an octave doubles an accidental', -7, 'C major', 'F#', 'F#3'],
])('in key: %s', (_title, amount, key, melody, expected) => {
  expect(harmonize(melody, { mode: 'inKey', amount }, key)).toEqual(parsePitches(expected));
});

test('a semitone voice ignores the key', () => {
  const pitches = harmonize('C D E', { mode: 'semitones', amount: 4 }, 'C major');

  expect(pitches).toEqual(parsePitches('E F# G#'));
});

test.each([
  ['takes a fourth where a third would leave the chord', 1, 'C E G', 'C C C', 'E G C5'],
  ['follows a chord outside the key', 1, 'E E E', 'C E Am', 'G G# A'],
  ['moves by step under a held melody', -1, 'C5 C5 C5', 'F Fm C', 'A Ab G'],
  ['completes the triad as the wide voice', 2, 'C C', 'C F', 'G A'],
  ['passes in thirds with the lead', 1, 'C D E', 'C C C', 'E F G'],
  ['sings thirds where no chord is known', 1, 'C D E', undefined, 'E F G'],
])('following chords, a voice %s', (_title, amount, melody, chords, expected) => {
  const pitches = harmonize(melody, { mode: 'followChords', amount }, 'C major', chords);

  expect(pitches).toEqual(parsePitches(expected));
});

test('a held note outside the chord is answered by a chord tone', () => {
  const heldNinth = { pitch: 62, lengthSec: 1, chord: parseChord('C'), startsPhrase: true };

  const pitches = harmonizeLine(
    [heldNinth],
    { mode: 'followChords', amount: 1 },
    parseKey('C major'),
  );

  expect(pitches).toEqual(parsePitches('G'));
});

describe('following any chords under any melody', () => {
  const chord = fc.record({ root: fc.nat(11), quality: fc.constantFrom(...CHORD_QUALITIES) });
  const key = fc.record({ tonic: fc.nat(11), scale: fc.constantFrom(...SCALE_NAMES) });
  const melody = fc.array(
    fc.record({
      pitch: fc.integer({ min: 55, max: 75 }),
      lengthSec: fc.constantFrom(0.1, 1),
      chord,
      startsPhrase: fc.boolean(),
    }),
    { minLength: 1, maxLength: 12 },
  );

  test('the four voices never cross or meet', () => {
    const property = fc.property(melody, key, (leadNotes, anyKey) => {
      const lines = [-2, -1, 0, 1, 2].map(amount =>
        harmonizeLine(leadNotes, { mode: 'followChords', amount }, anyKey),
      );
      const gaps = lines.slice(1).flatMap((line, rank) => line.map((p, i) => p - lines[rank][i]));
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a chord tone in the lead is always answered by a chord tone', () => {
    const property = fc.property(melody, key, (leadNotes, anyKey) => {
      const line = harmonizeLine(leadNotes, { mode: 'followChords', amount: 1 }, anyKey);
      const clashes = leadNotes.filter(
        (lead, index) =>
          isChordTone(lead.pitch, lead.chord) && !isChordTone(line[index], lead.chord),
      );
      expect(clashes).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('getIntendedPitch tells a sharp scale note from an accidental', () => {
  const pitches = [65.6, 65.95].map(pitch => getIntendedPitch(pitch, parseKey('C major')));

  expect(pitches).toEqual([65, 66]);
});
