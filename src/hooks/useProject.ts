import { ProjectContext, type ProjectContextValue } from '../context/projectContexts';
import { useRequiredContext } from '../context/useRequiredContext';

export function useProject(): ProjectContextValue {
  return useRequiredContext(ProjectContext, 'ProjectProvider');
}
