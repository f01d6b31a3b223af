import type { Chord, ChordQuality, ChordSegment } from '../model/musicalContext';
import { getPitchClass } from './pitch';
import { findFirstIndex } from './search';

/** Semitones above the root, in the order root, third or suspension, fifth, seventh. */
export const CHORD_INTERVALS: Record<ChordQuality, readonly number[]> = {
  major: [0, 4, 7],
  minor: [0, 3, 7],
  dominant7: [0, 4, 7, 10],
  major7: [0, 4, 7, 11],
  minor7: [0, 3, 7, 10],
  sus4: [0, 5, 7],
  sus2: [0, 2, 7],
  diminished: [0, 3, 6],
  augmented: [0, 4, 8],
};

export const CHORD_QUALITIES = Object.keys(CHORD_INTERVALS) as ChordQuality[];

/** Returns the chord's pitch classes in the order of `CHORD_INTERVALS`. */
export function getChordTones({ root, quality }: Chord): number[] {
  return CHORD_INTERVALS[quality].map(interval => getPitchClass(root + interval));
}

/** Returns the chord with these tones, root first. A seventh that no quality has is left out. */
export function findChordWithTones(tones: readonly number[]): Chord | undefined {
  const intervals = tones.map(tone => getPitchClass(tone - tones[0])).join();
  const quality = CHORD_QUALITIES.find(name => CHORD_INTERVALS[name].join() === intervals);
  if (quality) return { root: getPitchClass(tones[0]), quality };
  return tones.length > 3 ? findChordWithTones(tones.slice(0, 3)) : undefined;
}

export function isChordTone(pitch: number, { root, quality }: Chord): boolean {
  return CHORD_INTERVALS[quality].includes(getPitchClass(pitch - root));
}

export function areChordsEqual(left: Chord, right: Chord): boolean {
  return left.root === right.root && left.quality === right.quality;
}

/** `segments` must be in time order and must not overlap. */
export function findSegmentAt<Segment extends ChordSegment>(
  segments: readonly Segment[],
  timeSec: number,
): Segment | undefined {
  const segment = segments[findFirstIndex(segments, candidate => candidate.endSec > timeSec)];
  return segment?.startSec <= timeSec ? segment : undefined;
}
