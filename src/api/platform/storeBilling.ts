import { requireOptionalNativeModule } from 'expo';

import type { StoreBillingModule } from '../subscription/storeBillingModule';

/** Null in an app that was built without modules/store-billing. */
export const storeBillingModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
