import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KERF_MM } from '../../api/estimate/stockPlan';
import { formatShortLength } from '../../api/units/formatLength';
import { useEstimate } from '../../hooks/useEstimate';
import { useProject } from '../../hooks/useProject';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { LoadingState } from '../common/LoadingState';
import { SegmentedControl } from '../common/SegmentedControl';
import { MAX_CONTENT_WIDTH, SPACING } from '../common/theme';
import { CutListView } from './CutListView';
import { DiagramsView } from './DiagramsView';
import { PurchaseView } from './PurchaseView';

const VIEWS = { cutList: CutListView, diagrams: DiagramsView, purchase: PurchaseView };
type ViewName = keyof typeof VIEWS;
const VIEW_NAMES = Object.keys(VIEWS) as ViewName[];

export function MaterialsScreen(): ReactElement {
  const { t } = useTranslation();
  const { units } = useProject().project;
  const { estimate, isRecalculating } = useEstimate();
  const [viewName, setViewName] = useState<ViewName>('cutList');
  const SelectedView = VIEWS[viewName];

  const header = (
    <View style={styles.header}>
      <AppText variant="caption" color="textSecondary">
        {t(`materials.notes.${viewName}`, { kerf: formatShortLength(KERF_MM, units) })}
      </AppText>
      {estimate?.billOfMaterials.some(({ isSpecialOrder }) => isSpecialOrder) && (
        <Banner tone="warn" message={t('materials.specialOrderNotice')} />
      )}
    </View>
  );

  return (
    <View style={styles.screen}>
      <View style={styles.switcher}>
        <SegmentedControl
          label={t('materials.view')}
          isLabelHidden
          value={viewName}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`materials.views.${value}`) }))}
          onChange={setViewName}
        />
      </View>
      {/* Nobody should cut or buy from the list of an earlier version of the deck. */}
      {estimate && !isRecalculating ? (
        <SelectedView estimate={estimate} units={units} header={header} />
      ) : (
        <LoadingState message={t('common.calculating')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  switcher: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { gap: SPACING.md },
});
