// length   = term, { [ "-" | "," | "and" | "y" ], term }     one system, each unit smaller
// term     = quantity, [ unit ]                              a bare quantity after feet is inches
// quantity = decimal | [ integer, ( " " | "-" ) ], integer, "/", integer
import { createFailure, createSuccess, type Result } from '../result';
import {
  findLengthUnit,
  LENGTH_UNITS,
  type LengthUnit,
  type LengthUnitDefinition,
} from './lengthUnits';
import { parseDecimal } from './parseDecimal';
import { parseEntry, type NumberParseError } from './parseNumber';

export type LengthParseError =
  NumberParseError | 'zero_denominator' | 'unknown_unit' | 'mixed_systems';

type LengthResult<T = number> = Result<T, LengthParseError>;

interface Term {
  quantityText: string;
  unitName: string | undefined;
}

const TERM_PATTERN = /^([\d.,](?:[\d.,/ -]*[\d.,/])?)(?:[ -]?(?:([a-z]+)\.?|(['"]))|$)/;
const TERM_SEPARATOR_PATTERN = /^(?: ?[-,] ?(?=.)| )/;
/** Not before a final bare fraction: "10 pies y 1/2" may mean half a foot or half an inch. */
const CONJUNCTION_PATTERN = / (?:and|y|&) (?!\d+\/\d+$)/g;
const FRACTION_PATTERN = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const MINUS_SIGN_PATTERN = /^\s*[-‐-―−]/;

function splitTerms(entry: string): LengthResult<Term[]> {
  const terms: Term[] = [];
  let remainder = entry.replace(CONJUNCTION_PATTERN, ' ');
  while (remainder !== '') {
    const match = TERM_PATTERN.exec(remainder);
    if (!match) return createFailure('malformed');
    terms.push({ quantityText: match[1], unitName: match[2] ?? match[3] });
    remainder = remainder.slice(match[0].length).replace(TERM_SEPARATOR_PATTERN, '');
  }
  return createSuccess(terms);
}

function parseFraction([, whole, numerator, denominator]: RegExpExecArray): LengthResult {
  if (Number(denominator) === 0) return createFailure('zero_denominator');
  const fraction = Number(numerator) / Number(denominator);
  // 5/4 is a lumber size, but 71/2 is more likely 7 1/2 without its space than 35.5.
  const isMistyped = fraction > 1 && (whole !== undefined || numerator.length > 1);
  return isMistyped ? createFailure('malformed') : createSuccess(Number(whole ?? 0) + fraction);
}

function parseQuantity(text: string, unit: LengthUnitDefinition): LengthResult {
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) return parseFraction(fractionMatch);
  // Only metric notation groups thousands with a space.
  if (unit.system === 'imperial' && text.includes(' ')) return createFailure('malformed');
  return parseDecimal(text, unit.separatorRules);
}

function resolveUnit(
  unitName: string | undefined,
  previousUnit: LengthUnitDefinition | undefined,
  defaultUnit: LengthUnit,
): LengthResult<LengthUnitDefinition> {
  if (unitName === undefined) {
    if (!previousUnit) return createSuccess(LENGTH_UNITS[defaultUnit]);
    return previousUnit === LENGTH_UNITS.ft
      ? createSuccess(LENGTH_UNITS.in)
      : createFailure('malformed');
  }
  const unit = findLengthUnit(unitName);
  if (!unit) return createFailure('unknown_unit');
  if (!previousUnit) return createSuccess(unit);
  if (unit.system !== previousUnit.system) return createFailure('mixed_systems');
  return unit.sizeMm < previousUnit.sizeMm ? createSuccess(unit) : createFailure('malformed');
}

function sumTerms(terms: readonly Term[], defaultUnit: LengthUnit): LengthResult {
  let lengthMm = 0;
  let previousUnit: LengthUnitDefinition | undefined;
  for (const { quantityText, unitName } of terms) {
    const unit = resolveUnit(unitName, previousUnit, defaultUnit);
    if (!unit.ok) return unit;
    const quantity = parseQuantity(quantityText, unit.value);
    if (!quantity.ok) return quantity;
    lengthMm += quantity.value * unit.value.sizeMm;
    previousUnit = unit.value;
  }
  return createSuccess(lengthMm);
}

/** Parses a typed length to unrounded millimeters. A bare number is in `defaultUnit`. */
export function parseLength(text: string, defaultUnit: LengthUnit): LengthResult {
  return parseEntry(text, (entry) => {
    const terms = splitTerms(entry);
    return terms.ok ? sumTerms(terms.value, defaultUnit) : terms;
  });
}

/** `parseLength` for an offset, which may have a leading minus sign. */
export function parseSignedLength(text: string, defaultUnit: LengthUnit): LengthResult {
  const unsignedText = text.replace(MINUS_SIGN_PATTERN, '');
  const result = parseLength(unsignedText, defaultUnit);
  return result.ok && unsignedText !== text ? createSuccess(0 - result.value) : result;
}
