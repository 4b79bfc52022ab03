import type { OutlineVertex } from '../../geometry/outline';
import { getBounds, type Bounds } from '../../geometry/polygon';
import { reverseRing } from '../../geometry/validateOutline';

/** A vertex and the id of the edge that starts at it. */
export type Corner = readonly [x: number, y: number, edgeId: string];

const MIRRORED_EDGE_IDS: Partial<Record<string, string>> = { left: 'right', right: 'left' };

export function createRing(
  corners: readonly Corner[],
  houseEdgeIds: readonly string[],
): OutlineVertex[] {
  return corners.map(([x, y, edgeId]) => ({
    x,
    y,
    edgeId,
    isHouseEdge: houseEdgeIds.includes(edgeId),
  }));
}

export function getRectangleCorners({ minX, minY, maxX, maxY }: Bounds, idPrefix = ''): Corner[] {
  return [
    [minX, minY, `${idPrefix}back`],
    [maxX, minY, `${idPrefix}right`],
    [maxX, maxY, `${idPrefix}front`],
    [minX, maxY, `${idPrefix}left`],
  ];
}

/** Reflects left to right. The `left` and `right` edges keep their side, and so their stairs. */
export function mirrorRing(ring: readonly OutlineVertex[]): OutlineVertex[] {
  const { minX, maxX } = getBounds(ring);
  return reverseRing(
    ring.map((vertex) => ({
      ...vertex,
      x: minX + maxX - vertex.x,
      edgeId: MIRRORED_EDGE_IDS[vertex.edgeId] ?? vertex.edgeId,
    })),
  );
}
