import {
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function setFill(paint: SkPaint, color: string, opacity = 1): SkPaint {
  'worklet';
  paint.setStyle(PaintStyle.Fill);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

export function setStroke(paint: SkPaint, color: string, width: number, opacity = 1): SkPaint {
  'worklet';
  setFill(paint, color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

export function drawRoundedBox(canvas: SkCanvas, box: Box, radius: number, paint: SkPaint): void {
  'worklet';
  canvas.drawRRect({ rect: box, rx: radius, ry: radius }, paint);
}
