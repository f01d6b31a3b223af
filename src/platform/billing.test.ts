import type { PurchaseOutcome, StorePurchase } from '@pitchloom/billing';
import { createBilling } from './billing';

const NOW = Date.parse('2027-01-10');

function createPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    productId: 'remove_ads_monthly',
    purchasedAt: Date.parse('2026-11-20'),
    isPending: false,
    ...overrides,
  };
}

function createStore(purchases: StorePurchase[] = [], outcome: PurchaseOutcome = 'purchased') {
  return {
    getProducts: jest.fn(async () => [
      { productId: 'remove_ads_yearly', priceText: '19,99 €' },
      { productId: 'remove_ads_monthly', priceText: '2,99 €' },
    ]),
    purchaseProduct: jest.fn(async () => outcome),
    getPurchases: jest.fn(async () => purchases),
    syncPurchases: jest.fn(async () => {}),
    acknowledgePurchase: jest.fn(async () => {}),
    setPurchaseListener: jest.fn<void, [() => void]>(),
  };
}

const checkEntitlement = (purchases: StorePurchase[]) =>
  createBilling(createStore(purchases)).checkEntitlement();

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test("getPlans returns monthly, then yearly, with the store's prices", async () => {
  expect(await createBilling(createStore()).getPlans()).toEqual([
    { id: 'monthly', priceText: '2,99 €' },
    { id: 'yearly', priceText: '19,99 €' },
  ]);
});

test('getPlans rejects when the store omits a product', async () => {
  const store = createStore();
  store.getProducts.mockResolvedValue([]);

  await expect(createBilling(store).getPlans()).rejects.toThrow('remove_ads_monthly');
});

test('no purchase gives no entitlement', async () => {
  expect(await checkEntitlement([])).toEqual({
    adFree: false,
    plan: null,
    expiresAt: null,
    lastCheckedAt: NOW,
  });
});

test("the store's expiry time is used when it reports one", async () => {
  const expiresAt = Date.parse('2027-01-25');

  expect(await checkEntitlement([createPurchase({ expiresAt })])).toEqual({
    adFree: true,
    plan: 'monthly',
    expiresAt,
    lastCheckedAt: NOW,
  });
});

test('a purchase with no expiry time expires at its next renewal', async () => {
  const { expiresAt } = await checkEntitlement([createPurchase()]);

  expect(expiresAt).toBe(Date.parse('2027-01-20'));
});

test('a subscription in its billing grace period has not expired', async () => {
  const entitlement = await checkEntitlement([createPurchase({ expiresAt: NOW - 1e9 })]);

  expect(entitlement).toMatchObject({ adFree: true, expiresAt: NOW });
});

test('the subscription that lasts longest gives the plan', async () => {
  const purchases = [createPurchase(), createPurchase({ productId: 'remove_ads_yearly' })];

  expect((await checkEntitlement(purchases)).plan).toBe('yearly');
});

test.each([{ isPending: true }, { productId: 'another_product' }])(
  'a purchase with %j grants nothing',
  async overrides => {
    expect((await checkEntitlement([createPurchase(overrides)])).adFree).toBe(false);
  },
);

test('only paid purchases are acknowledged', async () => {
  const store = createStore([
    createPurchase({ acknowledgementToken: 'paid' }),
    createPurchase({ acknowledgementToken: 'pending', isPending: true }),
  ]);

  await createBilling(store).checkEntitlement();

  expect(store.acknowledgePurchase.mock.calls).toEqual([['paid']]);
});

test('a failed acknowledgement keeps the entitlement', async () => {
  const store = createStore([createPurchase({ acknowledgementToken: 'paid' })]);
  store.acknowledgePurchase.mockRejectedValue(new Error('Network error'));

  expect((await createBilling(store).checkEntitlement()).adFree).toBe(true);
});

test("purchasePlan buys the plan's product and returns its entitlement", async () => {
  const store = createStore([createPurchase({ productId: 'remove_ads_yearly' })]);

  const result = await createBilling(store).purchasePlan('yearly');

  expect(store.purchaseProduct).toHaveBeenCalledWith('remove_ads_yearly');
  expect(result).toMatchObject({ status: 'purchased', entitlement: { plan: 'yearly' } });
});

test.each(['cancelled', 'refused', 'pending'] as const)('purchasePlan reports %s', async status => {
  expect(await createBilling(createStore([], status)).purchasePlan('monthly')).toEqual({ status });
});

test('purchasePlan reports an owned but unpaid product as pending', async () => {
  const store = createStore([createPurchase({ isPending: true })]);

  expect(await createBilling(store).purchasePlan('monthly')).toEqual({ status: 'pending' });
});

test('restorePurchases finds a purchase that the synchronisation brings', async () => {
  const store = createStore();
  store.syncPurchases.mockImplementation(async () => {
    store.getPurchases.mockResolvedValue([createPurchase()]);
  });

  expect((await createBilling(store).restorePurchases()).adFree).toBe(true);
});

test('a purchase listener is called until it unsubscribes', () => {
  const store = createStore();
  const listener = jest.fn();
  const unsubscribe = createBilling(store).addPurchaseListener(listener);
  const [reportUpdate] = store.setPurchaseListener.mock.calls[0];

  reportUpdate();
  unsubscribe();
  reportUpdate();

  expect(listener).toHaveBeenCalledTimes(1);
});
