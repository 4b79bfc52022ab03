import { sumBy } from '../../src/api/collections';
import type { CuttingPlan, CuttingProblem } from '../../src/api/cutting/optimizeCuts';

export function getPlanPriceCents(
  { stockOptions }: CuttingProblem,
  { patterns }: CuttingPlan,
): number {
  const priceByLength = Object.fromEntries(
    stockOptions.map(({ length, priceCents }) => [length, priceCents]),
  );
  return sumBy(patterns, ({ stockLength, boardCount }) => priceByLength[stockLength] * boardCount);
}

export function getExcessPercent(
  instance: CuttingProblem & { bestKnownCents: number },
  plan: CuttingPlan,
): number {
  return 100 * (getPlanPriceCents(instance, plan) / instance.bestKnownCents - 1);
}
