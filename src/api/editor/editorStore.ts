import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildDeckModel } from '../model/buildDeckModel';
import type { DeckModel } from '../model/deckModel';
import { applyEdit, type ProjectEdit } from '../project/applyEdit';
import type { ProjectError } from '../project/projectError';
import type { Project } from '../project/projectSchema';
import type { Result } from '../result';
import type { Clock } from '../services';
import { createHistory, recordChange, redoChange, undoChange, type History } from './history';

export interface EditorState {
  history: History<Project>;
  model: DeckModel;
  editProject: (edit: ProjectEdit) => Result<Project, ProjectError>;
  undo: () => void;
  redo: () => void;
}

/** Everything that `buildDeckModel` reads. An edit keeps the identity of what it leaves alone. */
function getModelInputs({ shape, sections, stairs, site, priceList }: Project): unknown[] {
  return [shape, sections, stairs, site, priceList.stockLengthsFt];
}

function hasSameModelInputs(first: Project, second: Project): boolean {
  const secondInputs = getModelInputs(second);
  return getModelInputs(first).every((input, index) => input === secondInputs[index]);
}

/** The open project, its undo history and its model. Every change goes to `saveProject`. */
export function createEditorStore(
  initialProject: Project,
  clock: Clock,
  saveProject: (project: Project) => void,
): StoreApi<EditorState> {
  return createStore<EditorState>((set, get) => {
    function setHistory(nextHistory: History<Project>): void {
      const { history, model } = get();
      if (nextHistory.present === history.present) return;
      const project = { ...nextHistory.present, updatedAt: clock.getDate().toISOString() };
      set({
        history: { ...nextHistory, present: project },
        model: hasSameModelInputs(history.present, project) ? model : buildDeckModel(project),
      });
      saveProject(project);
    }

    return {
      history: createHistory(initialProject),
      model: buildDeckModel(initialProject),
      editProject: (edit) => {
        const { history } = get();
        const result = applyEdit(history.present, edit);
        if (result.ok) setHistory(recordChange(history, result.value));
        return result;
      },
      undo: () => setHistory(undoChange(get().history)),
      redo: () => setHistory(redoChange(get().history)),
    };
  });
}
