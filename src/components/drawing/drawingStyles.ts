import { useWindowDimensions } from 'react-native';

import type { DrawingRole } from '../../api/drawing/drawing';
import { MAX_FONT_SCALE, type ColorToken } from '../common/theme';

/** Widths and dashes are in points, at any zoom. */
export interface ShapeStyle {
  fill?: ColorToken;
  stroke?: ColorToken;
  strokeWidth?: number;
  dashes?: readonly number[];
  opacity?: number;
}

export const ROLE_STYLES: Record<DrawingRole, ShapeStyle> = {
  house: { fill: 'surfaceMuted', stroke: 'outline', strokeWidth: 0.75 },
  ground: { stroke: 'text', strokeWidth: 1.5 },
  deck: { fill: 'accentSoft' },
  board: { stroke: 'accent', strokeWidth: 0.5, opacity: 0.35 },
  outline: { stroke: 'accent', strokeWidth: 1.5 },
  stair: { fill: 'accentSoft', stroke: 'accent', strokeWidth: 0.75 },
  concrete: { fill: 'surfaceMuted', stroke: 'outline', strokeWidth: 0.75 },
  guard: { fill: 'border', stroke: 'textSecondary', strokeWidth: 0.6 },
  guard_post: { fill: 'text' },
  footing: { fill: 'surfaceMuted', stroke: 'textSecondary', strokeWidth: 0.75, dashes: [3, 2] },
  post: { fill: 'textSecondary', stroke: 'text', strokeWidth: 0.75 },
  beam: { fill: 'accent', stroke: 'accent', strokeWidth: 0.75 },
  brace: { fill: 'surfaceMuted', stroke: 'textSecondary', strokeWidth: 0.6 },
  joist: { fill: 'accentSoft', stroke: 'accent', strokeWidth: 0.6 },
  blocking: { fill: 'accentSoft', stroke: 'accent', strokeWidth: 0.4 },
  rim: { fill: 'accentSoft', stroke: 'accent', strokeWidth: 0.75 },
  ledger: { fill: 'accent', stroke: 'accent', strokeWidth: 0.75 },
  splice: { stroke: 'text', strokeWidth: 1.5 },
  lateral_tie: { fill: 'primary' },
  hardware: { fill: 'primarySoft', stroke: 'primary', strokeWidth: 1 },
  datum: { fill: 'primary', stroke: 'primary', strokeWidth: 2 },
  symbol: { stroke: 'textSecondary', strokeWidth: 0.75 },
  failing: { fill: 'fail', stroke: 'fail', strokeWidth: 1.5 },
};

export const SELECTED_EDGE_STYLE: ShapeStyle = { stroke: 'primary', strokeWidth: 6 };

const FONT_SIZE = 11;

/** The size of a drawing's text in points, which follows the system's text size. */
export function useDrawingFontSize(): number {
  return FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
