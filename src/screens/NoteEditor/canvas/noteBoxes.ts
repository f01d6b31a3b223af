import type { TimeRange } from '@pitchloom/audio-engine';
import type { Note } from '../../../model/note';
import type { Clip } from '../../../model/project';
import { convertAssetToProjectSec } from '../../../model/projectQueries';
import { placeClipNotes } from '../../../music/noteRanges';
import { getNotePitch } from '../../../music/pitch';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { convertPitchToY, convertSecToX, type Point, type Region, type Viewport } from './viewport';

/** Where a note is drawn: its edited range in project time, and its edited pitch. */
export interface Box extends TimeRange {
  pitch: number;
}

export interface NoteBox extends Box {
  note: Note;
}

/** A touch this far from a note's centre line still hits the note. */
export const TOUCH_RADIUS = MIN_TOUCH_SIZE / 2;

/** Returns the boxes of the notes that `clip` shows, in order of start. */
export function createNoteBoxes(
  notes: readonly Note[],
  clip: Clip,
  referenceHz: number,
): NoteBox[] {
  return placeClipNotes(notes, clip).map(({ note, startSec, endSec }) => ({
    note,
    startSec: convertAssetToProjectSec(clip, startSec),
    endSec: convertAssetToProjectSec(clip, endSec),
    pitch: getNotePitch(note, referenceHz),
  }));
}

export function listInRange<Item extends TimeRange>(
  items: readonly Item[],
  range: TimeRange,
): Item[] {
  return items.filter(item => item.endSec > range.startSec && item.startSec < range.endSec);
}

/** Returns the boxes that `region` touches. A box is one row high. */
export function listInRegion(boxes: readonly NoteBox[], region: Region): NoteBox[] {
  return listInRange(boxes, region).filter(
    ({ pitch }) => pitch + 0.5 >= region.lowPitch && pitch - 0.5 <= region.highPitch,
  );
}

/** Returns the smallest region that holds `boxes`, which must not be empty. */
export function getBoundingRegion(boxes: readonly Box[]): Region {
  const region = {
    startSec: Infinity,
    endSec: -Infinity,
    lowPitch: Infinity,
    highPitch: -Infinity,
  };
  for (const { startSec, endSec, pitch } of boxes) {
    region.startSec = Math.min(region.startSec, startSec);
    region.endSec = Math.max(region.endSec, endSec);
    region.lowPitch = Math.min(region.lowPitch, pitch);
    region.highPitch = Math.max(region.highPitch, pitch);
  }
  return region;
}

/** Returns the distance in points from `point` to the centre line of `box`. */
function measureBoxDistance(viewport: Viewport, box: Box, point: Point): number {
  'worklet';
  const left = convertSecToX(viewport, box.startSec);
  const right = convertSecToX(viewport, box.endSec);
  const distanceX = Math.max(left - point.x, point.x - right, 0);
  return Math.hypot(distanceX, point.y - convertPitchToY(viewport, box.pitch));
}

/** Returns the box nearest to `point`, if one is within `radius` points of its blob. */
export function findNearestBox<Item extends Box>(
  viewport: Viewport,
  boxes: readonly Item[],
  point: Point,
  radius: number,
): Item | undefined {
  'worklet';
  let nearestBox: Item | undefined;
  let nearestDistance = radius + viewport.rowHeight / 2;
  for (const box of boxes) {
    const distance = measureBoxDistance(viewport, box, point);
    if (distance < nearestDistance) {
      nearestBox = box;
      nearestDistance = distance;
    }
  }
  return nearestBox;
}
