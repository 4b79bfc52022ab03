import { MM_PER_INCH } from '../units/conversion';
import { isGreaterThan } from '../units/tolerance';

/** R312.1.1. The drop is measured to the lowest surface within `DROP_REACH_MM` of the edge. */
export const MAX_UNGUARDED_DROP_MM = 30 * MM_PER_INCH;
export const DROP_REACH_MM = 36 * MM_PER_INCH;

/** R312.1.3. An opening must be smaller than the sphere. */
export const GUARD_SPHERE_MM = 4 * MM_PER_INCH;
export const STAIR_GUARD_SPHERE_MM = 4.375 * MM_PER_INCH;
export const STAIR_TRIANGLE_SPHERE_MM = 6 * MM_PER_INCH;

/** DCA 6, Figure 24. Posts are bolted to a 2x8 or deeper. */
export const MAX_GUARD_POST_SPACING_MM = 72 * MM_PER_INCH;
export const MIN_GUARD_RIM_DEPTH_MM = 7.25 * MM_PER_INCH;

export function isGuardRequired(dropMm: number): boolean {
  return isGreaterThan(dropMm, MAX_UNGUARDED_DROP_MM);
}
