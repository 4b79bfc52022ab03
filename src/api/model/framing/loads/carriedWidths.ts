import { CONTINUITY_FACTOR, EFFECTIVE_SPAN_PER_CARRIED_WIDTH } from '../../../irc/beamSpans';
import { MAX_CANTILEVER_RATIO } from '../../../irc/joistCantilevers';
import { isSameLength } from '../../../units/tolerance';
import type { ZoneLayout } from '../beams/layOutBeams';
import type { ZoneBeam } from '../beams/zoneBeam';
import type { FrameSettings } from '../frameSettings';
import { getCantilevers, type SupportedJoist } from '../joists/bearings';
import { listJoistJointsMm } from '../joists/joistJoints';
import { getSkewCosine, type Zone } from '../zones/zone';

export interface BeamLoading {
  /** The input to the beam span table, from the beam's most heavily loaded joist. */
  effectiveJoistSpanMm: number;
  /** The code's table covers only a square beam with joists on one side; the rest is derived. */
  isDerived: boolean;
}

/**
 * Where each bearing acts when loads are divided. A ledger acts at the outline. So does a beam
 * along an edge next to a very short span, where its inset is not a real cantilever.
 */
export function getSupportPositionsMm(supported: SupportedJoist, zone: Zone): number[] {
  const { joist, bearings } = supported;
  const positionsMm = bearings.map(({ distanceMm }) => distanceMm);
  for (const [endIndex, cantilever] of getCantilevers(supported, zone).entries()) {
    const bearingIndex = endIndex === 0 ? 0 : bearings.length - 1;
    const outlineMm = endIndex === 0 ? 0 : joist.lengthMm;
    const hasLongInset =
      cantilever.lengthMm === 0 &&
      Math.abs(positionsMm[bearingIndex] - outlineMm) >
        cantilever.backSpanMm * MAX_CANTILEVER_RATIO;
    if (bearings[bearingIndex].beam === null || hasLongInset) positionsMm[bearingIndex] = outlineMm;
  }
  return positionsMm;
}

function getEdgeCarriedWidthMm(spanMm: number, cantileverMm: number): number {
  return (spanMm + cantileverMm) ** 2 / (2 * spanMm);
}

/** The length of the joist that each of its bearings carries. */
function listCarriedWidthsMm(
  supported: SupportedJoist,
  zone: Zone,
  settings: FrameSettings,
): number[] {
  const positionsMm = getSupportPositionsMm(supported, zone);
  const jointsMm = listJoistJointsMm(supported, settings);
  return positionsMm.map((positionMm, index) => {
    if (index === 0) return getEdgeCarriedWidthMm(positionsMm[1] - positionMm, positionMm);
    if (index === positionsMm.length - 1)
      return getEdgeCarriedWidthMm(
        positionMm - positionsMm[index - 1],
        supported.joist.lengthMm - positionMm,
      );
    const halfSpansMm = (positionsMm[index + 1] - positionsMm[index - 1]) / 2;
    return jointsMm.includes(positionMm) ? halfSpansMm : halfSpansMm * CONTINUITY_FACTOR;
  });
}

/** The loading of each of the layout's beams, in their order. */
export function getBeamLoadings(
  { zone, beams, supportedJoists }: ZoneLayout,
  settings: FrameSettings,
): BeamLoading[] {
  const widthByBeam = new Map<ZoneBeam | null, number>();
  const interiorBeams = new Set<ZoneBeam | null>();
  for (const supported of supportedJoists) {
    listCarriedWidthsMm(supported, zone, settings).forEach((widthMm, index) => {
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
