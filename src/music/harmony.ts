import type { Chord, Key } from '../model/musicalContext';
import { isChordTone } from './chords';
import { getPitchClass } from './pitch';
import { findNearestScalePitch, getHeptatonicKey, isInScale, stepThroughScale } from './scales';
import { findMinimum } from './search';

export const MAX_VOICE_COUNT = 4;

/**
 * `amount` is positive above the lead and negative below it. It counts scale steps in `inKey` (2 is
 * a third, 7 an octave), chord tones in `followChords` (1 is close, 2 is wide), and semitones in
 * `semitones`.
 */
export interface HarmonyVoice {
  mode: HarmonyMode;
  amount: number;
}

export const HARMONY_MODES = ['inKey', 'followChords', 'semitones'] as const;
export type HarmonyMode = (typeof HARMONY_MODES)[number];

export interface LeadNote {
  /** The integer pitch that the singer meant. */
  pitch: number;
  lengthSec: number;
  chord?: Chord;
  /** True when a rest precedes the note, after which a voice may leap. */
  startsPhrase: boolean;
}

/** The usual size in semitones of an interval of 0 to 7 scale steps. */
const TYPICAL_SEMITONES = [0, 1.5, 3.5, 5, 7, 8.5, 10.5, 12];
/** A sung pitch further than this from the scale is an intended accidental. */
const MAX_MISTUNING_SEMITONES = 0.7;

/** Costs are in semitones of melodic movement. Seconds and sevenths clash; thirds and sixths blend. */
const INTERVAL_COSTS = [4, 12, 7, 0, 0, 1.5, 5, 1.5, 0, 0, 5, 12];
/** A short note may pass outside the chord, but a held one would clash with it. */
const NON_CHORD_TONE_COST_PER_SEC = 10;
const PARALLEL_FIFTH_COST = 3;
/** Per semitone of distance from the neighbouring voice, which keeps the voicing close. */
const SPACING_COST = 0.6;
const MIN_SPACING_SEMITONES = 2;
const MAX_SPACING_SEMITONES = 9;

/** Returns the scale pitch nearest to a sung `pitch`, or the accidental that was sung instead. */
export function getIntendedPitch(pitch: number, key: Key): number {
  const scalePitch = findNearestScalePitch(pitch, key);
  return Math.abs(pitch - scalePitch) <= MAX_MISTUNING_SEMITONES ? scalePitch : Math.round(pitch);
}

/** Returns the scale note `stepCount` steps from the lead. Only an octave doubles an accidental. */
function harmonizeInKey(leadPitch: number, stepCount: number, key: Key): number {
  const direction = Math.sign(stepCount);
  if (Math.abs(stepCount) === 7) return leadPitch + 12 * direction;
  const scaleKey = getHeptatonicKey(key);
  if (isInScale(leadPitch, scaleKey)) return stepThroughScale(leadPitch, stepCount, scaleKey);

  // An accidental alters the degree above or below it; the one that gives the truer interval wins.
  const candidates = [-1, 1].map(side =>
    stepThroughScale(stepThroughScale(leadPitch, side, scaleKey), stepCount, scaleKey),
  );
  return findMinimum(candidates, pitch => {
    const semitones = Math.abs(pitch - leadPitch);
    const sizeError = Math.abs(semitones - TYPICAL_SEMITONES[Math.abs(stepCount)]);
    return sizeError + INTERVAL_COSTS[getPitchClass(semitones)];
  });
}

interface PathStep {
  pitch: number;
  cost: number;
  previous?: PathStep;
}

/** Returns the pitches that a voice can take next to `innerPitch`, each with its own cost. */
function listCandidates(lead: LeadNote, innerPitch: number, direction: number, key: Key) {
  const candidates: PathStep[] = [];
  for (let spacing = MIN_SPACING_SEMITONES; spacing <= MAX_SPACING_SEMITONES; spacing++) {
    const pitch = innerPitch + direction * spacing;
    const isInChord = lead.chord !== undefined && isChordTone(pitch, lead.chord);
    // While the lead passes between chord tones, the voice may pass through the scale with it.
    const mayPass = !lead.chord || !isChordTone(lead.pitch, lead.chord);
    if (!isInChord && !(mayPass && isInScale(pitch, key))) continue;
    const cost =
      (isInChord ? 0 : NON_CHORD_TONE_COST_PER_SEC * lead.lengthSec) +
      SPACING_COST * spacing +
      INTERVAL_COSTS[getPitchClass(Math.abs(pitch - lead.pitch))] +
      (innerPitch === lead.pitch ? 0 : INTERVAL_COSTS[spacing]);
    candidates.push({ pitch, cost });
  }
  return candidates;
}

/** Viterbi search for the smoothest line of chord tones next to `innerPitches`. */
function findChordLine(
  leadNotes: readonly LeadNote[],
  innerPitches: readonly number[],
  direction: number,
  key: Key,
): number[] {
  let steps: PathStep[] = [];
  leadNotes.forEach((lead, index) => {
    const previousSteps = steps;
    const leadStep = index > 0 ? lead.pitch - leadNotes[index - 1].pitch : 0;
    steps = listCandidates(lead, innerPitches[index], direction, key).map(({ pitch, cost }) => {
      if (previousSteps.length === 0) return { pitch, cost };
      const isFifth = getPitchClass(Math.abs(pitch - lead.pitch)) === 7;
      const getPathCost = (from: PathStep) => {
        if (lead.startsPhrase) return from.cost;
        const isParallelFifth = isFifth && leadStep !== 0 && pitch - from.pitch === leadStep;
        return (
          from.cost + Math.abs(pitch - from.pitch) + (isParallelFifth ? PARALLEL_FIFTH_COST : 0)
        );
      };
      const previous = findMinimum(previousSteps, getPathCost);
      return { pitch, cost: cost + getPathCost(previous), previous };
    });
  });
  const line: number[] = [];
  let step: PathStep | undefined = findMinimum(steps, last => last.cost);
  for (; step; step = step.previous) line.push(step.pitch);
  return line.reverse();
}

/** Returns the voice's integer pitch for each lead note. */
export function harmonizeLine(
  leadNotes: readonly LeadNote[],
  { mode, amount }: HarmonyVoice,
  key: Key,
): number[] {
  let pitches = leadNotes.map(lead => lead.pitch);
  if (mode === 'semitones') return pitches.map(pitch => pitch + amount);
  if (mode === 'inKey') return pitches.map(pitch => harmonizeInKey(pitch, amount, key));
  // A wide voice lies next to the close one, so the two never cross.
  for (let rank = 0; rank < Math.abs(amount); rank++) {
    pitches = findChordLine(leadNotes, pitches, Math.sign(amount), getHeptatonicKey(key));
  }
  return pitches;
}
