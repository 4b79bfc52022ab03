import { ANGLE_TOLERANCE_RAD } from '../../../geometry/angle';
import { getLocalPoint, getPlanPoint, type LocalAxes } from '../../../geometry/localAxes';
import { getCrossProduct, getDotProduct, type Point } from '../../../geometry/point';
import type { Region } from '../../../geometry/polygon';
import type { Segment } from '../../../geometry/segment';
import type { ZoneVertex } from './splitIntoZones';

/** A side runs along the joists and gets a side joist. Joists end on a ledger or a beam edge. */
export type EdgeRole = 'side' | 'ledger' | 'beam';

/** In zone coordinates. */
export interface ZoneEdge extends Segment {
  kind: ZoneVertex['edgeKind'];
  role: EdgeRole;
  direction: Point;
  lengthMm: number;
  /** Indexes into `Zone.edges`. */
  previousIndex: number;
  nextIndex: number;
}

/** A part of a section with parallel joists. Zone coordinates are the plan's, rotated so that the joists run along +y. */
export interface Zone {
  planRegion: Region;
  /** Their y axis runs along the joists. */
  axes: LocalAxes;
  edges: ZoneEdge[];
  /** The least distance from a corner to an edge that does not end at it. */
  narrowestWidthMm: number;
  /** From an edge to the center of a beam with no setback. */
  beamInsetMm: number;
}

/** Just under cos 60°, so that an edge at exactly 60° is not steep. */
export const STEEP_EDGE_COSINE = 0.499;

export function convertToZone(planPoint: Point, { axes }: Zone): Point {
  return getLocalPoint(axes, planPoint);
}

export function convertToPlan({ x, y }: Point, { axes }: Zone): Point {
  return getPlanPoint(axes, x, y);
}

export function convertSegmentToPlan({ start, end }: Segment, zone: Zone): Segment {
  return { start: convertToPlan(start, zone), end: convertToPlan(end, zone) };
}

/** 1 when the deck lies toward +y from the edge, -1 toward -y, and 0 for a side. */
export function getFacing(edge: ZoneEdge): number {
  return edge.role === 'side' ? 0 : Math.sign(edge.direction.x);
}

/** The cosine of the angle by which an edge or beam is off square to the joists. */
export function getSkewCosine({ direction }: { direction: Point }): number {
  return Math.abs(direction.x);
}

export function isSteep(line: { direction: Point }): boolean {
  return getSkewCosine(line) < STEEP_EDGE_COSINE;
}

export function isConvexCorner(incoming: ZoneEdge, outgoing: ZoneEdge): boolean {
  return getCrossProduct(incoming.direction, outgoing.direction) > ANGLE_TOLERANCE_RAD;
}

export function isAcuteCorner(incoming: ZoneEdge, outgoing: ZoneEdge): boolean {
  return (
    isConvexCorner(incoming, outgoing) &&
    getDotProduct(incoming.direction, outgoing.direction) < -ANGLE_TOLERANCE_RAD
  );
}

/** A corner where the joists shrink to nothing, because they start on one edge and end on the other. */
export function isTipCorner(incoming: ZoneEdge, outgoing: ZoneEdge): boolean {
  return isConvexCorner(incoming, outgoing) && getFacing(incoming) * getFacing(outgoing) < 0;
}

/** The corners at the start and the end of `edge`, each as its incoming and outgoing edge. */
export function listCorners(edge: ZoneEdge, { edges }: Zone): ZoneEdge[][] {
  return [
    [edges[edge.previousIndex], edge],
    [edge, edges[edge.nextIndex]],
  ];
}
