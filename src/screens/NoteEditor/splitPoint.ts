import type { Analysis } from '../../model/analysis';
import type { Note } from '../../model/note';

/** Two parts that are closer in pitch than this are one note. */
const MIN_STEP_SEMITONES = 0.5;

/**
 * Returns the fraction of `note` at which its pitch steps, as the least-squares change point, or
 * 0.5 for a steady note.
 */
export function findSplitFraction(
  note: Note,
  { smoothedPitchMidi, frameSec }: Pick<Analysis, 'smoothedPitchMidi' | 'frameSec'>,
): number {
  const frames = smoothedPitchMidi.subarray(
    Math.round(note.startSec / frameSec),
    Math.round((note.startSec + note.lengthSec) / frameSec),
  );
  const voicedFrames = frames.filter(midi => midi > 0);
  const totalSum = voicedFrames.reduce((sum, midi) => sum + midi, 0);
  let best = { fraction: 0.5, score: 0 };
  let leftSum = 0;
  let leftCount = 0;
  frames.forEach((midi, index) => {
    if (midi <= 0) return;
    leftSum += midi;
    const rightCount = voicedFrames.length - ++leftCount;
    if (rightCount === 0) return;
    const step = Math.abs(leftSum / leftCount - (totalSum - leftSum) / rightCount);
    const score = leftCount * rightCount * step ** 2;
    if (step >= MIN_STEP_SEMITONES && score > best.score) {
      best = { fraction: (index + 1) / frames.length, score };
    }
  });
  return best.fraction;
}
