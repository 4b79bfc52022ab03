import * as v from 'valibot';

import { LANGUAGES } from '../i18n/catalog';
import { DEFAULT_PRICE_LIST, PriceListSchema } from '../pricing/priceList';
import type { DeviceLocale } from '../services';
import { UNIT_SYSTEMS } from '../units/conversion';

export const SETTINGS_SCHEMA_VERSION = 1;

/** In Unicode code points. */
export const MAX_BUSINESS_TEXT_LENGTH = 120;

const BusinessTextSchema = v.pipe(
  v.string(),
  v.check((text) => Array.from(text).length <= MAX_BUSINESS_TEXT_LENGTH),
);
const LanguageSchema = v.picklist(LANGUAGES);

export const AppSettingsSchema = v.object({
  schemaVersion: v.literal(SETTINGS_SCHEMA_VERSION),
  language: LanguageSchema,
  defaultUnits: v.picklist(UNIT_SYSTEMS),
  inkSaving: v.boolean(),
  hasAcceptedDisclaimer: v.boolean(),
  /** Printed on documents. Any field may be empty. */
  business: v.object({
    companyName: BusinessTextSchema,
    phone: BusinessTextSchema,
    email: BusinessTextSchema,
    address: BusinessTextSchema,
    licenseNumber: BusinessTextSchema,
  }),
  defaultPriceList: PriceListSchema,
});

export type AppSettings = v.InferOutput<typeof AppSettingsSchema>;
export type BusinessDetails = AppSettings['business'];

export function createDefaultSettings({ languageCodes, isMetric }: DeviceLocale): AppSettings {
  return {
    schemaVersion: SETTINGS_SCHEMA_VERSION,
    language: languageCodes.find((code) => v.is(LanguageSchema, code)) ?? 'en',
    defaultUnits: isMetric ? 'metric' : 'imperial',
    inkSaving: false,
    hasAcceptedDisclaimer: false,
    business: { companyName: '', phone: '', email: '', address: '', licenseNumber: '' },
    defaultPriceList: DEFAULT_PRICE_LIST,
  };
}
