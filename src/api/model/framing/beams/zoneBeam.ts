import { getDirection, type Point } from '../../../geometry/point';
import type { Segment } from '../../../geometry/segment';

/** A beam's centerline in zone coordinates, running toward +x. */
export interface ZoneBeam extends Segment {
  direction: Point;
  /** Never pruned, even if every joist could do without it. */
  isRequired: boolean;
}

export function createZoneBeam(first: Point, second: Point, isRequired: boolean): ZoneBeam {
  const start = first.x <= second.x ? first : second;
  const end = start === first ? second : first;
  return { start, end, direction: getDirection(start, end), isRequired };
}

/** The point at `x` on the beam's line, which may be beyond its ends. */
export function getBeamPoint({ start, direction }: ZoneBeam, x: number): Point {
  return { x, y: start.y + ((x - start.x) * direction.y) / direction.x };
}
