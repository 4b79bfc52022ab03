// Moves vertices of a ring. Every edge keeps its id and its index.
import { isSameLength } from '../units/tolerance';
import { getRingEdges, type OutlineEdge, type OutlineVertex } from './outline';
import { getCrossProduct, movePoint, type Point } from './point';
import { intersectLines, offsetSegment } from './segment';

/** Closer to parallel than this sine, a neighbor would have to grow without bound to keep its angle. */
const MIN_NEIGHBOR_SINE = 0.2;

export function moveVertex(
  ring: readonly OutlineVertex[],
  vertexIndex: number,
  { x, y }: Point,
): OutlineVertex[] {
  return ring.map((vertex, index) => (index === vertexIndex ? { ...vertex, x, y } : vertex));
}

/** Moves an edge parallel to itself. Its neighbors keep their directions where they can. */
export function offsetEdge(
  ring: readonly OutlineVertex[],
  edgeIndex: number,
  outwardMm: number,
): OutlineVertex[] {
  const edges = getRingEdges(ring);
  const edge = edges[edgeIndex];
  const nextIndex = (edgeIndex + 1) % ring.length;
  const movedEdge = offsetSegment(edge, -outwardMm);
  function findCorner(neighbor: OutlineEdge): Point | null {
    const sine = Math.abs(getCrossProduct(edge.direction, neighbor.direction));
    return sine < MIN_NEIGHBOR_SINE ? null : intersectLines(neighbor, movedEdge);
  }
  const start = findCorner(edges[(edgeIndex + ring.length - 1) % ring.length]) ?? movedEdge.start;
  const end = findCorner(edges[nextIndex]) ?? movedEdge.end;
  return moveVertex(moveVertex(ring, edgeIndex, start), nextIndex, end);
}

/**
 * Sets an edge's length by moving one of its ends, together with every edge between that end and
 * the next parallel edge, so that no angle changes. The end that leaves the house alone is chosen.
 */
export function stretchEdge(
  ring: readonly OutlineVertex[],
  edgeIndex: number,
  lengthMm: number,
): OutlineVertex[] {
  const edges = getRingEdges(ring);
  const edge = edges[edgeIndex];
  const following = [...edges.slice(edgeIndex + 1), ...edges.slice(0, edgeIndex)];
  const preceding = [...following].reverse();
  function listCarriedEdges(path: readonly OutlineEdge[]): OutlineEdge[] {
    const parallelIndex = path.findIndex((other) =>
      isSameLength(getCrossProduct(edge.direction, other.direction) * other.lengthMm, 0),
    );
    return path.slice(0, Math.max(0, parallelIndex));
  }
  const edgesAfter = listCarriedEdges(following);
  const isEndFixed = following[0].isHouseEdge || edgesAfter.some(({ isHouseEdge }) => isHouseEdge);
  // A vertex carries the id of the edge that starts at it.
  const movedEdges = isEndFixed
    ? [edge, ...listCarriedEdges(preceding)]
    : following.slice(0, edgesAfter.length + 1);
  const distanceMm = isEndFixed ? edge.lengthMm - lengthMm : lengthMm - edge.lengthMm;
  return ring.map((vertex) =>
    movedEdges.some(({ id }) => id === vertex.edgeId)
      ? { ...vertex, ...movePoint(vertex, edge.direction, distanceMm) }
      : vertex,
  );
}
