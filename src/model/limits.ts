export const MAX_TRACK_COUNT = 64;
export const MAX_IMPORT_BYTE_COUNT = 4 * 1000 ** 3;
export const MAX_RINGTONE_SEC = 30;
export const MAX_NAME_LENGTH = 80;

export interface NumberRange {
  min: number;
  max: number;
}

export const TEMPO_PCT_RANGE: NumberRange = { min: 50, max: 200 };
export const BPM_RANGE: NumberRange = { min: 30, max: 300 };

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
