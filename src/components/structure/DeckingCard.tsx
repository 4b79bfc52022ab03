import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BOARD_THICKNESSES } from '../../api/lumber/sizes';
import { BOARD_MATERIALS } from '../../api/lumber/species';
import type { ProjectEdit } from '../../api/project/applyEdit';
import { updateDecking } from '../../api/project/edits/deckingEdits';
import { BOARD_GAP_RANGE_MM, BOARD_WIDTH_RANGE_MM } from '../../api/project/limits';
import { BOARD_ANGLES_DEG, BOARD_FASTENINGS, type Decking } from '../../api/project/sectionSchema';
import type { UnitSystem } from '../../api/units/conversion';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Collapsible } from '../common/Collapsible';
import { createOptions, type Refusal } from '../common/field';
import { FieldRow } from '../common/FieldRow';
import { LengthField } from '../common/LengthField';
import { PickerField } from '../common/PickerField';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';

interface DeckingCardProps {
  sectionId: string;
  decking: Decking;
  units: UnitSystem;
  editProject: (edit: ProjectEdit) => Refusal;
}

export const DeckingCard = memo(function DeckingCard({
  sectionId,
  decking,
  units,
  editProject,
}: DeckingCardProps): ReactElement {
  const { t } = useTranslation();
  const editDecking = (changes: Partial<Decking>): Refusal =>
    editProject(updateDecking(sectionId, changes));
  return (
    <Card title={t('structure.decking.title')}>
      <PickerField
        label={t('structure.decking.material')}
        value={decking.boardMaterial}
        options={createOptions(BOARD_MATERIALS, (material) => t(`lumber.material.${material}`))}
        onChange={(boardMaterial) => editDecking({ boardMaterial })}
      />
      <FieldRow>
        <LengthField
          label={t('structure.decking.width')}
          valueMm={decking.boardWidthMm}
          rangeMm={BOARD_WIDTH_RANGE_MM}
          units={units}
          scale="short"
          onCommit={(boardWidthMm) => editDecking({ boardWidthMm })}
        />
        <LengthField
          label={t('structure.decking.gap')}
          valueMm={decking.gapMm}
          rangeMm={BOARD_GAP_RANGE_MM}
          units={units}
          scale="short"
          onCommit={(gapMm) => editDecking({ gapMm })}
        />
      </FieldRow>
      <SegmentedControl
        label={t('structure.decking.angle')}
        value={decking.boardAngleDeg}
        options={createOptions(BOARD_ANGLES_DEG, (angleDeg) => `${angleDeg}°`)}
        onChange={(boardAngleDeg) => editDecking({ boardAngleDeg })}
      />
      {decking.boardAngleDeg === 90 && (
        <Banner tone="info" message={t('structure.notices.turnedBoards')} />
      )}
      <Collapsible title={t('structure.decking.moreOptions')}>
        <SegmentedControl
          label={t('structure.decking.thickness')}
          value={decking.boardThickness}
          options={createOptions(BOARD_THICKNESSES)}
          onChange={(boardThickness) => editDecking({ boardThickness })}
        />
        <SegmentedControl
          label={t('structure.decking.fastening')}
          value={decking.fastening}
          options={createOptions(BOARD_FASTENINGS, (fastening) =>
            t(`structure.decking.fastenings.${fastening}`),
          )}
          onChange={(fastening) => editDecking({ fastening })}
        />
        <SwitchRow
          label={t('structure.decking.border')}
          hint={t('structure.decking.borderHint')}
          value={decking.hasBorder}
          onChange={(hasBorder) => editDecking({ hasBorder })}
        />
      </Collapsible>
    </Card>
  );
});
