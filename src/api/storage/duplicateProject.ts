import { MAX_NAME_LENGTH } from '../project/limits';
import type { Project } from '../project/projectSchema';
import type { Services } from '../services';

/** A new project with the same content. The name is shortened if `nameSuffix` would not fit. */
export function duplicateProject(
  project: Project,
  nameSuffix: string,
  { ids, clock }: Pick<Services, 'ids' | 'clock'>,
): Project {
  const createdAt = clock.getDate().toISOString();
  const baseName = Array.from(project.name)
    .slice(0, MAX_NAME_LENGTH - nameSuffix.length)
    .join('');
  return {
    ...project,
    id: ids.createId(),
    name: baseName + nameSuffix,
    createdAt,
    updatedAt: createdAt,
  };
}
