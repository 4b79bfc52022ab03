import type { ReactElement } from 'react';

import type { UnitSystem } from '../../api/units/conversion';
import { formatLength, formatShortLength } from '../../api/units/formatLength';
import { parseLength, parseSignedLength } from '../../api/units/parseLength';
import { LENGTH_ENTRY_TOLERANCE_MM, type Range } from '../../api/units/range';
import type { SymbolKey } from './KeyboardBar';
import { NumberField, type NumberFieldProps } from './NumberField';

const SCALES = {
  long: {
    format: formatLength,
    defaultUnit: { imperial: 'ft', metric: 'm' },
    example: { imperial: `12' 6 1/2"`, metric: '3.75 m' },
  },
  short: {
    format: formatShortLength,
    defaultUnit: { imperial: 'in', metric: 'mm' },
    example: { imperial: '7 1/2"', metric: '190 mm' },
  },
} as const;

const SYMBOL_KEYS: Record<UnitSystem, SymbolKey[]> = {
  imperial: ['feet', 'inches', 'fraction', 'space'],
  metric: [],
};

interface LengthFieldProps extends Pick<
  NumberFieldProps,
  'label' | 'isLabelHidden' | 'hint' | 'autoFocus' | 'onCommit' | 'onAutomatic' | 'nullLabel'
> {
  /** Null reads "Automatic". */
  valueMm: number | null;
  /** A negative minimum also lets the user type a minus sign. */
  rangeMm: Range;
  units: UnitSystem;
  /** `long` shows and assumes feet or meters; `short`, inches or millimeters. */
  scale?: keyof typeof SCALES;
}

export function LengthField({
  valueMm,
  rangeMm,
  units,
  scale = 'long',
  ...fieldProps
}: LengthFieldProps): ReactElement {
  const { format, defaultUnit, example } = SCALES[scale];
  const isSigned = rangeMm.min < 0;
  const parse = isSigned ? parseSignedLength : parseLength;
  return (
    <NumberField
      {...fieldProps}
      value={valueMm}
      format={(lengthMm) => format(lengthMm, units)}
      parse={(text) => parse(text, defaultUnit[units])}
      range={rangeMm}
      rangeTolerance={LENGTH_ENTRY_TOLERANCE_MM}
      example={example[units]}
      symbolKeys={isSigned ? [...SYMBOL_KEYS[units], 'minus'] : SYMBOL_KEYS[units]}
    />
  );
}
