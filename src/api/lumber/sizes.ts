import { MM_PER_INCH } from '../units/conversion';

/** Sizes of joists and of beam plies, shallowest first. */
export const JOIST_SIZES = ['2x6', '2x8', '2x10', '2x12'] as const;
export type JoistSize = (typeof JOIST_SIZES)[number];

export const POST_SIZES = ['4x4', '4x6', '6x6', '8x8'] as const;
export type PostSize = (typeof POST_SIZES)[number];

export const LUMBER_SIZES = ['1x8', '2x2', '2x4', ...JOIST_SIZES, ...POST_SIZES] as const;
export type LumberSize = (typeof LUMBER_SIZES)[number];

/** Nominal thicknesses of deck boards. Their width is an input. */
export const BOARD_THICKNESSES = ['5/4', '2x'] as const;
export type BoardThickness = (typeof BOARD_THICKNESSES)[number];

export interface CrossSection {
  thicknessMm: number;
  depthMm: number;
}

function createCrossSection(thicknessIn: number, depthIn: number): CrossSection {
  return { thicknessMm: thicknessIn * MM_PER_INCH, depthMm: depthIn * MM_PER_INCH };
}

export const ACTUAL_SIZES: Record<LumberSize, CrossSection> = {
  '1x8': createCrossSection(0.75, 7.25),
  '2x2': createCrossSection(1.5, 1.5),
  '2x4': createCrossSection(1.5, 3.5),
  '2x6': createCrossSection(1.5, 5.5),
  '2x8': createCrossSection(1.5, 7.25),
  '2x10': createCrossSection(1.5, 9.25),
  '2x12': createCrossSection(1.5, 11.25),
  '4x4': createCrossSection(3.5, 3.5),
  '4x6': createCrossSection(3.5, 5.5),
  '6x6': createCrossSection(5.5, 5.5),
  '8x8': createCrossSection(7.5, 7.5),
};

/** Actual thickness of all 2x lumber: joists, rims, ledgers and beam plies. */
export const LUMBER_THICKNESS_MM = 1.5 * MM_PER_INCH;
export const HALF_THICKNESS_MM = LUMBER_THICKNESS_MM / 2;

export const BOARD_THICKNESS_MM: Record<BoardThickness, number> = {
  '5/4': MM_PER_INCH,
  '2x': LUMBER_THICKNESS_MM,
};
