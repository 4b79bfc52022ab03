import { groupBy } from '../collections';
import { MM_PER_SIXTEENTH } from '../units/conversion';
import { divideRoundingDown } from '../units/tolerance';
import type { Member, MemberType, UnmarkedMember } from './member';

/** The same in both languages, so that a crew can use documents in either. */
const MARK_PREFIXES: Record<MemberType, string> = {
  ledger: 'L',
  post: 'P',
  beam: 'B',
  brace: 'KB',
  joist: 'J',
  rim: 'R',
  blocking: 'BL',
  board: 'D',
  border: 'DB',
  stair_post: 'SP',
  stair_header: 'SH',
  stringer: 'S',
  stair_plate: 'SB',
  riser: 'SR',
  tread: 'T',
  guard_post: 'GP',
  rail: 'GR',
  rail_cap: 'GC',
  baluster: 'GB',
  handrail: 'H',
};

function countSixteenths(lengthMm: number): number {
  return divideRoundingDown(lengthMm + MM_PER_SIXTEENTH / 2, MM_PER_SIXTEENTH);
}

/** Equal for pieces that are cut the same way, to the sixteenth and the half degree. */
function getPartKey({
  material,
  size,
  boardWidthMm = 0,
  ripWidthMm = 0,
  lengthMm,
  cutAnglesDeg,
}: UnmarkedMember): string {
  const smallerHalfDegrees = Math.round(2 * Math.min(cutAnglesDeg[0], cutAnglesDeg[1]));
  const largerHalfDegrees = Math.round(2 * Math.max(cutAnglesDeg[0], cutAnglesDeg[1]));
  return `${material} ${size} ${boardWidthMm} ${countSixteenths(ripWidthMm)} ${countSixteenths(lengthMm)} ${smallerHalfDegrees} ${largerHalfDegrees}`;
}

/**
 * Numbers the distinct parts of each member type, longest first. The result is grouped by part.
 * Members are marked in place, because copying each one is slow without a JIT.
 */
export function assignPartMarks(members: readonly UnmarkedMember[]): Member[] {
  return [...groupBy(members, ({ type }) => type)].flatMap(([type, typeMembers]) =>
    [...groupBy(typeMembers, getPartKey).values()]
      .sort((first, second) => second[0].lengthMm - first[0].lengthMm)
      .flatMap((partMembers, index) => {
        const marking = { mark: `${MARK_PREFIXES[type]}${index + 1}` };
        return partMembers.map((member) => Object.assign(member, marking));
      }),
  );
}
