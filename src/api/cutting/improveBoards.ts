import { groupBy, sumBy } from '../collections';
import { fillBoard, removePieces } from './firstFit';
import {
  compareDescending,
  createBoard,
  getBoardLoss,
  getCostTolerance,
  getPatternKey,
  getTotalCost,
  type Board,
  type Stock,
  type ValueBySize,
} from './packing';
import { createRandom } from './random';
import type { Relaxation } from './relaxation';
import type { YieldIfDue } from './timeSlice';

const SEED = 20_211;
/** A step is the repacking of one board or one piece. */
const MAX_STEP_COUNT = 60_000;
const STEPS_PER_CUT = 800;
const MIN_REMOVED_COUNT = 2;
const MAX_REMOVED_COUNT = 8;
const TOURNAMENT_SIZE = 4;
const SKIP_PROBABILITY = 0.15;
/** The random part of a choice between boards, as a multiple of the loss that is still allowed. */
const NOISE_FACTOR = 2;

interface Search {
  stocks: readonly Stock[];
  valueBySize: ValueBySize;
  getRandom: () => number;
}

/** The first two are each the most wasteful of a few; the others are taken at random. */
function removeBoards({ valueBySize, getRandom }: Search, boards: Board[]): Board[] {
  const extraCount = Math.floor(getRandom() * (MAX_REMOVED_COUNT - MIN_REMOVED_COUNT + 1));
  const removedCount = Math.min(boards.length, MIN_REMOVED_COUNT + extraCount);
  const removedBoards: Board[] = [];
  while (removedBoards.length < removedCount) {
    const drawCount = removedBoards.length < MIN_REMOVED_COUNT ? TOURNAMENT_SIZE : 1;
    let worstIndex = 0;
    let maxLoss = -Infinity;
    for (let drawIndex = 0; drawIndex < drawCount; drawIndex++) {
      const index = Math.floor(getRandom() * boards.length);
      const loss = getBoardLoss(boards[index], valueBySize);
      if (loss > maxLoss) {
        worstIndex = index;
        maxLoss = loss;
      }
    }
    removedBoards.push(boards.splice(worstIndex, 1)[0]);
  }
  return removedBoards;
}

/** Fills one board of each stock length and favors the least wasteful. */
function chooseBoard(
  search: Search,
  availableSizes: readonly number[],
  allowedLoss: number,
): Board | null {
  const shouldSkip = (): boolean => search.getRandom() < SKIP_PROBABILITY;
  let chosenBoard: Board | null = null;
  let minScore = Infinity;
  for (const stock of search.stocks) {
    if (stock.capacity < availableSizes[0]) continue;
    const board = fillBoard(stock, availableSizes, shouldSkip);
    const loss = getBoardLoss(board, search.valueBySize);
    if (loss > allowedLoss) continue;
    const score = loss + NOISE_FACTOR * allowedLoss * search.getRandom();
    if (score < minScore) {
      chosenBoard = board;
      minScore = score;
    }
  }
  return chosenBoard && createBoard(search.stocks, chosenBoard.sizes);
}

/** Another packing of the same pieces that costs no more, or else `boards` itself. */
function repackBoards(search: Search, boards: Board[]): Board[] {
  const { stocks, valueBySize } = search;
  const availableSizes = boards.flatMap(({ sizes }) => sizes).sort(compareDescending);
  let allowedLoss =
    sumBy(boards, (board) => getBoardLoss(board, valueBySize)) + getCostTolerance(stocks);
  const repackedBoards: Board[] = [];
  while (availableSizes.length > 0) {
    const board = chooseBoard(search, availableSizes, allowedLoss);
    if (!board) return boards;
    allowedLoss -= getBoardLoss(board, valueBySize);
    removePieces(availableSizes, board);
    repackedBoards.push(board);
  }
  return repackedBoards;
}

/** Ruin and recreate: repacks a few boards at a time, until the bound or the budget is reached. */
export async function improveBoards(
  stocks: readonly Stock[],
  initialBoards: readonly Board[],
  { valueBySize, lowerBound }: Relaxation,
  yieldIfDue: YieldIfDue,
): Promise<readonly Board[]> {
  const search: Search = { stocks, valueBySize, getRandom: createRandom(SEED) };
  const tolerance = getCostTolerance(stocks);
  // Further copies of a pattern would only hide the few wasteful boards among them.
  const groups = [...groupBy(initialBoards, getPatternKey).values()];
  const fixedBoards = groups.flatMap((group) => group.slice(MAX_REMOVED_COUNT));
  const boards = groups.flatMap((group) => group.slice(0, MAX_REMOVED_COUNT));
  const cutCount = sumBy(boards, ({ sizes }) => new Set(sizes).size);
  let stepBudget = Math.min(MAX_STEP_COUNT, STEPS_PER_CUT * cutCount);

  // Moves at equal cost multiply the patterns, so those after the last saving are discarded.
  let bestBoards = [...boards];
  let excessCost = getTotalCost(initialBoards) - lowerBound;
  while (stepBudget > 0 && excessCost > tolerance) {
    await yieldIfDue();
    const removedBoards = removeBoards(search, boards);
    const repackedBoards = repackBoards(search, removedBoards);
    boards.push(...repackedBoards);
    stepBudget -= sumBy(removedBoards, ({ sizes }) => 1 + sizes.length);
    const saving = getTotalCost(removedBoards) - getTotalCost(repackedBoards);
    if (saving > tolerance) {
      bestBoards = [...boards];
      excessCost -= saving;
    }
  }
  return fixedBoards.concat(bestBoards);
}
