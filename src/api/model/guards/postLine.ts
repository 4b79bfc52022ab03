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
/** A line that the frame blocks for longer than this displaces a post too far. */
const MAX_BLOCKED_LENGTH_MM = 24 * MM_PER_INCH;
const LINE_STEP_MM = MM_PER_INCH / 2;
const MAX_LINE_COUNT = 21;
/** How far a post moves along its line to clear a joist that crosses it. */
const MAX_POST_SHIFT_MM = 3 * MM_PER_INCH;

function createPostLine(layer: JoistLayer, edge: OutlineEdge, framing: EdgeFraming): PostLine {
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

function getLongestBlockedMm({ freeRanges }: PostLine, { lengthMm }: OutlineEdge): number {
  const startXs = [0, ...freeRanges.map(({ max }) => Math.max(0, max))];
  const endXs = [...freeRanges.map(({ min }) => Math.min(lengthMm, min)), lengthMm];
  return Math.max(...endXs.map((endX, index) => endX - startXs[index]));
}

/**
 * The line for an edge's guard, followed by any alternatives. It is against the rim, unless a joist
 * runs there at a slight angle to the edge; then the guard moves in to where it is blocked least.
 */
export function createPostLines(layer: JoistLayer, edge: OutlineEdge): PostLine[] {
  const framing = findEdgeFraming(layer, edge);
  const lines: PostLine[] = [];
  for (let index = 0; index < MAX_LINE_COUNT; index++) {
    const thicknessMm = framing.thicknessMm + index * LINE_STEP_MM;
    const line = createPostLine(layer, edge, { ...framing, thicknessMm });
    if (getLongestBlockedMm(line, edge) <= MAX_BLOCKED_LENGTH_MM) return [line];
    lines.push(line);
  }
  const getRank = (line: PostLine): number =>
    divideRoundingUp(getLongestBlockedMm(line, edge), MAX_BLOCKED_LENGTH_MM);
  return lines.sort((first, second) => getRank(first) - getRank(second));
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

/**
 * The fewest posts between two others, as evenly spaced as the joists allow. A post leaves the first
 * of `lines` only where a joist blocks that line for more than a bay.
 */
export function findIntermediatePosts(
  lines: readonly PostLine[],
  ends: Range,
): { line: PostLine; x: number }[] {
  const lengthMm = ends.max - ends.min;
  const minBayCount = Math.max(1, divideRoundingUp(lengthMm, MAX_GUARD_POST_SPACING_MM));
  for (let bayCount = minBayCount; bayCount <= 2 * minBayCount; bayCount++) {
    const positions = divideIntoBays(lines[0], ends, bayCount);
    if (positions) return positions.map((x) => ({ line: lines[0], x }));
  }
  const bayCount = divideRoundingUp(lengthMm, MAX_GUARD_POST_SPACING_MM - 2 * MAX_POST_SHIFT_MM);
  return Array.from({ length: bayCount - 1 }, (_, index) => {
    const targetX = ends.min + (lengthMm * (index + 1)) / bayCount;
    const limits = { min: targetX - MAX_POST_SHIFT_MM, max: targetX + MAX_POST_SHIFT_MM };
    return lines.flatMap((line) => {
      const x = findFreeX(line, targetX, limits);
      return x === undefined ? [] : [{ line, x }];
    });
  }).flatMap((candidates) => candidates.slice(0, 1));
}
