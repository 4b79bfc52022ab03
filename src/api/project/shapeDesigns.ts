import { MM_PER_INCH as INCH } from '../units/conversion';
import { createDesign, type Design, type SectionTemplate } from './design';
import type { ShapeType, WrapVariant } from './shapeSchema';
import { createRectangleOutline } from './shapes/attachedOutlines';
import { DEFAULT_SHAPES, DEFAULT_WRAP_SHAPES } from './shapes/defaultShapes';

const SECTION_TEMPLATES: Record<
  Exclude<ShapeType, 'wrap_around'> | WrapVariant,
  SectionTemplate[]
> = {
  rectangle: [{}],
  l_shape: [{ hasInteriorBeams: true }],
  t_shape: [{ hasInteriorBeams: true }],
  u_shape: [{ hasInteriorBeams: true }],
  multi_level: [
    {
      elevationMm: 48 * INCH,
      stairs: [{ edgeId: 'front', offsetMm: 96 * INCH, widthMm: 48 * INCH }],
    },
    { elevationMm: 27 * INCH },
  ],
  octagon: [{}],
  chamfer: [{}],
  house_corner: [{}],
  pool: [{ hasInteriorBeams: true }],
  patio: [
    {
      elevationMm: 14 * INCH,
      hasInteriorBeams: true,
      structure: { beamSize: '2x8', beamStyle: 'flush' },
    },
  ],
  gazebo: [{ elevationMm: 21 * INCH, structure: { joistSize: '2x10', beamStyle: 'flush' } }],
  freehand: [{ hasInteriorBeams: true }],
};

/** What a new project of the shape gets. A freehand deck starts as the default rectangle. */
export function createShapeDesign(
  shapeType: ShapeType,
  wrapVariant: WrapVariant = 'house_corner',
): Design {
  switch (shapeType) {
    case 'wrap_around':
      return createDesign({
        shape: DEFAULT_WRAP_SHAPES[wrapVariant],
        sections: SECTION_TEMPLATES[wrapVariant],
      });
    case 'freehand':
      return createDesign({
        shape: { type: 'freehand', outline: createRectangleOutline(DEFAULT_SHAPES.rectangle) },
        sections: SECTION_TEMPLATES.freehand,
      });
    default:
      return createDesign({
        shape: DEFAULT_SHAPES[shapeType],
        sections: SECTION_TEMPLATES[shapeType],
      });
  }
}
