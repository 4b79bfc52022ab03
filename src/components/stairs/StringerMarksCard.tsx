import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StepMark, StringerLayout } from '../../api/model/stairs/stairLayout';
import type { UnitSystem } from '../../api/units/conversion';
import { formatLength, formatShortLength } from '../../api/units/formatLength';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TableRow } from '../common/TableRow';
import { ValueRow } from '../common/ValueRow';

const COLUMNS = ['step', 'rise', 'run', 'diagonal'] as const;

interface StringerMarksCardProps {
  stringer: StringerLayout;
  stepMarks: readonly StepMark[];
  units: UnitSystem;
}

export function StringerMarksCard({
  stringer,
  stepMarks,
  units,
}: StringerMarksCardProps): ReactElement {
  const { t } = useTranslation();
  const columnTitles = COLUMNS.map((column) => t(`stairs.marks.columns.${column}`));
  const formatMark = (lengthMm: number): string => formatShortLength(lengthMm, units);
  const [topSeatBack, topSeatFront] = stringer.profile;
  return (
    <Card title={t('stairs.marks.title')}>
      <ValueRow label={t('stairs.marks.stringerCount')} value={String(stringer.count)} />
      <ValueRow
        label={t('stairs.marks.cutLength')}
        value={formatLength(stringer.cutLengthMm, units)}
      />
      <ValueRow label={t('stairs.marks.bottomRise')} value={formatMark(stringer.bottomRiseMm)} />
      <ValueRow
        label={t('stairs.marks.topRun')}
        value={formatMark(topSeatFront.x - topSeatBack.x)}
      />
      <AppText variant="caption" color="textSecondary">
        {t('stairs.marks.note')}
      </AppText>
      <View>
        <TableRow columnTitles={columnTitles} />
        {stepMarks.map(({ riseMm, runMm, diagonalMm }, index) => {
          // The rim is the top riser, so the stringer has no notch for it.
          const diagonal =
            index === stepMarks.length - 1 ? t('stairs.marks.deck') : formatMark(diagonalMm);
          return (
            <TableRow
              key={index}
              columnTitles={columnTitles}
              cells={[String(index + 1), formatMark(riseMm), formatMark(runMm), diagonal]}
            />
          );
        })}
      </View>
    </Card>
  );
}
