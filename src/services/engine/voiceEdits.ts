import type { VoiceEdits } from '@pitchloom/audio-engine';
import type { Note } from '../../model/note';
import { createControlPoints } from '../../music/pitchCurve';
import { createTimeMap } from '../../music/timeMap';

/**
 * Compiles the notes of a monophonic clip into the two float64 buffers that the engine reads.
 *
 * - `timeAnchors`: every source time of the `TimeMap`, then every output time.
 * - `controlPoints`: the length of `ControlPoints.pitch`, then that list, then `ControlPoints.gain`.
 */
export function createVoiceEdits(notes: readonly Note[], silencesGaps: boolean): VoiceEdits {
  const { sourceSec, outputSec } = createTimeMap(notes);
  const timeAnchors = new Float64Array(sourceSec.length + outputSec.length);
  timeAnchors.set(sourceSec);
  timeAnchors.set(outputSec, sourceSec.length);

  const { pitch, gain } = createControlPoints(notes, silencesGaps);
  const controlPoints = new Float64Array(1 + pitch.length + gain.length);
  controlPoints[0] = pitch.length;
  controlPoints.set(pitch, 1);
  controlPoints.set(gain, 1 + pitch.length);

  return { timeAnchors: timeAnchors.buffer, controlPoints: controlPoints.buffer };
}
