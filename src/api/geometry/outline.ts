import { getDirection, getDistance, getNormal, type Point } from './point';
import { getRings, type Region } from './polygon';
import type { Segment } from './segment';

/** A corner of an outline, with the attributes of the edge that starts at it. */
export interface OutlineVertex extends Point {
  /** Stable across edits. Stairs and guards refer to it. */
  edgeId: string;
  isHouseEdge: boolean;
}

export interface OutlineEdge extends Segment {
  id: string;
  isHouseEdge: boolean;
  lengthMm: number;
  direction: Point;
  /** Unit vector from the edge into the deck. */
  inwardNormal: Point;
}

export function getRingEdges(ring: readonly OutlineVertex[]): OutlineEdge[] {
  return ring.map((vertex, index) => {
    const next = ring[(index + 1) % ring.length];
    const direction = getDirection(vertex, next);
    return {
      id: vertex.edgeId,
      isHouseEdge: vertex.isHouseEdge,
      start: { x: vertex.x, y: vertex.y },
      end: { x: next.x, y: next.y },
      lengthMm: getDistance(vertex, next),
      direction,
      inwardNormal: getNormal(direction),
    };
  });
}

/** The edges of the outline, then those of each hole. */
export function getRegionEdges(region: Region<OutlineVertex>): OutlineEdge[] {
  return getRings(region).flatMap(getRingEdges);
}
