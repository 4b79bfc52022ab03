import { isAtLeast, isAtMost } from '../units/tolerance';
import { EDGE_LENGTH_RANGE_MM, MAX_TOTAL_AREA_MM2, MIN_OUTLINE_WIDTH_MM } from './outlineLimits';
import type { Point } from './point';
import { getRingSegments, getSignedArea } from './polygon';
import {
  areSegmentBoundsNear,
  getDistanceBetweenSegments,
  getDistanceToSegment,
  getSegmentLength,
  type Segment,
} from './segment';

/** Consecutive edges share a vertex, so their gap is measured from their other ends. */
function getGapMm(first: Segment, second: Segment): number {
  if (second.end === first.start) return getGapMm(second, first);
  if (first.end !== second.start) return getDistanceBetweenSegments(first, second);
  return Math.min(
    getDistanceToSegment(first.start, second),
    getDistanceToSegment(second.end, first),
  );
}

function isEdgeValid(edge: Segment, edges: readonly Segment[]): boolean {
  const lengthMm = getSegmentLength(edge);
  return (
    isAtLeast(lengthMm, EDGE_LENGTH_RANGE_MM.min) &&
    isAtMost(lengthMm, EDGE_LENGTH_RANGE_MM.max) &&
    edges.every(
      (other) =>
        other === edge ||
        !areSegmentBoundsNear(edge, other, MIN_OUTLINE_WIDTH_MM) ||
        isAtLeast(getGapMm(edge, other), MIN_OUTLINE_WIDTH_MM),
    )
  );
}

/**
 * Predicts the verdict of `validateOutline` in linear time, for each step of a drag. `ring` is
 * `validRing` with some vertices replaced, and only the edges at those vertices are tested.
 */
export function isReshapeValid(validRing: readonly Point[], ring: readonly Point[]): boolean {
  const areaMm2 = getSignedArea(ring) * Math.sign(getSignedArea(validRing));
  if (areaMm2 <= 0 || areaMm2 > MAX_TOTAL_AREA_MM2) return false;
  const edges = getRingSegments(ring);
  return edges
    .filter(
      ({ start, end }, index) =>
        start !== validRing[index] || end !== validRing[(index + 1) % ring.length],
    )
    .every((edge) => isEdgeValid(edge, edges));
}
