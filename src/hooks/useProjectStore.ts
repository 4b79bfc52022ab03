import { useStore } from 'zustand';

import type { ProjectStoreState } from '../api/storage/projectStore';
import { useAppContext } from './useAppContext';

/** Selects from the stored projects. The store changes on every edit, so select narrowly. */
export function useProjectStore<T>(selector: (state: ProjectStoreState) => T): T {
  return useStore(useAppContext().projectStore, selector);
}
