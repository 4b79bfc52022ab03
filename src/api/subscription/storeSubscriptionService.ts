import { findMaxBy } from '../collections';
import { createFailure, createSuccess } from '../result';
import type { Clock, Entitlement, StoreError, StoreResult, SubscriptionService } from '../services';
import { PRODUCT_IDS } from './products';
import type { StoreBillingModule } from './storeBillingModule';
import { selectPlanOffers, type PlanOffer } from './storeOffers';

const PREMIUM_PRODUCT_IDS: string[] = Object.values(PRODUCT_IDS);

const STORE_ERROR_BY_CODE = new Map<unknown, StoreError>([
  ['ERR_OFFLINE', 'offline'],
  ['ERR_CANCELLED', 'cancelled'],
  ['ERR_REFUSED', 'refused'],
]);

function getStoreError(error: unknown): StoreError {
  const code = error instanceof Object && 'code' in error ? error.code : undefined;
  return STORE_ERROR_BY_CODE.get(code) ?? 'unavailable';
}

async function getPlanOffers(store: StoreBillingModule): Promise<PlanOffer[]> {
  return selectPlanOffers(await store.getProducts(PREMIUM_PRODUCT_IDS));
}

async function readEntitlement(store: StoreBillingModule, clock: Clock): Promise<Entitlement> {
  const purchases = (await store.getPurchases()).filter(
    ({ productId, isPending }) => PREMIUM_PRODUCT_IDS.includes(productId) && !isPending,
  );
  // Google Play refunds an unacknowledged purchase after three days. The next read retries.
  await Promise.allSettled(
    purchases
      .filter(({ needsAcknowledgement }) => needsAcknowledgement)
      .map(({ token }) => store.acknowledgePurchase(token)),
  );
  const purchase = findMaxBy(purchases, ({ expiresAtMs }) => expiresAtMs ?? Infinity);
  const now = clock.getDate();
  const expiresAtMs = purchase?.expiresAtMs ?? 0;
  return {
    premium: purchase !== undefined,
    productId: purchase?.productId ?? null,
    // A subscription that the store still lists after its end date is in its grace period.
    expiresAt: expiresAtMs > now.getTime() ? new Date(expiresAtMs).toISOString() : null,
    checkedAt: now.toISOString(),
  };
}

/** Offline, both stores list purchases from a cache. The product query proves a connection. */
async function readOnlineEntitlement(
  store: StoreBillingModule,
  clock: Clock,
): Promise<StoreResult<Entitlement>> {
  await store.getProducts(PREMIUM_PRODUCT_IDS);
  return createSuccess(await readEntitlement(store, clock));
}

/** `billingModule` is null in an app built without it, which reports the store as unavailable. */
export function createStoreSubscriptionService(
  billingModule: StoreBillingModule | null,
  clock: Clock,
): SubscriptionService {
  async function callStore<T>(
    operation: (store: StoreBillingModule) => Promise<StoreResult<T>>,
  ): Promise<StoreResult<T>> {
    if (!billingModule) return createFailure('unavailable');
    try {
      return await operation(billingModule);
    } catch (error) {
      return createFailure(getStoreError(error));
    }
  }

  return {
    getPlans: () =>
      callStore(async (store) => {
        const plans = (await getPlanOffers(store)).map(({ plan }) => plan);
        return plans.length > 0 ? createSuccess(plans) : createFailure('unavailable');
      }),

    purchase: (productId) =>
      callStore(async (store) => {
        const offer = (await getPlanOffers(store)).find(({ plan }) => plan.productId === productId);
        if (!offer) return createFailure('unavailable');
        // Google Play would sell the second plan to a user who already pays for the first.
        const existingEntitlement = await readEntitlement(store, clock);
        if (existingEntitlement.premium) return createSuccess(existingEntitlement);
        await store.purchase(productId, offer.offerToken);
        const entitlement = await readEntitlement(store, clock);
        return entitlement.premium ? createSuccess(entitlement) : createFailure('pending');
      }),

    restore: () =>
      callStore(async (store) => {
        await store.syncPurchases();
        return readOnlineEntitlement(store, clock);
      }),

    getEntitlement: () => callStore((store) => readOnlineEntitlement(store, clock)),

    addChangeListener: (listener) => {
      const subscription = billingModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}
