import { getEditedMidi, type Note } from '../model/note';

const STANDARD_REFERENCE_HZ = 440;

/** Returns the pitch class, from 0 (C) to 11 (B), of an integer pitch or interval. */
export function getPitchClass(pitch: number): number {
  'worklet';
  return ((pitch % 12) + 12) % 12;
}

/** Returns the smallest signed step, from -6 to 5 semitones, between two pitch classes. */
export function getPitchClassStep(fromPitch: number, toPitch: number): number {
  return getPitchClass(toPitch - fromPitch + 6) - 6;
}

/** Returns the integer pitch nearest to `pitch` that lies one of `intervals` above a `root`. */
export function findNearestPitch(
  pitch: number,
  root: number,
  intervals: readonly number[],
): number {
  'worklet';
  let nearestPitch = Infinity;
  for (const interval of intervals) {
    const candidate = root + interval + 12 * Math.round((pitch - root - interval) / 12);
    if (Math.abs(candidate - pitch) < Math.abs(nearestPitch - pitch)) nearestPitch = candidate;
  }
  return nearestPitch;
}

/** Returns the semitones by which `referenceHz` lies above A4 = 440 Hz. */
export function getReferenceSemitones(referenceHz: number): number {
  return 12 * Math.log2(referenceHz / STANDARD_REFERENCE_HZ);
}

export function getReferenceHz(referenceSemitones: number): number {
  return STANDARD_REFERENCE_HZ * 2 ** (referenceSemitones / 12);
}

/**
 * Returns the note's edited centre as a fractional pitch. A pitch is a MIDI number relative to
 * `referenceHz`, so in-tune notes are integers under any reference.
 */
export function getNotePitch(note: Note, referenceHz: number): number {
  return getEditedMidi(note) - getReferenceSemitones(referenceHz);
}

/** Returns whether a note contributes a pitch to what is heard. */
export function isSoundingPitch(note: Note): boolean {
  return !note.isUnpitched && !note.isMuted;
}
