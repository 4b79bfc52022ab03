// The JavaScript interface of the native module in modules/store-billing.

export interface PricingPhase {
  priceText: string;
  isFree: boolean;
  /** An ISO 8601 duration, such as `P1W`. */
  period: string;
  /** Google Play reports 0 for a phase that does not recur, and for one that never ends. */
  cycleCount: number;
}

export interface StoreOffer {
  /** Google Play's offer token; empty on iOS, where the store applies the offer itself. */
  token: string;
  /** The last phase is the recurring price. */
  phases: PricingPhase[];
}

export interface StoreProduct {
  productId: string;
  /** Only those for which the user is eligible. */
  offers: StoreOffer[];
}

export interface StorePurchase {
  productId: string;
  token: string;
  isPending: boolean;
  needsAcknowledgement: boolean;
  /** Google Play does not give this to apps. */
  expiresAtMs?: number | null;
}

/** A call rejects with the code ERR_OFFLINE, ERR_UNAVAILABLE, ERR_CANCELLED or ERR_REFUSED. */
export interface StoreBillingModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Resolves when the payment sheet closes with a completed or pending purchase. */
  purchase(productId: string, offerToken: string): Promise<void>;
  /** Subscriptions that are active, in a grace period or pending. */
  getPurchases(): Promise<StorePurchase[]>;
  acknowledgePurchase(token: string): Promise<void>;
  /** May ask the user to sign in to the store. */
  syncPurchases(): Promise<void>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}
