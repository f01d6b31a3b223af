import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { createNodeKeyValueStore } from '../../../dev/host/createNodeKeyValueStore';
import { FakeBilling } from '../../../test/fakes/FakeBilling';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { waitUntil } from '../../../test/support/waitUntil';
import type { Entitlement } from '../../model/entitlement';
import { EntitlementStore } from './EntitlementStore';

const DAY_MS = 24 * 60 * 60 * 1000;
/** The fake store's monthly plan lasts 30 days. */
const GRACE_END_MS = 33 * DAY_MS;

function createServices() {
  const keyValueStore = createNodeKeyValueStore(createTemporaryDirectory());
  return { billing: new FakeBilling(), device: new FakeDevice(), keyValueStore };
}

async function launchStore(services = createServices()) {
  const entitlements = new EntitlementStore(services);
  await entitlements.startTracking();
  const isAdFree = () => entitlements.store.getState().activeEntitlement !== null;
  return { ...services, entitlements, isAdFree };
}

async function launchSubscribedStore() {
  const launch = await launchStore();
  await launch.entitlements.refreshEntitlement();
  await launch.entitlements.purchasePlan('monthly');
  return launch;
}

function advanceClock(durationMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

afterEach(() => jest.restoreAllMocks());

test.each(['cancelled', 'refused', 'pending'] as const)(
  'a %s purchase keeps the ads',
  async status => {
    const { billing, entitlements, isAdFree } = await launchStore();
    billing.purchaseStatus = status;

    expect(await entitlements.purchasePlan('yearly')).toBe(status);
    expect(isAdFree()).toBe(false);
  },
);

test('a pending purchase removes the ads when the store confirms it', async () => {
  const { billing, entitlements, isAdFree } = await launchStore();
  billing.purchaseStatus = 'pending';
  await entitlements.purchasePlan('yearly');

  billing.ownedPlan = 'yearly';
  billing.purchaseChanges.emit();

  await waitUntil(isAdFree);
  expect(entitlements.store.getState().isPurchasePending).toBe(false);
});

test('a launch uses the stored entitlement without waiting for a slow store', async () => {
  const firstLaunch = await launchSubscribedStore();
  firstLaunch.billing.checkEntitlement = () => new Promise(() => {});

  const { isAdFree } = await launchStore(firstLaunch);

  expect(isAdFree()).toBe(true);
});

test.each([
  ['just before', GRACE_END_MS - 60000, true],
  ['just after', GRACE_END_MS + 60000, false],
])(
  'with the store unreachable, a launch %s expiry plus 3 days',
  async (_when, elapsedMs, expected) => {
    const firstLaunch = await launchSubscribedStore();
    firstLaunch.billing.isReachable = false;
    advanceClock(elapsedMs);

    const { isAdFree } = await launchStore(firstLaunch);

    expect(isAdFree()).toBe(expected);
  },
);

test('the grace period also ends in an app that stays running', async () => {
  const { billing, device, isAdFree } = await launchSubscribedStore();
  billing.isReachable = false;
  advanceClock(GRACE_END_MS + 60000);

  device.foregroundChanges.emit(true);

  expect(isAdFree()).toBe(false);
});

test('a subscription that the store no longer lists ends without a grace period', async () => {
  const { billing, entitlements, isAdFree } = await launchSubscribedStore();
  billing.ownedPlan = null;

  await entitlements.refreshEntitlement();

  expect(isAdFree()).toBe(false);
});

test('a slow check from before a purchase does not undo it', async () => {
  const { billing, entitlements, isAdFree } = await launchStore();
  const staleEntitlement = await billing.checkEntitlement();
  let finishCheck = (_entitlement: Entitlement) => {};
  billing.checkEntitlement = () => new Promise(resolve => (finishCheck = resolve));
  const check = entitlements.refreshEntitlement();
  await entitlements.purchasePlan('monthly');

  finishCheck(staleEntitlement);
  await check;

  expect(isAdFree()).toBe(true);
});

test('an unreadable stored entitlement is replaced by the answer of the store', async () => {
  const services = createServices();
  await services.keyValueStore.setItem('entitlement', '{');
  services.billing.ownedPlan = 'yearly';

  const { entitlements, isAdFree } = await launchStore(services);

  await waitUntil(isAdFree);
  expect(entitlements.store.getState().activeEntitlement?.plan).toBe('yearly');
});
