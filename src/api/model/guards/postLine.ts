import { findMinBy } from '../../collections';
import { createLocalAxes, getPlanPoint, type LocalAxes } from '../../geometry/localAxes';
import type { OutlineEdge } from '../../geometry/outline';
import { movePoint } from '../../geometry/point';
import { isPointInRegion } from '../../geometry/polygon';
import { MAX_GUARD_POST_SPACING_MM } from '../../irc/guardLimits';
import { MM_PER_INCH } from '../../units/conversion';
import { clampToRange, type Range } from '../../units/range';
import { divideRoundingUp, isAtLeast, isAtMost, isSameLength } from '../../units/tolerance';
import { findEdgeFraming, type EdgeFraming } from '../blocking/edgeFraming';
import { findGaps } from '../blocking/findGaps';
import type { JoistLayer } from '../blocking/fitBlock';
import { POST_WIDTH_MM } from './guardDimensions';

/** The line through the centers of the posts that are bolted inside one edge's framing. */
export interface PostLine {
  /** The line is y = 0, and x is measured from the start of the edge. */
  axes: LocalAxes;
  framing: EdgeFraming;
  /** Where a post's center is clear of the frame. */
  freeRanges: Range[];
}

/** The post at an inside corner stands past the end of its edge. */
const OVERRUN_MM = 12 * MM_PER_INCH;
const HALF_POST_MM = POST_WIDTH_MM / 2;

export function createPostLine(layer: JoistLayer, edge: OutlineEdge): PostLine {
  const framing = findEdgeFraming(layer, edge);
  const origin = movePoint(edge.start, edge.inwardNormal, framing.thicknessMm + HALF_POST_MM);
  const axes = createLocalAxes(origin, edge.direction);
  const band = {
    minX: -OVERRUN_MM,
    minY: -HALF_POST_MM,
    maxX: edge.lengthMm + OVERRUN_MM,
    maxY: HALF_POST_MM,
  };
  const freeRanges = findGaps(layer.index, axes, band)
    .filter(
      ({ min, max }) =>
        isAtLeast(max - min, POST_WIDTH_MM) &&
        isPointInRegion(getPlanPoint(axes, (min + max) / 2, 0), layer.section),
    )
    .map(({ min, max }) => ({ min: min + HALF_POST_MM, max: max - HALF_POST_MM }));
  return { axes, framing, freeRanges };
}

/** The free position within `limits` that is nearest to `targetX`. */
export function findFreeX(line: PostLine, targetX: number, limits?: Range): number | undefined {
  const limitedX = limits ? clampToRange(targetX, limits) : targetX;
  const candidates = line.freeRanges
    .map((range) => clampToRange(limitedX, range))
    .filter((x) => !limits || isSameLength(clampToRange(x, limits), x));
  return findMinBy(candidates, (x) => Math.abs(x - targetX));
}

/** Null when the joists leave no way to keep `bayCount` bays within the greatest spacing. */
function divideIntoBays(line: PostLine, { min, max }: Range, bayCount: number): number[] | null {
  const positions: number[] = [];
  let previousX = min;
  for (let remainingCount = bayCount - 1; remainingCount > 0; remainingCount--) {
    const limits = {
      min: Math.max(previousX + POST_WIDTH_MM, max - remainingCount * MAX_GUARD_POST_SPACING_MM),
      max: Math.min(max - POST_WIDTH_MM, previousX + MAX_GUARD_POST_SPACING_MM),
    };
    const x = findFreeX(line, max - ((max - min) * remainingCount) / bayCount, limits);
    if (x === undefined || !isAtMost(limits.min, limits.max)) return null;
    positions.push(x);
    previousX = x;
  }
  return positions;
}

/** The fewest posts between two others, as evenly spaced as the joists allow. */
export function findIntermediateXs(line: PostLine, ends: Range): number[] {
  const minBayCount = divideRoundingUp(ends.max - ends.min, MAX_GUARD_POST_SPACING_MM);
  for (let bayCount = minBayCount; bayCount <= 2 * minBayCount; bayCount++) {
    const positions = divideIntoBays(line, ends, bayCount);
    if (positions) return positions;
  }
  // A joist that is nearly parallel to the edge blocks more than a bay. The spacing check reports it.
  const targetXs = Array.from(
    { length: Math.max(0, minBayCount - 1) },
    (_, index) => ends.min + ((ends.max - ends.min) * (index + 1)) / minBayCount,
  );
  const positions: number[] = [];
  for (const targetX of targetXs) {
    const min = (positions.at(-1) ?? ends.min) + OVERRUN_MM;
    const x = findFreeX(line, targetX);
    if (x !== undefined && x > min && x < ends.max - OVERRUN_MM) positions.push(x);
  }
  return positions;
}
