import type { FrameLayout } from '../api/model/framing/frame';
import { updateStructure } from '../api/project/edits/sectionEdits';
import type { Structure } from '../api/project/sectionSchema';
import type { UnitSystem } from '../api/units/conversion';
import { useDeckModel } from './useDeckModel';
import { useProject } from './useProject';

interface StructureEditor {
  structure: Structure;
  /** What the model built from `structure`. */
  frame: FrameLayout;
  units: UnitSystem;
  /** Returns the translated refusal, or null. */
  editStructure: (changes: Partial<Structure>) => string | null;
}

/** The framing inputs of the selected level. */
export function useStructure(): StructureEditor {
  const { project, selectedSection, editProject } = useProject();
  return {
    structure: selectedSection.structure,
    frame: useDeckModel().frames[project.sections.indexOf(selectedSection)],
    units: project.units,
    editStructure: (changes) => editProject(updateStructure(selectedSection.id, changes)),
  };
}
