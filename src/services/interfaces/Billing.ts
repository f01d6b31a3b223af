import type { Entitlement, PlanId } from '../../model/entitlement';
import type { Unsubscribe } from './Unsubscribe';

export interface Plan {
  id: PlanId;
  /** The store's localised price. */
  priceText: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' | 'refused' | 'pending' };

/** Every call rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchasePlan(planId: PlanId): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restorePurchases(): Promise<Entitlement>;
  checkEntitlement(): Promise<Entitlement>;
  /** `listener` is called when a purchase changes outside `purchasePlan`, as a pending one does. */
  addPurchaseListener(listener: () => void): Unsubscribe;
}
