import { useWindowDimensions } from 'react-native';

import { clampToRange } from '../api/units/range';

const WINDOW_HEIGHT_SHARE = 0.36;
const HEIGHT_RANGE = { min: 220, max: 400 };

/** The height of a drawing above a form, which leaves the form's first controls in view. */
export function useDrawingHeight(): number {
  return Math.round(clampToRange(useWindowDimensions().height * WINDOW_HEIGHT_SHARE, HEIGHT_RANGE));
}
