import type { Decking } from '../../project/sectionSchema';
import { MM_PER_INCH } from '../../units/conversion';
import { getRipWidthMm, type MemberStock } from '../memberList';

/** A narrower board splits when it is screwed down. */
export const MIN_RIP_WIDTH_MM = 1.5 * MM_PER_INCH;
export const SCREWS_PER_BEARING = 2;

/** The stock of a piece that is cut from decking and finishes `widthMm` wide. */
export function getBoardStock(
  decking: Decking,
  type: 'board' | 'border' | 'tread',
  widthMm: number,
): MemberStock {
  return {
    type,
    material: decking.boardMaterial,
    size: decking.boardThickness,
    boardWidthMm: decking.boardWidthMm,
    ripWidthMm: getRipWidthMm(widthMm, decking.boardWidthMm),
  };
}
