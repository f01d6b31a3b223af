import { clampNumber } from '../../../model/limits';
import type { DragKind } from './noteDrag';
import { GUTTER_WIDTH, zoomViewport, type Point, type Viewport } from './viewport';

/** A dragged note scrolls the view within this distance of an edge, faster towards the edge. */
const EDGE_ZONE_SIZE = 44;
/** About eight rows a second at the fitted zoom, which is slow enough to stop on one. */
const MAX_POINTS_PER_SEC = 220;

/**
 * Returns -1 to 1: how far `position` is into the zone at `min` or at `max`. A zone starts no
 * earlier than `origin`, so a drag that starts near an edge does not scroll until it nears it more.
 */
function getEdgeDepth(position: number, origin: number, min: number, max: number): number {
  'worklet';
  const innerMin = Math.min(min + EDGE_ZONE_SIZE, origin);
  const innerMax = Math.max(max - EDGE_ZONE_SIZE, origin);
  const depth = position - clampNumber(position, innerMin, innerMax);
  return clampNumber(depth / EDGE_ZONE_SIZE, -1, 1);
}

/** Returns the view after a finger that landed at `origin` has stayed at `point` for `elapsedSec`. */
export function scrollAtEdge(
  viewport: Viewport,
  kind: DragKind,
  origin: Point,
  point: Point,
  elapsedSec: number,
): Viewport {
  'worklet';
  const distance = MAX_POINTS_PER_SEC * elapsedSec;
  const offset =
    kind === 'pitch'
      ? { x: 0, y: distance * getEdgeDepth(point.y, origin.y, 0, viewport.height) }
      : { x: distance * getEdgeDepth(point.x, origin.x, GUTTER_WIDTH, viewport.width), y: 0 };
  if (offset.x === 0 && offset.y === 0) return viewport;
  return zoomViewport(viewport, { x: 1, y: 1 }, offset, { x: 0, y: 0 });
}

/** Returns the points by which the view has scrolled from `from` to `to`, at an unchanged zoom. */
export function measureScroll(from: Viewport, to: Viewport): Point {
  'worklet';
  return {
    x: (to.startSec - from.startSec) * from.pointsPerSec,
    y: (from.topPitch - to.topPitch) * from.rowHeight,
  };
}
