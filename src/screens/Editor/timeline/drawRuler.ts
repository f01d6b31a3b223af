import type { TimeRange } from '@pitchloom/audio-engine';
import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import { drawRoundedBox, setFill } from '../../../components/canvasPaints';
import { clampNumber } from '../../../model/limits';
import type { Theme } from '../../../theme/themes';
import { listRulerMarks, RULER_HEIGHT } from './rulerGeometry';
import { convertTimeToX, type Viewport } from './viewport';

export interface RulerFrame {
  viewport: Viewport;
  /** Null while looping is off. */
  loop: TimeRange | null;
  colors: Theme['colors'];
  font: SkFont | null;
}

const LABEL_BASELINE = 23;
const LABEL_OFFSET = 5;
const LABEL_FADE_WIDTH = 22;
const MARK_TOP = 14;
const MARK_HEIGHT = 11;
const LOOP_CENTER_Y = 35;
const LOOP_BAR_HEIGHT = 4;
const LOOP_HANDLE_RADIUS = 6.5;

function drawLoop(canvas: SkCanvas, paint: SkPaint, frame: RulerFrame, loop: TimeRange) {
  'worklet';
  const { viewport, colors } = frame;
  const margin = 2 * LOOP_HANDLE_RADIUS;
  const [left, right] = [loop.startSec, loop.endSec].map(timeSec =>
    clampNumber(convertTimeToX(viewport, timeSec), -margin, viewport.width + margin),
  );
  const y = LOOP_CENTER_Y - LOOP_BAR_HEIGHT / 2;
  const bar = { x: left, y, width: right - left, height: LOOP_BAR_HEIGHT };
  drawRoundedBox(canvas, bar, LOOP_BAR_HEIGHT / 2, setFill(paint, colors.accent));
  for (const x of [left, right]) {
    canvas.drawCircle(x, LOOP_CENTER_Y, LOOP_HANDLE_RADIUS, setFill(paint, colors.accent));
    canvas.drawCircle(
      x,
      LOOP_CENTER_Y,
      LOOP_HANDLE_RADIUS / 2.5,
      setFill(paint, colors.background),
    );
  }
}

export function drawRuler(canvas: SkCanvas, paint: SkPaint, frame: RulerFrame): void {
  'worklet';
  const { viewport, loop, colors, font } = frame;
  const marks = listRulerMarks(viewport);
  setFill(paint, colors.border);
  canvas.drawRect({ x: 0, y: RULER_HEIGHT - 1, width: viewport.width, height: 1 }, paint);
  for (const { x } of marks) {
    canvas.drawRect({ x: x - 0.5, y: MARK_TOP, width: 1, height: MARK_HEIGHT }, paint);
  }
  if (font) {
    for (const { x, label } of marks) {
      // A label fades out before the trailing edge cuts it.
      const opacity = clampNumber((viewport.width - x) / LABEL_FADE_WIDTH - 1, 0, 1);
      setFill(paint, colors.textSecondary, opacity);
      canvas.drawText(label, x + LABEL_OFFSET, LABEL_BASELINE, paint, font);
    }
  }
  if (loop) drawLoop(canvas, paint, frame, loop);
}
