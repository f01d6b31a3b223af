import type { TimeRange } from '@pitchloom/audio-engine';
import type { TuningContext } from '../../../music/intonation';
import type { ColorName } from '../../../theme/themes';
import { getNoteColor } from './figures';
import { getBoundingRegion, type NoteBox } from './noteBoxes';

/** In drawing order, so that an off-pitch note is never covered. */
const MARK_COLORS: ColorName[] = ['textSecondary', 'accent', 'warning', 'danger'];
const MARK_MARGIN_Y = 6;
/** Marks are rounded to this grid, in points, and those that coincide are drawn once. */
const MARK_RESOLUTION = 2;

export interface OverviewPath {
  color: ColorName;
  /** SVG path data with one horizontal line per mark. */
  path: string;
}

/** Returns a miniature of `boxes`. Its size is bounded by the strip's, not by the note count. */
export function createOverviewPaths(
  boxes: readonly NoteBox[],
  range: TimeRange,
  tuning: TuningContext,
  width: number,
  height: number,
): OverviewPath[] {
  const { lowPitch, highPitch } = getBoundingRegion(boxes);
  const pointsPerSec = width / (range.endSec - range.startSec);
  const rowHeight = (height - 2 * MARK_MARGIN_Y) / Math.max(highPitch - lowPitch, 1);
  const roundToGrid = (position: number) =>
    MARK_RESOLUTION * Math.round(position / MARK_RESOLUTION);
  const marksByColor = new Map(MARK_COLORS.map(color => [color, new Set<string>()]));
  for (const { note, startSec, endSec, pitch } of boxes) {
    const x = roundToGrid((startSec - range.startSec) * pointsPerSec);
    const y = roundToGrid(height / 2 + ((lowPitch + highPitch) / 2 - pitch) * rowHeight);
    const length = Math.max(roundToGrid((endSec - startSec) * pointsPerSec) - 3, 0.5);
    marksByColor.get(getNoteColor(note, tuning))?.add(`M${x + 1} ${y}h${length}`);
  }
  return [...marksByColor]
    .filter(([, marks]) => marks.size > 0)
    .map(([color, marks]) => ({ color, path: [...marks].join('') }));
}
