import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSceneContent } from '../../hooks/useSceneContent';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { LoadingState } from '../common/LoadingState';
import { DeckViewer } from './DeckViewer';

function SceneLoader(): ReactElement {
  const { content, isOutdated } = useSceneContent();
  return content ? <DeckViewer content={content} isOutdated={isOutdated} /> : <LoadingState />;
}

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
      <SceneLoader />
    </ErrorBoundary>
  );
}
