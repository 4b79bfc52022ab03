import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { buildEstimate } from '../api/estimate/buildEstimate';
import { buildDeckModel } from '../api/model/buildDeckModel';
import type { ProjectEntry } from '../api/storage/projectList';
import type { ProjectStore } from '../api/storage/projectStore';
import { useAppContext } from './useAppContext';

/** A card that only passes by, during a scroll or a search, is gone before its model is built. */
const START_DELAY_MS = 200;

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
  const isFocused = useIsFocused();

  useEffect(() => {
    if (totalCents !== null || !isFocused) return undefined;
    const controller = new AbortController();
    const timeout = setTimeout(() => {
      recomputeTotal(projectStore, id, controller.signal).catch((error: unknown) => {
        if (!controller.signal.aborted) throw error;
      });
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [id, updatedAt, totalCents, isFocused, projectStore]);

  return totalCents;
}
