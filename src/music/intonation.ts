import type { MusicalContext } from '../model/musicalContext';
import type { Note } from '../model/note';
import { getNotePitch, isSoundingPitch } from './pitch';
import { findNearestScalePitch } from './scales';

export type TuningContext = Pick<MusicalContext, 'key' | 'referenceHz'>;
export type IntonationLevel = 'inTune' | 'slightlyOff' | 'farOff';

export const IN_TUNE_LIMIT_CENTS = 15;
const SLIGHTLY_OFF_LIMIT_CENTS = 30;

/** An instrument's accidentals are intended, so polyphonic notes are judged against semitones. */
export function getTuningContext(context: TuningContext, polyphonic: boolean): TuningContext {
  const { key, referenceHz } = context;
  return { key: polyphonic ? { tonic: key.tonic, scale: 'chromatic' } : key, referenceHz };
}

/** Returns the nearest scale pitch, or the nearest semitone for a note that the user placed. */
export function getTargetPitch(note: Note, { key, referenceHz }: TuningContext): number {
  const pitch = getNotePitch(note, referenceHz);
  return note.isTunedManually ? Math.round(pitch) : findNearestScalePitch(pitch, key);
}

/** Returns the distance from the target pitch: positive when sharp and negative when flat. */
export function getDeviationCents(note: Note, context: TuningContext): number {
  return 100 * (getNotePitch(note, context.referenceHz) - getTargetPitch(note, context));
}

/** Rounds as the display does, so that a note labelled 15 cents is in tune. */
export function getIntonationLevel(deviationCents: number): IntonationLevel {
  'worklet';
  const distanceCents = Math.round(Math.abs(deviationCents));
  if (distanceCents <= IN_TUNE_LIMIT_CENTS) return 'inTune';
  return distanceCents <= SLIGHTLY_OFF_LIMIT_CENTS ? 'slightlyOff' : 'farOff';
}

export function isOffPitch(note: Note, context: TuningContext): boolean {
  return isSoundingPitch(note) && getIntonationLevel(getDeviationCents(note, context)) !== 'inTune';
}
