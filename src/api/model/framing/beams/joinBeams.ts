import { getDistance } from '../../../geometry/point';
import { areSegmentBoundsNear, getSignedDistance } from '../../../geometry/segment';
import { MM_PER_INCH } from '../../../units/conversion';
import { isAtMost } from '../../../units/tolerance';
import { POSITION_TOLERANCE_MM } from '../frameSettings';
import type { Zone } from '../zones/zone';
import { hasClearance } from './beamClearance';
import { createZoneBeam, type ZoneBeam } from './zoneBeam';

/** Up to this length, more beam costs less than the post that a free end needs. */
export const MAX_BRIDGED_GAP_MM = 48 * MM_PER_INCH;

function canJoin(
  first: ZoneBeam,
  second: ZoneBeam,
  beams: readonly ZoneBeam[],
  zone: Zone,
): boolean {
  const isCollinear =
    areSegmentBoundsNear(first, second, MAX_BRIDGED_GAP_MM + POSITION_TOLERANCE_MM) &&
    Math.abs(getSignedDistance(second.start, first)) <= POSITION_TOLERANCE_MM &&
    Math.abs(getSignedDistance(second.end, first)) <= POSITION_TOLERANCE_MM;
  if (!isCollinear) return false;

  const gap =
    first.start.x <= second.start.x
      ? { start: first.end, end: second.start }
      : { start: second.end, end: first.start };
  const gapMm = getDistance(gap.start, gap.end);
  if (gap.end.x <= gap.start.x || gapMm <= POSITION_TOLERANCE_MM) return true;
  const otherBeams = beams.filter((beam) => beam !== first && beam !== second);
  return isAtMost(gapMm, MAX_BRIDGED_GAP_MM) && hasClearance(gap, zone, otherBeams);
}

/** Returns `beams` with `beam` as the last one, joined to any collinear beam that it nearly reaches. */
export function addAndJoinBeam(beams: readonly ZoneBeam[], beam: ZoneBeam, zone: Zone): ZoneBeam[] {
  const neighbor = beams.find((other) => canJoin(beam, other, beams, zone));
  if (!neighbor) return [...beams, beam];
  const joinedBeam = createZoneBeam(
    beam.start.x <= neighbor.start.x ? beam.start : neighbor.start,
    beam.end.x >= neighbor.end.x ? beam.end : neighbor.end,
    beam.isRequired || neighbor.isRequired,
  );
  return addAndJoinBeam(
    beams.filter((other) => other !== neighbor),
    joinedBeam,
    zone,
  );
}
