import { ACTUAL_SIZES } from '../../lumber/sizes';
import type { GuardMode, Section } from '../../project/sectionSchema';
import { MM_PER_INCH } from '../../units/conversion';
import type { MemberStock } from '../memberList';

const GUARD_SIZES = { guard_post: '4x4', rail: '2x4', rail_cap: '2x6', baluster: '2x2' } as const;

export const POST_WIDTH_MM = ACTUAL_SIZES[GUARD_SIZES.guard_post].thicknessMm;
export const BALUSTER_WIDTH_MM = ACTUAL_SIZES[GUARD_SIZES.baluster].thicknessMm;
/** Rails stand on edge, centered on the posts, with the balusters on their outer face. */
export const RAIL_THICKNESS_MM = ACTUAL_SIZES[GUARD_SIZES.rail].thicknessMm;
export const RAIL_DEPTH_MM = ACTUAL_SIZES[GUARD_SIZES.rail].depthMm;
/** The cap lies flat on the posts. */
export const CAP_THICKNESS_MM = ACTUAL_SIZES[GUARD_SIZES.rail_cap].thicknessMm;
export const CAP_WIDTH_MM = ACTUAL_SIZES[GUARD_SIZES.rail_cap].depthMm;
/** Posts that are closer than this have no rails between them. */
export const MIN_BAY_OPENING_MM = 1.5 * MM_PER_INCH;

export function getGuardStock(section: Section, type: keyof typeof GUARD_SIZES): MemberStock {
  return { type, material: section.structure.species, size: GUARD_SIZES[type] };
}

export function getGuardHeightMm(section: Section): number {
  return section.guard.heightIn * MM_PER_INCH;
}

/** The tops of a level guard's posts, rails and balusters above grade. */
export function getCapUndersideMm(section: Section): number {
  return section.elevationMm + getGuardHeightMm(section) - CAP_THICKNESS_MM;
}

export function getGuardMode(section: Section, edgeId: string): GuardMode {
  return section.guard.modeByEdgeId[edgeId] ?? 'automatic';
}
