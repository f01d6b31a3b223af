import type { ChordSegment, MusicalContext } from '../model/musicalContext';
import type { Note } from '../model/note';
import type { Clip } from '../model/project';
import { convertProjectToAssetSec } from '../model/projectQueries';
import { detectChords } from './chordDetection';
import { areChordsEqual } from './chords';
import { placeClipNotes, type PlacedNote } from './noteRanges';

/** Chords are named window by window, so that an edit of a long clip renames one or two windows. */
const WINDOW_SEC = 60;
/** A window also sees the notes this far beyond its edges, so that both sides agree on a chord. */
const CONTEXT_SEC = 8;

interface Detection {
  inputs: string;
  notes: readonly Note[];
  chords: ChordSegment[];
}

/** Notes are immutable, and an edit keeps the identity of those that it does not change. */
const detectionsByFirstNote = new WeakMap<Note, Detection>();

/** Returns the notes of each window from `clip.inSec` on, with those of its context. */
function groupByWindow(placedNotes: readonly PlacedNote[], clip: Clip): PlacedNote[][] {
  const getIndex = (timeSec: number) => Math.floor((timeSec - clip.inSec) / WINDOW_SEC);
  const windowCount = Math.ceil((clip.outSec - clip.inSec) / WINDOW_SEC);
  const windows = Array.from({ length: windowCount }, (): PlacedNote[] => []);
  for (const placed of placedNotes) {
    const firstIndex = Math.max(getIndex(placed.startSec - CONTEXT_SEC), 0);
    const lastIndex = Math.min(getIndex(placed.endSec + CONTEXT_SEC), windowCount - 1);
    for (let index = firstIndex; index <= lastIndex; index++) windows[index].push(placed);
  }
  return windows;
}

function getWindowChords(placedNotes: readonly PlacedNote[], context: MusicalContext) {
  if (placedNotes.length === 0) return [];
  const notes = placedNotes.map(placed => placed.note);
  const { referenceHz, bpm, gridOffsetSec, beatsPerBar } = context;
  const inputs = [referenceHz, bpm, gridOffsetSec, beatsPerBar, notes.length].join();
  const cached = detectionsByFirstNote.get(notes[0]);
  if (cached?.inputs === inputs && cached.notes.every((note, index) => note === notes[index])) {
    return cached.chords;
  }
  const chords = detectChords(placedNotes, referenceHz, context);
  detectionsByFirstNote.set(notes[0], { inputs, notes, chords });
  return chords;
}

/** Appends `segment`, or extends the last one if `segment` continues it. */
function appendSegment(segments: ChordSegment[], segment: ChordSegment): void {
  const last = segments[segments.length - 1];
  const isContinued =
    last?.endSec === segment.startSec && areChordsEqual(last.chord, segment.chord);
  if (isContinued) last.endSec = segment.endSec;
  else segments.push(segment);
}

/** Returns the chords of a clip's polyphonic notes, in asset time and without corrections. */
export function detectClipChords(
  clip: Clip,
  notes: readonly Note[],
  context: MusicalContext,
): ChordSegment[] {
  const polyphonicClip = { ...clip, noteMap: { ...clip.noteMap, polyphonic: true } };
  const gridOffsetSec = convertProjectToAssetSec(clip, context.gridOffsetSec);
  const segments: ChordSegment[] = [];
  groupByWindow(placeClipNotes(notes, polyphonicClip), clip).forEach((placedNotes, index) => {
    for (const segment of getWindowChords(placedNotes, { ...context, gridOffsetSec })) {
      const startSec = Math.max(segment.startSec, clip.inSec + index * WINDOW_SEC);
      const endSec = Math.min(segment.endSec, clip.inSec + (index + 1) * WINDOW_SEC);
      if (startSec < endSec) appendSegment(segments, { ...segment, startSec, endSec });
    }
  });
  return segments;
}
