import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '../../api/collections';
import { describeProduct } from '../../api/estimate/labels';
import { AppText } from '../common/AppText';
import { CuttingDiagram } from './CuttingDiagram';
import { GroupedList } from './GroupedList';
import type { MaterialsViewProps } from './materialsView';

export function DiagramsView({ estimate, units, header }: MaterialsViewProps): ReactElement {
  const { t } = useTranslation();
  const groups = estimate.stockPlans.map(({ product, patterns }) => ({
    title: describeProduct(product, t, units),
    trailing: (
      <AppText variant="label" color="textSecondary">
        {t('materials.boards', { count: sumBy(patterns, ({ boardCount }) => boardCount) })}
      </AppText>
    ),
    rows: patterns,
  }));
  return (
    <GroupedList
      header={header}
      groups={groups}
      renderRow={(pattern) => <CuttingDiagram pattern={pattern} units={units} />}
    />
  );
}
