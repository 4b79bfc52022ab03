import { createLocalAxes, getPlanPoint, type LocalAxes } from '../../geometry/localAxes';
import { getDirection, getDistance } from '../../geometry/point';
import { getRingSegments } from '../../geometry/polygon';
import { LUMBER_THICKNESS_MM } from '../../lumber/sizes';
import { MM_PER_INCH } from '../../units/conversion';
import type { Range } from '../../units/range';
import { divideRoundingUp } from '../../units/tolerance';
import { findGaps, type Gap } from '../blocking/findGaps';
import {
  fitBlock,
  getJoistSpacingMm,
  getMaxBlockLengthMm,
  type JoistLayer,
} from '../blocking/fitBlock';
import { MIN_BLOCK_LENGTH_MM } from '../member';
import { isAlongRows, type Field } from './field';

/** Blocking that carries only deck boards. */
export const NAILER_SIZE = '2x4';

/** A board's end is supported when there is framing this far in from it. */
const END_BEARING_MM = MM_PER_INCH / 2;
const HAIRLINE_MM = 0.1;
/** From the board ends to a nailer's center. It shifts where a joist runs beside it. */
const NAILER_INSETS_MM = [
  LUMBER_THICKNESS_MM / 2,
  END_BEARING_MM + LUMBER_THICKNESS_MM / 2,
  END_BEARING_MM - LUMBER_THICKNESS_MM / 2,
];

/** The stretches of a line parallel to the local x axis that have no framing under them. */
export function findUnsupportedRanges(
  { index }: JoistLayer,
  axes: LocalAxes,
  { min, max }: Range,
  y: number,
): Gap[] {
  const line = { minX: min, minY: y - HAIRLINE_MM, maxX: max, maxY: y + HAIRLINE_MM };
  return findGaps(index, axes, line).filter((gap) => gap.max - gap.min >= MIN_BLOCK_LENGTH_MM);
}

/** Adds blocks square to the local x axis that divide `range` into equal spans. */
export function addLadderBlocks(
  layer: JoistLayer,
  axes: LocalAxes,
  { min, max }: Range,
  y: number,
  maxSpanMm: number,
): void {
  const spanCount = divideRoundingUp(max - min, maxSpanMm);
  for (let index = 1; index < spanCount; index++) {
    const center = getPlanPoint(axes, min + (index * (max - min)) / spanCount, y);
    fitBlock(layer, center, axes.yAxis, NAILER_SIZE);
  }
}

function fitNailer(layer: JoistLayer, axes: LocalAxes, { min, max }: Range): boolean {
  return NAILER_INSETS_MM.some((insetMm) =>
    fitBlock(layer, getPlanPoint(axes, (min + max) / 2, insetMm), axes.xAxis, NAILER_SIZE),
  );
}

function addNailer(layer: JoistLayer, axes: LocalAxes, gap: Gap): void {
  if (fitNailer(layer, axes, gap)) return;
  // At an inside corner the board ends stop in the open, so the nailer needs a block to end on.
  const addEndBlock = (x: number): boolean =>
    fitBlock(layer, getPlanPoint(axes, x, END_BEARING_MM), axes.yAxis, NAILER_SIZE);
  if (!gap.startCut) addEndBlock(gap.min);
  if (!gap.endCut) addEndBlock(gap.max);
  fitNailer(layer, axes, gap);
}

function addNailers(layer: JoistLayer, axes: LocalAxes, range: Range): void {
  const maxLengthMm = getMaxBlockLengthMm(layer.section) - 2 * LUMBER_THICKNESS_MM;
  const gaps = findUnsupportedRanges(layer, axes, range, END_BEARING_MM);
  const longGaps = gaps.filter(({ min, max }) => max - min > maxLengthMm);
  for (const gap of longGaps)
    addLadderBlocks(layer, axes, gap, END_BEARING_MM, getJoistSpacingMm(layer.section));
  const remainingGaps =
    longGaps.length > 0 ? findUnsupportedRanges(layer, axes, range, END_BEARING_MM) : gaps;
  for (const gap of remainingGaps) addNailer(layer, axes, gap);
}

/** Adds blocking wherever rows end over a joist bay: at a border, or where two zones meet. */
export function addEndBlocking(layer: JoistLayer, field: Field): void {
  for (const edge of field.rings.flatMap(getRingSegments)) {
    const lengthMm = getDistance(edge.start, edge.end);
    if (isAlongRows(edge) || lengthMm < MIN_BLOCK_LENGTH_MM) continue;
    const start = getPlanPoint(field.axes, edge.start.x, edge.start.y);
    const end = getPlanPoint(field.axes, edge.end.x, edge.end.y);
    addNailers(layer, createLocalAxes(start, getDirection(start, end)), { min: 0, max: lengthMm });
  }
}
