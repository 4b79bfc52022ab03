import { findMinBy } from '../../collections';
import { getLocalPoint } from '../../geometry/localAxes';
import {
  GUARD_SPHERE_MM,
  isGuardRequired,
  MAX_GUARD_POST_SPACING_MM,
  MAX_UNGUARDED_DROP_MM,
  MIN_GUARD_RIM_DEPTH_MM,
} from '../../irc/guardLimits';
import { isLessThan } from '../../units/tolerance';
import { checkLimit, createFinding, type Finding } from '../checks/finding';
import type { UnmarkedMember } from '../member';
import { getMemberIds } from '../memberList';
import type { GuardedEdge } from './guardedEdges';
import type { GuardBay } from './guardRun';
import type { RunLayout } from './layOutUprights';

/** Empty when no edge and no stair side has a drop over 30 in. */
export function checkGuardRequired(
  edges: readonly GuardedEdge[],
  stairSideDropsMm: readonly number[],
): Finding[] {
  const unguardedEdges = edges.filter((edge) => edge.isGuardMissing);
  const isMissing = unguardedEdges.length > 0;
  const dropMm = isMissing
    ? Math.max(...unguardedEdges.map((edge) => edge.dropMm))
    : Math.max(...edges.map((edge) => edge.dropMm), ...stairSideDropsMm);
  if (!isGuardRequired(dropMm)) return [];
  const details = { codeSection: 'R312.1.1', values: { dropMm, limitMm: MAX_UNGUARDED_DROP_MM } };
  return isMissing
    ? [createFinding('guard_required', 'fail', 'missing', details)]
    : [createFinding('guard_required', 'pass', 'provided', details)];
}

/** Empty unless the sphere passes under a higher section's rim, above a drop that needs a guard. */
export function checkGapUnderSection(
  edges: readonly GuardedEdge[],
  elevationMm: number,
): Finding[] {
  const gapMm = Math.max(...edges.map((edge) => edge.gapUnderSectionMm));
  if (!isGuardRequired(elevationMm) || isLessThan(gapMm, GUARD_SPHERE_MM)) return [];
  const details = {
    codeSection: 'R312.1.3',
    isEstimate: true,
    values: { gapMm, dropMm: elevationMm },
  };
  return [createFinding('guard_level_gap', 'warn', 'open', details)];
}

/** A gap equal to the sphere lets it pass, so it fails. Empty when there are no bays. */
export function checkBalusterGap(
  bays: readonly GuardBay[],
  sphereMm: number,
  members: readonly UnmarkedMember[],
): Finding[] {
  if (bays.length === 0) return [];
  const gapMm = Math.max(...bays.map((bay) => bay.gapMm));
  const isClosed = isLessThan(gapMm, sphereMm);
  return [
    createFinding('guard_opening', isClosed ? 'pass' : 'fail', isClosed ? 'within' : 'beyond', {
      codeSection: 'R312.1.3',
      comparison: { actualMm: gapMm, allowableMm: sphereMm, bound: 'maximum' },
      memberIds: isClosed ? [] : getMemberIds(members, 'baluster'),
    }),
  ];
}

function getMaxPostSpacingMm({ line, uprights }: RunLayout): number {
  const xs = uprights
    .filter(({ type }) => type === 'guard_post')
    .map(({ center }) => getLocalPoint(line.axes, center).x);
  return Math.max(0, ...xs.slice(1).map((x, index) => x - xs[index]));
}

/** The framing that the posts are bolted to, and their spacing. Empty when there are no runs. */
export function checkGuardPosts(
  runs: readonly RunLayout[],
  posts: readonly UnmarkedMember[],
): Finding[] {
  const framings = runs.map(({ line }) => line.framing);
  const shallowest = findMinBy(framings, ({ depthMm }) => depthMm);
  if (!shallowest) return [];
  const shallowMemberIds = framings
    .filter(({ depthMm }) => isLessThan(depthMm, MIN_GUARD_RIM_DEPTH_MM))
    .flatMap(({ memberIds }) => memberIds);
  const spacingMm = Math.max(...runs.map(getMaxPostSpacingMm));
  return [
    checkLimit(
      'guard_rim_depth',
      'DCA 6',
      { actualMm: shallowest.depthMm, allowableMm: MIN_GUARD_RIM_DEPTH_MM, bound: 'minimum' },
      { memberIds: [...new Set(shallowMemberIds)] },
    ),
    checkLimit(
      'guard_post_spacing',
      'DCA 6',
      { actualMm: spacingMm, allowableMm: MAX_GUARD_POST_SPACING_MM, bound: 'maximum' },
      { memberIds: posts.map(({ id }) => id) },
    ),
  ];
}
