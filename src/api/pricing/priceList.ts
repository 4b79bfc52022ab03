import * as v from 'valibot';

import { STANDARD_STOCK_LENGTHS_FT } from '../lumber/stockLengths';

export const PriceListSchema = v.object({
  stockLengthsFt: v.object({
    wood: v.pipe(v.array(v.picklist(STANDARD_STOCK_LENGTHS_FT.wood)), v.nonEmpty()),
    composite: v.pipe(v.array(v.picklist(STANDARD_STOCK_LENGTHS_FT.composite)), v.nonEmpty()),
  }),
});

/** What Settings holds as defaults and each new project copies. */
export type PriceList = v.InferOutput<typeof PriceListSchema>;

export const DEFAULT_PRICE_LIST: PriceList = { stockLengthsFt: STANDARD_STOCK_LENGTHS_FT };
