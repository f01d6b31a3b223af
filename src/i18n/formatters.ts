import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

/** Returns `3:12`, or `1:03:12` from one hour. */
export function formatDuration(durationSec: number): string {
  'worklet';
  const totalSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns `0:24.6`. */
export function formatPosition(positionSec: number): string {
  'worklet';
  const tenths = Math.max(0, Math.round(positionSec * 10));
  return `${formatDuration(tenths / 10)}.${tenths % 10}`;
}

export function createFormatters(language: string) {
  const decimalSeparator = (0.5).toLocaleString(language).charAt(1);

  function formatNumber(value: number, fractionDigits = 0): string {
    const rounded = Number(value.toFixed(fractionDigits));
    const digits = Math.abs(rounded).toFixed(fractionDigits).replace('.', decimalSeparator);
    return rounded < 0 ? MINUS_SIGN + digits : digits;
  }

  function formatSigned(value: number, fractionDigits = 0): string {
    const sign = Number(value.toFixed(fractionDigits)) > 0 ? '+' : '';
    return sign + formatNumber(value, fractionDigits);
  }

  function formatQuantity(value: number, unit: string, fractionDigits = 0): string {
    return formatNumber(value, fractionDigits) + NO_BREAK_SPACE + unit;
  }

  function formatByteCount(byteCount: number): string {
    const megabytes = byteCount / 1e6;
    if (megabytes >= 1000) return formatQuantity(megabytes / 1000, 'GB', 1);
    if (megabytes >= 0.1) return formatQuantity(megabytes, 'MB', megabytes < 100 ? 1 : 0);
    return formatQuantity(Math.ceil(byteCount / 1000), 'kB');
  }

  return {
    formatNumber,
    formatSigned,
    formatQuantity,
    formatByteCount,
    formatDecibels: (db: number) => `${formatSigned(db, 1)}${NO_BREAK_SPACE}dB`,
    formatCents: (cents: number) => `${formatSigned(cents)}¢`,
    formatBpm: (bpm: number) => formatQuantity(bpm, 'BPM', Math.round(bpm * 10) % 10 ? 1 : 0),
    formatPercent: (percent: number) => `${formatNumber(percent)}%`,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language), [language]);
}
