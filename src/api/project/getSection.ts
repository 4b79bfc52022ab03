import type { Project } from './projectSchema';
import type { Section } from './sectionSchema';

export function getSection(project: Pick<Project, 'sections'>, sectionId: string): Section {
  const section = project.sections.find(({ id }) => id === sectionId);
  if (!section) throw new RangeError(`sectionId ${sectionId} is not in the project`);
  return section;
}
