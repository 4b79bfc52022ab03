import type { Stock } from './packing';
import type { Column } from './simplex';
import type { YieldIfDue } from './timeSlice';

/** Holds 20 ft in sixteenths of an inch. Finer units are rounded, always toward a safe fit. */
export const MAX_TABLE_SIZE = 4096;

/**
 * Solves one unbounded knapsack over `values`, and returns, for each row, the most profitable
 * pattern that contains it, provided that its pieces are worth `minProfit` more than its board.
 */
export async function findProfitablePatterns(
  stocks: readonly Stock[],
  sizes: readonly number[],
  values: Float64Array,
  minProfit: number,
  yieldIfDue: YieldIfDue,
): Promise<Column[]> {
  const step = Math.ceil(stocks[stocks.length - 1].capacity / MAX_TABLE_SIZE);
  const weights = sizes.map((size) => Math.ceil(size / step));
  const capacities = stocks.map((stock) => Math.floor(stock.capacity / step));
  const tableSize = capacities[capacities.length - 1] + 1;
  const bestValues = new Float64Array(tableSize);
  const lastRows = new Int16Array(tableSize).fill(-1);

  // Smallest first, so that a row worth no more than the smaller pieces it displaces is skipped.
  for (let row = sizes.length - 1; row >= 0; row--) {
    if (values[row] <= bestValues[weights[row]] + minProfit) continue;
    addRowToTable(bestValues, lastRows, row, weights[row], values[row]);
    await yieldIfDue();
  }

  return weights.flatMap((weight, row) => {
    const profits = capacities.map((capacity, index) =>
      capacity < weight ? 0 : values[row] + bestValues[capacity - weight] - stocks[index].cost,
    );
    const stockIndex = profits.indexOf(Math.max(...profits));
    if (profits[stockIndex] <= minProfit) return [];
    const suppliedRows = [row];
    let space = capacities[stockIndex] - weight;
    while (lastRows[space] >= 0) {
      suppliedRows.push(lastRows[space]);
      space -= weights[lastRows[space]];
    }
    return [{ cost: stocks[stockIndex].cost, suppliedRows }];
  });
}

function addRowToTable(
  bestValues: Float64Array,
  lastRows: Int16Array,
  row: number,
  weight: number,
  value: number,
): void {
  const tableSize = bestValues.length;
  for (let space = weight; space < tableSize; space++) {
    const candidateValue = bestValues[space - weight] + value;
    if (candidateValue > bestValues[space]) {
      bestValues[space] = candidateValue;
      lastRows[space] = row;
    }
  }
}
