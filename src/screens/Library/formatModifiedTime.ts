import type { TFunction } from 'i18next';

const MINUTE_MS = 60 * 1000;

export function formatModifiedTime(
  modifiedAt: number,
  now: Date,
  t: TFunction<'library'>,
  language: string,
): string {
  const minuteCount = Math.floor((now.getTime() - modifiedAt) / MINUTE_MS);
  const getDayStart = (dayOffset: number) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset).getTime();
  if (minuteCount < 1) return t('justNow');
  if (minuteCount < 60) return t('minutesAgo', { count: minuteCount });
  if (modifiedAt >= getDayStart(0)) return t('hoursAgo', { count: Math.floor(minuteCount / 60) });
  if (modifiedAt >= getDayStart(-1)) return t('yesterday');
  const year = modifiedAt < getDayStart(-300) ? 'numeric' : undefined;
  return new Date(modifiedAt).toLocaleDateString(language, {
    day: 'numeric',
    month: 'short',
    year,
  });
}
