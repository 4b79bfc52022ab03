import { findMaxBy } from '../collections';
import type { Rings } from '../geometry/halfPlane';
import { createLocalAxes, getLocalRing } from '../geometry/localAxes';
import { getCrossProduct, getDotProduct, subtractPoints, type Point } from '../geometry/point';
import { getBounds } from '../geometry/polygon';
import type { Section } from '../project/sectionSchema';
import type { UnitSystem } from '../units/conversion';
import { formatLength } from '../units/formatLength';
import { isGreaterThan, isSameLength } from '../units/tolerance';
import { MAX_DETAIL_FONT_SIZE_MM, type Dimension } from './drawing';
import { getTextWidthEm } from './placedText';
import { isEdgeAdjoined, listSectionEdges, type SectionEdge } from './sectionEdges';

/** Directions on the page. */
export const LEFT: Point = { x: -1, y: 0 };
export const RIGHT: Point = { x: 1, y: 0 };
export const UP: Point = { x: 0, y: -1 };
export const DOWN: Point = { x: 0, y: 1 };

/** An obstacle that starts farther out than this leaves room for the dimension before it. */
const MAX_OBSTACLE_GAP_MM = 300;
/** More than a wall's thickness: a dimension line may cross a wall that it meets at right angles. */
const MIN_OBSTACLE_OVERLAP_MM = 350;
/** With more edges, one that is shorter than its text is dimensioned only at a detailed scale. */
const MAX_UNCROWDED_EDGE_COUNT = 20;

export function getDimensionLengthMm({
  start,
  end,
  normal,
}: Pick<Dimension, 'start' | 'end' | 'normal'>): number {
  return Math.abs(getCrossProduct(subtractPoints(end, start), normal));
}

export function createDimension(
  start: Point,
  end: Point,
  normal: Point,
  units: UnitSystem,
  overrides?: Partial<Pick<Dimension, 'clearanceMm' | 'text' | 'target'>>,
): Dimension {
  const text = formatLength(getDimensionLengthMm({ start, end, normal }), units);
  return { start, end, normal, clearanceMm: 0, text, ...overrides };
}

/** One dimension between each two consecutive points that differ. */
export function createDimensionChain(
  points: readonly Point[],
  normal: Point,
  units: UnitSystem,
  clearanceMm = 0,
): Dimension[] {
  return points
    .slice(1)
    .map((end, index) => createDimension(points[index], end, normal, units, { clearanceMm }))
    .filter((dimension) => isGreaterThan(getDimensionLengthMm(dimension), 0));
}

/** Moves the dimension line past the walls and stairs that stand square against what it measures. */
export function clearObstacles(dimension: Dimension, obstacles: Rings): Dimension {
  const axes = createLocalAxes(dimension.start, dimension.normal);
  const measured = getBounds(getLocalRing(axes, [dimension.start, dimension.end]));
  const minOverlapMm = Math.min(MIN_OBSTACLE_OVERLAP_MM, (measured.maxY - measured.minY) / 2);
  const depthsMm = obstacles
    .map((ring) => getLocalRing(axes, ring))
    .filter(([first, second]) => isSameLength(first.x, second.x) || isSameLength(first.y, second.y))
    .map(getBounds)
    .filter(
      ({ minX, minY, maxY }) =>
        minX - measured.maxX < MAX_OBSTACLE_GAP_MM &&
        Math.min(maxY, measured.maxY) - Math.max(minY, measured.minY) > minOverlapMm,
    )
    .map(({ maxX }) => maxX - measured.maxX);
  return { ...dimension, clearanceMm: Math.max(dimension.clearanceMm, ...depthsMm) };
}

export function createEdgeDimension(edge: SectionEdge, units: UnitSystem): Dimension {
  return createDimension(edge.start, edge.end, edge.outwardNormal, units, {
    target: { kind: 'edge', sectionId: edge.sectionId, edgeId: edge.id },
  });
}

/** Every edge's length, except where two levels meet and an open edge already gives it. */
export function createEdgeDimensions(sections: readonly Section[], units: UnitSystem): Dimension[] {
  const edges = listSectionEdges(sections);
  const openEdges = edges.filter((edge) => !isEdgeAdjoined(edge, sections));
  const hasOpenOpposite = (edge: SectionEdge): boolean =>
    openEdges.some(
      (other) =>
        other.sectionId === edge.sectionId &&
        isSameLength(
          getDotProduct(subtractPoints(other.start, other.end), edge.direction),
          edge.lengthMm,
        ),
    );
  return edges
    .filter((edge) => openEdges.includes(edge) || !hasOpenOpposite(edge))
    .map((edge) => {
      const dimension = createEdgeDimension(edge, units);
      if (edges.length <= MAX_UNCROWDED_EDGE_COUNT) return dimension;
      return {
        ...dimension,
        maxFontSizeMm: Math.max(
          MAX_DETAIL_FONT_SIZE_MM,
          edge.lengthMm / getTextWidthEm(dimension.text),
        ),
      };
    });
}

/** The overall width, above the plan, and the overall depth, to its left. */
export function createOverallDimensions(
  sections: readonly Section[],
  units: UnitSystem,
): Dimension[] {
  const corners: Point[] = sections.flatMap(({ outline }) => outline);
  const { minX, minY, maxX, maxY } = getBounds(corners);
  const findCorner = (axis: keyof Point, valueMm: number, normal: Point): Point =>
    findMaxBy(
      corners.filter((corner) => isSameLength(corner[axis], valueMm)),
      (corner) => getDotProduct(corner, normal),
    ) ?? corners[0];
  const [left, right] = [minX, maxX].map((x) => findCorner('x', x, UP));
  const [back, front] = [minY, maxY].map((y) => findCorner('y', y, LEFT));
  return [
    createDimension(left, right, UP, units, { clearanceMm: Math.min(left.y, right.y) - minY }),
    createDimension(back, front, LEFT, units, { clearanceMm: Math.min(back.x, front.x) - minX }),
  ];
}
