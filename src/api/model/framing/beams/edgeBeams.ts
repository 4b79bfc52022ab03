import {
  getDirection,
  getDistance,
  getDotProduct,
  getNormal,
  movePoint,
  subtractPoints,
  type Point,
} from '../../../geometry/point';
import { intersectLines, offsetSegment } from '../../../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { MM_PER_INCH } from '../../../units/conversion';
import { isGreaterThan } from '../../../units/tolerance';
import type { FrameSettings } from '../frameSettings';
import {
  getFacing,
  getSkewCosine,
  isAcuteCorner,
  isConvexCorner,
  isSteep,
  isTipCorner,
  listCorners,
  type Zone,
  type ZoneEdge,
} from '../zones/zone';
import { createZoneBeam, type ZoneBeam } from './zoneBeam';

/** The distance along the joists from each beam edge to its beam. */
export type Setbacks = ReadonlyMap<ZoneEdge, number>;

/** Joist ends are too far apart on a steep edge to carry a longer rim. */
const MAX_UNSUPPORTED_STEEP_EDGE_MM = 24 * MM_PER_INCH;
const MAX_CORNER_REACH_MM = 24 * MM_PER_INCH;

/** The square distance from an edge to its beam's center. */
function getBeamOffsetMm(edge: ZoneEdge, zone: Zone, setbacks: Setbacks): number {
  return Math.max(zone.beamInsetMm, (setbacks.get(edge) ?? 0) * getSkewCosine(edge));
}

/** How far inside `neighbor` the beam of `edge` stops; null when the beam does not run into it. */
function getStopOffsetMm(
  edge: ZoneEdge,
  [incoming, outgoing]: readonly ZoneEdge[],
  zone: Zone,
  setbacks: Setbacks,
): number | null {
  const neighbor = edge === incoming ? outgoing : incoming;
  const hasSameFacing = getFacing(neighbor) === getFacing(edge);
  const isConvex = isConvexCorner(incoming, outgoing);
  switch (neighbor.role) {
    case 'beam':
      return hasSameFacing || isConvex ? getBeamOffsetMm(neighbor, zone, setbacks) : null;
    case 'ledger':
      return isTipCorner(incoming, outgoing) || isAcuteCorner(incoming, outgoing)
        ? LUMBER_THICKNESS_MM
        : null;
    case 'side':
      if (!isConvex) return null;
      // A steep beam is cut square, so it stops under the middle of the side joist.
      return isSteep(edge) ? LUMBER_THICKNESS_MM / 2 : 0;
  }
}

/** A free end reaches past both the last joist on the edge and the end of the edge itself. */
function getFreeEnd(edge: ZoneEdge, vertex: Point, offsetMm: number): Point {
  const outwardSign = vertex === edge.end ? 1 : -1;
  const squareToEdge = movePoint(vertex, getNormal(edge.direction), offsetMm);
  const alongJoists = { x: vertex.x, y: vertex.y + offsetMm / edge.direction.x };
  const overshootMm =
    outwardSign * getDotProduct(subtractPoints(alongJoists, vertex), edge.direction);
  return overshootMm >= 0 ? alongJoists : squareToEdge;
}

/** Where the beam of `edge` ends at a corner, given as its incoming and outgoing edges. */
function getBeamEnd(
  edge: ZoneEdge,
  corner: readonly ZoneEdge[],
  zone: Zone,
  setbacks: Setbacks,
): Point {
  const [incoming, outgoing] = corner;
  const vertex = incoming.end;
  const offsetMm = getBeamOffsetMm(edge, zone, setbacks);
  const stopOffsetMm = getStopOffsetMm(edge, corner, zone, setbacks);
  const stop =
    stopOffsetMm === null
      ? null
      : intersectLines(
          offsetSegment(edge, offsetMm),
          offsetSegment(edge === incoming ? outgoing : incoming, stopOffsetMm),
        );
  const end = stop ?? getFreeEnd(edge, vertex, offsetMm);
  if (isAcuteCorner(incoming, outgoing)) return end;

  // At a sharp notch or a nearly straight corner the lines meet far away, possibly outside the deck.
  const reachMm =
    (setbacks.get(edge) ?? 0) +
    Math.min(MAX_CORNER_REACH_MM, zone.narrowestWidthMm - 2 * zone.beamInsetMm);
  return isGreaterThan(getDistance(vertex, end), reachMm)
    ? movePoint(vertex, getDirection(vertex, end), reachMm)
    : end;
}

function isBeamRequired(
  edge: ZoneEdge,
  corners: readonly (readonly ZoneEdge[])[],
  settings: FrameSettings,
): boolean {
  return (
    settings.beamStyle === 'flush' ||
    settings.hasCornerPosts ||
    edge.kind === 'zone_boundary' ||
    (isSteep(edge) && isGreaterThan(edge.lengthMm, MAX_UNSUPPORTED_STEEP_EDGE_MM)) ||
    corners.some(
      ([incoming, outgoing]) =>
        isTipCorner(incoming, outgoing) || isAcuteCorner(incoming, outgoing),
    )
  );
}

/** Step 5. One beam for each beam edge, set back from it. Neighbors with the same setback meet. */
export function createEdgeBeams(
  zone: Zone,
  setbacks: Setbacks,
  settings: FrameSettings,
): Map<ZoneEdge, ZoneBeam> {
  const beams = new Map<ZoneEdge, ZoneBeam>();
  for (const edge of zone.edges) {
    if (edge.role !== 'beam') continue;
    const corners = listCorners(edge, zone);
    const [start, end] = corners.map((corner) => getBeamEnd(edge, corner, zone, setbacks));
    beams.set(edge, createZoneBeam(start, end, isBeamRequired(edge, corners, settings)));
  }
  return beams;
}
