import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeStockLength } from '../../api/estimate/labels';
import { getStockLengthsFt } from '../../api/lumber/stockLengths';
import { setRatePerFoot } from '../../api/pricing/itemPrices';
import {
  getRateKey,
  STANDARD_BOARD_WIDTH_MM,
  type StockProduct,
} from '../../api/pricing/stockProduct';
import { formatShortLength } from '../../api/units/formatLength';
import { formatPercent } from '../../api/units/formatPercent';
import type { PriceEditor } from '../../hooks/usePriceList';
import { FieldRow } from '../common/FieldRow';
import { ItemPriceField } from './ItemPriceField';
import { PriceField } from './PriceField';

interface ProductPriceFieldsProps {
  editor: PriceEditor;
  product: StockProduct;
  /** Lengths that already have a field on the screen. */
  omittedLengthsFt?: readonly number[];
}

/** A product's rate per foot, and its price per piece for each length that the yard stocks. */
export function ProductPriceFields({
  editor,
  product,
  omittedLengthsFt = [],
}: ProductPriceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { priceList, units, editPrices } = editor;
  const lengthsFt = getStockLengthsFt(priceList.stockLengthsFt, product.material).filter(
    (lengthFt) => !omittedLengthsFt.includes(lengthFt),
  );
  return (
    <>
      <PriceField
        label={t('cost.ratePerFoot')}
        hint={t(product.kind === 'decking' ? 'cost.deckingRateHint' : 'cost.rateHint', {
          width: formatShortLength(STANDARD_BOARD_WIDTH_MM, units),
          surcharge: formatPercent(priceList.surchargePercent.long),
        })}
        cents={priceList.centsPerFoot[getRateKey(product)]}
        currency={priceList.currency}
        onCommit={(cents) => editPrices(setRatePerFoot(product, cents))}
      />
      <FieldRow>
        {lengthsFt.map((lengthFt) => (
          <ItemPriceField
            key={lengthFt}
            editor={editor}
            item={{ kind: 'stock', product, lengthFt }}
            label={describeStockLength(lengthFt, t, units)}
          />
        ))}
      </FieldRow>
    </>
  );
}
