import { createFailure, createSuccess, type Result } from '../result';

export type DecimalParseError = 'malformed' | 'ambiguous_separator';

type Separator = ',' | '.';

/** What each separator means where it could be either kind, as in `3,740` and `3.740`. */
export type SeparatorRules = Record<Separator, 'decimal' | 'thousands' | 'ambiguous'>;

const EITHER_KIND_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED_PATTERN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits with one separator, then optional decimals after a different one. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Parses unsigned, normalized digits with a decimal point or comma and thousands separators. */
export function parseDecimal(
  text: string,
  rules: SeparatorRules,
): Result<number, DecimalParseError> {
  const separator = EITHER_KIND_PATTERN.exec(text)?.[1] as Separator | undefined;
  const rule = separator ? rules[separator] : 'decimal';
  if (rule === 'ambiguous') return createFailure('ambiguous_separator');
  if (rule === 'decimal' && UNGROUPED_PATTERN.test(text))
    return createSuccess(Number(text.replace(',', '.')));

  const groupedMatch = GROUPED_PATTERN.exec(text);
  if (!groupedMatch) return createFailure('malformed');
  const [, integerPart, , decimals = '0'] = groupedMatch;
  return createSuccess(Number(`${integerPart.replace(/\D/g, '')}.${decimals}`));
}
