import { findMinBy } from '../collections';
import { getDotProduct, type Point } from '../geometry/point';
import type { Bounds } from '../geometry/polygon';
import type { Section } from '../project/sectionSchema';
import type { Range } from '../units/range';
import { createDimension, DOWN, LEFT, RIGHT } from './dimensions';
import type { Dimension, DrawingSource } from './drawing';

/** The interval that plan points cover along `axis`. */
export function getExtentMm(points: readonly Point[], axis: Point): Range {
  const positionsMm = points.map((point) => getDotProduct(point, axis));
  return { min: Math.min(...positionsMm), max: Math.max(...positionsMm) };
}

/** Each level's height and guard height, the footing depth and the overall length. */
export function createElevationDimensions(
  { project, model }: DrawingSource,
  axis: Point,
  bounds: Bounds,
): Dimension[] {
  const { sections, units } = project;
  const deckExtentMm = getExtentMm(
    sections.flatMap(({ outline }) => outline),
    axis,
  );

  function createHeightDimension(
    x: number,
    bottomMm: number,
    topMm: number,
    normal: Point,
  ): Dimension {
    const clearanceMm = normal === LEFT ? x - bounds.minX : bounds.maxX - x;
    return createDimension({ x, y: -bottomMm }, { x, y: -topMm }, normal, units, { clearanceMm });
  }

  function createSectionDimensions({ id, outline, elevationMm }: Section): Dimension[] {
    const { min, max } = getExtentMm(outline, axis);
    const isOnLeft = min - deckExtentMm.min <= deckExtentMm.max - max;
    const [x, normal] = isOnLeft ? [min, LEFT] : [max, RIGHT];
    const run = model.guardRuns.find(({ sectionId }) => sectionId === id);
    return [
      {
        ...createHeightDimension(x, 0, elevationMm, normal),
        target: { kind: 'height', sectionId: id },
      },
      ...(run ? [createHeightDimension(x, elevationMm, elevationMm + run.heightMm, normal)] : []),
    ];
  }

  const footing = findMinBy(model.footings, ({ centerMm }) => getDotProduct(centerMm, axis));
  return [
    ...sections.flatMap(createSectionDimensions),
    ...(footing
      ? [createHeightDimension(getDotProduct(footing.centerMm, axis), -footing.depthMm, 0, LEFT)]
      : []),
    createDimension({ x: deckExtentMm.min, y: 0 }, { x: deckExtentMm.max, y: 0 }, DOWN, units, {
      clearanceMm: bounds.maxY,
    }),
  ];
}
