import { getDistance, interpolatePoints, type Point } from './point';

export interface Segment {
  start: Point;
  end: Point;
}

/** Lines whose directions differ by less than this sine are parallel. */
const PARALLEL_SINE = 1e-9;

export function getSegmentLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

export function getMidpoint({ start, end }: Segment): Point {
  return interpolatePoints(start, end, 0.5);
}

/** Where `point` projects onto the segment's line: 0 at its start, 1 at its end. */
export function getProjectionFraction(point: Point, { start, end }: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lengthSquared = deltaX * deltaX + deltaY * deltaY;
  if (lengthSquared === 0) return 0;
  return ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / lengthSquared;
}

export function getClosestPoint(point: Point, segment: Segment): Point {
  const fraction = Math.min(1, Math.max(0, getProjectionFraction(point, segment)));
  return interpolatePoints(segment.start, segment.end, fraction);
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getDistance(point, getClosestPoint(point, segment));
}

/** Distance from the segment's line; positive on the side that `getNormal` points to. */
export function getSignedDistance(point: Point, { start, end }: Segment): number {
  const crossProduct =
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return crossProduct / getDistance(start, end);
}

/** The intersection of the infinite lines through two segments; null when they are parallel. */
export function intersectLines(first: Segment, second: Segment): Point | null {
  const startDistance = getSignedDistance(first.start, second);
  const distanceChange = startDistance - getSignedDistance(first.end, second);
  if (Math.abs(distanceChange) <= PARALLEL_SINE * getSegmentLength(first)) return null;
  return interpolatePoints(first.start, first.end, startDistance / distanceChange);
}
