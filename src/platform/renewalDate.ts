import type { PlanId } from '../model/entitlement';

const PERIOD_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, yearly: 12 };

/** A day that the resulting month lacks becomes that month's last day. */
function addMonths(time: number, monthCount: number): number {
  const date = new Date(time);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  if (date.getUTCDate() !== dayOfMonth) {
    date.setUTCDate(0);
  }
  return date.getTime();
}

/** Returns the first renewal after `now`. All times are milliseconds since the Unix epoch. */
export function getNextRenewalTime(planId: PlanId, purchasedAt: number, now: number): number {
  const periodMonthCount = PERIOD_MONTH_COUNTS[planId];
  let monthCount = periodMonthCount;
  while (addMonths(purchasedAt, monthCount) <= now) {
    monthCount += periodMonthCount;
  }
  return addMonths(purchasedAt, monthCount);
}
