import { findMinBy, sumBy } from '../collections';
import type { Board, Demand, Stock } from './packing';
import type { YieldIfDue } from './timeSlice';

/** The largest piece and then each that still fits, but for the sizes that `shouldSkip` declines. */
export function fillBoard(
  stock: Stock,
  availableSizes: readonly number[],
  shouldSkip: () => boolean,
): Board {
  const minSize = availableSizes[availableSizes.length - 1];
  const sizes = [availableSizes[0]];
  let space = stock.capacity - availableSizes[0];
  for (let index = 1; space >= minSize && index < availableSizes.length; index++) {
    const size = availableSizes[index];
    if (size > space) continue;
    if (size > minSize && shouldSkip()) {
      index = availableSizes.lastIndexOf(size);
    } else {
      sizes.push(size);
      space -= size;
    }
  }
  return { stock, sizes };
}

export function removePieces(availableSizes: number[], board: Board): void {
  for (const size of board.sizes) availableSizes.splice(availableSizes.indexOf(size), 1);
}

/** First-fit decreasing, each time on the stock that costs the least per unit of used length. */
export async function packFirstFit(
  stocks: readonly Stock[],
  demands: readonly Demand[],
  yieldIfDue: YieldIfDue,
): Promise<Board[]> {
  const availableSizes = demands.flatMap(({ size, count }) => Array<number>(count).fill(size));
  const boards: Board[] = [];
  while (availableSizes.length > 0) {
    const candidates = stocks
      .filter(({ capacity }) => capacity >= availableSizes[0])
      .map((stock) => fillBoard(stock, availableSizes, () => false));
    const board =
      findMinBy(candidates, ({ stock, sizes }) => stock.cost / sumBy(sizes, (size) => size)) ??
      candidates[0];
    removePieces(availableSizes, board);
    boards.push(board);
    await yieldIfDue();
  }
  return boards;
}
