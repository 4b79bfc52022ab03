import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePriceList } from '../../api/pricing/itemPrices';
import { CURRENCIES, CURRENCY_SYMBOLS } from '../../api/units/formatMoney';
import type { PriceEditor } from '../../hooks/usePriceList';
import { Card } from '../common/Card';
import { PickerField } from '../common/PickerField';
import { StockLengthsField } from './StockLengthsField';

export const YardCard = memo(function YardCard({ editor }: { editor: PriceEditor }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('cost.yard.title')}>
      <StockLengthsField editor={editor} stockKind="wood" />
      <StockLengthsField editor={editor} stockKind="composite" />
      <PickerField
        label={t('cost.yard.currency')}
        hint={t('cost.yard.currencyHint')}
        value={editor.priceList.currency}
        options={CURRENCIES.map((value) => ({
          value,
          label: `${t(`cost.currencies.${value}`)} (${CURRENCY_SYMBOLS[value]})`,
        }))}
        onChange={(currency) => editor.editPrices(updatePriceList({ currency }))}
      />
    </Card>
  );
});
