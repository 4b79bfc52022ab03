import type { ReactElement, ReactNode } from 'react';

import { DeckModelContext, EstimateContext, ProjectContext } from '../../context/projectContexts';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useEstimateStatus } from '../../hooks/useEstimate';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useProject } from '../../hooks/useProject';
import { ErrorBoundary } from '../common/ErrorBoundary';

/** Withholds edits from a hidden tab, so that it renders once when shown and not on each edit. */
export function EditorTabLayout({ children }: { children: ReactNode }): ReactElement {
  const project = useFocusedValue(useProject());
  const model = useFocusedValue(useDeckModel());
  const estimate = useFocusedValue(useEstimateStatus());
  return (
    <ProjectContext value={project}>
      <DeckModelContext value={model}>
        <EstimateContext value={estimate}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </EstimateContext>
      </DeckModelContext>
    </ProjectContext>
  );
}
