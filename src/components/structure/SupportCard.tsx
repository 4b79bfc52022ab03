import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FOOTING_DIAMETER_RANGE_MM } from '../../api/project/limits';
import { ATTACHMENTS } from '../../api/project/sectionSchema';
import { formatShortLength } from '../../api/units/formatLength';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useProject } from '../../hooks/useProject';
import { useStructure } from '../../hooks/useStructure';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Collapsible } from '../common/Collapsible';
import { createOptions } from '../common/field';
import { HeightField } from '../common/HeightField';
import { LengthField } from '../common/LengthField';
import { SegmentedControl } from '../common/SegmentedControl';
import { BeamLayoutFields } from './BeamLayoutFields';
import { LoadFields } from './LoadFields';
import { SiteFields } from './SiteFields';

function AttachmentField(): ReactElement {
  const { t } = useTranslation();
  const { decking } = useProject().selectedSection;
  const { structure, frame, editStructure } = useStructure();
  const isLedgerOmitted = structure.attachment === 'ledger' && frame.ledger === null;
  const isCausedByBoards = isLedgerOmitted && decking.boardAngleDeg === 90;
  return (
    <>
      <SegmentedControl
        label={t('structure.attachment')}
        hint={t(
          `structure.attachmentHints.${isCausedByBoards ? 'turnedBoards' : structure.attachment}`,
        )}
        value={structure.attachment}
        options={createOptions(ATTACHMENTS, (attachment) =>
          t(`structure.attachments.${attachment}`),
        )}
        onChange={(attachment) => editStructure({ attachment })}
      />
      {isLedgerOmitted && !isCausedByBoards && (
        <Banner tone="info" message={t('structure.notices.noHouseEdge')} />
      )}
    </>
  );
}

function FootingDiameterField(): ReactElement {
  const { t } = useTranslation();
  const { structure, frame, units, editStructure } = useStructure();
  const footing = useDeckModel().footings.find(({ sectionId }) => sectionId === frame.sectionId);
  const isAutomatic = structure.footingDiameterMm === null;
  return (
    <LengthField
      label={t('structure.footingDiameter')}
      hint={
        footing && isAutomatic
          ? t('fields.automaticValue', { value: formatShortLength(footing.diameterMm, units) })
          : t('structure.typedValueHint')
      }
      valueMm={structure.footingDiameterMm}
      rangeMm={FOOTING_DIAMETER_RANGE_MM}
      units={units}
      scale="short"
      onCommit={(footingDiameterMm) => editStructure({ footingDiameterMm })}
      onAutomatic={() => editStructure({ footingDiameterMm: null })}
    />
  );
}

export function SupportCard(): ReactElement {
  const { t } = useTranslation();
  const { selectedSection } = useProject();
  const { structure, frame } = useStructure();
  return (
    <Card title={t('structure.support')}>
      <HeightField section={selectedSection} />
      {frame.beamStyle !== structure.beamStyle && (
        <Banner tone="info" message={t('structure.notices.lowDeck')} />
      )}
      <AttachmentField />
      <LoadFields />
      <FootingDiameterField />
      <Collapsible>
        <BeamLayoutFields />
        <SiteFields />
      </Collapsible>
    </Card>
  );
}
