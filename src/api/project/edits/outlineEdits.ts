// Direct edits of an outline. Each makes the project freehand, since no shape describes the result.
import { getRegionEdges, getRingEdges, type OutlineVertex } from '../../geometry/outline';
import { getDistance, type Point } from '../../geometry/point';
import { getDistanceToSegment } from '../../geometry/segment';
import { isSameLength } from '../../units/tolerance';
import type { ProjectEdit } from '../applyEdit';
import { getSection } from '../getSection';
import { getRecommendedJoistBayMm } from '../joistBay';
import { createLocalId } from '../localId';
import type { Project, Stair } from '../projectSchema';
import type { Section, SectionGeometry } from '../sectionSchema';

/** Ids that no edge of the section has, and that no stair or guard mode still refers to. */
export function createEdgeIds(project: Project, sectionId: string, count: number): string[] {
  const section = getSection(project, sectionId);
  const usedIds = [
    ...getRegionEdges(section).map(({ id }) => id),
    ...project.stairs.map(({ edgeId }) => edgeId),
    ...Object.keys(section.guard.modeByEdgeId),
  ];
  const newIds: string[] = [];
  while (newIds.length < count) newIds.push(createLocalId('edge', [...usedIds, ...newIds]));
  return newIds;
}

function hasHouseEdge({ outline }: Section): boolean {
  return outline.some(({ isHouseEdge }) => isHouseEdge);
}

function getEdgeIndex({ id, outline }: Section, edgeId: string): number {
  const index = outline.findIndex((vertex) => vertex.edgeId === edgeId);
  if (index < 0) throw new RangeError(`edgeId ${edgeId} is not on the outline of section ${id}`);
  return index;
}

export function listStairsOnEdge({ stairs }: Project, sectionId: string, edgeId: string): Stair[] {
  return stairs.filter((stair) => stair.sectionId === sectionId && stair.edgeId === edgeId);
}

export function convertToFreehand(draft: Project): void {
  const { type } = draft.shape;
  if (type !== 'freehand') draft.shape = { type: 'freehand', isGazebo: type === 'gazebo' };
}

/** A section takes a ledger with its first house edge, and is freestanding after losing its last. */
function editOutline(
  sectionId: string,
  edit: (section: Section, draft: Project) => void,
): ProjectEdit {
  return (draft) => {
    const section = getSection(draft, sectionId);
    const hadHouseEdge = hasHouseEdge(section);
    convertToFreehand(draft);
    edit(section, draft);
    if (hasHouseEdge(section) !== hadHouseEdge)
      section.structure.attachment = hadHouseEdge ? 'freestanding' : 'ledger';
  };
}

export function setGeometry(sectionId: string, { outline, holes }: SectionGeometry): ProjectEdit {
  return editOutline(sectionId, (section) => Object.assign(section, { outline, holes }));
}

/** A drawn outline can have any depth, so it gets interior beams as a new freehand project does. */
export function replaceOutline(sectionId: string, outline: OutlineVertex[]): ProjectEdit {
  return editOutline(sectionId, (section) => {
    section.outline = outline;
    section.structure.maxJoistBayMm ??= getRecommendedJoistBayMm(section.structure);
  });
}

export function setHouseEdge(sectionId: string, edgeId: string, isHouseEdge: boolean): ProjectEdit {
  return editOutline(sectionId, (section) => {
    section.outline[getEdgeIndex(section, edgeId)].isHouseEdge = isHouseEdge;
  });
}

/** Splits an edge at `point`, which lies on it. Its stairs and its guard stay where they are. */
export function insertVertex(sectionId: string, edgeId: string, { x, y }: Point): ProjectEdit {
  return editOutline(sectionId, (section, draft) => {
    const index = getEdgeIndex(section, edgeId);
    const start = section.outline[index];
    const [newEdgeId] = createEdgeIds(draft, sectionId, 1);
    section.outline.splice(index + 1, 0, {
      x,
      y,
      edgeId: newEdgeId,
      isHouseEdge: start.isHouseEdge,
    });

    const { modeByEdgeId } = section.guard;
    if (edgeId in modeByEdgeId) modeByEdgeId[newEdgeId] = modeByEdgeId[edgeId];
    const splitMm = getDistance(start, { x, y });
    for (const stair of listStairsOnEdge(draft, sectionId, edgeId)) {
      if (stair.offsetMm + stair.widthMm / 2 <= splitMm) continue;
      stair.edgeId = newEdgeId;
      stair.offsetMm = Math.max(0, stair.offsetMm - splitMm);
    }
  });
}

/**
 * Deletes the vertex at which `edgeId` starts, and joins its two edges into a new one. Their stairs
 * carry over only if the edges were in line; otherwise the model flags them for reattachment.
 */
export function deleteVertex(sectionId: string, edgeId: string): ProjectEdit {
  return editOutline(sectionId, (section, draft) => {
    const { outline, guard } = section;
    const index = getEdgeIndex(section, edgeId);
    const previousIndex = (index + outline.length - 1) % outline.length;
    const edges = getRingEdges(outline);
    const [first, second] = [edges[previousIndex], edges[index]];
    const [newEdgeId] = createEdgeIds(draft, sectionId, 1);
    outline[previousIndex].edgeId = newEdgeId;
    outline[previousIndex].isHouseEdge = first.isHouseEdge && second.isHouseEdge;
    outline.splice(index, 1);

    const mode = guard.modeByEdgeId[first.id];
    if (mode && mode === guard.modeByEdgeId[second.id]) guard.modeByEdgeId[newEdgeId] = mode;
    const newEdge = { start: first.start, end: second.end };
    if (!isSameLength(getDistanceToSegment(second.start, newEdge), 0)) return;
    for (const edge of [first, second]) {
      for (const stair of listStairsOnEdge(draft, sectionId, edge.id)) {
        stair.edgeId = newEdgeId;
        stair.offsetMm += getDistance(newEdge.start, edge.start);
      }
    }
  });
}
