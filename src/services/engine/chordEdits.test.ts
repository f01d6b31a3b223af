import { createNote } from '../../../test/support/builders';
import type { Note } from '../../model/note';
import { createChordEdits } from './chordEdits';

const FIELD_COUNT = 7;
const MIDI_FIELD = 2;
const GAIN_FIELD = 6;

function packNotes(notes: Note[]): number[] {
  return Array.from(new Float64Array(createChordEdits(notes, false).notes));
}

test('createChordEdits packs the bounds, pitch and edits of a note', () => {
  const note = createNote({
    startSec: 1,
    lengthSec: 2,
    detectedMidi: 64,
    pitchOffsetCents: -100,
    timeOffsetSec: 0.25,
    lengthScale: 1.5,
  });

  expect(packNotes([note])).toEqual([1, 2, 64, -100, 0.25, 1.5, 1]);
});

test('createChordEdits keeps unedited notes, in list order', () => {
  const values = packNotes([67, 60, 64].map(detectedMidi => createNote({ detectedMidi })));

  expect(values.filter((_, index) => index % FIELD_COUNT === MIDI_FIELD)).toEqual([67, 60, 64]);
});

test('createChordEdits converts volumeDb to a linear gain', () => {
  expect(packNotes([createNote({ volumeDb: -20 })])[GAIN_FIELD]).toBeCloseTo(0.1);
});

test('createChordEdits gives a muted note a gain of 0', () => {
  expect(packNotes([createNote({ isMuted: true, volumeDb: 6 })])[GAIN_FIELD]).toBe(0);
});

test('createChordEdits removes octaveCorrection from the recorded pitch', () => {
  expect(packNotes([createNote({ detectedMidi: 76, octaveCorrection: 1 })])[MIDI_FIELD]).toBe(64);
});

test('createChordEdits passes silencesGaps through', () => {
  expect(createChordEdits([], true).silencesGaps).toBe(true);
});
