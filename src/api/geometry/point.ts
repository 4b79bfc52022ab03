import { ANGLE_TOLERANCE_RAD } from './angle';

/**
 * A plan position or vector in millimeters. Seen from above with the house at the top, x runs to
 * the right along the house and y runs down the page, away from it.
 */
export interface Point {
  x: number;
  y: number;
}

/** A plan position with its height above grade. */
export interface Point3 extends Point {
  z: number;
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

/** `point + direction × distance`. */
export function movePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function getDistance(first: Point, second: Point): number {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** The unit vector from `start` to `end`, which must differ. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** Rotates +x to +y. For the direction of a stored outline's edge, this points into the deck. */
export function getNormal(direction: Point): Point {
  return { x: -direction.y, y: direction.x };
}

export function createPoint3(point: Point, z: number): Point3 {
  return { x: point.x, y: point.y, z };
}

/** For unit vectors. Opposite directions are parallel too. */
export function areParallel(first: Point, second: Point): boolean {
  return Math.abs(getCrossProduct(first, second)) <= ANGLE_TOLERANCE_RAD;
}
