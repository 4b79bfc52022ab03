import { MM_PER_INCH } from '../units/conversion';

/** R311.7.1. */
export const MIN_STAIR_WIDTH_MM = 36 * MM_PER_INCH;
/** R311.7.3. */
export const MAX_FLIGHT_RISE_MM = 151 * MM_PER_INCH;
/** R311.7.5.1. */
export const MAX_RISER_MM = 7.75 * MM_PER_INCH;
export const MAX_RISER_VARIATION_MM = 0.375 * MM_PER_INCH;
/** R311.7.5.2. */
export const MIN_TREAD_MM = 10 * MM_PER_INCH;
/** R311.7.5.3. */
export const MIN_NOSING_MM = 0.75 * MM_PER_INCH;
export const MAX_NOSING_MM = 1.25 * MM_PER_INCH;
/** R311.7.6. */
export const MIN_LANDING_DEPTH_MM = 36 * MM_PER_INCH;
/** R311.7.8. */
export const MIN_HANDRAIL_RISER_COUNT = 4;

/** DCA 6, Figure 28. The span is horizontal. */
export const MAX_STRINGER_SPAN_MM = 72 * MM_PER_INCH;
export const MIN_STRINGER_THROAT_MM = 5 * MM_PER_INCH;
