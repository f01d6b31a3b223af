import fc from 'fast-check';
import { parseChord, parseKey, parsePitches, PROPERTY_OPTIONS } from '../../test/support/music';
import { CHORD_INTERVALS, CHORD_QUALITIES, getChordTones, isChordTone } from './chords';
import { getPitchClass } from './pitch';
import { mapPitchToKey, revoicePitches, VOICINGS, type Voicing } from './voicing';

function revoice(names: string, from: string, to: string, voicing: Voicing = 'nearest') {
  const pitches = parsePitches(names);
  const moves = revoicePitches(pitches, parseChord(from), parseChord(to), voicing);
  return pitches.map(pitch => moves.get(pitch) ?? pitch);
}

test.each([
  ['major to minor lowers every third', 'F3 A3 C4 F4 A4', 'F', 'Fm', 'F3 Ab3 C4 F4 Ab4'],
  ['the relative minor moves only the fifth', 'C4 E4 G4', 'C', 'Am', 'C4 E4 A4'],
  ['the subdominant keeps the common tone', 'C4 E4 G4', 'C', 'F', 'C4 F4 A4'],
  ['a suspension raises the third', 'D3 A3 D4 F#4', 'D', 'Dsus4', 'D3 A3 D4 G4'],
  ['a doubled root becomes the seventh', 'C3 G3 C4 E4', 'C', 'C7', 'C3 G3 Bb3 E4'],
  ['three notes give up the fifth for a seventh', 'C4 E4 G4', 'C', 'C7', 'C4 E4 Bb4'],
  ['a seventh resolves to the octave', 'C3 E3 G3 B3', 'Cmaj7', 'C', 'C3 E3 G3 C4'],
  ['an omitted fifth stays omitted', 'C3 E3 C4', 'C', 'Cm', 'C3 Eb3 C4'],
  ['a passing note stays', 'C4 D4 E4 G4', 'C', 'Cm', 'C4 D4 Eb4 G4'],
  ['the same chord stays as it is', 'C3 G3 C4', 'C', 'C', 'C3 G3 C4'],
])('%s', (_title, pitches, from, to, expected) => {
  expect(revoice(pitches, from, to)).toEqual(parsePitches(expected));
});

test.each([
  ['root', 'E3 G3 C4 E4', 'C3 G3 C4 E4'],
  ['firstInversion', 'C3 G3 C4 E4', 'E3 G3 C4 E4'],
  ['firstInversion', 'C4 E4 G4', 'C4 E3 G4'],
  ['secondInversion', 'C4 E4 G4', 'C4 E4 G3'],
  ['open', 'C4 E4 G4', 'C4 E5 G4'],
  ['open', 'C3 G3 C4 E4', 'C3 G3 C5 E4'],
  ['open', 'C3 G3 E4', 'C3 G3 E4'],
] as const)('the %s voicing of %s is %s', (voicing, pitches, expected) => {
  expect(revoice(pitches, 'C', 'C', voicing)).toEqual(parsePitches(expected));
});

describe('for any two chords', () => {
  const chordArbitrary = fc.record({
    root: fc.nat(11),
    quality: fc.constantFrom(...CHORD_QUALITIES),
  });

  function checkRevoicing(
    voicings: readonly Voicing[],
    check: (pitches: number[], tones: number[], moves: Map<number, number>) => void,
  ) {
    const voicingArbitrary = fc.constantFrom(...voicings);
    const property = fc.property(
      chordArbitrary,
      chordArbitrary,
      voicingArbitrary,
      (from, to, voicing) => {
        const pitches = [...CHORD_INTERVALS[from.quality], 12].map(step => 48 + from.root + step);
        const moves = revoicePitches(pitches, from, to, voicing);
        const result = pitches.map(pitch => moves.get(pitch) ?? pitch);
        expect(result.filter(pitch => !isChordTone(pitch, to))).toEqual([]);
        check(result, getChordTones(to), moves);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('the result holds the new root and third', () => {
    checkRevoicing(VOICINGS, (pitches, tones) => {
      expect(pitches.map(getPitchClass)).toEqual(expect.arrayContaining(tones.slice(0, 2)));
    });
  });

  test('the nearest voicing moves no note by more than a tritone', () => {
    checkRevoicing(['nearest'], (_pitches, _tones, moves) => {
      expect([...moves].filter(([from, to]) => Math.abs(to - from) > 6)).toEqual([]);
    });
  });

  test.each([
    ['root', 0],
    ['firstInversion', 1],
    ['secondInversion', 2],
  ] as const)('the %s voicing has chord tone %d in the bass', (voicing, toneIndex) => {
    checkRevoicing([voicing], (pitches, tones) => {
      expect(getPitchClass(Math.min(...pitches))).toBe(tones[toneIndex]);
    });
  });
});

test.each([
  ['C major', 'C minor', 'C D E F G A B', 'C D Eb F G Ab Bb'],
  ['C major', 'C harmonicMinor', 'G B D5', 'G B D5'],
  ['C major', 'A minor', 'C E G', 'A3 C E'],
  ['A minor', 'A major', 'E G# B C5', 'E G# B C#5'],
  ['A minorPentatonic', 'A major', 'A B C5', 'A B C#5'],
])('mapPitchToKey from %s to %s turns %s into %s', (from, to, pitches, expected) => {
  const mapped = parsePitches(pitches).map(p => mapPitchToKey(p, parseKey(from), parseKey(to)));

  expect(mapped).toEqual(parsePitches(expected));
});
