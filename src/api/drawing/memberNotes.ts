// How plans, details and quotes name a section's members.
import type { DeckModel } from '../model/deckModel';
import type { Footing } from '../model/footing';
import type { FrameLayout } from '../model/framing/frame';
import type { Member, MemberType } from '../model/member';
import type { Section } from '../project/sectionSchema';
import { MM_PER_INCH } from '../units/conversion';
import { formatLength, formatShortLength } from '../units/formatLength';
import type { DrawingSource } from './drawing';

export function describeJoists({ project, t }: DrawingSource, { structure }: Section): string {
  return t('drawing.details.joists', {
    size: structure.joistSize,
    spacing: formatShortLength(structure.joistSpacingIn * MM_PER_INCH, project.units),
  });
}

export function describeBeam(
  { t }: DrawingSource,
  { structure }: Section,
  { beamStyle }: FrameLayout,
): string {
  return t(`drawing.details.beams.${beamStyle}`, {
    size: structure.beamSize,
    plyCount: structure.beamPlyCount,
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
  return t('drawing.details.footing', { count, diameter, thickness, depth });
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

export function describePosts({ project, model, t }: DrawingSource, section: Section): string {
  const post = listSectionMembers(model, section, 'post').at(0);
  if (!post) return t('drawing.details.noPosts');
  const brace = listSectionMembers(model, section, 'brace').at(0);
  const posts = t('drawing.details.posts', {
    size: post.size,
    length: formatLength(post.lengthMm, project.units),
  });
  return brace ? t('drawing.details.bracedPosts', { posts, size: brace.size }) : posts;
}
