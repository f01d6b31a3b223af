import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { drawRoundedBox, setFill, setStroke } from '../../../components/canvasPaints';
import { formatPosition } from '../../../i18n/formatters';
import { clampNumber } from '../../../model/limits';
import { getPartSec, type ClipDrag } from './clipDrag';
import { drawClip, type LanesFrame } from './drawClip';
import { chooseGridStepSec, findNearestGridLineSec } from './snapping';
import { convertTimeToX, getClipTop, getTrackIndex, getVisibleRange } from './viewport';

const LABEL_HEIGHT = 22;
const LABEL_PADDING = 8;
const LABEL_BASELINE = 15;

function drawGrid(canvas: SkCanvas, paint: SkPaint, { viewport, scene, colors }: LanesFrame) {
  'worklet';
  const { startSec, endSec } = getVisibleRange(viewport);
  const stepSec = chooseGridStepSec(scene.grid, viewport.pointsPerSec);
  const firstSec = findNearestGridLineSec(scene.grid, viewport.pointsPerSec, startSec);
  const bottom = scene.tracks.length * viewport.trackHeight - viewport.scrollY;
  setStroke(paint, colors.border, 1, 0.6);
  for (let timeSec = firstSec; timeSec < endSec; timeSec += stepSec) {
    const x = convertTimeToX(viewport, timeSec);
    if (timeSec >= 0) canvas.drawLine(x, 0, x, Math.min(viewport.height, bottom), paint);
  }
}

function drawDividers(canvas: SkCanvas, paint: SkPaint, { viewport, scene, colors }: LanesFrame) {
  'worklet';
  const endIndex = Math.min(scene.tracks.length, getTrackIndex(viewport, viewport.height));
  setFill(paint, colors.border, 0.6);
  for (let index = getTrackIndex(viewport, 0); index < endIndex; index++) {
    const y = (index + 1) * viewport.trackHeight - viewport.scrollY - 1;
    canvas.drawRect({ x: 0, y, width: viewport.width, height: 1 }, paint);
  }
}

/** Draws the snap line, and the dragged edge's time at the top of the clip, above the finger. */
function drawDragGuides(canvas: SkCanvas, paint: SkPaint, frame: LanesFrame, drag: ClipDrag) {
  'worklet';
  const { viewport, colors, font } = frame;
  if (drag.snapLineSec !== null) {
    const snapX = convertTimeToX(viewport, drag.snapLineSec);
    canvas.drawLine(snapX, 0, snapX, viewport.height, setStroke(paint, colors.warning, 1));
  }
  if (!font) return;
  const timeSec = getPartSec(drag.placement, drag.part);
  const text = formatPosition(timeSec);
  const glyphWidths = font.getGlyphWidths(font.getGlyphIDs(text));
  const width = glyphWidths.reduce((sum, glyphWidth) => sum + glyphWidth, 2 * LABEL_PADDING);
  const x = clampNumber(
    convertTimeToX(viewport, timeSec) - width / 2,
    2,
    viewport.width - width - 2,
  );
  const y = Math.max(0, getClipTop(viewport, drag.placement.trackIndex) - LABEL_HEIGHT / 3);
  const box = { x, y, width, height: LABEL_HEIGHT };
  drawRoundedBox(canvas, box, LABEL_HEIGHT / 2, setFill(paint, colors.textPrimary));
  setFill(paint, colors.background);
  canvas.drawText(text, x + LABEL_PADDING, y + LABEL_BASELINE, paint, font);
}

export function drawLanes(canvas: SkCanvas, paint: SkPaint, frame: LanesFrame): void {
  'worklet';
  const { scene, drag, selectedClipId } = frame;
  if (frame.isGridVisible) drawGrid(canvas, paint, frame);
  drawDividers(canvas, paint, frame);
  for (const clip of scene.clips) {
    if (clip.id !== selectedClipId) drawClip(canvas, paint, frame, clip);
  }
  const selectedClip = scene.clips.find(clip => clip.id === selectedClipId);
  if (selectedClip) drawClip(canvas, paint, frame, { ...selectedClip, ...drag?.placement });
  if (drag) drawDragGuides(canvas, paint, frame, drag);
}
