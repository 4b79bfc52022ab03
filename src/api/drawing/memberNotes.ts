// How plans, details and quotes name a section's members.
import { findMinBy } from '../collections';
import { getDistance } from '../geometry/point';
import type { DeckModel } from '../model/deckModel';
import { PIER_DIAMETER_MM, type Footing } from '../model/footing';
import type { FrameLayout } from '../model/framing/frame';
import type { Member, MemberType } from '../model/member';
import type { Section } from '../project/sectionSchema';
import { MM_PER_INCH } from '../units/conversion';
import { formatLength, formatShortLength } from '../units/formatLength';
import { isAtLeast } from '../units/tolerance';
import type { DrawingSource } from './drawing';
import { listMarkedFootings } from './siteLayout';

export function describeJoists({ project, t }: DrawingSource, { structure }: Section): string {
  return t('documents.details.joists', {
    size: structure.joistSize,
    spacing: formatShortLength(structure.joistSpacingIn * MM_PER_INCH, project.units),
  });
}

export function describeBeam(
  { t }: DrawingSource,
  { structure }: Section,
  { beamStyle }: FrameLayout,
): string {
  return t(`documents.details.beams.${beamStyle}`, {
    size: structure.beamSize,
    count: structure.beamPlyCount,
  });
}

export function describeFooting(
  { project, t }: DrawingSource,
  { diameterMm, thicknessMm, depthMm }: Footing,
  count = 1,
): string {
  const [diameter, thickness, depth] = [diameterMm, thicknessMm, depthMm].map((lengthMm) =>
    formatShortLength(lengthMm, project.units),
  );
  return t('documents.details.footing', { count, diameter, thickness, depth });
}

export function describePier({ project, t }: DrawingSource, { pierTopMm }: Footing): string {
  return t(`documents.details.pier.${isAtLeast(pierTopMm, 0) ? 'aboveGrade' : 'belowGrade'}`, {
    diameter: formatShortLength(PIER_DIAMETER_MM, project.units),
    height: formatShortLength(Math.abs(pierTopMm), project.units),
  });
}

/** The section's own members of one type, without those of its stairs. */
export function listSectionMembers(
  { members }: DeckModel,
  { id }: Section,
  memberType: MemberType,
): Member[] {
  return members.filter(
    ({ type, sectionId, stairId }) =>
      type === memberType && sectionId === id && stairId === undefined,
  );
}

/** On a plan, a brace under a beam is hidden, so its post is named by its footing. */
function listBracedFootingMarks(model: DeckModel, braces: readonly Member[]): string[] {
  const footings = listMarkedFootings(model);
  const bracedFootings = new Set(
    braces.map(({ startMm }) =>
      findMinBy(footings, ({ centerMm }) => getDistance(centerMm, startMm)),
    ),
  );
  return footings.filter((footing) => bracedFootings.has(footing)).map(({ mark }) => mark);
}

export function describePosts({ project, model, t }: DrawingSource, section: Section): string {
  const post = listSectionMembers(model, section, 'post').at(0);
  if (!post) return t('documents.details.noPosts');
  const braces = listSectionMembers(model, section, 'brace');
  const posts = t('documents.details.posts', {
    size: post.size,
    length: formatLength(post.lengthMm, project.units),
  });
  if (braces.length === 0) return posts;
  return t('documents.details.bracedPosts', {
    posts,
    size: braces[0].size,
    footingMarks: listBracedFootingMarks(model, braces).join(', '),
  });
}
