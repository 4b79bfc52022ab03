import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METER, type UnitSystem } from './conversion';
import type { SeparatorRules } from './parseDecimal';

export interface LengthUnitDefinition {
  system: UnitSystem;
  sizeMm: number;
  /** The unit's symbols and its English and Spanish names, lowercase and without accents. */
  namePattern: RegExp;
  separatorRules: SeparatorRules;
}

export const LENGTH_UNITS = {
  ft: {
    system: 'imperial',
    sizeMm: MM_PER_FOOT,
    namePattern: /^(?:'|fts?|foot|feet|pies?)$/,
    separatorRules: { ',': 'ambiguous', '.': 'decimal' },
  },
  in: {
    system: 'imperial',
    sizeMm: MM_PER_INCH,
    namePattern: /^(?:"|ins?|inch|inches|plg|pulgs?|pulgadas?)$/,
    separatorRules: { ',': 'ambiguous', '.': 'decimal' },
  },
  m: {
    system: 'metric',
    sizeMm: MM_PER_METER,
    namePattern: /^(?:m|mts?|met(?:er|re|ro)s?)$/,
    separatorRules: { ',': 'decimal', '.': 'decimal' },
  },
  cm: {
    system: 'metric',
    sizeMm: 10,
    namePattern: /^(?:cms?|centimet(?:er|re|ro)s?)$/,
    separatorRules: { ',': 'ambiguous', '.': 'ambiguous' },
  },
  mm: {
    system: 'metric',
    sizeMm: 1,
    namePattern: /^(?:mms?|mill?imet(?:er|re|ro)s?)$/,
    separatorRules: { ',': 'thousands', '.': 'ambiguous' },
  },
} satisfies Record<string, LengthUnitDefinition>;

/** The units that a field can assume for a bare number. */
export type LengthUnit = Exclude<keyof typeof LENGTH_UNITS, 'cm'>;

export function findLengthUnit(name: string): LengthUnitDefinition | undefined {
  return Object.values(LENGTH_UNITS).find(({ namePattern }) => namePattern.test(name));
}
