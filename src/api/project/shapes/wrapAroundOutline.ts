import type { OutlineVertex } from '../../geometry/outline';
import { reverseRing } from '../../geometry/validateOutline';
import type { SectionGeometry } from '../sectionSchema';
import type { ShapeOfType, WrapVariant } from '../shapeSchema';
import { createLOutline } from './attachedOutlines';
import { createRing, getRectangleCorners, mirrorRing, type Corner } from './ring';

type WrapShape<Variant extends WrapVariant> = Extract<
  ShapeOfType<'wrap_around'>,
  { variant: Variant }
>;

function createHouseCornerOutline(shape: WrapShape<'house_corner'>): OutlineVertex[] {
  const { frontWallMm, sideWallMm, frontDepthMm, sideDepthMm } = shape;
  const ring = createRing(
    [
      [0, 0, 'back'],
      [frontWallMm, 0, 'side_wall'],
      [frontWallMm, -sideWallMm, 'side_end'],
      [frontWallMm + sideDepthMm, -sideWallMm, 'right'],
      [frontWallMm + sideDepthMm, frontDepthMm, 'front'],
      [0, frontDepthMm, 'left'],
    ],
    ['back', 'side_wall'],
  );
  return shape.side === 'right' ? ring : mirrorRing(ring);
}

function createPoolGeometry(shape: WrapShape<'pool'>): SectionGeometry {
  const { poolLengthMm, poolWidthMm, walkWidthMm, sideCount } = shape;
  const pool = {
    minX: walkWidthMm,
    minY: walkWidthMm,
    maxX: walkWidthMm + poolLengthMm,
    maxY: walkWidthMm + poolWidthMm,
  };
  const deck = { minX: 0, minY: 0, maxX: pool.maxX + walkWidthMm, maxY: pool.maxY + walkWidthMm };
  if (sideCount === 4) {
    return {
      outline: createRing(getRectangleCorners(deck), []),
      holes: [reverseRing(createRing(getRectangleCorners(pool, 'pool_'), []))],
    };
  }
  const rightCorners: Corner[] =
    sideCount === 2
      ? [[pool.maxX, 0, 'right']]
      : [
          [deck.maxX, 0, 'right'],
          [deck.maxX, pool.maxY, 'front_right'],
          [pool.maxX, pool.maxY, 'pool_right'],
        ];
  const corners: Corner[] = [
    [0, 0, 'back'],
    ...rightCorners,
    [pool.maxX, pool.minY, 'pool_back'],
    [pool.minX, pool.minY, 'pool_left'],
    [pool.minX, pool.maxY, 'front_left'],
    [0, pool.maxY, 'left'],
  ];
  return { outline: createRing(corners, []), holes: [] };
}

/** An L whose leg is on the side opposite the patio. */
function createPatioOutline(shape: WrapShape<'patio'>): OutlineVertex[] {
  return createLOutline({
    widthMm: shape.widthMm,
    depthMm: shape.depthMm - shape.patioDepthMm,
    legWidthMm: shape.widthMm - shape.patioWidthMm,
    legDepthMm: shape.patioDepthMm,
    side: shape.side === 'right' ? 'left' : 'right',
  });
}

export function createWrapAroundGeometry(shape: ShapeOfType<'wrap_around'>): SectionGeometry {
  switch (shape.variant) {
    case 'house_corner':
      return { outline: createHouseCornerOutline(shape), holes: [] };
    case 'pool':
      return createPoolGeometry(shape);
    case 'patio':
      return { outline: createPatioOutline(shape), holes: [] };
  }
}
