import { ENVELOPE_POINT_COUNT, type Analysis } from '../../../model/analysis';
import { clampNumber } from '../../../model/limits';
import type { Note } from '../../../model/note';
import { areNotesConnected, getLeadInStartSec, getTailEndSec } from '../../../music/noteBounds';
import { computeEditedPitch, type ControlPoints } from '../../../music/pitchCurve';
import { findFirstIndex } from '../../../music/search';
import type { NoteBox } from './noteBoxes';

/** A project time and a pitch. */
export type Vertex = [timeSec: number, pitch: number];
export type Polyline = Vertex[];

/** Half the height, in rows, of a blob at the take's reference level. */
const HALF_HEIGHT_ROWS = 0.58;
const HALF_HEIGHT_RANGE = { min: 0.1, max: 0.95 };
/** The notes of a chord can be a semitone apart, so their blobs are slimmer. */
const CHORD_HEIGHT_RATIO = 0.9;
/** The ends of a blob are rounded over this time, which separates connected notes. */
const VOICE_CAP_SEC = 0.22;
const CHORD_CAP_SEC = 0.06;
/** The amplitude is averaged over this time on each side, which hides single pitch periods. */
const AMPLITUDE_SMOOTHING_SEC = 0.025;
const REFERENCE_PERCENTILE = 0.9;
const MAX_REFERENCE_NOTE_COUNT = 500;
const OUTLINE_POINT_RANGE = { min: 10, max: 200 };
const MIN_SIBILANCE = 0.5;
/** The source of a split note started at most this many detected notes earlier. */
const MAX_SOURCE_DISTANCE = 64;
/** An added note has no measured envelope. It is drawn at this fraction of the reference level. */
const ADDED_NOTE_LEVEL = 0.3;

const referenceAmplitudes = new WeakMap<Analysis, number>();

function measureVoiceAmplitude({ amplitude, frameSec }: Analysis, sourceSec: number): number {
  const firstFrame = Math.round((sourceSec - AMPLITUDE_SMOOTHING_SEC) / frameSec);
  const lastFrame = Math.round((sourceSec + AMPLITUDE_SMOOTHING_SEC) / frameSec);
  let sum = 0;
  for (let frame = firstFrame; frame <= lastFrame; frame++) sum += amplitude[frame] ?? 0;
  return sum / (lastFrame - firstFrame + 1);
}

/** Returns the amplitude of the take's loud notes, so that blobs do not depend on its gain. */
function getReferenceAmplitude(analysis: Analysis): number {
  let reference = referenceAmplitudes.get(analysis);
  if (reference === undefined) {
    const stride = Math.ceil(analysis.notes.length / MAX_REFERENCE_NOTE_COUNT);
    const amplitudes = analysis.notes
      .filter((_, index) => index % stride === 0)
      .map(({ id, startSec, lengthSec }) => {
        const envelope = analysis.envelopesByNoteId.get(id);
        if (envelope) return Math.max(...envelope);
        return measureVoiceAmplitude(analysis, startSec + lengthSec / 2);
      })
      .sort((left, right) => left - right);
    reference = amplitudes[Math.floor(amplitudes.length * REFERENCE_PERCENTILE)] || 1;
    referenceAmplitudes.set(analysis, reference);
  }
  return reference;
}

/** Returns the detected instrument note that `note` is, or was split from. */
function findSourceNote({ notes }: Analysis, note: Note): Note | undefined {
  const endIndex = findFirstIndex(notes, detected => detected.startSec > note.startSec);
  for (let index = endIndex - 1; index >= Math.max(endIndex - MAX_SOURCE_DISTANCE, 0); index--) {
    const { detectedMidi, startSec, lengthSec } = notes[index];
    const isSamePitch = Math.abs(detectedMidi - note.detectedMidi) < 0.5;
    if (isSamePitch && startSec + lengthSec > note.startSec) return notes[index];
  }
  return undefined;
}

function createChordEnvelope(analysis: Analysis, note: Note): (sourceSec: number) => number {
  const source = findSourceNote(analysis, note);
  const envelope = source && analysis.envelopesByNoteId.get(source.id);
  if (!source || !envelope) return () => ADDED_NOTE_LEVEL * getReferenceAmplitude(analysis);
  const lastIndex = ENVELOPE_POINT_COUNT - 1;
  return sourceSec => {
    const position =
      clampNumber((sourceSec - source.startSec) / source.lengthSec, 0, 1) * lastIndex;
    const index = Math.min(Math.floor(position), lastIndex - 1);
    return envelope[index] + (position - index) * (envelope[index + 1] - envelope[index]);
  };
}

/** The square root keeps quiet notes visible and still shows a change of level. */
function getHalfHeight(analysis: Analysis, amplitude: number, gainDb: number): number {
  const level = (amplitude * 10 ** (gainDb / 20)) / getReferenceAmplitude(analysis);
  const { min, max } = HALF_HEIGHT_RANGE;
  return clampNumber(HALF_HEIGHT_ROWS * Math.sqrt(level), min, max);
}

/** The note's body stretches to its box; the lead-in and the tail keep their lengths. */
function convertSourceToProjectSec({ note, startSec, endSec }: NoteBox, sourceSec: number): number {
  const elapsedSec = sourceSec - note.startSec;
  const bodySec = clampNumber(elapsedSec, 0, note.lengthSec);
  return startSec + (bodySec * (endSec - startSec)) / note.lengthSec + (elapsedSec - bodySec);
}

/** Returns the closed outline of the note's amplitude envelope, with a vertex about every `stepSec`. */
export function createOutline(
  box: NoteBox,
  analysis: Analysis,
  polyphonic: boolean,
  stepSec: number,
): Polyline {
  const { note, startSec, endSec, pitch } = box;
  const durationSec = endSec - startSec;
  const capSec = Math.min(polyphonic ? CHORD_CAP_SEC : VOICE_CAP_SEC, durationSec / 2);
  const heightRatio = polyphonic ? CHORD_HEIGHT_RATIO : 1;
  const getAmplitude = polyphonic
    ? createChordEnvelope(analysis, note)
    : (sourceSec: number) => measureVoiceAmplitude(analysis, sourceSec);
  const { min, max } = OUTLINE_POINT_RANGE;
  const stepCount = clampNumber(Math.round(durationSec / stepSec), min, max);

  const upperEdge: Polyline = [];
  const lowerEdge: Polyline = [];
  for (let step = 0; step <= stepCount; step++) {
    // Cosine spacing puts more vertices into the rounded ends.
    const fraction = (1 - Math.cos((Math.PI * step) / stepCount)) / 2;
    const capDepth = Math.max(1 - (Math.min(fraction, 1 - fraction) * durationSec) / capSec, 0);
    const amplitude = getAmplitude(note.startSec + fraction * note.lengthSec);
    const halfHeight =
      heightRatio *
      getHalfHeight(analysis, amplitude, note.volumeDb) *
      Math.sqrt(1 - capDepth ** 2);
    upperEdge.push([startSec + fraction * durationSec, pitch + halfHeight]);
    lowerEdge.push([startSec + fraction * durationSec, pitch - halfHeight]);
  }
  return upperEdge.concat(lowerEdge.reverse());
}

/** Returns a vertical stroke every `spacingSec` through the note's sibilants and breaths. */
export function createHatching(box: NoteBox, analysis: Analysis, spacingSec: number): Polyline[] {
  const { note, pitch } = box;
  const { amplitude, sibilance, frameSec } = analysis;
  const strokes: Polyline[] = [];
  const endSec = getTailEndSec(note);
  for (let sec = getLeadInStartSec(note) + spacingSec / 2; sec < endSec; sec += spacingSec) {
    const frame = Math.round(sec / frameSec);
    if (!(sibilance[frame] >= MIN_SIBILANCE)) continue;
    const halfHeight = getHalfHeight(analysis, amplitude[frame], note.volumeDb + note.sibilantDb);
    const timeSec = convertSourceToProjectSec(box, sec);
    strokes.push([
      [timeSec, pitch - halfHeight],
      [timeSec, pitch + halfHeight],
    ]);
  }
  return strokes;
}

export interface CurveSource {
  analysis: Analysis;
  controlPoints: ControlPoints;
  referenceSemitones: number;
}

/**
 * Returns the edited pitch curve of a sung note, one polyline per voiced run. When `next` is
 * connected, the curve ends on the first vertex of that note's curve.
 */
export function createCurve(
  box: NoteBox,
  next: NoteBox | undefined,
  { analysis, controlPoints, referenceSemitones }: CurveSource,
  stepSec: number,
): Polyline[] {
  const { frameSec } = analysis;
  const connected = next && areNotesConnected(box.note, next.note) ? next : undefined;
  const endSec = connected ? getLeadInStartSec(connected.note) : getTailEndSec(box.note);
  const firstFrame = Math.round(getLeadInStartSec(box.note) / frameSec);
  const lastFrame = Math.round(endSec / frameSec);
  const editedMidi = computeEditedPitch(controlPoints, analysis, firstFrame, lastFrame + 1);
  const stride = Math.max(Math.floor(stepSec / frameSec), 1);

  const runs: Polyline[] = [[]];
  for (let unclamped = firstFrame; unclamped < lastFrame + stride; unclamped += stride) {
    const frame = Math.min(unclamped, lastFrame);
    const midi = editedMidi[frame - firstFrame];
    const run = runs[runs.length - 1];
    const owner = connected && frame === lastFrame ? connected : box;
    if (midi > 0) {
      run.push([convertSourceToProjectSec(owner, frame * frameSec), midi - referenceSemitones]);
    } else if (run.length > 0) {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length > 1);
}
