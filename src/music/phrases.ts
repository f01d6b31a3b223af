import type { TimeRange } from '@pitchloom/audio-engine';
import type { Note } from '../model/note';
import type { PlacedNote } from './noteRanges';

/** A quick breath takes about this long. */
const PHRASE_REST_SEC = 0.3;
/** Music without rests is divided, so that a phrase still fits a phone's screen and a loop. */
const MAX_PHRASE_SEC = 10;

/** Asset time after the edits, from the first lead-in to the last tail. */
export interface Phrase extends TimeRange {
  notes: Note[];
}

/** Returns the silence before each note, which is negative while an earlier note still sounds. */
function measureRests(placedNotes: readonly PlacedNote[]): number[] {
  let latestEndSec = -Infinity;
  return placedNotes.map(({ startSec, endSec }) => {
    const restSec = startSec - latestEndSec;
    latestEndSec = Math.max(latestEndSec, endSec);
    return restSec;
  });
}

/** A phrase ends at a rest, or else at the widest gap in the second half of its maximum length. */
function findPhraseEndIndex(
  placedNotes: readonly PlacedNote[],
  restsSec: readonly number[],
  firstIndex: number,
): number {
  let cutIndex: number | undefined;
  for (let index = firstIndex + 1; index < placedNotes.length; index++) {
    if (restsSec[index] >= PHRASE_REST_SEC) return index;
    const elapsedSec = placedNotes[index].startSec - placedNotes[firstIndex].startSec;
    if (elapsedSec > MAX_PHRASE_SEC) return cutIndex ?? index;
    const isWidest = cutIndex === undefined || restsSec[index] > restsSec[cutIndex];
    if (elapsedSec >= MAX_PHRASE_SEC / 2 && isWidest) cutIndex = index;
  }
  return placedNotes.length;
}

/** Returns the range that holds the notes with their lead-ins and tails. */
export function getSoundingRange(placedNotes: readonly PlacedNote[]): TimeRange {
  const range = { startSec: Infinity, endSec: -Infinity };
  for (const { note, startSec, endSec } of placedNotes) {
    range.startSec = Math.min(range.startSec, startSec - note.leadInSec);
    range.endSec = Math.max(range.endSec, endSec + note.tailSec);
  }
  return range;
}

export function findPhrases(placedNotes: readonly PlacedNote[]): Phrase[] {
  const restsSec = measureRests(placedNotes);
  const phrases: Phrase[] = [];
  for (let firstIndex = 0; firstIndex < placedNotes.length;) {
    const endIndex = findPhraseEndIndex(placedNotes, restsSec, firstIndex);
    const members = placedNotes.slice(firstIndex, endIndex);
    phrases.push({ ...getSoundingRange(members), notes: members.map(placed => placed.note) });
    firstIndex = endIndex;
  }
  return phrases;
}

/** Returns the phrase at `timeSec`, or else the next one, or else the last one. */
export function findPhraseAt(phrases: readonly Phrase[], timeSec: number): Phrase | undefined {
  return phrases.find(phrase => phrase.endSec > timeSec) ?? phrases[phrases.length - 1];
}
