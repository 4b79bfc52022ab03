import { areParallel, getDirection, getNormal, type Point } from '../../../geometry/point';
import { getRingSegments } from '../../../geometry/polygon';
import { getSegmentLength } from '../../../geometry/segment';
import { isAtLeast, isSameLength } from '../../../units/tolerance';
import type { ZoneRegion } from './splitIntoZones';

const FREESTANDING_CANDIDATE_COUNT = 4;
/** Bounds the search on a regular polygon, where every edge ties. */
const MAX_CANDIDATE_COUNT = 5;

/**
 * Step 2. The joist directions worth trying: square to the longest house edge or, without one, to
 * each of the four longest edges. Ties are included, so the result does not depend on the winding.
 */
export function listJoistDirections({ outline }: ZoneRegion): Point[] {
  const edges = getRingSegments(outline).map((segment, index) => ({
    isHouseEdge: outline[index].edgeKind === 'house',
    lengthMm: getSegmentLength(segment),
    inwardNormal: getNormal(getDirection(segment.start, segment.end)),
  }));
  const houseEdges = edges.filter((edge) => edge.isHouseEdge);
  const candidates = (houseEdges.length > 0 ? houseEdges : edges).sort((first, second) =>
    isSameLength(first.lengthMm, second.lengthMm) ? 0 : second.lengthMm - first.lengthMm,
  );
  const candidateCount =
    houseEdges.length > 0 ? 1 : Math.min(FREESTANDING_CANDIDATE_COUNT, candidates.length);
  const minLengthMm = candidates[candidateCount - 1].lengthMm;

  const directions: Point[] = [];
  for (const { lengthMm, inwardNormal } of candidates) {
    const isNew = !directions.some((direction) => areParallel(direction, inwardNormal));
    if (isNew && isAtLeast(lengthMm, minLengthMm)) directions.push(inwardNormal);
  }
  return directions.slice(0, MAX_CANDIDATE_COUNT);
}
