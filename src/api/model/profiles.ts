import { createPoint3, getDirection, getNormal, movePoint, type Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import type { ExtrudedProfile } from './member';

/** Sweeps a plan polygon upward from `bottomMm`. */
export function extrudeFootprint(
  footprint: readonly Point[],
  bottomMm: number,
  heightMm: number,
): ExtrudedProfile {
  return {
    pointsMm: footprint.map((point) => createPoint3(point, bottomMm)),
    extrusionMm: { x: 0, y: 0, z: heightMm },
  };
}

/** The plan rectangle of a square-cut piece around its centerline. */
export function getRectangularFootprint({ start, end }: Segment, widthMm: number): Point[] {
  const normal = getNormal(getDirection(start, end));
  return [
    movePoint(start, normal, -widthMm / 2),
    movePoint(end, normal, -widthMm / 2),
    movePoint(end, normal, widthMm / 2),
    movePoint(start, normal, widthMm / 2),
  ];
}
