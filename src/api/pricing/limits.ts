import * as v from 'valibot';

import type { Range } from '../units/range';

export const PRICE_RANGE_CENTS: Range = { min: 0, max: 10_000_000 };
export const EXTRA_AMOUNT_RANGE_CENTS: Range = { min: 0, max: 1_000_000_000 };
export const MARGIN_RANGE_PERCENT: Range = { min: 0, max: 200 };
export const SALES_TAX_RANGE_PERCENT: Range = { min: 0, max: 30 };

export const MAX_EXTRA_LINE_COUNT = 20;
/** In Unicode code points. */
export const MAX_EXTRA_LABEL_LENGTH = 60;

export function createCentsSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export function createPercentSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}
