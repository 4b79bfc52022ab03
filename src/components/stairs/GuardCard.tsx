import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '../../api/collections';
import { GUARD_SPHERE_MM } from '../../api/irc/guardLimits';
import type { GuardRun } from '../../api/model/guards/guardRun';
import { updateGuard } from '../../api/project/edits/guardEdits';
import { BALUSTER_GAP_RANGE_MM } from '../../api/project/limits';
import { GUARD_HEIGHTS_IN } from '../../api/project/sectionSchema';
import { MM_PER_INCH } from '../../api/units/conversion';
import { formatShortLength } from '../../api/units/formatLength';
import { formatNumber } from '../../api/units/formatNumber';
import { useProject } from '../../hooks/useProject';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { createOptions } from '../common/field';
import { FigureGrid } from '../common/FigureGrid';
import { LengthField } from '../common/LengthField';
import { SegmentedControl } from '../common/SegmentedControl';
import { GuardRequiredNotice } from './GuardRequiredNotice';

/** The inputs and totals of the selected section's guards, which are `runs`. */
export function GuardCard({ runs }: { runs: readonly GuardRun[] }): ReactElement {
  const { t } = useTranslation();
  const { project, selectedSection, editProject } = useProject();
  const { units } = project;
  const { id, guard } = selectedSection;
  const bays = runs.flatMap((run) => run.bays);
  return (
    <Card>
      <SegmentedControl
        label={t('stairs.guards.height')}
        value={guard.heightIn}
        options={createOptions(GUARD_HEIGHTS_IN, (heightIn) =>
          formatShortLength(heightIn * MM_PER_INCH, units),
        )}
        onChange={(heightIn) => editProject(updateGuard(id, { heightIn }))}
      />
      <LengthField
        label={t('stairs.guards.maxGap')}
        hint={t('stairs.guards.maxGapHint', { sphere: formatShortLength(GUARD_SPHERE_MM, units) })}
        valueMm={guard.maxBalusterGapMm}
        rangeMm={BALUSTER_GAP_RANGE_MM}
        units={units}
        scale="short"
        onCommit={(maxBalusterGapMm) => editProject(updateGuard(id, { maxBalusterGapMm }))}
      />
      {bays.length > 0 ? (
        <FigureGrid
          figures={[
            {
              label: t('stairs.guards.balusterCount'),
              value: formatNumber(sumBy(bays, (bay) => bay.balusterCount)),
            },
            {
              label: t('stairs.guards.widestGap'),
              value: formatShortLength(Math.max(...bays.map((bay) => bay.gapMm)), units),
            },
          ]}
        />
      ) : (
        <Banner tone="info" message={t('stairs.guards.none')} />
      )}
      <GuardRequiredNotice sectionId={id} />
    </Card>
  );
}
