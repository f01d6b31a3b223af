import type { Chord, ChordQuality, Key, ScaleName } from '../model/musicalContext';
import { getPitchClass } from './pitch';
import { getHeptatonicKey, isInScale } from './scales';

/** German notation writes B as H, and B♭ as B. */
export type PitchNotation = 'english' | 'german';

/** The line of fifths is numbered from C = 0: F is -1, G is 1, F♯ is 6 and B♭ is -2. */
const LETTERS_BY_FIFTHS = 'FCGDAEB';
const B_FLAT_FIFTHS = -2;

/** Fifths from the tonic to the tonic of the major key with the same signature. */
const SIGNATURE_OFFSETS: Partial<Record<ScaleName, number>> = {
  lydian: 1,
  mixolydian: -1,
  dorian: -2,
  minor: -3,
  harmonicMinor: -3,
  phrygian: -4,
  locrian: -5,
};

const CHORD_SUFFIXES: Record<ChordQuality, string> = {
  major: '',
  minor: 'm',
  dominant7: '7',
  major7: 'maj7',
  minor7: 'm7',
  sus4: 'sus4',
  sus2: 'sus2',
  diminished: 'dim',
  augmented: 'aug',
};

/** Returns the position of `pitch` among the twelve fifths that start at `lowestFifths`. */
function findFifths(pitch: number, lowestFifths: number): number {
  return lowestFifths + getPitchClass(7 * pitch - lowestFifths);
}

/** Returns 1 for a sharp, -1 for a flat and 0 for a natural. */
function getAlteration(fifths: number): number {
  return Math.floor((fifths + 1) / 7);
}

function spellPitch(pitch: number, key: Key): number {
  const signatureOffset = SIGNATURE_OFFSETS[getHeptatonicKey(key).scale] ?? 0;
  const isMinor = signatureOffset <= -2;
  // Six accidentals are F♯ major but E♭ minor.
  const signature = findFifths(key.tonic + 7 * signatureOffset, isMinor ? -6 : -5);
  // A minor key has a raised seventh where its relative major has a lowered sixth.
  const fifths = findFifths(pitch, signature - (isMinor ? 3 : 4));
  // E♯, B♯, C♭ and F♭ appear only as scale notes, and double accidentals never.
  const [minFifths, maxFifths] = isInScale(pitch, key) ? [-8, 12] : [-6, 10];
  if (fifths > maxFifths) return fifths - 12;
  return fifths < minFifths ? fifths + 12 : fifths;
}

/** Returns the name of an integer pitch without its octave, such as "B♭" in F major. */
export function formatPitchClass(
  pitch: number,
  key: Key,
  notation: PitchNotation = 'english',
): string {
  const fifths = spellPitch(pitch, key);
  const alteration = getAlteration(fifths);
  const letter = LETTERS_BY_FIFTHS[fifths + 1 - 7 * alteration];
  const accidental = ['♭', '', '♯'][alteration + 1];
  if (notation !== 'german' || letter !== 'B') return letter + accidental;
  return fifths === B_FLAT_FIFTHS ? 'B' : `H${accidental}`;
}

/** Returns the name of an integer pitch with its octave. Pitch 60 is "C4". */
export function formatPitch(pitch: number, key: Key, notation?: PitchNotation): string {
  const naturalPitch = pitch - getAlteration(spellPitch(pitch, key));
  return `${formatPitchClass(pitch, key, notation)}${Math.floor(naturalPitch / 12) - 1}`;
}

export function getChordSuffix(quality: ChordQuality): string {
  return CHORD_SUFFIXES[quality];
}

/** Returns a chord symbol, such as "F♯m7". */
export function formatChord(chord: Chord, key: Key, notation?: PitchNotation): string {
  return formatPitchClass(chord.root, key, notation) + CHORD_SUFFIXES[chord.quality];
}
