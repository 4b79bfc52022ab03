import type { ProjectEdit } from '../applyEdit';
import { getSection } from '../getSection';
import type { Decking } from '../sectionSchema';

export function updateDecking(sectionId: string, changes: Partial<Decking>): ProjectEdit {
  return (draft) => Object.assign(getSection(draft, sectionId).decking, changes);
}
