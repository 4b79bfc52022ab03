import { createFailure, createSuccess } from '../../src/api/result';
import type {
  Clock,
  Entitlement,
  KeyValueStorage,
  StoreResult,
  SubscriptionPlan,
  SubscriptionService,
} from '../../src/api/services';
import { PRODUCT_IDS } from '../../src/api/subscription/products';

/** `offline` and `unavailable` fail every call; the last three are outcomes of a purchase. */
export const STORE_MODES = [
  'normal',
  'slow',
  'offline',
  'unavailable',
  'refused',
  'cancelled',
  'pending',
] as const;
export type StoreMode = (typeof STORE_MODES)[number];

/** Holds the product id that the fake store's account owns. */
export const FAKE_PURCHASE_KEY = 'fake-store:productId';

/** Longer than the paywall's timeout. */
const SLOW_DELAY_MS = 40_000;

const PLANS: SubscriptionPlan[] = [
  { productId: PRODUCT_IDS.monthly, period: 'monthly', priceText: '$9.99', freeTrial: null },
  {
    productId: PRODUCT_IDS.annual,
    period: 'annual',
    priceText: '$59.99',
    freeTrial: { count: 7, unit: 'day' },
  },
];

export interface FakeSubscriptionService extends SubscriptionService {
  setMode(mode: StoreMode): void;
  /** Acts as the store does when a pending purchase completes or a subscription ends. */
  setPremium(isPremium: boolean): Promise<void>;
}

export function createFakeSubscriptionService(
  accountStorage: KeyValueStorage,
  clock: Clock,
): FakeSubscriptionService {
  const listeners = new Set<() => void>();
  let mode: StoreMode = 'normal';

  async function callStore<T>(operation: () => Promise<StoreResult<T>>): Promise<StoreResult<T>> {
    if (mode === 'offline' || mode === 'unavailable') return createFailure(mode);
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return operation();
  }

  async function readEntitlement(): Promise<StoreResult<Entitlement>> {
    const productId = await accountStorage.getItem(FAKE_PURCHASE_KEY);
    const checkedAt = clock.getDate().toISOString();
    return createSuccess({ premium: productId !== null, productId, expiresAt: null, checkedAt });
  }

  return {
    getPlans: () => callStore(async () => createSuccess(PLANS)),
    purchase: (productId) =>
      callStore(async () => {
        if (mode !== 'normal' && mode !== 'slow') return createFailure(mode);
        await accountStorage.setItem(FAKE_PURCHASE_KEY, productId);
        return readEntitlement();
      }),
    restore: () => callStore(readEntitlement),
    getEntitlement: () => callStore(readEntitlement),
    addChangeListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setMode: (nextMode) => {
      mode = nextMode;
    },
    setPremium: async (isPremium) => {
      if (isPremium) await accountStorage.setItem(FAKE_PURCHASE_KEY, PRODUCT_IDS.annual);
      else await accountStorage.removeItem(FAKE_PURCHASE_KEY);
      for (const listener of listeners) listener();
    },
  };
}
