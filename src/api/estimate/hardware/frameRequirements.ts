import { sumBy } from '../../collections';
import { getSegmentLength } from '../../geometry/segment';
import type { FrameLayout } from '../../model/framing/frame';
import { HARDWARE_PACKAGING } from '../../pricing/hardwareItems';
import { getSection } from '../../project/getSection';
import type { Project } from '../../project/projectSchema';
import { MM_PER_FOOT, MM_PER_INCH } from '../../units/conversion';
import { divideRoundingUp } from '../../units/tolerance';
import type { Requirement } from './requirement';

const PLY_NAIL_SPACING_MM = 16 * MM_PER_INCH;
const PLY_NAIL_ROW_COUNT = 2;
const FLASHING_LAP_MM = 4 * MM_PER_INCH;

function countPlyNails(project: Project, { sectionId, beamLines }: FrameLayout): number {
  const extraPlyCount = getSection(project, sectionId).structure.beamPlyCount - 1;
  const nailsPerRow = sumBy(
    beamLines,
    (line) => divideRoundingUp(getSegmentLength(line), PLY_NAIL_SPACING_MM) + 1,
  );
  return extraPlyCount * PLY_NAIL_ROW_COUNT * nailsPerRow;
}

function getLappedRequirement(name: 'flashing' | 'membrane', lengthMm: number): Requirement {
  const pieceMm = HARDWARE_PACKAGING[name].packSize * MM_PER_FOOT;
  const lapCount = Math.max(0, divideRoundingUp(lengthMm - pieceMm, pieceMm - FLASHING_LAP_MM));
  return {
    name,
    quantity: lengthMm / MM_PER_FOOT,
    spareQuantity: (lapCount * FLASHING_LAP_MM) / MM_PER_FOOT,
  };
}

export function getFrameRequirements(
  project: Project,
  frames: readonly FrameLayout[],
): Requirement[] {
  const ledgerLines = frames.flatMap(({ ledger }) => ledger?.lines ?? []);
  const ledgerLengthMm = sumBy(ledgerLines, getSegmentLength);
  return [
    { name: 'framing_nails', quantity: sumBy(frames, (frame) => countPlyNails(project, frame)) },
    getLappedRequirement('flashing', ledgerLengthMm),
    getLappedRequirement('membrane', ledgerLengthMm),
  ];
}
