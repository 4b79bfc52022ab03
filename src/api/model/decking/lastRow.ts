import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import { getRingSegments } from '../../geometry/polygon';
import { getSegmentLength } from '../../geometry/segment';
import type { Decking, Section } from '../../project/sectionSchema';
import { MM_PER_SIXTEENTH } from '../../units/conversion';
import { divideRoundingUp, isAtLeast } from '../../units/tolerance';
import type { FrameLayout } from '../framing/frame';
import { MIN_RIP_WIDTH_MM } from './boardStock';
import { getBorderStrips } from './borderStrips';
import { getField, isAlongRows, type Field } from './field';

/** In sixteenths of an inch: the gaps that builders use, then those that still work. */
const USUAL_GAPS = [2, 3, 4];
const UNUSUAL_GAPS = [5, 1, 6];

export function getRowCount({ widthMm }: Field, { boardWidthMm, gapMm }: Decking): number {
  return divideRoundingUp(widthMm - CONTACT_TOLERANCE_MM, boardWidthMm + gapMm);
}

/** The narrowest row at the far side of the field, or along any edge that rips a row. */
export function getLastRowWidthMm(field: Field, { boardWidthMm, gapMm }: Decking): number {
  const pitchMm = boardWidthMm + gapMm;
  const ripWidthsMm = field.rings
    .flatMap(getRingSegments)
    .filter((edge) => isAlongRows(edge) && getSegmentLength(edge) > boardWidthMm)
    // The field lies before an edge that runs toward -x, and after one that runs toward +x.
    .map(({ start, end }) =>
      end.x < start.x ? start.y % pitchMm : boardWidthMm - (start.y % pitchMm),
    );
  const widthsMm = [field.widthMm % pitchMm, ...ripWidthsMm];
  return Math.min(boardWidthMm, ...widthsMm.filter((widthMm) => widthMm > CONTACT_TOLERANCE_MM));
}

/** The gap nearest the section's own that leaves no narrow last row; null when none does. */
export function proposeBoardGapMm(section: Section, { zones }: FrameLayout): number | null {
  const getChangeMm = (gap: number): number =>
    Math.abs(gap * MM_PER_SIXTEENTH - section.decking.gapMm);
  const usualGaps = [...USUAL_GAPS].sort(
    (first, second) => getChangeMm(first) - getChangeMm(second),
  );
  const proposedGapMm = [...usualGaps, ...UNUSUAL_GAPS]
    .map((gap) => gap * MM_PER_SIXTEENTH)
    .find((gapMm) => {
      const changed = { ...section, decking: { ...section.decking, gapMm } };
      const border = getBorderStrips(changed);
      return zones.every((zone) =>
        isAtLeast(
          getLastRowWidthMm(getField(changed, zone, border), changed.decking),
          MIN_RIP_WIDTH_MM,
        ),
      );
    });
  return proposedGapMm ?? null;
}
