/** The demo song: five bars of 4/4 in A minor. Beats count from the first downbeat. */

export const LENGTH_SEC = 15;
const BPM = 92;
const FIRST_DOWNBEAT_SEC = 0.25;
export const BEATS_PER_BAR = 4;

export function convertBeatToSec(beat: number): number {
  return FIRST_DOWNBEAT_SEC + (beat * 60) / BPM;
}

const [F2, G2, A2, C3, G3] = [41, 43, 45, 48, 55];
const [A3, B3, C4, D4, E4, F4, G4, A4] = [57, 59, 60, 62, 64, 65, 67, 69];

export interface Chord {
  bassMidi: number;
  triadMidi: number[];
}

/** Am, F, C, G and Am, one bar each. */
export const CHORDS: Chord[] = [
  { bassMidi: A2, triadMidi: [A3, C4, E4] },
  { bassMidi: F2, triadMidi: [A3, C4, F4] },
  { bassMidi: C3, triadMidi: [G3, C4, E4] },
  { bassMidi: G2, triadMidi: [G3, B3, D4] },
  { bassMidi: A2, triadMidi: [A3, C4, E4] },
];

export type Vowel = 'ah' | 'eh' | 'ee' | 'oh' | 'oo';
export type Sonorant = 'l' | 'm' | 'n' | 'w';
export type Sibilant = 's' | 'sh';

export interface SungNote {
  /** The onset of the vowel. A consonant comes before it. */
  startBeat: number;
  lengthBeats: number;
  midi: number;
  errorCents: number;
  vowel: Vowel;
  sonorant?: Sonorant;
  sibilant?: Sibilant;
}

/** Four notes are out of tune by 30 cents or more. */
export const MELODY: SungNote[] = [
  { startBeat: 0.5, lengthBeats: 0.5, midi: A3, errorCents: 2, sibilant: 's', vowel: 'oh' },
  { startBeat: 1, lengthBeats: 0.5, midi: C4, errorCents: -3, sonorant: 'l', vowel: 'ah' },
  { startBeat: 1.5, lengthBeats: 0.5, midi: D4, errorCents: 3, sonorant: 'm', vowel: 'ee' },
  { startBeat: 2, lengthBeats: 1.5, midi: E4, errorCents: -36, sonorant: 'n', vowel: 'ah' },

  { startBeat: 4, lengthBeats: 1, midi: F4, errorCents: 4, sibilant: 's', vowel: 'eh' },
  { startBeat: 5, lengthBeats: 0.5, midi: E4, errorCents: -2, sonorant: 'l', vowel: 'ah' },
  { startBeat: 5.5, lengthBeats: 0.5, midi: D4, errorCents: 1, vowel: 'ah' },
  { startBeat: 6, lengthBeats: 1.2, midi: C4, errorCents: 31, sonorant: 'w', vowel: 'eh' },

  { startBeat: 8, lengthBeats: 0.5, midi: E4, errorCents: -1, sonorant: 'm', vowel: 'ah' },
  { startBeat: 8.5, lengthBeats: 0.5, midi: G4, errorCents: 3, sonorant: 'l', vowel: 'oo' },
  { startBeat: 9, lengthBeats: 1, midi: A4, errorCents: -39, sonorant: 'n', vowel: 'ah' },
  { startBeat: 10, lengthBeats: 1, midi: G4, errorCents: 2, sibilant: 'sh', vowel: 'ah' },
  { startBeat: 11, lengthBeats: 0.6, midi: E4, errorCents: -3, vowel: 'ee' },

  { startBeat: 12, lengthBeats: 1, midi: D4, errorCents: 34, sibilant: 's', vowel: 'oh' },
  { startBeat: 13, lengthBeats: 0.5, midi: E4, errorCents: 0, sonorant: 'l', vowel: 'ee' },
  { startBeat: 13.5, lengthBeats: 0.5, midi: D4, errorCents: -4, vowel: 'eh' },
  { startBeat: 14, lengthBeats: 1, midi: B3, errorCents: 2, sonorant: 'w', vowel: 'ah' },
  { startBeat: 15, lengthBeats: 0.5, midi: C4, errorCents: -2, sibilant: 's', vowel: 'oh' },
  { startBeat: 15.5, lengthBeats: 0.5, midi: B3, errorCents: 3, vowel: 'oh' },

  { startBeat: 16, lengthBeats: 4, midi: A3, errorCents: -1, sonorant: 'l', vowel: 'oh' },
];

export const BREATH = { startBeat: 7.35, endBeat: 7.8 };
