import { createFailure, createSuccess, type Result } from '../result';
import {
  isAtLeast,
  isAtMost,
  isLessThan,
  isSameLength,
  LENGTH_TOLERANCE_MM,
} from '../units/tolerance';
import { getRingEdges, type OutlineEdge, type OutlineVertex } from './outline';
import {
  EDGE_LENGTH_RANGE_MM,
  MAX_TOTAL_AREA_MM2,
  MAX_VERTEX_COUNT,
  MIN_OUTLINE_WIDTH_MM,
} from './outlineLimits';
import { getSignedArea, removeRepeatedPoints } from './polygon';
import { getDistanceToSegment, getSignedDistance } from './segment';
import { findSelfIntersection, type SelfIntersection } from './selfIntersection';

const MIN_VERTEX_COUNT = 3;

export interface OutlineError {
  code:
    | SelfIntersection['code']
    | 'too_few_vertices'
    | 'too_many_vertices'
    | 'no_area'
    | 'too_narrow'
    | 'edge_too_short'
    | 'edge_too_long'
    | 'area_too_large';
  /** The edges at fault; empty when the fault is the whole outline's. */
  edgeIds: string[];
}

/** The same edges, with their ids and house flags, traced in the opposite direction. */
export function reverseRing(ring: readonly OutlineVertex[]): OutlineVertex[] {
  return ring
    .map((vertex, index) => {
      const { x, y } = ring[(index + 1) % ring.length];
      return { ...vertex, x, y };
    })
    .reverse();
}

function findEdgeLengthError(edges: readonly OutlineEdge[]): OutlineError | null {
  const longEdges = edges.filter((edge) => !isAtMost(edge.lengthMm, EDGE_LENGTH_RANGE_MM.max));
  if (longEdges.length > 0)
    return { code: 'edge_too_long', edgeIds: longEdges.map(({ id }) => id) };
  const shortEdges = edges.filter((edge) => !isAtLeast(edge.lengthMm, EDGE_LENGTH_RANGE_MM.min));
  if (shortEdges.length > 0)
    return { code: 'edge_too_short', edgeIds: shortEdges.map(({ id }) => id) };
  return null;
}

function findNarrowError(edges: readonly OutlineEdge[]): OutlineError | null {
  for (const [index, edge] of edges.entries()) {
    const nextEdge = edges[(index + 1) % edges.length];
    const nearEdge = edges.find(
      (other) =>
        other !== edge &&
        other !== nextEdge &&
        isLessThan(getDistanceToSegment(edge.end, other), MIN_OUTLINE_WIDTH_MM),
    );
    if (nearEdge) return { code: 'too_narrow', edgeIds: [edge.id, nextEdge.id, nearEdge.id] };
  }
  return null;
}

/** Returns the outline without repeated vertices and wound so that its signed area is positive. */
export function validateOutline(
  vertices: readonly OutlineVertex[],
): Result<OutlineVertex[], OutlineError> {
  const ring = removeRepeatedPoints(vertices, LENGTH_TOLERANCE_MM);
  if (ring.length < MIN_VERTEX_COUNT)
    return createFailure({ code: 'too_few_vertices', edgeIds: [] });
  if (ring.length > MAX_VERTEX_COUNT)
    return createFailure({ code: 'too_many_vertices', edgeIds: [] });

  const edges = getRingEdges(ring);
  if (ring.every((vertex) => isSameLength(getSignedDistance(vertex, edges[0]), 0))) {
    return createFailure({ code: 'no_area', edgeIds: edges.map(({ id }) => id) });
  }
  const error = findSelfIntersection(edges) ?? findEdgeLengthError(edges) ?? findNarrowError(edges);
  if (error) return createFailure(error);

  const signedAreaMm2 = getSignedArea(ring);
  if (Math.abs(signedAreaMm2) > MAX_TOTAL_AREA_MM2)
    return createFailure({ code: 'area_too_large', edgeIds: [] });
  return createSuccess(signedAreaMm2 > 0 ? ring : reverseRing(ring));
}
