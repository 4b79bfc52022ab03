import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
  onBack?: () => void;
}

export function ErrorState({ message, onRetry, onBack }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={message ?? t('common.errorMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {onBack && <Button variant="text" label={t('common.back')} onPress={onBack} />}
    </EmptyState>
  );
}
