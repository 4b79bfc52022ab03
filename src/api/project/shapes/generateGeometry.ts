import type { OutlineVertex } from '../../geometry/outline';
import type { SectionGeometry } from '../sectionSchema';
import type { ParametricShape } from '../shapeSchema';
import {
  createChamferOutline,
  createLOutline,
  createRectangleOutline,
  createTOutline,
  createUOutline,
} from './attachedOutlines';
import { createMultiLevelOutlines } from './multiLevelOutlines';
import { createRegularOutline } from './regularOutline';
import { createWrapAroundGeometry } from './wrapAroundOutline';

function createGeometry(outline: OutlineVertex[]): SectionGeometry {
  return { outline, holes: [] };
}

/** The outline and holes of each section. An edge keeps its id whatever the parameters are. */
export function generateGeometry(shape: ParametricShape): SectionGeometry[] {
  switch (shape.type) {
    case 'rectangle':
      return [createGeometry(createRectangleOutline(shape))];
    case 'l_shape':
      return [createGeometry(createLOutline(shape))];
    case 't_shape':
      return [createGeometry(createTOutline(shape))];
    case 'u_shape':
      return [createGeometry(createUOutline(shape))];
    case 'chamfer':
      return [createGeometry(createChamferOutline(shape))];
    case 'octagon':
      return [createGeometry(createRegularOutline(8, shape.acrossFlatsMm, shape.isOnHouse))];
    case 'gazebo':
      return [createGeometry(createRegularOutline(shape.sideCount, shape.acrossFlatsMm, false))];
    case 'wrap_around':
      return [createWrapAroundGeometry(shape)];
    case 'multi_level':
      return createMultiLevelOutlines(shape).map(createGeometry);
  }
}
