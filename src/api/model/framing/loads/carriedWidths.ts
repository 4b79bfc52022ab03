import { CONTINUITY_FACTOR, EFFECTIVE_SPAN_PER_CARRIED_WIDTH } from '../../../irc/beamSpans';
import { MAX_CANTILEVER_RATIO } from '../../../irc/joistCantilevers';
import type { Range } from '../../../units/range';
import { isSameLength } from '../../../units/tolerance';
import type { ZoneLayout } from '../beams/layOutBeams';
import type { ZoneBeam } from '../beams/zoneBeam';
import type { FrameSettings } from '../frameSettings';
import { getCantilevers, type Cantilever, type SupportedJoist } from '../joists/bearings';
import { listJoistJointsMm } from '../joists/joistJoints';
import { getSkewCosine } from '../zones/zone';

export interface BeamLoading {
  /** The input to the beam span table, from the beam's most heavily loaded joist. */
  effectiveJoistSpanMm: number;
  /** The code's table covers only a square beam with joists on one side; the rest is derived. */
  isDerived: boolean;
}

/** A joist as the lever rule sees it. Distances are from its start. */
export interface JoistStatics {
  supportsMm: number[];
  /** The stretch that the load is spread over. */
  loadedRangeMm: Range;
}

/** A long inset runs on top of a nearly parallel beam, so it does not lever on the span behind it. */
function isTailLevering({ lengthMm, backSpanMm }: Cantilever, tailMm: number): boolean {
  return lengthMm > 0 || tailMm <= backSpanMm * MAX_CANTILEVER_RATIO;
}

/** For reactions, a ledger supports the joist at the outline; span checks use its face. */
export function getJoistStatics(supported: SupportedJoist): JoistStatics {
  const { joist, bearings } = supported;
  const lastIndex = bearings.length - 1;
  const supportsMm = bearings.map(({ distanceMm }) => distanceMm);
  if (bearings[0].beam === null) supportsMm[0] = 0;
  if (bearings[lastIndex].beam === null) supportsMm[lastIndex] = joist.lengthMm;

  const [startCantilever, endCantilever] = getCantilevers(supported);
  const min = isTailLevering(startCantilever, supportsMm[0]) ? 0 : supportsMm[0];
  const max = isTailLevering(endCantilever, joist.lengthMm - supportsMm[lastIndex])
    ? joist.lengthMm
    : supportsMm[lastIndex];
  return { supportsMm, loadedRangeMm: { min, max } };
}

function getEdgeCarriedWidthMm(spanMm: number, cantileverMm: number): number {
  return (spanMm + cantileverMm) ** 2 / (2 * spanMm);
}

/** The length of the joist that each of its bearings carries. */
function listCarriedWidthsMm(supported: SupportedJoist, settings: FrameSettings): number[] {
  const { supportsMm, loadedRangeMm } = getJoistStatics(supported);
  const jointsMm = listJoistJointsMm(supported, settings);
  return supportsMm.map((supportMm, index) => {
    if (index === 0)
      return getEdgeCarriedWidthMm(supportsMm[1] - supportMm, supportMm - loadedRangeMm.min);
    if (index === supportsMm.length - 1)
      return getEdgeCarriedWidthMm(
        supportMm - supportsMm[index - 1],
        loadedRangeMm.max - supportMm,
      );
    const halfSpansMm = (supportsMm[index + 1] - supportsMm[index - 1]) / 2;
    return jointsMm.includes(supportMm) ? halfSpansMm : halfSpansMm * CONTINUITY_FACTOR;
  });
}

/** The loading of each of the layout's beams, in their order. */
export function getBeamLoadings(
  { beams, supportedJoists }: ZoneLayout,
  settings: FrameSettings,
): BeamLoading[] {
  const widthByBeam = new Map<ZoneBeam | null, number>();
  const interiorBeams = new Set<ZoneBeam | null>();
  for (const supported of supportedJoists) {
    listCarriedWidthsMm(supported, settings).forEach((widthMm, index) => {
      const { beam } = supported.bearings[index];
      widthByBeam.set(beam, Math.max(widthMm, widthByBeam.get(beam) ?? 0));
      if (index > 0 && index < supported.bearings.length - 1) interiorBeams.add(beam);
    });
  }
  return beams.map((beam) => ({
    effectiveJoistSpanMm:
      EFFECTIVE_SPAN_PER_CARRIED_WIDTH * (widthByBeam.get(beam) ?? 0) * getSkewCosine(beam),
    isDerived: interiorBeams.has(beam) || !isSameLength(beam.start.y, beam.end.y),
  }));
}
