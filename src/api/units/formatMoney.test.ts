import { formatMoney } from './formatMoney';

test.each([
  [120_000, 'USD', '$1,200.00'],
  [5, 'EUR', '€0.05'],
  [123_456_789, 'MXN', 'MX$1,234,567.89'],
  [-3510, 'USD', '−$35.10'],
])('%i cents of %s read %s', (cents, currency, expectedText) => {
  expect(formatMoney(cents, currency)).toBe(expectedText);
});
