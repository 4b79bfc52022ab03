import type { Point } from '../../../geometry/point';
import type { Segment } from '../../../geometry/segment';
import type { ZoneEdge } from '../zones/zone';

/** A joist's centerline from outline to outline, in zone coordinates, running toward +y. */
export interface JoistLine extends Segment {
  /** (0, 1), except along a tapered side. */
  direction: Point;
  lengthMm: number;
  startEdge: ZoneEdge;
  endEdge: ZoneEdge;
  /** In line with a side of the deck, so its pieces butt instead of lapping. */
  isSideJoist: boolean;
}

export interface Joist extends JoistLine {
  /** How far each end runs past a beam that follows its edge. That much is not a cantilever. */
  startInsetMm: number;
  endInsetMm: number;
}

export function getJoistX(joist: Joist, y: number): number {
  return joist.start.x + ((y - joist.start.y) * joist.direction.x) / joist.direction.y;
}

export function getJoistY(joist: Joist, distanceMm: number): number {
  return joist.start.y + distanceMm * joist.direction.y;
}
