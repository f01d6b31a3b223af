import type { Analysis } from '../model/analysis';

export type PitchCurves = Pick<Analysis, 'frameSec' | 'smoothedPitchMidi' | 'amplitude'>;

/**
 * Returns the amplitude-weighted median of the sung pitch between two source times, as fractional
 * MIDI, or undefined where nothing is voiced. The median ignores scoops and glides.
 */
export function measureCentreMidi(
  { frameSec, smoothedPitchMidi, amplitude }: PitchCurves,
  startSec: number,
  endSec: number,
): number | undefined {
  const frames: number[] = [];
  for (let frame = Math.ceil(startSec / frameSec); frame * frameSec < endSec; frame++) {
    if (smoothedPitchMidi[frame] > 0) frames.push(frame);
  }
  frames.sort((left, right) => smoothedPitchMidi[left] - smoothedPitchMidi[right]);
  let remainingWeight = frames.reduce((sum, frame) => sum + amplitude[frame], 0) / 2;
  for (const frame of frames) {
    remainingWeight -= amplitude[frame];
    if (remainingWeight <= 0) return smoothedPitchMidi[frame];
  }
  return undefined;
}
