import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '../../api/collections';
import type { CutListRow } from '../../api/estimate/estimate';
import { describeCuts, describeProduct } from '../../api/estimate/labels';
import type { UnitSystem } from '../../api/units/conversion';
import { formatLength } from '../../api/units/formatLength';
import { AppText } from '../common/AppText';
import { RADIUS, SPACING, useColors } from '../common/theme';
import { GroupedList } from './GroupedList';
import type { MaterialsViewProps } from './materialsView';

function PartRow({ row, units }: { row: CutListRow; units: UnitSystem }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cuts = describeCuts(row, t, units);
  return (
    <View accessible style={styles.row}>
      <View style={[styles.mark, { backgroundColor: colors.accentSoft }]}>
        <AppText variant="bodyStrong" color="accent">
          {row.mark}
        </AppText>
      </View>
      <View style={styles.description}>
        <AppText variant="heading">{formatLength(row.lengthMm, units)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeProduct(row.product, t, units)}
        </AppText>
        {cuts.length > 0 && (
          <AppText variant="label" color="accent">
            {cuts.join(' · ')}
          </AppText>
        )}
      </View>
      <AppText variant="heading">× {row.memberIds.length}</AppText>
    </View>
  );
}

export function CutListView({ estimate, units, header }: MaterialsViewProps): ReactElement {
  const { t } = useTranslation();
  const groups = estimate.cutList.map(({ memberType, rows }) => ({
    title: t(`lumber.members.${memberType}`),
    trailing: (
      <AppText variant="label" color="textSecondary">
        {t('materials.pieces', { count: sumBy(rows, ({ memberIds }) => memberIds.length) })}
      </AppText>
    ),
    rows,
  }));
  return (
    <GroupedList
      header={header}
      groups={groups}
      renderRow={(row) => <PartRow row={row} units={units} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  mark: { minWidth: 52, alignItems: 'center', padding: SPACING.sm, borderRadius: RADIUS.sm },
  description: { flex: 1, gap: 2 },
});
