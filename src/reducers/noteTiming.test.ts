import fc from 'fast-check';
import { createNote } from '../../test/support/builders';
import { createMelody, createNoteClip, PROPERTY_OPTIONS } from '../../test/support/music';
import { isNoteEdited, type Note } from '../model/note';
import { getNoteIds, placeClipNotes } from '../music/noteRanges';
import { resetNotes } from './noteReset';
import { moveNotes, quantizeNotes, resizeNotes, scaleNoteLengths } from './noteTiming';

const clip = createNoteClip(false);
const grid = { bpm: 120, gridOffsetSec: 0, beatsPerBar: 4, beatUnit: 4 };
const legato = createMelody('C D E F');
const second = new Set(['n1']);

/** Returns each note's start and end as the time map plays them, rounded to milliseconds. */
function getRanges(notes: Note[], ofClip = clip) {
  return placeClipNotes(notes, ofClip).map(({ startSec, endSec }) =>
    [startSec, endSec].map(sec => Math.round(sec * 1000) / 1000),
  );
}

function createNotes(ranges: number[][]) {
  return ranges.map(([startSec, endSec], index) =>
    createNote({ id: `n${index}`, startSec, lengthSec: endSec - startSec }),
  );
}

function quantizeAll(notes: Note[], strengthPct = 100, ofClip = clip) {
  return quantizeNotes(notes, getNoteIds(notes), { division: 4, strengthPct }, ofClip, grid);
}

describe('moveNotes', () => {
  test('connected neighbours absorb the move and later notes stay', () => {
    expect(getRanges(moveNotes(legato, second, 0.1, clip))).toEqual([
      [1, 1.6],
      [1.6, 2.1],
      [2.1, 2.5],
      [2.5, 3],
    ]);
  });

  test('stops when a neighbour has a quarter of its length left', () => {
    expect(getRanges(moveNotes(legato, second, 5, clip))[2]).toEqual([2.375, 2.5]);
  });

  test('moving back leaves no edit', () => {
    const moved = moveNotes(moveNotes(legato, second, 0.1, clip), second, -0.1, clip);

    expect(moved.filter(isNoteEdited)).toEqual([]);
  });

  test('stops at the start of a trimmed clip', () => {
    const trimmed = { ...clip, inSec: 0.8 };

    expect(getRanges(moveNotes(legato, getNoteIds(legato), -5, trimmed))[0]).toEqual([0.8, 1.3]);
  });

  test('moves a note after a lengthened one by the full amount', () => {
    const lengthened = resizeNotes(legato, new Set(['n0']), 'end', 0.2, clip);

    expect(getRanges(moveNotes(lengthened, second, -0.1, clip))[1]).toEqual([1.6, 1.9]);
  });

  test('a polyphonic note passes its neighbours', () => {
    const chordClip = createNoteClip(true);

    const moved = moveNotes(legato, second, 2, chordClip);

    expect(getRanges(moved, chordClip)).toEqual([
      [1, 1.5],
      [2, 2.5],
      [2.5, 3],
      [3.5, 4],
    ]);
  });
});

describe('resizing', () => {
  test('the start handle keeps the end', () => {
    expect(getRanges(resizeNotes(legato, second, 'start', -0.2, clip)).slice(0, 3)).toEqual([
      [1, 1.3],
      [1.3, 2],
      [2, 2.5],
    ]);
  });

  test('a note grows to four times its length at most', () => {
    expect(resizeNotes([legato[1]], second, 'end', 9, clip)[0].lengthScale).toBe(4);
  });

  test('scaleNoteLengths stores the length that there is room for', () => {
    expect(scaleNoteLengths(legato, second, 4, clip)[1].lengthScale).toBeCloseTo(1.75);
  });
});

describe('quantizeNotes', () => {
  test('at 50% strength moves the onset halfway to the grid', () => {
    expect(quantizeAll([createNote({ startSec: 1.1 })], 50)[0].timeOffsetSec).toBeCloseTo(-0.05);
  });

  test('puts the vowel on the beat and the consonant before it', () => {
    expect(getRanges(quantizeAll([createNote({ startSec: 1.1, leadInSec: 0.1 })]))).toEqual([
      [1, 1.5],
    ]);
  });

  test('uses project time', () => {
    const movedClip = { ...clip, startSec: 0.2 };

    expect(quantizeAll([createNote()], 100, movedClip)[0].timeOffsetSec).toBeCloseTo(-0.2);
  });

  test('keeps a legato phrase connected, and a note that is on the beat stays there', () => {
    const notes = createNotes([
      [0.9, 1.5],
      [1.5, 2.1],
      [2.1, 2.4],
      [2.4, 2.9],
    ]);

    expect(getRanges(quantizeAll(notes))).toEqual([
      [1, 1.5],
      [1.5, 2],
      [2, 2.5],
      [2.5, 3],
    ]);
  });

  test('moves only the nearer of two notes that share a grid line', () => {
    const notes = createNotes([
      [0.8, 1.05],
      [1.05, 1.5],
    ]);

    expect(getRanges(quantizeAll(notes))).toEqual([
      [0.8, 1],
      [1, 1.45],
    ]);
  });

  test('moves every note of a chord', () => {
    const chord = createNotes([
      [1.05, 2],
      [1.08, 2],
    ]);
    const chordClip = createNoteClip(true);

    const ranges = getRanges(quantizeAll(chord, 100, chordClip), chordClip);

    expect(ranges.map(([startSec]) => startSec)).toEqual([1, 1]);
  });

  test('never moves a note before the clip start', () => {
    const trimmed = { ...clip, startSec: 1.05, inSec: 1.05 };

    expect(getRanges(quantizeAll([createNote({ startSec: 1.1 })], 100, trimmed))[0][0]).toBe(1.05);
  });
});

test('resetNotes returns one quantized note to where it was sung', () => {
  const quantized = quantizeAll(
    createNotes([
      [0.9, 1.6],
      [1.6, 2.1],
      [2.1, 2.4],
    ]),
  );

  expect(getRanges(resetNotes(quantized, second, clip))).toEqual([
    [1, 1.6],
    [1.6, 2.1],
    [2.1, 2.3],
  ]);
});

describe('after any sequence of timing edits', () => {
  const take = fc
    .array(fc.tuple(fc.constantFrom(0, 0, 0.02, 0.1, 0.6), fc.integer({ min: 8, max: 90 })), {
      minLength: 2,
      maxLength: 6,
    })
    .map(parts => {
      let endSec = 0.3;
      return createNotes(
        parts.map(([gapSec, lengthCs]) => [endSec + gapSec, (endSec += gapSec + lengthCs / 100)]),
      );
    });
  const edits = fc.array(
    fc.record({
      kind: fc.constantFrom('move', 'start', 'end', 'quantize'),
      noteIds: fc.uniqueArray(fc.nat(5).map(index => `n${index}`)).map(ids => new Set(ids)),
      deltaSec: fc.integer({ min: -100, max: 100 }).map(centiseconds => centiseconds / 100),
    }),
    { maxLength: 5 },
  );
  const editedTake = fc.tuple(take, edits).map(([notes, steps]) =>
    steps.reduce((current, { kind, noteIds, deltaSec }) => {
      if (kind === 'move') return moveNotes(current, noteIds, deltaSec, clip);
      if (kind !== 'quantize') return resizeNotes(current, noteIds, kind, deltaSec, clip);
      return quantizeNotes(current, noteIds, { division: 8, strengthPct: 100 }, clip, grid);
    }, notes),
  );

  test('the time map plays each edited note at its stored offset and length', () => {
    const property = fc.property(editedTake, notes => {
      const placedNotes = placeClipNotes(notes, clip).filter(placed => isNoteEdited(placed.note));
      for (const { note, startSec, endSec } of placedNotes) {
        expect(startSec).toBeCloseTo(note.startSec + note.timeOffsetSec, 5);
        expect(endSec - startSec).toBeCloseTo(note.lengthSec * note.lengthScale, 5);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('no note overlaps the previous one or starts before the clip', () => {
    const property = fc.property(editedTake, notes => {
      const edges = getRanges(notes).flat();
      expect(edges).toEqual([...edges].sort((left, right) => left - right));
      expect(edges[0]).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
