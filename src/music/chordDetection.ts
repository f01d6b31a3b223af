import type { Chord, ChordQuality, ChordSegment, Key } from '../model/musicalContext';
import { createChordFrames, type ChordFrame } from './chordFrames';
import { CHORD_QUALITIES, getChordTones } from './chords';
import type { GridContext } from './grid';
import { detectKey } from './keyDetection';
import type { PlacedNote } from './noteRanges';
import { getPitchClass, isSoundingPitch } from './pitch';
import { isInScale, PITCH_CLASSES } from './scales';

/** Scores are per second, and 1 means that every sounding note is a chord tone. */
const QUALITY_PENALTIES: Record<ChordQuality, number> = {
  major: 0,
  minor: 0,
  dominant7: 0.11,
  major7: 0.13,
  minor7: 0.12,
  sus4: 0.14,
  sus2: 0.15,
  diminished: 0.08,
  augmented: 0.15,
};
/** Tells chords with the same notes apart, such as Am7 from C, and Gsus4 from Csus2. */
const ROOT_IN_BASS_BONUS = 0.08;
/** Decides the quality of a chord whose third is missing. */
const DIATONIC_BONUS = 0.02;
/** The score, in seconds, that a chord change must gain on a weak beat and on a downbeat. */
const WEAK_CHANGE_PENALTY_SEC = 0.3;
const DOWNBEAT_CHANGE_PENALTY_SEC = 0.1;
/** A chord lasts through a shorter rest. */
const MAX_REST_SEC = 2;

const CHORDS: Chord[] = CHORD_QUALITIES.flatMap(quality =>
  PITCH_CLASSES.map(root => ({ root, quality })),
);
const CHORD_TONES = CHORDS.map(getChordTones);

function getChordPriors(key: Key | undefined): number[] {
  return CHORDS.map(({ quality }, index) => {
    const isDiatonic = key && CHORD_TONES[index].every(tone => isInScale(tone, key));
    return (isDiatonic ? DIATONIC_BONUS : 0) - QUALITY_PENALTIES[quality];
  });
}

/** Adds each chord's score for `frame` to `scores`. */
function addFrameScores(scores: Float64Array, frame: ChordFrame, priors: readonly number[]): void {
  const { presence, bassPitch } = frame;
  const totalPresence = presence.reduce((sum, value) => sum + value);
  const bass = getPitchClass(bassPitch);
  // A frame that holds only the tail of a note is weak evidence.
  const weightSec = (frame.endSec - frame.startSec) * Math.min(totalPresence, 1);
  for (let index = 0; index < CHORDS.length; index++) {
    const tones = CHORD_TONES[index];
    let tonePresence = presence[tones[0]] + presence[tones[1]] + presence[tones[2]];
    if (tones.length > 3) tonePresence += presence[tones[3]];
    const bassBonus = tones[0] === bass ? ROOT_IN_BASS_BONUS : 0;
    scores[index] += weightSec * (tonePresence / totalPresence + bassBonus + priors[index]);
  }
}

/** Viterbi search with one penalty for every change, which makes it linear in the chord count. */
function findChordIndices(frames: readonly ChordFrame[], priors: readonly number[]): number[] {
  const scores = new Float64Array(CHORDS.length);
  const isChange = new Uint8Array(frames.length * CHORDS.length);
  const bestIndices: number[] = [];
  let bestScore = 0;
  frames.forEach((frame, frameIndex) => {
    const penalty =
      WEAK_CHANGE_PENALTY_SEC +
      frame.accent * (DOWNBEAT_CHANGE_PENALTY_SEC - WEAK_CHANGE_PENALTY_SEC);
    const changeScore = bestScore - penalty;
    for (let index = 0; index < CHORDS.length; index++) {
      if (scores[index] >= changeScore) continue;
      scores[index] = changeScore;
      isChange[frameIndex * CHORDS.length + index] = 1;
    }
    addFrameScores(scores, frame, priors);
    bestScore = Math.max(...scores);
    bestIndices.push(scores.indexOf(bestScore));
  });

  const path = [...bestIndices];
  for (let frameIndex = frames.length - 1; frameIndex > 0; frameIndex--) {
    const chordIndex = path[frameIndex];
    if (!isChange[frameIndex * CHORDS.length + chordIndex]) path[frameIndex - 1] = chordIndex;
  }
  return path;
}

/** Names the chords of polyphonic notes after their edits. `grid` uses the notes' time base. */
export function detectChords(
  placedNotes: readonly PlacedNote[],
  referenceHz: number,
  grid: GridContext,
): ChordSegment[] {
  const soundingNotes = placedNotes.filter(placed => isSoundingPitch(placed.note));
  const frames = createChordFrames(soundingNotes, referenceHz, grid);
  const priors = getChordPriors(detectKey(soundingNotes.map(placed => placed.note)));
  const segments: ChordSegment[] = [];
  findChordIndices(frames, priors).forEach((chordIndex, frameIndex) => {
    const { startSec, endSec } = frames[frameIndex];
    const previous = segments[segments.length - 1];
    const isContinued = previous && startSec - previous.endSec <= MAX_REST_SEC;
    if (isContinued && previous.chord === CHORDS[chordIndex]) {
      previous.endSec = endSec;
      return;
    }
    if (isContinued) previous.endSec = startSec;
    segments.push({ startSec, endSec, chord: CHORDS[chordIndex] });
  });
  return segments;
}
