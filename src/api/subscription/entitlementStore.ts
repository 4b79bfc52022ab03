import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement, Services, StoreResult } from '../services';
import { ENTITLEMENT_KEY, isEntitlementActive, parseEntitlement } from './entitlement';

export interface EntitlementState {
  /** The store's last definite answer. */
  entitlement: Entitlement | null;
  isPremium: boolean;
  /** Ages the cache, then asks the store. A failure changes nothing more. */
  refreshEntitlement: () => Promise<void>;
  purchasePlan: (productId: string) => Promise<StoreResult<Entitlement>>;
  restorePurchases: () => Promise<StoreResult<Entitlement>>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

/** Reads only the cache, so that start-up never waits for the store. */
export async function loadEntitlementStore({
  secureStorage,
  subscription,
  clock,
}: Pick<Services, 'secureStorage' | 'subscription' | 'clock'>): Promise<EntitlementStore> {
  // The store can always answer again, so a cache that cannot be read or written is no error.
  const cached = parseEntitlement(await secureStorage.getItem(ENTITLEMENT_KEY).catch(() => null));
  let sequenceNumber = 0;
  let acceptedSequenceNumber = 0;

  return createStore<EntitlementState>((set, get) => {
    /** Ignores an answer that was requested before the accepted one, such as a slow refresh. */
    function acceptAnswer(
      result: StoreResult<Entitlement>,
      answerSequenceNumber = ++sequenceNumber,
    ): StoreResult<Entitlement> {
      if (result.ok && answerSequenceNumber > acceptedSequenceNumber) {
        acceptedSequenceNumber = answerSequenceNumber;
        const entitlement = result.value;
        set({ entitlement, isPremium: isEntitlementActive(entitlement, clock.getDate()) });
        secureStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement)).catch(() => undefined);
      }
      return result;
    }

    return {
      entitlement: cached,
      isPremium: isEntitlementActive(cached, clock.getDate()),
      refreshEntitlement: async () => {
        set({ isPremium: isEntitlementActive(get().entitlement, clock.getDate()) });
        const requestSequenceNumber = ++sequenceNumber;
        acceptAnswer(await subscription.getEntitlement(), requestSequenceNumber);
      },
      purchasePlan: async (productId) => acceptAnswer(await subscription.purchase(productId)),
      restorePurchases: async () => acceptAnswer(await subscription.restore()),
    };
  });
}
