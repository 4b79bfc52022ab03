import { ANGLE_TOLERANCE_RAD } from '../geometry/angle';
import { createLocalAxes, getLocalRing } from '../geometry/localAxes';
import {
  addPoints,
  getCrossProduct,
  getDirection,
  getDotProduct,
  getNormal,
  movePoint,
  type Point,
} from '../geometry/point';
import { getBounds } from '../geometry/polygon';
import { getMidpoint, type Segment } from '../geometry/segment';
import { isGreaterThan } from '../units/tolerance';
import { getDimensionLengthMm } from './dimensions';
import type { Dimension } from './drawing';
import { getTextWidthEm, placeText, type PlacedText } from './placedText';

export interface PlacedDimension {
  dimension: Dimension;
  /** The whole dimension line, from above `dimension.start` to above `dimension.end`. */
  line: Segment;
  /** Everything to draw: extension lines, ticks, and the dimension line with a gap for the text. */
  strokes: Segment[];
  text: PlacedText;
}

const FIRST_ROW_OFFSET_EM = 1.9;
const ROW_SPACING_EM = 1.6;
const ROW_COUNT = 4;
const MIN_LINE_GAP_EM = 1.2;
const EXTENSION_GAP_EM = 0.4;
const EXTENSION_OVERSHOOT_EM = 0.35;
const TICK_HALF_WIDTH_EM = 0.25;
/** From the dimension line to the center of text that is too wide to fit between the ticks. */
const OUTSIDE_TEXT_OFFSET_EM = 1.05;
/** Any shorter, and the two ticks would merge. */
const MIN_LENGTH_EM = 0.6;

function listEndStrokes(
  point: Point,
  lineEnd: Point,
  normal: Point,
  fontSizeMm: number,
): Segment[] {
  const slant = addPoints(normal, getNormal(normal));
  return [
    {
      start: movePoint(point, normal, EXTENSION_GAP_EM * fontSizeMm),
      end: movePoint(lineEnd, normal, EXTENSION_OVERSHOOT_EM * fontSizeMm),
    },
    {
      start: movePoint(lineEnd, slant, -TICK_HALF_WIDTH_EM * fontSizeMm),
      end: movePoint(lineEnd, slant, TICK_HALF_WIDTH_EM * fontSizeMm),
    },
  ];
}

function getDimensionLine(
  { start, end, normal, clearanceMm }: Dimension,
  offsetMm: number,
): Segment {
  const startMm = getDotProduct(start, normal);
  const endMm = getDotProduct(end, normal);
  const lineMm = Math.max(startMm, endMm) + clearanceMm + offsetMm;
  return {
    start: movePoint(start, normal, lineMm - startMm),
    end: movePoint(end, normal, lineMm - endMm),
  };
}

/** The positions that a dimension can take, best first. */
export function* generateDimensionPlacements(
  dimension: Dimension,
  fontSizeMm: number,
): Generator<PlacedDimension> {
  const { start, end, normal, text } = dimension;
  const lengthMm = getDimensionLengthMm(dimension);
  if (lengthMm < MIN_LENGTH_EM * fontSizeMm) return;
  const halfWidthMm = (getTextWidthEm(text) * fontSizeMm) / 2;
  const slackMm = lengthMm / 2 - halfWidthMm - TICK_HALF_WIDTH_EM * fontSizeMm;
  const isInline = slackMm > 0;
  const maxShiftMm = isInline ? Math.min(slackMm, 2 * halfWidthMm) : halfWidthMm;

  for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
    const line = getDimensionLine(
      dimension,
      (FIRST_ROW_OFFSET_EM + rowIndex * ROW_SPACING_EM) * fontSizeMm,
    );
    const direction = getDirection(line.start, line.end);
    const endStrokes = [
      ...listEndStrokes(start, line.start, normal, fontSizeMm),
      ...listEndStrokes(end, line.end, normal, fontSizeMm),
    ];
    for (const shiftMm of [0, maxShiftMm, -maxShiftMm]) {
      const linePoint = movePoint(getMidpoint(line), direction, shiftMm);
      const center = isInline
        ? linePoint
        : movePoint(linePoint, normal, OUTSIDE_TEXT_OFFSET_EM * fontSizeMm);
      const lineStrokes = isInline
        ? [
            { start: line.start, end: movePoint(center, direction, -halfWidthMm) },
            { start: movePoint(center, direction, halfWidthMm), end: line.end },
          ]
        : [line];
      yield {
        dimension,
        line,
        strokes: [...endStrokes, ...lineStrokes],
        text: placeText(text, center, direction, fontSizeMm),
      };
    }
  }
}

/** Whether two dimension lines run side by side too closely to be told apart. */
export function areLinesCrowded(
  first: PlacedDimension,
  second: PlacedDimension,
  fontSizeMm: number,
): boolean {
  const { normal } = first.dimension;
  if (Math.abs(getCrossProduct(normal, second.dimension.normal)) > ANGLE_TOLERANCE_RAD)
    return false;
  const axes = createLocalAxes(first.line.start, normal);
  const [own, other] = [first.line, second.line].map(({ start, end }) =>
    getBounds(getLocalRing(axes, [start, end])),
  );
  return (
    Math.abs(other.minX) < MIN_LINE_GAP_EM * fontSizeMm &&
    isGreaterThan(Math.min(own.maxY, other.maxY), Math.max(own.minY, other.minY))
  );
}
