import { DEFAULT_PRICE_LIST } from '../pricing/priceList';
import { calculateCost } from './cost';

const AREA_192_SQ_FT_MM2 = 3657.6 * 4876.8;
const TEN_BAGS = {
  category: 'concrete',
  item: { kind: 'hardware', name: 'concrete' },
  requiredQuantity: 5.4,
  purchaseQuantity: 10,
};

function getCost({ lines = [], extraCents = 0, units = 'imperial', ...prices }) {
  const priceList = { ...DEFAULT_PRICE_LIST, laborRate: { cents: 0, unit: 'sq_ft' }, ...prices };
  const extraLines = [{ id: 'extra-1', label: 'Permit', amountCents: extraCents }];
  return calculateCost({ priceList, extraLines, units }, lines, AREA_192_SQ_FT_MM2);
}

test.each([
  [100_000, 20, 120_000],
  [100_030, 15, 115_035],
])(
  '%i cents with a margin of %i percent total %i cents',
  (extraCents, marginPercent, expectedCents) => {
    expect(getCost({ extraCents, marginPercent }).totalCents).toBe(expectedCents);
  },
);

test('a line costs its purchase quantity times its unit price', () => {
  expect(getCost({ lines: [TEN_BAGS] }).totalCents).toBe(6750);
});

test.each(['imperial', 'metric'])('192 ft² at 15.00 per ft² is 2,880.00 in %s units', (units) => {
  expect(getCost({ units, laborRate: { cents: 1500, unit: 'sq_ft' } }).totalCents).toBe(288_000);
});

test('a rate per m² applies to the area as displayed, 17.84 m²', () => {
  expect(getCost({ laborRate: { cents: 10_000, unit: 'sq_m' } }).laborCents).toBe(178_400);
});

test('sales tax applies to materials only', () => {
  const laborRate = { cents: 1500, unit: 'sq_ft' };
  expect(
    getCost({ lines: [TEN_BAGS], extraCents: 5000, laborRate, salesTaxPercent: 10 }).salesTaxCents,
  ).toBe(675);
});

test('the margin applies to sales tax too', () => {
  expect(getCost({ lines: [TEN_BAGS], salesTaxPercent: 10, marginPercent: 20 }).totalCents).toBe(
    8910,
  );
});

test.each([
  ['imperial', 1000],
  ['metric', 10_764],
])('the price per area follows the %s units of the project', (units, expectedCents) => {
  expect(getCost({ units, extraCents: 192_000 }).totalPerAreaCents).toBe(expectedCents);
});
