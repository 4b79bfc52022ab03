import { getDirection, getNormal, movePoint, type Point } from '../geometry/point';
import { getMidpoint, offsetSegment, type Segment } from '../geometry/segment';
import type { Translator } from '../i18n/translator';
import type { StairLayout } from '../model/stairs/stairLayout';
import type { UnitSystem } from '../units/conversion';
import { createDimension } from './dimensions';
import { createLayer, type Dimension, type DrawingLayer, type Label } from './drawing';

const ARROWHEAD_LENGTH_MM = 110;
const ARROWHEAD_HALF_WIDTH_MM = 60;
/** Any larger, and the label would cover much more than its flight does. */
const MAX_LABEL_FONT_SIZE_MM = 600;

/** The line across the flight at `runMm` from the deck's edge. */
function getCrossLine({ opening }: StairLayout, runMm: number): Segment {
  return offsetSegment(opening, -runMm);
}

function getDescentDirection({ opening }: StairLayout): Point {
  return getNormal(getDirection(opening.end, opening.start));
}

function listTreadLines(stair: StairLayout): Segment[] {
  return Array.from({ length: stair.treadCount }, (_, index) =>
    getCrossLine(stair, index * stair.treadMm),
  );
}

function listArrowLines(stair: StairLayout): Segment[] {
  if (stair.treadCount === 0) return [];
  const direction = getDescentDirection(stair);
  const tip = getMidpoint(getCrossLine(stair, stair.totalRunMm));
  const base = movePoint(tip, direction, -ARROWHEAD_LENGTH_MM);
  return [
    getMidpoint(stair.opening),
    movePoint(base, getNormal(direction), ARROWHEAD_HALF_WIDTH_MM),
    movePoint(base, getNormal(direction), -ARROWHEAD_HALF_WIDTH_MM),
  ].map((start) => ({ start, end: tip }));
}

export function createPadLayer(stairs: readonly StairLayout[]): DrawingLayer {
  return createLayer('concrete', {
    polygons: stairs.flatMap(({ landingPad }) => (landingPad ? [landingPad.outline] : [])),
  });
}

/** Each flight in plan: its landing pad, its treads and an arrow that points down it. */
export function createStairLayers(stairs: readonly StairLayout[]): DrawingLayer[] {
  return [
    createPadLayer(stairs),
    createLayer('stair', {
      polygons: stairs.map(({ footprint }) => footprint),
      lines: stairs.flatMap(listTreadLines),
    }),
    createLayer('symbol', { lines: stairs.flatMap(listArrowLines) }),
  ];
}

export function createStairWidthDimension(stair: StairLayout, units: UnitSystem): Dimension {
  const { start, end } = getCrossLine(stair, stair.totalRunMm);
  return createDimension(start, end, getDescentDirection(stair), units);
}

export function createStairLabel(stair: StairLayout, t: Translator): Label {
  return {
    text: t('drawing.risers', { count: stair.riserCount }),
    anchor: getMidpoint(getCrossLine(stair, stair.totalRunMm / 2)),
    standoffMm: stair.widthMm / 2,
    preferredSide: getDirection(stair.opening.end, stair.opening.start),
    maxFontSizeMm: MAX_LABEL_FONT_SIZE_MM,
  };
}
