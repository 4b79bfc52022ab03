import type { MemberType, UnmarkedMember } from './member';
import type { Solid } from './solids';

/** A piece that is narrower than its stock by less than this differs only by rounding. */
const MIN_RIP_MM = 0.1;

/** What a piece is, and what it is cut from. */
export type MemberStock = Pick<
  UnmarkedMember,
  'type' | 'material' | 'size' | 'boardWidthMm' | 'ripWidthMm'
>;

export type MemberOwner = Pick<UnmarkedMember, 'sectionId' | 'stairId'>;

/** Collects the members of one assembly and numbers their ids. */
export interface MemberList {
  members: UnmarkedMember[];
  addMember: (stock: MemberStock, solid: Solid) => UnmarkedMember;
}

export function createMemberList(idPrefix: string, owner: MemberOwner): MemberList {
  const members: UnmarkedMember[] = [];
  function addMember(stock: MemberStock, solid: Solid): UnmarkedMember {
    // One literal rather than spreads: this runs for every board and baluster, without a JIT.
    const member: UnmarkedMember = {
      id: `${idPrefix}-${members.length + 1}`,
      sectionId: owner.sectionId,
      stairId: owner.stairId,
      type: stock.type,
      material: stock.material,
      size: stock.size,
      boardWidthMm: stock.boardWidthMm,
      ripWidthMm: stock.ripWidthMm,
      lengthMm: solid.lengthMm,
      cutAnglesDeg: solid.cutAnglesDeg,
      startMm: solid.startMm,
      endMm: solid.endMm,
      profile: solid.profile,
    };
    members.push(member);
    return member;
  }
  return { members, addMember };
}

export function getMemberIds(members: readonly UnmarkedMember[], type: MemberType): string[] {
  return members.filter((member) => member.type === type).map(({ id }) => id);
}

/** Undefined when the piece keeps the full width of its stock. */
export function getRipWidthMm(widthMm: number, stockWidthMm: number): number | undefined {
  return widthMm < stockWidthMm - MIN_RIP_MM ? widthMm : undefined;
}
