import type { ProjectEdit } from '../applyEdit';
import { createShapeDesign } from '../shapeDesigns';
import {
  CHAMFER_CORNERS,
  GAZEBO_SIDE_COUNTS,
  POOL_SIDE_COUNTS,
  SECTION_SIDES,
  SIDES,
  WRAP_VARIANTS,
  type Shape,
  type ShapeOfType,
  type WrapVariant,
} from '../shapeSchema';
import { replaceDesign } from './shapeEdits';

const PLACEMENTS = ['freestanding', 'on_house'] as const;

export type ShapeChoiceKey = 'side' | 'corners' | 'variant' | 'sideCount' | 'placement';

export type ShapeChoiceValue =
  | (typeof CHAMFER_CORNERS | typeof SECTION_SIDES | typeof PLACEMENTS)[number]
  | WrapVariant
  | number;

/** One parameter of a shape that is picked from a list, with the edit that selects each option. */
export interface ShapeChoice {
  key: ShapeChoiceKey;
  sectionIndex: number;
  value: ShapeChoiceValue;
  options: { value: ShapeChoiceValue; edit: ProjectEdit }[];
}

function createChoice<Value extends ShapeChoiceValue>(
  key: ShapeChoiceKey,
  value: Value,
  values: readonly Value[],
  createEdit = (option: Value): ProjectEdit =>
    (draft) =>
      Object.assign(draft.shape, { [key]: option }),
): ShapeChoice {
  return {
    key,
    sectionIndex: 0,
    value,
    options: values.map((option) => ({ value: option, edit: createEdit(option) })),
  };
}

function createPlacementChoice(shape: ShapeOfType<'octagon'>): ShapeChoice {
  return createChoice(
    'placement',
    shape.isOnHouse ? 'on_house' : 'freestanding',
    PLACEMENTS,
    (placement) => (draft) => {
      const isOnHouse = placement === 'on_house';
      Object.assign(draft.shape, { isOnHouse });
      draft.sections[0].structure.attachment = isOnHouse ? 'ledger' : 'freestanding';
    },
  );
}

function createSectionSideChoices(shape: ShapeOfType<'multi_level'>): ShapeChoice[] {
  return shape.attachedSections.map((section, index) => ({
    ...createChoice('side', section.side, SECTION_SIDES, (side) => (draft) => {
      if (draft.shape.type === 'multi_level')
        Object.assign(draft.shape.attachedSections[index], { side, offsetMm: 0 });
    }),
    sectionIndex: index + 1,
  }));
}

export function getShapeChoices(shape: Shape): ShapeChoice[] {
  switch (shape.type) {
    case 'l_shape':
      return [createChoice('side', shape.side, SIDES)];
    case 'chamfer':
      return [createChoice('corners', shape.corners, CHAMFER_CORNERS)];
    case 'gazebo':
      return [createChoice('sideCount', shape.sideCount, GAZEBO_SIDE_COUNTS)];
    case 'octagon':
      return [createPlacementChoice(shape)];
    case 'multi_level':
      return createSectionSideChoices(shape);
    case 'wrap_around':
      return [
        // The variants share no dimensions, so picking one starts from its defaults.
        createChoice('variant', shape.variant, WRAP_VARIANTS, (variant) =>
          replaceDesign(createShapeDesign('wrap_around', variant)),
        ),
        shape.variant === 'pool'
          ? createChoice('sideCount', shape.sideCount, POOL_SIDE_COUNTS)
          : createChoice('side', shape.side, SIDES),
      ];
    default:
      return [];
  }
}
