import { FAKE_PURCHASE_KEY, type StoreMode } from '../../dev/fakes/fakeSubscriptionService';
import type { Language } from '../../src/api/i18n/catalog';
import type { Project } from '../../src/api/project/projectSchema';
import type { DeviceLocale, Entitlement } from '../../src/api/services';
import { createDefaultSettings, type AppSettings } from '../../src/api/settings/appSettings';
import { getProjectKey, SETTINGS_KEY } from '../../src/api/storage/storageKeys';
import { ENTITLEMENT_KEY } from '../../src/api/subscription/entitlement';
import { PRODUCT_IDS } from '../../src/api/subscription/products';

export const TEST_LOCALE: DeviceLocale = { languageCodes: ['en'], isMetric: false };

/** The state in which the app starts. The default is a free user, past the disclaimer. */
export interface AppSeed {
  isFirstLaunch?: boolean;
  projects?: Project[];
  isPremium?: boolean;
  language?: Language;
  settings?: Partial<AppSettings>;
  storeMode?: StoreMode;
}

export function createStorageItems(seed: AppSeed): Record<string, string> {
  const { projects = [], language = 'en' } = seed;
  const settings: AppSettings = {
    ...createDefaultSettings(TEST_LOCALE),
    language,
    hasAcceptedDisclaimer: true,
    ...seed.settings,
  };
  return {
    ...(!seed.isFirstLaunch && { [SETTINGS_KEY]: JSON.stringify(settings) }),
    ...Object.fromEntries(
      projects.map((project) => [getProjectKey(project.id), JSON.stringify(project)]),
    ),
  };
}

/** The cached entitlement and the fake store's own record of the purchase. */
export function createPremiumItems({ isPremium }: AppSeed, now: Date): Record<string, string> {
  if (!isPremium) return {};
  const productId = PRODUCT_IDS.annual;
  const entitlement: Entitlement = {
    premium: true,
    productId,
    expiresAt: null,
    checkedAt: now.toISOString(),
  };
  return { [ENTITLEMENT_KEY]: JSON.stringify(entitlement), [FAKE_PURCHASE_KEY]: productId };
}
