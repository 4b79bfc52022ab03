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

/** A quick test that is true for any two segments within `distanceMm` of each other. */
export function areSegmentBoundsNear(first: Segment, second: Segment, distanceMm: number): boolean {
  return (
    Math.min(first.start.y, first.end.y) - distanceMm <= Math.max(second.start.y, second.end.y) &&
    Math.min(second.start.y, second.end.y) - distanceMm <= Math.max(first.start.y, first.end.y) &&
    Math.min(first.start.x, first.end.x) - distanceMm <= Math.max(second.start.x, second.end.x) &&
    Math.min(second.start.x, second.end.x) - distanceMm <= Math.max(first.start.x, first.end.x)
  );
}

/** Moves the segment sideways, toward the side that `getNormal` points to. */
export function offsetSegment({ start, end }: Segment, distanceMm: number): Segment {
  const normal = getNormal(getDirection(start, end));
  return { start: movePoint(start, normal, distanceMm), end: movePoint(end, normal, distanceMm) };
}
