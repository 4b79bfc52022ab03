import { getDistance, type Point } from '../../../geometry/point';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { MM_PER_INCH } from '../../../units/conversion';
import { isAtLeast, isAtMost, isGreaterThan } from '../../../units/tolerance';
import { hasAcceptableCantilevers, supportJoist, type SupportedJoist } from '../joists/bearings';
import { getJoistX } from '../joists/joist';
import { castRay, hasExtensionClearance } from './beamClearance';
import { MAX_BRIDGED_GAP_MM } from './joinBeams';
import { createZoneBeam, type ZoneBeam } from './zoneBeam';
import type { ZoneFraming } from './zoneFraming';

export interface RowContext extends ZoneFraming {
  beams: readonly ZoneBeam[];
  supportedJoists: readonly SupportedJoist[];
  maxBayMm: number;
}

/** A row closer than this to a joist's existing bearing does not shorten its bay usefully. */
export const MIN_ROW_DISTANCE_MM = 12 * MM_PER_INCH;
/** A row reaches at least this far each way from where it starts, so that its two posts are apart. */
const MIN_ROW_REACH_MM = 16 * MM_PER_INCH;
/** Past the last joist's center, so that a lapped piece also bears fully. */
const ROW_END_MM = 1.5 * LUMBER_THICKNESS_MM;
const MIN_DISTANCE_FROM_BEND_MM = 24 * MM_PER_INCH;

function needsRowAt({ joist, bearings }: SupportedJoist, y: number, maxBayMm: number): boolean {
  const distanceMm = (y - joist.start.y) / joist.direction.y;
  const index = bearings.findIndex((bearing) => bearing.distanceMm > distanceMm);
  if (index < 1) return false;
  const beforeMm = distanceMm - bearings[index - 1].distanceMm;
  const afterMm = bearings[index].distanceMm - distanceMm;
  return (
    isGreaterThan(beforeMm + afterMm, maxBayMm) &&
    isAtLeast(Math.min(beforeMm, afterMm), MIN_ROW_DISTANCE_MM)
  );
}

/** Ending on a beam near its bend would put two posts side by side; ending at the bend shares one. */
function isNearBend(point: Point, { beams, settings }: RowContext): boolean {
  return beams.some((beam) => {
    const distanceMm = Math.min(getDistance(point, beam.start), getDistance(point, beam.end));
    return distanceMm > settings.postWidthMm / 2 && distanceMm < MIN_DISTANCE_FROM_BEND_MM;
  });
}

function canExtendRow(
  start: Point,
  end: Point,
  crossedJoists: readonly SupportedJoist[],
  context: RowContext,
): boolean {
  const { zone, settings, beams } = context;
  const extendedBeams = [...beams, createZoneBeam(start, end, false)];
  return (
    isAtMost(getDistance(start, end), MAX_BRIDGED_GAP_MM) &&
    !isNearBend(end, context) &&
    hasExtensionClearance({ start, end }, zone, beams) &&
    crossedJoists.every(({ joist }) =>
      hasAcceptableCantilevers(supportJoist(joist, extendedBeams), settings),
    )
  );
}

/** Follows the row from `origin` toward -x or +x (`sign`) for as long as the joists need it. */
function findRowEnd(origin: Point, sign: number, context: RowContext): Point {
  const { y } = origin;
  const hit = castRay(origin, { x: sign, y: 0 }, [...context.zone.edges, ...context.beams]);
  if (!hit) throw new RangeError(`origin (${origin.x}, ${y}) is outside the zone`);

  const getReachMm = ({ joist }: SupportedJoist): number => sign * (getJoistX(joist, y) - origin.x);
  const joistsAhead = context.supportedJoists.filter((supported) => {
    const reachMm = getReachMm(supported);
    return (
      reachMm > 0 &&
      reachMm < hit.distanceMm &&
      supported.joist.start.y < y &&
      y < supported.joist.end.y
    );
  });
  if (sign < 0) joistsAhead.reverse();

  let reachMm = 0;
  let carriedCount = 0;
  for (const supported of joistsAhead) {
    if (isAtLeast(reachMm, MIN_ROW_REACH_MM) && !needsRowAt(supported, y, context.maxBayMm)) break;
    reachMm = getReachMm(supported);
    carriedCount++;
  }
  if (reachMm + ROW_END_MM + context.settings.beamWidthMm >= hit.distanceMm) return hit.point;
  const freeEnd = { x: origin.x + sign * (reachMm + ROW_END_MM), y };
  return canExtendRow(freeEnd, hit.point, joistsAhead.slice(carriedCount), context)
    ? hit.point
    : freeEnd;
}

/** A beam square to the joists through `origin`, extended to an edge or a beam that is near. */
export function createInteriorRow(origin: Point, context: RowContext): ZoneBeam {
  return createZoneBeam(
    findRowEnd(origin, -1, context),
    findRowEnd(origin, 1, context),
    context.settings.beamStyle === 'flush',
  );
}
