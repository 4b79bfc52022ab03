import { getDistance } from '../../geometry/point';
import { MM_PER_INCH } from '../../units/conversion';
import { isLessThan } from '../../units/tolerance';
import { POST_BOTTOM_MM } from '../footing';
import type { SectionLayout } from '../framing/chooseLayout';
import type { FrameMembers } from '../framing/details/frameMembers';
import type { FrameSettings } from '../framing/frameSettings';
import { getDistanceToHouseMm, MIN_POST_TO_HOUSE_MM, type Post } from '../framing/posts/placePosts';
import { listMemberIds } from './checkSpans';
import { checkLimit, createFinding, type Finding } from './finding';

/** Closer than this, two footing holes run together. */
const MIN_POST_SPACING_MM = 24 * MM_PER_INCH;

/** Each post's distance to its nearest neighbor, if that is under the minimum; otherwise the minimum. */
function listPostSpacingsMm(posts: readonly Post[]): number[] {
  const entries = posts.map(({ center }) => ({ center, spacingMm: MIN_POST_SPACING_MM }));
  const entriesByX = [...entries].sort((first, second) => first.center.x - second.center.x);
  for (const [index, entry] of entriesByX.entries()) {
    for (let otherIndex = index + 1; otherIndex < entriesByX.length; otherIndex++) {
      const other = entriesByX[otherIndex];
      if (other.center.x - entry.center.x > MIN_POST_SPACING_MM) break;
      const distanceMm = getDistance(entry.center, other.center);
      entry.spacingMm = Math.min(entry.spacingMm, distanceMm);
      other.spacingMm = Math.min(other.spacingMm, distanceMm);
    }
  }
  return entries.map(({ spacingMm }) => spacingMm);
}

/** Nothing when every post, in the order of `members.posts`, is at least `minDistanceMm` away. */
function warnOfCrowdedPosts(
  code: 'post_spacing' | 'post_to_house',
  distancesMm: readonly number[],
  minDistanceMm: number,
  members: FrameMembers,
): Finding[] {
  const actualMm = Math.min(...distancesMm);
  if (!isLessThan(actualMm, minDistanceMm)) return [];
  const memberIds = members.posts
    .filter((_, index) => isLessThan(distancesMm[index], minDistanceMm))
    .map(({ id }) => id);
  return [
    createFinding(code, 'warn', 'warn', {
      comparison: { actualMm, allowableMm: minDistanceMm, bound: 'minimum' },
      memberIds,
    }),
  ];
}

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
    ...warnOfCrowdedPosts('post_spacing', listPostSpacingsMm(posts), MIN_POST_SPACING_MM, members),
    ...warnOfCrowdedPosts('post_to_house', houseDistancesMm, MIN_POST_TO_HOUSE_MM, members),
    ...(settings.hasCornerPosts
      ? [createFinding('roof_load', 'warn', 'warn', { codeSection: 'R507.1' })]
      : []),
  ];
}
