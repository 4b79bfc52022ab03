import { createFailure, type Result } from '../result';
import { MAX_ENTRY_LENGTH, normalizeEntry } from './normalizeEntry';
import { parseDecimal, type DecimalParseError, type SeparatorRules } from './parseDecimal';

export type NumberParseError = 'empty' | 'negative' | 'too_long' | DecimalParseError;

const PLAIN_NUMBER_RULES: SeparatorRules = { ',': 'ambiguous', '.': 'decimal' };

/** Refuses text that no numeric field accepts, and passes the rest, normalized, to `parse`. */
export function parseEntry<E>(
  text: string,
  parse: (entry: string) => Result<number, E>,
): Result<number, E | NumberParseError> {
  if (text.trim().length > MAX_ENTRY_LENGTH) return createFailure('too_long');
  const entry = normalizeEntry(text.trim());
  if (entry === '') return createFailure('empty');
  return entry.startsWith('-') ? createFailure('negative') : parse(entry);
}

/** Parses a non-negative number that has no unit. */
export function parseNumber(
  text: string,
  rules: SeparatorRules = PLAIN_NUMBER_RULES,
): Result<number, NumberParseError> {
  return parseEntry(text, (entry) => parseDecimal(entry, rules));
}
