import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupBy } from '../../api/collections';
import type { CostCategory, CostLine } from '../../api/estimate/estimate';
import { getProductId } from '../../api/pricing/stockProduct';
import { formatMoney } from '../../api/units/formatMoney';
import type { PriceEditor } from '../../hooks/usePriceList';
import { AppText } from '../common/AppText';
import { Collapsible } from '../common/Collapsible';
import { Icon } from '../common/Icon';
import { SPACING } from '../common/theme';
import { CostLineRow } from './CostLineRow';
import { ExpandableCard } from './ExpandableCard';
import { ProductPriceFields } from './ProductPriceFields';

interface ProductLinesProps {
  editor: PriceEditor;
  /** The purchased lengths of one product, or one hardware item. */
  lines: readonly CostLine[];
}

/** The cut plan weighs the lengths that it did not buy too, so their prices are within reach. */
function ProductLines({ editor, lines }: ProductLinesProps): ReactElement {
  const { t } = useTranslation();
  const stockItems = lines.map(({ item }) => item).filter((item) => item.kind === 'stock');
  return (
    <View>
      <View style={styles.lines}>
        {lines.map((line) => (
          <CostLineRow key={line.id} editor={editor} line={line} />
        ))}
      </View>
      {stockItems.length > 0 && (
        <Collapsible title={t('cost.otherLengths')}>
          <ProductPriceFields
            editor={editor}
            product={stockItems[0].product}
            omittedLengthsFt={stockItems.map(({ lengthFt }) => lengthFt)}
          />
        </Collapsible>
      )}
    </View>
  );
}

interface CategoryCardProps {
  editor: PriceEditor;
  costCategory: CostCategory;
}

export function CategoryCard({ editor, costCategory }: CategoryCardProps): ReactElement {
  const { t } = useTranslation();
  const { category, lines, amountCents } = costCategory;
  const linesByProduct = groupBy(lines, ({ id, item }) =>
    item.kind === 'stock' ? getProductId(item.product) : id,
  );
  const summary = (
    <>
      {lines.some(({ unitPriceCents }) => unitPriceCents === 0) && (
        <Icon name="alert" color="warn" size={20} />
      )}
      <AppText variant="bodyStrong">{formatMoney(amountCents, editor.priceList.currency)}</AppText>
    </>
  );
  return (
    <ExpandableCard title={t(`items.category.${category}`)} summary={summary}>
      {[...linesByProduct].map(([productId, productLines]) => (
        <ProductLines key={productId} editor={editor} lines={productLines} />
      ))}
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.md } });
