import type { BoardThickness } from '../lumber/sizes';
import { MM_PER_INCH } from '../units/conversion';

export interface DeckingSpanQuery {
  thickness: BoardThickness;
  orientation: 'perpendicular' | 'diagonal';
  /** A single-span board rests on two joists; a multiple-span board on three or more. */
  spanCondition: 'single' | 'multiple';
}

/** Table R507.7, maximum on-center joist spacing in inches. */
const DECKING_SPAN_TABLE = {
  '5/4': { perpendicular: { single: 12, multiple: 16 }, diagonal: { single: 8, multiple: 12 } },
  '2x': { perpendicular: { single: 24, multiple: 24 }, diagonal: { single: 18, multiple: 24 } },
};

export function getAllowableDeckingSpanMm(query: DeckingSpanQuery): number {
  return DECKING_SPAN_TABLE[query.thickness][query.orientation][query.spanCondition] * MM_PER_INCH;
}
