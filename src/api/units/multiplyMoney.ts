/** Factors are exact to eight decimal places, which holds the 0.09290304 m² of a square foot. */
const FACTOR_SCALE = 100_000_000;

/**
 * `cents × factor`, rounded half up; neither may be negative. The product is taken in integers,
 * because in floating point an exact half can fall just below it and round down.
 */
export function multiplyMoney(cents: number, factor: number): number {
  const scaledProduct = BigInt(cents) * BigInt(Math.round(factor * FACTOR_SCALE));
  return Number((scaledProduct + BigInt(FACTOR_SCALE / 2)) / BigInt(FACTOR_SCALE));
}

export function getPercentOfMoney(cents: number, percent: number): number {
  return multiplyMoney(cents, percent / 100);
}
