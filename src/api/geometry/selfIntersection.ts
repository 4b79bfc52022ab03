import { isGreaterThan, isSameLength } from '../units/tolerance';
import type { OutlineEdge } from './outline';
import { getDistance, type Point } from './point';
import {
  areSegmentsCrossing,
  getDistanceToSegment,
  getProjectionFraction,
  getSignedDistance,
  type Segment,
} from './segment';

export interface SelfIntersection {
  code: 'overlapping_edges' | 'crosses_itself' | 'touches_itself';
  edgeIds: string[];
}

function areOverlapping(first: OutlineEdge, second: OutlineEdge): boolean {
  if (!isSameLength(getSignedDistance(second.start, first), 0)) return false;
  if (!isSameLength(getSignedDistance(second.end, first), 0)) return false;
  const fractions = [second.start, second.end].map((point) => getProjectionFraction(point, first));
  const sharedFraction = Math.min(1, Math.max(...fractions)) - Math.max(0, Math.min(...fractions));
  return isGreaterThan(sharedFraction * first.lengthMm, 0);
}

/** Two paths through `center` cross when their far ends alternate around it. */
function arePathsCrossing(center: Point, first: Segment, second: Segment): boolean {
  const getBearing = (point: Point): number => Math.atan2(point.y - center.y, point.x - center.x);
  const bearings = [getBearing(first.start), getBearing(first.end)];
  const isBetween = (point: Point): boolean =>
    getBearing(point) > Math.min(...bearings) && getBearing(point) < Math.max(...bearings);
  return isBetween(second.start) !== isBetween(second.end);
}

/** Finds a vertex that lies on another edge or on another vertex. */
function findVertexContact(edges: readonly OutlineEdge[]): SelfIntersection | null {
  const getPreviousEdge = (index: number): OutlineEdge =>
    edges[(index + edges.length - 1) % edges.length];
  for (const [index, edge] of edges.entries()) {
    const vertex = edge.start;
    for (const [otherIndex, other] of edges.entries()) {
      if (other === edge || !isSameLength(getDistanceToSegment(vertex, other), 0)) continue;
      // A contact at the end of `other` is found again at the start of the next edge.
      if (isSameLength(getDistance(vertex, other.end), 0)) continue;

      const isAtVertex = isSameLength(getDistance(vertex, other.start), 0);
      const path = { start: getPreviousEdge(index).start, end: edge.end };
      const otherPath = isAtVertex
        ? { start: getPreviousEdge(otherIndex).start, end: other.end }
        : other;
      return {
        code: arePathsCrossing(vertex, path, otherPath) ? 'crosses_itself' : 'touches_itself',
        edgeIds: [getPreviousEdge(index).id, edge.id, other.id],
      };
    }
  }
  return null;
}

function findEdgePair(
  edges: readonly OutlineEdge[],
  isMatch: (first: OutlineEdge, second: OutlineEdge) => boolean,
): string[] | null {
  for (const [index, first] of edges.entries()) {
    const second = edges.slice(index + 1).find((other) => isMatch(first, other));
    if (second) return [first.id, second.id];
  }
  return null;
}

/** `edges` form one closed ring. */
export function findSelfIntersection(edges: readonly OutlineEdge[]): SelfIntersection | null {
  const overlappingIds = findEdgePair(edges, areOverlapping);
  if (overlappingIds) return { code: 'overlapping_edges', edgeIds: overlappingIds };
  const crossingIds = findEdgePair(edges, areSegmentsCrossing);
  if (crossingIds) return { code: 'crosses_itself', edgeIds: crossingIds };
  return findVertexContact(edges);
}
