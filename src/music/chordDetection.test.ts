import { createNote } from '../../test/support/builders';
import {
  createChordNotes,
  createNoteClip,
  parseChord,
  parseKey,
  parsePitches,
} from '../../test/support/music';
import { DEFAULT_MUSICAL_CONTEXT, type ChordSegment } from '../model/musicalContext';
import type { Note } from '../model/note';
import { createClipLane } from './chordLane';
import { detectClipChords } from './clipChords';
import { formatChord } from './spelling';

const clip = createNoteClip(true);
const POP_CHORDS = ['C3 G3 C4 E4', 'G2 G3 B3 D4', 'A2 A3 C4 E4', 'F2 A3 C4 F4'];

function detectSegments(notes: Note[], bpm = 120) {
  return detectClipChords(clip, notes, { ...DEFAULT_MUSICAL_CONTEXT, bpm });
}

function formatSegments(segments: ChordSegment[]) {
  return segments.map(({ chord }) => formatChord(chord, parseKey('C major'))).join(' ');
}

const nameChords = (notes: Note[]) => formatSegments(detectSegments(notes));

test.each([
  ['C3 E3 G3', 'C'],
  ['E3 G3 C4', 'C'],
  ['A2 E3 C4', 'Am'],
  ['G2 B3 D4 F4', 'G7'],
  ['G2 F3 B3', 'G7'],
  ['F2 A3 C4 E4', 'Fmaj7'],
  ['D3 F3 A3 C4', 'Dm7'],
  ['G2 C4 D4', 'Gsus4'],
  ['C3 G3 D4', 'Csus2'],
  ['B2 D3 F3', 'Bdim'],
  ['C3 E3 G#3', 'Caug'],
])('%s is named %s', (pitches, expected) => {
  expect(nameChords(createChordNotes([pitches]))).toBe(expected);
});

test('arpeggios are named as their chords', () => {
  const notes = POP_CHORDS.flatMap((names, bar) =>
    [...parsePitches(names), ...parsePitches(names)].map((detectedMidi, step) =>
      createNote({ startSec: 2 * bar + step / 4, lengthSec: 0.25, detectedMidi }),
    ),
  );

  expect(nameChords(notes)).toBe('C G Am F');
});

test('short false notes do not change a name', () => {
  const falseNotes = [0.7, 2.9, 5.1].map(startSec =>
    createNote({ startSec, lengthSec: 0.15, detectedMidi: 70 }),
  );

  expect(nameChords([...createChordNotes(POP_CHORDS), ...falseNotes])).toBe('C G Am F');
});

test('the key supplies a third that was missed', () => {
  const chords = ['C3 E3 G3', 'A2 E3 A3', 'F2 A3 C4', 'G2 B3 D4', 'C3 E3 G3'];

  expect(nameChords(createChordNotes(chords))).toBe('C Am F G C');
});

test('a name follows a pitch edit', () => {
  const notes = createChordNotes(['C3 E3 G3']);
  notes[1].pitchOffsetCents = -100;

  expect(nameChords(notes)).toBe('Cm');
});

test('a muted note is not part of the name', () => {
  const notes = createChordNotes(['C3 E3 G3 Bb3']);
  notes[3].isMuted = true;

  expect(nameChords(notes)).toBe('C');
});

test('chords that are played slightly late change on the beat', () => {
  const notes = createChordNotes(POP_CHORDS).map(n => ({ ...n, startSec: n.startSec + 0.03 }));

  expect(detectSegments(notes).map(segment => segment.startSec)).toEqual([0, 2, 4, 6]);
});

test('chords change at their onsets when the grid does not fit', () => {
  const notes = createChordNotes(POP_CHORDS, 1.625);

  expect(detectSegments(notes).map(segment => segment.startSec)).toEqual([0, 1.625, 3.25, 4.875]);
});

test('a long rest has no chord', () => {
  const later = createChordNotes(['C3 E3 G3']).map(note => ({ ...note, startSec: 10 }));

  const segments = detectSegments([...createChordNotes(['C3 E3 G3']), ...later]);

  expect(segments.map(({ startSec, endSec }) => [startSec, endSec])).toEqual([
    [0, 2],
    [10, 12],
  ]);
});

test('a clip without notes has no chords', () => {
  expect(detectSegments([])).toEqual([]);
});

describe('createClipLane', () => {
  const detected = detectSegments(createChordNotes(POP_CHORDS));

  test('a correction replaces the part of a chord that it covers', () => {
    const chordCorrections = [{ startSec: 3, endSec: 4, chord: parseChord('E7') }];

    const lane = createClipLane({ ...clip, chordCorrections }, detected);

    expect(formatSegments(lane)).toBe('C G E7 Am F');
  });

  test('a trimmed and moved clip gives its chords in project time', () => {
    const lane = createClipLane({ ...clip, startSec: 10, inSec: 3, outSec: 6 }, detected);

    expect(lane).toMatchObject([
      { startSec: 10, endSec: 11, chord: parseChord('G') },
      { startSec: 11, endSec: 13, chord: parseChord('Am') },
    ]);
  });
});
