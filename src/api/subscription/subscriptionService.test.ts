import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createFakeSubscriptionService } from '../../../dev/fakes/fakeSubscriptionService';
import { createStoreSubscriptionService } from './storeSubscriptionService';

const MONTHLY = 'joistwright.premium.monthly';
const ANNUAL = 'joistwright.premium.annual';
const NOW = '2027-01-08T12:00:00.000Z';
const clock = { getDate: () => new Date(NOW) };

const FREE_ENTITLEMENT = { premium: false, productId: null, expiresAt: null, checkedAt: NOW };
const ANNUAL_ENTITLEMENT = { ...FREE_ENTITLEMENT, premium: true, productId: ANNUAL };
const TRIAL_PHASE = { priceText: 'Free', isFree: true, period: 'P7D', cycleCount: 1 };
const ANNUAL_PHASE = { priceText: '$59.99', isFree: false, period: 'P1Y', cycleCount: 0 };
const MONTHLY_PHASE = { ...ANNUAL_PHASE, priceText: '$9.99', period: 'P1M' };

function createPurchase(overrides = {}) {
  return {
    productId: ANNUAL,
    token: 'token-1',
    isPending: false,
    needsAcknowledgement: true,
    ...overrides,
  };
}

/** The production service over a stand-in for the native module. */
function createProductionStore(initialPurchases = []) {
  let purchases = initialPurchases;
  let mode = 'normal';
  const listeners = new Set();
  function rejectInModes(...failingModes) {
    if (failingModes.includes(mode))
      throw Object.assign(new Error(mode), { code: `ERR_${mode.toUpperCase()}` });
  }
  const billingModule = {
    getProducts: jest.fn(async () => {
      rejectInModes('offline', 'unavailable');
      const trialOffer = { token: 'trial', phases: [TRIAL_PHASE, ANNUAL_PHASE] };
      return [
        { productId: ANNUAL, offers: [{ token: 'base', phases: [ANNUAL_PHASE] }, trialOffer] },
        { productId: MONTHLY, offers: [{ token: 'base', phases: [MONTHLY_PHASE] }] },
      ];
    }),
    purchase: jest.fn(async (productId) => {
      rejectInModes('refused', 'cancelled');
      purchases = [createPurchase({ productId, isPending: mode === 'pending' })];
    }),
    getPurchases: async () => purchases,
    acknowledgePurchase: jest.fn(async () => undefined),
    syncPurchases: async () => undefined,
    addListener: (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return {
    ...createStoreSubscriptionService(billingModule, clock),
    billingModule,
    setMode: (nextMode) => (mode = nextMode),
    setPremium: async (isPremium) => {
      purchases = isPremium ? [createPurchase()] : [];
      for (const listener of listeners) listener();
    },
  };
}

describe.each([
  ['production service', () => createProductionStore()],
  ['fake', () => createFakeSubscriptionService(createFakeStorage(), clock)],
])('contract of the %s', (_name, createStore) => {
  let store;
  beforeEach(() => {
    store = createStore();
  });

  test('lists the monthly and annual plans with price and trial', async () => {
    expect((await store.getPlans()).value).toEqual([
      { productId: MONTHLY, period: 'monthly', priceText: '$9.99', freeTrial: null },
      {
        productId: ANNUAL,
        period: 'annual',
        priceText: '$59.99',
        freeTrial: { count: 7, unit: 'day' },
      },
    ]);
  });

  test('a purchase returns the new entitlement', async () => {
    expect((await store.purchase(ANNUAL)).value).toEqual(ANNUAL_ENTITLEMENT);
  });

  test('restore returns an earlier purchase', async () => {
    await store.purchase(ANNUAL);
    expect((await store.restore()).value).toEqual(ANNUAL_ENTITLEMENT);
  });

  test.each(['refused', 'cancelled', 'pending'])('a %s purchase grants nothing', async (mode) => {
    store.setMode(mode);
    expect((await store.purchase(ANNUAL)).error).toBe(mode);
    expect((await store.getEntitlement()).value).toEqual(FREE_ENTITLEMENT);
  });

  test.each(['offline', 'unavailable'])('every call fails when the store is %s', async (mode) => {
    store.setMode(mode);
    const calls = [
      store.getPlans(),
      store.purchase(ANNUAL),
      store.restore(),
      store.getEntitlement(),
    ];
    expect(await Promise.all(calls)).toEqual(Array(4).fill({ ok: false, error: mode }));
  });

  test('a purchase that completes later is reported to listeners', async () => {
    const listener = jest.fn();
    store.addChangeListener(listener);
    await store.setPremium(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the production service', () => {
  test('reports the store as unavailable without the native module', async () => {
    expect((await createStoreSubscriptionService(null, clock).getPlans()).error).toBe(
      'unavailable',
    );
  });

  test('buys the trial offer that it listed', async () => {
    const store = createProductionStore();
    await store.purchase(ANNUAL);
    expect(store.billingModule.purchase).toHaveBeenCalledWith(ANNUAL, 'trial');
  });

  test('does not sell a second plan to a subscriber', async () => {
    const store = createProductionStore([createPurchase()]);
    await store.purchase(MONTHLY);
    expect(store.billingModule.purchase).not.toHaveBeenCalled();
  });

  test('acknowledges completed purchases and not pending ones', async () => {
    const store = createProductionStore([
      createPurchase(),
      createPurchase({ token: 'token-2', isPending: true }),
    ]);
    await store.getEntitlement();
    expect(store.billingModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  test('grants a purchase whose acknowledgement failed', async () => {
    const store = createProductionStore([createPurchase()]);
    store.billingModule.acknowledgePurchase.mockRejectedValue(new Error('offline'));
    expect((await store.getEntitlement()).value).toEqual(ANNUAL_ENTITLEMENT);
  });

  test.each([
    ['keeps a future end date', '2027-02-01T00:00:00.000Z', '2027-02-01T00:00:00.000Z'],
    ['drops the past end date of a grace period', '2027-01-07T00:00:00.000Z', null],
  ])('%s', async (_title, storeExpiry, expiresAt) => {
    const store = createProductionStore([createPurchase({ expiresAtMs: Date.parse(storeExpiry) })]);
    expect((await store.getEntitlement()).value).toEqual({ ...ANNUAL_ENTITLEMENT, expiresAt });
  });
});
