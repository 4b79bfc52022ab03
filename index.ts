import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { expoServices } from './src/api/platform/expoServices';
import { secureStorage } from './src/api/platform/secureStorage';
import { storeBillingModule } from './src/api/platform/storeBilling';
import type { Services } from './src/api/services';
import { createStoreSubscriptionService } from './src/api/subscription/storeSubscriptionService';
import { App } from './src/App';

const services: Services = {
  ...expoServices,
  secureStorage,
  subscription: createStoreSubscriptionService(storeBillingModule, expoServices.clock),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, onReady: hide }));
