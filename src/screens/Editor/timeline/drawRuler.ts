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

const LABEL_BASELINE = 27;
const LABEL_OFFSET = 5;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_FADE_WIDTH = 22;
const MARK_TOP = 18;
const MARK_HEIGHT = 11;
/** The handles are centred in the ruler, so that a finger on one does not land on a lane. */
const LOOP_TOP = 11;
const LOOP_HEIGHT = 26;
const LOOP_BAR_HEIGHT = 3;
const LOOP_HANDLE_WIDTH = 7;

function drawLoop(canvas: SkCanvas, paint: SkPaint, frame: RulerFrame, loop: TimeRange) {
  'worklet';
  const { viewport, colors } = frame;
  const [left, right] = [loop.startSec, loop.endSec].map(timeSec =>
    clampNumber(
      convertTimeToX(viewport, timeSec),
      -LOOP_HANDLE_WIDTH,
      viewport.width + LOOP_HANDLE_WIDTH,
    ),
  );
  const band = { x: left, y: LOOP_TOP, width: right - left, height: LOOP_HEIGHT };
  canvas.drawRect(band, setFill(paint, colors.accent, 0.14));
  const bar = { ...band, y: LOOP_TOP + LOOP_HEIGHT - LOOP_BAR_HEIGHT, height: LOOP_BAR_HEIGHT };
  canvas.drawRect(bar, setFill(paint, colors.accent));
  for (const x of [left, right]) {
    const handle = { ...band, x: x - LOOP_HANDLE_WIDTH / 2, width: LOOP_HANDLE_WIDTH };
    drawRoundedBox(canvas, handle, LOOP_HANDLE_WIDTH / 2, paint);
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
    const handleXs = loop
      ? [loop.startSec, loop.endSec].map(timeSec => convertTimeToX(viewport, timeSec))
      : [];
    for (const { x, label } of marks) {
      const labelEndX = x + LABEL_OFFSET + label.length * LABEL_CHARACTER_WIDTH;
      const isUnderHandle = handleXs.some(handleX => handleX > x + 1 && handleX < labelEndX);
      if (isUnderHandle) continue;
      // A label fades out before the trailing edge cuts it.
      const opacity = clampNumber((viewport.width - x) / LABEL_FADE_WIDTH - 1, 0, 1);
      setFill(paint, colors.textSecondary, opacity);
      canvas.drawText(label, x + LABEL_OFFSET, LABEL_BASELINE, paint, font);
    }
  }
  if (loop) drawLoop(canvas, paint, frame, loop);
}
