import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { buildEstimate } from '../api/estimate/buildEstimate';
import type { Estimate } from '../api/estimate/estimate';
import type { DeckModel } from '../api/model/deckModel';
import type { Project } from '../api/project/projectSchema';
import { AppContext } from './AppContext';
import { EstimateContext } from './projectContexts';
import { useRequiredContext } from './useRequiredContext';

interface EstimateProviderProps {
  project: Project;
  model: DeckModel;
  children: ReactNode;
}

interface EstimateOutcome {
  project: Project;
  estimate: Estimate | null;
  error: Error | null;
}

/** Estimates each version of the project, and aborts when the next one arrives. */
export function EstimateProvider({
  project,
  model,
  children,
}: EstimateProviderProps): ReactElement {
  const { projectStore } = useRequiredContext(AppContext, 'AppProvider');
  const [latest, setLatest] = useState<EstimateOutcome | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    buildEstimate(project, model, signal).then(
      (estimate) => {
        if (signal.aborted) return;
        setLatest({ project, estimate, error: null });
        projectStore.getState().saveTotal(project, estimate.cost.totalCents);
      },
      (cause: unknown) => {
        if (signal.aborted) return;
        const error = new Error(`buildEstimate failed for project ${project.id}`, { cause });
        setLatest({ project, estimate: null, error });
      },
    );
    return () => controller.abort();
  }, [project, model, projectStore]);

  const estimate = latest?.estimate ?? null;
  const isRecalculating = latest?.project !== project;
  const error = isRecalculating ? null : latest.error;
  const value = useMemo(
    () => ({ estimate, isRecalculating, error }),
    [estimate, isRecalculating, error],
  );
  return <EstimateContext value={value}>{children}</EstimateContext>;
}
