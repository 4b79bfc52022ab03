import type { Result } from '../result';
import type { SeparatorRules } from './parseDecimal';
import { parseEntry, parseNumber, type NumberParseError } from './parseNumber';

/** No valid percentage reaches a thousand, and tax rates such as 8.875 have three decimals. */
const PERCENT_RULES: SeparatorRules = { ',': 'decimal', '.': 'decimal' };

/** Parses `20`, `7,5` or `8.875 %`. */
export function parsePercent(text: string): Result<number, NumberParseError> {
  return parseEntry(text, (entry) => parseNumber(entry.replace(/^% ?| ?%$/, ''), PERCENT_RULES));
}
