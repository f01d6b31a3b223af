import { getClipEndSec } from '../../../model/projectQueries';
import { getBarSec, getBeatSec, getFirstDownbeatSec, type GridContext } from '../../../music/grid';
import type { Scene } from './scene';

/** How near, in points, an edge must come to be attracted. */
export const SNAP_DISTANCE = 8;
const MIN_GRID_SPACING = 16;

export interface SnapResult {
  /** The time of the line that an edge snapped to. */
  lineSec: number;
  /** What to add to the dragged edges. */
  offsetSec: number;
}

/** Returns the finest musical step whose lines are far enough apart at this zoom. */
export function chooseGridStepSec(grid: GridContext, pointsPerSec: number): number {
  'worklet';
  const minStepSec = MIN_GRID_SPACING / pointsPerSec;
  const beatSec = getBeatSec(grid);
  let stepSec = beatSec >= minStepSec ? beatSec / 4 : getBarSec(grid);
  while (stepSec < minStepSec) stepSec *= 2;
  return stepSec;
}

export function findNearestGridLineSec(grid: GridContext, pointsPerSec: number, timeSec: number) {
  'worklet';
  const stepSec = chooseGridStepSec(grid, pointsPerSec);
  const originSec = getFirstDownbeatSec(grid);
  return originSec + stepSec * Math.round((timeSec - originSec) / stepSec);
}

/** Returns time 0, the playhead and the edges of every other clip. */
export function listSnapTargets(scene: Scene, clipId: string, playheadSec: number): number[] {
  'worklet';
  const targetsSec = [0, playheadSec];
  for (const clip of scene.clips) {
    if (clip.id !== clipId) targetsSec.push(clip.startSec, getClipEndSec(clip));
  }
  return targetsSec;
}

/** Snaps whichever edge is near a target, or else the first edge to the grid. */
export function snapEdges(
  edgesSec: number[],
  targetsSec: number[],
  grid: GridContext,
  pointsPerSec: number,
): SnapResult {
  'worklet';
  let lineSec = findNearestGridLineSec(grid, pointsPerSec, edgesSec[0]);
  let offsetSec = lineSec - edgesSec[0];
  let nearestDistanceSec = SNAP_DISTANCE / pointsPerSec;
  for (const edgeSec of edgesSec) {
    for (const targetSec of targetsSec) {
      if (Math.abs(targetSec - edgeSec) >= nearestDistanceSec) continue;
      lineSec = targetSec;
      offsetSec = targetSec - edgeSec;
      nearestDistanceSec = Math.abs(offsetSec);
    }
  }
  return { lineSec, offsetSec };
}
