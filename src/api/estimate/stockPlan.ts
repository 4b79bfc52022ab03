import { groupBy, sumBy } from '../collections';
import type { CuttingPattern } from '../cutting/optimizeCuts';
import { createTimeSlicer } from '../cutting/timeSlice';
import { getLongestStockMm, getStockLengthsFt } from '../lumber/stockLengths';
import { getUnitPriceCents } from '../pricing/itemPrices';
import type { PriceList } from '../pricing/priceList';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_SIXTEENTH } from '../units/conversion';
import { divideRoundingUp, isAtMost } from '../units/tolerance';
import { getCuttingPlan } from './cuttingPlanCache';
import type { CutListRow, Slot, StockPattern, StockPlan } from './estimate';

export const KERF_MM = MM_PER_INCH / 8;

const SIXTEENTHS_PER_FOOT = 192;
/** Mills saw lumber in even feet. */
const SPECIAL_ORDER_STEP = 2 * SIXTEENTHS_PER_FOOT;

interface Cut {
  slot: Slot;
  /** In sixteenths of an inch, the optimizer's unit. */
  length: number;
  count: number;
}

/** Rounds up, so that an exact fit survives and a real piece never exceeds its slot. */
function convertToSixteenths(lengthMm: number): number {
  return divideRoundingUp(lengthMm, MM_PER_SIXTEENTH);
}

function createCut(row: CutListRow, fullTrimMm: number, longestStockMm: number): Cut {
  // The allowance alone never makes a special order of a piece that fits the longest stock.
  const trimMm = isAtMost(row.lengthMm, longestStockMm)
    ? Math.max(0, Math.min(fullTrimMm, longestStockMm - row.lengthMm))
    : fullTrimMm;
  const slot = { mark: row.mark, lengthMm: row.lengthMm + trimMm, trimMm };
  return { slot, length: convertToSixteenths(slot.lengthMm), count: row.memberIds.length };
}

function createPattern(stockLength: number, slots: Slot[], boardCount: number): StockPattern {
  const stockLengthFt = stockLength / SIXTEENTHS_PER_FOOT;
  const usedMm = sumBy(slots, ({ lengthMm }) => lengthMm + KERF_MM);
  const offcutMm = Math.max(0, stockLengthFt * MM_PER_FOOT - usedMm);
  return { stockLengthFt, boardCount, slots, offcutMm, isSpecialOrder: false };
}

function createSpecialOrder({ slot, length, count }: Cut): StockPattern {
  const stockLength = Math.ceil(length / SPECIAL_ORDER_STEP) * SPECIAL_ORDER_STEP;
  return { ...createPattern(stockLength, [slot], count), isSpecialOrder: true };
}

/**
 * Takes the next marks from `queuesByLength`, for as many of `maxBoardCount` boards as they last.
 * The optimizer knows only lengths, and several marks can have the same one.
 */
function takeMarks(
  queuesByLength: ReadonlyMap<number, Cut[]>,
  { stockLength, cutLengths }: CuttingPattern,
  maxBoardCount: number,
): StockPattern {
  const boardCuts = cutLengths.map((length) => {
    const cut = queuesByLength.get(length)?.find(({ count }) => count > 0);
    if (!cut) throw new RangeError(`the plan has a surplus cut of length ${length}`);
    cut.count--;
    return cut;
  });
  const usesByCut = [...groupBy(boardCuts, (cut) => cut)];
  const repeatCount = Math.min(
    maxBoardCount - 1,
    ...usesByCut.map(([cut, uses]) => Math.floor(cut.count / uses.length)),
  );
  for (const cut of boardCuts) cut.count -= repeatCount;
  const slots = boardCuts.map(({ slot }) => slot);
  return createPattern(stockLength, slots, 1 + repeatCount);
}

/** The boards to buy for `rows`, which must all be of one product. */
export async function buildStockPlan(
  rows: readonly CutListRow[],
  trimByMark: ReadonlyMap<string, number>,
  priceList: PriceList,
  signal?: AbortSignal,
): Promise<StockPlan> {
  const { product } = rows[0];
  const longestStockMm = getLongestStockMm(priceList.stockLengthsFt, product.material);
  const cuts = rows.map((row) => createCut(row, trimByMark.get(row.mark) ?? 0, longestStockMm));
  const maxLength = convertToSixteenths(longestStockMm);
  const regularCuts = cuts.filter(({ length }) => length <= maxLength);
  const requiredCuts = regularCuts.map(({ length, count }) => ({ length, count }));
  const stockOptions = getStockLengthsFt(priceList.stockLengthsFt, product.material).map(
    (lengthFt) => ({
      length: lengthFt * SIXTEENTHS_PER_FOOT,
      priceCents: getUnitPriceCents(priceList, { kind: 'stock', product, lengthFt }),
    }),
  );
  const kerf = convertToSixteenths(KERF_MM);
  const plan = await getCuttingPlan({ kerf, stockOptions, requiredCuts }, signal);

  const yieldIfDue = createTimeSlicer(signal);
  const patterns = cuts.filter(({ length }) => length > maxLength).map(createSpecialOrder);
  const queuesByLength = groupBy(regularCuts, ({ length }) => length);
  for (const cuttingPattern of plan.patterns) {
    let remainingCount = cuttingPattern.boardCount;
    while (remainingCount > 0) {
      const pattern = takeMarks(queuesByLength, cuttingPattern, remainingCount);
      patterns.push(pattern);
      remainingCount -= pattern.boardCount;
    }
    await yieldIfDue();
  }
  return { product, patterns };
}
