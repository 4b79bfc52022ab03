import { getPlanRectangle } from '../../geometry/localAxes';
import type { Point } from '../../geometry/point';
import { MIN_LANDING_DEPTH_MM } from '../../irc/stairLimits';
import { MM_PER_INCH } from '../../units/conversion';
import type { Flight, SideName } from './flight';
import { isHouseBeside } from './flightSides';
import type { LandingPad } from './stairLayout';
import { getHeelX } from './stringers';

const PAD_LENGTH_MM = 48 * MM_PER_INCH;
const PAD_MARGIN_MM = 6 * MM_PER_INCH;
const PAD_THICKNESS_MM = 4 * MM_PER_INCH;

/** The far side of the landing, in the flight's axes. */
export function getLandingEndX({ runMm, treadBoards }: Flight): number {
  return runMm + treadBoards.nosingMm + MIN_LANDING_DEPTH_MM;
}

/** Reaches from under the stringers' feet to the far side of the landing. Null on a lower section. */
export function getLandingPad(
  flight: Flight,
  houseFootprints: readonly Point[][],
): LandingPad | null {
  if (flight.landingSection) return null;
  const getMarginMm = (side: SideName): number =>
    isHouseBeside(flight, side, PAD_MARGIN_MM, houseFootprints) ? 0 : PAD_MARGIN_MM;
  const landingEndX = getLandingEndX(flight);
  const minX = Math.max(0, Math.min(landingEndX - PAD_LENGTH_MM, getHeelX(flight)));
  const outline = getPlanRectangle(flight.axes, {
    minX,
    minY: -getMarginMm('start'),
    maxX: Math.max(landingEndX, minX + PAD_LENGTH_MM),
    maxY: flight.stair.widthMm + getMarginMm('end'),
  });
  return { outline, topMm: flight.bottomMm, thicknessMm: PAD_THICKNESS_MM };
}
