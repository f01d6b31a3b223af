import { createId } from '../model/id';
import { clampNumber } from '../model/limits';
import { NEUTRAL_NOTE_EDITS, type Note } from '../model/note';
import { measureCentreMidi, type PitchCurves } from '../music/noteCentre';
import { getTimeShifts } from '../music/noteRanges';
import { findFirstIndex, findMinimum } from '../music/search';
import { listNoteIndices } from './noteTiming';

/** A shorter part has too few pitch frames for a centre of its own. */
const MIN_PART_SEC = 0.04;
const MAX_OCTAVE_CORRECTION = 2;
/** The edits that must agree for a merge to leave the sound as it is. */
const SOUND_FIELDS = [
  'pitchOffsetCents',
  'vibratoPct',
  'driftPct',
  'formantCents',
  'volumeDb',
  'sibilantDb',
  'isMuted',
] as const;

/** Drift is scaled around the centre, so the offset compensates for a centre that moves. */
function remeasureCentre(note: Note, curves: PitchCurves): Note {
  const centreMidi = measureCentreMidi(curves, note.startSec, note.startSec + note.lengthSec);
  if (centreMidi === undefined) return note;
  const detectedMidi = centreMidi + 12 * note.octaveCorrection;
  const compensationCents = (note.driftPct - 100) * (detectedMidi - note.detectedMidi);
  return { ...note, detectedMidi, pitchOffsetCents: note.pitchOffsetCents + compensationCents };
}

function insertNote(notes: readonly Note[], note: Note): Note[] {
  const index = findFirstIndex(notes, other => other.startSec > note.startSec);
  return [...notes.slice(0, index), note, ...notes.slice(index)];
}

export function canSplitNote(note: Note): boolean {
  return note.lengthSec >= 2 * MIN_PART_SEC;
}

/** Splits a note at `atSec`, in asset time after the edits. The first part keeps the note's id. */
export function splitNote(
  notes: readonly Note[],
  noteId: string,
  atSec: number,
  curves: PitchCurves,
  polyphonic: boolean,
): Note[] {
  const index = notes.findIndex(candidate => candidate.id === noteId);
  const note = notes[index];
  if (!note || !canSplitNote(note)) return [...notes];

  const shifts = getTimeShifts(notes, polyphonic);
  const timeOffsetSec = shifts.startSec[index];
  const lengthScale = 1 + (shifts.endSec[index] - timeOffsetSec) / note.lengthSec;
  const firstLengthSec = clampNumber(
    (atSec - note.startSec - timeOffsetSec) / lengthScale,
    MIN_PART_SEC,
    note.lengthSec - MIN_PART_SEC,
  );
  const first = { ...note, timeOffsetSec, lengthScale, lengthSec: firstLengthSec, tailSec: 0 };
  const second = {
    ...note,
    id: createId(),
    startSec: note.startSec + firstLengthSec,
    lengthSec: note.lengthSec - firstLengthSec,
    leadInSec: 0,
    timeOffsetSec: timeOffsetSec + firstLengthSec * (lengthScale - 1),
    lengthScale,
    transitionSpeedPct: NEUTRAL_NOTE_EDITS.transitionSpeedPct,
  };
  const shortened = notes.map(other => (other === note ? remeasureCentre(first, curves) : other));
  return insertNote(shortened, remeasureCentre(second, curves));
}

/** Sung notes merge when they are consecutive, and instrument notes when they share a pitch. */
export function canMergeNotes(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  polyphonic: boolean,
): boolean {
  const indices = listNoteIndices(notes, noteIds);
  if (indices.length < 2) return false;
  const firstMidi = notes[indices[0]].detectedMidi;
  return polyphonic
    ? indices.every(index => Math.abs(notes[index].detectedMidi - firstMidi) < 0.5)
    : indices[indices.length - 1] - indices[0] === indices.length - 1;
}

/** Returns whether the notes' edits differ, in which case a merge must ask first. */
export function haveDifferentEdits(notes: readonly Note[], noteIds: ReadonlySet<string>): boolean {
  // Expressing each offset around one common centre makes the parts of a split note comparable.
  const [first, ...others] = notes
    .filter(note => noteIds.has(note.id))
    .map(note => {
      const centreMidi = note.detectedMidi - 12 * note.octaveCorrection;
      const pitchOffsetCents = note.pitchOffsetCents - (note.driftPct - 100) * centreMidi;
      return { ...note, pitchOffsetCents };
    });
  return others.some(note =>
    SOUND_FIELDS.some(field => Math.abs(Number(note[field]) - Number(first[field])) > 0.01),
  );
}

/** The merged note has the first note's id, the longest note's edits and the same outer edges. */
export function mergeNotes(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  curves: PitchCurves,
  polyphonic: boolean,
): Note[] {
  if (!canMergeNotes(notes, noteIds, polyphonic)) return [...notes];
  const indices = listNoteIndices(notes, noteIds);
  const lastIndex = indices[indices.length - 1];
  const first = notes[indices[0]];
  const last = notes[lastIndex];
  const shifts = getTimeShifts(notes, polyphonic);
  const timeOffsetSec = shifts.startSec[indices[0]];
  const lengthSec = last.startSec + last.lengthSec - first.startSec;
  const merged: Note = {
    ...notes[findMinimum(indices, index => -notes[index].lengthSec)],
    id: first.id,
    startSec: first.startSec,
    lengthSec,
    leadInSec: first.leadInSec,
    tailSec: last.tailSec,
    timeOffsetSec,
    lengthScale: 1 + (shifts.endSec[lastIndex] - timeOffsetSec) / lengthSec,
    transitionSpeedPct: first.transitionSpeedPct,
  };
  return insertNote(removeNotes(notes, noteIds), remeasureCentre(merged, curves));
}

/** Corrects the octave in which the notes were detected. Only the display changes. */
export function correctNoteOctaves(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  direction: 1 | -1,
): Note[] {
  return notes.map(note => {
    const octaveCorrection = note.octaveCorrection + direction;
    if (!noteIds.has(note.id) || Math.abs(octaveCorrection) > MAX_OCTAVE_CORRECTION) return note;
    return { ...note, octaveCorrection, detectedMidi: note.detectedMidi + 12 * direction };
  });
}

export function setNotesUnpitched(
  notes: readonly Note[],
  noteIds: ReadonlySet<string>,
  isUnpitched: boolean,
): Note[] {
  return notes.map(note => (noteIds.has(note.id) ? { ...note, isUnpitched } : note));
}

/** Adds an instrument note that the detection missed. It marks sound that is already there. */
export function addNote(
  notes: readonly Note[],
  fields: Pick<Note, 'id' | 'startSec' | 'lengthSec' | 'detectedMidi'>,
): Note[] {
  return insertNote(notes, {
    ...NEUTRAL_NOTE_EDITS,
    leadInSec: 0,
    tailSec: 0,
    octaveCorrection: 0,
    isUnpitched: false,
    ...fields,
  });
}

/** Removes falsely detected instrument notes. Their sound stays as it was recorded. */
export function removeNotes(notes: readonly Note[], noteIds: ReadonlySet<string>): Note[] {
  return notes.filter(note => !noteIds.has(note.id));
}
