import { ANGLE_TOLERANCE_RAD } from '../../../geometry/angle';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  movePoint,
  subtractPoints,
  type Point,
} from '../../../geometry/point';
import {
  areSegmentBoundsNear,
  getDistanceBetweenSegments,
  getDistanceToSegment,
  type Segment,
} from '../../../geometry/segment';
import { MM_PER_INCH } from '../../../units/conversion';
import { POSITION_TOLERANCE_MM } from '../frameSettings';
import type { Zone } from '../zones/zone';
import type { ZoneBeam } from './zoneBeam';

interface DirectedSegment extends Segment {
  direction: Point;
}

export interface RayHit<T> {
  point: Point;
  distanceMm: number;
  obstacle: T;
}

/** The end of a beam is cut to fit what it meets, so this much of it needs no clearance. */
const FITTED_END_MM = 6 * MM_PER_INCH;

/** A beam cannot be cut to an edge that it meets at less than 20°. */
const MIN_FITTED_END_SINE = 0.34;

/** The first obstacle on a ray, including one that touches its origin. Parallel ones are ignored. */
export function castRay<T extends DirectedSegment>(
  origin: Point,
  direction: Point,
  obstacles: readonly T[],
): RayHit<T> | null {
  let nearest: RayHit<T> | null = null;
  const rayOffsetMm = getCrossProduct(direction, origin);
  const minOffsetMm = rayOffsetMm - POSITION_TOLERANCE_MM;
  const maxOffsetMm = rayOffsetMm + POSITION_TOLERANCE_MM;
  for (const obstacle of obstacles) {
    // Most obstacles lie wholly to one side of the ray's line.
    const startOffsetMm = direction.x * obstacle.start.y - direction.y * obstacle.start.x;
    const endOffsetMm = direction.x * obstacle.end.y - direction.y * obstacle.end.x;
    if (startOffsetMm > maxOffsetMm && endOffsetMm > maxOffsetMm) continue;
    if (startOffsetMm < minOffsetMm && endOffsetMm < minOffsetMm) continue;
    const sine = getCrossProduct(direction, obstacle.direction);
    if (Math.abs(sine) < ANGLE_TOLERANCE_RAD) continue;
    const distanceMm =
      getCrossProduct(subtractPoints(obstacle.start, origin), obstacle.direction) / sine;
    if (distanceMm < -POSITION_TOLERANCE_MM || (nearest && distanceMm >= nearest.distanceMm))
      continue;
    const point = movePoint(origin, direction, distanceMm);
    if (getDistanceToSegment(point, obstacle) <= POSITION_TOLERANCE_MM)
      nearest = { point, distanceMm, obstacle };
  }
  return nearest;
}

function isClearOf(segment: Segment, obstacles: readonly Segment[], clearanceMm: number): boolean {
  return obstacles.every(
    (obstacle) =>
      !areSegmentBoundsNear(segment, obstacle, clearanceMm) ||
      getDistanceBetweenSegments(segment, obstacle) >= clearanceMm - POSITION_TOLERANCE_MM,
  );
}

/** Whether a new stretch of beam has room for its posts beside the zone's edges and `otherBeams`. */
export function hasClearance(
  segment: Segment,
  zone: Zone,
  otherBeams: readonly ZoneBeam[],
): boolean {
  return (
    isClearOf(segment, zone.edges, zone.beamInsetMm) &&
    isClearOf(segment, otherBeams, 2 * zone.beamInsetMm)
  );
}

/** As `hasClearance`, for an extension whose `end` may touch an edge or a beam. */
export function hasExtensionClearance(
  { start, end }: Segment,
  zone: Zone,
  otherBeams: readonly ZoneBeam[],
): boolean {
  const lengthMm = getDistance(start, end);
  if (lengthMm <= POSITION_TOLERANCE_MM) return true;
  const direction = getDirection(start, end);
  const parallelEdges = zone.edges.filter(
    (edge) => Math.abs(getCrossProduct(direction, edge.direction)) < MIN_FITTED_END_SINE,
  );
  return (
    isClearOf({ start, end }, parallelEdges, zone.beamInsetMm) &&
    (lengthMm <= FITTED_END_MM + POSITION_TOLERANCE_MM ||
      hasClearance({ start, end: movePoint(end, direction, -FITTED_END_MM) }, zone, otherBeams))
  );
}
