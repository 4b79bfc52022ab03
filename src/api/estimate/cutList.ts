import { findMaxBy, groupBy } from '../collections';
import { MEMBER_TYPES, type Member } from '../model/member';
import type { StockProduct } from '../pricing/stockProduct';
import type { CutListGroup, CutListRow } from './estimate';

function getStockProduct({ id, material, size, boardWidthMm }: Member): StockProduct {
  if (size === 'handrail') return { kind: 'handrail', material: 'pt_pine', size };
  if (size === '5/4' || size === '2x') {
    if (boardWidthMm === undefined)
      throw new TypeError(`member ${id} of size ${size} has no boardWidthMm`);
    return { kind: 'decking', material, size, widthMm: boardWidthMm };
  }
  // Treated pine rails and a southern pine frame come from the same rack, so they share boards.
  return { kind: 'lumber', material: material === 'pt_pine' ? 'southern_pine' : material, size };
}

function createRow(members: readonly Member[]): CutListRow {
  // Pieces of one mark can differ by less than the display precision.
  const longest = findMaxBy(members, ({ lengthMm }) => lengthMm) ?? members[0];
  return {
    mark: longest.mark,
    memberType: longest.type,
    product: getStockProduct(longest),
    lengthMm: longest.lengthMm,
    cutAnglesDeg: longest.cutAnglesDeg,
    ripWidthMm: longest.ripWidthMm ?? null,
    memberIds: members.map(({ id }) => id),
  };
}

/** Marks of one member type share their letters, so this puts J2 before J10. */
function compareMarks({ mark: first }: CutListRow, { mark: second }: CutListRow): number {
  return first.length - second.length || (first < second ? -1 : 1);
}

/** One group per member type, in build order, and one row per part mark. */
export function buildCutList(members: readonly Member[]): CutListGroup[] {
  const rows = [...groupBy(members, ({ mark }) => mark).values()].map(createRow);
  const rowsByType = groupBy(rows, ({ memberType }) => memberType);
  return MEMBER_TYPES.flatMap((memberType) => {
    const typeRows = rowsByType.get(memberType);
    return typeRows ? [{ memberType, rows: typeRows.sort(compareMarks) }] : [];
  });
}
