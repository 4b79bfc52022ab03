import { packFirstFit } from './firstFit';
import {
  createBoard,
  getBoardLoss,
  getCostTolerance,
  type Board,
  type Demand,
  type Stock,
} from './packing';
import { solveRelaxation, type Relaxation } from './relaxation';
import type { YieldIfDue } from './timeSlice';

const COUNT_TOLERANCE = 1e-6;
const MIN_FRACTION_TO_ROUND_UP = 0.3;

/** Takes the largest remaining piece for each slot, given as the index of the first size it fits. */
function takePieces(remaining: readonly Demand[], firstIndexes: readonly number[]): Demand[] {
  const pieces: Demand[] = [];
  for (let index of firstIndexes) {
    while (index < remaining.length && remaining[index].count === 0) index++;
    if (index === remaining.length) break;
    remaining[index].count--;
    pieces.push(remaining[index]);
  }
  return pieces;
}

/**
 * Cuts the whole boards of each pattern, then rounds each fraction up where the pieces that are
 * left still pay for the board. Always cuts at least one board.
 */
async function cutPatterns(
  stocks: readonly Stock[],
  remaining: readonly Demand[],
  { patterns, valueBySize }: Relaxation,
  yieldIfDue: YieldIfDue,
): Promise<Board[]> {
  const tolerance = getCostTolerance(stocks);
  const parts = patterns.map(({ slotSizes, boardCount }) => {
    const wholeCount = Math.floor(boardCount + COUNT_TOLERANCE);
    const firstIndexes = slotSizes.map((slotSize) =>
      remaining.findIndex(({ size }) => size <= slotSize),
    );
    return { firstIndexes, wholeCount, fraction: boardCount - wholeCount };
  });

  const boards: Board[] = [];
  for (const { firstIndexes, wholeCount } of parts) {
    for (let index = 0; index < wholeCount; index++) {
      const sizes = takePieces(remaining, firstIndexes).map(({ size }) => size);
      if (sizes.length > 0) boards.push(createBoard(stocks, sizes));
      await yieldIfDue();
    }
  }

  parts.sort((first, second) => second.fraction - first.fraction);
  for (const { firstIndexes, fraction } of parts) {
    if (boards.length > 0 && fraction < MIN_FRACTION_TO_ROUND_UP) break;
    const pieces = takePieces(remaining, firstIndexes);
    const board = createBoard(
      stocks,
      pieces.map(({ size }) => size),
    );
    const hasNoLoss = pieces.length > 0 && getBoardLoss(board, valueBySize) <= tolerance;
    if (boards.length === 0 || hasNoLoss) boards.push(board);
    else for (const piece of pieces) piece.count++;
  }
  return boards;
}

/**
 * Turns a fractional plan into whole boards. The pieces that a pass leaves get a relaxation of their
 * own while the pivot budget lasts, and first-fit decreasing after that.
 */
export async function roundRelaxation(
  stocks: readonly Stock[],
  demands: readonly Demand[],
  relaxation: Relaxation,
  yieldIfDue: YieldIfDue,
): Promise<Board[]> {
  const remaining = demands.map((demand) => ({ ...demand }));
  const boards = await cutPatterns(stocks, remaining, relaxation, yieldIfDue);
  const residual = remaining.filter(({ count }) => count > 0);
  if (residual.length === 0) return boards;
  const residualRelaxation = await solveRelaxation(
    stocks,
    residual,
    relaxation.remainingPivotCount,
    yieldIfDue,
  );
  const residualBoards =
    residualRelaxation.remainingPivotCount > 0
      ? await roundRelaxation(stocks, residual, residualRelaxation, yieldIfDue)
      : await packFirstFit(stocks, residual, yieldIfDue);
  return boards.concat(residualBoards);
}
