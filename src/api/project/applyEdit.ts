import { produce } from 'immer';

import { createFailure, createSuccess, type Result } from '../result';
import type { ProjectError } from './projectError';
import type { Project } from './projectSchema';
import { generateGeometry } from './shapes/generateGeometry';
import { parseProject } from './validateProject';

/** Mutates an Immer draft of the project. */
export type ProjectEdit = (draft: Project) => void;

function regenerateOutlines(project: Project): Project {
  const { shape } = project;
  if (shape.type === 'freehand') return project;
  const geometries = generateGeometry(shape);
  return {
    ...project,
    sections: project.sections.map((section, index) => ({ ...section, ...geometries[index] })),
  };
}

/**
 * Every change to a project goes through here. The outlines follow the shape's parameters, an
 * invalid result is refused, and an edit that changes nothing returns `project` itself.
 */
export function applyEdit(project: Project, edit: ProjectEdit): Result<Project, ProjectError> {
  const edited = produce(project, (draft) => {
    edit(draft);
  });
  const regenerated = edited.shape === project.shape ? edited : regenerateOutlines(edited);
  const result = parseProject(regenerated);
  return result.ok ? createSuccess(regenerated) : createFailure(result.error);
}
