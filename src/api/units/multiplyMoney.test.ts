import { getPercentOfMoney, multiplyMoney } from './multiplyMoney';

test('a line of 12.5 at 1.29 rounds half up to 16.13', () => {
  expect(multiplyMoney(129, 12.5)).toBe(1613);
});

test('a half cent that floating point puts just below the half still rounds up', () => {
  expect(multiplyMoney(100, 1.005)).toBe(101);
});

test('a percentage with three decimals is exact', () => {
  expect(getPercentOfMoney(100_400, 8.875)).toBe(8911);
});
