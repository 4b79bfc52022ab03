import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePriceList } from '../../api/pricing/itemPrices';
import { AREA_UNIT_BY_SYSTEM, convertLaborRateCents } from '../../api/pricing/laborRate';
import { MARGIN_RANGE_PERCENT, SALES_TAX_RANGE_PERCENT } from '../../api/pricing/limits';
import { formatPercent } from '../../api/units/formatPercent';
import { parsePercent } from '../../api/units/parsePercent';
import type { PriceEditor } from '../../hooks/usePriceList';
import { FieldRow } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';
import { PriceField } from './PriceField';

const PERCENT_PROPS = { format: formatPercent, parse: parsePercent, example: '7.5' };

export const RateFields = memo(function RateFields({
  editor,
}: {
  editor: PriceEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { priceList, units, editPrices } = editor;
  const unit = AREA_UNIT_BY_SYSTEM[units];
  return (
    <>
      <NumberField
        {...PERCENT_PROPS}
        label={t('cost.margin')}
        value={priceList.marginPercent}
        range={MARGIN_RANGE_PERCENT}
        onCommit={(marginPercent) => editPrices(updatePriceList({ marginPercent }))}
      />
      <FieldRow>
        <PriceField
          label={t('cost.laborRate', { unit: t(`cost.areaUnit.${unit}`) })}
          hint={priceList.laborRate.cents === 0 ? t('cost.zeroLabor') : undefined}
          cents={convertLaborRateCents(priceList.laborRate, unit)}
          currency={priceList.currency}
          onCommit={(cents) => editPrices(updatePriceList({ laborRate: { cents, unit } }))}
        />
        <NumberField
          {...PERCENT_PROPS}
          label={t('cost.salesTax')}
          hint={t('cost.salesTaxHint')}
          value={priceList.salesTaxPercent}
          range={SALES_TAX_RANGE_PERCENT}
          onCommit={(salesTaxPercent) => editPrices(updatePriceList({ salesTaxPercent }))}
        />
      </FieldRow>
    </>
  );
});
