import { getBounds } from '../../geometry/polygon';
import type { DesignLoad } from '../../irc/designLoad';
import { MAX_RISER_MM } from '../../irc/stairLimits';
import { MM_PER_FOOT, MM_PER_INCH } from '../../units/conversion';
import { isGreaterThan } from '../../units/tolerance';
import { applyEdit, type ProjectEdit } from '../applyEdit';
import { createStair } from '../design';
import { getSection } from '../getSection';
import { createLocalId } from '../localId';
import type { Project } from '../projectSchema';
import type { Structure } from '../sectionSchema';
import { SECTION_SIDES, type AttachedSection } from '../shapeSchema';

const NEW_SECTION_SIZE_MM = 10 * MM_PER_FOOT;
/** Two risers below the section before it, but high enough to frame without digging. */
const NEW_SECTION_DROP_MM = 14 * MM_PER_INCH;
const MIN_NEW_SECTION_ELEVATION_MM = 14 * MM_PER_INCH;

export function setElevation(sectionId: string, elevationMm: number): ProjectEdit {
  return (draft) => {
    getSection(draft, sectionId).elevationMm = elevationMm;
  };
}

export function updateStructure(sectionId: string, changes: Partial<Structure>): ProjectEdit {
  return (draft) => Object.assign(getSection(draft, sectionId).structure, changes);
}

/** Snow falls on every section, so a code load is also set on each one that has no custom load. */
export function setDesignLoad(sectionId: string, designLoad: DesignLoad): ProjectEdit {
  return (draft) => {
    for (const { id, structure } of draft.sections) {
      const isShared = designLoad.kind !== 'custom' && structure.designLoad.kind !== 'custom';
      if (id === sectionId || isShared) structure.designLoad = designLoad;
    }
  };
}

function attachSection(side: AttachedSection['side']): ProjectEdit {
  return ({ shape, sections, stairs }) => {
    if (shape.type !== 'multi_level')
      throw new TypeError(`shape.type ${shape.type} has no attached sections`);
    const previous = sections[sections.length - 1];
    const { minX, minY, maxX, maxY } = getBounds(previous.outline);
    const elevationMm = Math.min(
      previous.elevationMm,
      Math.max(previous.elevationMm - NEW_SECTION_DROP_MM, MIN_NEW_SECTION_ELEVATION_MM),
    );
    shape.attachedSections.push({
      side,
      offsetMm: 0,
      widthMm: side === 'front' ? maxX - minX : NEW_SECTION_SIZE_MM,
      depthMm: side === 'front' ? NEW_SECTION_SIZE_MM : maxY - minY,
    });
    sections.push({
      ...previous,
      id: createLocalId(
        'section',
        sections.map(({ id }) => id),
      ),
      elevationMm,
      guard: { ...previous.guard, modeByEdgeId: {} },
    });
    const hasStair = stairs.some(
      (stair) => stair.sectionId === previous.id && stair.edgeId === side,
    );
    if (!hasStair && isGreaterThan(previous.elevationMm - elevationMm, MAX_RISER_MM)) {
      stairs.push(createStair(previous, { edgeId: side }, stairs));
    }
  };
}

/** Adds a section to a multi-level deck, with steps down to it, on the first side that is free. */
export function addSection(project: Project): ProjectEdit {
  const edits = SECTION_SIDES.map(attachSection);
  return edits.find((edit) => applyEdit(project, edit).ok) ?? edits[0];
}

/** Removes a section other than the first, and its stairs. */
export function removeSection(sectionId: string): ProjectEdit {
  return (draft) => {
    const index = draft.sections.findIndex(({ id }) => id === sectionId);
    if (index < 1) throw new RangeError(`sectionId ${sectionId} is not a removable section`);
    draft.sections.splice(index, 1);
    if (draft.shape.type === 'multi_level') draft.shape.attachedSections.splice(index - 1, 1);
    draft.stairs = draft.stairs.filter((stair) => stair.sectionId !== sectionId);
  };
}
