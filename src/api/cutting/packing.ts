// The optimizer's internal terms. Every size and capacity includes one kerf, so pieces fit a board
// exactly when their sizes add up to at most its capacity.
import { sumBy } from '../collections';

export interface Stock {
  capacity: number;
  cost: number;
}

export interface Demand {
  size: number;
  count: number;
}

export interface Board {
  stock: Stock;
  /** Descending. */
  sizes: number[];
}

/** The marginal cost of one more piece of each size: the dual values of the relaxation. */
export type ValueBySize = Record<number, number>;

/** `stocks` ascend in capacity and in cost, so the first that fits is the cheapest. */
export function findCheapestStock(stocks: readonly Stock[], totalSize: number): Stock {
  for (const stock of stocks) if (stock.capacity >= totalSize) return stock;
  throw new RangeError(`totalSize ${totalSize} exceeds the capacity of every stock`);
}

export function createBoard(stocks: readonly Stock[], sizes: number[]): Board {
  const totalSize = sumBy(sizes, (size) => size);
  return { stock: findCheapestStock(stocks, totalSize), sizes };
}

/** What a board costs beyond the value of its pieces. The plan with the least loss is the cheapest. */
export function getBoardLoss({ stock, sizes }: Board, valueBySize: ValueBySize): number {
  let loss = stock.cost;
  for (let index = 0; index < sizes.length; index++) loss -= valueBySize[sizes[index]];
  return loss;
}

export function getTotalCost(boards: readonly Board[]): number {
  return sumBy(boards, (board) => board.stock.cost);
}

export function compareDescending(first: number, second: number): number {
  return second - first;
}

/** Equal for boards that are cut the same way. */
export function getPatternKey({ sizes }: Board): string {
  return sizes.join();
}

const RELATIVE_COST_TOLERANCE = 1e-7;

/** Cost differences below this are floating-point error. */
export function getCostTolerance(stocks: readonly Stock[]): number {
  return stocks[stocks.length - 1].cost * RELATIVE_COST_TOLERANCE;
}
