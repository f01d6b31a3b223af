import type { Analysis } from '../../../model/analysis';
import type { Note } from '../../../model/note';
import {
  getDeviationCents,
  getIntonationLevel,
  type IntonationLevel,
  type TuningContext,
} from '../../../music/intonation';
import { getReferenceSemitones, isSoundingPitch } from '../../../music/pitch';
import { createControlPoints } from '../../../music/pitchCurve';
import type { ColorName } from '../../../theme/themes';
import { listInRange, type NoteBox } from './noteBoxes';
import { createCurve, createHatching, createOutline, type Polyline } from './noteShapes';
import type { SceneWindow } from './sceneWindow';

/** In drawing order. */
export const FIGURE_KINDS = [
  'otherTrack',
  'previewVoice',
  'mutedBlob',
  'blob',
  'hatching',
  'original',
  'curve',
] as const;
export type FigureKind = (typeof FIGURE_KINDS)[number];

/** One drawn part of a note. */
export interface Figure {
  kind: FigureKind;
  color: ColorName;
  polylines: Polyline[];
  /** Set for the open clip's notes, which can be selected and dragged. */
  noteId?: string;
}

export interface DrawnClip {
  boxes: readonly NoteBox[];
  analysis: Analysis;
  polyphonic: boolean;
}

export interface OtherClip extends DrawnClip {
  clipId: string;
  color: ColorName;
  /** True for a harmony voice that the open panel has not added yet. */
  isPreview: boolean;
}

const INTONATION_COLORS: Record<IntonationLevel, ColorName> = {
  inTune: 'accent',
  slightlyOff: 'warning',
  farOff: 'danger',
};

/** Distances between vertices and between hatch strokes, in points at the window's greatest zoom. */
const OUTLINE_STEP = 4;
const CURVE_STEP = 1.5;
const HATCH_SPACING = 4.5;
/** A preview that moves a note by less than these shows no dashed original. */
const MIN_MOVE_SEMITONES = 0.08;
const MIN_MOVE_SEC = 0.008;

export function getNoteColor(note: Note, tuning: TuningContext): ColorName {
  if (!isSoundingPitch(note)) return 'textSecondary';
  return INTONATION_COLORS[getIntonationLevel(getDeviationCents(note, tuning))];
}

function createOutlines(box: NoteBox, clip: DrawnClip, sceneWindow: SceneWindow): Polyline[] {
  return [
    createOutline(box, clip.analysis, clip.polyphonic, OUTLINE_STEP * sceneWindow.secPerPoint),
  ];
}

function hasMoved(box: NoteBox, original: NoteBox): boolean {
  return (
    Math.abs(box.pitch - original.pitch) > MIN_MOVE_SEMITONES ||
    Math.abs(box.startSec - original.startSec) > MIN_MOVE_SEC ||
    Math.abs(box.endSec - original.endSec) > MIN_MOVE_SEC
  );
}

/** Returns the blobs of the open clip, and a dashed outline where one has left `originalBoxes`. */
export function createBlobFigures(
  clip: DrawnClip,
  originalBoxes: readonly NoteBox[],
  tuning: TuningContext,
  sceneWindow: SceneWindow,
): Figure[] {
  const originalsById = new Map(
    listInRange(originalBoxes, sceneWindow).map(box => [box.note.id, box]),
  );
  return listInRange(clip.boxes, sceneWindow).flatMap(box => {
    const { note } = box;
    const original = originalsById.get(note.id) ?? box;
    const isRevoiced = clip.polyphonic && Math.abs(box.pitch - original.pitch) > 0.5;
    const blob: Figure = {
      kind: note.isMuted ? 'mutedBlob' : 'blob',
      color: isRevoiced ? 'violet' : getNoteColor(note, tuning),
      polylines: createOutlines(box, clip, sceneWindow),
      noteId: note.id,
    };
    if (!hasMoved(box, original)) return [blob];
    const polylines = createOutlines(original, clip, sceneWindow);
    return [blob, { kind: 'original', color: 'textSecondary', polylines }];
  });
}

/** Returns the pitch curves and hatched sibilants of a sung clip, in note order. */
export function createVoiceFigures(
  { boxes: allBoxes, analysis }: DrawnClip,
  tuning: TuningContext,
  sceneWindow: SceneWindow,
): Figure[] {
  const boxes = listInRange(allBoxes, sceneWindow);
  const source = {
    analysis,
    // A note's curve depends only on its neighbours, and the window's outer notes are off screen.
    controlPoints: createControlPoints(
      boxes.map(box => box.note),
      false,
    ),
    referenceSemitones: getReferenceSemitones(tuning.referenceHz),
  };
  return boxes.flatMap<Figure>((box, index) => {
    const { note } = box;
    if (note.isMuted) return [];
    const hatching = createHatching(box, analysis, HATCH_SPACING * sceneWindow.secPerPoint);
    const curve = note.isUnpitched
      ? []
      : createCurve(box, boxes[index + 1], source, CURVE_STEP * sceneWindow.secPerPoint);
    return [
      { kind: 'hatching', color: 'accent', polylines: hatching, noteId: note.id },
      { kind: 'curve', color: 'textPrimary', polylines: curve, noteId: note.id },
    ];
  });
}

export function createOtherFigures(clip: OtherClip, sceneWindow: SceneWindow): Figure[] {
  return listInRange(clip.boxes, sceneWindow).map(box => ({
    kind: clip.isPreview ? 'previewVoice' : 'otherTrack',
    color: clip.color,
    polylines: createOutlines(box, clip, sceneWindow),
  }));
}
