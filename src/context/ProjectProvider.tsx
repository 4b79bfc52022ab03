import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createEditorStore } from '../api/editor/editorStore';
import type { ProjectEdit } from '../api/project/applyEdit';
import { describeProjectError } from '../api/project/projectError';
import type { Project } from '../api/project/projectSchema';
import { AppContext } from './AppContext';
import { EstimateProvider } from './EstimateProvider';
import { DeckModelContext, ProjectContext, type ProjectContextValue } from './projectContexts';
import { useRequiredContext } from './useRequiredContext';

interface ProjectProviderProps {
  initialProject: Project;
  children: ReactNode;
}

/** Holds the open project and everything that is derived from it. */
export function ProjectProvider({ initialProject, children }: ProjectProviderProps): ReactElement {
  const { t } = useTranslation();
  const { services, projectStore, writeQueue } = useRequiredContext(AppContext, 'AppProvider');
  const [editorStore] = useState(() =>
    createEditorStore(initialProject, services.clock, projectStore.getState().saveProject),
  );
  const { history, model, undo, redo } = useStore(editorStore);
  const [selectedSectionId, selectSection] = useState<string | null>(null);
  const project = history.present;

  useEffect(() => () => void writeQueue.getState().flushWrites(), [writeQueue]);

  const editProject = useCallback(
    (edit: ProjectEdit) => {
      const state = editorStore.getState();
      const result = state.editProject(edit);
      return result.ok ? null : describeProjectError(result.error, t, state.history.present.units);
    },
    [editorStore, t],
  );

  const value = useMemo((): ProjectContextValue => {
    const { past, present, future } = history;
    return {
      project: present,
      editProject,
      canUndo: past.length > 0,
      canRedo: future.length > 0,
      undo,
      redo,
      selectedSection:
        present.sections.find(({ id }) => id === selectedSectionId) ?? present.sections[0],
      selectSection,
    };
  }, [history, editProject, undo, redo, selectedSectionId]);

  return (
    <ProjectContext value={value}>
      <DeckModelContext value={model}>
        <EstimateProvider project={project} model={model}>
          {children}
        </EstimateProvider>
      </DeckModelContext>
    </ProjectContext>
  );
}
