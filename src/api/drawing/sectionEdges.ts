import { findMinBy } from '../collections';
import { getRegionEdges, type OutlineEdge } from '../geometry/outline';
import { movePoint, type Point } from '../geometry/point';
import { isPointInRegion } from '../geometry/polygon';
import { getDistanceToSegment, getMidpoint, type Segment } from '../geometry/segment';
import type { Section } from '../project/sectionSchema';

/** Far enough past an edge to be clear of rounding, and less than any real gap. */
const PROBE_DISTANCE_MM = 1;

export interface SectionEdge extends OutlineEdge {
  sectionId: string;
  outwardNormal: Point;
}

export function listSectionEdges(sections: readonly Section[]): SectionEdge[] {
  return sections.flatMap((section) =>
    getRegionEdges(section).map((edge) => ({
      ...edge,
      sectionId: section.id,
      outwardNormal: { x: -edge.inwardNormal.x, y: -edge.inwardNormal.y },
    })),
  );
}

/** Whether one of `sections` lies against the middle of `edge`. */
export function isEdgeAdjoined(edge: SectionEdge, sections: readonly Section[]): boolean {
  const probe = movePoint(getMidpoint(edge), edge.outwardNormal, PROBE_DISTANCE_MM);
  return sections.some(
    (section) => section.id !== edge.sectionId && isPointInRegion(probe, section),
  );
}

export function findNearestEdge<Edge extends Segment>(
  edges: readonly Edge[],
  point: Point,
  maxDistanceMm = Infinity,
): Edge | null {
  const edge = findMinBy(edges, (candidate) => getDistanceToSegment(point, candidate));
  return edge && getDistanceToSegment(point, edge) <= maxDistanceMm ? edge : null;
}

export function findEdge(
  edges: readonly SectionEdge[],
  reference: { sectionId: string; edgeId: string },
): SectionEdge | undefined {
  return edges.find(
    ({ sectionId, id }) => sectionId === reference.sectionId && id === reference.edgeId,
  );
}
