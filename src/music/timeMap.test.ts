import fc from 'fast-check';
import { createNote } from '../../test/support/builders';
import type { Note } from '../model/note';
import { areNotesConnected, getLeadInStartSec, getTailEndSec } from './noteBounds';
import { createTimeMap, mapSourceToOutputSec } from './timeMap';

/** Notes of 0.5 s that start at 1 s and every `spacingSec` after. */
function createNotes(spacingSec: number, edits: Partial<Note>[]): Note[] {
  return edits.map((edit, index) => createNote({ startSec: 1 + index * spacingSec, ...edit }));
}

/** Returns each note's output start and end, rounded to a millisecond. */
function listOutputRanges(notes: Note[]): number[][] {
  const map = createTimeMap(notes);
  return notes.map(note => {
    const sourceRange = [note.startSec, note.startSec + note.lengthSec];
    return sourceRange.map(sec => Math.round(mapSourceToOutputSec(map, sec) * 1000) / 1000);
  });
}

describe('createTimeMap', () => {
  test('has no anchors without timing edits', () => {
    expect(createTimeMap(createNotes(1, [{ pitchOffsetCents: 100 }, {}])).sourceSec).toEqual([]);
  });

  test('lets silence absorb a move', () => {
    const notes = createNotes(1, [{}, { timeOffsetSec: 0.2 }, {}]);

    expect(listOutputRanges(notes)).toEqual([
      [1, 1.5],
      [2.2, 2.7],
      [3, 3.5],
    ]);
  });

  test('shortens the next note once the silence is used up', () => {
    const notes = createNotes(1, [{ timeOffsetSec: 0.6 }, {}]);

    expect(listOutputRanges(notes)).toEqual([
      [1.6, 2.1],
      [2.11, 2.5],
    ]);
  });

  test('lets connected neighbours absorb a move', () => {
    const notes = createNotes(0.5, [{}, { timeOffsetSec: 0.1 }, {}, {}]);

    expect(listOutputRanges(notes)).toEqual([
      [1, 1.6],
      [1.6, 2.1],
      [2.1, 2.5],
      [2.5, 3],
    ]);
  });

  test('stops a move when a neighbour reaches a quarter of its length', () => {
    const notes = createNotes(0.5, [{}, { timeOffsetSec: 5 }, {}]);

    expect(listOutputRanges(notes)).toEqual([
      [1, 1.875],
      [1.875, 2.375],
      [2.375, 2.5],
    ]);
  });

  test('keeps the lengths of a group of notes whose move is stopped', () => {
    const notes = createNotes(0.5, [{ timeOffsetSec: 5 }, { timeOffsetSec: 5 }, {}]);

    expect(listOutputRanges(notes)).toEqual([
      [1.375, 1.875],
      [1.875, 2.375],
      [2.375, 2.5],
    ]);
  });

  test('stops an earlier move at the limit of the previous note', () => {
    const notes = createNotes(0.5, [{}, { timeOffsetSec: -5 }, {}]);

    expect(listOutputRanges(notes)).toEqual([
      [1, 1.125],
      [1.125, 1.625],
      [1.625, 2.5],
    ]);
  });

  test('stops a move before the lead-in would pass the start of the audio', () => {
    const notes = [createNote({ leadInSec: 0.2, timeOffsetSec: -5 })];

    expect(listOutputRanges(notes)).toEqual([[0.21, 0.71]]);
  });

  test('delays a note that starts with the audio', () => {
    expect(listOutputRanges([createNote({ startSec: 0, timeOffsetSec: 0.3 })])).toEqual([
      [0.3, 0.8],
    ]);
  });

  test('keeps the start of a lengthened note', () => {
    const notes = createNotes(0.5, [{ lengthScale: 1.5 }, {}]);

    expect(listOutputRanges(notes)).toEqual([
      [1, 1.75],
      [1.75, 2],
    ]);
  });

  test('holds the moved onsets of connected notes', () => {
    const notes = createNotes(0.5, [{ timeOffsetSec: 0.05 }, { timeOffsetSec: -0.04 }]);

    expect(listOutputRanges(notes)).toEqual([
      [1.05, 1.46],
      [1.46, 1.96],
    ]);
  });

  test('returns to the identity after the last note', () => {
    const map = createTimeMap([createNote({ timeOffsetSec: 0.3 })]);

    expect(mapSourceToOutputSec(map, 5)).toBe(5);
  });
});

const millisecondsArbitrary = (min: number, max: number) =>
  fc.integer({ min, max }).map(milliseconds => milliseconds / 1000);
const optionalSecArbitrary = (min: number, max: number) =>
  fc.oneof(fc.constant(0), millisecondsArbitrary(min, max));

const notesArbitrary = fc
  .array(
    fc.record({
      gapSec: optionalSecArbitrary(0, 600),
      leadInSec: optionalSecArbitrary(0, 200),
      lengthSec: millisecondsArbitrary(40, 1500),
      tailSec: optionalSecArbitrary(0, 200),
      timeOffsetSec: optionalSecArbitrary(-2000, 2000),
      lengthScale: fc.oneof(fc.constant(1), millisecondsArbitrary(250, 4000)),
    }),
    { minLength: 1, maxLength: 8 },
  )
  .map(records => {
    let endSec = 0;
    return records.map(({ gapSec, ...fields }) => {
      const note = createNote({ ...fields, startSec: endSec + gapSec + fields.leadInSec });
      endSec = getTailEndSec(note);
      return note;
    });
  });

const TOLERANCE_SEC = 1e-7;

function checkEveryMap(check: (notes: Note[], mapSec: (sec: number) => number) => void) {
  const property = fc.property(notesArbitrary, notes => {
    const map = createTimeMap(notes);
    check(notes, sec => mapSourceToOutputSec(map, sec));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

describe('every time map', () => {
  test('is invertible', () => {
    checkEveryMap((notes, mapSec) => {
      const map = createTimeMap(notes);
      const inverseMap = { sourceSec: map.outputSec, outputSec: map.sourceSec };
      for (const sec of [...map.sourceSec, ...notes.map(note => note.startSec + 0.02)]) {
        expect(mapSourceToOutputSec(inverseMap, mapSec(sec))).toBeCloseTo(sec, 6);
      }
    });
  });

  test('keeps each length between a quarter and four times', () => {
    checkEveryMap((notes, mapSec) => {
      for (const { startSec, lengthSec } of notes) {
        const outputLengthSec = mapSec(startSec + lengthSec) - mapSec(startSec);
        expect(outputLengthSec).toBeGreaterThan(lengthSec / 4 - TOLERANCE_SEC);
        expect(outputLengthSec).toBeLessThan(lengthSec * 4 + TOLERANCE_SEC);
      }
    });
  });

  test('never stretches a lead-in or a tail', () => {
    checkEveryMap((notes, mapSec) => {
      for (const note of notes) {
        const endSec = note.startSec + note.lengthSec;
        expect(mapSec(note.startSec) - mapSec(getLeadInStartSec(note))).toBeCloseTo(
          note.leadInSec,
          6,
        );
        expect(mapSec(getTailEndSec(note)) - mapSec(endSec)).toBeCloseTo(note.tailSec, 6);
      }
    });
  });

  test('keeps connected notes connected and the others apart', () => {
    checkEveryMap((notes, mapSec) => {
      notes.slice(1).forEach((next, index) => {
        const gapSec = mapSec(getLeadInStartSec(next)) - mapSec(getTailEndSec(notes[index]));
        const isConnected = areNotesConnected(notes[index], next);
        expect(gapSec).toBeGreaterThan(isConnected ? -TOLERANCE_SEC : 0.009);
        expect(gapSec).toBeLessThan(isConnected ? 0.03 + TOLERANCE_SEC : Infinity);
      });
    });
  });

  test('moves nothing before the start of the audio', () => {
    checkEveryMap((notes, mapSec) => {
      expect(mapSec(getLeadInStartSec(notes[0]))).toBeGreaterThan(-TOLERANCE_SEC);
    });
  });

  test('leaves a note alone when neither it nor a neighbour is edited', () => {
    const isEdited = (note: Note) => note.timeOffsetSec !== 0 || note.lengthScale !== 1;
    checkEveryMap((notes, mapSec) => {
      notes.forEach(({ startSec, lengthSec }, index) => {
        if (notes.slice(Math.max(index - 1, 0), index + 2).some(isEdited)) return;
        expect(mapSec(startSec)).toBeCloseTo(startSec, 6);
        expect(mapSec(startSec + lengthSec)).toBeCloseTo(startSec + lengthSec, 6);
      });
    });
  });
});
