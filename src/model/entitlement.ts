export type PlanId = 'monthly' | 'yearly';

/** Times are milliseconds since the Unix epoch. */
export interface Entitlement {
  adFree: boolean;
  plan: PlanId | null;
  expiresAt: number | null;
  lastCheckedAt: number;
}

/** Covers a renewal that the app cannot confirm while the store is unreachable. */
export const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export function isEntitlementActive({ adFree, expiresAt }: Entitlement, now: number): boolean {
  return adFree && (expiresAt === null || now <= expiresAt + GRACE_PERIOD_MS);
}
