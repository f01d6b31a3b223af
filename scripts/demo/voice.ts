/** A source-filter singer. Gains are relative to the RMS of a sung vowel. */
import { createPerformance, type Performance, SIBILANT_SEC } from './performance';
import { addRoom } from './room';
import { BREATH, convertBeatToSec, MELODY, type Sibilant } from './score';
import {
  applyLowPass,
  applyResonator,
  convertMidiToHz,
  createRandomCurve,
  createSignal,
  differentiateSignal,
  fillRange,
  normalizeRms,
  type Random,
  SAMPLE_RATE,
  type Signal,
  smoothCurve,
} from './signal';

/** The part of each cycle in which the glottis is open. */
const OPEN_QUOTIENT = 0.68;
/** Sub-samples per frame, which suppress the aliasing of the glottal closure. */
const OVERSAMPLING = 8;
const SPECTRAL_TILT_HZ = 4000;
const JITTER = 0.002;
const SHIMMER = 0.025;
const PERTURBATION_SEC = 0.005;
const ASPIRATION_GAIN = 0.03;

const FORMANT_BANDWIDTHS_HZ = [95, 110, 170];
const UPPER_FORMANTS_HZ = [3750, 4800, 6100, 7400, 8800, 10300, 12000, 14000];
const UPPER_FORMANT_Q = 9;
/** The time over which the level is held against harmonics that cross a formant. */
const LEVELING_SEC = 0.08;

const SIBILANT_PEAKS_HZ: Record<Sibilant, number[]> = { s: [6400, 9000], sh: [3100, 5600] };
const SIBILANT_GAIN = 0.22;
const BREATH_PEAKS_HZ = [1500, 2900];
const BREATH_GAIN = 0.045;
const NOISE_PEAK_Q = 3;
const ROOM_GAIN = 0.04;

/** The KLGLOTT88 glottal flow, from 0 to 1, at `phase` cycles. */
function computeGlottalFlow(phase: number): number {
  const position = (phase % 1) / OPEN_QUOTIENT;
  return position < 1 ? 6.75 * position ** 2 * (1 - position) : 0;
}

function createGlottalSource(midi: Signal, random: Random): Signal {
  const jitter = createRandomCurve(random, PERTURBATION_SEC);
  const shimmer = createRandomCurve(random, PERTURBATION_SEC);
  let phase = 0;
  const flow = createSignal(frame => {
    const hz = convertMidiToHz(midi[frame]) * (1 + JITTER * jitter[frame]);
    let sum = 0;
    for (let step = 0; step < OVERSAMPLING; step++) {
      phase += hz / (SAMPLE_RATE * OVERSAMPLING);
      sum += computeGlottalFlow(phase);
    }
    return (sum / OVERSAMPLING) * (1 + SHIMMER * shimmer[frame]);
  });
  // Radiation from the lips differentiates the flow. Turbulence grows with the flow.
  const pulses = normalizeRms(applyLowPass(differentiateSignal(flow), SPECTRAL_TILT_HZ));
  const aspiration = normalizeRms(flow.map(value => (0.3 + value) * random()));
  return pulses.map((value, frame) => value + ASPIRATION_GAIN * aspiration[frame]);
}

function synthesizeVoicedSound({ midi, level, formantsHz }: Performance, random: Random): Signal {
  let sound = createGlottalSource(midi, random);
  formantsHz.forEach((hz, index) => {
    sound = applyResonator(sound, hz, FORMANT_BANDWIDTHS_HZ[index]);
  });
  for (const hz of UPPER_FORMANTS_HZ) {
    sound = applyResonator(sound, hz, hz / UPPER_FORMANT_Q);
  }
  const power = smoothCurve(
    sound.map(value => value ** 2),
    LEVELING_SEC,
  );
  return sound.map((value, frame) => (value * level[frame]) / Math.sqrt(power[frame]));
}

function createNoiseBurst(
  peaksHz: number[],
  [startSec, endSec]: number[],
  gain: number,
  random: Random,
): Signal {
  const noise = normalizeRms(
    peaksHz.reduce(
      (signal, hz) => applyResonator(differentiateSignal(signal), hz, hz / NOISE_PEAK_Q),
      createSignal(random),
    ),
  );
  const envelope = createSignal();
  fillRange(envelope, startSec, endSec, elapsedSec => {
    return gain * Math.sin((Math.PI * elapsedSec) / (endSec - startSec));
  });
  return noise.map((value, frame) => value * envelope[frame]);
}

function synthesizeUnvoicedSounds(random: Random): Signal[] {
  const sibilants = MELODY.flatMap(({ sibilant, startBeat }) => {
    const endSec = convertBeatToSec(startBeat);
    const rangeSec = [endSec - SIBILANT_SEC, endSec];
    return sibilant
      ? [createNoiseBurst(SIBILANT_PEAKS_HZ[sibilant], rangeSec, SIBILANT_GAIN, random)]
      : [];
  });
  const breathRangeSec = [BREATH.startBeat, BREATH.endBeat].map(convertBeatToSec);
  return [...sibilants, createNoiseBurst(BREATH_PEAKS_HZ, breathRangeSec, BREATH_GAIN, random)];
}

export function synthesizeVoice(random: Random): Signal {
  const voiced = synthesizeVoicedSound(createPerformance(random), random);
  const sounds = [voiced, ...synthesizeUnvoicedSounds(random)];
  const sum = createSignal(frame => sounds.reduce((total, sound) => total + sound[frame], 0));
  return addRoom(sum, ROOM_GAIN, random);
}
