import {
  CONTINUITY_FACTOR,
  EFFECTIVE_SPAN_PER_CARRIED_WIDTH,
  getMaxEffectiveJoistSpanMm,
} from '../irc/beamSpans';
import { getAllowableJoistSpanMm } from '../irc/joistSpans';
import { getLongestStockMm, STANDARD_STOCK_LENGTHS_FT } from '../lumber/stockLengths';
import { isAtMost } from '../units/tolerance';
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

/** The greatest `maxJoistBayMm` that gives no span warning and keeps the beams inside their table. */
export function getRecommendedJoistBayMm(structure: Structure): number {
  const lappedLimitMm =
    getMaxEffectiveJoistSpanMm(structure.designLoad) / EFFECTIVE_SPAN_PER_CARRIED_WIDTH;
  const continuousLimitMm = lappedLimitMm / CONTINUITY_FACTOR;
  const canBeContinuous = isAtMost(
    2 * continuousLimitMm,
    getLongestStockMm(STANDARD_STOCK_LENGTHS_FT, structure.species),
  );
  const beamLimitMm = canBeContinuous ? continuousLimitMm : lappedLimitMm;
  return Math.min(getStructureJoistSpanMm(structure), beamLimitMm) * WARNING_UTILIZATION;
}
