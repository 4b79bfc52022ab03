import { findMinBy } from '../../../collections';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  subtractPoints,
  type Point,
} from '../../../geometry/point';
import { getRingSegments, isPointInRing, type Region } from '../../../geometry/polygon';
import { MIN_OUTLINE_WIDTH_MM } from '../../../geometry/outlineLimits';
import {
  getDistanceBetweenSegments,
  getDistanceToSegment,
  intersectLines,
  type Segment,
} from '../../../geometry/segment';
import type { SectionGeometry } from '../../../project/sectionSchema';
import { MM_PER_FOOT } from '../../../units/conversion';
import { isAtLeast, isLessThan } from '../../../units/tolerance';
import { POSITION_TOLERANCE_MM } from '../frameSettings';

/** A corner of a zone, with the kind of the edge that starts at it. */
export interface ZoneVertex extends Point {
  edgeKind: 'open' | 'house' | 'zone_boundary';
}

export type ZoneRegion = Region<ZoneVertex>;

const MIN_WRAPPED_WALL_MM = 6 * MM_PER_FOOT;
/** Just under cos 45°, so that a corner of exactly 45° is not split. */
const MAX_WRAPPED_CORNER_COSINE = 0.707;

function rotateRing<T>(ring: readonly T[], firstIndex: number): T[] {
  return [...ring.slice(firstIndex), ...ring.slice(0, firstIndex)];
}

/** Consecutive collinear edges of one kind are framed as one edge. */
function mergeCollinearEdges(ring: readonly ZoneVertex[]): ZoneVertex[] {
  return ring.filter((vertex, index) => {
    const previous = ring[(index + ring.length - 1) % ring.length];
    const chord = { start: previous, end: ring[(index + 1) % ring.length] };
    return (
      vertex.edgeKind !== previous.edgeKind ||
      getDistanceToSegment(vertex, chord) > POSITION_TOLERANCE_MM
    );
  });
}

/** The longer wall at the ring's first vertex, directed toward it, if the deck wraps that corner. */
function findWrappedWall(ring: readonly ZoneVertex[]): Segment | null {
  const [corner, next] = ring;
  const previous = ring[ring.length - 1];
  if (previous.edgeKind !== 'house' || corner.edgeKind !== 'house') return null;

  const incoming = getDirection(previous, corner);
  const outgoing = getDirection(corner, next);
  const isOutsideCorner =
    getCrossProduct(incoming, outgoing) < 0 &&
    getDotProduct(incoming, outgoing) < MAX_WRAPPED_CORNER_COSINE;
  const incomingMm = getDistance(previous, corner);
  const outgoingMm = getDistance(corner, next);
  if (!isOutsideCorner || isLessThan(Math.min(incomingMm, outgoingMm), MIN_WRAPPED_WALL_MM))
    return null;
  return { start: isAtLeast(incomingMm, outgoingMm) ? previous : next, end: corner };
}

/** Where the wall's line, continued past its end, first meets the ring; a nearby vertex wins. */
function findCutEnd(
  ring: readonly ZoneVertex[],
  wall: Segment,
): { point: Point; edgeIndex: number } | null {
  const direction = getDirection(wall.start, wall.end);
  const hits = getRingSegments(ring).flatMap((edge, edgeIndex) => {
    const point = intersectLines(wall, edge);
    if (!point || getDistanceToSegment(point, edge) > POSITION_TOLERANCE_MM) return [];
    const distanceMm = getDotProduct(subtractPoints(point, wall.end), direction);
    return distanceMm > POSITION_TOLERANCE_MM ? [{ point, edgeIndex, distanceMm }] : [];
  });
  const hit = findMinBy(hits, ({ distanceMm }) => distanceMm);
  if (!hit) return null;
  const nearIndex = [hit.edgeIndex, hit.edgeIndex + 1].find(
    (index) => getDistance(ring[index], hit.point) < MIN_OUTLINE_WIDTH_MM,
  );
  return nearIndex === undefined ? hit : { point: ring[nearIndex], edgeIndex: nearIndex };
}

/** Null when the vertex is not a wrapped corner, or when the cut would leave a sliver. */
function splitAtVertex(region: ZoneRegion, vertexIndex: number): ZoneRegion[] | null {
  const ring = rotateRing(region.outline, vertexIndex);
  const wall = findWrappedWall(ring);
  const cutEnd = wall && findCutEnd(ring, wall);
  if (!cutEnd) return null;

  const { point, edgeIndex } = cutEnd;
  const cut = { start: ring[0], end: point };
  const hasSliver =
    ring
      .slice(1)
      .some(
        (vertex) => vertex !== point && getDistanceToSegment(vertex, cut) < MIN_OUTLINE_WIDTH_MM,
      ) ||
    region.holes
      .flatMap(getRingSegments)
      .some((edge) => getDistanceBetweenSegments(edge, cut) < MIN_OUTLINE_WIDTH_MM);
  if (hasSliver) return null;

  const { x, y } = point;
  const outlines: ZoneVertex[][] = [
    [
      ...ring.slice(0, edgeIndex + 1).filter((vertex) => vertex !== point),
      { x, y, edgeKind: 'zone_boundary' },
    ],
    [
      { x, y, edgeKind: ring[edgeIndex].edgeKind },
      ...ring.slice(edgeIndex + 1),
      { ...ring[0], edgeKind: 'zone_boundary' },
    ],
  ];
  return outlines.map((outline) => ({
    outline,
    holes: region.holes.filter((hole) => isPointInRing(hole[0], outline)),
  }));
}

function splitRegion(region: ZoneRegion): ZoneRegion[] {
  for (const vertexIndex of region.outline.keys()) {
    const parts = splitAtVertex(region, vertexIndex);
    if (parts) return parts.flatMap(splitRegion);
  }
  return [region];
}

/**
 * Step 1. Where the deck wraps an outside corner of the house, cuts it along the longer wall's
 * line, so that each wall gets a ledger with joists square to it.
 */
export function splitIntoZones(section: SectionGeometry): ZoneRegion[] {
  const convertRing = (ring: SectionGeometry['outline']): ZoneVertex[] =>
    mergeCollinearEdges(
      ring.map(({ x, y, isHouseEdge }) => ({ x, y, edgeKind: isHouseEdge ? 'house' : 'open' })),
    );
  return splitRegion({
    outline: convertRing(section.outline),
    holes: section.holes.map(convertRing),
  });
}
