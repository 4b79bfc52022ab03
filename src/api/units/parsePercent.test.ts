import { parsePercent } from './parsePercent';

test.each([
  ['20', 20],
  ['20%', 20],
  ['7,5 %', 7.5],
  ['8.875', 8.875],
  ['8,875', 8.875],
])('%j is %d percent', (text, expectedPercent) => {
  expect(parsePercent(text)).toEqual({ ok: true, value: expectedPercent });
});

test.each([
  ['%', 'empty'],
  ['-1%', 'negative'],
  ['$20', 'malformed'],
])('%j is refused as %s', (text, expectedError) => {
  expect(parsePercent(text)).toEqual({ ok: false, error: expectedError });
});
