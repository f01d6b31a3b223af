/** Turns the melody into the control curves of a singer's performance. */
import {
  convertBeatToSec,
  LENGTH_SEC,
  MELODY,
  type Sonorant,
  type SungNote,
  type Vowel,
} from './score';
import {
  createRandomCurve,
  createSignal,
  fillRange,
  type Random,
  type Signal,
  smoothCurve,
} from './signal';

/** The first three formants of an alto. */
const FORMANTS_HZ: Record<Vowel | Sonorant, number[]> = {
  ah: [800, 1200, 2850],
  eh: [560, 1900, 2750],
  ee: [370, 2350, 3000],
  oh: [490, 860, 2830],
  oo: [400, 800, 2700],
  l: [380, 1250, 2950],
  m: [280, 1050, 2450],
  n: [290, 1650, 2750],
  w: [340, 680, 2500],
};
const FORMANT_TRANSITION_SEC = 0.06;

export const SIBILANT_SEC = 0.12;
const SONORANT_SEC = 0.07;
const SONORANT_LEVEL = 0.45;
const LEVEL_TRANSITION_SEC = 0.035;
const PHRASE_RELEASE_SEC = 0.16;

const GLIDE_SEC = 0.065;
/** A note that starts from silence or a sibilant is reached from below. */
const SCOOP = { semitones: 0.9, timeConstantSec: 0.028 };
const VIBRATO = { delaySec: 0.24, riseSec: 0.4, rateHz: 5.4, semitones: 0.34 };
const DRIFT_SEMITONES = 0.025;
/** Vibrato also modulates the level, by this fraction per semitone. */
const TREMOLO_PER_SEMITONE = 0.2;

export interface Performance {
  midi: Signal;
  level: Signal;
  formantsHz: Signal[];
}

interface TimedNote extends SungNote {
  startSec: number;
  /** The start of the note's consonant, if it has one. */
  leadInSec: number;
  endSec: number;
  isLegato: boolean;
  endsPhrase: boolean;
}

function getConsonantSec(note: SungNote): number {
  if (note.sibilant) {
    return SIBILANT_SEC;
  }
  return note.sonorant ? SONORANT_SEC : 0;
}

function areAdjacent(first?: SungNote, second?: SungNote): boolean {
  return first !== undefined && first.startBeat + first.lengthBeats === second?.startBeat;
}

const NOTES = MELODY.map((note, index): TimedNote => {
  const next = MELODY[index + 1];
  const endsPhrase = !areAdjacent(note, next);
  const startSec = convertBeatToSec(note.startBeat);
  const writtenEndSec = convertBeatToSec(note.startBeat + note.lengthBeats);
  return {
    ...note,
    startSec,
    leadInSec: startSec - getConsonantSec(note),
    endSec: writtenEndSec - (endsPhrase ? 0 : getConsonantSec(next)),
    isLegato: areAdjacent(MELODY[index - 1], note) && !note.sibilant,
    endsPhrase,
  };
});

function createPitchCurve(): Signal {
  const curve = createSignal(() => NOTES[0].midi);
  for (const note of NOTES) {
    const midi = note.midi + note.errorCents / 100;
    if (note.isLegato) {
      fillRange(curve, (note.leadInSec + note.startSec) / 2, LENGTH_SEC, () => midi);
    } else {
      fillRange(
        curve,
        note.startSec - SIBILANT_SEC / 2,
        note.startSec,
        () => midi - SCOOP.semitones,
      );
      fillRange(
        curve,
        note.startSec,
        LENGTH_SEC,
        elapsedSec => midi - SCOOP.semitones * Math.exp(-elapsedSec / SCOOP.timeConstantSec),
      );
    }
  }
  return smoothCurve(curve, GLIDE_SEC);
}

function createVibratoCurve(random: Random): Signal {
  const depth = createSignal();
  for (const { startSec, endSec } of NOTES) {
    fillRange(depth, startSec + VIBRATO.delaySec, endSec, elapsedSec =>
      Math.min(elapsedSec / VIBRATO.riseSec, 1),
    );
  }
  const irregularity = createRandomCurve(random, 0.5);
  const cycles = createSignal();
  fillRange(cycles, 0, LENGTH_SEC, timeSec => VIBRATO.rateHz * timeSec);
  return smoothCurve(depth, GLIDE_SEC).map((value, frame) => {
    const phase = 2 * Math.PI * (cycles[frame] + 0.06 * irregularity[frame]);
    return VIBRATO.semitones * value * (1 + 0.1 * irregularity[frame]) * Math.sin(phase);
  });
}

/** Each note swells and relaxes, higher notes are louder, and a phrase dies away. */
function createLevelCurve(): Signal {
  const curve = createSignal();
  for (const note of NOTES) {
    const level = 1.035 ** (note.midi - NOTES[0].midi);
    const lengthSec = note.endSec - note.startSec;
    const releaseSec = Math.max(PHRASE_RELEASE_SEC, lengthSec / 3);
    if (note.sonorant) {
      fillRange(curve, note.leadInSec, note.startSec, () => SONORANT_LEVEL * level);
    }
    fillRange(curve, note.startSec, note.endSec, elapsedSec => {
      const swell = 0.8 + 0.2 * Math.sin(Math.PI * Math.abs(elapsedSec / lengthSec) ** 0.7);
      const release = note.endsPhrase ? Math.min((lengthSec - elapsedSec) / releaseSec, 1) : 1;
      return level * swell * release;
    });
  }
  return smoothCurve(curve, LEVEL_TRANSITION_SEC);
}

function createFormantCurve(formantIndex: number): Signal {
  const curve = createSignal(() => FORMANTS_HZ[NOTES[0].vowel][formantIndex]);
  for (const { leadInSec, startSec, sonorant, vowel } of NOTES) {
    fillRange(curve, leadInSec, startSec, () => FORMANTS_HZ[sonorant ?? 'n'][formantIndex]);
    fillRange(curve, startSec, LENGTH_SEC, () => FORMANTS_HZ[vowel][formantIndex]);
  }
  return smoothCurve(curve, FORMANT_TRANSITION_SEC);
}

export function createPerformance(random: Random): Performance {
  const vibrato = createVibratoCurve(random);
  const drift = createRandomCurve(random, 0.12);
  return {
    midi: createPitchCurve().map(
      (midi, frame) => midi + vibrato[frame] + DRIFT_SEMITONES * drift[frame],
    ),
    level: createLevelCurve().map(
      (level, frame) => level * (1 + TREMOLO_PER_SEMITONE * vibrato[frame]),
    ),
    formantsHz: [0, 1, 2].map(createFormantCurve),
  };
}
