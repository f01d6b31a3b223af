import {
  createPicture,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPathBuilder,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { CanvasFrame } from './viewport';

/** A canvas and the one paint that all of a frame's drawing reuses. */
export interface Painter {
  canvas: SkCanvas;
  paint: SkPaint;
}

export function recordPicture(
  { width, height }: CanvasFrame,
  draw: (painter: Painter) => void,
): SkPicture {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  const picture = createPicture(canvas => draw({ canvas, paint }), { x: 0, y: 0, width, height });
  paint.dispose();
  return picture;
}

export function setFill({ paint }: Painter, color: string, opacity = 1): void {
  'worklet';
  paint.setStyle(PaintStyle.Fill);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
}

export function setStroke(painter: Painter, color: string, width: number, opacity = 1): void {
  'worklet';
  setFill(painter, color, opacity);
  painter.paint.setStyle(PaintStyle.Stroke);
  painter.paint.setStrokeWidth(width);
}

export function drawBox(
  { canvas, paint }: Painter,
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0,
): void {
  'worklet';
  canvas.drawRRect({ rect: { x, y, width, height }, rx: radius, ry: radius }, paint);
}

/** Draws the current path of `builder`, which the caller keeps. */
export function drawBuiltPath({ canvas, paint }: Painter, builder: SkPathBuilder): void {
  'worklet';
  const path = builder.build();
  canvas.drawPath(path, paint);
  path.dispose();
}
