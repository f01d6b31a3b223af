import { createNote } from '../../../test/support/builders';
import type { Note } from '../../model/note';
import { createVoiceEdits } from './voiceEdits';

const roundValue = (value: number) => Math.round(value * 1000) / 1000;

function unpackEdits(notes: Note[], silencesGaps = false) {
  const edits = createVoiceEdits(notes, silencesGaps);
  const [pitchLength, ...points] = [...new Float64Array(edits.controlPoints)].map(roundValue);
  return {
    anchors: [...new Float64Array(edits.timeAnchors)].map(roundValue),
    pitch: points.slice(0, pitchLength),
    gain: points.slice(pitchLength),
  };
}

/** Returns the gain and the sibilant gain of the last point before `sec`. */
function findGains(gainPoints: number[], sec: number): number[] {
  let offset = 0;
  while (gainPoints[offset + 3] <= sec) offset += 3;
  return gainPoints.slice(offset + 1, offset + 3);
}

test('unedited notes compile to one neutral point per curve', () => {
  expect(unpackEdits([createNote(), createNote({ startSec: 1.5 })])).toEqual({
    anchors: [],
    pitch: [-1, 0, 0, 0, 0],
    gain: [-1, 1, 1],
  });
});

test('an octave correction and an unpitched mark change nothing for the engine', () => {
  const repaired = createNote({
    detectedMidi: 72,
    octaveCorrection: 1,
    isUnpitched: true,
    driftPct: 50,
  });

  expect(unpackEdits([repaired])).toEqual(unpackEdits([createNote({ driftPct: 50 })]));
});

test('the anchors list every source time before every output time', () => {
  const { anchors } = unpackEdits([createNote({ lengthScale: 2 })]);

  expect(anchors).toEqual([1, 1.5, 1.625, 2.375, 1, 2, 2.125, 2.375]);
});

test('a pitch point holds the bias, the drift and vibrato changes and the formant shift', () => {
  const note = createNote({
    pitchOffsetCents: 100,
    driftPct: 50,
    vibratoPct: 200,
    formantCents: 30,
  });

  expect(unpackEdits([note]).pitch.slice(10, 15)).toEqual([1, 31, -0.5, 1, 30]);
});

test('volume and sibilant level cover the lead-in and end with the tail', () => {
  const { gain } = unpackEdits([
    createNote({ leadInSec: 0.1, tailSec: 0.1, volumeDb: -20, sibilantDb: 6 }),
  ]);

  expect(findGains(gain, 0.9)).toEqual([0.1, 1.995]);
  expect(findGains(gain, 1.62)).toEqual([1, 1]);
});

test('with silencesGaps only the unmuted notes sound', () => {
  const notes = [createNote(), createNote({ startSec: 1.5, isMuted: true })];

  const { gain } = unpackEdits(notes, true);

  expect([0.5, 1.2, 1.7, 2.5].map(sec => findGains(gain, sec)[0])).toEqual([0, 1, 0, 0]);
});
