import { clampNumber, type NumberRange } from '../../../model/limits';
import { snapToGrid, type GridContext } from '../../../music/grid';
import { snapPitchDrag, type PitchSnap } from '../../../music/snapping';
import type { Box } from './noteBoxes';
import { convertSecToX, type Point, type Viewport } from './viewport';

/** A selected note as plain data for the UI thread. */
export interface DragTarget extends Box {
  noteId: string;
  /** The pitch that the note's deviation is measured from. */
  targetPitch: number;
  isUnpitched: boolean;
  recordedLengthSec: number;
  snap: PitchSnap;
}

/** `start` and `end` move one edge. */
export type DragKind = 'pitch' | 'time' | 'start' | 'end';

export interface NoteDrag {
  kind: DragKind;
  target: DragTarget;
  /** Cents for a pitch drag, and seconds otherwise. */
  amount: number;
  isSnapped: boolean;
}

/** Maps a time `t` of the dragged notes to `timeScale * t + offsetSec`. */
export interface DragTransform {
  timeScale: number;
  offsetSec: number;
  semitones: number;
}

/** A handle reaches this far into a note, and at most a quarter of its width. */
const HANDLE_REACH = 12;
/** An edge this close to an eighth-note line, in points, lands on it. */
const GRID_SNAP_DISTANCE = 4;
const GRID_SNAP_DIVISION = 8;
/** Keeps an edge from crossing the other before the exact limits arrive from the JS thread. */
const MIN_LENGTH_RATIO = 0.05;

/** The first movement locks the axis. A sideways drag from a handle moves that edge. */
export function chooseDragKind(
  viewport: Viewport,
  box: Box,
  origin: Point,
  point: Point,
  hasHandles: boolean,
): DragKind {
  'worklet';
  if (Math.abs(point.y - origin.y) >= Math.abs(point.x - origin.x)) return 'pitch';
  if (!hasHandles) return 'time';
  const left = convertSecToX(viewport, box.startSec);
  const right = convertSecToX(viewport, box.endSec);
  const reach = Math.min(HANDLE_REACH, (right - left) / 4);
  if (origin.x < left + reach) return 'start';
  return origin.x > right - reach ? 'end' : 'time';
}

/** Returns `drag` with the amount for a finger that is `translation` points from where it landed. */
export function updateDrag(
  drag: NoteDrag,
  translation: Point,
  viewport: Viewport,
  grid: GridContext,
  limits: NumberRange,
): NoteDrag {
  'worklet';
  const { kind, target } = drag;
  let isSnapped = target.snap.mode !== 'free';
  let amount: number;
  if (kind === 'pitch') {
    amount = snapPitchDrag(target.pitch, (-100 * translation.y) / viewport.rowHeight, target.snap);
  } else {
    const edgeSec = kind === 'end' ? target.endSec : target.startSec;
    const draggedSec = edgeSec + translation.x / viewport.pointsPerSec;
    const lineSec = snapToGrid(draggedSec, grid, GRID_SNAP_DIVISION);
    isSnapped &&= Math.abs(lineSec - draggedSec) * viewport.pointsPerSec <= GRID_SNAP_DISTANCE;
    amount = (isSnapped ? lineSec : draggedSec) - edgeSec;
  }
  return { kind, target, isSnapped, amount: clampNumber(amount, limits.min, limits.max) };
}

export function getDragTransform(drag: NoteDrag | null): DragTransform {
  'worklet';
  if (!drag) return { timeScale: 1, offsetSec: 0, semitones: 0 };
  const { kind, target, amount } = drag;
  if (kind === 'pitch') return { timeScale: 1, offsetSec: 0, semitones: amount / 100 };
  if (kind === 'time') return { timeScale: 1, offsetSec: amount, semitones: 0 };
  const growthSec = kind === 'end' ? amount : -amount;
  const timeScale = Math.max(1 + growthSec / (target.endSec - target.startSec), MIN_LENGTH_RATIO);
  const fixedSec = kind === 'end' ? target.startSec : target.endSec;
  return { timeScale, offsetSec: fixedSec * (1 - timeScale), semitones: 0 };
}

export function transformBox(box: Box, { timeScale, offsetSec, semitones }: DragTransform): Box {
  'worklet';
  return {
    startSec: timeScale * box.startSec + offsetSec,
    endSec: timeScale * box.endSec + offsetSec,
    pitch: box.pitch + semitones,
  };
}

function formatSignedInteger(value: number): string {
  'worklet';
  const rounded = Math.round(value);
  if (rounded === 0) return '0';
  return `${rounded > 0 ? '+' : '−'}${Math.abs(rounded)}`;
}

/** Returns the text above a selected note: the value that `drag` changes, or else its pitch. */
export function formatBubble(
  target: DragTarget,
  drag: NoteDrag | null,
  pitchNames: readonly string[],
): string {
  'worklet';
  const { startSec, endSec, pitch } = transformBox(target, getDragTransform(drag));
  if (drag?.kind === 'time') return `${formatSignedInteger(1000 * drag.amount)} ms`;
  if (drag && drag.kind !== 'pitch') {
    return `${Math.round((100 * (endSec - startSec)) / target.recordedLengthSec)}%`;
  }
  if (target.isUnpitched) return '';
  const targetPitch = pitch === target.pitch ? target.targetPitch : Math.round(pitch);
  const cents = formatSignedInteger(100 * (pitch - targetPitch));
  const name = pitchNames[targetPitch] ?? '';
  return cents === '0' ? name : `${name} ${cents}¢`;
}
