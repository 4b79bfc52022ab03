import { groupBy } from '../../collections';
import { getLongestStockMm, type StockLengthsFt } from '../../lumber/stockLengths';
import { isGreaterThan } from '../../units/tolerance';
import type { UnmarkedMember } from '../member';
import type { Check } from './check';
import { createFinding } from './finding';

/** One warning for each section with pieces that cannot be jointed and exceed the longest stock. */
export function checkSpecialOrders(
  members: readonly UnmarkedMember[],
  stockLengthsFt: StockLengthsFt,
): Check[] {
  const longMembers = members.filter(({ lengthMm, material }) =>
    isGreaterThan(lengthMm, getLongestStockMm(stockLengthsFt, material)),
  );
  return [...groupBy(longMembers, ({ sectionId }) => sectionId)].map(([sectionId, group]) => ({
    ...createFinding('special_order', 'warn', 'warn', {
      values: { longestMm: Math.max(...group.map(({ lengthMm }) => lengthMm)) },
      memberIds: group.map(({ id }) => id),
    }),
    sectionId,
  }));
}
