import { expoServices } from '../src/api/platform/expoServices';
import type { Services } from '../src/api/services';
import { createFakeSubscriptionService, STORE_MODES } from './fakes/fakeSubscriptionService';

interface StoreOptions {
  /** One of `STORE_MODES`. */
  store?: string;
  /** `1` starts a subscription and `0` ends it. */
  premium?: string;
}

/** The real adapters, except the keychain and the store, which Expo Go does not have. */
export function createDevServices({ store, premium }: StoreOptions): Services {
  const subscription = createFakeSubscriptionService(expoServices.storage, expoServices.clock);
  subscription.setMode(STORE_MODES.find((mode) => mode === store) ?? 'normal');
  if (premium !== undefined) void subscription.setPremium(premium !== '0');
  return { ...expoServices, secureStorage: expoServices.storage, subscription };
}
