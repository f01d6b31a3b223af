import {
  ClipOp,
  PointMode,
  type SkCanvas,
  type SkFont,
  type SkPaint,
} from '@shopify/react-native-skia';
import { drawRoundedBox, setFill, setStroke, type Box } from '../../../components/canvasPaints';
import { getClipEndSec } from '../../../model/projectQueries';
import type { Theme } from '../../../theme/themes';
import type { ClipDrag } from './clipDrag';
import type { PeakTiles } from './peakTiles';
import type { Scene, SceneClip } from './scene';
import { convertTimeToX, getClipHeight, getClipTop, type Viewport } from './viewport';
import { computeWaveformBars } from './waveformBars';

export interface LanesFrame {
  viewport: Viewport;
  scene: Scene;
  tiles: PeakTiles;
  drag: ClipDrag | null;
  selectedClipId: string | undefined;
  isGridVisible: boolean;
  colors: Theme['colors'];
  font: SkFont | null;
}

const CLIP_RADIUS = 9;
/** Separates the two parts of a split clip. */
const CLIP_INSET = 1;
const MIN_CLIP_WIDTH = 2;
/** A box ends this far outside the viewport, because Skia's floats cannot hold a long clip's edge. */
const OFFSCREEN_MARGIN = 24;
const HANDLE_WIDTH = 8;
const HANDLE_HEIGHT = 28;

/** Returns null for a clip outside the viewport. */
function getClipBox(viewport: Viewport, clip: SceneClip): Box | null {
  'worklet';
  const y = getClipTop(viewport, clip.trackIndex);
  const height = getClipHeight(viewport.trackHeight);
  if (y > viewport.height || y + height < 0) return null;
  const left = convertTimeToX(viewport, clip.startSec) + CLIP_INSET;
  const right = convertTimeToX(viewport, getClipEndSec(clip)) - CLIP_INSET;
  if (left > viewport.width + HANDLE_WIDTH || right < -HANDLE_WIDTH) return null;
  const x = Math.max(left, -OFFSCREEN_MARGIN);
  const width = Math.max(MIN_CLIP_WIDTH, Math.min(right, viewport.width + OFFSCREEN_MARGIN) - x);
  return { x, y, width, height };
}

function drawFades(
  canvas: SkCanvas,
  paint: SkPaint,
  viewport: Viewport,
  clip: SceneClip,
  box: Box,
) {
  'worklet';
  const bottom = box.y + box.height;
  const drawRamp = (silentSec: number, fullSec: number) => {
    if (silentSec === fullSec) return;
    const fullX = convertTimeToX(viewport, fullSec);
    canvas.drawLine(convertTimeToX(viewport, silentSec), bottom, fullX, box.y, paint);
  };
  const endSec = getClipEndSec(clip);
  canvas.save();
  canvas.clipRRect({ rect: box, rx: CLIP_RADIUS, ry: CLIP_RADIUS }, ClipOp.Intersect, true);
  drawRamp(clip.startSec, clip.startSec + clip.fadeInSec);
  drawRamp(endSec, endSec - clip.fadeOutSec);
  canvas.restore();
}

export function drawClip(canvas: SkCanvas, paint: SkPaint, frame: LanesFrame, clip: SceneClip) {
  'worklet';
  const { viewport, colors } = frame;
  const box = getClipBox(viewport, clip);
  const track = frame.scene.tracks[clip.trackIndex];
  if (!box || !track) return;
  const isAudible = track.isAudible && !clip.isMuted;
  const color = colors[isAudible ? track.color : 'textSecondary'];
  const isSelected = clip.id === frame.selectedClipId;

  // A clip that lies under another one stays faintly visible, since both sound.
  drawRoundedBox(canvas, box, CLIP_RADIUS, setFill(paint, colors.background, 0.8));
  drawRoundedBox(canvas, box, CLIP_RADIUS, setFill(paint, color, isAudible ? 0.15 : 0.08));
  const { points, barWidth } = computeWaveformBars(viewport, clip, frame.tiles);
  if (points.length > 0) {
    canvas.drawPoints(
      PointMode.Lines,
      points,
      setStroke(paint, color, barWidth, isAudible ? 1 : 0.4),
    );
  }
  if (clip.fadeInSec > 0 || clip.fadeOutSec > 0) {
    drawFades(canvas, setStroke(paint, colors.textPrimary, 1.25, 0.7), viewport, clip, box);
  }
  if (!isSelected) {
    drawRoundedBox(canvas, box, CLIP_RADIUS, setStroke(paint, color, 1, 0.4));
    return;
  }
  drawRoundedBox(canvas, box, CLIP_RADIUS, setStroke(paint, colors.textPrimary, 2));
  setFill(paint, colors.textPrimary);
  const y = box.y + (box.height - HANDLE_HEIGHT) / 2;
  for (const edgeX of [box.x, box.x + box.width]) {
    const handle = { x: edgeX - HANDLE_WIDTH / 2, y, width: HANDLE_WIDTH, height: HANDLE_HEIGHT };
    drawRoundedBox(canvas, handle, HANDLE_WIDTH / 2, paint);
  }
}
