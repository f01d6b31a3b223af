import type { Key, ScaleName } from '../model/musicalContext';
import { findNearestPitch, getPitchClass } from './pitch';

/** Semitones above the tonic. */
export const SCALE_INTERVALS: Record<ScaleName, readonly number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
  harmonicMinor: [0, 2, 3, 5, 7, 8, 11],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  phrygian: [0, 1, 3, 5, 7, 8, 10],
  lydian: [0, 2, 4, 6, 7, 9, 11],
  mixolydian: [0, 2, 4, 5, 7, 9, 10],
  locrian: [0, 1, 3, 5, 6, 8, 10],
  majorPentatonic: [0, 2, 4, 7, 9],
  minorPentatonic: [0, 3, 5, 7, 10],
  blues: [0, 3, 5, 6, 7, 10],
  chromatic: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
};

export const SCALE_NAMES = Object.keys(SCALE_INTERVALS) as ScaleName[];
export const PITCH_CLASSES = SCALE_INTERVALS.chromatic;

const HEPTATONIC_PARENTS: Partial<Record<ScaleName, ScaleName>> = {
  majorPentatonic: 'major',
  minorPentatonic: 'minor',
  blues: 'minor',
  chromatic: 'major',
};

export const HEPTATONIC_SCALE_NAMES = SCALE_NAMES.filter(scale => !HEPTATONIC_PARENTS[scale]);

/** Returns the seven-note key in which intervals and scale degrees of `key` are counted. */
export function getHeptatonicKey(key: Key): Key {
  return { tonic: key.tonic, scale: HEPTATONIC_PARENTS[key.scale] ?? key.scale };
}

/** Returns the minor key on the tonic of a major key, and the major key on that of a minor one. */
export function getParallelKey(key: Key): Key {
  const hasMajorThird = SCALE_INTERVALS[key.scale].includes(4);
  return { tonic: key.tonic, scale: hasMajorThird ? 'minor' : 'major' };
}

/** Returns the degree of an integer pitch, from 0 for the tonic, or -1 outside the scale. */
export function getScaleDegree(pitch: number, key: Key): number {
  return SCALE_INTERVALS[key.scale].indexOf(getPitchClass(pitch - key.tonic));
}

export function isInScale(pitch: number, key: Key): boolean {
  return getScaleDegree(pitch, key) >= 0;
}

export function findNearestScalePitch(pitch: number, key: Key): number {
  // Every note of a long piano clip is judged against this scale after each edit.
  if (key.scale === 'chromatic') return Math.round(pitch);
  return findNearestPitch(pitch, key.tonic, SCALE_INTERVALS[key.scale]);
}

/** Returns the pitch that is `stepCount` scale notes above `pitch`, or below when negative. */
export function stepThroughScale(pitch: number, stepCount: number, key: Key): number {
  let result = pitch;
  for (let remainingCount = Math.abs(stepCount); remainingCount > 0;) {
    result += Math.sign(stepCount);
    if (isInScale(result, key)) remainingCount--;
  }
  return result;
}
