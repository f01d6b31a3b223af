import type { Note } from '../model/note';
import { areNotesConnected, getLeadInStartSec, getTailEndSec } from './noteBounds';

/** Half the length of a typical sung glide between two notes. */
const HALF_GLIDE_SEC = 0.04;
/** A replaced glide blends into the sung curve over this time on each side. */
const GLIDE_BLEND_SEC = 0.04;
/** Half the length of a level change between connected notes; a shorter one clicks on low notes. */
const HALF_GAIN_RAMP_SEC = 0.01;
/** An edit fades over this time in the silence next to its note. */
const EDGE_RAMP_SEC = 0.01;
/** A transition takes at most this part of a note, so that the note's two transitions never meet. */
const MAXIMUM_TRANSITION_RATIO = 0.45;
/** The time of each curve's first point, which precedes every note. */
const INITIAL_SEC = -1;

/**
 * Calls `addEdge` at each point where the sounding note changes. `previous` or `next` is undefined
 * on a side that is silent.
 */
function visitEdges(notes: readonly Note[], addEdge: (previous?: Note, next?: Note) => void) {
  let previous: Note | undefined;
  for (let index = 0; index < notes.length; index++) {
    const note = notes[index];
    if (previous && !areNotesConnected(previous, note)) {
      addEdge(previous, undefined);
      previous = undefined;
    }
    addEdge(previous, note);
    previous = note;
  }
  if (previous) addEdge(previous, undefined);
}

function getBoundarySec(previous: Note, next: Note): number {
  return (getTailEndSec(previous) + getLeadInStartSec(next)) / 2;
}

/** Returns the middle of the ramp between two notes, or between a note and silence. */
function getEdgeSec(previous?: Note, next?: Note): number {
  if (previous && next) return getBoundarySec(previous, next);
  if (previous) return getTailEndSec(previous) + EDGE_RAMP_SEC / 2;
  return next ? getLeadInStartSec(next) - EDGE_RAMP_SEC / 2 : INITIAL_SEC;
}

function limitHalfRamp(halfSec: number, note: Note): number {
  return Math.min(halfSec, MAXIMUM_TRANSITION_RATIO * note.lengthSec);
}

function hasPitchEdit(note?: Note): boolean {
  return (
    note !== undefined &&
    (note.pitchOffsetCents !== 0 ||
      note.driftPct !== 100 ||
      note.vibratoPct !== 100 ||
      note.formantCents !== 0)
  );
}

/** `driftScale` below 1 draws the sung curve towards the note's centre. */
function addPitchPoint(points: number[], sec: number, note?: Note, driftScale = 1) {
  if (!note) {
    points.push(sec, 0, 0, 0, 0);
    return;
  }
  const driftChange = (driftScale * note.driftPct) / 100 - 1;
  const centreMidi = note.detectedMidi - 12 * note.octaveCorrection;
  points.push(
    sec,
    note.pitchOffsetCents / 100 - driftChange * centreMidi,
    driftChange,
    note.vibratoPct / 100 - 1,
    note.formantCents,
  );
}

function addTransition(points: number[], previous: Note, next: Note) {
  // The glide lies in the consonant where there is one, which leaves both vowels their own edit.
  const middleSec =
    getBoundarySec(previous, next) +
    Math.min(next.leadInSec, HALF_GLIDE_SEC) -
    Math.min(previous.tailSec, HALF_GLIDE_SEC);
  const speed = next.transitionSpeedPct / 100;
  const halfSec = HALF_GLIDE_SEC / speed;
  if (speed === 1) {
    addPitchPoint(points, middleSec - limitHalfRamp(halfSec, previous), previous);
    addPitchPoint(points, middleSec + limitHalfRamp(halfSec, next), next);
    return;
  }

  // A straight glide replaces the sung one: in part near 100%, and fully at half or double speed.
  const driftScale = Math.max(1 - Math.abs(Math.log2(speed)), 0);
  const replacedSec = Math.max(halfSec, HALF_GLIDE_SEC);
  const outerSec = replacedSec + GLIDE_BLEND_SEC;
  const scaleBefore = limitHalfRamp(outerSec, previous) / outerSec;
  const scaleAfter = limitHalfRamp(outerSec, next) / outerSec;
  addPitchPoint(points, middleSec - scaleBefore * outerSec, previous);
  addPitchPoint(points, middleSec - scaleBefore * replacedSec, previous, driftScale);
  addPitchPoint(points, middleSec - scaleBefore * halfSec, previous, driftScale);
  addPitchPoint(points, middleSec + scaleAfter * halfSec, next, driftScale);
  addPitchPoint(points, middleSec + scaleAfter * replacedSec, next, driftScale);
  addPitchPoint(points, middleSec + scaleAfter * outerSec, next);
}

export function createPitchPoints(notes: readonly Note[]): number[] {
  const points: number[] = [];
  addPitchPoint(points, INITIAL_SEC);
  visitEdges(notes, (previous, next) => {
    const isEdited = hasPitchEdit(previous) || hasPitchEdit(next);
    if (previous && next) {
      if (isEdited || next.transitionSpeedPct !== 100) addTransition(points, previous, next);
    } else if (isEdited) {
      const edgeSec = getEdgeSec(previous, next);
      addPitchPoint(points, edgeSec - EDGE_RAMP_SEC / 2, previous);
      addPitchPoint(points, edgeSec + EDGE_RAMP_SEC / 2, next);
    }
  });
  return points;
}

function convertDbToGain(db: number): number {
  return db === 0 ? 1 : 10 ** (db / 20);
}

export function createGainPoints(notes: readonly Note[], silencesGaps: boolean): number[] {
  const gapGain = silencesGaps ? 0 : 1;
  const points = [INITIAL_SEC, gapGain, 1];
  let gain = gapGain;
  let sibilantGain = 1;
  visitEdges(notes, (previous, next) => {
    const nextGain = next ? (next.isMuted ? 0 : convertDbToGain(next.volumeDb)) : gapGain;
    const nextSibilantGain = next ? convertDbToGain(next.sibilantDb) : 1;
    if (nextGain === gain && nextSibilantGain === sibilantGain) return;

    const edgeSec = getEdgeSec(previous, next);
    const halfSec =
      previous && next
        ? limitHalfRamp(limitHalfRamp(HALF_GAIN_RAMP_SEC, previous), next)
        : EDGE_RAMP_SEC / 2;
    points.push(edgeSec - halfSec, gain, sibilantGain);
    points.push(edgeSec + halfSec, nextGain, nextSibilantGain);
    gain = nextGain;
    sibilantGain = nextSibilantGain;
  });
  return points;
}

export function createOctavePoints(notes: readonly Note[]): number[] {
  const points = [INITIAL_SEC, 0];
  for (let index = 0; index < notes.length; index++) {
    const note = notes[index];
    if (note.octaveCorrection === 0) continue;
    points.push(getLeadInStartSec(note), 12 * note.octaveCorrection, getTailEndSec(note), 0);
  }
  return points;
}
