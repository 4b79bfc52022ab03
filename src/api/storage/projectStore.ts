import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Project } from '../project/projectSchema';
import {
  sortByRecency,
  type CachedTotal,
  type ProjectEntry,
  type ProjectList,
} from './projectList';
import { parseJson, parseProjectRecord, serializeProject } from './records';
import { getProjectKey, getTotalKey } from './storageKeys';
import type { StorageWrite, WriteQueue } from './writeQueue';

export interface ProjectStoreState extends ProjectList {
  /** Validates the whole record. One that fails is moved to `unreadableEntries`. */
  readProject: (projectId: string) => Project | null;
  saveProject: (project: Project) => void;
  saveTotal: (project: Project, totalCents: number) => void;
  deleteProject: (projectId: string) => void;
  /** Stores every project and removes the replaced one, or changes nothing and resolves to false. */
  importProjects: (projects: readonly Project[], replacedId?: string) => Promise<boolean>;
}

export type ProjectStore = StoreApi<ProjectStoreState>;

function createEntry(project: Project): ProjectEntry {
  return { ...project, recordText: serializeProject(project), totalCents: null };
}

/** The project list in memory. It changes at once, and `writeQueue` brings storage up to date. */
export function createProjectStore(list: ProjectList, writeQueue: WriteQueue): ProjectStore {
  const { enqueueWrite, writeTransaction } = writeQueue.getState();

  return createStore<ProjectStoreState>((set, get) => {
    function findEntry(projectId: string): ProjectEntry | undefined {
      return get().entries.find(({ id }) => id === projectId);
    }

    function getOtherEntries(projectId: string | undefined): ProjectEntry[] {
      return get().entries.filter(({ id }) => id !== projectId);
    }

    return {
      ...list,

      readProject: (id) => {
        const entry = findEntry(id);
        if (!entry) return null;
        const result = parseProjectRecord(parseJson(entry.recordText));
        if (result.ok) return result.value;
        set({
          entries: getOtherEntries(id),
          unreadableEntries: [...get().unreadableEntries, { id, error: result.error }],
        });
        return null;
      },

      saveProject: (project) => {
        const entry = createEntry(project);
        set({ entries: [entry, ...getOtherEntries(project.id)] });
        enqueueWrite(getProjectKey(project.id), entry.recordText);
      },

      saveTotal: ({ id, updatedAt }, totalCents) => {
        const entry = findEntry(id);
        if (entry?.updatedAt !== updatedAt || entry.totalCents === totalCents) return;
        set({
          entries: get().entries.map((other) =>
            other === entry ? { ...entry, totalCents } : other,
          ),
        });
        const cachedTotal: CachedTotal = { updatedAt, totalCents };
        enqueueWrite(getTotalKey(id), JSON.stringify(cachedTotal));
      },

      deleteProject: (projectId) => {
        set({
          entries: getOtherEntries(projectId),
          unreadableEntries: get().unreadableEntries.filter(({ id }) => id !== projectId),
        });
        enqueueWrite(getProjectKey(projectId), null);
        enqueueWrite(getTotalKey(projectId), null);
      },

      importProjects: async (projects, replacedId) => {
        const importedEntries = projects.map(createEntry);
        const writes = importedEntries.map(({ id, recordText }): StorageWrite => [
          getProjectKey(id),
          recordText,
        ]);
        if (replacedId !== undefined) {
          writes.push([getTotalKey(replacedId), null]);
          // Removed last, so that an interruption leaves both projects and not neither.
          if (!projects.some(({ id }) => id === replacedId))
            writes.push([getProjectKey(replacedId), null]);
        }
        if (!(await writeTransaction(writes))) return false;
        set({ entries: sortByRecency([...importedEntries, ...getOtherEntries(replacedId)]) });
        return true;
      },
    };
  });
}
