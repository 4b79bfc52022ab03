import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEDGER_FASTENERS, SOIL_BEARINGS_PSF } from '../../api/irc/tableInputs';
import { FROST_DEPTH_RANGE_MM } from '../../api/project/limits';
import { HOUSE_WALL_TYPES, type Site } from '../../api/project/projectSchema';
import { formatPressure } from '../../api/units/formatLoad';
import { useProject } from '../../hooks/useProject';
import { useStructure } from '../../hooks/useStructure';
import { createOptions, type Refusal } from '../common/field';
import { LengthField } from '../common/LengthField';
import { PickerField } from '../common/PickerField';

/** The ground and the house wall, which every level shares, and this level's ledger fastener. */
export function SiteFields(): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const { structure, frame, units, editStructure } = useStructure();
  const { site } = project;

  function editSite(changes: Partial<Site>): Refusal {
    return editProject((draft) => Object.assign(draft.site, changes));
  }

  return (
    <>
      <PickerField
        label={t('structure.soil')}
        hint={t('structure.soilHint')}
        value={site.soilBearingPsf}
        options={createOptions(SOIL_BEARINGS_PSF, (bearingPsf) =>
          t(`structure.soils.psf${bearingPsf}`, { bearing: formatPressure(bearingPsf, units) }),
        )}
        onChange={(soilBearingPsf) => editSite({ soilBearingPsf })}
      />
      <LengthField
        label={t('structure.frostDepth')}
        hint={t('structure.frostDepthHint')}
        valueMm={site.frostDepthMm}
        rangeMm={FROST_DEPTH_RANGE_MM}
        units={units}
        scale="short"
        onCommit={(frostDepthMm) => editSite({ frostDepthMm })}
      />
      {frame.ledger && (
        <>
          <PickerField
            label={t('structure.wall')}
            value={site.houseWallType}
            options={createOptions(HOUSE_WALL_TYPES, (type) => t(`structure.walls.${type}`))}
            onChange={(houseWallType) => editSite({ houseWallType })}
          />
          <PickerField
            label={t('structure.ledgerFastener')}
            hint={t(`structure.ledgerFastenerHints.${structure.ledgerFastener}`)}
            value={structure.ledgerFastener}
            options={createOptions(LEDGER_FASTENERS, (fastener) =>
              t(`structure.ledgerFasteners.${fastener}`),
            )}
            onChange={(ledgerFastener) => editStructure({ ledgerFastener })}
          />
        </>
      )}
    </>
  );
}
