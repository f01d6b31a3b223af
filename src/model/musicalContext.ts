export type ScaleName =
  | 'major'
  | 'minor'
  | 'harmonicMinor'
  | 'dorian'
  | 'phrygian'
  | 'lydian'
  | 'mixolydian'
  | 'locrian'
  | 'majorPentatonic'
  | 'minorPentatonic'
  | 'blues'
  | 'chromatic';

export interface Key {
  /** Pitch class from 0 (C) to 11 (B). */
  tonic: number;
  scale: ScaleName;
}

export type ChordQuality =
  | 'major'
  | 'minor'
  | 'dominant7'
  | 'major7'
  | 'minor7'
  | 'sus2'
  | 'sus4'
  | 'diminished'
  | 'augmented';

export interface Chord {
  /** Pitch class from 0 (C) to 11 (B). */
  root: number;
  quality: ChordQuality;
}

export interface ChordSegment {
  startSec: number;
  endSec: number;
  chord: Chord;
}

export interface MusicalContext {
  key: Key;
  /** Frequency of A4. */
  referenceHz: number;
  bpm: number;
  /** Project time of a downbeat. */
  gridOffsetSec: number;
  beatsPerBar: number;
  /** The time signature's denominator. */
  beatUnit: number;
}

export const DEFAULT_MUSICAL_CONTEXT: MusicalContext = {
  key: { tonic: 0, scale: 'major' },
  referenceHz: 440,
  bpm: 120,
  gridOffsetSec: 0,
  beatsPerBar: 4,
  beatUnit: 4,
};
