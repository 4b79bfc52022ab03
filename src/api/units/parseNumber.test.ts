import { parseNumber } from './parseNumber';

test.each([
  ['40', 40],
  [' 12,5 ', 12.5],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
])('parseNumber reads %p as %p', (text, expected) => {
  expect(parseNumber(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['', 'empty'],
  ['-4', 'negative'],
  ['1,250', 'ambiguous_separator'],
  ['1e3', 'malformed'],
  ['0x10', 'malformed'],
])('parseNumber refuses %p as %s', (text, expectedError) => {
  expect(parseNumber(text)).toEqual({ ok: false, error: expectedError });
});
