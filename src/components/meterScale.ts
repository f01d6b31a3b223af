import { clampNumber } from '../model/limits';

export const METER_FLOOR_DB = -54;

/** Returns how much of a meter a linear peak `amplitude` fills, on a decibel scale up to 0 dBFS. */
export function getMeterFraction(amplitude: number): number {
  return clampNumber(1 - (20 * Math.log10(amplitude)) / METER_FLOOR_DB, 0, 1);
}
