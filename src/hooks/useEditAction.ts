import { useState } from 'react';

import type { ProjectEdit } from '../api/project/applyEdit';
import type { Project } from '../api/project/projectSchema';
import { useProject } from './useProject';

interface EditAction {
  /** Why the last edit was refused, until the project changes. */
  refusal: string | null;
  runEdit: (edit: ProjectEdit) => void;
}

/** For a button whose edit can be refused. Fields show their own refusals. */
export function useEditAction(): EditAction {
  const { project, editProject } = useProject();
  const [attempt, setAttempt] = useState<{ project: Project; refusal: string | null } | null>(null);
  return {
    refusal: attempt?.project === project ? attempt.refusal : null,
    runEdit: (edit) => setAttempt({ project, refusal: editProject(edit) }),
  };
}
