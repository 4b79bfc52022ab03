import { getDistance, type Point } from './point';
import { getDistanceToSegment, type Segment } from './segment';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A polygon with holes. The outline's signed area is positive and each hole's is negative. */
export interface Region<P extends Point = Point> {
  outline: readonly P[];
  holes: readonly (readonly P[])[];
}

export function getRings<P extends Point>(region: Region<P>): (readonly P[])[] {
  return [region.outline, ...region.holes];
}

/** Segment `i` runs from point `i` to point `i + 1`; the last one closes the ring. */
export function getRingSegments(ring: readonly Point[]): Segment[] {
  return ring.map((start, index) => ({ start, end: ring[(index + 1) % ring.length] }));
}

export function getSignedArea(ring: readonly Point[]): number {
  let doubleArea = 0;
  let previous = ring[ring.length - 1];
  for (const point of ring) {
    doubleArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return doubleArea / 2;
}

export function getRegionArea(region: Region): number {
  return getRings(region).reduce((area, ring) => area + getSignedArea(ring), 0);
}

export function getBounds(points: readonly Point[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    first.maxX > second.minX &&
    first.minY < second.maxY &&
    first.maxY > second.minY
  );
}

/** Even-odd rule. A point exactly on the boundary may count as either side. */
export function isPointInRing(point: Point, ring: readonly Point[]): boolean {
  let isInside = false;
  let start = ring[ring.length - 1];
  for (const end of ring) {
    if (start.y > point.y !== end.y > point.y) {
      const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (point.x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

export function isPointInRegion(point: Point, region: Region): boolean {
  return (
    isPointInRing(point, region.outline) && !region.holes.some((hole) => isPointInRing(point, hole))
  );
}

/** 0 for a point inside the ring. */
export function getDistanceToRing(point: Point, ring: readonly Point[]): number {
  if (isPointInRing(point, ring)) return 0;
  return Math.min(...getRingSegments(ring).map((segment) => getDistanceToSegment(point, segment)));
}

/** For rings whose edges do not cross. A ring of one or two points is a point or a segment. */
export function getDistanceBetweenRings(first: readonly Point[], second: readonly Point[]): number {
  return Math.min(
    ...first.map((point) => getDistanceToRing(point, second)),
    ...second.map((point) => getDistanceToRing(point, first)),
  );
}

/** Of consecutive points within `toleranceMm` of each other, keeps the last. */
export function removeRepeatedPoints<P extends Point>(
  ring: readonly P[],
  toleranceMm: number,
): P[] {
  return ring.filter(
    (point, index) => getDistance(point, ring[(index + 1) % ring.length]) > toleranceMm,
  );
}
