import type { TimeRange } from '@pitchloom/audio-engine';
import type { Chord, ChordSegment, Key } from '../model/musicalContext';
import type { Note } from '../model/note';
import { getMusicalContext, type Clip, type Project } from '../model/project';
import { getClip } from '../model/projectQueries';
import { overlaySegments, subtractRanges } from '../music/chordLane';
import { findChordWithTones, getChordTones } from '../music/chords';
import { getNoteIds, listClipNotes, placeClipNotes } from '../music/noteRanges';
import { getNotePitch, isSoundingPitch } from '../music/pitch';
import { mapPitchToKey, revoicePitches, type Voicing } from '../music/voicing';
import { setContextOverrides } from './musicalContext';
import { applyNoteEdits, setClipNotes } from './notes';

/** A note belongs to the chord at this time after its attack, which allows for an early strum. */
const MAX_ANTICIPATION_SEC = 0.4;

function shiftPitches(
  notes: readonly Note[],
  movedNotes: readonly Note[],
  referenceHz: number,
  getNewPitch: (pitch: number) => number,
): Note[] {
  return applyNoteEdits(notes, getNoteIds(movedNotes), note => {
    const pitch = Math.round(getNotePitch(note, referenceHz));
    return { pitchOffsetCents: note.pitchOffsetCents + 100 * (getNewPitch(pitch) - pitch) };
  });
}

/** `after` must list the same notes as `before`. */
export function countMovedNotes(before: readonly Note[], after: readonly Note[]): number {
  return after.filter((note, index) => note.pitchOffsetCents !== before[index].pitchOffsetCents)
    .length;
}

/** Returns the sounding notes of the chord in `range`, which is in asset time. */
function listChordNotes(notes: readonly Note[], clip: Clip, range: TimeRange): Note[] {
  return placeClipNotes(notes, clip)
    .filter(({ note, ...placed }) => {
      // A note that a trim or a split cuts counts by the part that is heard.
      const startSec = Math.max(placed.startSec, clip.inSec);
      const endSec = Math.min(placed.endSec, clip.outSec);
      const timeSec = startSec + Math.min((endSec - startSec) / 2, MAX_ANTICIPATION_SEC);
      return isSoundingPitch(note) && range.startSec <= timeSec && timeSec < range.endSec;
    })
    .map(placed => placed.note);
}

/** Changes the chord of `segment`, in asset time. Repeated notes of one pitch move together. */
export function revoiceNotes(
  notes: readonly Note[],
  clip: Clip,
  segment: ChordSegment,
  target: { chord: Chord; voicing: Voicing },
  referenceHz: number,
): Note[] {
  const chordNotes = listChordNotes(notes, clip, segment);
  const pitches = chordNotes.map(note => Math.round(getNotePitch(note, referenceHz)));
  const moves = revoicePitches(pitches, segment.chord, target.chord, target.voicing);
  return shiftPitches(notes, chordNotes, referenceHz, pitch => moves.get(pitch) ?? pitch);
}

/** Maps every note that the clip shows from one key to another by scale degree. */
export function fitNotesToKey(
  notes: readonly Note[],
  clip: Clip,
  from: Key,
  to: Key,
  referenceHz: number,
): Note[] {
  const pitchedNotes = listClipNotes(notes, clip).filter(note => !note.isUnpitched);
  return shiftPitches(notes, pitchedNotes, referenceHz, pitch => mapPitchToKey(pitch, from, to));
}

/** Stores the result of `fitNotesToKey`, renames the corrected chords and sets the project's key. */
export function setClipKey(draft: Project, clipId: string, notes: readonly Note[], to: Key): void {
  const from = getMusicalContext(draft).key;
  const { clip } = getClip(draft, clipId);
  setClipNotes(draft, clipId, notes);
  clip.chordCorrections = clip.chordCorrections.flatMap(({ startSec, endSec, chord }) => {
    const tones = getChordTones(chord).map(tone => mapPitchToKey(tone, from, to));
    const mappedChord = findChordWithTones(tones);
    return mappedChord ? [{ startSec, endSec, chord: mappedChord }] : [];
  });
  setContextOverrides(draft, { key: to });
}

/** Names the chord of `segment`, in asset time, in place of the detected or corrected name. */
export function setChordCorrection(draft: Project, clipId: string, segment: ChordSegment): void {
  const { clip } = getClip(draft, clipId);
  clip.chordCorrections = overlaySegments(clip.chordCorrections, [segment]);
}

export function removeChordCorrection(draft: Project, clipId: string, range: TimeRange): void {
  const { clip } = getClip(draft, clipId);
  clip.chordCorrections = subtractRanges(clip.chordCorrections, [range]);
}
