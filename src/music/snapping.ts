import type { Chord, Key } from '../model/musicalContext';
import { CHORD_INTERVALS } from './chords';
import { findNearestPitch } from './pitch';
import { SCALE_INTERVALS } from './scales';

export const SNAP_MODES = ['semitone', 'scale', 'chord', 'free'] as const;
export type SnapMode = (typeof SNAP_MODES)[number];

/** Plain data, so that a gesture worklet can capture it. */
export interface PitchSnap {
  mode: SnapMode;
  root: number;
  intervals: readonly number[];
}

/** Chord snap falls back to the scale where no `chord` sounds. */
export function createPitchSnap(mode: SnapMode, key: Key, chord?: Chord): PitchSnap {
  return mode === 'chord' && chord
    ? { mode, root: chord.root, intervals: CHORD_INTERVALS[chord.quality] }
    : { mode, root: key.tonic, intervals: SCALE_INTERVALS[key.scale] };
}

/**
 * Returns the cents to add to a note at `pitch` that is dragged by `dragCents`. Semitone snap is
 * relative and keeps the note's deviation; Scale and Chord snap land exactly on a pitch.
 */
export function snapPitchDrag(pitch: number, dragCents: number, snap: PitchSnap): number {
  'worklet';
  if (snap.mode === 'free') return Math.round(dragCents);
  if (snap.mode === 'semitone') return 100 * Math.round(dragCents / 100);
  return 100 * (findNearestPitch(pitch + dragCents / 100, snap.root, snap.intervals) - pitch);
}
