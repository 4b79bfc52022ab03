import { getDirection, getDistance, type Point } from '../../../geometry/point';
import { areSegmentBoundsNear, getSegmentLength } from '../../../geometry/segment';
import { WARNING_UTILIZATION } from '../../../project/joistBay';
import { isAtMost, isGreaterThan, isLessThan } from '../../../units/tolerance';
import {
  findCrossingMm,
  getLongestSpanMm,
  hasAcceptableCantilevers,
  insertBearing,
  supportJoist,
  type SupportedJoist,
} from '../joists/bearings';
import type { Joist } from '../joists/joist';
import type { Zone } from '../zones/zone';
import { castRay, hasExtensionClearance } from './beamClearance';
import { addAndJoinBeam, MAX_BRIDGED_GAP_MM } from './joinBeams';
import { createZoneBeam, getBeamPoint, type ZoneBeam } from './zoneBeam';
import type { ZoneFraming } from './zoneFraming';

function isJoistAcceptable(supported: SupportedJoist, { settings }: ZoneFraming): boolean {
  const maxSpanMm = Math.min(
    settings.allowableJoistSpanMm * WARNING_UTILIZATION,
    settings.structure.maxJoistBayMm ?? Infinity,
  );
  return (
    isAtMost(getLongestSpanMm(supported), maxSpanMm) &&
    hasAcceptableCantilevers(supported, settings)
  );
}

/** Moves a beam's end toward `target`, as far as edges and other beams allow. */
function extendEnd(end: Point, target: Point, zone: Zone, otherBeams: readonly ZoneBeam[]): Point {
  const hit = castRay(end, getDirection(end, target), [...zone.edges, ...otherBeams]);
  if (!hit) return end;
  const reachedPoint = hit.distanceMm < getDistance(end, target) ? hit.point : target;
  return hasExtensionClearance({ start: end, end: reachedPoint }, zone, otherBeams)
    ? reachedPoint
    : end;
}

/** `neighbor`, extended under the joists of `removed`; null when it cannot be extended. */
function extendOver(
  neighbor: ZoneBeam,
  removed: ZoneBeam,
  zone: Zone,
  otherBeams: readonly ZoneBeam[],
): ZoneBeam | null {
  let { start, end } = neighbor;
  if (isLessThan(removed.start.x, start.x))
    start = extendEnd(start, getBeamPoint(neighbor, removed.start.x), zone, otherBeams);
  if (isGreaterThan(removed.end.x, end.x))
    end = extendEnd(end, getBeamPoint(neighbor, removed.end.x), zone, otherBeams);
  return start === neighbor.start && end === neighbor.end
    ? null
    : createZoneBeam(start, end, neighbor.isRequired);
}

/** A quick test of whether extending `neighbor` could help, before any obstacle is looked for. */
function couldCarry(
  { joist, bearings }: SupportedJoist,
  neighbor: ZoneBeam,
  removed: ZoneBeam,
  framing: ZoneFraming,
): boolean {
  const beam = {
    ...neighbor,
    start: getBeamPoint(neighbor, removed.start.x),
    end: getBeamPoint(neighbor, removed.end.x),
  };
  const distanceMm = findCrossingMm(joist, beam);
  if (distanceMm === null) return false;
  const newBearings = [...bearings];
  insertBearing(newBearings, { distanceMm, beam });
  return isJoistAcceptable({ joist, bearings: newBearings }, framing);
}

/** The beams without `removed`, with one neighbor extended if need be; null when a joist needs it. */
function removeBeam(
  removed: ZoneBeam,
  beams: readonly ZoneBeam[],
  framing: ZoneFraming,
): ZoneBeam[] | null {
  const findFaultyJoist = (
    overBeam: ZoneBeam,
    candidateBeams: readonly ZoneBeam[],
  ): Joist | undefined =>
    framing.joists.find(
      (joist) =>
        findCrossingMm(joist, overBeam) !== null &&
        !isJoistAcceptable(supportJoist(joist, candidateBeams), framing),
    );

  const remainingBeams = beams.filter((beam) => beam !== removed);
  const faultyJoist = findFaultyJoist(removed, remainingBeams);
  if (!faultyJoist) return remainingBeams;

  const faulty = supportJoist(faultyJoist, remainingBeams);
  for (const neighbor of remainingBeams) {
    if (!areSegmentBoundsNear(neighbor, removed, MAX_BRIDGED_GAP_MM)) continue;
    if (!couldCarry(faulty, neighbor, removed, framing)) continue;
    const otherBeams = remainingBeams.filter((beam) => beam !== neighbor);
    const extended = extendOver(neighbor, removed, framing.zone, otherBeams);
    if (!extended) continue;
    const candidateBeams = addAndJoinBeam(otherBeams, extended, framing.zone);
    const joined = candidateBeams[candidateBeams.length - 1];
    if (!findFaultyJoist(removed, candidateBeams) && !findFaultyJoist(joined, candidateBeams))
      return candidateBeams;
  }
  return null;
}

/** Step 7. Removes, shortest first, each beam whose joists stay within their limits without it. */
export function pruneBeams(initialBeams: ZoneBeam[], framing: ZoneFraming): ZoneBeam[] {
  const candidates = initialBeams
    .filter((beam) => !beam.isRequired)
    .sort((first, second) => getSegmentLength(first) - getSegmentLength(second));
  let beams = initialBeams;
  for (const candidate of candidates) {
    if (beams.includes(candidate)) beams = removeBeam(candidate, beams, framing) ?? beams;
  }
  return beams;
}
