import type { StorePurchase, SubscriptionStore } from '@pitchloom/billing';
import type { Entitlement, PlanId } from '../model/entitlement';
import type { Billing } from '../services/interfaces/Billing';
import { createListenerSet } from './listenerSet';
import type { NativeCalls } from './NativeCalls';
import { getNextRenewalTime } from './renewalDate';

const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'remove_ads_monthly',
  yearly: 'remove_ads_yearly',
};

/** Of several paid subscriptions, the one that lasts longest counts. */
function deriveEntitlement(paidPurchases: StorePurchase[], now: number): Entitlement {
  const subscriptions = PLAN_IDS.flatMap(plan =>
    paidPurchases
      .filter(purchase => purchase.productId === PRODUCT_IDS[plan])
      .map(({ purchasedAt, expiresAt }) => ({
        plan,
        // The store lists a subscription in its billing grace period with a past `expiresAt`.
        expiresAt: Math.max(now, expiresAt ?? getNextRenewalTime(plan, purchasedAt, now)),
      })),
  );
  const longest = subscriptions.sort((first, second) => second.expiresAt - first.expiresAt)[0];
  return longest
    ? { adFree: true, ...longest, lastCheckedAt: now }
    : { adFree: false, plan: null, expiresAt: null, lastCheckedAt: now };
}

export function createBilling(store: NativeCalls<SubscriptionStore>): Billing {
  const purchaseListeners = createListenerSet();
  store.setPurchaseListener(purchaseListeners.notifyListeners);

  /** Google refunds a purchase that stays unacknowledged for three days. Each check retries. */
  async function acknowledgePurchases(paidPurchases: StorePurchase[]): Promise<void> {
    const tokens = paidPurchases.flatMap(purchase => purchase.acknowledgementToken ?? []);
    await Promise.allSettled(tokens.map(token => store.acknowledgePurchase(token)));
  }

  async function checkEntitlement(): Promise<Entitlement> {
    const paidPurchases = (await store.getPurchases()).filter(purchase => !purchase.isPending);
    await acknowledgePurchases(paidPurchases);
    return deriveEntitlement(paidPurchases, Date.now());
  }

  return {
    async getPlans() {
      const products = await store.getProducts(Object.values(PRODUCT_IDS));
      return PLAN_IDS.map(id => {
        const product = products.find(({ productId }) => productId === PRODUCT_IDS[id]);
        if (!product) {
          throw new Error(`The store returned no product with productId ${PRODUCT_IDS[id]}`);
        }
        return { id, priceText: product.priceText };
      });
    },

    async purchasePlan(planId) {
      const status = await store.purchaseProduct(PRODUCT_IDS[planId]);
      if (status !== 'purchased') {
        return { status };
      }
      const entitlement = await checkEntitlement();
      // Google Play also answers "already owned" for a purchase whose payment is pending.
      return entitlement.adFree ? { status, entitlement } : { status: 'pending' };
    },

    async restorePurchases() {
      await store.syncPurchases();
      return checkEntitlement();
    },

    checkEntitlement,
    addPurchaseListener: purchaseListeners.addListener,
  };
}
