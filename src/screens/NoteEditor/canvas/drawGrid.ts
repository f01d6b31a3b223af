import type { TimeRange } from '@pitchloom/audio-engine';
import type { SkFont } from '@shopify/react-native-skia';
import { setFill } from '../../../components/canvasPaints';
import { getBeatSec, listBeatLines, type BeatLine, type GridContext } from '../../../music/grid';
import { getPitchClass } from '../../../music/pitch';
import type { Theme } from '../../../theme/themes';
import { drawLabel } from './drawLabel';
import { drawBox, type Painter } from './Painter';
import {
  convertPitchToY,
  convertSecToX,
  convertYToPitch,
  getVisibleRange,
  GUTTER_WIDTH,
  type Viewport,
} from './viewport';

/** What is drawn around the notes, as plain data for the UI thread. */
export interface Backdrop {
  colors: Theme['colors'];
  grid: GridContext;
  /** By pitch class: 0 for the tonic, and -1 outside the scale. */
  scaleDegrees: readonly number[];
  /** By pitch. */
  pitchNames: readonly string[];
  clipRange: TimeRange;
  loopRange: TimeRange | null;
}

/** Beats that are closer than this, in points, are left out, and only bars remain. */
const MIN_BEAT_SPACING = 14;
/** Names of adjacent rows overlap below this row height, so fewer rows are named. */
const MIN_NAMED_ROW_HEIGHT = 10.5;
const LABEL_LEFT = 8;

export function listVisibleBeats(viewport: Viewport, grid: GridContext, marginSec = 0): BeatLine[] {
  'worklet';
  const { startSec, endSec } = getVisibleRange(viewport);
  const showsBeats = getBeatSec(grid) * viewport.pointsPerSec >= MIN_BEAT_SPACING;
  const lines = listBeatLines(grid, startSec - marginSec, endSec);
  return showsBeats ? lines : lines.filter(line => line.beatIndex === 0);
}

function listVisibleScalePitches(viewport: Viewport, { scaleDegrees }: Backdrop): number[] {
  'worklet';
  const pitches: number[] = [];
  const lowPitch = Math.round(convertYToPitch(viewport, viewport.height));
  for (let pitch = lowPitch; pitch <= Math.round(viewport.topPitch); pitch++) {
    if (scaleDegrees[getPitchClass(pitch)] >= 0) pitches.push(pitch);
  }
  return pitches;
}

function fillColumn(painter: Painter, viewport: Viewport, left: number, right: number): void {
  'worklet';
  const x = Math.max(left, 0);
  const width = Math.min(right, viewport.width) - x;
  if (width > 0) drawBox(painter, x, 0, width, viewport.height);
}

function fillRows(painter: Painter, viewport: Viewport, pitches: number[], width: number): void {
  'worklet';
  for (const pitch of pitches) {
    const top = convertPitchToY(viewport, pitch + 0.5);
    drawBox(painter, 0, top + 0.5, width, viewport.rowHeight - 1);
  }
}

/** Draws the scale rows, the bars and beats, the loop and the shade outside the clip. */
export function drawGrid(painter: Painter, viewport: Viewport, backdrop: Backdrop): void {
  'worklet';
  const { colors, grid, clipRange, loopRange } = backdrop;
  setFill(painter.paint, colors.scaleRow);
  fillRows(painter, viewport, listVisibleScalePitches(viewport, backdrop), viewport.width);

  for (const { timeSec, beatIndex } of listVisibleBeats(viewport, grid)) {
    const x = convertSecToX(viewport, timeSec);
    setFill(painter.paint, colors.border, beatIndex === 0 ? 1 : 0.4);
    fillColumn(painter, viewport, x - 0.5, x + 0.5);
  }

  setFill(painter.paint, colors.background, 0.7);
  fillColumn(painter, viewport, 0, convertSecToX(viewport, clipRange.startSec));
  fillColumn(painter, viewport, convertSecToX(viewport, clipRange.endSec), viewport.width);

  if (loopRange) {
    setFill(painter.paint, colors.accent, 0.05);
    const left = convertSecToX(viewport, loopRange.startSec);
    fillColumn(painter, viewport, left, convertSecToX(viewport, loopRange.endSec));
  }
}

/** Draws the column of note names over whatever has scrolled under it. */
export function drawGutter(
  painter: Painter,
  viewport: Viewport,
  backdrop: Backdrop,
  font: SkFont | null,
): void {
  'worklet';
  const { colors, scaleDegrees, pitchNames } = backdrop;
  const pitches = listVisibleScalePitches(viewport, backdrop);
  setFill(painter.paint, colors.background);
  fillColumn(painter, viewport, 0, GUTTER_WIDTH);
  setFill(painter.paint, colors.surfaceRaised);
  fillRows(painter, viewport, pitches, GUTTER_WIDTH);
  if (!font) return;

  const namesAllRows = viewport.rowHeight >= MIN_NAMED_ROW_HEIGHT;
  for (const pitch of pitches) {
    const degree = scaleDegrees[getPitchClass(pitch)];
    const isNamed = namesAllRows || degree === 0 || degree === 2 || degree === 4;
    const y = convertPitchToY(viewport, pitch);
    const isInside = y > font.getSize() / 2 && y < viewport.height - font.getSize() / 2;
    if (!isNamed || !isInside) continue;
    const color = degree === 0 ? colors.accent : colors.textSecondary;
    drawLabel(painter, pitchNames[pitch] ?? '', LABEL_LEFT, y, font, color);
  }
}
