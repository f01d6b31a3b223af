import { SAMPLE_RATE } from './ffmpeg';

export function sliceSamples(samples: Float32Array, startSec: number, endSec: number) {
  return samples.subarray(Math.round(startSec * SAMPLE_RATE), Math.round(endSec * SAMPLE_RATE));
}

export function measureRmsDb(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10(energy / samples.length + 1e-20);
}

export function subtractSamples(left: Float32Array, right: Float32Array): Float32Array {
  return left.map((sample, index) => sample - right[index]);
}

/** Returns the level of the component at `frequencyHz`, where a full-scale sine is 0 dB. */
export function measureToneDb(samples: Float32Array, frequencyHz: number): number {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const windowed = sample * Math.sin((Math.PI * index) / samples.length) ** 2;
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE;
    real += windowed * Math.cos(phase);
    imaginary += windowed * Math.sin(phase);
  });
  return 20 * Math.log10((4 * Math.hypot(real, imaginary)) / samples.length + 1e-10);
}

/** Returns the fractional MIDI pitch of the strongest component within a semitone of `nearMidi`. */
export function measureToneMidi(samples: Float32Array, nearMidi: number): number {
  let bestMidi = nearMidi;
  for (const step of [0.1, 0.01, 0.001]) {
    const candidates = Array.from({ length: 21 }, (_, index) => bestMidi + (index - 10) * step);
    const levels = candidates.map(midi => measureToneDb(samples, 440 * 2 ** ((midi - 69) / 12)));
    bestMidi = candidates[levels.indexOf(Math.max(...levels))];
  }
  return bestMidi;
}
