import { EDGE_LENGTH_RANGE_MM } from '../../geometry/outlineLimits';
import type { Range } from '../../units/range';
import type { AttachedSection, Shape, ShapeOfType } from '../shapeSchema';
import { getMultiLevelBounds } from './multiLevelOutlines';

type LengthKeys<T> = T extends unknown ? Extract<keyof T, `${string}Mm`> : never;

export type ShapeDimensionKey = LengthKeys<Shape | AttachedSection>;

/** One editable length of a shape. */
export interface ShapeDimension {
  key: ShapeDimensionKey;
  sectionIndex: number;
  valueMm: number;
  /** The values that keep every edge within its limits, given the shape's other dimensions. */
  rangeMm: Range;
}

const { min: MIN_EDGE_MM, max: MAX_EDGE_MM } = EDGE_LENGTH_RANGE_MM;
/** Keeps the sides of an octagon, the shortest of the regular shapes, above the edge minimum. */
const MIN_ACROSS_FLATS_MM = 750;

function createDimension(
  key: ShapeDimensionKey,
  valueMm: number,
  limitsMm: Partial<Range> = {},
): ShapeDimension {
  return { key, sectionIndex: 0, valueMm, rangeMm: { ...EDGE_LENGTH_RANGE_MM, ...limitsMm } };
}

function getWrapAroundDimensions(shape: ShapeOfType<'wrap_around'>): ShapeDimension[] {
  switch (shape.variant) {
    case 'house_corner':
      return [
        createDimension('frontDepthMm', shape.frontDepthMm, {
          max: MAX_EDGE_MM - shape.sideWallMm,
        }),
        createDimension('frontWallMm', shape.frontWallMm, { max: MAX_EDGE_MM - shape.sideDepthMm }),
        createDimension('sideDepthMm', shape.sideDepthMm, { max: MAX_EDGE_MM - shape.frontWallMm }),
        createDimension('sideWallMm', shape.sideWallMm, { max: MAX_EDGE_MM - shape.frontDepthMm }),
      ];
    case 'pool': {
      const maxPoolSideMm = MAX_EDGE_MM - 2 * shape.walkWidthMm;
      const maxWalkWidthMm = (MAX_EDGE_MM - Math.max(shape.poolLengthMm, shape.poolWidthMm)) / 2;
      return [
        createDimension('poolLengthMm', shape.poolLengthMm, { max: maxPoolSideMm }),
        createDimension('poolWidthMm', shape.poolWidthMm, { max: maxPoolSideMm }),
        createDimension('walkWidthMm', shape.walkWidthMm, { max: maxWalkWidthMm }),
      ];
    }
    case 'patio':
      return [
        createDimension('depthMm', shape.depthMm, { min: shape.patioDepthMm + MIN_EDGE_MM }),
        createDimension('widthMm', shape.widthMm, { min: shape.patioWidthMm + MIN_EDGE_MM }),
        createDimension('patioDepthMm', shape.patioDepthMm, { max: shape.depthMm - MIN_EDGE_MM }),
        createDimension('patioWidthMm', shape.patioWidthMm, { max: shape.widthMm - MIN_EDGE_MM }),
      ];
  }
}

/** The offset keeps an attached section touching the one before it, and in front of the house. */
function getAttachedSectionDimensions(shape: ShapeOfType<'multi_level'>): ShapeDimension[] {
  const rectangles = getMultiLevelBounds(shape);
  return shape.attachedSections.flatMap((section, index) => {
    const { minX, minY, maxX, maxY } = rectangles[index];
    const offsetRangeMm =
      section.side === 'front'
        ? { min: MIN_EDGE_MM - section.widthMm, max: maxX - minX - MIN_EDGE_MM }
        : {
            min: Math.max(MIN_EDGE_MM - section.depthMm, 0 - minY),
            max: maxY - minY - MIN_EDGE_MM,
          };
    return [
      createDimension('depthMm', section.depthMm),
      createDimension('widthMm', section.widthMm),
      createDimension('offsetMm', section.offsetMm, offsetRangeMm),
    ].map((dimension) => ({ ...dimension, sectionIndex: index + 1 }));
  });
}

export function getShapeDimensions(shape: Shape): ShapeDimension[] {
  switch (shape.type) {
    case 'rectangle':
      return [createDimension('depthMm', shape.depthMm), createDimension('widthMm', shape.widthMm)];
    case 'l_shape':
      return [
        createDimension('depthMm', shape.depthMm, { max: MAX_EDGE_MM - shape.legDepthMm }),
        createDimension('widthMm', shape.widthMm, { min: shape.legWidthMm + MIN_EDGE_MM }),
        createDimension('legDepthMm', shape.legDepthMm, { max: MAX_EDGE_MM - shape.depthMm }),
        createDimension('legWidthMm', shape.legWidthMm, { max: shape.widthMm - MIN_EDGE_MM }),
      ];
    case 't_shape': {
      const { depthMm, widthMm, stemDepthMm, stemWidthMm, stemOffsetMm } = shape;
      return [
        createDimension('depthMm', depthMm, { max: MAX_EDGE_MM - stemDepthMm }),
        createDimension('widthMm', widthMm, { min: stemOffsetMm + stemWidthMm + MIN_EDGE_MM }),
        createDimension('stemDepthMm', stemDepthMm, { max: MAX_EDGE_MM - depthMm }),
        createDimension('stemWidthMm', stemWidthMm, { max: widthMm - stemOffsetMm - MIN_EDGE_MM }),
        createDimension('stemOffsetMm', stemOffsetMm, { max: widthMm - stemWidthMm - MIN_EDGE_MM }),
      ];
    }
    case 'u_shape':
      return [
        createDimension('depthMm', shape.depthMm, { max: MAX_EDGE_MM - shape.armDepthMm }),
        createDimension('widthMm', shape.widthMm, { min: 2 * shape.armWidthMm + MIN_EDGE_MM }),
        createDimension('armDepthMm', shape.armDepthMm, { max: MAX_EDGE_MM - shape.depthMm }),
        createDimension('armWidthMm', shape.armWidthMm, { max: (shape.widthMm - MIN_EDGE_MM) / 2 }),
      ];
    case 'chamfer': {
      const { depthMm, widthMm, chamferLegMm } = shape;
      const cornerCount = shape.corners === 'both' ? 2 : 1;
      const maxLegMm = Math.min(
        depthMm - MIN_EDGE_MM,
        (widthMm - MIN_EDGE_MM) / cornerCount,
        MAX_EDGE_MM / Math.SQRT2,
      );
      return [
        createDimension('depthMm', depthMm, { min: chamferLegMm + MIN_EDGE_MM }),
        createDimension('widthMm', widthMm, { min: cornerCount * chamferLegMm + MIN_EDGE_MM }),
        createDimension('chamferLegMm', chamferLegMm, { max: maxLegMm }),
      ];
    }
    case 'multi_level':
      return [
        createDimension('depthMm', shape.depthMm),
        createDimension('widthMm', shape.widthMm),
        ...getAttachedSectionDimensions(shape),
      ];
    case 'octagon':
    case 'gazebo':
      return [createDimension('acrossFlatsMm', shape.acrossFlatsMm, { min: MIN_ACROSS_FLATS_MM })];
    case 'wrap_around':
      return getWrapAroundDimensions(shape);
    case 'freehand':
      return [];
  }
}
