import type { NumberRange } from '../model/limits';
import { DEFAULT_MUSICAL_CONTEXT } from '../model/musicalContext';
import type { Note } from '../model/note';
import { getReferenceHz } from './pitch';

/** A semitone around 440 Hz, from baroque pitch upwards. */
export const REFERENCE_HZ_RANGE: NumberRange = { min: 415, max: 466 };

/** Fewer notes cannot tell a tuning from chance. */
const MIN_NOTE_COUNT = 8;
/** A concentration of 0.7 is a spread of about 13 cents. */
const MIN_CONCENTRATION = 0.7;
/** Smaller offsets are within the error of the detector and of a stretch-tuned piano. */
const MIN_OFFSET_SEMITONES = 0.1;

export interface TuningOffset {
  /** From -0.5 to 0.5, relative to A4 = 440 Hz. */
  semitones: number;
  /** 1 when every note has this offset, and 0 when the offsets are uniformly spread. */
  concentration: number;
}

/** Returns the circular mean, weighted by length, of the recorded notes' offsets from semitones. */
export function measureTuningOffset(notes: readonly Note[]): TuningOffset {
  let cosineSum = 0;
  let sineSum = 0;
  let totalSec = 0;
  for (const { detectedMidi, lengthSec, isUnpitched } of notes) {
    if (isUnpitched) continue;
    cosineSum += lengthSec * Math.cos(2 * Math.PI * detectedMidi);
    sineSum += lengthSec * Math.sin(2 * Math.PI * detectedMidi);
    totalSec += lengthSec;
  }
  return {
    semitones: Math.atan2(sineSum, cosineSum) / (2 * Math.PI),
    concentration: totalSec > 0 ? Math.hypot(cosineSum, sineSum) / totalSec : 0,
  };
}

/** Returns 440 unless an instrument's notes clearly agree on another frequency of A4. */
export function detectReferenceHz(instrumentNotes: readonly Note[]): number {
  const { semitones, concentration } = measureTuningOffset(instrumentNotes);
  const isClear =
    instrumentNotes.length >= MIN_NOTE_COUNT &&
    concentration >= MIN_CONCENTRATION &&
    Math.abs(semitones) >= MIN_OFFSET_SEMITONES;
  return isClear ? Math.round(getReferenceHz(semitones)) : DEFAULT_MUSICAL_CONTEXT.referenceHz;
}
