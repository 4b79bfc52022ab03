import { sumBy } from '../../collections';
import type { MemberType } from '../../model/member';
import type { HardwareName } from '../../pricing/hardwareItems';
import { MM_PER_FOOT } from '../../units/conversion';
import { divideRoundingUp } from '../../units/tolerance';
import type { CutListGroup } from '../estimate';
import type { Requirement } from './requirement';

const HARDWARE_PER_MEMBER: { memberType: MemberType; name: HardwareName; count: number }[] = [
  { memberType: 'blocking', name: 'framing_nails', count: 4 },
  { memberType: 'brace', name: 'framing_lag', count: 2 },
  { memberType: 'stair_post', name: 'post_bolt', count: 2 },
  { memberType: 'stair_header', name: 'framing_lag', count: 4 },
  { memberType: 'stringer', name: 'stringer_connector', count: 1 },
  { memberType: 'stair_plate', name: 'plate_anchor', count: 2 },
  { memberType: 'guard_post', name: 'post_bolt', count: 2 },
  { memberType: 'guard_post', name: 'guard_tie', count: 1 },
  { memberType: 'rail', name: 'guard_screws', count: 4 },
  { memberType: 'baluster', name: 'guard_screws', count: 4 },
];

const TAPED_MEMBER_TYPES: MemberType[] = ['joist', 'beam', 'rim', 'blocking'];
const TAPE_SPARE_FRACTION = 0.1;
const CAP_SCREW_SPACING_MM = MM_PER_FOOT;

/** The hardware that follows from the pieces of one type alone. */
export function getMemberRequirements({ memberType, rows }: CutListGroup): Requirement[] {
  const pieceCount = sumBy(rows, ({ memberIds }) => memberIds.length);
  const totalLengthMm = sumBy(rows, ({ memberIds, lengthMm }) => memberIds.length * lengthMm);
  const requirements = HARDWARE_PER_MEMBER.filter((rule) => rule.memberType === memberType).map(
    ({ name, count }): Requirement => ({ name, quantity: count * pieceCount }),
  );
  if (TAPED_MEMBER_TYPES.includes(memberType)) {
    const quantity = totalLengthMm / MM_PER_FOOT;
    requirements.push({
      name: 'joist_tape',
      quantity,
      spareQuantity: quantity * TAPE_SPARE_FRACTION,
    });
  }
  if (memberType === 'rail_cap') {
    const quantity = divideRoundingUp(totalLengthMm, CAP_SCREW_SPACING_MM) + pieceCount;
    requirements.push({ name: 'guard_screws', quantity });
  }
  return requirements;
}
