import { getAllowableJoistSpanMm } from '../irc/joistSpans';
import type { Structure } from './sectionSchema';

/** A span or cantilever warns above this share of its limit, so automatic layouts stay within it. */
export const WARNING_UTILIZATION = 0.95;

export function getStructureJoistSpanMm(structure: Structure): number {
  return getAllowableJoistSpanMm({
    species: structure.species,
    size: structure.joistSize,
    spacingIn: structure.joistSpacingIn,
    designLoad: structure.designLoad,
  });
}

/** The greatest `maxJoistBayMm` that gives no joist span warning. */
export function getRecommendedJoistBayMm(structure: Structure): number {
  return getStructureJoistSpanMm(structure) * WARNING_UTILIZATION;
}
