// The outlines that stand against one straight wall.
import type { OutlineVertex } from '../../geometry/outline';
import type { ShapeOfType } from '../shapeSchema';
import { createRing, getRectangleCorners, mirrorRing, type Corner } from './ring';

function createAttachedRing(corners: readonly Corner[]): OutlineVertex[] {
  return createRing(corners, ['back']);
}

export function createRectangleOutline(shape: ShapeOfType<'rectangle'>): OutlineVertex[] {
  return createAttachedRing(
    getRectangleCorners({ minX: 0, minY: 0, maxX: shape.widthMm, maxY: shape.depthMm }),
  );
}

export function createLOutline(shape: Omit<ShapeOfType<'l_shape'>, 'type'>): OutlineVertex[] {
  const { widthMm, depthMm, legWidthMm, legDepthMm } = shape;
  const ring = createAttachedRing([
    [0, 0, 'back'],
    [widthMm, 0, 'right'],
    [widthMm, depthMm, 'front'],
    [legWidthMm, depthMm, 'leg_side'],
    [legWidthMm, depthMm + legDepthMm, 'leg_front'],
    [0, depthMm + legDepthMm, 'left'],
  ]);
  return shape.side === 'left' ? ring : mirrorRing(ring);
}

export function createTOutline(shape: ShapeOfType<'t_shape'>): OutlineVertex[] {
  const { widthMm, depthMm, stemWidthMm, stemDepthMm, stemOffsetMm } = shape;
  return createAttachedRing([
    [0, 0, 'back'],
    [widthMm, 0, 'right'],
    [widthMm, depthMm, 'front_right'],
    [stemOffsetMm + stemWidthMm, depthMm, 'stem_right'],
    [stemOffsetMm + stemWidthMm, depthMm + stemDepthMm, 'stem_front'],
    [stemOffsetMm, depthMm + stemDepthMm, 'stem_left'],
    [stemOffsetMm, depthMm, 'front_left'],
    [0, depthMm, 'left'],
  ]);
}

export function createUOutline(shape: ShapeOfType<'u_shape'>): OutlineVertex[] {
  const { widthMm, depthMm, armWidthMm, armDepthMm } = shape;
  return createAttachedRing([
    [0, 0, 'back'],
    [widthMm, 0, 'right'],
    [widthMm, depthMm + armDepthMm, 'right_arm_front'],
    [widthMm - armWidthMm, depthMm + armDepthMm, 'right_arm_side'],
    [widthMm - armWidthMm, depthMm, 'front'],
    [armWidthMm, depthMm, 'left_arm_side'],
    [armWidthMm, depthMm + armDepthMm, 'left_arm_front'],
    [0, depthMm + armDepthMm, 'left'],
  ]);
}

export function createChamferOutline(shape: ShapeOfType<'chamfer'>): OutlineVertex[] {
  const { widthMm, depthMm, chamferLegMm } = shape;
  const rightCorners: Corner[] =
    shape.corners === 'left'
      ? [[widthMm, depthMm, 'front']]
      : [
          [widthMm, depthMm - chamferLegMm, 'front_right'],
          [widthMm - chamferLegMm, depthMm, 'front'],
        ];
  const leftCorners: Corner[] =
    shape.corners === 'right'
      ? [[0, depthMm, 'left']]
      : [
          [chamferLegMm, depthMm, 'front_left'],
          [0, depthMm - chamferLegMm, 'left'],
        ];
  return createAttachedRing([
    [0, 0, 'back'],
    [widthMm, 0, 'right'],
    ...rightCorners,
    ...leftCorners,
  ]);
}
