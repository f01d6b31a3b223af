import { LENGTH_SEC } from './score';

export const SAMPLE_RATE = 44100;
export const FRAME_COUNT = LENGTH_SEC * SAMPLE_RATE;

/** One value per frame of the song: audio or a control curve. */
export type Signal = Float64Array;

/** Returns uniform values between -1 and 1. */
export type Random = () => number;

/** The Park-Miller generator, so that every run synthesises the same audio. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

export function convertSecToFrames(sec: number): number {
  return Math.round(sec * SAMPLE_RATE);
}

export function convertMidiToHz(midi: number): number {
  return 440 * 2 ** ((midi - 69) / 12);
}

export function createSignal(getValue: (frame: number) => number = () => 0): Signal {
  return new Float64Array(FRAME_COUNT).map((_, frame) => getValue(frame));
}

/** Sets `signal` over a range of time. `getValue` receives the seconds since `startSec`. */
export function fillRange(
  signal: Signal,
  startSec: number,
  endSec: number,
  getValue: (elapsedSec: number) => number,
): void {
  const endFrame = Math.min(convertSecToFrames(endSec), signal.length);
  for (let frame = convertSecToFrames(startSec); frame < endFrame; frame++) {
    signal[frame] = getValue(frame / SAMPLE_RATE - startSec);
  }
}

export function applyLowPass(signal: Signal, cutoffHz: number): Signal {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
  let state = signal[0];
  return signal.map(value => (state += coefficient * (value - state)));
}

/** A zero-phase low-pass that turns each step into an S-curve about `transitionSec` long. */
export function smoothCurve(curve: Signal, transitionSec: number): Signal {
  let smoothed = curve;
  for (let pass = 0; pass < 4; pass++) {
    smoothed = applyLowPass(smoothed, 1 / transitionSec).reverse();
  }
  return smoothed;
}

/** A two-pole resonator with unity gain at DC. */
export function applyResonator(
  signal: Signal,
  frequencyHz: number | Signal,
  bandwidthHz: number,
): Signal {
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE);
  let [previous, beforePrevious] = [0, 0];
  return signal.map((value, frame) => {
    const hz = typeof frequencyHz === 'number' ? frequencyHz : frequencyHz[frame];
    const feedback = 2 * radius * Math.cos((2 * Math.PI * hz) / SAMPLE_RATE);
    const output =
      (1 - feedback + radius ** 2) * value + feedback * previous - radius ** 2 * beforePrevious;
    beforePrevious = previous;
    previous = output;
    return output;
  });
}

/** The first difference, which rises by 6 dB per octave. */
export function differentiateSignal(signal: Signal): Signal {
  return signal.map((value, frame) => (frame === 0 ? 0 : value - signal[frame - 1]));
}

export function normalizeRms(signal: Signal): Signal {
  const rms = Math.sqrt(signal.reduce((sum, value) => sum + value ** 2, 0) / signal.length);
  return signal.map(value => value / rms);
}

/** A random curve with an RMS of 1 that changes over about `changeSec`. */
export function createRandomCurve(random: Random, changeSec: number): Signal {
  const steps = createSignal();
  for (let startSec = 0; startSec < LENGTH_SEC; startSec += changeSec) {
    const value = random();
    fillRange(steps, startSec, startSec + changeSec, () => value);
  }
  return normalizeRms(smoothCurve(steps, changeSec));
}
