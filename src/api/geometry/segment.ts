import { isGreaterThan, isLessThan } from '../units/tolerance';
import {
  getDirection,
  getDistance,
  getNormal,
  interpolatePoints,
  movePoint,
  type Point,
} from './point';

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

/** Allocates nothing, because framing calls it more than any other function. */
export function getDistanceToSegment(point: Point, segment: Segment): number {
  const { start, end } = segment;
  const projection = getProjectionFraction(point, segment);
  const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
  const deltaX = start.x + (end.x - start.x) * fraction - point.x;
  const deltaY = start.y + (end.y - start.y) * fraction - point.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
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

function hasEndsOnOppositeSides(segment: Segment, line: Segment): boolean {
  const startDistanceMm = getSignedDistance(segment.start, line);
  const endDistanceMm = getSignedDistance(segment.end, line);
  return (
    isLessThan(Math.min(startDistanceMm, endDistanceMm), 0) &&
    isGreaterThan(Math.max(startDistanceMm, endDistanceMm), 0)
  );
}

/** True when the segments cross at a point that is interior to both. */
export function areSegmentsCrossing(first: Segment, second: Segment): boolean {
  return hasEndsOnOppositeSides(first, second) && hasEndsOnOppositeSides(second, first);
}

export function getDistanceBetweenSegments(first: Segment, second: Segment): number {
  if (areSegmentsCrossing(first, second)) return 0;
  return Math.min(
    getDistanceToSegment(first.start, second),
    getDistanceToSegment(first.end, second),
    getDistanceToSegment(second.start, first),
    getDistanceToSegment(second.end, first),
  );
}

function areRangesNear(
  start: number,
  end: number,
  otherStart: number,
  otherEnd: number,
  distance: number,
): boolean {
  const min = (start < end ? start : end) - distance;
  const max = (start < end ? end : start) + distance;
  return (otherStart >= min || otherEnd >= min) && (otherStart <= max || otherEnd <= max);
}

/** A quick test that is true for any two segments within `distanceMm` of each other. */
export function areSegmentBoundsNear(
  { start, end }: Segment,
  other: Segment,
  distanceMm: number,
): boolean {
  return (
    areRangesNear(start.y, end.y, other.start.y, other.end.y, distanceMm) &&
    areRangesNear(start.x, end.x, other.start.x, other.end.x, distanceMm)
  );
}

/** Moves the segment sideways, toward the side that `getNormal` points to. */
export function offsetSegment({ start, end }: Segment, distanceMm: number): Segment {
  const normal = getNormal(getDirection(start, end));
  return { start: movePoint(start, normal, distanceMm), end: movePoint(end, normal, distanceMm) };
}
