import { createSuccess, type Result } from '../result';
import { CENTS_PER_UNIT, CURRENCIES } from './formatMoney';
import { multiplyMoney } from './multiplyMoney';
import type { SeparatorRules } from './parseDecimal';
import { parseEntry, parseNumber, type NumberParseError } from './parseNumber';

const CURRENCY = `(?:(?:us|ca?|mx|au?|nz)?\\$|[€£]|${CURRENCIES.join('|')})`;
const CURRENCY_AFFIX_PATTERN = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, 'gi');

/** `1,250` is how the app shows a thousand; `1.250` is a thousand only to some users. */
const MONEY_RULES: SeparatorRules = { ',': 'thousands', '.': 'ambiguous' };

/** Parses `12.5`, `12,50`, `$1,200.00` or `1.200,00 €` into cents, rounded half up. */
export function parseMoney(text: string): Result<number, NumberParseError> {
  return parseEntry(text, (entry) => {
    const result = parseNumber(entry.replace(CURRENCY_AFFIX_PATTERN, ''), MONEY_RULES);
    return result.ok ? createSuccess(multiplyMoney(CENTS_PER_UNIT, result.value)) : result;
  });
}
