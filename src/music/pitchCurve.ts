import type { Analysis } from '../model/analysis';
import type { Note } from '../model/note';
import { createGainPoints, createOctavePoints, createPitchPoints } from './controlCurves';

const PITCH_STRIDE = 5;
const OCTAVE_STRIDE = 2;

/**
 * The edits of a monophonic clip as flat lists of points in order of source time. The first point
 * of each list precedes the audio, and the last one holds to its end.
 */
export interface ControlPoints {
  /**
   * `sec, biasSemitones, driftChange, vibratoChange, formantCents`, interpolated linearly. The
   * shift in semitones is `bias + driftChange * smoothed + vibratoChange * (sung - smoothed)`,
   * where a change is the note's percentage / 100 - 1 and the bias is
   * `offset - driftChange * centre`.
   */
  pitch: readonly number[];
  /** `sec, gain, sibilantGain`, as linear factors, interpolated linearly. */
  gain: readonly number[];
  /** `sec, semitones`: steps that correct the displayed octave and never reach the engine. */
  octave: readonly number[];
}

export function createControlPoints(notes: readonly Note[], silencesGaps: boolean): ControlPoints {
  return {
    pitch: createPitchPoints(notes),
    gain: createGainPoints(notes, silencesGaps),
    octave: createOctavePoints(notes),
  };
}

/** Returns the offset of the last point at or before `sec`. */
function findPointOffset(points: readonly number[], stride: number, sec: number): number {
  let low = 0;
  let high = points.length / stride;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (points[middle * stride] <= sec) low = middle;
    else high = middle;
  }
  return low * stride;
}

/**
 * Returns the displayed pitch, as fractional MIDI, of the source frames from `startFrame` up to
 * `endFrame`. Unvoiced frames and frames outside the analysis are 0.
 */
export function computeEditedPitch(
  points: ControlPoints,
  analysis: Analysis,
  startFrame: number,
  endFrame: number,
): Float32Array {
  const { pitch, octave } = points;
  const { frameSec, pitchMidi, smoothedPitchMidi } = analysis;
  const editedMidi = new Float32Array(Math.max(endFrame - startFrame, 0));
  const lastPitchOffset = pitch.length - PITCH_STRIDE;
  const lastOctaveOffset = octave.length - OCTAVE_STRIDE;
  let from = findPointOffset(pitch, PITCH_STRIDE, startFrame * frameSec);
  let step = findPointOffset(octave, OCTAVE_STRIDE, startFrame * frameSec);

  const frameLimit = Math.min(endFrame, pitchMidi.length);
  for (let frame = Math.max(startFrame, 0); frame < frameLimit; frame++) {
    const sung = pitchMidi[frame];
    if (sung === 0) continue;
    const sec = frame * frameSec;
    while (from < lastPitchOffset && pitch[from + PITCH_STRIDE] <= sec) from += PITCH_STRIDE;
    while (step < lastOctaveOffset && octave[step + OCTAVE_STRIDE] <= sec) step += OCTAVE_STRIDE;

    const smoothed = smoothedPitchMidi[frame];
    const vibrato = sung - smoothed;
    let shift = pitch[from + 1] + pitch[from + 2] * smoothed + pitch[from + 3] * vibrato;
    if (from < lastPitchOffset) {
      const to = from + PITCH_STRIDE;
      const nextShift = pitch[to + 1] + pitch[to + 2] * smoothed + pitch[to + 3] * vibrato;
      shift += ((nextShift - shift) * (sec - pitch[from])) / (pitch[to] - pitch[from]);
    }
    editedMidi[frame - startFrame] = sung + shift + octave[step + 1];
  }
  return editedMidi;
}
