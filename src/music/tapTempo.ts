import { BPM_RANGE, clampNumber } from '../model/limits';

/** A pause longer than one beat of the slowest tempo starts a new measurement. */
const MAX_TAP_INTERVAL_MS = 60000 / BPM_RANGE.min;
/** Four bars of 4/4 average out the jitter and still follow a change of mind. */
const MAX_TAP_COUNT = 16;
const MIN_TAP_COUNT = 3;
/** An interval further than this fraction from the median is a missed or a double tap. */
const OUTLIER_FRACTION = 0.35;

/** Returns the taps of the current measurement, with `timeMs` as the last. */
export function addTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const isContinued = timeMs - tapTimesMs[tapTimesMs.length - 1] <= MAX_TAP_INTERVAL_MS;
  return isContinued ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT) : [timeMs];
}

/** Returns the tapped tempo as a whole number, or undefined while there are too few taps. */
export function estimateTappedBpm(tapTimesMs: readonly number[]): number | undefined {
  if (tapTimesMs.length < MIN_TAP_COUNT) return undefined;
  const intervalsMs = tapTimesMs.slice(1).map((timeMs, index) => timeMs - tapTimesMs[index]);
  const medianMs = [...intervalsMs].sort((a, b) => a - b)[Math.floor((intervalsMs.length - 1) / 2)];
  const regularMs = intervalsMs.filter(
    intervalMs => Math.abs(intervalMs - medianMs) <= OUTLIER_FRACTION * medianMs,
  );
  const meanMs = regularMs.reduce((sum, intervalMs) => sum + intervalMs) / regularMs.length;
  return clampNumber(Math.round(60000 / meanMs), BPM_RANGE.min, BPM_RANGE.max);
}
