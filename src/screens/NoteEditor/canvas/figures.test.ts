import { createMelody, parseKey } from '../../../../test/support/music';
import { createBoxes, createNoteViewport } from '../../../../test/support/noteViewport';
import type { Analysis } from '../../../model/analysis';
import type { Note } from '../../../model/note';
import { applyNoteEdits } from '../../../reducers/notes';
import { findSplitFraction } from '../splitPoint';
import { createBlobFigures, createVoiceFigures, type Figure, type FigureKind } from './figures';
import { findCurveJoints, groupFigures } from './layers';
import { createOverviewPaths } from './overviewMarks';
import { getSceneWindow } from './sceneWindow';

const FRAME_SEC = 0.01;
const TUNING = { key: parseKey('C major'), referenceHz: 440 };
const SCENE_WINDOW = getSceneWindow(createNoteViewport());
const FIRST_NOTE = new Set(['n0']);

/** Each note is steady, with vibrato of half a semitone, and has a sibilant in its lead-in. */
function createVoiceAnalysis(notes: Note[]): Analysis {
  const createCurve = (getValue: (note: Note, timeSec: number) => number) =>
    Float32Array.from({ length: 800 }, (_, frame) => {
      const timeSec = frame * FRAME_SEC;
      const note = notes
        .slice(0, 20)
        .find(
          ({ startSec, lengthSec, leadInSec }) =>
            timeSec >= startSec - leadInSec && timeSec < startSec + lengthSec,
        );
      return note ? getValue(note, timeSec) : 0;
    });
  const createPitch = (depth: number) =>
    createCurve((note, timeSec) =>
      timeSec < note.startSec ? 0 : note.detectedMidi + depth * Math.sin(40 * timeSec),
    );
  return {
    notes,
    frameSec: FRAME_SEC,
    pitchMidi: createPitch(0.5),
    smoothedPitchMidi: createPitch(0),
    amplitude: createCurve(() => 0.1),
    sibilance: createCurve((note, timeSec) => (timeSec < note.startSec ? 1 : 0)),
    envelopesByNoteId: new Map(),
    isLikelyPolyphonic: false,
  };
}

function createFigures(recorded: Note[], edited = recorded, originals: Note[] = []): Figure[] {
  const clip = {
    boxes: createBoxes(edited),
    analysis: createVoiceAnalysis(recorded),
    polyphonic: false,
  };
  return [
    ...createBlobFigures(clip, createBoxes(originals), TUNING, SCENE_WINDOW),
    ...createVoiceFigures(clip, TUNING, SCENE_WINDOW),
  ];
}

/** Returns the extent of the first figure of `kind`. */
function measureFigure(figures: Figure[], kind: FigureKind) {
  const vertices = figures.find(figure => figure.kind === kind)?.polylines.flat() ?? [];
  const times = vertices.map(([timeSec]) => timeSec);
  const pitches = vertices.map(([, pitch]) => pitch);
  const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
  return {
    startSec: Math.min(...times),
    endSec: Math.max(...times),
    centre: (low + high) / 2,
    height: high - low,
  };
}

describe('a blob', () => {
  const notes = createMelody('C4');

  test('spans the edited time and is centred on the edited pitch', () => {
    const edited = applyNoteEdits(notes, FIRST_NOTE, { pitchOffsetCents: 200, lengthScale: 2 });

    expect(measureFigure(createFigures(notes, edited), 'blob')).toMatchObject({
      startSec: 1,
      endSec: 2,
      centre: expect.closeTo(62),
    });
  });

  test('is half as high at 12 dB less', () => {
    const quiet = applyNoteEdits(notes, FIRST_NOTE, { volumeDb: -12 });

    expect(measureFigure(createFigures(notes, quiet), 'blob').height).toBeCloseTo(
      measureFigure(createFigures(notes), 'blob').height / 2,
    );
  });

  test('is coloured by its distance from the scale', () => {
    const blobs = createFigures(createMelody([60.1, 62.2, 63.6])).filter(
      ({ kind }) => kind === 'blob',
    );

    expect(blobs.map(blob => blob.color)).toEqual(['accent', 'warning', 'danger']);
  });

  test('is only an outline, with no curve, when its note is muted', () => {
    const muted = applyNoteEdits(notes, FIRST_NOTE, { isMuted: true });

    expect(createFigures(notes, muted).map(figure => figure.kind)).toEqual(['mutedBlob']);
  });

  test('that a preview moves leaves its original behind', () => {
    const melody = createMelody([59.6, 62]);
    const tuned = applyNoteEdits(melody, FIRST_NOTE, { pitchOffsetCents: 40 });

    const figures = createFigures(melody, tuned, melody);

    expect(figures.filter(figure => figure.kind === 'original')).toHaveLength(1);
    expect(measureFigure(figures, 'original').centre).toBeCloseTo(59.6);
  });
});

test('the curve shows an edit of the vibrato', () => {
  const notes = createMelody('C4');
  const halved = applyNoteEdits(notes, FIRST_NOTE, { vibratoPct: 50 });

  expect(measureFigure(createFigures(notes), 'curve').height).toBeCloseTo(1, 1);
  expect(measureFigure(createFigures(notes, halved), 'curve').height).toBeCloseTo(0.5, 1);
});

test('hatching covers the sibilant and moves with its note, unstretched', () => {
  const notes = createMelody('C4').map(note => ({ ...note, leadInSec: 0.2 }));
  const edited = applyNoteEdits(notes, FIRST_NOTE, { timeOffsetSec: 0.5, lengthScale: 2 });

  expect(measureFigure(createFigures(notes, edited), 'hatching')).toMatchObject({
    startSec: expect.closeTo(1.32, 1),
    endSec: expect.closeTo(1.48, 1),
  });
});

test('a selected note has a curve joint with each connected neighbour', () => {
  const joints = findCurveJoints(createFigures(createMelody('C4 D4 E4 F4')), new Set(['n1']));

  expect(joints.map(([timeSec]) => timeSec)).toEqual([1.5, 2]);
});

describe('with 15,000 notes', () => {
  const notes = createMelody(Array.from({ length: 15000 }, (_, index) => 60 + 2 * (index % 3)));
  const boxes = notes.map(note => ({
    note,
    startSec: note.startSec,
    endSec: note.startSec + 0.5,
    pitch: note.detectedMidi,
  }));

  test('only the notes near the view get shapes, in a few layers', () => {
    const clip = { boxes, analysis: createVoiceAnalysis(notes), polyphonic: false };

    const figures = createBlobFigures(clip, [], TUNING, SCENE_WINDOW);

    expect(figures).toHaveLength(30);
    expect(groupFigures(figures, new Set(), SCENE_WINDOW)).toHaveLength(8);
  });

  test('the overview has at most one mark per position', () => {
    const [{ path }] = createOverviewPaths(boxes, { startSec: 0, endSec: 7501 }, TUNING, 360, 28);

    expect(path.split('M').length).toBeLessThan(3 * 182);
  });
});

describe('findSplitFraction', () => {
  const wholeNote = { ...createMelody('C4')[0], lengthSec: 2 };

  test('finds the step between two pitches that were detected as one note', () => {
    expect(
      findSplitFraction(wholeNote, createVoiceAnalysis(createMelody('C4 C4 C4 D4'))),
    ).toBeCloseTo(0.75);
  });

  test('halves a steady note', () => {
    expect(findSplitFraction(wholeNote, createVoiceAnalysis(createMelody('C4 C4 C4 C4')))).toBe(
      0.5,
    );
  });
});
