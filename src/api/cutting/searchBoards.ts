import { sumBy } from '../collections';
import {
  createBoard,
  getBoardLoss,
  getCostTolerance,
  getTotalCost,
  type Board,
  type Demand,
  type Stock,
} from './packing';
import type { Relaxation } from './relaxation';
import type { YieldIfDue } from './timeSlice';

/** A larger order is out of reach of the search, and one board is a small share of its cost. */
const MAX_BOARD_COUNT = 16;
/** A step is one partial pattern. */
const MAX_STEP_COUNT = 600_000;
/** Many short pieces have too many patterns to list between two yields, which ends the search. */
const MAX_STEPS_PER_BOARD = 20_000;

interface Search {
  stocks: readonly Stock[];
  /** The three lists are in the order of the demands. */
  sizes: number[];
  values: number[];
  remainingCounts: number[];
  remainingStepCount: number;
}

interface Pattern {
  /** One demand index per piece. */
  indexes: number[];
  loss: number;
}

/** Each way to cut the largest remaining piece that loses under `maxLoss` and has no room for another. */
function listPatterns(search: Search, firstIndex: number, maxLoss: number): Pattern[] {
  const { sizes, values, remainingCounts } = search;
  const maxUnitValues = Array<number>(sizes.length + 1).fill(0);
  for (let index = sizes.length - 1; index >= firstIndex; index--) {
    const unitValue = remainingCounts[index] > 0 ? values[index] / sizes[index] : 0;
    maxUnitValues[index] = Math.max(unitValue, maxUnitValues[index + 1]);
  }
  const patterns: Pattern[] = [];
  const indexes: number[] = [];
  let stepCount = 0;

  function addPiece(pieceIndex: number, previousSpace: number, previousLoss: number): void {
    const space = previousSpace - sizes[pieceIndex];
    const loss = previousLoss - values[pieceIndex];
    if (++stepCount > MAX_STEPS_PER_BOARD || loss - space * maxUnitValues[pieceIndex] >= maxLoss)
      return;
    indexes.push(pieceIndex);
    remainingCounts[pieceIndex]--;
    let isFull = true;
    for (let index = sizes.length - 1; index >= firstIndex && sizes[index] <= space; index--) {
      if (remainingCounts[index] === 0) continue;
      isFull = false;
      if (index < pieceIndex) break;
      addPiece(index, space, loss);
    }
    if (isFull && loss < maxLoss) patterns.push({ indexes: [...indexes], loss });
    remainingCounts[pieceIndex]++;
    indexes.pop();
  }

  for (const { capacity, cost } of search.stocks) {
    if (capacity >= sizes[firstIndex]) addPiece(firstIndex, capacity, cost);
  }
  search.remainingStepCount -= stepCount > MAX_STEPS_PER_BOARD ? Infinity : stepCount;
  return patterns.sort((first, second) => first.loss - second.loss);
}

/**
 * Branch and bound on a small order, where the cheapest plan can differ from a good one in most of
 * its boards. Returns `initialBoards` unless it finds a cheaper plan within the step budget.
 */
export async function searchBoards(
  stocks: readonly Stock[],
  demands: readonly Demand[],
  initialBoards: readonly Board[],
  { valueBySize, lowerBound }: Relaxation,
  yieldIfDue: YieldIfDue,
): Promise<readonly Board[]> {
  const tolerance = getCostTolerance(stocks);
  const isOptimal = (boards: readonly Board[]): boolean =>
    getTotalCost(boards) <= lowerBound + tolerance;
  if (initialBoards.length > MAX_BOARD_COUNT || isOptimal(initialBoards)) return initialBoards;

  const sizes = demands.map(({ size }) => size);
  const remainingCounts = demands.map(({ count }) => count);
  const values = sizes.map((size) => valueBySize[size]);
  const search = { stocks, sizes, values, remainingCounts, remainingStepCount: MAX_STEP_COUNT };
  const lossByRemainder = new Map<string, number>();
  let bestBoards = initialBoards;
  let bestLoss = sumBy(initialBoards, (board) => getBoardLoss(board, valueBySize));

  async function extendPlan(plan: readonly Pattern[], loss: number): Promise<void> {
    const firstIndex = remainingCounts.findIndex((count) => count > 0);
    if (firstIndex < 0) {
      bestBoards = plan.map(({ indexes }) =>
        createBoard(
          stocks,
          indexes.map((index) => sizes[index]),
        ),
      );
      bestLoss = isOptimal(bestBoards) ? -Infinity : loss;
      return;
    }
    await yieldIfDue();
    for (const pattern of listPatterns(search, firstIndex, bestLoss - loss - tolerance)) {
      const totalLoss = loss + pattern.loss;
      if (totalLoss >= bestLoss - tolerance || search.remainingStepCount <= 0) return;
      for (const index of pattern.indexes) remainingCounts[index]--;
      const remainderKey = remainingCounts.join();
      search.remainingStepCount -= sizes.length;
      if (totalLoss < (lossByRemainder.get(remainderKey) ?? Infinity) - tolerance) {
        lossByRemainder.set(remainderKey, totalLoss);
        await extendPlan([...plan, pattern], totalLoss);
      }
      for (const index of pattern.indexes) remainingCounts[index]++;
    }
  }

  await extendPlan([], 0);
  return bestBoards;
}
