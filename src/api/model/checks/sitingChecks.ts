import { POST_BOTTOM_MM } from '../footing';
import type { SectionLayout } from '../framing/chooseLayout';
import type { FrameMembers } from '../framing/details/frameMembers';
import type { FrameSettings } from '../framing/frameSettings';
import { getDistanceToHouseMm, MIN_POST_TO_HOUSE_MM } from '../framing/posts/placePosts';
import { listMemberIds } from './checkSpans';
import { warnOfCrowdedPosts } from './crowdedPosts';
import { checkLimit, createFinding, type Finding } from './finding';

/** Warnings about how the frame stands on its site, none of which the code's tables cover. */
export function checkSiting(
  { posts, houseEdges }: SectionLayout,
  members: FrameMembers,
  settings: FrameSettings,
): Finding[] {
  const undersideMm = Math.min(
    settings.joistBottomMm,
    posts.length > 0 ? settings.beamBottomMm : Infinity,
  );
  const houseDistancesMm = posts.map(({ center }) => getDistanceToHouseMm(center, houseEdges));
  return [
    checkLimit(
      'ground_clearance',
      null,
      { actualMm: Math.max(0, undersideMm), allowableMm: POST_BOTTOM_MM, bound: 'minimum' },
      {
        values: { excavationMm: Math.max(0, POST_BOTTOM_MM - undersideMm) },
        memberIds: listMemberIds(members.beams),
      },
    ),
    ...warnOfCrowdedPosts('post_to_house', houseDistancesMm, MIN_POST_TO_HOUSE_MM, members.posts),
    ...(settings.hasCornerPosts
      ? [createFinding('roof_load', 'warn', 'warn', { codeSection: 'R507.1' })]
      : []),
  ];
}
