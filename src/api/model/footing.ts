import type { Point } from '../geometry/point';
import { getTotalLoadPsf } from '../irc/designLoad';
import { getMinFootingSize, type FootingSize, type FootingSizeQuery } from '../irc/footingSizes';
import { ACTUAL_SIZES, type PostSize } from '../lumber/sizes';
import { MM_PER_INCH, MM2_PER_SQUARE_FOOT } from '../units/conversion';
import { divideRoundingUp } from '../units/tolerance';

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
/** Augers and forms come in even sizes. */
const DIAMETER_STEP_MM = 2 * MM_PER_INCH;
const MIN_FOOTING_THICKNESS_MM = 8 * MM_PER_INCH;

const MIN_FOOTING_DEPTH_MM = 12 * MM_PER_INCH;

/** R507.3.2 and R507.3.3. */
export function getFootingDepthMm(frostDepthMm: number): number {
  return Math.max(frostDepthMm, MIN_FOOTING_DEPTH_MM);
}

/** Outside the table the check fails; the drawing and the quote then use the size that the soil needs. */
function estimateFootingSize(
  { tributaryAreaSqft, soilBearingPsf, designLoad }: FootingSizeQuery,
  postSize: PostSize,
): FootingSize {
  const areaMm2 =
    (tributaryAreaSqft * getTotalLoadPsf(designLoad) * MM2_PER_SQUARE_FOOT) / soilBearingPsf;
  const diameterMm = 2 * Math.sqrt(areaMm2 / Math.PI);
  return { diameterMm, thicknessMm: (diameterMm - ACTUAL_SIZES[postSize].depthMm) / 2 };
}

/** Table R507.3.1, rounded up to a size that can be dug and formed. */
export function chooseFootingSize(query: FootingSizeQuery, postSize: PostSize): FootingSize {
  const { diameterMm, thicknessMm } =
    getMinFootingSize(query) ?? estimateFootingSize(query, postSize);
  return {
    diameterMm: Math.max(
      PIER_DIAMETER_MM,
      divideRoundingUp(diameterMm, DIAMETER_STEP_MM) * DIAMETER_STEP_MM,
    ),
    thicknessMm: Math.max(
      MIN_FOOTING_THICKNESS_MM,
      divideRoundingUp(thicknessMm, MM_PER_INCH) * MM_PER_INCH,
    ),
  };
}
