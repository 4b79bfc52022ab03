import { parseMoney } from './parseMoney';

test.each([
  ['0', 0],
  ['12.5', 1250],
  ['12,50', 1250],
  ['.99', 99],
  ['1.13', 113],
  [' $ 20 ', 2000],
  ['1,250', 125_000],
  ['$1,200.00', 120_000],
  ['1.200,00 €', 120_000],
  ['1 200,50', 120_050],
  ['MX$35.10', 3510],
  ['18 usd', 1800],
  ['0.125', 13],
])('%j is %i cents', (text, expectedCents) => {
  expect(parseMoney(text)).toEqual({ ok: true, value: expectedCents });
});

test.each([
  ['', 'empty'],
  ['$', 'empty'],
  ['-5', 'negative'],
  ['-$5', 'negative'],
  ['$-5', 'negative'],
  ['abc', 'malformed'],
  ['1.2.3', 'malformed'],
  ['1e3', 'malformed'],
  ['5%', 'malformed'],
  ['1.250', 'ambiguous_separator'],
])('%j is refused as %s', (text, expectedError) => {
  expect(parseMoney(text)).toEqual({ ok: false, error: expectedError });
});
