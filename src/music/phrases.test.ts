import { createNote } from '../../test/support/builders';
import { createMelody, createNoteClip } from '../../test/support/music';
import { listClipNotes, placeClipNotes } from './noteRanges';
import { findPhraseAt, findPhrases } from './phrases';
import { selectPhrases } from './selection';

const clip = createNoteClip(false);
const notes = [
  createNote({ id: 'a', startSec: 1, leadInSec: 0.1 }),
  createNote({ id: 'b', startSec: 1.6, tailSec: 0.1 }),
  createNote({ id: 'c', startSec: 3 }),
];
const phrases = findPhrases(placeClipNotes(notes, clip));

test('a breath ends a phrase, which includes its consonants', () => {
  expect(phrases.map(({ startSec, endSec }) => [startSec, endSec])).toEqual([
    [0.9, 2.2],
    [3, 3.5],
  ]);
});

test('music without rests is divided into phrases of 5 to 10.5 seconds', () => {
  const legato = createMelody(new Array(100).fill(60));

  const lengthsSec = findPhrases(placeClipNotes(legato, clip)).map(p => p.endSec - p.startSec);

  expect(Math.min(...lengthsSec)).toBeGreaterThanOrEqual(5);
  expect(Math.max(...lengthsSec)).toBeLessThanOrEqual(10.5);
});

test('findPhraseAt returns the next phrase during a rest', () => {
  expect(findPhraseAt(phrases, 2.5)).toBe(phrases[1]);
});

test('selectPhrases extends a note to its phrase', () => {
  expect([...selectPhrases(phrases, new Set(['b']))]).toEqual(['a', 'b']);
});

test('a trimmed clip shows only the notes that sound within it', () => {
  const shown = listClipNotes(notes, { ...clip, inSec: 1.55, outSec: 2.5 });

  expect(shown.map(note => note.id)).toEqual(['b']);
});
