// Clipping by straight lines in floating point. Every deck board is cut here, because a Clipper
// call per board is too slow without a JIT.
import { sumBy } from '../collections';
import { getDirection, getNormal, interpolatePoints, type Point } from './point';
import { areBoundsOverlapping, getBounds, getRingSegments, getSignedArea } from './polygon';

/** Outlines have a positive signed area and holes a negative one. */
export type Rings = readonly (readonly Point[])[];

/** The side of the line through `origin` that the unit vector `normal` points to. */
export interface HalfPlane {
  origin: Point;
  normal: Point;
}

/** Shapes that overlap by less than this only touch. It exceeds Clipper's rounding to micrometers. */
export const CONTACT_TOLERANCE_MM = 0.01;

/** A part of a ring from where it enters the half-plane to where it exits. */
type Chain = Point[];

function splitIntoChains(ring: readonly Point[], distancesMm: readonly number[]): Chain[] {
  const chains: Chain[] = [];
  const outsideIndex = distancesMm.findIndex((distanceMm) => distanceMm <= CONTACT_TOLERANCE_MM);
  let previousIndex = outsideIndex;
  let chain: Chain | null = null;
  for (let step = 1; step <= ring.length; step++) {
    const index = (outsideIndex + step) % ring.length;
    const isInside = distancesMm[index] > CONTACT_TOLERANCE_MM;
    if (isInside !== (chain !== null)) {
      const fraction =
        distancesMm[previousIndex] / (distancesMm[previousIndex] - distancesMm[index]);
      const clampedFraction = Math.min(1, Math.max(0, fraction));
      const crossing = interpolatePoints(ring[previousIndex], ring[index], clampedFraction);
      if (chain) {
        chain.push(crossing);
        chains.push(chain);
      }
      chain = isInside ? [crossing] : null;
    }
    chain?.push(ring[index]);
    previousIndex = index;
  }
  return chains;
}

/** Closes chains into rings. `successors` maps each chain to the one that follows it. */
export function linkChains(successors: Map<Chain, Chain>): Point[][] {
  const rings: Point[][] = [];
  const linkedChains = new Set<Chain>();
  for (const firstChain of successors.keys()) {
    const ring: Point[] = [];
    let chain: Chain | undefined = firstChain;
    while (chain && !linkedChains.has(chain)) {
      linkedChains.add(chain);
      ring.push(...chain);
      chain = successors.get(chain);
    }
    if (ring.length > 0) rings.push(ring);
  }
  return rings;
}

/** Along the line, the n-th exit and the n-th entry bound the same new edge. */
function closeChains(chains: Chain[], normal: Point): Point[][] {
  if (chains.length <= 1) return chains;
  const getPosition = (point: Point): number => point.x * normal.y - point.y * normal.x;
  const byEntry = [...chains].sort((a, b) => getPosition(a[0]) - getPosition(b[0]));
  const byExit = [...chains].sort(
    (a, b) => getPosition(a[a.length - 1]) - getPosition(b[b.length - 1]),
  );
  return linkChains(new Map(byExit.map((chain, index) => [chain, byEntry[index]])));
}

/** The part of the polygon inside the half-plane, as separate rings where the line divides it. */
export function clipToHalfPlane(rings: Rings, { origin, normal }: HalfPlane): Rings {
  const wholeRings: (readonly Point[])[] = [];
  const chains: Chain[] = [];
  const lineOffsetMm = origin.x * normal.x + origin.y * normal.y;
  for (const ring of rings) {
    let insideCount = 0;
    const distancesMm = ring.map((point) => {
      const distanceMm = point.x * normal.x + point.y * normal.y - lineOffsetMm;
      if (distanceMm > CONTACT_TOLERANCE_MM) insideCount++;
      return distanceMm;
    });
    if (insideCount === ring.length) wholeRings.push(ring);
    else if (insideCount > 0) chains.push(...splitIntoChains(ring, distancesMm));
  }
  return wholeRings.concat(closeChains(chains, normal));
}

/** `convexRing` has a positive signed area. */
export function clipToConvexRing(rings: Rings, convexRing: readonly Point[]): Rings {
  const bounds = getBounds(convexRing);
  if (!rings.some((ring) => areBoundsOverlapping(getBounds(ring), bounds))) return [];
  return getRingSegments(convexRing).reduce(
    (clipped, { start, end }) =>
      clipToHalfPlane(clipped, { origin: start, normal: getNormal(getDirection(start, end)) }),
    rings,
  );
}

/** The part of the polygon between two lines that are parallel to the x axis. */
export function clipToStrip(rings: Rings, minY: number, maxY: number): Rings {
  const pastMinY = clipToHalfPlane(rings, { origin: { x: 0, y: minY }, normal: { x: 0, y: 1 } });
  return clipToHalfPlane(pastMinY, { origin: { x: 0, y: maxY }, normal: { x: 0, y: -1 } });
}

export function getAreaInConvexRingMm2(rings: Rings, convexRing: readonly Point[]): number {
  return sumBy(clipToConvexRing(rings, convexRing), getSignedArea);
}

/** False for shapes that only touch. */
export function overlapsConvexRing(rings: Rings, convexRing: readonly Point[]): boolean {
  return clipToConvexRing(rings, convexRing).length > 0;
}
