import type { Check } from '../model/checks/check';
import type { DeckModel } from '../model/deckModel';
import type { ProjectEdit } from '../project/applyEdit';
import type { Project } from '../project/projectSchema';
import type { Section } from '../project/sectionSchema';

export interface RemedyContext {
  project: Project;
  model: DeckModel;
  check: Check;
  section: Section;
}

/** One way to clear a check, as edits of increasing strength. The first edit that works is offered. */
export type Remedy = (context: RemedyContext) => ProjectEdit[];
