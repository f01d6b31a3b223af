import type { Note } from '../model/note';
import { getDeviationCents, IN_TUNE_LIMIT_CENTS, type TuningContext } from '../music/intonation';
import { getNotePitch } from '../music/pitch';
import { findNearestScalePitch } from '../music/scales';
import { applyNoteEdits } from './notes';

export interface TuneSettings {
  pitchPct: number;
  driftPct: number;
  /** Removes the vibrato and makes the glides between notes abrupt. */
  flattensVibrato: boolean;
}

export const TUNE_PRESETS = {
  natural: { pitchPct: 90, driftPct: 50, flattensVibrato: false },
  tight: { pitchPct: 100, driftPct: 85, flattensVibrato: false },
  hard: { pitchPct: 100, driftPct: 100, flattensVibrato: true },
} as const satisfies Record<string, TuneSettings>;

export const TUNE_PRESET_NAMES = ['natural', 'tight', 'hard'] as const;
export type TunePreset = (typeof TUNE_PRESET_NAMES)[number];

/** The deviation that Tune accepts shrinks from this value at 0% to none at 100%. */
const MAX_TOLERANCE_CENTS = 50;
/** A corrected note keeps this fraction of the tolerance, which leaves it in tune at any amount. */
const RESIDUAL_FRACTION = (IN_TUNE_LIMIT_CENTS - 1) / MAX_TOLERANCE_CENTS;
/** Far below hearing, and above the rounding error of a pitch that is already corrected. */
const NEGLIGIBLE_CENTS = 0.001;
const HARD_TRANSITION_SPEED_PCT = 400;

function getCorrectionCents(note: Note, pitchPct: number, context: TuningContext): number {
  if (pitchPct === 0) return 0;
  const pitch = getNotePitch(note, context.referenceHz);
  const deviationCents = 100 * (pitch - findNearestScalePitch(pitch, context.key));
  const toleranceCents = MAX_TOLERANCE_CENTS * (1 - pitchPct / 100);
  if (Math.abs(deviationCents) <= toleranceCents + NEGLIGIBLE_CENTS) return 0;
  return Math.sign(deviationCents) * toleranceCents * RESIDUAL_FRACTION - deviationCents;
}

export function findTunePreset(settings: TuneSettings): TunePreset | undefined {
  return TUNE_PRESET_NAMES.find(name => {
    const { pitchPct, driftPct, flattensVibrato } = TUNE_PRESETS[name];
    return (
      pitchPct === settings.pitchPct &&
      driftPct === settings.driftPct &&
      flattensVibrato === settings.flattensVibrato
    );
  });
}

/** Returns the notes that Tune works on: the selection, or else all that are not tuned manually. */
export function listTunableNotes(
  notes: readonly Note[],
  selectedNoteIds: ReadonlySet<string>,
): Note[] {
  return notes.filter(
    note =>
      !note.isUnpitched &&
      (selectedNoteIds.size > 0 ? selectedNoteIds.has(note.id) : !note.isTunedManually),
  );
}

/** Idempotent: a corrected note is within the tolerance, and drift is only ever lowered. */
export function tuneNotes(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  settings: TuneSettings,
  context: TuningContext,
): Note[] {
  return applyNoteEdits(notes, noteIds, note => ({
    pitchOffsetCents: note.pitchOffsetCents + getCorrectionCents(note, settings.pitchPct, context),
    driftPct: Math.min(note.driftPct, 100 - settings.driftPct),
    ...(settings.flattensVibrato && {
      vibratoPct: 0,
      transitionSpeedPct: HARD_TRANSITION_SPEED_PCT,
    }),
  }));
}

/** Adds `deltaCents` to each pitched note in `noteIds` and marks it as tuned manually. */
export function transposeNotes(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  deltaCents: number | ((note: Note) => number),
): Note[] {
  return applyNoteEdits(notes, noteIds, note => {
    if (note.isUnpitched) return {};
    const cents = typeof deltaCents === 'function' ? deltaCents(note) : deltaCents;
    return { pitchOffsetCents: note.pitchOffsetCents + cents, isTunedManually: true };
  });
}

/** Moves each note exactly onto its target pitch. */
export function centreNotes(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  context: TuningContext,
): Note[] {
  return transposeNotes(notes, noteIds, note => -getDeviationCents(note, context));
}
