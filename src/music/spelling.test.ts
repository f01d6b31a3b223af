import { parseChord, parseKey, parsePitch } from '../../test/support/music';
import { HEPTATONIC_SCALE_NAMES, PITCH_CLASSES, SCALE_INTERVALS } from './scales';
import { formatChord, formatPitch, formatPitchClass } from './spelling';

test.each([
  ['F major', 'F G A B♭ C D E'],
  ['E major', 'E F♯ G♯ A B C♯ D♯'],
  ['F# major', 'F♯ G♯ A♯ B C♯ D♯ E♯'],
  ['Db major', 'D♭ E♭ F G♭ A♭ B♭ C'],
  ['C# minor', 'C♯ D♯ E F♯ G♯ A B'],
  ['Eb minor', 'E♭ F G♭ A♭ B♭ C♭ D♭'],
  ['D harmonicMinor', 'D E F G A B♭ C♯'],
  ['A blues', 'A C D E♭ E G'],
  ['Bb mixolydian', 'B♭ C D E♭ F G A♭'],
])('%s is spelled %s', (keyName, expected) => {
  const key = parseKey(keyName);

  const names = SCALE_INTERVALS[key.scale].map(step => formatPitchClass(key.tonic + step, key));

  expect(names.join(' ')).toBe(expected);
});

test('every mode on every tonic uses each letter once', () => {
  const modes = HEPTATONIC_SCALE_NAMES.filter(scale => scale !== 'harmonicMinor');
  for (const key of modes.flatMap(scale => PITCH_CLASSES.map(tonic => ({ tonic, scale })))) {
    const letters = SCALE_INTERVALS[key.scale].map(
      step => formatPitchClass(key.tonic + step, key)[0],
    );

    expect(new Set(letters).size).toBe(7);
  }
});

test('the leading note of A minor is G♯, and the same pitch in C major is A♭', () => {
  expect(formatPitch(68, parseKey('A minor'))).toBe('G♯4');
  expect(formatPitch(68, parseKey('C major'))).toBe('A♭4');
});

test('C♭ takes the octave number of its letter', () => {
  expect(formatPitch(parsePitch('B3'), parseKey('Eb minor'))).toBe('C♭4');
});

test('German notation writes B as H and B♭ as B', () => {
  const names = [70, 71].map(pitch => formatPitch(pitch, parseKey('C major'), 'german'));

  expect(names).toEqual(['B4', 'H4']);
});

test('a chord symbol spells its root for the key', () => {
  expect(formatChord(parseChord('Gbm7'), parseKey('D major'))).toBe('F♯m7');
});
