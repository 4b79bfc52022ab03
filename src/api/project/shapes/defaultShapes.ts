import { MM_PER_FOOT as FOOT } from '../../units/conversion';
import type { ShapeOfType, ShapeType, WrapVariant } from '../shapeSchema';

export const DEFAULT_WRAP_SHAPES: Record<WrapVariant, ShapeOfType<'wrap_around'>> = {
  house_corner: {
    type: 'wrap_around',
    variant: 'house_corner',
    frontWallMm: 16 * FOOT,
    sideWallMm: 12 * FOOT,
    frontDepthMm: 10 * FOOT,
    sideDepthMm: 10 * FOOT,
    side: 'right',
  },
  pool: {
    type: 'wrap_around',
    variant: 'pool',
    poolLengthMm: 24 * FOOT,
    poolWidthMm: 12 * FOOT,
    walkWidthMm: 6 * FOOT,
    sideCount: 4,
  },
  patio: {
    type: 'wrap_around',
    variant: 'patio',
    depthMm: 20 * FOOT,
    widthMm: 22 * FOOT,
    patioDepthMm: 10 * FOOT,
    patioWidthMm: 12 * FOOT,
    side: 'right',
  },
};

export const DEFAULT_SHAPES: { [Type in ShapeType]: ShapeOfType<Type> } = {
  rectangle: { type: 'rectangle', depthMm: 12 * FOOT, widthMm: 16 * FOOT },
  l_shape: {
    type: 'l_shape',
    depthMm: 12 * FOOT,
    widthMm: 24 * FOOT,
    legWidthMm: 12 * FOOT,
    legDepthMm: 8 * FOOT,
    side: 'left',
  },
  t_shape: {
    type: 't_shape',
    depthMm: 10 * FOOT,
    widthMm: 24 * FOOT,
    stemWidthMm: 12 * FOOT,
    stemDepthMm: 8 * FOOT,
    stemOffsetMm: 6 * FOOT,
  },
  u_shape: {
    type: 'u_shape',
    depthMm: 10 * FOOT,
    widthMm: 28 * FOOT,
    armWidthMm: 8 * FOOT,
    armDepthMm: 8 * FOOT,
  },
  multi_level: {
    type: 'multi_level',
    depthMm: 10 * FOOT,
    widthMm: 16 * FOOT,
    attachedSections: [{ depthMm: 10 * FOOT, widthMm: 12 * FOOT, side: 'front', offsetMm: 0 }],
  },
  octagon: { type: 'octagon', acrossFlatsMm: 12 * FOOT, isOnHouse: false },
  chamfer: {
    type: 'chamfer',
    depthMm: 12 * FOOT,
    widthMm: 16 * FOOT,
    chamferLegMm: 4 * FOOT,
    corners: 'both',
  },
  wrap_around: DEFAULT_WRAP_SHAPES.house_corner,
  gazebo: { type: 'gazebo', acrossFlatsMm: 12 * FOOT, sideCount: 8 },
  freehand: { type: 'freehand' },
};
