import type { TakeOptions } from '../../dev/driver/sungTake';
import { measureToneMidi, sliceSamples } from './measurements';

/** A3, C4 and E♭4 in one phrase. The Note Editor opens with C4 in the middle of its canvas. */
export const THREE_NOTE_TAKE: TakeOptions = { pitches: [57, 60, 63], noteSec: 0.8, gapSec: 0.2 };

/** The height of a semitone when the Note Editor opens on that take. */
export const ROW_HEIGHT = 30;

/** Returns how many cents each note of the take in `samples` lies above its recorded pitch. */
export function measureShiftsCents(samples: Float32Array): number[] {
  const { pitches, noteSec, gapSec } = THREE_NOTE_TAKE;
  return pitches.map((midi, index) => {
    const middleSec = index * (gapSec + noteSec) + gapSec + noteSec / 2;
    const vowel = sliceSamples(samples, middleSec - 0.2, middleSec + 0.2);
    return 100 * (measureToneMidi(vowel, midi + 0.5) - midi);
  });
}
