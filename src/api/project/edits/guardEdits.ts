import type { ProjectEdit } from '../applyEdit';
import { getSection } from '../getSection';
import type { Guard, GuardMode } from '../sectionSchema';

export function updateGuard(sectionId: string, changes: Partial<Guard>): ProjectEdit {
  return (draft) => Object.assign(getSection(draft, sectionId).guard, changes);
}

export function setGuardMode(sectionId: string, edgeId: string, mode: GuardMode): ProjectEdit {
  return (draft) => {
    const { modeByEdgeId } = getSection(draft, sectionId).guard;
    if (mode === 'automatic') delete modeByEdgeId[edgeId];
    else modeByEdgeId[edgeId] = mode;
  };
}
