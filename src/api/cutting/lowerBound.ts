import { sumBy } from '../collections';
import { getCostTolerance, type Demand, type Stock } from './packing';

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/**
 * Raises the cost of the fractional plan to one that whole boards can reach. A plan that keeps to
 * some of the stocks costs a multiple of their prices' common divisor, such as the price of 2 ft.
 * Any other plan adds at least the loss of the best-filled board of another stock.
 *
 * @param maxValues The most that the pieces on one board of each stock can be worth.
 */
export function getLowerBound(
  stocks: readonly Stock[],
  maxValues: readonly number[],
  fractionalCost: number,
): number {
  const safeCost = fractionalCost - getCostTolerance(stocks);
  const rankedStocks = stocks
    .map(({ cost }, index) => ({ cost, minLoss: cost - maxValues[index] }))
    .sort((first, second) => first.minLoss - second.minLoss);
  let divisor = 0;
  let lowerBound = fractionalCost;
  for (const [index, { cost }] of rankedStocks.entries()) {
    divisor = getGreatestCommonDivisor(cost, divisor);
    const costWithTheseStocks = Math.ceil(safeCost / divisor) * divisor;
    const costWithOtherStocks = safeCost + (rankedStocks[index + 1]?.minLoss ?? Infinity);
    lowerBound = Math.max(lowerBound, Math.min(costWithTheseStocks, costWithOtherStocks));
  }
  return lowerBound;
}

/** A weaker bound that needs no linear program: no waste, at the lowest price per unit length. */
export function getLengthLowerBound(stocks: readonly Stock[], demands: readonly Demand[]): number {
  const unitCost = Math.min(...stocks.map(({ cost, capacity }) => cost / capacity));
  const maxValues = stocks.map(({ capacity }) => capacity * unitCost);
  const totalSize = sumBy(demands, ({ size, count }) => size * count);
  return getLowerBound(stocks, maxValues, totalSize * unitCost);
}
