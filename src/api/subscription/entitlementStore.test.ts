import { createTestServices, TEST_TIME } from '../../../test/support/createTestServices';
import { loadEntitlementStore } from './entitlementStore';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function getOffsetDate(offsetMs) {
  return new Date(Date.parse(TEST_TIME) + offsetMs);
}

async function loadRefreshedStore(services) {
  const store = await loadEntitlementStore(services);
  await store.getState().refreshEntitlement();
  return store;
}

test.each([
  ['exactly 7 days old', 7 * DAY_MS, null, true],
  ['7 days and 1 ms old', 7 * DAY_MS + 1, null, false],
  ['5 minutes in the future', -5 * MINUTE_MS, null, true],
  ['365 days in the future', -365 * DAY_MS, null, false],
  ['2 days old and expired yesterday', 2 * DAY_MS, getOffsetDate(-DAY_MS), false],
])('offline, with a cache that is %s', async (_title, ageMs, expiresAt, expectedIsPremium) => {
  const services = createTestServices({ storeMode: 'offline' });
  const cached = { premium: true, productId: 'any', expiresAt, checkedAt: getOffsetDate(-ageMs) };
  await services.secureStorage.setItem('entitlement', JSON.stringify(cached));
  expect((await loadRefreshedStore(services)).getState().isPremium).toBe(expectedIsPremium);
});

test('the cache ages while the app keeps running', async () => {
  const services = createTestServices({ isPremium: true, storeMode: 'offline' });
  const store = await loadEntitlementStore(services);
  services.clock.getDate.mockReturnValue(getOffsetDate(8 * DAY_MS));
  await store.getState().refreshEntitlement();
  expect(store.getState().isPremium).toBe(false);
});

test('a definite answer from the store replaces the cache', async () => {
  const services = createTestServices({ isPremium: true });
  await services.subscription.setPremium(false);
  await loadRefreshedStore(services);
  expect((await loadEntitlementStore(services)).getState().isPremium).toBe(false);
});

test('an unreadable keychain does not stop the store from granting Premium', async () => {
  const services = createTestServices({ isPremium: true });
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));
  expect((await loadRefreshedStore(services)).getState().isPremium).toBe(true);
});

test('a slow refresh does not undo a purchase that finished before it', async () => {
  const services = createTestServices();
  const store = await loadEntitlementStore(services);
  const freeAnswer = await services.subscription.getEntitlement();
  jest.spyOn(services.subscription, 'getEntitlement').mockImplementation(async () => {
    await store.getState().purchasePlan('joistwright.premium.annual');
    return freeAnswer;
  });
  await store.getState().refreshEntitlement();
  expect(store.getState().isPremium).toBe(true);
});
