import { Skia } from '@shopify/react-native-skia';
import { setFill, setStroke } from '../../../components/canvasPaints';
import type { Theme } from '../../../theme/themes';
import { getDragTransform, type DragTransform, type NoteDrag } from './noteDrag';
import type { Painter } from './Painter';
import { CURVE_WIDTH, type Scene, type SceneLayer } from './scene';
import { convertPitchToY, convertSecToX, getVisibleRange, type Viewport } from './viewport';

const DASH_INTERVALS = [3, 3.5];

/** Transforms the path, not the canvas, so that strokes keep their width at every zoom. */
function drawLayer(
  painter: Painter,
  viewport: Viewport,
  layer: SceneLayer,
  originSec: number,
  { timeScale, offsetSec, semitones }: DragTransform,
): void {
  'worklet';
  const { startSec, endSec } = getVisibleRange(viewport);
  if (timeScale * layer.endSec + offsetSec < startSec) return;
  if (timeScale * layer.startSec + offsetSec > endSec) return;

  const { canvas, paint } = painter;
  const scaleX = timeScale * viewport.pointsPerSec;
  const offsetX = convertSecToX(viewport, timeScale * originSec + offsetSec);
  const offsetY = convertPitchToY(viewport, semitones);
  const builder = Skia.PathBuilder.MakeFromPath(layer.path);
  const path = builder
    .transform([scaleX, 0, offsetX, 0, -viewport.rowHeight, offsetY, 0, 0, 1])
    .detach();
  if (layer.fillOpacity > 0) {
    setFill(paint, layer.color, layer.fillOpacity);
    canvas.drawPath(path, paint);
  }
  const dash = layer.isDashed ? Skia.PathEffect.MakeDash(DASH_INTERVALS, 0) : null;
  setStroke(paint, layer.color, layer.strokeWidth, layer.strokeOpacity);
  paint.setPathEffect(dash);
  canvas.drawPath(path, paint);
  paint.setPathEffect(null);
  dash?.dispose();
  path.dispose();
  builder.dispose();
}

/** Draws the visible layers. During `drag`, the selected ones move and leave a dashed outline. */
export function drawScene(
  painter: Painter,
  viewport: Viewport,
  { layers, originSec, curveJoints }: Scene,
  drag: NoteDrag | null,
  colors: Theme['colors'],
): void {
  'worklet';
  const identity = getDragTransform(null);
  const transform = getDragTransform(drag);
  const isMoved = drag !== null && drag.amount !== 0;
  for (const layer of layers) {
    if (isMoved && layer.isSelected && layer.fillOpacity > 0) {
      const original = { ...layer, color: colors.textSecondary, fillOpacity: 0, isDashed: true };
      drawLayer(painter, viewport, original, originSec, identity);
    }
    drawLayer(painter, viewport, layer, originSec, layer.isSelected ? transform : identity);
  }
  if (!isMoved || drag.kind !== 'pitch') return;

  setStroke(painter.paint, colors.textPrimary, CURVE_WIDTH);
  for (const [timeSec, pitch] of curveJoints) {
    const x = convertSecToX(viewport, timeSec);
    const movedY = convertPitchToY(viewport, pitch + transform.semitones);
    painter.canvas.drawLine(x, convertPitchToY(viewport, pitch), x, movedY, painter.paint);
  }
}
