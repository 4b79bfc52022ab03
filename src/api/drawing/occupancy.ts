import type { Point } from '../geometry/point';
import { getBounds } from '../geometry/polygon';

/** A convex ring with a positive signed area, or the two ends of a line. */
type ConvexShape = readonly Point[];

/** The parts of a page that are taken, indexed by a square grid. */
export interface Occupancy {
  addShape: (shape: ConvexShape) => void;
  isFree: (shape: ConvexShape) => boolean;
}

function hasSeparatingEdge(shape: ConvexShape, other: ConvexShape): boolean {
  return shape.some((start, index) => {
    const end = shape[(index + 1) % shape.length];
    return other.every(
      ({ x, y }) => (end.x - start.x) * (y - start.y) <= (end.y - start.y) * (x - start.x),
    );
  });
}

function areSeparate(first: ConvexShape, second: ConvexShape): boolean {
  return hasSeparatingEdge(first, second) || hasSeparatingEdge(second, first);
}

export function createOccupancy(cellSizeMm: number): Occupancy {
  const shapesByCell = new Map<string, ConvexShape[]>();

  function listCellKeys(shape: ConvexShape): string[] {
    const { minX, minY, maxX, maxY } = getBounds(shape);
    const keys: string[] = [];
    for (let column = Math.floor(minX / cellSizeMm); column * cellSizeMm <= maxX; column++)
      for (let row = Math.floor(minY / cellSizeMm); row * cellSizeMm <= maxY; row++)
        keys.push(`${column} ${row}`);
    return keys;
  }

  return {
    addShape: (shape) => {
      for (const key of listCellKeys(shape)) {
        const shapes = shapesByCell.get(key);
        if (shapes) shapes.push(shape);
        else shapesByCell.set(key, [shape]);
      }
    },
    isFree: (shape) =>
      listCellKeys(shape).every((key) =>
        (shapesByCell.get(key) ?? []).every((other) => areSeparate(shape, other)),
      ),
  };
}
