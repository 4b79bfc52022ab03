// Details are drafted in inches with y up, as lumber is sized, and converted to drawing space here.
import { getBoundsRing } from '../../geometry/localAxes';
import type { Point } from '../../geometry/point';
import { getBounds, getRingSegments } from '../../geometry/polygon';
import {
  ACTUAL_SIZES,
  BOARD_THICKNESS_MM,
  LUMBER_THICKNESS_MM,
  type LumberSize,
} from '../../lumber/sizes';
import type { Section } from '../../project/sectionSchema';
import { MM_PER_INCH, type UnitSystem } from '../../units/conversion';
import { formatShortLength } from '../../units/formatLength';
import { createDimension, getDimensionLengthMm, LEFT } from '../dimensions';
import {
  createDrawing,
  createLayer,
  type Dimension,
  type Drawing,
  type DrawingLayer,
  type DrawingRole,
} from '../drawing';

export interface Callout {
  text: string;
  anchor: Point;
}

/** A large-scale drawing with notes that point into it. No callout is ever left out. */
export interface Detail {
  drawing: Drawing;
  callouts: Callout[];
}

export function convertToInches(lengthMm: number): number {
  return lengthMm / MM_PER_INCH;
}

export const LUMBER_THICKNESS_IN = convertToInches(LUMBER_THICKNESS_MM);

export function getDepthIn(size: LumberSize): number {
  return convertToInches(ACTUAL_SIZES[size].depthMm);
}

export function getBoardThicknessIn({ decking }: Section): number {
  return convertToInches(BOARD_THICKNESS_MM[decking.boardThickness]);
}

export function createInchPoint(xIn: number, heightIn: number): Point {
  return { x: xIn * MM_PER_INCH, y: -heightIn * MM_PER_INCH };
}

export function createCallout(xIn: number, heightIn: number, text: string): Callout {
  return { text, anchor: createInchPoint(xIn, heightIn) };
}

export function createBoxLayer(
  role: DrawingRole,
  [leftIn, rightIn]: [number, number],
  [bottomIn, topIn]: [number, number],
): DrawingLayer {
  const bounds = getBounds([createInchPoint(leftIn, bottomIn), createInchPoint(rightIn, topIn)]);
  return createLayer(role, { polygons: [getBoundsRing(bounds)] });
}

/** An open path through `[xIn, heightIn]` points. */
export function createPathLayer(role: DrawingRole, ...pointsIn: [number, number][]): DrawingLayer {
  const points = pointsIn.map((point) => createInchPoint(...point));
  return createLayer(role, { lines: getRingSegments(points).slice(0, -1) });
}

export function createShortDimension(
  start: Point,
  end: Point,
  normal: Point,
  units: UnitSystem,
): Dimension {
  const text = formatShortLength(getDimensionLengthMm({ start, end, normal }), units);
  return createDimension(start, end, normal, units, { text });
}

/** A chain of vertical dimensions to the left of `xIn`. */
export function createHeightDimensions(
  xIn: number,
  heightsIn: readonly number[],
  units: UnitSystem,
): Dimension[] {
  const points = heightsIn.map((heightIn) => createInchPoint(xIn, heightIn));
  return points.slice(1).map((end, index) => createShortDimension(points[index], end, LEFT, units));
}

export function createDetail(
  title: string,
  layers: DrawingLayer[],
  dimensions: Dimension[],
  callouts: Callout[],
): Detail {
  return {
    drawing: createDrawing({ title, summary: title, layers, dimensions, labels: [] }),
    callouts,
  };
}
