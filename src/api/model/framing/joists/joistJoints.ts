import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { MM_PER_INCH } from '../../../units/conversion';
import { isSameLength } from '../../../units/tolerance';
import { chooseJoints } from '../chooseJoints';
import type { FrameSettings } from '../frameSettings';
import type { ZoneEdge } from '../zones/zone';
import type { SupportedJoist } from './bearings';
import type { Joist } from './joist';

const LAP_MM = 6 * MM_PER_INCH;

export function getLapMm(joist: Joist): number {
  return joist.isSideJoist ? 0 : LAP_MM;
}

/** A square rim shortens the joist. At an angled one, leave room for a lapped piece's long point. */
function getEndDeductionMm(edge: ZoneEdge): number {
  return isSameLength(edge.start.y, edge.end.y) ? LUMBER_THICKNESS_MM : -LUMBER_THICKNESS_MM;
}

/** The distances of the bearings at which the joist is cut. An outermost bearing is never one. */
export function listJoistJointsMm(
  { joist, bearings }: SupportedJoist,
  settings: FrameSettings,
): number[] {
  const interiorBearingsMm = bearings.slice(1, -1).map(({ distanceMm }) => distanceMm);
  if (settings.beamStyle === 'flush' || interiorBearingsMm.length === 0) return interiorBearingsMm;
  return chooseJoints({
    startMm: getEndDeductionMm(joist.startEdge),
    endMm: joist.lengthMm - getEndDeductionMm(joist.endEdge),
    candidatesMm: interiorBearingsMm,
    longestStockMm: settings.longestStockMm,
    lapMm: getLapMm(joist),
  });
}
