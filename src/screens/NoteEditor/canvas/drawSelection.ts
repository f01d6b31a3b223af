import type { SkFont, SkRect } from '@shopify/react-native-skia';
import { setFill, setStroke } from '../../../components/canvasPaints';
import { clampNumber } from '../../../model/limits';
import type { Theme } from '../../../theme/themes';
import type { Backdrop } from './drawGrid';
import { drawLabel, measureLabel } from './drawLabel';
import type { Box } from './noteBoxes';
import {
  formatBubble,
  getDragTransform,
  transformBox,
  type DragTarget,
  type NoteDrag,
} from './noteDrag';
import { drawBox, type Painter } from './Painter';
import {
  convertPitchToY,
  convertSecToX,
  GUTTER_WIDTH,
  type Point,
  type Viewport,
} from './viewport';

/** The corners of a rectangle that is being dragged out. */
export interface Marquee {
  from: Point;
  to: Point;
}

const FRAME_HEIGHT_ROWS = 1.3;
const FRAME_PADDING = 4;
const FRAME_RADIUS = 8;
const HANDLE_WIDTH = 6;
const MAX_HANDLE_HEIGHT = 18;
const BUBBLE_HEIGHT = 26;
const BUBBLE_PADDING = 12;
const BUBBLE_GAP = 8;
const BUBBLE_MARGIN = 4;
/** During a drag, the bubble clears the finger. */
const DRAG_BUBBLE_GAP = 34;
/** A marquee starts larger than a fingertip, which shows that the long press was recognised. */
const MARQUEE_START_RADIUS = 32;

function getFrame(viewport: Viewport, box: Box, padding: number): SkRect {
  'worklet';
  const x = convertSecToX(viewport, box.startSec) - padding;
  const width = convertSecToX(viewport, box.endSec) + padding - x;
  const height = FRAME_HEIGHT_ROWS * viewport.rowHeight + 2 * padding;
  return { x, y: convertPitchToY(viewport, box.pitch) - height / 2, width, height };
}

function isFrameVisible(viewport: Viewport, { x, y, width, height }: SkRect): boolean {
  'worklet';
  return x + width > GUTTER_WIDTH && x < viewport.width && y + height > 0 && y < viewport.height;
}

/** Draws a frame around each selected note, with edge handles when `hasHandles` is set. */
export function drawSelectionFrames(
  painter: Painter,
  viewport: Viewport,
  targets: readonly DragTarget[],
  hasHandles: boolean,
  drag: NoteDrag | null,
  colors: Theme['colors'],
): void {
  'worklet';
  const transform = getDragTransform(drag);
  const frames = targets
    .map(box => getFrame(viewport, transformBox(box, transform), hasHandles ? FRAME_PADDING : 0.5))
    .filter(frame => isFrameVisible(viewport, frame));
  setStroke(painter.paint, colors.textPrimary, hasHandles ? 1.5 : 1.2, hasHandles ? 1 : 0.85);
  frames.forEach(({ x, y, width, height }) => drawBox(painter, x, y, width, height, FRAME_RADIUS));
  if (!hasHandles) return;

  setFill(painter.paint, colors.textPrimary);
  for (const { x, y, width, height } of frames) {
    const handleHeight = Math.min(MAX_HANDLE_HEIGHT, height * 0.6);
    for (const edgeX of [x, x + width]) {
      const top = y + (height - handleHeight) / 2;
      drawBox(painter, edgeX - HANDLE_WIDTH / 2, top, HANDLE_WIDTH, handleHeight, HANDLE_WIDTH / 2);
    }
  }
}

/** A bubble goes above its note. Without room there, it goes beside a finger, or else below. */
function getBubblePosition(viewport: Viewport, frame: SkRect, width: number, isDragged: boolean) {
  'worklet';
  const minX = GUTTER_WIDTH + BUBBLE_MARGIN;
  const maxX = viewport.width - width - BUBBLE_MARGIN;
  const x = clampNumber(frame.x + (frame.width - width) / 2, minX, maxX);
  const y = frame.y - BUBBLE_HEIGHT - (isDragged ? DRAG_BUBBLE_GAP : BUBBLE_GAP);
  if (y >= viewport.insetTop - BUBBLE_GAP) return { x, y };
  if (!isDragged) return { x, y: frame.y + frame.height + BUBBLE_GAP };
  const leftX = frame.x - width - BUBBLE_GAP;
  const rightX = Math.min(frame.x + frame.width + BUBBLE_GAP, maxX);
  return { x: leftX >= minX ? leftX : rightX, y: viewport.insetTop };
}

export function drawBubble(
  painter: Painter,
  viewport: Viewport,
  target: DragTarget,
  drag: NoteDrag | null,
  { colors, pitchNames }: Backdrop,
  font: SkFont,
): void {
  'worklet';
  const text = formatBubble(target, drag, pitchNames);
  const frame = getFrame(viewport, transformBox(target, getDragTransform(drag)), FRAME_PADDING);
  if (text === '' || !(drag || isFrameVisible(viewport, frame))) return;

  const width = measureLabel(text, font) + 2 * BUBBLE_PADDING;
  const { x, y } = getBubblePosition(viewport, frame, width, drag !== null);
  setFill(painter.paint, colors.textPrimary);
  drawBox(painter, x, y, width, BUBBLE_HEIGHT, BUBBLE_HEIGHT / 2);
  drawLabel(painter, text, x + BUBBLE_PADDING, y + BUBBLE_HEIGHT / 2, font, colors.background);
}

export function drawMarquee(painter: Painter, { from, to }: Marquee, color: string): void {
  'worklet';
  const distance = Math.hypot(to.x - from.x, to.y - from.y);
  const margin = Math.max(MARQUEE_START_RADIUS - distance, 0);
  const x = Math.min(from.x, to.x) - margin;
  const y = Math.min(from.y, to.y) - margin;
  const width = Math.abs(to.x - from.x) + 2 * margin;
  const height = Math.abs(to.y - from.y) + 2 * margin;
  setFill(painter.paint, color, 0.12);
  drawBox(painter, x, y, width, height, FRAME_RADIUS);
  setStroke(painter.paint, color, 1.5);
  drawBox(painter, x, y, width, height, FRAME_RADIUS);
}
