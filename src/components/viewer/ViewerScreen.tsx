import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { DeckViewer } from './DeckViewer';

export function ViewerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <EmptyState
          icon="cube-off-outline"
          title={t('viewer.unavailableTitle')}
          message={t('viewer.unavailableMessage')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      )}
    >
      <DeckViewer />
    </ErrorBoundary>
  );
}
