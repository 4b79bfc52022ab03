import { MAX_NOSING_MM, MIN_NOSING_MM } from '../../irc/stairLimits';
import type { Decking } from '../../project/sectionSchema';
import { MM_PER_INCH } from '../../units/conversion';
import { divideRoundingUp, isAtMost, isLessThan } from '../../units/tolerance';
import { MIN_RIP_WIDTH_MM } from '../decking/boardStock';

export interface TreadBoards {
  nosingMm: number;
  /** From the nosing back to the riser. */
  widthsMm: number[];
}

const RIPPED_TREAD_NOSING_MM = MM_PER_INCH;

/**
 * Whole boards where they give a legal nosing. Otherwise the back board is ripped, or the back two
 * alike when one would be too narrow to screw down.
 */
export function layOutTreadBoards(treadMm: number, { boardWidthMm, gapMm }: Decking): TreadBoards {
  const boardCount = divideRoundingUp(treadMm + MIN_NOSING_MM + gapMm, boardWidthMm + gapMm);
  const wholeNosingMm = boardCount * (boardWidthMm + gapMm) - gapMm - treadMm;
  const widthsMm = new Array<number>(boardCount).fill(boardWidthMm);
  if (isAtMost(wholeNosingMm, MAX_NOSING_MM)) return { nosingMm: wholeNosingMm, widthsMm };

  const excessMm = wholeNosingMm - RIPPED_TREAD_NOSING_MM;
  const rippedCount = isLessThan(boardWidthMm - excessMm, MIN_RIP_WIDTH_MM) ? 2 : 1;
  widthsMm.fill(boardWidthMm - excessMm / rippedCount, -rippedCount);
  return { nosingMm: RIPPED_TREAD_NOSING_MM, widthsMm };
}
