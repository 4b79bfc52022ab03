import { findMaxBy } from '../../collections';
import { getMinFootingSize } from '../../irc/footingSizes';
import { getAllowablePostHeightMm } from '../../irc/postHeights';
import { MM2_PER_SQUARE_FOOT } from '../../units/conversion';
import { isAtLeast, isAtMost } from '../../units/tolerance';
import type { Footing } from '../footing';
import type { FrameSettings } from '../framing/frameSettings';
import type { LoadedPost } from '../framing/loads/distributeLoad';
import type { UnmarkedMember } from '../member';
import { checkLimit, createFinding, type Finding } from './finding';

/** The three lists are in the same order; `postMembers` is empty on a deck too low for posts. */
export interface Foundation {
  posts: readonly LoadedPost[];
  postMembers: readonly UnmarkedMember[];
  footings: readonly Footing[];
}

function listFaultyPostIds(
  { posts, postMembers }: Foundation,
  isAdequate: (post: LoadedPost) => boolean,
): string[] {
  return postMembers.filter((_, index) => !isAdequate(posts[index])).map(({ id }) => id);
}

function checkPostHeight(
  heaviestPost: LoadedPost,
  foundation: Foundation,
  { structure, beamBottomMm }: FrameSettings,
): Finding {
  const { species, postSize, designLoad } = structure;
  const findAllowableMm = ({ tributaryAreaSqft }: LoadedPost): number | null =>
    getAllowablePostHeightMm({ species, size: postSize, tributaryAreaSqft, designLoad });
  const actualMm = beamBottomMm - foundation.footings[0].pierTopMm;
  const details = {
    codeSection: 'R507.4',
    isEstimate: designLoad.kind === 'custom',
    memberIds: listFaultyPostIds(foundation, (post) =>
      isAtMost(actualMm, findAllowableMm(post) ?? 0),
    ),
  };
  const allowableMm = findAllowableMm(heaviestPost);
  if (allowableMm === null) return createFinding('post_height', 'fail', 'outsideTable', details);
  return checkLimit(
    'post_height',
    details.codeSection,
    { actualMm, allowableMm, bound: 'maximum' },
    details,
  );
}

function checkFootingSize(
  heaviestPost: LoadedPost,
  foundation: Foundation,
  settings: FrameSettings,
): Finding {
  const { soilBearingPsf } = settings.site;
  const { designLoad } = settings.structure;
  const findRequiredMm = ({ tributaryAreaSqft }: LoadedPost): number | undefined =>
    getMinFootingSize({ tributaryAreaSqft, soilBearingPsf, designLoad })?.diameterMm;
  const actualMm = foundation.footings[0].diameterMm;
  const bearingAreaSqft = (Math.PI * (actualMm / 2) ** 2) / MM2_PER_SQUARE_FOOT;
  const details = {
    codeSection: 'R507.3.1',
    isEstimate: designLoad.kind === 'custom',
    values: {
      loadLb: heaviestPost.loadLb,
      capacityLb: bearingAreaSqft * soilBearingPsf,
      soilBearingPsf,
    },
    memberIds: listFaultyPostIds(foundation, (post) =>
      isAtLeast(actualMm, findRequiredMm(post) ?? Infinity),
    ),
  };
  const allowableMm = findRequiredMm(heaviestPost);
  if (allowableMm === undefined)
    return createFinding('footing_size', 'fail', 'outsideTable', details);
  return checkLimit(
    'footing_size',
    details.codeSection,
    { actualMm, allowableMm, bound: 'minimum' },
    details,
  );
}

export function checkFoundation(foundation: Foundation, settings: FrameSettings): Finding[] {
  const heaviestPost = findMaxBy(foundation.posts, ({ tributaryAreaSqft }) => tributaryAreaSqft);
  if (!heaviestPost) return [];
  const postFindings =
    foundation.postMembers.length > 0 ? [checkPostHeight(heaviestPost, foundation, settings)] : [];
  return [...postFindings, checkFootingSize(heaviestPost, foundation, settings)];
}
