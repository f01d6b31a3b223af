import type { Chord, Key } from '../model/musicalContext';
import { areChordsEqual, CHORD_INTERVALS, getChordTones, isChordTone } from './chords';
import { getPitchClass, getPitchClassStep } from './pitch';
import { getHeptatonicKey, getScaleDegree, SCALE_INTERVALS } from './scales';
import { findMinimum } from './search';

export const VOICINGS = ['nearest', 'root', 'firstInversion', 'secondInversion', 'open'] as const;
export type Voicing = (typeof VOICINGS)[number];

/** Costs are in semitones. Moving a note at all costs this much, so the fewest notes move. */
const MOVE_COST = 3;
/** A perfect fifth is the tone that a chord can best do without. */
const MISSING_FIFTH_COST = 50;
const MISSING_TONE_COST = 200;
/** Two notes on one pitch lose a voice. */
const UNISON_COST = 20;
/** E1, the lowest note of a bass guitar. */
const LOWEST_PITCH = 28;
const PERFECT_FIFTH = 7;
const BASS_TONE_INDICES = { root: 0, firstInversion: 1, secondInversion: 2 };

/** `before` and `after` list the same voices. `missingCosts` is keyed by pitch class. */
function getVoicingCost(
  before: readonly number[],
  after: readonly number[],
  missingCosts: ReadonlyMap<number, number>,
): number {
  let cost = UNISON_COST * (after.length - new Set(after).size);
  after.forEach((pitch, index) => {
    if (pitch !== before[index]) cost += MOVE_COST + Math.abs(pitch - before[index]);
    if (pitch < LOWEST_PITCH && pitch < before[index]) cost += MISSING_TONE_COST;
  });
  missingCosts.forEach((missingCost, tone) => {
    if (!after.some(pitch => getPitchClass(pitch) === tone)) cost += missingCost;
  });
  return cost;
}

/** A tone that the player left out stays out, unless it is what makes the new quality. */
function getMissingCosts(pitches: readonly number[], from: Chord, to: Chord): Map<number, number> {
  const playedTones = new Set(pitches.map(getPitchClass));
  const fromTones = getChordTones(from);
  const costs = new Map<number, number>();
  CHORD_INTERVALS[to.quality].forEach((interval, index) => {
    const isNew = interval !== CHORD_INTERVALS[from.quality][index];
    if (!isNew && !playedTones.has(fromTones[index])) return;
    const cost = interval === PERFECT_FIFTH ? MISSING_FIFTH_COST : MISSING_TONE_COST;
    costs.set(getPitchClass(to.root + interval), cost);
  });
  return costs;
}

/** Returns every way to move each pitch class, with all its octaves, to one of `tones`. */
function listClassMoves(pitches: readonly number[], tones: readonly number[]): number[][] {
  let candidates = [[...pitches]];
  for (const pitchClass of new Set(pitches.map(getPitchClass))) {
    candidates = candidates.flatMap(candidate =>
      tones.map(tone =>
        candidate.map((pitch, index) =>
          getPitchClass(pitches[index]) === pitchClass
            ? pitch + getPitchClassStep(pitch, tone)
            : pitch,
        ),
      ),
    );
  }
  return candidates;
}

/** Returns every way in which one voice above the bass leaves `after` for one of `tones`. */
function listSingleMoves(before: readonly number[], after: number[], tones: readonly number[]) {
  return before
    .slice(1)
    .flatMap((pitch, upperIndex) =>
      tones.map(tone =>
        after.map((kept, index) =>
          index === upperIndex + 1 ? pitch + getPitchClassStep(pitch, tone) : kept,
        ),
      ),
    );
}

function changeChord(pitches: readonly number[], from: Chord, to: Chord): number[] {
  const tones = getChordTones(to);
  const missingCosts = getMissingCosts(pitches, from, to);
  const candidates = listClassMoves(pitches, tones);
  // When the new chord has more tones than were played, one doubled note supplies the extra tone.
  const needsExtraTone = missingCosts.size > new Set(pitches.map(getPitchClass)).size;
  const extraCandidates = needsExtraTone
    ? candidates.flatMap(after => listSingleMoves(pitches, after, tones))
    : [];
  return findMinimum([...candidates, ...extraCandidates], after =>
    getVoicingCost(pitches, after, missingCosts),
  );
}

function replacePitch(pitches: readonly number[], from: number, to: number): number[] {
  return pitches.map(pitch => (pitch === from ? to : pitch));
}

function listInversions(pitches: readonly number[], bassTone: number): number[][] {
  const lowest = Math.min(...pitches);
  const below = lowest - getPitchClass(lowest - bassTone);
  const candidates = [
    replacePitch(pitches, lowest, below + 12),
    ...pitches.map(pitch => replacePitch(pitches, pitch, below)),
    pitches.map(pitch => (pitch < below + 12 ? pitch + 12 : pitch)),
  ];
  const inversions = candidates.filter(after => getPitchClass(Math.min(...after)) === bassTone);
  return getPitchClass(lowest) === bassTone ? [[...pitches]] : inversions;
}

/** In an open voicing the top three voices span more than an octave, so the middle one goes up. */
function spreadVoices(pitches: readonly number[]): number[] {
  const [top, middle, lower] = [...new Set(pitches)].sort((left, right) => right - left);
  const isClose = lower !== undefined && top - lower <= 12;
  return isClose ? replacePitch(pitches, middle, middle + 12) : [...pitches];
}

/**
 * Returns the new pitch of each of the integer `pitches` that moves. Pitches outside `from`, such as
 * passing notes, stay.
 */
export function revoicePitches(
  pitches: readonly number[],
  from: Chord,
  to: Chord,
  voicing: Voicing,
): Map<number, number> {
  const before = [...new Set(pitches)].filter(pitch => isChordTone(pitch, from));
  if (before.length === 0) return new Map();
  before.sort((left, right) => left - right);

  let after = areChordsEqual(from, to) ? before : changeChord(before, from, to);
  if (voicing === 'open') {
    after = spreadVoices(after);
  } else if (voicing !== 'nearest') {
    const keptTones = new Map(after.map(pitch => [getPitchClass(pitch), MISSING_TONE_COST]));
    const inversions = listInversions(after, getChordTones(to)[BASS_TONE_INDICES[voicing]]);
    after = findMinimum(inversions, inversion => getVoicingCost(before, inversion, keptTones));
  }
  const moves = before.map((pitch, index): [number, number] => [pitch, after[index]]);
  return new Map(moves.filter(([pitch, newPitch]) => pitch !== newPitch));
}

/**
 * Returns the pitch with the same scale degree in `to`, by the shorter way. A pitch outside the
 * scale of `from` keeps its interval from the tonic.
 */
export function mapPitchToKey(pitch: number, from: Key, to: Key): number {
  const source = getHeptatonicKey(from);
  const degree = getScaleDegree(pitch, source);
  const targetIntervals = SCALE_INTERVALS[getHeptatonicKey(to).scale];
  const degreeStep =
    degree < 0 ? 0 : targetIntervals[degree] - SCALE_INTERVALS[source.scale][degree];
  return pitch + getPitchClassStep(from.tonic, to.tonic) + degreeStep;
}
