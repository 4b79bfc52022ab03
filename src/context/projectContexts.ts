import { createContext } from 'react';

import type { Estimate } from '../api/estimate/estimate';
import type { DeckModel } from '../api/model/deckModel';
import type { ProjectEdit } from '../api/project/applyEdit';
import type { Project } from '../api/project/projectSchema';
import type { Section } from '../api/project/sectionSchema';

export interface ProjectContextValue {
  project: Project;
  /** Applies and saves an edit as one undo step. Returns the translated refusal, or null. */
  editProject: (edit: ProjectEdit) => string | null;
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
  /** The level that every tab shows. */
  selectedSection: Section;
  selectSection: (sectionId: string) => void;
}

export interface EstimateContextValue {
  /** The last estimate that finished; null until the first one does. */
  estimate: Estimate | null;
  /** True while `estimate` is not the current project's. */
  isRecalculating: boolean;
  /** Set when `buildEstimate` threw for the current project. */
  error: Error | null;
}

export const ProjectContext = createContext<ProjectContextValue | null>(null);
export const DeckModelContext = createContext<DeckModel | null>(null);
export const EstimateContext = createContext<EstimateContextValue | null>(null);
