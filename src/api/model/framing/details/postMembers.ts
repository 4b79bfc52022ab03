import { createPoint3, movePoint } from '../../../geometry/point';
import { ACTUAL_SIZES } from '../../../lumber/sizes';
import { MM_PER_INCH } from '../../../units/conversion';
import { isAtLeast } from '../../../units/tolerance';
import { POST_BOTTOM_MM } from '../../footing';
import { SQUARE_CUTS, type UnmarkedMember } from '../../member';
import { extrudeFootprint, getRectangularFootprint } from '../../profiles';
import type { FrameSettings } from '../frameSettings';
import type { Post } from '../posts/placePosts';

/** A shorter post would split; the beam then sits in a base on the pier. */
const MIN_POST_LENGTH_MM = 6 * MM_PER_INCH;

export function hasPosts({ beamBottomMm }: FrameSettings): boolean {
  return isAtLeast(beamBottomMm - POST_BOTTOM_MM, MIN_POST_LENGTH_MM);
}

/** One member per post in the same order, or none on a deck too low for posts. */
export function createPostMembers(
  posts: readonly Post[],
  settings: FrameSettings,
): UnmarkedMember[] {
  if (!hasPosts(settings)) return [];
  const { sectionId, structure, beamBottomMm } = settings;
  const { thicknessMm, depthMm } = ACTUAL_SIZES[structure.postSize];
  const lengthMm = beamBottomMm - POST_BOTTOM_MM;
  return posts.map(({ center, direction }, index) => {
    const planAxis = {
      start: movePoint(center, direction, -thicknessMm / 2),
      end: movePoint(center, direction, thicknessMm / 2),
    };
    return {
      id: `${sectionId}/post/${index}`,
      sectionId,
      type: 'post',
      material: structure.species,
      size: structure.postSize,
      lengthMm,
      cutAnglesDeg: SQUARE_CUTS,
      startMm: createPoint3(center, POST_BOTTOM_MM),
      endMm: createPoint3(center, beamBottomMm),
      profile: extrudeFootprint(
        getRectangularFootprint(planAxis, depthMm),
        POST_BOTTOM_MM,
        lengthMm,
      ),
    };
  });
}
