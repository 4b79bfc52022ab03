import * as v from 'valibot';

import type { KeyValueStorage } from '../services';
import { parseProjectSummary, type ProjectSummary } from './projectSummary';
import { parseJson, type RecordError } from './records';
import { getProjectKey, getTotalKey, PROJECT_KEY_PREFIX } from './storageKeys';

const CachedTotalSchema = v.object({ updatedAt: v.string(), totalCents: v.number() });

export type CachedTotal = v.InferOutput<typeof CachedTotalSchema>;

export interface ProjectEntry extends ProjectSummary {
  recordText: string;
  /** Null until it is computed for this version of the project. */
  totalCents: number | null;
}

export interface UnreadableEntry {
  id: string;
  error: RecordError;
}

export interface ProjectList {
  /** Most recently edited first. */
  entries: ProjectEntry[];
  unreadableEntries: UnreadableEntry[];
}

export function sortByRecency(entries: readonly ProjectEntry[]): ProjectEntry[] {
  return [...entries].sort(
    (first, second) =>
      Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt),
  );
}

export async function readProjectList(storage: KeyValueStorage): Promise<ProjectList> {
  const projectIds = (await storage.getAllKeys())
    .filter((key) => key.startsWith(PROJECT_KEY_PREFIX))
    .map((key) => key.slice(PROJECT_KEY_PREFIX.length));
  const textByKey = new Map(
    await storage.multiGet([...projectIds.map(getProjectKey), ...projectIds.map(getTotalKey)]),
  );

  const entries: ProjectEntry[] = [];
  const unreadableEntries: UnreadableEntry[] = [];
  for (const id of projectIds) {
    const recordText = textByKey.get(getProjectKey(id)) ?? '';
    const summary = parseProjectSummary(parseJson(recordText));
    if (!summary.ok || summary.value.id !== id) {
      unreadableEntries.push({ id, error: summary.ok ? 'corrupt' : summary.error });
      continue;
    }
    const total = parseJson(textByKey.get(getTotalKey(id)));
    const isCurrent = v.is(CachedTotalSchema, total) && total.updatedAt === summary.value.updatedAt;
    entries.push({ ...summary.value, recordText, totalCents: isCurrent ? total.totalCents : null });
  }
  return { entries: sortByRecency(entries), unreadableEntries };
}
