import type { ReactElement } from 'react';

import { PRICE_RANGE_CENTS } from '../../api/pricing/limits';
import { formatMoney, type Currency } from '../../api/units/formatMoney';
import { parseMoney } from '../../api/units/parseMoney';
import { NumberField, type NumberFieldProps } from '../common/NumberField';

export const MONEY_EXAMPLE = '12.50';

interface PriceFieldProps extends Pick<
  NumberFieldProps,
  'label' | 'isLabelHidden' | 'hint' | 'onCommit'
> {
  cents: number;
  currency: Currency;
}

export function PriceField({ cents, currency, ...fieldProps }: PriceFieldProps): ReactElement {
  return (
    <NumberField
      {...fieldProps}
      value={cents}
      format={(value) => formatMoney(value, currency)}
      parse={parseMoney}
      range={PRICE_RANGE_CENTS}
      example={MONEY_EXAMPLE}
    />
  );
}
