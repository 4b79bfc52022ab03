import { ANGLE_TOLERANCE_RAD, DEGREES_PER_RADIAN } from '../geometry/angle';
import { createLocalAxes, getPlanRectangle } from '../geometry/localAxes';
import type { Point } from '../geometry/point';

/** One line of text at its final position. */
export interface PlacedText {
  content: string;
  center: Point;
  /** Clockwise on the page, from -90 up to 90, so that it reads from the bottom or the right. */
  angleDeg: number;
  /** The rectangle that is reserved for it. A renderer may fill it to mask the lines below. */
  box: Point[];
}

export const TEXT_HEIGHT_EM = 1.3;
/** From the center of a line of text down to its baseline. */
export const BASELINE_OFFSET_EM = 0.36;
const TEXT_PADDING_EM = 0.5;

// Advance widths that are wide enough for Inter and for Helvetica.
const NARROW_CHARACTERS = ` '.,:·iljI`;
const MEDIUM_CHARACTERS = `"-/()1frt`;
const WIDE_CHARACTERS = 'mwMW@%';
const CHARACTER_WIDTHS_EM = {
  narrow: 0.3,
  medium: 0.48,
  regular: 0.63,
  capital: 0.74,
  wide: 1,
  symbol: 1.35,
};
/** Arrows, and after them other symbols, ideographs and emoji. */
const FIRST_SYMBOL = '\u2190';

function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return CHARACTER_WIDTHS_EM.narrow;
  if (MEDIUM_CHARACTERS.includes(character)) return CHARACTER_WIDTHS_EM.medium;
  if (WIDE_CHARACTERS.includes(character)) return CHARACTER_WIDTHS_EM.wide;
  if (character >= FIRST_SYMBOL) return CHARACTER_WIDTHS_EM.symbol;
  const isCapital = character !== character.toLowerCase();
  return isCapital ? CHARACTER_WIDTHS_EM.capital : CHARACTER_WIDTHS_EM.regular;
}

export function measureTextEm(content: string): number {
  let widthEm = 0;
  for (const character of content) widthEm += getCharacterWidthEm(character);
  return widthEm;
}

/** The width of the text's box, padding included. */
export function getTextWidthEm(content: string): number {
  return TEXT_PADDING_EM + measureTextEm(content);
}

export function placeText(
  content: string,
  center: Point,
  direction: Point,
  fontSizeMm: number,
): PlacedText {
  const isVertical = Math.abs(direction.x) < ANGLE_TOLERANCE_RAD;
  const angleDeg = isVertical ? -90 : Math.atan(direction.y / direction.x) * DEGREES_PER_RADIAN;
  const maxX = (getTextWidthEm(content) * fontSizeMm) / 2;
  const maxY = (TEXT_HEIGHT_EM * fontSizeMm) / 2;
  const box = getPlanRectangle(createLocalAxes(center, direction), {
    minX: -maxX,
    minY: -maxY,
    maxX,
    maxY,
  });
  return { content, center, angleDeg, box };
}
