import { getDirection, getDistance, type Point } from '../../../geometry/point';
import { getDistanceToSegment, type Segment } from '../../../geometry/segment';
import { getAllowableBeamSpanMm } from '../../../irc/beamSpans';
import type { ZoneLayout } from '../beams/layOutBeams';
import { castRay } from '../beams/beamClearance';
import type { ZoneBeam } from '../beams/zoneBeam';
import { POSITION_TOLERANCE_MM, type FrameSettings } from '../frameSettings';
import { getBeamLoadings, type BeamLoading } from '../loads/carriedWidths';
import { convertSegmentToPlan, convertToPlan, convertToZone, type Zone } from '../zones/zone';

/** A beam's centerline in plan coordinates, where beams of different zones can meet. */
export interface PlanBeam extends Segment, BeamLoading {
  direction: Point;
  lengthMm: number;
  zone: Zone;
  zoneBeam: ZoneBeam;
  /** Null outside the table. */
  allowableSpanMm: number | null;
}

export function getBeamSpanLimitMm(
  effectiveJoistSpanMm: number,
  { structure }: FrameSettings,
): number | null {
  const { species, beamSize, beamPlyCount, designLoad } = structure;
  return getAllowableBeamSpanMm({
    species,
    size: beamSize,
    plyCount: beamPlyCount,
    effectiveJoistSpanMm,
    designLoad,
  });
}

/** A beam that ends on a zone boundary runs on to the beam just across it, to share its post. */
function extendAcrossBoundary(
  beam: PlanBeam,
  beams: readonly PlanBeam[],
  settings: FrameSettings,
): PlanBeam {
  const boundaries = beam.zone.edges.filter((edge) => edge.kind === 'zone_boundary');
  const extendEnd = (end: Point, oppositeEnd: Point): Point => {
    const zonePoint = convertToZone(end, beam.zone);
    const isOnBoundary = boundaries.some(
      (edge) =>
        getDistanceToSegment(zonePoint, edge) <= POSITION_TOLERANCE_MM &&
        Math.min(getDistance(zonePoint, edge.start), getDistance(zonePoint, edge.end)) >=
          beam.zone.beamInsetMm - POSITION_TOLERANCE_MM,
    );
    if (!isOnBoundary) return end;
    const hit = castRay(
      end,
      getDirection(oppositeEnd, end),
      beams.filter((other) => other.zone !== beam.zone),
    );
    return hit && hit.distanceMm <= 2 * settings.postWidthMm ? hit.point : end;
  };
  const start = extendEnd(beam.start, beam.end);
  const end = extendEnd(beam.end, beam.start);
  return { ...beam, start, end, lengthMm: getDistance(start, end) };
}

export function createPlanBeams(
  zoneLayouts: readonly ZoneLayout[],
  settings: FrameSettings,
): PlanBeam[] {
  const beams = zoneLayouts.flatMap((layout) => {
    const { zone } = layout;
    const loadings = getBeamLoadings(layout, settings);
    return layout.beams.map((zoneBeam, index) => ({
      ...convertSegmentToPlan(zoneBeam, zone),
      ...loadings[index],
      direction: convertToPlan(zoneBeam.direction, zone),
      lengthMm: getDistance(zoneBeam.start, zoneBeam.end),
      zone,
      zoneBeam,
      allowableSpanMm: getBeamSpanLimitMm(loadings[index].effectiveJoistSpanMm, settings),
    }));
  });
  return beams.map((beam) => extendAcrossBoundary(beam, beams, settings));
}
