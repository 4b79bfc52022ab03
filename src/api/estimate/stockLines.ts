import { findMaxBy, groupBy, sumBy } from '../collections';
import { getItemId } from '../pricing/itemPrices';
import type { StockItem } from '../pricing/stockProduct';
import { MM_PER_FOOT } from '../units/conversion';
import { isAtLeast } from '../units/tolerance';
import type { BillLine, CutListRow, StockPlan } from './estimate';

const DECKING_SPARE_PERCENT = 4;
const JOISTS_PER_SPARE = 20;

/** Spares are of the shortest purchased length that can replace any of their pieces. */
function getSpares(
  { product, patterns }: StockPlan,
  rows: readonly CutListRow[],
): { lengthFt: number; count: number } | null {
  const isDecking = product.kind === 'decking';
  const coveredRows = rows.filter(({ memberType }) => isDecking || memberType === 'joist');
  const longestRow = findMaxBy(coveredRows, ({ lengthMm }) => lengthMm);
  if (!longestRow) return null;

  const purchasedLengthsFt = [...new Set(patterns.map(({ stockLengthFt }) => stockLengthFt))];
  const lengthFt = Math.min(
    ...purchasedLengthsFt.filter((feet) => isAtLeast(feet * MM_PER_FOOT, longestRow.lengthMm)),
  );
  const totalFt = sumBy(patterns, ({ stockLengthFt, boardCount }) => stockLengthFt * boardCount);
  const count = isDecking
    ? (totalFt * DECKING_SPARE_PERCENT) / (100 * lengthFt)
    : sumBy(coveredRows, ({ memberIds }) => memberIds.length) / JOISTS_PER_SPARE;
  return { lengthFt, count: Math.ceil(count) };
}

/** One line per purchased length of the plan, shortest first. `rows` are the plan's pieces. */
export function createStockLines(plan: StockPlan, rows: readonly CutListRow[]): BillLine[] {
  const spares = getSpares(plan, rows);
  // A 1x8 is a riser board, which is bought to match the decking.
  const category =
    plan.product.kind === 'decking' || plan.product.size === '1x8' ? 'decking' : 'lumber';
  return [...groupBy(plan.patterns, ({ stockLengthFt }) => stockLengthFt)]
    .sort(([firstFt], [secondFt]) => firstFt - secondFt)
    .map(([lengthFt, patterns]) => {
      const item: StockItem = { kind: 'stock', product: plan.product, lengthFt };
      const requiredQuantity = sumBy(patterns, ({ boardCount }) => boardCount);
      return {
        id: getItemId(item),
        category,
        item,
        requiredQuantity,
        measure: 'count',
        purchaseQuantity: requiredQuantity + (spares?.lengthFt === lengthFt ? spares.count : 0),
        pack: 'piece',
        isSpecialOrder: patterns[0].isSpecialOrder,
      };
    });
}
