import { MM2_PER_SQUARE_METER } from '../units/conversion';
import type { Range } from '../units/range';

export const EDGE_LENGTH_RANGE_MM: Range = { min: 300, max: 60_000 };
export const MAX_VERTEX_COUNT = 64;
export const MAX_TOTAL_AREA_MM2 = 4000 * MM2_PER_SQUARE_METER;

/** The least distance from a corner to any edge that does not end at it: room for two rims and a post. */
export const MIN_OUTLINE_WIDTH_MM = 150;
