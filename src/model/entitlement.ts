export type PlanId = 'monthly' | 'yearly';

/** Times are milliseconds since the Unix epoch. */
export interface Entitlement {
  adFree: boolean;
  plan: PlanId | null;
  expiresAt: number | null;
  lastCheckedAt: number;
}
