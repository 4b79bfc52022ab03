import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EDGE_LENGTH_RANGE_MM } from '../../api/geometry/outlineLimits';
import { MM_PER_FOOT, MM_PER_METER, type UnitSystem } from '../../api/units/conversion';
import { parseNumber } from '../../api/units/parseNumber';
import type { Range } from '../../api/units/range';
import { Dialog } from '../common/Dialog';
import { DialogActions } from '../common/DialogActions';
import { FieldRow } from '../common/FieldRow';
import { LengthField } from '../common/LengthField';
import { NumberField } from '../common/NumberField';
import { SegmentedControl } from '../common/SegmentedControl';

const ANGLE_RANGE_DEG: Range = { min: 0, max: 360 };
const SQUARE_DIRECTIONS = [
  { value: 0, name: 'right' },
  { value: 90, name: 'down' },
  { value: 180, name: 'left' },
  { value: 270, name: 'up' },
] as const;
const INITIAL_LENGTHS_MM: Record<UnitSystem, number> = {
  imperial: 10 * MM_PER_FOOT,
  metric: 3 * MM_PER_METER,
};

interface NextEdge {
  lengthMm: number;
  angleDeg: number;
}

interface NextEdgeDialogProps {
  units: UnitSystem;
  initialAngleDeg: number;
  onAdd: (edge: NextEdge) => void;
  onCancel: () => void;
}

export function NextEdgeDialog({
  units,
  initialAngleDeg,
  onAdd,
  onCancel,
}: NextEdgeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useForm<NextEdge>({
    defaultValues: { lengthMm: INITIAL_LENGTHS_MM[units], angleDeg: initialAngleDeg },
  });
  const [lengthMm, angleDeg] = useWatch({ control, name: ['lengthMm', 'angleDeg'] });
  return (
    <Dialog title={t('plan.draw.nextEdge')} onDismiss={onCancel}>
      <FieldRow>
        <LengthField
          label={t('plan.draw.length')}
          autoFocus
          valueMm={lengthMm}
          rangeMm={EDGE_LENGTH_RANGE_MM}
          units={units}
          onCommit={(value) => setValue('lengthMm', value)}
        />
        <NumberField
          label={t('plan.draw.angle')}
          value={angleDeg}
          format={(value) => `${value}°`}
          parse={(text) => parseNumber(text.replace(/[°º]/, ''))}
          range={ANGLE_RANGE_DEG}
          onCommit={(value) => setValue('angleDeg', value)}
        />
      </FieldRow>
      <SegmentedControl<number>
        label={t('plan.draw.direction')}
        isLabelHidden
        value={angleDeg}
        options={SQUARE_DIRECTIONS.map(({ value, name }) => ({
          value,
          label: t(`plan.draw.directions.${name}`),
        }))}
        onChange={(value) => setValue('angleDeg', value)}
      />
      <DialogActions
        confirmLabel={t('plan.draw.addEdge')}
        onConfirm={() => onAdd(getValues())}
        onCancel={onCancel}
      />
    </Dialog>
  );
}
