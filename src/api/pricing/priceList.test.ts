import * as v from 'valibot';

import { DEFAULT_PRICE_LIST, PriceListSchema } from './priceList';

test('the default price list survives storage unchanged', () => {
  const stored = JSON.parse(JSON.stringify(DEFAULT_PRICE_LIST));
  expect(v.parse(PriceListSchema, stored)).toEqual(DEFAULT_PRICE_LIST);
});

test('the copy in each project takes under 3 KB', () => {
  expect(JSON.stringify(DEFAULT_PRICE_LIST).length).toBeLessThan(3000);
});

test.each([
  ['a missing price', { hardwareCents: { concrete: 675 } }],
  ['a negative price', { pieceCents: { 'pt_pine:2x8': { 12: -1 } } }],
  ['a fraction of a cent', { laborRate: { cents: 0.5, unit: 'sq_ft' } }],
  ['a margin over 200%', { marginPercent: 200.5 }],
  ['a margin of NaN', { marginPercent: NaN }],
  ['no stock length', { stockLengthsFt: { wood: [], composite: [12] } }],
])('a price list with %s is invalid', (_fault, changes) => {
  expect(v.is(PriceListSchema, { ...DEFAULT_PRICE_LIST, ...changes })).toBe(false);
});
