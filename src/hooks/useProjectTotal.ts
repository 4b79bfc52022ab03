import { useEffect } from 'react';

import { buildEstimate } from '../api/estimate/buildEstimate';
import { buildDeckModel } from '../api/model/buildDeckModel';
import type { ProjectEntry } from '../api/storage/projectList';
import type { ProjectStore } from '../api/storage/projectStore';
import { useAppContext } from './useAppContext';

async function recomputeTotal(
  projectStore: ProjectStore,
  projectId: string,
  signal: AbortSignal,
): Promise<void> {
  const { readProject, saveTotal } = projectStore.getState();
  const project = readProject(projectId);
  if (!project) return;
  const estimate = await buildEstimate(project, buildDeckModel(project), signal);
  saveTotal(project, estimate.cost.totalCents);
}

/** A card's cached total. A model is built only when the cache is outdated, as after a restore. */
export function useProjectTotal({ id, updatedAt, totalCents }: ProjectEntry): number | null {
  const { projectStore } = useAppContext();

  useEffect(() => {
    if (totalCents !== null) return undefined;
    const controller = new AbortController();
    // Deferred, so that the list is drawn first.
    const timeout = setTimeout(() => {
      recomputeTotal(projectStore, id, controller.signal).catch((error: unknown) => {
        if (!controller.signal.aborted) throw error;
      });
    });
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [id, updatedAt, totalCents, projectStore]);

  return totalCents;
}
