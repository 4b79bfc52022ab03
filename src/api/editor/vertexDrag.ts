import { findMaxBy } from '../collections';
import { getWallLines } from '../drawing/houseWalls';
import { listSectionEdges, type SectionEdge } from '../drawing/sectionEdges';
import { addPoints, movePoint, type Point } from '../geometry/point';
import { moveVertex } from '../geometry/reshapeRing';
import { listStairsOnEdge } from '../project/edits/outlineEdits';
import { getSection } from '../project/getSection';
import type { Project } from '../project/projectSchema';
import type { Section } from '../project/sectionSchema';
import { previewReshape, reshapeSection, type OutlinePreview } from './outlinePreview';
import { snapPoint, type Snap, type SnapTargets } from './snapping';

export interface VertexDrag extends OutlinePreview {
  /** The edge that starts at the dragged vertex, before the drag. */
  edge: SectionEdge;
  snap: Snap;
}

/** The edges whose vertices can be edited. A pool's opening stays rectangular, so holes are left out. */
export function listOutlineEdges(sections: readonly Section[]): SectionEdge[] {
  return listSectionEdges(sections.map((section) => ({ ...section, holes: [] })));
}

/** The middle of the longest part of the edge that has no stair. */
export function findInsertionPoint(project: Project, edge: SectionEdge): Point {
  const stairEndsMm = listStairsOnEdge(project, edge.sectionId, edge.id)
    .flatMap(({ offsetMm, widthMm }) => [offsetMm, offsetMm + widthMm])
    .map((distanceMm) => Math.min(distanceMm, edge.lengthMm))
    .sort((first, second) => first - second);
  const limitsMm = [0, ...stairEndsMm, edge.lengthMm];
  const gaps = limitsMm.flatMap((min, index) =>
    index % 2 === 0 ? { min, max: limitsMm[index + 1] } : [],
  );
  const { min, max } = findMaxBy(gaps, (gap) => gap.max - gap.min) ?? gaps[0];
  return movePoint(edge.start, edge.direction, (min + max) / 2);
}

function getSnapTargets(project: Project, edge: SectionEdge): SnapTargets {
  const { outline } = getSection(project, edge.sectionId);
  const index = outline.findIndex(({ edgeId }) => edgeId === edge.id);
  const otherSections = project.sections.filter(({ id }) => id !== edge.sectionId);
  const otherEdges = listSectionEdges(otherSections);
  return {
    points: otherEdges.map(({ start }) => start),
    edges: [...otherEdges, ...getWallLines(otherSections)],
    neighbors: [outline[(index + outline.length - 1) % outline.length], edge.end],
    alignmentPoints: outline.filter((_, otherIndex) => otherIndex !== index),
  };
}

/** One step of dragging the vertex at which `edge` starts. An invalid position keeps `previous`. */
export function dragVertex(
  project: Project,
  edge: SectionEdge,
  translation: Point,
  scale: number,
  previous: VertexDrag | null,
): VertexDrag | null {
  const snap = snapPoint(
    addPoints(edge.start, translation),
    getSnapTargets(project, edge),
    scale,
    project.units,
  );
  const section = reshapeSection(project, edge, (ring, index) =>
    moveVertex(ring, index, snap.point),
  );
  const preview = previewReshape(project, section);
  return preview ? { ...preview, edge, snap } : previous;
}
