import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeckModel } from '../../hooks/useDeckModel';
import { useOpenCheck } from '../../hooks/useOpenCheck';
import { useProject } from '../../hooks/useProject';
import { hasFailure } from '../checks/checkList';
import { FixesSheet } from '../checks/FixesSheet';
import { ChipGroup } from '../common/ChipGroup';
import { getCheckTab } from '../navigation/getCheckTab';
import { GuardsView } from './GuardsView';
import { NewStairView } from './NewStairView';
import { StairView } from './StairView';

/** A number is the index of a stair. */
type Selection = number | 'new_stair' | 'guards';

/** An index past the last stair, as after a removal or an undo, selects the last one. */
function resolveSelection(selection: Selection, stairCount: number): Selection {
  if (typeof selection !== 'number') return selection;
  return stairCount === 0 ? 'new_stair' : Math.min(selection, stairCount - 1);
}

export function StairsScreen(): ReactElement {
  const { t } = useTranslation();
  const { stairs } = useProject().project;
  const { checks } = useDeckModel();
  const { check: openCheck } = useOpenCheck();
  const [requestedSelection, setSelection] = useState<Selection>(0);
  const selection = resolveSelection(requestedSelection, stairs.length);
  const guardChecks = checks.filter(
    ({ code, stairId }) => getCheckTab(code) === 'Stairs' && stairId === undefined,
  );

  // The red banner can open a check of a stair or of the guards while another is shown.
  if (openCheck) {
    const stairIndex = stairs.findIndex(({ id }) => id === openCheck.stairId);
    const checkSelection = stairIndex < 0 ? 'guards' : stairIndex;
    if (checkSelection !== selection) setSelection(checkSelection);
  }

  const header = (
    <ChipGroup<Selection>
      label={t('stairs.selection')}
      value={selection}
      options={[
        ...stairs.map(({ id }, index) => ({
          value: index,
          label: t('stairs.stair', { number: index + 1 }),
          isFailing: hasFailure(checks.filter(({ stairId }) => stairId === id)),
        })),
        {
          value: 'new_stair',
          label: t('stairs.newStair'),
          icon: stairs.length > 0 ? 'plus' : undefined,
        },
        { value: 'guards', label: t('stairs.guards.title'), isFailing: hasFailure(guardChecks) },
      ]}
      onChange={setSelection}
    />
  );
  return (
    <>
      {selection === 'new_stair' && (
        <NewStairView header={header} onAdded={() => setSelection(stairs.length)} />
      )}
      {selection === 'guards' && <GuardsView header={header} checks={guardChecks} />}
      {typeof selection === 'number' && (
        <StairView key={stairs[selection].id} header={header} stair={stairs[selection]} />
      )}
      <FixesSheet />
    </>
  );
}
