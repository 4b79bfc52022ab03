import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeStringer } from '../../api/drawing/tapeMarks';
import type { StepMark, StringerLayout } from '../../api/model/stairs/stairLayout';
import type { UnitSystem } from '../../api/units/conversion';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TableRow } from '../common/TableRow';
import { ValueRow } from '../common/ValueRow';

const COLUMN_WEIGHTS = [1, 2, 2, 2];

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
  const { facts, columnTitles, rows } = describeStringer(stringer, stepMarks, t, units);
  return (
    <Card title={t('stairs.marks.title')}>
      {facts.map(([label, value]) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('stairs.marks.note')}
      </AppText>
      <View>
        <TableRow columnTitles={columnTitles} columnWeights={COLUMN_WEIGHTS} />
        {rows.map((cells, index) => (
          <TableRow
            key={index}
            columnTitles={columnTitles}
            columnWeights={COLUMN_WEIGHTS}
            cells={cells}
          />
        ))}
      </View>
    </Card>
  );
}
