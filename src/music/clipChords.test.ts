import { createChordNotes, createNoteClip, parseChord } from '../../test/support/music';
import { DEFAULT_MUSICAL_CONTEXT } from '../model/musicalContext';
import type { Note } from '../model/note';
import * as chordDetection from './chordDetection';
import { detectClipChords } from './clipChords';

/** Eight-second chords, so that every other minute starts inside one. */
const CHORD_SEC = 8;
const CHORD_COUNT = 40;
const clip = createNoteClip(true, { outSec: CHORD_SEC * CHORD_COUNT });

function createLongPiece(): Note[] {
  const getPitches = (_: unknown, index: number) => (index % 2 === 0 ? 'C3 E3 G3' : 'F2 A3 C4');
  return createChordNotes(Array.from({ length: CHORD_COUNT }, getPitches), CHORD_SEC);
}

const detectSegments = (notes: Note[]) => detectClipChords(clip, notes, DEFAULT_MUSICAL_CONTEXT);
const lowerSecondNote = (notes: Note[]) =>
  notes.map((note, index) => (index === 1 ? { ...note, pitchOffsetCents: -100 } : note));

test('a chord across the edge of a window stays one chord', () => {
  const segments = detectSegments(createLongPiece());

  expect(segments.map(({ startSec, endSec }) => endSec - startSec)).toEqual(
    Array(CHORD_COUNT).fill(CHORD_SEC),
  );
});

test('an edit renames its chord after an earlier detection', () => {
  const notes = createLongPiece();
  detectSegments(notes);

  expect(detectSegments(lowerSecondNote(notes))[0].chord).toEqual(parseChord('Cm'));
});

test('an edit detects the chords of its own window only', () => {
  const notes = createLongPiece();
  detectSegments(notes);
  const detectChords = jest.spyOn(chordDetection, 'detectChords');

  detectSegments(lowerSecondNote(notes));

  expect(detectChords).toHaveBeenCalledTimes(1);
});
