import { findMinBy } from '../collections';
import { CONTACT_TOLERANCE_MM, linkChains, type HalfPlane, type Rings } from './halfPlane';
import { getDirection, getDistance, getNormal, interpolatePoints, type Point } from './point';

const FULL_TURN = 2 * Math.PI;

function getDepthMm(point: Point, { origin, normal }: HalfPlane): number {
  return (point.x - origin.x) * normal.x + (point.y - origin.y) * normal.y;
}

function isInside(point: Point, sides: readonly HalfPlane[]): boolean {
  return sides.every((side) => getDepthMm(point, side) > CONTACT_TOLERANCE_MM);
}

/** The ends of the part of a segment that is inside all `sides`; null when it has none. */
function clipSegment(start: Point, end: Point, sides: readonly HalfPlane[]): Point[] | null {
  let entryFraction = 0;
  let exitFraction = 1;
  for (const side of sides) {
    const startDepthMm = getDepthMm(start, side);
    const endDepthMm = getDepthMm(end, side);
    if (startDepthMm <= CONTACT_TOLERANCE_MM && endDepthMm <= CONTACT_TOLERANCE_MM) return null;
    const fraction = startDepthMm / (startDepthMm - endDepthMm);
    if (startDepthMm < 0) entryFraction = Math.max(entryFraction, fraction);
    if (endDepthMm < 0) exitFraction = Math.min(exitFraction, fraction);
  }
  if ((exitFraction - entryFraction) * getDistance(start, end) < CONTACT_TOLERANCE_MM) return null;
  return [
    interpolatePoints(start, end, entryFraction),
    interpolatePoints(start, end, exitFraction),
  ];
}

/**
 * Cuts a notch in `ring`, which may divide it. Both rings have a positive signed area. A
 * rectangle that does not cross the boundary of `ring` leaves it unchanged, even from inside.
 */
export function subtractRectangle(ring: readonly Point[], rectangle: readonly Point[]): Rings {
  const sides = rectangle.map((origin, index) => ({
    origin,
    normal: getNormal(getDirection(origin, rectangle[(index + 1) % rectangle.length])),
  }));
  const firstIndex = ring.findIndex((point) => !isInside(point, sides));
  if (firstIndex === -1) return [];

  const chains: Point[][] = [];
  let chain: Point[] = [];
  let isStartInside = false;
  for (let step = 0; step < ring.length; step++) {
    const start = ring[(firstIndex + step) % ring.length];
    const end = ring[(firstIndex + step + 1) % ring.length];
    if (!isStartInside) chain.push(start);
    const crossings = clipSegment(start, end, sides);
    if (!crossings) continue;
    if (!isStartInside) {
      chain.push(crossings[0]);
      chains.push(chain);
    }
    isStartInside = isInside(end, sides);
    if (!isStartInside) chain = [crossings[1]];
  }
  if (chains.length === 0) return [ring];
  chains[0] = chain.concat(chains[0]);

  // Each chain continues backward around the rectangle until the next chain starts.
  const center = interpolatePoints(rectangle[0], rectangle[2], 0.5);
  const getAngle = (point: Point): number => Math.atan2(point.y - center.y, point.x - center.x);
  const successors = new Map<Point[], Point[]>();
  for (const current of chains) {
    const endAngle = getAngle(current[current.length - 1]);
    const getSweep = (point: Point): number => (endAngle - getAngle(point) + FULL_TURN) % FULL_TURN;
    const next = findMinBy(chains, (other) => getSweep(other[0])) ?? current;
    const sweep = getSweep(next[0]);
    const corners = rectangle.filter((corner) => getSweep(corner) < sweep);
    current.push(...corners.sort((first, second) => getSweep(first) - getSweep(second)));
    successors.set(current, next);
  }
  return linkChains(successors);
}
