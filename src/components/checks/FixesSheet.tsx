import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenCheck } from '../../hooks/useOpenCheck';
import { useProject } from '../../hooks/useProject';
import { Sheet } from '../common/Sheet';
import { CheckRow } from './CheckRow';
import { SuggestionList } from './SuggestionList';

/** The tab's open check, if it has one, with the ways to clear it. It closes once the check passes. */
export function FixesSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useProject().project;
  const { check, closeCheck } = useOpenCheck();
  if (!check) return null;
  return (
    <Sheet title={t('suggestions.title')} onClose={closeCheck}>
      <CheckRow check={check} units={units} />
      <SuggestionList check={check} />
    </Sheet>
  );
}
