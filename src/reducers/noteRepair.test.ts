import { createNote, createProjectWithClips } from '../../test/support/builders';
import { createMelody } from '../../test/support/music';
import type { Analysis } from '../model/analysis';
import type { Note } from '../model/note';
import { getNoteIds } from '../music/noteRanges';
import { computeEditedPitch, createControlPoints } from '../music/pitchCurve';
import { createTimeMap, mapSourceToOutputSec } from '../music/timeMap';
import { createVoiceEdits } from '../services/engine/voiceEdits';
import { runRecipe } from './history';
import {
  addNote,
  canMergeNotes,
  correctNoteOctaves,
  haveDifferentEdits,
  mergeNotes,
  setNotesUnpitched,
  splitNote,
} from './noteRepair';
import { hasNoteWork, setClipPolyphonic } from './noteReset';
import { setClipNotes } from './notes';

/** C4 from 1 s to 1.6 s and D4 from there to 2 s, detected as one note. */
const sungMidi = Float32Array.from({ length: 300 }, (_, frame) => {
  if (frame < 100 || frame >= 200) return 0;
  return frame < 160 ? 60 : 62;
});
const analysis: Analysis = {
  notes: [],
  frameSec: 0.01,
  pitchMidi: sungMidi,
  smoothedPitchMidi: sungMidi,
  amplitude: new Float32Array(300).fill(0.1),
  sibilance: new Float32Array(300),
  envelopesByNoteId: new Map(),
  isLikelyPolyphonic: false,
};
const plainNote = createNote({ id: 'n0', lengthSec: 1, leadInSec: 0.1, tailSec: 0.05 });
const editedNote = {
  ...plainNote,
  pitchOffsetCents: 30,
  driftPct: 40,
  timeOffsetSec: 0.1,
  lengthScale: 1.5,
};

/** Returns the pitch and the output time of every frame. */
function describeSound(notes: Note[]) {
  const timeMap = createTimeMap(notes);
  const pitches = computeEditedPitch(createControlPoints(notes, false), analysis, 0, 300);
  return [...pitches].map(
    (midi, frame) => `${midi.toFixed(3)} ${mapSourceToOutputSec(timeMap, frame / 100).toFixed(3)}`,
  );
}

describe('splitNote', () => {
  test('gives each part its own pitch', () => {
    const parts = splitNote([plainNote], 'n0', 1.6, analysis, false);

    expect(parts.map(part => part.detectedMidi)).toEqual([60, 62]);
  });

  test('splits a stretched note where it is heard', () => {
    expect(splitNote([editedNote], 'n0', 2, analysis, false)[1].startSec).toBeCloseTo(1.6);
  });

  test('does not change the sound of an edited note', () => {
    const parts = splitNote([editedNote], 'n0', 2, analysis, false);

    expect(describeSound(parts)).toEqual(describeSound([editedNote]));
  });

  test('keeps polyphonic notes in order of their start', () => {
    const notes = [plainNote, createNote({ startSec: 1.2 })];

    const parts = splitNote(notes, 'n0', 1.5, analysis, true);

    expect(parts.map(part => part.startSec)).toEqual([1, 1.2, 1.5]);
  });
});

describe('mergeNotes', () => {
  const parts = splitNote([editedNote], 'n0', 2, analysis, false);

  test('does not change the sound of the parts of a split note', () => {
    const merged = mergeNotes(parts, getNoteIds(parts), analysis, false);

    expect(merged).toHaveLength(1);
    expect(describeSound(merged)).toEqual(describeSound(parts));
  });

  test('must ask first only when the edits differ', () => {
    const louder = [parts[0], { ...parts[1], volumeDb: 3 }];

    expect(haveDifferentEdits(parts, getNoteIds(parts))).toBe(false);
    expect(haveDifferentEdits(louder, getNoteIds(parts))).toBe(true);
  });

  test.each([
    [false, ['n0', 'n1'], true],
    [false, ['n0', 'n2'], false],
    [true, ['n0', 'n1'], false],
    [true, ['n0', 'n2'], true],
    [false, ['n0'], false],
  ])('with polyphonic %p, merging %p of C D C is allowed: %p', (polyphonic, ids, expected) => {
    expect(canMergeNotes(createMelody('C D C'), new Set(ids), polyphonic)).toBe(expected);
  });
});

describe('what the engine receives', () => {
  const noteIds = new Set(['n0']);
  const packNotes = (notes: Note[]) =>
    new Float64Array(createVoiceEdits(notes, false).controlPoints);

  test('is unchanged by an octave correction', () => {
    const corrected = correctNoteOctaves([editedNote], noteIds, -1);

    expect(corrected[0].detectedMidi).toBe(48);
    expect(packNotes(corrected)).toEqual(packNotes([editedNote]));
  });

  test('is unchanged by marking a note as unpitched', () => {
    expect(packNotes(setNotesUnpitched([editedNote], noteIds, true))).toEqual(
      packNotes([editedNote]),
    );
  });
});

test('addNote inserts the note in time order', () => {
  const added = { id: 'added', startSec: 1.2, lengthSec: 1, detectedMidi: 67 };

  expect(addNote(createMelody('C D'), added).map(note => note.id)).toEqual(['n0', 'added', 'n1']);
});

describe('switching between Voice and Chords', () => {
  const noteMap = { polyphonic: false, silencesGaps: false };

  test.each([
    ['no stored notes', null, false],
    ['notes whose edits were reset', [plainNote], false],
    ['an edit', [editedNote], true],
    ['a split', splitNote([plainNote], 'n0', 1.6, analysis, false), true],
  ])('with %s, hasNoteWork tells whether to ask first', (_title, notes, expected) => {
    expect(hasNoteWork({ ...noteMap, notes }, [plainNote])).toBe(expected);
  });

  test('drops the notes of the previous mode', () => {
    const project = createProjectWithClips();
    const clipId = project.tracks[0].clips[0].id;

    const [switched] = runRecipe(project, draft => {
      setClipNotes(draft, clipId, [editedNote]);
      setClipPolyphonic(draft, clipId, true);
    });

    expect(switched.tracks[0].clips[0].noteMap).toMatchObject({ polyphonic: true, notes: null });
  });
});
