import { formatNumber } from './formatNumber';

/** Each has 100 minor units, which the code calls cents. */
export const CURRENCIES = ['USD', 'CAD', 'MXN', 'EUR', 'GBP', 'AUD', 'NZD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  USD: '$',
  CAD: 'CA$',
  MXN: 'MX$',
  EUR: '€',
  GBP: '£',
  AUD: 'A$',
  NZD: 'NZ$',
};

export const CENTS_PER_UNIT = 100;

/** An amount without its symbol, such as `1,200.00`. */
export function formatMoneyAmount(cents: number): string {
  return formatNumber(cents / CENTS_PER_UNIT, 2);
}

/** Such as `$1,200.00` or `−$35.10`. */
export function formatMoney(cents: number, currency: Currency): string {
  const sign = cents < 0 ? '−' : '';
  return `${sign}${CURRENCY_SYMBOLS[currency]}${formatMoneyAmount(Math.abs(cents))}`;
}
