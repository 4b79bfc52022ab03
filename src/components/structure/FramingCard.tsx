import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JOIST_SPACINGS_IN, PLY_COUNTS } from '../../api/irc/tableInputs';
import { JOIST_SIZES } from '../../api/lumber/sizes';
import { FRAMING_SPECIES } from '../../api/lumber/species';
import { MM_PER_INCH } from '../../api/units/conversion';
import { formatShortLength } from '../../api/units/formatLength';
import { useStructure } from '../../hooks/useStructure';
import { Card } from '../common/Card';
import { createOptions } from '../common/field';
import { PickerField } from '../common/PickerField';
import { SegmentedControl } from '../common/SegmentedControl';

export function FramingCard(): ReactElement {
  const { t } = useTranslation();
  const { structure, units, editStructure } = useStructure();
  return (
    <Card title={t('structure.framing')}>
      <SegmentedControl
        label={t('structure.joistSize')}
        value={structure.joistSize}
        options={createOptions(JOIST_SIZES)}
        onChange={(joistSize) => editStructure({ joistSize })}
      />
      <SegmentedControl
        label={t('structure.joistSpacing')}
        value={structure.joistSpacingIn}
        options={createOptions(JOIST_SPACINGS_IN, (spacingIn) =>
          formatShortLength(spacingIn * MM_PER_INCH, units),
        )}
        onChange={(joistSpacingIn) => editStructure({ joistSpacingIn })}
      />
      <PickerField
        label={t('structure.species')}
        value={structure.species}
        options={createOptions(FRAMING_SPECIES, (species) => t(`lumber.material.${species}`))}
        onChange={(species) => editStructure({ species })}
      />
      <SegmentedControl
        label={t('structure.beamSize')}
        value={structure.beamSize}
        options={createOptions(JOIST_SIZES)}
        onChange={(beamSize) => editStructure({ beamSize })}
      />
      <SegmentedControl
        label={t('structure.beamPlies')}
        value={structure.beamPlyCount}
        options={createOptions(PLY_COUNTS)}
        onChange={(beamPlyCount) => editStructure({ beamPlyCount })}
      />
    </Card>
  );
}
