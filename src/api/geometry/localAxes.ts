import { getNormal, type Point } from './point';
import type { Bounds } from './polygon';

/** A rotated and translated copy of the plan's axes, so a ring keeps its winding in both. */
export interface LocalAxes {
  origin: Point;
  xAxis: Point;
  yAxis: Point;
}

export function createLocalAxes(origin: Point, xAxis: Point): LocalAxes {
  return { origin, xAxis, yAxis: getNormal(xAxis) };
}

export function getPlanPoint({ origin, xAxis, yAxis }: LocalAxes, x: number, y: number): Point {
  return { x: origin.x + xAxis.x * x + yAxis.x * y, y: origin.y + xAxis.y * x + yAxis.y * y };
}

export function getLocalPoint({ origin, xAxis, yAxis }: LocalAxes, point: Point): Point {
  const deltaX = point.x - origin.x;
  const deltaY = point.y - origin.y;
  return { x: deltaX * xAxis.x + deltaY * xAxis.y, y: deltaX * yAxis.x + deltaY * yAxis.y };
}

export function getPlanRing(axes: LocalAxes, localRing: readonly Point[]): Point[] {
  return localRing.map(({ x, y }) => getPlanPoint(axes, x, y));
}

export function getLocalRing(axes: LocalAxes, planRing: readonly Point[]): Point[] {
  return planRing.map((point) => getLocalPoint(axes, point));
}

/** The ring's signed area is positive. */
export function getBoundsRing({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

export function getPlanRectangle(axes: LocalAxes, localBounds: Bounds): Point[] {
  return getPlanRing(axes, getBoundsRing(localBounds));
}
