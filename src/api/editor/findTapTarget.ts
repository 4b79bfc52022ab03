import { findMinBy } from '../collections';
import type { AnnotationTarget } from '../drawing/drawing';
import { listTexts, type AnnotationLayout } from '../drawing/layout';
import { findNearestEdge, type SectionEdge } from '../drawing/sectionEdges';
import { getDistance, type Point } from '../geometry/point';
import { getRingSegments } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';
import { TOUCH_RADIUS_PT } from './gestureReducer';

/** Leaves the middle third of a short edge for selecting the edge itself. */
const MAX_VERTEX_SHARE = 1 / 3;

/** An edge, or the vertex at which it starts. */
export interface OutlineSelection {
  kind: 'vertex' | 'edge';
  sectionId: string;
  edgeId: string;
}

/** The editable value whose text is under a tap, unless one of `edges` is nearer. */
export function findTappedAnnotation(
  layout: AnnotationLayout,
  point: Point,
  scale: number,
  edges: readonly SectionEdge[],
): AnnotationTarget | null {
  const boxSides = listTexts(layout).flatMap(({ box, target }) =>
    target ? getRingSegments(box).map((side) => ({ ...side, target })) : [],
  );
  const maxDistanceMm = Math.min(
    TOUCH_RADIUS_PT / scale,
    ...edges.map((edge) => getDistanceToSegment(point, edge)),
  );
  return findNearestEdge(boxSides, point, maxDistanceMm)?.target ?? null;
}

export function findTappedEdge(
  edges: readonly SectionEdge[],
  point: Point,
  scale: number,
): (OutlineSelection & { kind: 'edge' }) | null {
  const edge = findNearestEdge(edges, point, TOUCH_RADIUS_PT / scale);
  return edge && { kind: 'edge', sectionId: edge.sectionId, edgeId: edge.id };
}

export function findTappedVertex(
  edges: readonly SectionEdge[],
  point: Point,
  scale: number,
): OutlineSelection | null {
  const edge = findMinBy(edges, ({ start }) => getDistance(point, start));
  const nearestEdge = findNearestEdge(edges, point);
  if (!edge || !nearestEdge) return null;
  const radiusMm = Math.min(TOUCH_RADIUS_PT / scale, nearestEdge.lengthMm * MAX_VERTEX_SHARE);
  const isHit = getDistance(point, edge.start) <= radiusMm;
  return isHit ? { kind: 'vertex', sectionId: edge.sectionId, edgeId: edge.id } : null;
}
