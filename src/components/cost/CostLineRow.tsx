import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CostLine } from '../../api/estimate/estimate';
import { describeItem, describePurchaseQuantity } from '../../api/estimate/labels';
import { formatMoney } from '../../api/units/formatMoney';
import type { PriceEditor } from '../../hooks/usePriceList';
import { AppText } from '../common/AppText';
import { SPACING, TOUCH_TARGET_SIZE, useColors } from '../common/theme';
import { ItemPriceField } from './ItemPriceField';

export function CostLineRow({
  editor,
  line,
}: {
  editor: PriceEditor;
  line: CostLine;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const description = describeItem(line.item, t, editor.units);
  return (
    <View style={[styles.line, { borderColor: colors.border }]}>
      <AppText>{description}</AppText>
      {line.isSpecialOrder && (
        <AppText variant="label" color="warn">
          {t('items.specialOrder')}
        </AppText>
      )}
      <View style={styles.figures}>
        <View style={styles.price}>
          <ItemPriceField
            editor={editor}
            item={line.item}
            label={t('cost.priceOf', { item: description })}
            isLabelHidden
          />
        </View>
        <View accessible style={styles.amount}>
          <AppText variant="label" color="textSecondary">
            × {describePurchaseQuantity(line, t)}
          </AppText>
          {line.unitPriceCents === 0 ? (
            <AppText variant="bodyStrong" color="warn">
              {t('cost.noPrice')}
            </AppText>
          ) : (
            <AppText variant="bodyStrong">
              {formatMoney(line.amountCents, editor.priceList.currency)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1 },
  figures: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  price: { flex: 1 },
  amount: {
    minWidth: '38%',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
