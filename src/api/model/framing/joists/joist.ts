import type { Point } from '../../../geometry/point';
import type { Segment } from '../../../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { isAtMost } from '../../../units/tolerance';
import { isConvexCorner, isSteep, type ZoneEdge } from '../zones/zone';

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
  /** Its end edges that it meets in an outside corner, where it can run past the end of the rim. */
  cornerEdges: ZoneEdge[];
}

/** Whether the joist runs along one edge of an outside corner and ends on the other. */
export function endsInCorner(joist: JoistLine, [incoming, outgoing]: readonly ZoneEdge[]): boolean {
  const [side, edge] = incoming.role === 'side' ? [incoming, outgoing] : [outgoing, incoming];
  if (side.role !== 'side' || (edge !== joist.startEdge && edge !== joist.endEdge)) return false;
  const end = edge === joist.startEdge ? joist.start : joist.end;
  return (
    !isSteep(edge) &&
    isConvexCorner(incoming, outgoing) &&
    isAtMost(Math.abs(end.x - incoming.end.x), LUMBER_THICKNESS_MM)
  );
}

export function getJoistX(joist: Joist, y: number): number {
  return joist.start.x + ((y - joist.start.y) * joist.direction.x) / joist.direction.y;
}

export function getJoistY(joist: Joist, distanceMm: number): number {
  return joist.start.y + distanceMm * joist.direction.y;
}
