import { StrokeJoin, type SkCanvas, type SkFont, type SkPaint } from '@shopify/react-native-skia';
import { drawGrid, drawGutter, type Backdrop } from './drawGrid';
import { drawScene } from './drawScene';
import { drawBubble, drawMarquee, drawSelectionFrames, type Marquee } from './drawSelection';
import type { DragTarget, NoteDrag } from './noteDrag';
import type { Scene } from './scene';
import type { Viewport } from './viewport';

/** Everything that one frame of the canvas shows. */
export interface NotesFrame {
  viewport: Viewport;
  backdrop: Backdrop;
  scene: Scene;
  /** The selected notes near the view. */
  targets: readonly DragTarget[];
  /** True while exactly one note is selected and can be dragged. */
  hasHandles: boolean;
  drag: NoteDrag | null;
  marquee: Marquee | null;
  labelFont: SkFont | null;
  bubbleFont: SkFont | null;
}

export function drawNotes(canvas: SkCanvas, paint: SkPaint, frame: NotesFrame): void {
  'worklet';
  const { viewport, backdrop, scene, targets, hasHandles, drag, marquee, bubbleFont } = frame;
  const painter = { canvas, paint };
  const bubbleTarget = drag?.target ?? (hasHandles ? targets[0] : undefined);
  // A drag can scroll the view so far that its note's original position is no longer near it.
  const framedTargets = drag && targets.length === 0 ? [drag.target] : targets;
  paint.setStrokeJoin(StrokeJoin.Round);
  drawGrid(painter, viewport, backdrop);
  drawScene(painter, viewport, scene, drag, backdrop.colors);
  drawSelectionFrames(painter, viewport, framedTargets, hasHandles, drag, backdrop.colors);
  if (marquee) drawMarquee(painter, marquee, backdrop.colors.accent);
  drawGutter(painter, viewport, backdrop, frame.labelFont);
  if (bubbleTarget && bubbleFont) {
    drawBubble(painter, viewport, bubbleTarget, drag, backdrop, bubbleFont);
  }
}
