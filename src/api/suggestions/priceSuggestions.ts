import { buildEstimate } from '../estimate/buildEstimate';
import type { ModeledProject } from './findSuggestions';

export interface PricedSuggestion extends ModeledProject {
  /** The change in the project's total; negative for a saving. */
  priceChangeCents: number;
}

async function getTotalCents(
  { project, model }: ModeledProject,
  signal?: AbortSignal,
): Promise<number> {
  return (await buildEstimate(project, model, signal)).cost.totalCents;
}

/** Cheapest first. Each price comes from a whole estimate, so it is what the total will change by. */
export async function priceSuggestions(
  original: ModeledProject,
  suggestions: readonly ModeledProject[],
  signal?: AbortSignal,
): Promise<PricedSuggestion[]> {
  const originalCents = await getTotalCents(original, signal);
  const pricedSuggestions: PricedSuggestion[] = [];
  for (const suggestion of suggestions) {
    pricedSuggestions.push({
      ...suggestion,
      priceChangeCents: (await getTotalCents(suggestion, signal)) - originalCents,
    });
  }
  return pricedSuggestions.sort(
    (first, second) => first.priceChangeCents - second.priceChangeCents,
  );
}
