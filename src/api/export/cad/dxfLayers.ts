import type { DrawingRole } from '../../drawing/drawing';

/** AutoCAD Color Index values. */
const COLORS = {
  red: 1,
  green: 3,
  cyan: 4,
  blue: 5,
  magenta: 6,
  foreground: 7,
  gray: 8,
  orange: 30,
  brown: 34,
};

export interface DxfLayerDefinition {
  name: string;
  color: number;
}

/** Null for a role that only fills what another role outlines. */
export const LAYER_BY_ROLE: Record<DrawingRole, DxfLayerDefinition | null> = {
  house: { name: 'HOUSE', color: COLORS.gray },
  ground: { name: 'GRADE', color: COLORS.green },
  deck: null,
  board: { name: 'DECKING', color: COLORS.brown },
  outline: { name: 'OUTLINE', color: COLORS.foreground },
  stair: { name: 'STAIRS', color: COLORS.brown },
  concrete: { name: 'CONCRETE', color: COLORS.gray },
  guard: { name: 'GUARDS', color: COLORS.cyan },
  guard_post: { name: 'GUARD-POSTS', color: COLORS.cyan },
  footing: { name: 'FOOTINGS', color: COLORS.gray },
  post: { name: 'POSTS', color: COLORS.magenta },
  beam: { name: 'BEAMS', color: COLORS.blue },
  brace: { name: 'BRACES', color: COLORS.gray },
  joist: { name: 'JOISTS', color: COLORS.orange },
  blocking: { name: 'BLOCKING', color: COLORS.brown },
  rim: { name: 'RIMS', color: COLORS.orange },
  ledger: { name: 'LEDGER', color: COLORS.blue },
  splice: { name: 'SPLICES', color: COLORS.foreground },
  lateral_tie: { name: 'LATERAL-TIES', color: COLORS.green },
  hardware: { name: 'HARDWARE', color: COLORS.green },
  datum: { name: 'DATUM', color: COLORS.green },
  symbol: { name: 'SYMBOLS', color: COLORS.gray },
  failing: { name: 'FAILED-CHECKS', color: COLORS.red },
};
export const DIMENSION_LAYER: DxfLayerDefinition = { name: 'DIMENSIONS', color: COLORS.foreground };
export const TEXT_LAYER: DxfLayerDefinition = { name: 'TEXT', color: COLORS.foreground };
