import type { OutlineVertex } from '../../geometry/outline';
import { getBounds } from '../../geometry/polygon';
import { createRing, type Corner } from './ring';

const EDGE_IDS_BY_SIDE_COUNT = {
  4: ['back', 'right', 'front', 'left'],
  6: ['back', 'back_right', 'front_right', 'front', 'front_left', 'back_left'],
  8: ['back', 'back_right', 'right', 'front_right', 'front', 'front_left', 'left', 'back_left'],
};

/** A regular polygon with its `back` edge on y = 0. */
export function createRegularOutline(
  sideCount: keyof typeof EDGE_IDS_BY_SIDE_COUNT,
  acrossFlatsMm: number,
  isOnHouse: boolean,
): OutlineVertex[] {
  const halfAngle = Math.PI / sideCount;
  const radiusMm = acrossFlatsMm / 2 / Math.cos(halfAngle);
  const edgeIds = EDGE_IDS_BY_SIDE_COUNT[sideCount];
  const points = edgeIds.map((_, index) => {
    const angle = (2 * index - 1) * halfAngle;
    return { x: radiusMm * Math.sin(angle), y: -radiusMm * Math.cos(angle) };
  });
  const { minX, minY } = getBounds(points);
  const corners = points.map(({ x, y }, index): Corner => [x - minX, y - minY, edgeIds[index]]);
  return createRing(corners, isOnHouse ? ['back'] : []);
}
