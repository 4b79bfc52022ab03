import type { ReactElement } from 'react';

import { getUnitPriceCents, setUnitPrice, type Item } from '../../api/pricing/itemPrices';
import type { PriceEditor } from '../../hooks/usePriceList';
import { PriceField } from './PriceField';

interface ItemPriceFieldProps {
  editor: PriceEditor;
  item: Item;
  label: string;
  isLabelHidden?: boolean;
}

export function ItemPriceField({ editor, item, ...labelProps }: ItemPriceFieldProps): ReactElement {
  return (
    <PriceField
      {...labelProps}
      cents={getUnitPriceCents(editor.priceList, item)}
      currency={editor.priceList.currency}
      onCommit={(cents) => editor.editPrices(setUnitPrice(item, cents))}
    />
  );
}
