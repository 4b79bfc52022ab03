import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { POST_SIZES } from '../../api/lumber/sizes';
import { getRecommendedJoistBayMm } from '../../api/project/joistBay';
import { CANTILEVER_RANGE_MM, JOIST_BAY_RANGE_MM } from '../../api/project/limits';
import { BEAM_STYLES } from '../../api/project/sectionSchema';
import { isGazeboShape } from '../../api/project/shapeSchema';
import { formatLength } from '../../api/units/formatLength';
import { clampToRange } from '../../api/units/range';
import { isGreaterThan, isSameLength } from '../../api/units/tolerance';
import { useProject } from '../../hooks/useProject';
import { useStructure } from '../../hooks/useStructure';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { createOptions } from '../common/field';
import { LengthField } from '../common/LengthField';
import { SegmentedControl } from '../common/SegmentedControl';

function CantileverField(): ReactElement {
  const { t } = useTranslation();
  const isGazebo = isGazeboShape(useProject().project.shape);
  const { structure, frame, units, editStructure } = useStructure();
  const isUnused =
    isGreaterThan(structure.cantileverMm ?? 0, 0) && (isGazebo || frame.beamStyle === 'flush');
  return (
    <>
      <LengthField
        label={t('structure.cantilever')}
        hint={t('structure.cantileverHint')}
        valueMm={structure.cantileverMm}
        rangeMm={CANTILEVER_RANGE_MM}
        units={units}
        scale="short"
        onCommit={(cantileverMm) => editStructure({ cantileverMm })}
        onAutomatic={() => editStructure({ cantileverMm: null })}
      />
      {isUnused && (
        <Banner
          tone="info"
          message={t(`structure.notices.${isGazebo ? 'gazeboCantilever' : 'flushCantilever'}`)}
        />
      )}
    </>
  );
}

function JoistBayField(): ReactElement {
  const { t } = useTranslation();
  const { structure, units, editStructure } = useStructure();
  const recommendedMm = clampToRange(getRecommendedJoistBayMm(structure), JOIST_BAY_RANGE_MM);
  return (
    <>
      <LengthField
        label={t('structure.joistBay')}
        hint={t('structure.joistBayHint')}
        nullLabel={t('structure.noJoistBay')}
        valueMm={structure.maxJoistBayMm}
        rangeMm={JOIST_BAY_RANGE_MM}
        units={units}
        onCommit={(maxJoistBayMm) => editStructure({ maxJoistBayMm })}
        onAutomatic={() => editStructure({ maxJoistBayMm: null })}
      />
      <Button
        variant="secondary"
        label={t('structure.useRecommended', { length: formatLength(recommendedMm, units) })}
        isDisabled={isSameLength(structure.maxJoistBayMm ?? 0, recommendedMm)}
        onPress={() => editStructure({ maxJoistBayMm: recommendedMm })}
      />
    </>
  );
}

export function BeamLayoutFields(): ReactElement {
  const { t } = useTranslation();
  const { structure, frame, editStructure } = useStructure();
  const { beamStyle, postSize } = structure;
  return (
    <>
      <CantileverField />
      <JoistBayField />
      <SegmentedControl
        label={t('structure.beamStyle')}
        hint={t(
          `structure.beamStyleHints.${frame.beamStyle === beamStyle ? beamStyle : 'lowDeck'}`,
        )}
        value={beamStyle}
        options={createOptions(BEAM_STYLES, (style) => t(`structure.beamStyles.${style}`))}
        onChange={(style) => editStructure({ beamStyle: style })}
      />
      <SegmentedControl
        label={t('structure.postSize')}
        value={postSize}
        options={createOptions(POST_SIZES)}
        onChange={(size) => editStructure({ postSize: size })}
      />
    </>
  );
}
