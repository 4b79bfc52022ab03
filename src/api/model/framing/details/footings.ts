import {
  chooseFootingSize,
  getFootingDepthMm,
  PIER_REVEAL_MM,
  POST_BASE_HEIGHT_MM,
  type Footing,
} from '../../footing';
import type { FrameSettings } from '../frameSettings';
import type { LoadedPost } from '../loads/distributeLoad';

/** All footings of a section are the size that its most heavily loaded post needs. */
export function createFootings(posts: readonly LoadedPost[], settings: FrameSettings): Footing[] {
  const { sectionId, structure, site } = settings;
  const areaSqft = Math.max(0, ...posts.map((post) => post.tributaryAreaSqft));
  const { diameterMm, thicknessMm } = chooseFootingSize(
    {
      tributaryAreaSqft: areaSqft,
      soilBearingPsf: site.soilBearingPsf,
      designLoad: structure.designLoad,
    },
    structure.postSize,
  );
  const pierTopMm = settings.hasPosts
    ? PIER_REVEAL_MM
    : settings.beamBottomMm - POST_BASE_HEIGHT_MM;
  // Where the site is dug out, frost reaches down from the new ground.
  const excavationMm = Math.max(0, PIER_REVEAL_MM - pierTopMm);
  return posts.map((post, index) => ({
    id: `${sectionId}/footing/${index}`,
    sectionId,
    centerMm: post.center,
    diameterMm: structure.footingDiameterMm ?? diameterMm,
    thicknessMm,
    depthMm: excavationMm + Math.max(getFootingDepthMm(site.frostDepthMm), thicknessMm),
    pierTopMm,
    loadLb: post.loadLb,
    postSize: structure.postSize,
  }));
}
