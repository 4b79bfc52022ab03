import { sumBy } from '../collections';
import { solveKnapsack } from './knapsack';
import { getLengthLowerBound, getLowerBound } from './lowerBound';
import {
  compareDescending,
  findCheapestStock,
  getCostTolerance,
  type Demand,
  type Stock,
  type ValueBySize,
} from './packing';
import {
  createIdentityBasis,
  enterColumn,
  findEnteringColumn,
  type Basis,
  type Column,
} from './simplex';
import type { YieldIfDue } from './timeSlice';

/** The work grows with the cube of the row count. */
const MAX_ROW_COUNT = 80;
/** Solving the knapsack for this many rows takes about as long as one pivot. */
const KNAPSACK_ROWS_PER_PIVOT = 4;

/** The cheapest plan when fractions of a board can be bought. */
export interface Relaxation {
  /** Most used first. A slot holds any piece up to its size. */
  patterns: { slotSizes: number[]; boardCount: number }[];
  valueBySize: ValueBySize;
  /** No plan costs less. */
  lowerBound: number;
  /** Zero or less when the budget ran out before the optimum. */
  remainingPivotCount: number;
}

/** Rounds sizes up to a neighbor's, where that adds the least length, until few enough remain. */
function mergeSimilarSizes(demands: readonly Demand[]): readonly Demand[] {
  const excessCount = demands.length - MAX_ROW_COUNT;
  if (excessCount <= 0) return demands;
  const mergedIndexes = new Set(
    demands
      .slice(1)
      .map(({ size, count }, index) => ({
        index: index + 1,
        loss: (demands[index].size - size) * count,
      }))
      .sort((first, second) => first.loss - second.loss)
      .slice(0, Math.ceil(excessCount / 2))
      .map(({ index }) => index),
  );
  const rows: Demand[] = [];
  for (const [index, demand] of demands.entries()) {
    if (mergedIndexes.has(index)) {
      rows[rows.length - 1].count += demand.count;
      // The next size's loss was measured against this one, which no longer exists.
      mergedIndexes.delete(index + 1);
    } else rows.push({ ...demand });
  }
  return mergeSimilarSizes(rows);
}

/** Free columns that let a slot hold the next smaller size, or stay empty after the smallest. */
function createSubstitutionColumns(rowCount: number): Column[] {
  return Array.from({ length: rowCount }, (_, row) => ({
    cost: 0,
    suppliedRows: row + 1 < rowCount ? [row + 1] : [],
    consumedRow: row,
  }));
}

/** Gilmore and Gomory's column generation. `maxValues` is null unless the optimum is proven. */
async function generateColumns(
  stocks: readonly Stock[],
  rows: readonly Demand[],
  pivotBudget: number,
  yieldIfDue: YieldIfDue,
): Promise<{ basis: Basis; remainingPivotCount: number; maxValues: number[] | null }> {
  const tolerance = getCostTolerance(stocks);
  const sizes = rows.map(({ size }) => size);
  const substitutions = createSubstitutionColumns(rows.length);
  const basis = createIdentityBasis(
    sizes.map((size, row) => ({ cost: findCheapestStock(stocks, size).cost, suppliedRows: [row] })),
    rows.map(({ count }) => count),
  );
  let remainingPivotCount = pivotBudget;
  while (remainingPivotCount > 0) {
    const { patterns, maxValues } = await solveKnapsack(
      stocks,
      sizes,
      basis.duals,
      tolerance,
      yieldIfDue,
    );
    if (patterns.length === 0) return { basis, remainingPivotCount, maxValues };
    remainingPivotCount -= Math.ceil(rows.length / KNAPSACK_ROWS_PER_PIVOT);
    const candidates = [...substitutions, ...patterns];
    for (let pivotIndex = 0; pivotIndex < candidates.length; pivotIndex++) {
      const column = findEnteringColumn(basis, candidates, tolerance);
      if (!column) break;
      enterColumn(basis, column);
      remainingPivotCount--;
      await yieldIfDue();
    }
  }
  return { basis, remainingPivotCount, maxValues: null };
}

/** `demands` descend in size. */
export async function solveRelaxation(
  stocks: readonly Stock[],
  demands: readonly Demand[],
  pivotBudget: number,
  yieldIfDue: YieldIfDue,
): Promise<Relaxation> {
  const rows = mergeSimilarSizes(demands);
  const { basis, remainingPivotCount, maxValues } = await generateColumns(
    stocks,
    rows,
    pivotBudget,
    yieldIfDue,
  );

  const patterns = basis.columns.flatMap(({ suppliedRows, consumedRow }, index) => {
    const slotSizes = suppliedRows.map((row) => rows[row].size).sort(compareDescending);
    return consumedRow === undefined ? [{ slotSizes, boardCount: basis.amounts[index] }] : [];
  });
  patterns.sort((first, second) => second.boardCount - first.boardCount);

  const valueBySize: ValueBySize = {};
  let row = 0;
  for (const { size } of demands) {
    if (size === rows[row + 1]?.size) row++;
    valueBySize[size] = basis.duals[row];
  }

  const fractionalCost = sumBy(demands, ({ size, count }) => valueBySize[size] * count);
  const lowerBound =
    maxValues && rows === demands
      ? getLowerBound(stocks, maxValues, fractionalCost)
      : getLengthLowerBound(stocks, demands);
  return { patterns, valueBySize, lowerBound, remainingPivotCount };
}
