import {
  divideRoundingDown,
  divideRoundingUp,
  isAtLeast,
  isAtMost,
  isGreaterThan,
  isLessThan,
  isSameLength,
} from './tolerance';

const ROUNDING_ERROR_MM = 1e-10;

test.each([
  ['isSameLength', isSameLength, ROUNDING_ERROR_MM, true],
  ['isSameLength', isSameLength, 0.01, false],
  ['isAtMost', isAtMost, ROUNDING_ERROR_MM, true],
  ['isAtMost', isAtMost, 0.01, false],
  ['isAtLeast', isAtLeast, -ROUNDING_ERROR_MM, true],
  ['isAtLeast', isAtLeast, -0.01, false],
  ['isLessThan', isLessThan, -ROUNDING_ERROR_MM, false],
  ['isLessThan', isLessThan, -0.01, true],
  ['isGreaterThan', isGreaterThan, ROUNDING_ERROR_MM, false],
  ['isGreaterThan', isGreaterThan, 0.01, true],
])('%s ignores only rounding error (case %#)', (_name, compare, differenceMm, expected) => {
  expect(compare(762 + differenceMm, 762)).toBe(expected);
});

test('NaN is within no limit', () => {
  expect([isAtMost(NaN, 1), isAtLeast(NaN, 1)]).toEqual([false, false]);
});

test('16 ft divided by 16 in rounds up to 12', () => {
  expect(divideRoundingUp(16 * 304.8, 16 * 25.4)).toBe(12);
});

test('a zero length rounds up to positive zero', () => {
  expect(divideRoundingUp(0, 406.4)).toBe(0);
});

test('a multiple that is short by rounding error does not round down', () => {
  expect(divideRoundingDown(4876.8 - ROUNDING_ERROR_MM, 406.4)).toBe(12);
});
