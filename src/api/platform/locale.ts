import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../services';

/** Lumber and decks are measured in feet and inches here, whatever the official system. */
const IMPERIAL_REGION_CODES = ['US', 'CA', 'PR'];

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    isMetric: !IMPERIAL_REGION_CODES.includes(locales[0].regionCode ?? 'US'),
  };
}
