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
  l_shape: [{ hasInteriorBeams: true, stairs: [{ edgeId: 'front', widthMm: 48 * INCH }] }],
  t_shape: [{ hasInteriorBeams: true, stairs: [{ edgeId: 'stem_front', widthMm: 48 * INCH }] }],
  u_shape: [{ hasInteriorBeams: true, stairs: [{ edgeId: 'front', widthMm: 48 * INCH }] }],
  multi_level: [
    {
      elevationMm: 48 * INCH,
      stairs: [{ edgeId: 'front', offsetMm: 96 * INCH, widthMm: 48 * INCH }],
    },
    { elevationMm: 27 * INCH, stairs: [{ edgeId: 'front' }] },
  ],
  octagon: [{ decking: { hasBorder: true }, stairs: [{ edgeId: 'front' }] }],
  chamfer: [{ stairs: [{ edgeId: 'front' }] }],
  house_corner: [{ stairs: [{ edgeId: 'side_end' }] }],
  // At 30 in no guard is required, so the edge of the pool stays open.
  pool: [
    {
      elevationMm: 30 * INCH,
      hasInteriorBeams: true,
      decking: { gapMm: (3 / 16) * INCH },
      stairs: [{ edgeId: 'back', widthMm: 48 * INCH }],
    },
  ],
  patio: [
    {
      elevationMm: 14 * INCH,
      hasInteriorBeams: true,
      structure: { beamSize: '2x8', beamStyle: 'flush' },
      stairs: [{ edgeId: 'leg_side', widthMm: 60 * INCH }],
    },
  ],
  gazebo: [
    {
      elevationMm: 21 * INCH,
      structure: { joistSize: '2x10', beamStyle: 'flush' },
      decking: { boardMaterial: 'cedar', hasBorder: true },
      stairs: [{ edgeId: 'front' }],
    },
  ],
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
