import type { DeckModel } from '../model/deckModel';
import { MM_PER_INCH } from '../units/conversion';

const POST_TRIM_MM = 6 * MM_PER_INCH;
const STRINGER_LAYOUT_MM = 12 * MM_PER_INCH;

/** The extra length to buy for the marks that are cut to their final size on site. */
export function getTrimByMark({ members, stairs }: DeckModel): Map<string, number> {
  const trimByMark = new Map<string, number>();
  for (const { type, mark, lengthMm, stairId } of members) {
    if (type === 'post' || type === 'stair_post') trimByMark.set(mark, POST_TRIM_MM);
    const stair = type === 'stringer' && stairs.find((layout) => layout.stairId === stairId);
    if (stair) {
      const trimMm = stair.stringerLengthMm + STRINGER_LAYOUT_MM - lengthMm;
      trimByMark.set(mark, Math.max(trimMm, trimByMark.get(mark) ?? 0));
    }
  }
  return trimByMark;
}
