import type { Project } from '../project/projectSchema';
import type { IdGenerator } from '../services';
import type { ProjectList } from './projectList';
import { parseJson, parseProjectRecord } from './records';

/** Equal for validated projects that differ only by id, since validation fixes the key order. */
function getContentKey(project: Project): string {
  return JSON.stringify({ ...project, id: null });
}

/**
 * The backup's projects that are not on the device yet. One whose id belongs to a different
 * project, or to an unreadable record, gets a new id, so that both are kept.
 */
export function selectProjectsToMerge(
  backupProjects: readonly Project[],
  { entries, unreadableEntries }: ProjectList,
  ids: IdGenerator,
): Project[] {
  const usedIds = new Set([...entries, ...unreadableEntries].map(({ id }) => id));
  const storedContentKeys = new Set(
    entries.flatMap(({ recordText }) => {
      const project = parseProjectRecord(parseJson(recordText));
      return project.ok ? getContentKey(project.value) : [];
    }),
  );
  return backupProjects
    .filter((project) => !storedContentKeys.has(getContentKey(project)))
    .map((project) => {
      const id = usedIds.has(project.id) ? ids.createId() : project.id;
      usedIds.add(id);
      return { ...project, id };
    });
}
