import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS, type UnitSystem } from '../../api/units/conversion';
import type { ChoiceFieldProps } from './field';
import { SegmentedControl } from './SegmentedControl';

export function UnitsControl(
  props: Omit<ChoiceFieldProps<UnitSystem>, 'label' | 'options'>,
): ReactElement {
  const { t } = useTranslation();
  const options = UNIT_SYSTEMS.map((value) => ({ value, label: t(`fields.unitSystems.${value}`) }));
  return <SegmentedControl {...props} label={t('fields.units')} options={options} />;
}
