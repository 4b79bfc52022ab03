import { produce } from 'immer';

import { getUnitPriceCents, setRatePerFoot, setUnitPrice } from './itemPrices';
import { DEFAULT_PRICE_LIST } from './priceList';

const PINE_2X8 = { kind: 'lumber', material: 'southern_pine', size: '2x8' };
const CEDAR_DECKING = { kind: 'decking', material: 'cedar', size: '5/4', widthMm: 139.7 };

function getPiecePrice(product, lengthFt, priceList = DEFAULT_PRICE_LIST) {
  return getUnitPriceCents(priceList, { kind: 'stock', product, lengthFt });
}

function setPiecePrice(product, lengthFt, cents) {
  return produce(DEFAULT_PRICE_LIST, setUnitPrice({ kind: 'stock', product, lengthFt }, cents));
}

test.each([
  ['the rate per foot', 16, 2720],
  ['15% more per foot', 20, 3910],
  ['50% more per foot', 24, 6120],
])('a treated 2x8 costs %s at %i ft', (_rule, lengthFt, expectedCents) => {
  expect(getPiecePrice(PINE_2X8, lengthFt)).toBe(expectedCents);
});

test('a redwood or cedar frame is priced as cedar', () => {
  expect(getPiecePrice({ ...PINE_2X8, material: 'redwood_cedar' }, 10)).toBe(6250);
});

test('2x decking has its own rate', () => {
  expect(getPiecePrice({ ...CEDAR_DECKING, size: '2x' }, 10)).toBe(4250);
});

test('decking is priced in proportion to its width', () => {
  expect(getPiecePrice({ ...CEDAR_DECKING, widthMm: 88.9 }, 10)).toBe(1909);
});

test('a typed price applies to its own length only', () => {
  const priceList = setPiecePrice(PINE_2X8, 12, 1899);
  expect([10, 12].map((lengthFt) => getPiecePrice(PINE_2X8, lengthFt, priceList))).toEqual([
    1700, 1899,
  ]);
});

test('a typed price of zero is kept', () => {
  expect(getPiecePrice(PINE_2X8, 12, setPiecePrice(PINE_2X8, 12, 0))).toBe(0);
});

test('a typed decking price does not carry over to another board width', () => {
  const priceList = setPiecePrice({ ...CEDAR_DECKING, widthMm: 88.9 }, 10, 1500);
  expect(getPiecePrice(CEDAR_DECKING, 10, priceList)).toBe(3000);
});

test('a new rate per foot replaces the typed prices of its product', () => {
  const priceList = produce(setPiecePrice(PINE_2X8, 12, 1899), setRatePerFoot(PINE_2X8, 200));
  expect(getPiecePrice(PINE_2X8, 12, priceList)).toBe(2400);
});
