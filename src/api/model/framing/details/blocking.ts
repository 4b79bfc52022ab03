import { getDirection, getDistance, type Point } from '../../../geometry/point';
import { areSegmentBoundsNear, areSegmentsCrossing } from '../../../geometry/segment';
import { HALF_THICKNESS_MM, LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { MM_PER_FOOT, MM_PER_INCH } from '../../../units/conversion';
import { isAtLeast, isAtMost, isGreaterThan } from '../../../units/tolerance';
import { MIN_BLOCK_LENGTH_MM } from '../../member';
import { POSITION_TOLERANCE_MM, type FrameSettings } from '../frameSettings';
import { getCantilevers, type Bearing } from '../joists/bearings';
import { getJoistX, getJoistY } from '../joists/joist';
import { listJoistBays, type JoistBay } from '../joists/joistBays';
import type { Zone } from '../zones/zone';
import type { CutJoist } from './joistPieces';
import { canCutAlong, cutAlong, getShortFaceMm, offsetLine, type Line, type Piece } from './piece';

/** Where a block meets the left and the right joist. */
type BlockYs = readonly [number, number];

const MAX_UNBLOCKED_SPAN_MM = 8 * MM_PER_FOOT;

/** A mid-span block stays clear of the beams and hangers at the ends of the neighbor's span. */
const SPAN_END_MARGIN_MM = 12 * MM_PER_INCH;

/** The joist's outermost face at `y` toward -x or +x (`sign`); null where it has no lumber. */
function findJoistFace({ joist, pieces }: CutJoist, y: number, sign: number): Line | null {
  const distanceMm = (y - joist.start.y) / joist.direction.y;
  let axis: Line | null = null;
  for (const piece of pieces) {
    if (piece.start.distanceMm > distanceMm + POSITION_TOLERANCE_MM) break;
    const isOutermost = axis === null || sign * (piece.axis.start.x - axis.start.x) > 0;
    if (isOutermost && isAtMost(distanceMm, piece.end.distanceMm)) axis = piece.axis;
  }
  return axis && offsetLine(axis, -sign * HALF_THICKNESS_MM);
}

function cutBlock(
  { left, right }: JoistBay<CutJoist>,
  [leftY, rightY]: BlockYs,
  zone: Zone,
): Piece[] {
  const centerline = {
    start: { x: getJoistX(left.joist, leftY), y: leftY },
    end: { x: getJoistX(right.joist, rightY), y: rightY },
  };
  const axis = {
    start: centerline.start,
    direction: getDirection(centerline.start, centerline.end),
  };
  const leftFace = findJoistFace(left, leftY, 1);
  const rightFace = findJoistFace(right, rightY, -1);
  if (!leftFace || !rightFace || !canCutAlong(axis, leftFace)) return [];
  if (
    zone.edges.some(
      (edge) => areSegmentBoundsNear(edge, centerline, 0) && areSegmentsCrossing(edge, centerline),
    )
  )
    return [];
  const block = { axis, start: cutAlong(axis, leftFace), end: cutAlong(axis, rightFace) };
  return isAtLeast(getShortFaceMm(block), MIN_BLOCK_LENGTH_MM) ? [block] : [];
}

/** A beam at the edge needs no blocking, because the rim above it holds the joists upright. */
function listBlockedBearings(joist: CutJoist): Bearing[] {
  const [startCantilever, endCantilever] = getCantilevers(joist);
  return joist.bearings.slice(
    startCantilever.lengthMm > 0 ? 0 : 1,
    endCantilever.lengthMm > 0 ? undefined : -1,
  );
}

/** R507.6.2. The row follows each drop beam, and continues around its bends. */
function listBeamBlockYs({ left, right }: JoistBay<CutJoist>): BlockYs[] {
  const rightBearings = listBlockedBearings(right);
  return listBlockedBearings(left).flatMap(({ beam, distanceMm }): BlockYs[] => {
    const match =
      rightBearings.find((other) => other.beam === beam) ??
      rightBearings.find(
        (other) =>
          beam && other.beam && getDistance(beam.end, other.beam.start) <= POSITION_TOLERANCE_MM,
      );
    return match
      ? [[getJoistY(left.joist, distanceMm), getJoistY(right.joist, match.distanceMm)]]
      : [];
  });
}

/** One block in each stretch where both joists span freely and either span is long. */
function listMidSpanBlockYs({ left, right }: JoistBay<CutJoist>): BlockYs[] {
  const [leftYs, rightYs] = [left, right].map(({ joist, bearings }) =>
    bearings.map(({ distanceMm }) => getJoistY(joist, distanceMm)),
  );
  const blockYs: BlockYs[] = [];
  for (
    let leftIndex = 1, rightIndex = 1;
    leftIndex < leftYs.length && rightIndex < rightYs.length;
  ) {
    const leftSpanMm = leftYs[leftIndex] - leftYs[leftIndex - 1];
    const rightSpanMm = rightYs[rightIndex] - rightYs[rightIndex - 1];
    const y =
      leftSpanMm >= rightSpanMm
        ? leftYs[leftIndex] - leftSpanMm / 2
        : rightYs[rightIndex] - rightSpanMm / 2;
    const marginMm = Math.min(
      y - Math.max(leftYs[leftIndex - 1], rightYs[rightIndex - 1]),
      Math.min(leftYs[leftIndex], rightYs[rightIndex]) - y,
    );
    if (
      isGreaterThan(Math.max(leftSpanMm, rightSpanMm), MAX_UNBLOCKED_SPAN_MM) &&
      marginMm >= SPAN_END_MARGIN_MM
    )
      blockYs.push([y, y]);
    if (leftYs[leftIndex] <= rightYs[rightIndex]) leftIndex++;
    else rightIndex++;
  }
  return blockYs;
}

function isPointInBay({ x, y }: Point, { left, right }: JoistBay<CutJoist>): boolean {
  return x > getJoistX(left.joist, y) && x < getJoistX(right.joist, y);
}

/**
 * The blocks between joists, in zone coordinates: over drop beams, at the middle of long spans, and
 * at `bracePoints`, where a knee brace meets the underside of the frame.
 */
export function cutBlocking(
  joists: readonly CutJoist[],
  bracePoints: readonly Point[],
  zone: Zone,
  settings: FrameSettings,
): Piece[] {
  return listJoistBays(joists, settings.joistSpacingMm).flatMap((bay) => {
    const blockYs = [
      ...(settings.beamStyle === 'drop' ? listBeamBlockYs(bay) : []),
      ...listMidSpanBlockYs(bay),
    ];
    for (const point of bracePoints) {
      if (!isPointInBay(point, bay)) continue;
      const hasBlock = blockYs.some(
        (ys) =>
          point.y > Math.min(...ys) - LUMBER_THICKNESS_MM &&
          point.y < Math.max(...ys) + LUMBER_THICKNESS_MM,
      );
      if (!hasBlock) blockYs.push([point.y, point.y]);
    }
    return blockYs.flatMap((ys) => cutBlock(bay, ys, zone));
  });
}
