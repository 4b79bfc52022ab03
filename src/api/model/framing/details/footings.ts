import { getMinFootingSize, type FootingSize } from '../../../irc/footingSizes';
import { getTotalLoadPsf } from '../../../irc/designLoad';
import { MM2_PER_SQUARE_FOOT, MM_PER_INCH } from '../../../units/conversion';
import { divideRoundingUp } from '../../../units/tolerance';
import {
  getFootingDepthMm,
  MIN_FOOTING_THICKNESS_MM,
  PIER_DIAMETER_MM,
  PIER_REVEAL_MM,
  POST_BASE_HEIGHT_MM,
  type Footing,
} from '../../footing';
import type { FrameSettings } from '../frameSettings';
import type { LoadedPost } from '../loads/distributeLoad';
import { hasPosts } from './postMembers';

/** Augers and forms come in even sizes. */
const DIAMETER_STEP_MM = 2 * MM_PER_INCH;

/** Null outside Table R507.3.1. */
export function findRequiredFootingSize(
  tributaryAreaSqft: number,
  { site, structure }: FrameSettings,
): FootingSize | null {
  return getMinFootingSize({
    tributaryAreaSqft,
    soilBearingPsf: site.soilBearingPsf,
    designLoad: structure.designLoad,
  });
}

/** Outside the table the check fails; the drawing and the quote then use the size that the soil needs. */
function estimateFootingSize(
  tributaryAreaSqft: number,
  { site, structure, postWidthMm }: FrameSettings,
): FootingSize {
  const areaMm2 =
    (tributaryAreaSqft * getTotalLoadPsf(structure.designLoad) * MM2_PER_SQUARE_FOOT) /
    site.soilBearingPsf;
  const diameterMm = 2 * Math.sqrt(areaMm2 / Math.PI);
  return { diameterMm, thicknessMm: (diameterMm - postWidthMm) / 2 };
}

/** All footings of a section are the size that its most heavily loaded post needs. */
export function createFootings(posts: readonly LoadedPost[], settings: FrameSettings): Footing[] {
  const { sectionId, structure, site } = settings;
  const areaSqft = Math.max(0, ...posts.map((post) => post.tributaryAreaSqft));
  const required =
    findRequiredFootingSize(areaSqft, settings) ?? estimateFootingSize(areaSqft, settings);
  const automaticDiameterMm = Math.max(
    PIER_DIAMETER_MM,
    divideRoundingUp(required.diameterMm, DIAMETER_STEP_MM) * DIAMETER_STEP_MM,
  );
  const thicknessMm = Math.max(
    MIN_FOOTING_THICKNESS_MM,
    divideRoundingUp(required.thicknessMm, MM_PER_INCH) * MM_PER_INCH,
  );
  const pierTopMm = hasPosts(settings)
    ? PIER_REVEAL_MM
    : settings.beamBottomMm - POST_BASE_HEIGHT_MM;
  // Where the site is dug out, frost reaches down from the new ground.
  const excavationMm = Math.max(0, PIER_REVEAL_MM - pierTopMm);
  return posts.map((post, index) => ({
    id: `${sectionId}/footing/${index}`,
    sectionId,
    centerMm: post.center,
    diameterMm: structure.footingDiameterMm ?? automaticDiameterMm,
    thicknessMm,
    depthMm: excavationMm + Math.max(getFootingDepthMm(site.frostDepthMm), thicknessMm),
    pierTopMm,
    loadLb: post.loadLb,
    postSize: structure.postSize,
  }));
}
