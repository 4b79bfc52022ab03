import { getRingEdges } from '../../geometry/outline';
import { getDotProduct, type Point } from '../../geometry/point';
import { getSignedDistance, type Segment } from '../../geometry/segment';
import type { Section } from '../../project/sectionSchema';

/** An edge of a section that lies against the house. */
interface HouseEdge extends Segment {
  direction: Point;
  elevationMm: number;
}

/** One plane of the house, from the first to the last deck edge that lies against it. */
export interface HouseWall extends Segment {
  /** The deck is on the side that `getNormal(direction)` points to. */
  direction: Point;
  edges: HouseEdge[];
}

export const WALL_TOLERANCE_MM = 1;

function isOnWall(edge: HouseEdge, wall: HouseWall): boolean {
  return (
    getDotProduct(edge.direction, wall.direction) > 0 &&
    [edge.start, edge.end].every(
      (point) => Math.abs(getSignedDistance(point, wall)) < WALL_TOLERANCE_MM,
    )
  );
}

function extendWall(wall: HouseWall, edge: HouseEdge): void {
  const getOffsetMm = (point: Point): number => getDotProduct(point, wall.direction);
  if (getOffsetMm(edge.start) < getOffsetMm(wall.start)) wall.start = edge.start;
  if (getOffsetMm(edge.end) > getOffsetMm(wall.end)) wall.end = edge.end;
  wall.edges.push(edge);
}

export function findHouseWalls(sections: readonly Section[]): HouseWall[] {
  const edges = sections.flatMap(({ outline, elevationMm }) =>
    getRingEdges(outline)
      .filter(({ isHouseEdge }) => isHouseEdge)
      .map(({ start, end, direction }) => ({ start, end, direction, elevationMm })),
  );
  const walls: HouseWall[] = [];
  for (const edge of edges) {
    const wall = walls.find((candidate) => isOnWall(edge, candidate));
    if (wall) extendWall(wall, edge);
    else walls.push({ start: edge.start, end: edge.end, direction: edge.direction, edges: [edge] });
  }
  return walls;
}
