import { createLocalAxes } from '../../../geometry/localAxes';
import { ACTUAL_SIZES } from '../../../lumber/sizes';
import { POST_BOTTOM_MM } from '../../footing';
import type { UnmarkedMember } from '../../member';
import { createMemberList, type MemberStock } from '../../memberList';
import { createPlumbSolid } from '../../solids';
import type { FrameSettings } from '../frameSettings';
import type { Post } from '../posts/placePosts';

/** One member per post in the same order, or none on a deck too low for posts. */
export function createPostMembers(
  posts: readonly Post[],
  settings: FrameSettings,
): UnmarkedMember[] {
  if (!settings.hasPosts) return [];
  const { sectionId, structure, beamBottomMm } = settings;
  const { thicknessMm, depthMm } = ACTUAL_SIZES[structure.postSize];
  const bounds = {
    minX: -thicknessMm / 2,
    minY: -depthMm / 2,
    maxX: thicknessMm / 2,
    maxY: depthMm / 2,
  };
  const heightsMm = { min: POST_BOTTOM_MM, max: beamBottomMm };
  const stock: MemberStock = {
    type: 'post',
    material: structure.species,
    size: structure.postSize,
  };
  const list = createMemberList(`${sectionId}-post`, { sectionId });
  return posts.map(({ center, direction }) =>
    list.addMember(stock, createPlumbSolid(createLocalAxes(center, direction), bounds, heightsMm)),
  );
}
