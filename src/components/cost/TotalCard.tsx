import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Cost } from '../../api/estimate/estimate';
import { AREA_UNIT_BY_SYSTEM } from '../../api/pricing/laborRate';
import { formatArea } from '../../api/units/formatArea';
import { formatMoney } from '../../api/units/formatMoney';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useProject } from '../../hooks/useProject';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SPACING, useColors } from '../common/theme';
import { ValueRow } from '../common/ValueRow';

interface TotalCardProps {
  cost: Cost;
  isRecalculating: boolean;
}

export function TotalCard({ cost, isRecalculating }: TotalCardProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useProject().project;
  const { areaMm2 } = useDeckModel();
  const groupStyle = [styles.group, { borderColor: useColors().border }];
  const formatCents = (cents: number): string => formatMoney(cents, cost.currency);
  const totalPerArea = t('cost.totalPerArea', {
    amount: formatCents(cost.totalPerAreaCents),
    unit: t(`cost.areaUnit.${AREA_UNIT_BY_SYSTEM[units]}`),
    area: formatArea(areaMm2, units),
  });

  return (
    <Card>
      <View accessible role="summary" aria-busy={isRecalculating}>
        <AppText variant="label" color="textSecondary">
          {t('cost.total')}
        </AppText>
        <AppText variant="display" color={isRecalculating ? 'textSecondary' : 'primary'}>
          {formatCents(cost.totalCents)}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {isRecalculating ? t('common.calculating') : totalPerArea}
        </AppText>
      </View>
      <View style={groupStyle}>
        <ValueRow label={t('cost.materials')} value={formatCents(cost.materialsCents)} />
        {cost.salesTaxPercent > 0 && (
          <ValueRow label={t('cost.salesTax')} value={formatCents(cost.salesTaxCents)} />
        )}
        <ValueRow label={t('cost.labor')} value={formatCents(cost.laborCents)} />
        {cost.extraLines.length > 0 && (
          <ValueRow label={t('cost.extras.title')} value={formatCents(cost.extrasCents)} />
        )}
      </View>
      <View style={groupStyle}>
        <ValueRow label={t('cost.subtotal')} value={formatCents(cost.subtotalCents)} />
        <ValueRow label={t('cost.margin')} value={formatCents(cost.marginCents)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1 },
});
