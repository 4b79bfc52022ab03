import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../api/units/formatMoney';
import { useEstimateStatus } from '../../hooks/useEstimate';
import { useProject } from '../../hooks/useProject';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { HelpButton } from '../help/HelpButton';
import type { EditorTabName } from './routes';

function RunningTotal(): ReactElement {
  const { t } = useTranslation();
  const { estimate, isRecalculating, error } = useEstimateStatus();
  const total = estimate
    ? formatMoney(estimate.cost.totalCents, estimate.cost.currency)
    : t(error ? 'editor.noTotal' : 'common.calculating');
  return (
    <AppText
      variant="title"
      color={isRecalculating ? 'textSecondary' : 'text'}
      aria-label={t('editor.runningTotal', { total })}
      aria-busy={isRecalculating}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {total}
    </AppText>
  );
}

export function EditorHeader({ tab }: { tab: EditorTabName }): ReactElement {
  const { t } = useTranslation();
  const { project, canUndo, canRedo, undo, redo } = useProject();
  return (
    <ScreenHeader
      actions={
        <>
          <IconButton icon="undo" label={t('editor.undo')} isDisabled={!canUndo} onPress={undo} />
          <IconButton icon="redo" label={t('editor.redo')} isDisabled={!canRedo} onPress={redo} />
          <HelpButton tab={tab} />
        </>
      }
    >
      <AppText variant="label" color="textSecondary" role="heading" numberOfLines={1}>
        {project.name}
      </AppText>
      <RunningTotal />
    </ScreenHeader>
  );
}
