import type { TimeRange } from '@pitchloom/audio-engine';
import { clampNumber, MAX_RINGTONE_SEC } from '../../model/limits';
import type { Project } from '../../model/project';
import { getProjectDurationSec } from '../../model/projectQueries';

export type RangePart = 'start' | 'end' | 'whole';

export interface RangeLimits {
  durationSec: number;
  minLengthSec: number;
  maxLengthSec: number;
}

/** AAC pads the last frame, and iOS refuses a ringtone that exceeds the limit by any amount. */
const ENCODER_MARGIN_SEC = 0.1;
const MIN_RINGTONE_SEC = 1;
/** The waveform shows this many maximum lengths, which leaves room to drag to both sides. */
const VISIBLE_LENGTH_RATIO = 1.8;

/** Lengths are in project time, so a faster tempo allows a longer range. */
export function getRangeLimits(project: Project): RangeLimits {
  const durationSec = getProjectDurationSec(project);
  const speed = project.globalFx.tempoPct / 100;
  return {
    durationSec,
    minLengthSec: Math.min(durationSec, MIN_RINGTONE_SEC * speed),
    maxLengthSec: Math.min(durationSec, (MAX_RINGTONE_SEC - ENCODER_MARGIN_SEC) * speed),
  };
}

function placeRange(startSec: number, lengthSec: number, durationSec: number): TimeRange {
  'worklet';
  const clampedSec = clampNumber(startSec, 0, durationSec - lengthSec);
  return { startSec: clampedSec, endSec: clampedSec + lengthSec };
}

/** Returns the loop region if there is one, otherwise the longest range from the playhead. */
export function createInitialRange(
  limits: RangeLimits,
  loop: TimeRange | null,
  playheadSec: number,
) {
  const { durationSec, minLengthSec, maxLengthSec } = limits;
  const lengthSec = loop ? loop.endSec - loop.startSec : maxLengthSec;
  return placeRange(
    loop?.startSec ?? playheadSec,
    clampNumber(lengthSec, minLengthSec, maxLengthSec),
    durationSec,
  );
}

export function moveRangePart(
  range: TimeRange,
  part: RangePart,
  deltaSec: number,
  limits: RangeLimits,
): TimeRange {
  'worklet';
  const { startSec, endSec } = range;
  const { durationSec, minLengthSec, maxLengthSec } = limits;
  if (part === 'whole') return placeRange(startSec + deltaSec, endSec - startSec, durationSec);
  if (part === 'start') {
    const earliestSec = Math.max(0, endSec - maxLengthSec);
    return {
      startSec: clampNumber(startSec + deltaSec, earliestSec, endSec - minLengthSec),
      endSec,
    };
  }
  const latestSec = Math.min(durationSec, startSec + maxLengthSec);
  return { startSec, endSec: clampNumber(endSec + deltaSec, startSec + minLengthSec, latestSec) };
}

/** Returns the part of the song that the waveform shows, centred on `range`. */
export function getVisibleRange(range: TimeRange, limits: RangeLimits): TimeRange {
  const lengthSec = Math.min(limits.durationSec, limits.maxLengthSec * VISIBLE_LENGTH_RATIO);
  return placeRange((range.startSec + range.endSec - lengthSec) / 2, lengthSec, limits.durationSec);
}
