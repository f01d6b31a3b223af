import { clampNumber, type NumberRange } from '../model/limits';
import type { ClipTiming } from '../model/project';

export type RangeEdge = 'start' | 'end';

export const MIN_CLIP_SEC = 0.05;

/** Returns the project times between which `edge` can move. */
function getTrimLimits(clip: ClipTiming, edge: RangeEdge, assetSec: number): NumberRange {
  'worklet';
  const assetStartSec = clip.startSec - clip.inSec;
  const endSec = assetStartSec + clip.outSec;
  const minLengthSec = Math.min(MIN_CLIP_SEC, clip.outSec - clip.inSec);
  return edge === 'start'
    ? { min: Math.max(0, assetStartSec), max: endSec - minLengthSec }
    : { min: clip.startSec + minLengthSec, max: assetStartSec + assetSec };
}

/** Moves `edge` towards the project time `timeSec`. The audio keeps its position in the project. */
export function trimTiming(
  clip: ClipTiming,
  edge: RangeEdge,
  timeSec: number,
  assetSec: number,
): ClipTiming {
  'worklet';
  const { startSec, inSec, outSec } = clip;
  const limits = getTrimLimits(clip, edge, assetSec);
  const edgeSec = clampNumber(timeSec, limits.min, limits.max);
  const edgeAssetSec = clampNumber(inSec + (edgeSec - startSec), 0, assetSec);
  return edge === 'start'
    ? { startSec: edgeSec, inSec: edgeAssetSec, outSec }
    : { startSec, inSec, outSec: edgeAssetSec };
}
