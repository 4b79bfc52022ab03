import type { Stock } from './packing';
import type { Column } from './simplex';
import type { YieldIfDue } from './timeSlice';

/** Holds 20 ft in sixteenths of an inch. Finer units are rounded, always toward a safe fit. */
const MAX_EXACT_CAPACITY = 4096;
/** Many short pieces reach nearly every length, so a longer frontier is thinned to about this. */
const MAX_FRONTIER_LENGTH = 500;

/** A set of pieces: one of `row`, added to the set `previous`. */
interface Selection {
  weight: number;
  value: number;
  row: number;
  previous: Selection | null;
}

const EMPTY_SELECTION: Selection = { weight: 0, value: 0, row: -1, previous: null };

interface KnapsackSolution {
  /** For each row, the best pattern that contains it, if worth `minProfit` more than its board. */
  patterns: Column[];
  /** For each stock, the most that the pieces on one board can be worth. Null when approximated. */
  maxValues: number[] | null;
}

/**
 * A frontier lists the selections that no lighter one matches in value, lightest first. This merges
 * `frontier` with the result itself plus `piece`, which allows any number of that piece. Each
 * selection kept is worth over `minGain` more than the last; `minGain` must be below the piece's value.
 */
function extendFrontier(
  frontier: readonly Selection[],
  { row, weight, value }: Omit<Selection, 'previous'>,
  capacity: number,
  minGain: number,
): Selection[] {
  const extended = [EMPTY_SELECTION];
  let nextIndex = 1;
  let minValue = minGain;
  for (let baseIndex = 0; baseIndex < extended.length; baseIndex++) {
    const previous = extended[baseIndex];
    const totalWeight = previous.weight + weight;
    while (nextIndex < frontier.length && frontier[nextIndex].weight <= totalWeight) {
      const selection = frontier[nextIndex++];
      if (selection.value > minValue) {
        extended.push(selection);
        minValue = selection.value + minGain;
      }
    }
    if (totalWeight > capacity) break;
    const totalValue = previous.value + value;
    if (totalValue > minValue) {
      if (extended[extended.length - 1].weight === totalWeight) extended.pop();
      extended.push({ weight: totalWeight, value: totalValue, row, previous });
      minValue = totalValue + minGain;
    }
  }
  return extended;
}

function findBestSelection(frontier: readonly Selection[], capacity: number): Selection {
  let lowIndex = 0;
  let highIndex = frontier.length;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (frontier[middleIndex].weight <= capacity) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return frontier[lowIndex];
}

function listRows(selection: Selection): number[] {
  const rows: number[] = [];
  for (let current = selection; current.previous; current = current.previous)
    rows.push(current.row);
  return rows;
}

/** An unbounded knapsack, solved for every capacity at once by Nemhauser and Ullmann's method. */
export async function solveKnapsack(
  stocks: readonly Stock[],
  sizes: readonly number[],
  values: Float64Array,
  minProfit: number,
  yieldIfDue: YieldIfDue,
): Promise<KnapsackSolution> {
  const longestStock = stocks[stocks.length - 1];
  const step = Math.ceil(longestStock.capacity / MAX_EXACT_CAPACITY);
  const pieces = sizes.map((size, row) => ({
    row,
    weight: Math.ceil(size / step),
    value: values[row],
  }));
  const capacities = stocks.map((stock) => Math.floor(stock.capacity / step));

  let frontier = [EMPTY_SELECTION];
  let isThinned = false;
  // Smallest first, so that a piece worth no more than the smaller ones it displaces is skipped.
  for (const piece of [...pieces].reverse()) {
    if (piece.value <= findBestSelection(frontier, piece.weight).value + minProfit) continue;
    isThinned ||= frontier.length > MAX_FRONTIER_LENGTH;
    const minGain = isThinned
      ? Math.min(piece.value / 2, longestStock.cost / MAX_FRONTIER_LENGTH)
      : minProfit;
    frontier = extendFrontier(frontier, piece, capacities[capacities.length - 1], minGain);
    await yieldIfDue();
  }

  const patterns = pieces.flatMap(({ row, weight, value }) => {
    const profits = capacities.map((capacity, index) =>
      capacity < weight
        ? 0
        : value + findBestSelection(frontier, capacity - weight).value - stocks[index].cost,
    );
    const stockIndex = profits.indexOf(Math.max(...profits));
    if (profits[stockIndex] <= minProfit) return [];
    const otherRows = listRows(findBestSelection(frontier, capacities[stockIndex] - weight));
    return [{ cost: stocks[stockIndex].cost, suppliedRows: [row, ...otherRows] }];
  });
  if (isThinned || step > 1) return { patterns, maxValues: null };
  const maxValues = capacities.map((capacity) => findBestSelection(frontier, capacity).value);
  return { patterns, maxValues };
}
