import { clipToHalfPlane, type Rings } from './halfPlane';
import { getBoundsRing } from './localAxes';
import { getCrossProduct, getDotProduct, type Point } from './point';
import type { Bounds } from './polygon';

/** The long point of a sharp miter is cut off this many strip widths past the corner. */
const MITER_LIMIT = 2;

/** In radians, from -π to π; positive at a convex corner of an outline. */
export function getTurnAngle(direction: Point, nextDirection: Point): number {
  return Math.atan2(
    getCrossProduct(direction, nextDirection),
    getDotProduct(direction, nextDirection),
  );
}

/**
 * One strip of a frame that follows a path along y = 0. Each end is cut on the bisector of the
 * path's turn there, so a turn of 0 gives a square end.
 */
export function getMiteredStrip(
  { minX, minY, maxX, maxY }: Bounds,
  startTurnAngle: number,
  endTurnAngle: number,
): Rings {
  const extensionMm = MITER_LIMIT * (maxY - minY);
  const blank = getBoundsRing({ minX: minX - extensionMm, minY, maxX: maxX + extensionMm, maxY });
  const withStartCut = clipToHalfPlane([blank], {
    origin: { x: minX, y: 0 },
    normal: { x: Math.cos(startTurnAngle / 2), y: -Math.sin(startTurnAngle / 2) },
  });
  return clipToHalfPlane(withStartCut, {
    origin: { x: maxX, y: 0 },
    normal: { x: -Math.cos(endTurnAngle / 2), y: -Math.sin(endTurnAngle / 2) },
  });
}
