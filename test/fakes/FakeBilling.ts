import { Emitter } from '../../dev/fakes/Emitter';
import type { Entitlement, PlanId } from '../../src/model/entitlement';
import type { Billing, Plan, PurchaseResult } from '../../src/services/interfaces/Billing';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_BY_PLAN = { monthly: 30, yearly: 365 };

/** A test store. Pass one instance to two apps to model a reinstallation. */
export class FakeBilling implements Billing {
  delayMs = 0;
  isReachable = true;
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  ownedPlan: PlanId | null = null;
  /** False models a new installation, which learns of a purchase only through Restore. */
  isSynced = true;
  readonly purchaseChanges = new Emitter();

  addPurchaseListener = this.purchaseChanges.addListener;

  async getPlans(): Promise<Plan[]> {
    await this.simulateRequest();
    return [
      { id: 'monthly', priceText: '$1.99' },
      { id: 'yearly', priceText: '$11.99' },
    ];
  }

  async purchasePlan(planId: PlanId): Promise<PurchaseResult> {
    await this.simulateRequest();
    if (this.purchaseStatus !== 'purchased') return { status: this.purchaseStatus };
    this.ownedPlan = planId;
    this.isSynced = true;
    return { status: 'purchased', entitlement: this.getEntitlement() };
  }

  async restorePurchases(): Promise<Entitlement> {
    await this.simulateRequest();
    this.isSynced = true;
    return this.getEntitlement();
  }

  async checkEntitlement(): Promise<Entitlement> {
    await this.simulateRequest();
    return this.getEntitlement();
  }

  private getEntitlement(): Entitlement {
    const plan = this.isSynced ? this.ownedPlan : null;
    const expiresAt = plan && Date.now() + DAYS_BY_PLAN[plan] * DAY_MS;
    return { adFree: plan !== null, plan, expiresAt, lastCheckedAt: Date.now() };
  }

  private async simulateRequest(): Promise<void> {
    if (this.delayMs > 0) await new Promise(resolve => setTimeout(resolve, this.delayMs));
    if (!this.isReachable) throw new Error('The fake store is unreachable');
  }
}
