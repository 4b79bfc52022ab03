import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupBy } from '../../api/collections';
import type { BillLine } from '../../api/estimate/estimate';
import {
  describeItem,
  describePurchaseQuantity,
  describeRequiredQuantity,
} from '../../api/estimate/labels';
import type { UnitSystem } from '../../api/units/conversion';
import { AppText } from '../common/AppText';
import { SPACING } from '../common/theme';
import { GroupedList } from './GroupedList';
import type { MaterialsViewProps } from './materialsView';

function PurchaseRow({ line, units }: { line: BillLine; units: UnitSystem }): ReactElement {
  const { t } = useTranslation();
  const purchaseQuantity = describePurchaseQuantity(line, t);
  return (
    <View accessible style={styles.row}>
      <View style={styles.description}>
        <AppText>{describeItem(line.item, t, units)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('materials.needed')}: {describeRequiredQuantity(line, t, units)}
        </AppText>
        {line.isSpecialOrder && (
          <AppText variant="label" color="warn">
            {t('items.specialOrder')}
          </AppText>
        )}
      </View>
      <AppText variant="heading" aria-label={`${t('materials.buy')}: ${purchaseQuantity}`}>
        {purchaseQuantity}
      </AppText>
    </View>
  );
}

export function PurchaseView({ estimate, units, header }: MaterialsViewProps): ReactElement {
  const { t } = useTranslation();
  const trailing = (
    <AppText variant="label" color="textSecondary">
      {t('materials.buy')}
    </AppText>
  );
  const groups = [...groupBy(estimate.billOfMaterials, ({ category }) => category)].map(
    ([category, rows]) => ({ title: t(`items.category.${category}`), trailing, rows }),
  );
  return (
    <GroupedList
      header={header}
      groups={groups}
      renderRow={(line) => <PurchaseRow line={line} units={units} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  description: { flex: 1 },
});
