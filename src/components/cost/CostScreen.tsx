import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeItem } from '../../api/estimate/labels';
import { useEstimate } from '../../hooks/useEstimate';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useProjectPrices } from '../../hooks/usePriceList';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { FormScreen } from '../common/FormScreen';
import { LoadingState } from '../common/LoadingState';
import { SplitView } from '../common/SplitView';
import { CategoryCard } from './CategoryCard';
import { DefaultPriceActions } from './DefaultPriceActions';
import { ExtraLinesCard } from './ExtraLinesCard';
import { RateFields } from './RateFields';
import { TotalCard } from './TotalCard';
import { UnitPricesSection } from './UnitPricesSection';
import { YardCard } from './YardCard';

const TOTAL_PANE_RATIO = 0.85;

export function CostScreen(): ReactElement {
  const { t } = useTranslation();
  const editor = useProjectPrices();
  const { estimate, isRecalculating } = useEstimate();
  const isWide = useIsWideWindow();
  if (!estimate) return <LoadingState message={t('common.calculating')} />;

  const { cost } = estimate;
  const unpricedLines = cost.categories
    .flatMap(({ lines }) => lines)
    .filter(({ unitPriceCents }) => unitPriceCents === 0);
  const totalCard = <TotalCard cost={cost} isRecalculating={isRecalculating} />;

  return (
    <SplitView pane={isWide && totalCard} paneRatio={TOTAL_PANE_RATIO}>
      <FormScreen>
        {!isWide && totalCard}
        {unpricedLines.length > 0 && (
          <Banner
            tone="warn"
            message={t('cost.zeroPrices', {
              count: unpricedLines.length,
              first: describeItem(unpricedLines[0].item, t, editor.units),
            })}
          />
        )}
        <Card>
          <RateFields editor={editor} />
        </Card>
        <UnitPricesSection>
          {cost.categories.map((costCategory) => (
            <CategoryCard key={costCategory.category} editor={editor} costCategory={costCategory} />
          ))}
        </UnitPricesSection>
        <ExtraLinesCard />
        <YardCard editor={editor} />
        <DefaultPriceActions />
      </FormScreen>
    </SplitView>
  );
}
