import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { drawRoundedBox } from '../../../components/canvasPaints';

/** A canvas and the one paint that all of a frame's drawing reuses. */
export interface Painter {
  canvas: SkCanvas;
  paint: SkPaint;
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
  drawRoundedBox(canvas, { x, y, width, height }, radius, paint);
}
