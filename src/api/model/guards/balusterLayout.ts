import { divideRoundingUp } from '../../units/tolerance';
import { BALUSTER_WIDTH_MM } from './guardDimensions';
import type { GuardBay } from './guardRun';

/** The fewest evenly spaced balusters that leave no gap over `maxGapMm` in a level bay. */
export function layOutBalusters(openingMm: number, maxGapMm: number): GuardBay {
  const balusterCount = Math.max(
    0,
    divideRoundingUp(openingMm - maxGapMm, maxGapMm + BALUSTER_WIDTH_MM),
  );
  const gapMm = (openingMm - balusterCount * BALUSTER_WIDTH_MM) / (balusterCount + 1);
  const balusterMarksMm = Array.from(
    { length: balusterCount },
    (_, index) => gapMm + index * (gapMm + BALUSTER_WIDTH_MM),
  );
  return { openingMm, balusterCount, gapMm, balusterMarksMm };
}
