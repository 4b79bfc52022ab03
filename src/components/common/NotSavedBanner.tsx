import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveStatus } from '../../hooks/useSaveStatus';
import { Banner } from './Banner';

export function NotSavedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { hasFailed, retrySave } = useSaveStatus();
  if (!hasFailed) return null;
  return (
    <Banner
      tone="warn"
      variant="bar"
      message={t('common.notSaved')}
      actionLabel={t('common.retry')}
      onPress={retrySave}
    />
  );
}
