import { groupBy, sumBy } from '../collections';
import { improveBoards } from './improveBoards';
import { getPatternKey, type Demand, type Stock } from './packing';
import { solveRelaxation } from './relaxation';
import { roundRelaxation } from './roundRelaxation';
import { searchBoards } from './searchBoards';
import { createTimeSlicer } from './timeSlice';

/** Shared by all the linear programs of one problem. */
const PIVOT_BUDGET = 4000;

/** Lengths are integers in any one unit. */
export interface CuttingProblem {
  /** Lost between two pieces, so a cut equal to the stock length fits. */
  kerf: number;
  stockOptions: readonly { length: number; priceCents: number }[];
  requiredCuts: readonly { length: number; count: number }[];
}

export interface CuttingPattern {
  stockLength: number;
  /** Longest first. */
  cutLengths: number[];
  boardCount: number;
}

export interface CuttingPlan {
  /** Longest stock first. */
  patterns: CuttingPattern[];
}

function assertInteger(name: string, value: number, min: number, max = Infinity): void {
  if (!Number.isInteger(value) || value < min || value > max)
    throw new RangeError(`${name} ${value} is not an integer from ${min} to ${max}`);
}

function validateProblem({ kerf, stockOptions, requiredCuts }: CuttingProblem): void {
  assertInteger('kerf', kerf, 0);
  for (const { length, priceCents } of stockOptions) {
    assertInteger('stockOptions length', length, 1);
    assertInteger('stockOptions priceCents', priceCents, 0);
  }
  const maxLength = Math.max(0, ...stockOptions.map(({ length }) => length));
  for (const { length, count } of requiredCuts) {
    assertInteger('requiredCuts length', length, 1, maxLength);
    assertInteger('requiredCuts count', count, 0);
  }
}

/** Ascending in capacity, without the lengths that a longer and cheaper one makes useless. */
function createStocks({ kerf, stockOptions }: CuttingProblem): Stock[] {
  const maxLength = Math.max(...stockOptions.map(({ length }) => length));
  const stocks = stockOptions.map(({ length, priceCents }) => ({
    capacity: length + kerf,
    // A board priced at zero costs a fraction of a cent, so that it is still not wasted.
    cost: priceCents > 0 ? priceCents : length / (maxLength + 1),
  }));
  return stocks
    .filter(
      ({ capacity, cost }) =>
        !stocks.some((other) => other.capacity >= capacity && other.cost < cost),
    )
    .sort((first, second) => first.capacity - second.capacity);
}

/** One per distinct size, descending. */
function createDemands({ kerf, requiredCuts }: CuttingProblem): Demand[] {
  return [...groupBy(requiredCuts, ({ length }) => length)]
    .map(([length, cuts]) => ({ size: length + kerf, count: sumBy(cuts, ({ count }) => count) }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.size - first.size);
}

/**
 * Chooses the boards to buy and how to cut them, at the lowest total price that it can find. Work
 * is budgeted in iterations, so every device gets the same plan. Rejects when `signal` aborts.
 */
export async function optimizeCuts(
  problem: CuttingProblem,
  signal?: AbortSignal,
): Promise<CuttingPlan> {
  const yieldIfDue = createTimeSlicer(signal);
  validateProblem(problem);
  const stocks = createStocks(problem);
  const demands = createDemands(problem);
  await yieldIfDue();
  if (demands.length === 0) return { patterns: [] };

  const relaxation = await solveRelaxation(stocks, demands, PIVOT_BUDGET, yieldIfDue);
  const roundedBoards = await roundRelaxation(stocks, demands, relaxation, yieldIfDue);
  const improvedBoards = await improveBoards(stocks, roundedBoards, relaxation, yieldIfDue);
  const boards = await searchBoards(stocks, demands, improvedBoards, relaxation, yieldIfDue);

  const patterns = [...groupBy(boards, getPatternKey).values()].map((group) => ({
    stockLength: group[0].stock.capacity - problem.kerf,
    cutLengths: group[0].sizes.map((size) => size - problem.kerf),
    boardCount: group.length,
  }));
  patterns.sort(
    (first, second) =>
      second.stockLength - first.stockLength || second.cutLengths[0] - first.cutLengths[0],
  );
  return { patterns };
}
