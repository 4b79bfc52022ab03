import type { Zone, ZoneEdge } from './zone';

/** A stretch of a line along the joists that lies inside the zone. */
export interface Chord {
  startY: number;
  endY: number;
  startEdge: ZoneEdge;
  endEdge: ZoneEdge;
}

export function listChords(zone: Zone, x: number): Chord[] {
  const crossings = zone.edges
    // Half-open x ranges count a line through a vertex once.
    .filter(({ start, end }) => start.x <= x !== end.x <= x)
    .map((edge) => ({
      edge,
      y: edge.start.y + ((x - edge.start.x) * edge.direction.y) / edge.direction.x,
    }))
    .sort((first, second) => first.y - second.y);
  // The deck lies on the +y side of an edge that runs toward +x.
  const entries = crossings.filter(({ edge }) => edge.direction.x > 0);
  const exits = crossings.filter(({ edge }) => edge.direction.x < 0);
  return entries.map((entry, index) => ({
    startY: entry.y,
    endY: exits[index].y,
    startEdge: entry.edge,
    endEdge: exits[index].edge,
  }));
}
