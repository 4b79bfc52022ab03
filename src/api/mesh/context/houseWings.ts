import { overlapsConvexRing, type Rings } from '../../geometry/halfPlane';
import { createLocalAxes, getPlanRectangle, type LocalAxes } from '../../geometry/localAxes';
import { getDistance, type Point } from '../../geometry/point';
import type { Bounds } from '../../geometry/polygon';
import { getSegmentLength } from '../../geometry/segment';
import { WALL_TOLERANCE_MM, type HouseWall } from './houseWalls';

/** The rectangular part of the house behind one wall. */
export interface HouseWing {
  wall: HouseWall;
  /** The origin is the wall's start; x runs along the wall and y toward the deck. */
  axes: LocalAxes;
  bounds: Bounds;
}

const FULL_DEPTH_MM = 3600;
const MIN_DEPTH_MM = 150;
const DEPTHS_MM = [FULL_DEPTH_MM, 2400, 1200, 600];
/** How far the house continues past the end of the deck. */
const END_MARGIN_MM = 900;

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, marginMm: number): Bounds {
  return {
    minX: minX - marginMm,
    minY: minY - marginMm,
    maxX: maxX + marginMm,
    maxY: maxY + marginMm,
  };
}

/** The project does not describe the house, so each wing is as large as `obstacles` allow. */
export function layOutWings(walls: readonly HouseWall[], obstacles: readonly Rings[]): HouseWing[] {
  return walls.map((wall) => {
    const axes = createLocalAxes(wall.start, wall.direction);
    const lengthMm = getSegmentLength(wall);

    function isClear(minX: number, maxX: number, depthMm: number): boolean {
      const bounds = expandBounds({ minX, minY: -depthMm, maxX, maxY: 0 }, -WALL_TOLERANCE_MM);
      const footprint = getPlanRectangle(axes, bounds);
      return !obstacles.some((rings) => overlapsConvexRing(rings, footprint));
    }

    /** Where two walls meet, each wing continues behind the other to close the corner. */
    function getMarginMm(corner: Point): number {
      const isShared = walls
        .filter((other) => other !== wall)
        .flatMap(({ start, end }) => [start, end])
        .some((point) => getDistance(point, corner) < WALL_TOLERANCE_MM);
      return isShared ? FULL_DEPTH_MM : END_MARGIN_MM;
    }

    const depthMm =
      DEPTHS_MM.find((candidateMm) => isClear(0, lengthMm, candidateMm)) ?? MIN_DEPTH_MM;
    const minX = -getMarginMm(wall.start);
    const maxX = lengthMm + getMarginMm(wall.end);
    const bounds = {
      minX: isClear(minX, 0, depthMm) ? minX : 0,
      minY: -depthMm,
      maxX: isClear(lengthMm, maxX, depthMm) ? maxX : lengthMm,
      maxY: 0,
    };
    return { wall, axes, bounds };
  });
}
