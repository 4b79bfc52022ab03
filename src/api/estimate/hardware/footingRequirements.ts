import { groupBy, sumBy } from '../../collections';
import { getSignedArea } from '../../geometry/polygon';
import type { DeckModel } from '../../model/deckModel';
import { PIER_DIAMETER_MM, type Footing } from '../../model/footing';
import type { StairLayout } from '../../model/stairs/stairLayout';
import { MM_PER_FOOT } from '../../units/conversion';
import { divideRoundingDown } from '../../units/tolerance';
import type { Requirement } from './requirement';

const CONCRETE_SPARE_FRACTION = 0.1;
const MM3_PER_CUBIC_FOOT = MM_PER_FOOT ** 3;
const FORM_TUBES = [
  { name: 'form_tube_4ft', lengthFt: 4 },
  { name: 'form_tube_8ft', lengthFt: 8 },
  { name: 'form_tube_12ft', lengthFt: 12 },
] as const;

function getPierLengthMm({ depthMm, thicknessMm, pierTopMm }: Footing): number {
  return Math.max(0, depthMm + pierTopMm - thicknessMm);
}

function getCylinderVolumeMm3(diameterMm: number, heightMm: number): number {
  return (Math.PI / 4) * diameterMm ** 2 * heightMm;
}

function getFootingVolumeMm3(footing: Footing): number {
  return (
    getCylinderVolumeMm3(footing.diameterMm, footing.thicknessMm) +
    getCylinderVolumeMm3(PIER_DIAMETER_MM, getPierLengthMm(footing))
  );
}

function getPadVolumeMm3({ landingPad }: StairLayout): number {
  return landingPad ? Math.abs(getSignedArea(landingPad.outline)) * landingPad.thicknessMm : 0;
}

/** Cuts the forms from the shortest tube that holds one. */
function countFormTubes(pierLengthMm: number, pierCount: number): Requirement {
  for (const { name, lengthFt } of FORM_TUBES) {
    const formsPerTube = divideRoundingDown(lengthFt * MM_PER_FOOT, pierLengthMm);
    if (formsPerTube > 0) return { name, quantity: Math.ceil(pierCount / formsPerTube) };
  }
  throw new RangeError(`pierLengthMm ${pierLengthMm} exceeds the longest form tube`);
}

export function getFootingRequirements(model: DeckModel): Requirement[] {
  const footings = model.footings.concat(model.stairs.flatMap((stair) => stair.footings));
  const volumeMm3 = sumBy(footings, getFootingVolumeMm3) + sumBy(model.stairs, getPadVolumeMm3);
  const volumeCuFt = volumeMm3 / MM3_PER_CUBIC_FOOT;
  return [
    { name: 'concrete', quantity: volumeCuFt, spareQuantity: volumeCuFt * CONCRETE_SPARE_FRACTION },
    { name: 'post_anchor', quantity: footings.length },
    ...[...groupBy(footings, ({ postSize }) => postSize)].map(([size, group]): Requirement => ({
      name: 'post_base',
      size,
      quantity: group.length,
    })),
    ...[...groupBy(footings, getPierLengthMm)].map(([pierLengthMm, group]) =>
      countFormTubes(pierLengthMm, group.length),
    ),
  ];
}
