import type { Point } from '../geometry/point';
import type { PostSize } from '../lumber/sizes';
import { MM_PER_INCH } from '../units/conversion';

/** A round concrete base with a pier on it. */
export interface Footing {
  id: string;
  sectionId: string;
  centerMm: Point;
  diameterMm: number;
  thicknessMm: number;
  /** From grade to the underside of the base. */
  depthMm: number;
  /** Above grade: `PIER_REVEAL_MM` under a post, and just under the beam where there is none. */
  pierTopMm: number;
  /** The unfactored reaction. */
  loadLb: number;
  /** The size of its post base. On a low deck the beam sits in the base and there is no post. */
  postSize: PostSize;
}

export const PIER_DIAMETER_MM = 12 * MM_PER_INCH;
export const PIER_REVEAL_MM = 2 * MM_PER_INCH;
export const POST_BASE_HEIGHT_MM = MM_PER_INCH;
/** The height of a post's lower end above grade. */
export const POST_BOTTOM_MM = PIER_REVEAL_MM + POST_BASE_HEIGHT_MM;
export const MIN_FOOTING_THICKNESS_MM = 8 * MM_PER_INCH;

const MIN_FOOTING_DEPTH_MM = 12 * MM_PER_INCH;

/** R507.3.2 and R507.3.3. */
export function getFootingDepthMm(frostDepthMm: number): number {
  return Math.max(frostDepthMm, MIN_FOOTING_DEPTH_MM);
}
