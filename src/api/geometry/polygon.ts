import type { Point } from './point';
import type { Segment } from './segment';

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
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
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
