import type { Segment } from '../../../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { isAtLeast, isGreaterThan } from '../../../units/tolerance';
import type { FrameSettings } from '../frameSettings';
import type { Bearing, SupportedJoist } from '../joists/bearings';
import { getLapMm, listJoistJointsMm } from '../joists/joistJoints';
import { isSteep, type Zone } from '../zones/zone';
import { cutAtEdge, cutAtFlushBeam } from './joistCuts';
import {
  cutSquare,
  getShortFaceMm,
  HALF_THICKNESS_MM,
  offsetLine,
  type Line,
  type Piece,
  type PieceEnd,
} from './piece';

/** In zone coordinates. Distances along its axis are those of its joist. */
export interface JoistPiece extends Piece {
  bearings: Bearing[];
}

export interface CutJoist extends SupportedJoist {
  pieces: JoistPiece[];
}

/** A lapped piece lies one thickness toward -x, so its beams and edges must reach that far. */
function canLap({ joist, bearings }: SupportedJoist): boolean {
  const lappedFaceX = joist.start.x - LUMBER_THICKNESS_MM - HALF_THICKNESS_MM;
  const reachesLappedPiece = ({ start, end }: Segment): boolean =>
    isAtLeast(lappedFaceX, Math.min(start.x, end.x));
  return (
    getLapMm(joist) > 0 &&
    !isSteep(joist.endEdge) &&
    reachesLappedPiece(joist.endEdge) &&
    bearings
      .slice(1)
      .every(({ beam }) => beam === null || (reachesLappedPiece(beam) && !isSteep(beam)))
  );
}

/** Cuts a joist to its rims or ledgers, and into pieces at flush beams or where it exceeds the stock. */
export function cutJoist(supported: SupportedJoist, zone: Zone, settings: FrameSettings): CutJoist {
  const { joist, bearings } = supported;
  const jointsMm = listJoistJointsMm(supported, settings);
  const isLapped = settings.beamStyle === 'drop' && jointsMm.length > 0 && canLap(supported);
  const lastIndex = bearings.length - 1;

  const cutAtBearing = (axis: Line, bearingIndex: number, outwardSign: number): PieceEnd => {
    const { beam, distanceMm } = bearings[bearingIndex];
    if (bearingIndex === 0) return cutAtEdge(axis, joist.startEdge, zone, settings);
    if (bearingIndex === lastIndex) return cutAtEdge(axis, joist.endEdge, zone, settings);
    if (beam && settings.beamStyle === 'flush')
      return cutAtFlushBeam(axis, beam, outwardSign, settings);
    return cutSquare(distanceMm + (isLapped ? outwardSign * getLapMm(joist) : 0));
  };

  const pieces: JoistPiece[] = [];
  let firstIndex = 0;
  for (let index = 1; index <= lastIndex; index++) {
    if (index < lastIndex && !jointsMm.includes(bearings[index].distanceMm)) continue;
    const axis =
      isLapped && pieces.length % 2 === 1 ? offsetLine(joist, LUMBER_THICKNESS_MM) : joist;
    pieces.push({
      axis,
      start: cutAtBearing(axis, firstIndex, -1),
      end: cutAtBearing(axis, index, 1),
      bearings: bearings.slice(firstIndex, index + 1),
    });
    firstIndex = index;
  }
  // Where two flush beams converge, they touch and leave no room for a piece between them.
  return {
    ...supported,
    pieces: pieces.filter((piece) => isGreaterThan(getShortFaceMm(piece), 0)),
  };
}
