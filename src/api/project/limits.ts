import { STANDARD_DEAD_LOAD_PSF, STANDARD_LIVE_LOAD_PSF } from '../irc/designLoad';
import { MM_PER_INCH } from '../units/conversion';
import type { Range } from '../units/range';

function createRangeMm(minIn: number, maxIn: number): Range {
  return { min: minIn * MM_PER_INCH, max: maxIn * MM_PER_INCH };
}

export const MAX_SECTION_COUNT = 8;
export const MAX_STAIR_COUNT = 16;

/** Text limits count Unicode code points. */
export const MAX_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;

export const HEIGHT_RANGE_MM: Range = { min: 0, max: 4000 };
export const LIVE_LOAD_RANGE_PSF: Range = { min: STANDARD_LIVE_LOAD_PSF, max: 150 };
export const DEAD_LOAD_RANGE_PSF: Range = { min: STANDARD_DEAD_LOAD_PSF, max: 50 };
export const CANTILEVER_RANGE_MM = createRangeMm(0, 60);
export const FOOTING_DIAMETER_RANGE_MM = createRangeMm(8, 48);
export const JOIST_BAY_RANGE_MM = createRangeMm(30, 240);
export const FROST_DEPTH_RANGE_MM = createRangeMm(0, 120);

export const BOARD_WIDTH_RANGE_MM = createRangeMm(3, 12);
export const BOARD_GAP_RANGE_MM = createRangeMm(0, 0.5);
export const BALUSTER_GAP_RANGE_MM = createRangeMm(1.5, 6);

export const STAIR_OFFSET_RANGE_MM: Range = { min: 0, max: 60_000 };
export const STAIR_WIDTH_RANGE_MM = createRangeMm(24, 240);
export const TREAD_RANGE_MM = createRangeMm(8, 18);
