import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getTableLoadPsf,
  GROUND_SNOW_LOADS_PSF,
  STANDARD_DEAD_LOAD_PSF,
  STANDARD_LIVE_LOAD_PSF,
  type DesignLoad,
  type TableLoadPsf,
} from '../../api/irc/designLoad';
import { setDesignLoad } from '../../api/project/edits/sectionEdits';
import { getSection } from '../../api/project/getSection';
import { DEAD_LOAD_RANGE_PSF, LIVE_LOAD_RANGE_PSF } from '../../api/project/limits';
import { formatPressure, KILOPASCALS_PER_PSF } from '../../api/units/formatLoad';
import { parsePressure } from '../../api/units/parsePressure';
import { useProject } from '../../hooks/useProject';
import { createOptions } from '../common/field';
import { FieldRow } from '../common/FieldRow';
import { NumberField } from '../common/NumberField';
import { PickerField } from '../common/PickerField';

type LoadChoice = TableLoadPsf | 'custom';

const LOAD_CHOICES: readonly LoadChoice[] = [
  STANDARD_LIVE_LOAD_PSF,
  ...GROUND_SNOW_LOADS_PSF,
  'custom',
];
const CUSTOM_FIELDS = [
  { key: 'liveLoadPsf', range: LIVE_LOAD_RANGE_PSF },
  { key: 'deadLoadPsf', range: DEAD_LOAD_RANGE_PSF },
] as const;
/** Half of the 0.01 kPa display step, so that a limit can be typed exactly as it is displayed. */
const ENTRY_TOLERANCE_PSF = 0.005 / KILOPASCALS_PER_PSF;

/** A custom load starts from the current one, so that choosing it never lowers the load. */
function createDesignLoad(choice: LoadChoice, current: DesignLoad): DesignLoad {
  if (choice === 'custom')
    return {
      kind: 'custom',
      liveLoadPsf: getTableLoadPsf(current),
      deadLoadPsf: STANDARD_DEAD_LOAD_PSF,
    };
  return choice === STANDARD_LIVE_LOAD_PSF
    ? { kind: 'standard' }
    : { kind: 'snow', groundSnowLoadPsf: choice };
}

export function LoadFields(): ReactElement {
  const { t } = useTranslation();
  const { project, selectedSection, editProject } = useProject();
  const { designLoad } = selectedSection.structure;
  const formatPsf = (loadPsf: number): string => formatPressure(loadPsf, project.units);

  function describeChoice(choice: LoadChoice): string {
    if (choice === 'custom') return t('structure.loads.custom');
    const kind = choice === STANDARD_LIVE_LOAD_PSF ? 'standard' : 'snow';
    return t(`structure.loads.${kind}`, { load: formatPsf(choice) });
  }

  return (
    <>
      <PickerField<LoadChoice>
        label={t('structure.load')}
        hint={t(`structure.loadHints.${designLoad.kind}`, {
          deadLoad: formatPsf(STANDARD_DEAD_LOAD_PSF),
        })}
        value={designLoad.kind === 'custom' ? 'custom' : getTableLoadPsf(designLoad)}
        options={createOptions(LOAD_CHOICES, describeChoice)}
        onChange={(choice) =>
          editProject(setDesignLoad(selectedSection.id, createDesignLoad(choice, designLoad)))
        }
      />
      {designLoad.kind === 'custom' && (
        <FieldRow>
          {CUSTOM_FIELDS.map(({ key, range }) => (
            <NumberField
              key={key}
              label={t(`structure.${key}`)}
              value={designLoad[key]}
              format={formatPsf}
              parse={(text) => parsePressure(text, project.units)}
              range={range}
              rangeTolerance={ENTRY_TOLERANCE_PSF}
              onCommit={(loadPsf) =>
                editProject((draft) =>
                  Object.assign(getSection(draft, selectedSection.id).structure.designLoad, {
                    [key]: loadPsf,
                  }),
                )
              }
            />
          ))}
        </FieldRow>
      )}
    </>
  );
}
