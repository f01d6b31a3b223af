import type { Key, ScaleName } from '../model/musicalContext';
import { getEditedMidi, type Note } from '../model/note';
import { getPitchClass, isSoundingPitch } from './pitch';
import { PITCH_CLASSES, SCALE_INTERVALS } from './scales';
import { findMinimum } from './search';
import { measureTuningOffset } from './tuningReference';

const MIN_PITCH_CLASS_COUNT = 3;
/** A drone or a final fermata counts no more than a note of this length. */
const MAX_NOTE_WEIGHT_SEC = 2;

/** The log prior of each scale. A mode wins only when its characteristic note is clearly used. */
const SCALE_PRIORS: [ScaleName, number][] = [
  ['major', 0],
  ['minor', -0.01],
  ['harmonicMinor', -0.055],
  ['mixolydian', -0.06],
  ['dorian', -0.06],
  ['phrygian', -0.16],
  ['lydian', -0.16],
];

/** The expected share of each scale degree: the tonic triad first, then the other degrees. */
const DEGREE_SHARES = [0.22, 0.11, 0.15, 0.11, 0.19, 0.09, 0.08];
const CHROMATIC_SHARE = 0.01;
/** Music tends to start and end on the tonic. These are added to that key's log likelihood. */
const FIRST_NOTE_BONUS = 0.05;
const LAST_NOTE_BONUS = 0.05;
/** When the best scale holds less of the music than this, no scale describes it. */
const MIN_SCALE_COVERAGE = 0.72;

interface TimedPitch {
  pitch: number;
  startSec: number;
  endSec: number;
}

/** Removes the common tuning offset, so that a singer who is 40 cents flat stays in one key. */
function listPitches(notes: readonly Note[]): TimedPitch[] {
  const offset = measureTuningOffset(notes).semitones;
  return notes.filter(isSoundingPitch).map(note => ({
    pitch: Math.round(getEditedMidi(note) - offset),
    startSec: note.startSec,
    endSec: note.startSec + Math.min(note.lengthSec, MAX_NOTE_WEIGHT_SEC),
  }));
}

function measurePitchClassShares(pitches: readonly TimedPitch[]): number[] {
  const durationsSec = PITCH_CLASSES.map(() => 0);
  for (const { pitch, startSec, endSec } of pitches) {
    durationsSec[getPitchClass(pitch)] += endSec - startSec;
  }
  const totalSec = durationsSec.reduce((sum, durationSec) => sum + durationSec);
  return durationsSec.map(durationSec => durationSec / totalSec);
}

/** Returns the pitch class of the lowest note that overlaps `reference`. */
function findBassPitchClass(pitches: readonly TimedPitch[], reference: TimedPitch): number {
  const middleSec = (reference.startSec + reference.endSec) / 2;
  const sounding = pitches.filter(note => note.startSec <= middleSec && middleSec <= note.endSec);
  return getPitchClass(findMinimum(sounding, note => note.pitch).pitch);
}

function getLogLikelihood(shares: readonly number[], { tonic, scale }: Key): number {
  return shares.reduce((sum, share, pitchClass) => {
    const degree = SCALE_INTERVALS[scale].indexOf(getPitchClass(pitchClass - tonic));
    return sum + share * Math.log(DEGREE_SHARES[degree] ?? CHROMATIC_SHARE);
  }, 0);
}

/**
 * Returns the key whose degree profile best explains how long each pitch class sounds, or undefined
 * when the notes have too few pitch classes to tell.
 */
export function detectKey(notes: readonly Note[]): Key | undefined {
  const pitches = listPitches(notes);
  const shares = measurePitchClassShares(pitches);
  if (shares.filter(share => share > 0).length < MIN_PITCH_CLASS_COUNT) return undefined;

  const firstBass = findBassPitchClass(pitches, pitches[0]);
  const lastBass = findBassPitchClass(pitches, pitches[pitches.length - 1]);
  const candidates = SCALE_PRIORS.flatMap(([scale, prior]) =>
    PITCH_CLASSES.map(tonic => ({
      key: { tonic, scale },
      score:
        prior +
        getLogLikelihood(shares, { tonic, scale }) +
        (tonic === firstBass ? FIRST_NOTE_BONUS : 0) +
        (tonic === lastBass ? LAST_NOTE_BONUS : 0),
    })),
  );
  const { key } = findMinimum(candidates, candidate => -candidate.score);
  const coverage = SCALE_INTERVALS[key.scale].reduce(
    (sum, interval) => sum + shares[getPitchClass(key.tonic + interval)],
    0,
  );
  return coverage >= MIN_SCALE_COVERAGE ? key : { tonic: key.tonic, scale: 'chromatic' };
}
