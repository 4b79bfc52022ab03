import * as v from 'valibot';

import { STANDARD_STOCK_LENGTHS_FT } from '../lumber/stockLengths';
import { CURRENCIES } from '../units/formatMoney';
import { DEFAULT_CENTS_PER_FOOT, DEFAULT_HARDWARE_CENTS } from './defaultPrices';
import { AREA_UNITS } from './laborRate';
import {
  createCentsSchema,
  createPercentSchema,
  MARGIN_RANGE_PERCENT,
  PRICE_RANGE_CENTS,
  SALES_TAX_RANGE_PERCENT,
} from './limits';

const PriceSchema = createCentsSchema(PRICE_RANGE_CENTS);
const SurchargeSchema = createPercentSchema({ min: 0, max: 100 });

/** Requires every key, so that a stored quote never falls back on a built-in price. */
function createPriceTableSchema(
  defaults: Record<string, number>,
): v.GenericSchema<Record<string, number>> {
  return v.object(v.entriesFromList(Object.keys(defaults), PriceSchema));
}

export const PriceListSchema = v.object({
  currency: v.picklist(CURRENCIES),
  /** The price of one pack, by `getHardwareKey`. */
  hardwareCents: createPriceTableSchema(DEFAULT_HARDWARE_CENTS),
  /** Typed prices of one board, by `getPiecePriceKey` and then by length in feet. */
  pieceCents: v.record(v.string(), v.record(v.pipe(v.string(), v.digits()), PriceSchema)),
  /** Prices each length that has no entry in `pieceCents`, by `getRateKey`. */
  centsPerFoot: createPriceTableSchema(DEFAULT_CENTS_PER_FOOT),
  /** Added to the rate for 18 and 20 ft boards, and for boards over 20 ft. */
  surchargePercent: v.object({ long: SurchargeSchema, oversize: SurchargeSchema }),
  laborRate: v.object({ cents: PriceSchema, unit: v.picklist(AREA_UNITS) }),
  marginPercent: createPercentSchema(MARGIN_RANGE_PERCENT),
  salesTaxPercent: createPercentSchema(SALES_TAX_RANGE_PERCENT),
  stockLengthsFt: v.object({
    wood: v.pipe(v.array(v.picklist(STANDARD_STOCK_LENGTHS_FT.wood)), v.nonEmpty()),
    composite: v.pipe(v.array(v.picklist(STANDARD_STOCK_LENGTHS_FT.composite)), v.nonEmpty()),
  }),
});

/** What Settings holds as defaults and each new project copies. */
export type PriceList = v.InferOutput<typeof PriceListSchema>;

export const DEFAULT_PRICE_LIST: PriceList = {
  currency: 'USD',
  hardwareCents: DEFAULT_HARDWARE_CENTS,
  pieceCents: {},
  centsPerFoot: DEFAULT_CENTS_PER_FOOT,
  surchargePercent: { long: 15, oversize: 50 },
  laborRate: { cents: 1800, unit: 'sq_ft' },
  marginPercent: 0,
  salesTaxPercent: 0,
  stockLengthsFt: STANDARD_STOCK_LENGTHS_FT,
};
