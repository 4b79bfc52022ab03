import { getDistance } from '../../geometry/point';
import { MM_PER_INCH } from '../../units/conversion';
import { isLessThan } from '../../units/tolerance';
import type { Footing } from '../footing';
import type { Frame } from '../framing/frame';
import type { UnmarkedMember } from '../member';
import { getMemberIds } from '../memberList';
import type { Check } from './check';
import { assignFindings, createFinding, type Finding } from './finding';

/** Closer than this, two footing holes run together. */
const MIN_POST_SPACING_MM = 24 * MM_PER_INCH;

/** Each post's distance to its nearest neighbor, if that is under the minimum; otherwise the minimum. */
function listPostSpacingsMm(footings: readonly Footing[]): number[] {
  const entries = footings.map(({ centerMm }) => ({
    center: centerMm,
    spacingMm: MIN_POST_SPACING_MM,
  }));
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

/** Nothing when every post, in the order of `members`, is at least `minDistanceMm` away. */
export function warnOfCrowdedPosts(
  code: 'post_spacing' | 'post_to_house',
  distancesMm: readonly number[],
  minDistanceMm: number,
  members: readonly UnmarkedMember[],
): Finding[] {
  const actualMm = Math.min(...distancesMm);
  if (!isLessThan(actualMm, minDistanceMm)) return [];
  const memberIds = getMemberIds(members, 'post').filter((_, index) =>
    isLessThan(distancesMm[index], minDistanceMm),
  );
  return [
    createFinding(code, 'warn', 'warn', {
      comparison: { actualMm, allowableMm: minDistanceMm, bound: 'minimum' },
      memberIds,
    }),
  ];
}

/** Across all frames, because two levels can each have a post at the edge that they share. */
export function checkPostSpacing(frames: readonly Frame[]): Check[] {
  const spacingsMm = listPostSpacingsMm(frames.flatMap(({ footings }) => footings));
  let endIndex = 0;
  return frames.flatMap(({ layout, members, footings }) => {
    endIndex += footings.length;
    const frameSpacingsMm = spacingsMm.slice(endIndex - footings.length, endIndex);
    const findings = warnOfCrowdedPosts(
      'post_spacing',
      frameSpacingsMm,
      MIN_POST_SPACING_MM,
      members,
    );
    return assignFindings(findings, { sectionId: layout.sectionId });
  });
}
