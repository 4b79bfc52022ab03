import { fitToRange, LENGTH_ENTRY_TOLERANCE_MM } from './range';

const RANGE_MM = { min: 300, max: 4000 };

test.each([
  [4000.5, 4000],
  [299.3, 300],
  [1234.5, 1234.5],
])('an entry of %p mm, within 1/32 in of the range, becomes %p', (valueMm, expectedMm) => {
  expect(fitToRange(valueMm, RANGE_MM, LENGTH_ENTRY_TOLERANCE_MM).value).toBe(expectedMm);
});

test.each([4001, 299, NaN])('an entry of %p mm is out of range', (valueMm) => {
  expect(fitToRange(valueMm, RANGE_MM, LENGTH_ENTRY_TOLERANCE_MM).error).toBe('out_of_range');
});
