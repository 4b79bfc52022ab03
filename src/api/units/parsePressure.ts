import { createSuccess, type Result } from '../result';
import type { UnitSystem } from './conversion';
import { KILOPASCALS_PER_PSF } from './formatLoad';
import { parseNumber, type NumberParseError } from './parseNumber';

const UNIT_PATTERN = /(?:psf|lbs?\/ft[²2]|kpa|kn\/m[²2])$/i;

/** Parses a pressure to psf. A number without a unit is in the pressure unit of `units`. */
export function parsePressure(text: string, units: UnitSystem): Result<number, NumberParseError> {
  const entry = text.trim();
  const unit = UNIT_PATTERN.exec(entry)?.[0].toLowerCase();
  const isKilopascals = unit ? unit.startsWith('k') : units === 'metric';
  const result = parseNumber(entry.replace(UNIT_PATTERN, ''));
  return result.ok && isKilopascals ? createSuccess(result.value / KILOPASCALS_PER_PSF) : result;
}
