import { createStore } from 'zustand/vanilla';
import { isEntitlementActive, type Entitlement, type PlanId } from '../../model/entitlement';
import { logFailure } from '../diagnosticLog';
import type { PurchaseResult } from '../interfaces/Billing';
import type { Services } from '../interfaces/Services';

const ENTITLEMENT_KEY = 'entitlement';

interface EntitlementState {
  /** Null while the app shows ads. */
  activeEntitlement: Entitlement | null;
  /** A purchase awaits payment or a parent's approval. */
  isPurchasePending: boolean;
}

/** Holds the store's last answer, which applies until the store answers again or it expires. */
export class EntitlementStore {
  readonly store = createStore<EntitlementState>(() => ({
    activeEntitlement: null,
    isPurchasePending: false,
  }));

  /** Increases with each purchase event, so that a check that began earlier cannot undo it. */
  private revision = 0;

  constructor(private readonly services: Pick<Services, 'billing' | 'device' | 'keyValueStore'>) {}

  /** Reads the stored entitlement and keeps it current. It does not wait for the store. */
  async startTracking(): Promise<void> {
    const { billing, device, keyValueStore } = this.services;
    try {
      this.applyEntitlement(JSON.parse((await keyValueStore.getItem(ENTITLEMENT_KEY)) ?? 'null'));
    } catch (error) {
      logFailure('loadEntitlement', error);
    }
    billing.addPurchaseListener(() => {
      this.revision++;
      this.refreshEntitlement();
    });
    device.addForegroundListener(isForeground => isForeground && this.refreshEntitlement());
    this.refreshEntitlement();
  }

  async refreshEntitlement(): Promise<void> {
    // The grace period may have ended since the last answer.
    this.applyEntitlement(this.store.getState().activeEntitlement);
    const { revision } = this;
    try {
      const entitlement = await this.services.billing.checkEntitlement();
      if (revision === this.revision) await this.saveEntitlement(entitlement);
    } catch (error) {
      logFailure('checkEntitlement', error);
    }
  }

  /** Rejects when the store is unreachable. */
  async purchasePlan(planId: PlanId): Promise<PurchaseResult['status']> {
    const result = await this.services.billing.purchasePlan(planId);
    this.store.setState({ isPurchasePending: result.status === 'pending' });
    if (result.status === 'purchased') {
      this.revision++;
      await this.saveEntitlement(result.entitlement);
    }
    return result.status;
  }

  /** Resolves to true if a subscription was found. Rejects when the store is unreachable. */
  async restorePurchases(): Promise<boolean> {
    const entitlement = await this.services.billing.restorePurchases();
    this.revision++;
    await this.saveEntitlement(entitlement);
    return entitlement.adFree;
  }

  private applyEntitlement(entitlement: Entitlement | null): void {
    this.store.setState(
      entitlement && isEntitlementActive(entitlement, Date.now())
        ? { activeEntitlement: entitlement, isPurchasePending: false }
        : { activeEntitlement: null },
    );
  }

  private async saveEntitlement(entitlement: Entitlement): Promise<void> {
    this.applyEntitlement(entitlement);
    await this.services.keyValueStore
      .setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement))
      .catch(error => logFailure('saveEntitlement', error));
  }
}
