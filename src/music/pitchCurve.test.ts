import { createNote } from '../../test/support/builders';
import type { Analysis } from '../model/analysis';
import type { Note } from '../model/note';
import { computeEditedPitch, createControlPoints } from './pitchCurve';

const FRAME_SEC = 0.005;
const FRAME_COUNT = 600;

/** `getSmoothed` returns 0 where the audio is unvoiced. */
function createCurves(getSmoothed: (sec: number) => number, vibratoSemitones = 0): Analysis {
  const smoothedPitchMidi = Float32Array.from({ length: FRAME_COUNT }, (_, frame) =>
    getSmoothed(frame * FRAME_SEC),
  );
  return {
    notes: [],
    frameSec: FRAME_SEC,
    pitchMidi: smoothedPitchMidi.map(midi => (midi > 0 ? midi + vibratoSemitones : 0)),
    smoothedPitchMidi,
    amplitude: new Float32Array(FRAME_COUNT),
    sibilance: new Float32Array(FRAME_COUNT),
    envelopesByNoteId: new Map(),
    isLikelyPolyphonic: false,
  };
}

function getEditedPitchAt(notes: Note[], analysis: Analysis, sec: number): number {
  const frame = Math.round(sec / FRAME_SEC);
  return computeEditedPitch(createControlPoints(notes, false), analysis, frame, frame + 1)[0];
}

describe('a note that is 0.2 semitones of drift and 0.4 of vibrato above its centre', () => {
  const analysis = createCurves(() => 60.2, 0.4);

  test.each<[Partial<Note>, number]>([
    [{}, 60.6],
    [{ pitchOffsetCents: 150 }, 62.1],
    [{ driftPct: 0 }, 60.4],
    [{ driftPct: 200 }, 60.8],
    [{ vibratoPct: 0 }, 60.2],
    [{ vibratoPct: 200 }, 61],
    [{ detectedMidi: 72, octaveCorrection: 1 }, 72.6],
    [{ detectedMidi: 72, octaveCorrection: 1, driftPct: 0 }, 72.4],
  ])('with %j shows %d', (edits, expectedMidi) => {
    expect(getEditedPitchAt([createNote(edits)], analysis, 1.25)).toBeCloseTo(expectedMidi, 4);
  });
});

test('a voiced lead-in and tail follow the edit of their note', () => {
  const notes = [createNote({ leadInSec: 0.1, tailSec: 0.1, pitchOffsetCents: 100 })];
  const analysis = createCurves(() => 60);

  expect(getEditedPitchAt(notes, analysis, 0.9)).toBeCloseTo(61);
  expect(getEditedPitchAt(notes, analysis, 1.6)).toBeCloseTo(61);
});

test('unvoiced frames and frames outside the analysis are 0', () => {
  const points = createControlPoints([createNote({ pitchOffsetCents: 100 })], false);
  const analysis = createCurves(sec => (sec === 0 ? 0 : 60));

  expect([...computeEditedPitch(points, analysis, -1, 2)]).toEqual([0, 0, 60]);
  expect([...computeEditedPitch(points, analysis, FRAME_COUNT - 1, FRAME_COUNT + 1)]).toEqual([
    60, 0,
  ]);
});

describe('a sung glide of 80 ms from 60 to 64', () => {
  const analysis = createCurves(sec => 60 + 4 * Math.min(Math.max((sec - 1.46) / 0.08, 0), 1));
  const createPair = (edits: Partial<Note>) => [
    createNote(),
    createNote({ startSec: 1.5, detectedMidi: 64, ...edits }),
  ];

  test('carries half of an offset at the boundary', () => {
    expect(getEditedPitchAt(createPair({ pitchOffsetCents: 200 }), analysis, 1.5)).toBeCloseTo(63);
  });

  test.each([
    [50, 0.16],
    [100, 0.08],
    [400, 0.02],
  ])('at a transition speed of %d%% lasts %d s', (transitionSpeedPct, expectedSec) => {
    const points = createControlPoints(createPair({ transitionSpeedPct }), false);

    const glide = computeEditedPitch(points, analysis, 0, FRAME_COUNT).filter(
      midi => midi > 60.01 && midi < 63.99,
    );

    expect((glide.length + 1) * FRAME_SEC).toBeCloseTo(expectedSec, 3);
  });
});
