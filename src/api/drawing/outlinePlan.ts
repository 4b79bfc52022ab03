// The plan while an outline is being edited. None of it needs a model.
import { getDirection, getNormal, type Point } from '../geometry/point';
import { getRings, getRingSegments, getSignedArea, type Bounds } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';
import type { Section } from '../project/sectionSchema';
import type { UnitSystem } from '../units/conversion';
import { isSameLength } from '../units/tolerance';
import {
  clearObstacles,
  createDimension,
  createEdgeDimension,
  createEdgeDimensions,
} from './dimensions';
import { createLayer, type Dimension, type Drawing } from './drawing';
import { getWallFootprint, getWallLines } from './houseWalls';
import { listSectionEdges } from './sectionEdges';

export type OutlinePlan = Pick<Drawing, 'layers' | 'dimensions' | 'labels'>;

function createOutlinePlan(
  sections: readonly Section[],
  dimensions: readonly Dimension[],
): OutlinePlan {
  const walls = getWallLines(sections).map(getWallFootprint);
  const polygons = sections.flatMap(getRings);
  return {
    layers: [
      createLayer('house', { polygons: walls }),
      createLayer('deck', { polygons }),
      createLayer('outline', { polygons }),
    ],
    dimensions: dimensions.map((dimension) => clearObstacles(dimension, walls)),
    labels: [],
  };
}

export function drawOutlines(sections: readonly Section[], units: UnitSystem): OutlinePlan {
  return createOutlinePlan(sections, createEdgeDimensions(sections, units));
}

/** Dimensions only the edges whose length differs from that in `originalSections`. */
export function drawDraggedOutlines(
  sections: readonly Section[],
  originalSections: readonly Section[],
  units: UnitSystem,
): OutlinePlan {
  const originalEdges = listSectionEdges(originalSections);
  const dimensions = listSectionEdges(sections)
    .filter(({ lengthMm }, index) => !isSameLength(lengthMm, originalEdges[index].lengthMm))
    .map((edge) => createEdgeDimension(edge, units));
  return createOutlinePlan(sections, dimensions);
}

/** The length of each edge of a path, on the outside of the ring that the path would close to. */
export function createPathDimensions(
  points: readonly Point[],
  isClosed: boolean,
  units: UnitSystem,
): Dimension[] {
  const isClockwise = getSignedArea(points) >= 0;
  return getRingSegments(points)
    .slice(0, isClosed ? undefined : -1)
    .map(({ start, end }) => {
      const normal = getNormal(isClockwise ? getDirection(end, start) : getDirection(start, end));
      return createDimension(start, end, normal, units);
    });
}

export function listGridLines({ minX, minY, maxX, maxY }: Bounds, spacingMm: number): Segment[] {
  const lines: Segment[] = [];
  for (let x = Math.ceil(minX / spacingMm) * spacingMm; x <= maxX; x += spacingMm)
    lines.push({ start: { x, y: minY }, end: { x, y: maxY } });
  for (let y = Math.ceil(minY / spacingMm) * spacingMm; y <= maxY; y += spacingMm)
    lines.push({ start: { x: minX, y }, end: { x: maxX, y } });
  return lines;
}
