import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StairLayout } from '../../api/model/stairs/stairLayout';
import { updateStair } from '../../api/project/edits/stairEdits';
import {
  HEIGHT_RANGE_MM,
  STAIR_OFFSET_RANGE_MM,
  STAIR_WIDTH_RANGE_MM,
  TREAD_RANGE_MM,
} from '../../api/project/limits';
import type { Stair } from '../../api/project/projectSchema';
import { formatShortLength } from '../../api/units/formatLength';
import { clampToRange, type Range } from '../../api/units/range';
import { useProject } from '../../hooks/useProject';
import { Card } from '../common/Card';
import type { Refusal } from '../common/field';
import { FieldRow } from '../common/FieldRow';
import { LengthField } from '../common/LengthField';

interface StairFieldsCardProps {
  stair: Stair;
  /** Undefined when the stair cannot be built. */
  layout: StairLayout | undefined;
  /** Undefined when its edge is gone. */
  edgeLengthMm: number | undefined;
}

function limitRange(range: Range, max: number): Range {
  return { min: range.min, max: clampToRange(max, range) };
}

export function StairFieldsCard({
  stair,
  layout,
  edgeLengthMm = Infinity,
}: StairFieldsCardProps): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const { units } = project;
  const editStair = (changes: Partial<Stair>): Refusal =>
    editProject(updateStair(stair.id, changes));
  const riseHint =
    layout && stair.totalRiseMm === null
      ? t('fields.automaticValue', { value: formatShortLength(layout.totalRiseMm, units) })
      : t('stairs.riseHint');
  return (
    <Card title={t('stairs.size')}>
      <FieldRow>
        <LengthField
          label={t('stairs.width')}
          hint={t('stairs.widthHint')}
          valueMm={stair.widthMm}
          rangeMm={limitRange(STAIR_WIDTH_RANGE_MM, edgeLengthMm)}
          units={units}
          scale="short"
          onCommit={(widthMm) => editStair({ widthMm })}
        />
        <LengthField
          label={t('stairs.tread')}
          hint={t('stairs.treadHint')}
          valueMm={stair.treadMm}
          rangeMm={TREAD_RANGE_MM}
          units={units}
          scale="short"
          onCommit={(treadMm) => editStair({ treadMm })}
        />
      </FieldRow>
      <LengthField
        label={t('stairs.rise')}
        hint={riseHint}
        valueMm={stair.totalRiseMm}
        rangeMm={HEIGHT_RANGE_MM}
        units={units}
        scale="short"
        onCommit={(totalRiseMm) => editStair({ totalRiseMm })}
        onAutomatic={() => editStair({ totalRiseMm: null })}
      />
      <LengthField
        label={t('stairs.offset')}
        hint={t('stairs.offsetHint')}
        valueMm={layout?.offsetMm ?? stair.offsetMm}
        rangeMm={limitRange(STAIR_OFFSET_RANGE_MM, edgeLengthMm - stair.widthMm)}
        units={units}
        onCommit={(offsetMm) => editStair({ offsetMm })}
      />
    </Card>
  );
}
