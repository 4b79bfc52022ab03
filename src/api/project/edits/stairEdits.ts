import type { ProjectEdit } from '../applyEdit';
import { createStair, type StairTemplate } from '../design';
import { getSection } from '../getSection';
import type { Stair } from '../projectSchema';

/** Screens call `addPositionedStair`, which also finds a clear position on the edge. */
export function addStair(sectionId: string, template: StairTemplate): ProjectEdit {
  return (draft) => {
    draft.stairs.push(createStair(getSection(draft, sectionId), template, draft.stairs));
  };
}

export function updateStair(stairId: string, changes: Partial<Omit<Stair, 'id'>>): ProjectEdit {
  return ({ stairs }) => {
    const stair = stairs.find(({ id }) => id === stairId);
    if (!stair) throw new RangeError(`stairId ${stairId} is not in the project`);
    Object.assign(stair, changes);
  };
}

export function removeStair(stairId: string): ProjectEdit {
  return (draft) => {
    draft.stairs = draft.stairs.filter(({ id }) => id !== stairId);
  };
}
