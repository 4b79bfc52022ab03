import { areSegmentBoundsNear } from '../../../geometry/segment';
import { HALF_THICKNESS_MM, LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { isAtLeast, isGreaterThan, isSameLength } from '../../../units/tolerance';
import type { ZoneLayout } from '../beams/layOutBeams';
import type { ZoneBeam } from '../beams/zoneBeam';
import { POSITION_TOLERANCE_MM, type FrameSettings } from '../frameSettings';
import { passesRim, type Bearing, type SupportedJoist } from '../joists/bearings';
import { getJoistY } from '../joists/joist';
import { listJoistBays, type JoistBay } from '../joists/joistBays';
import { getLapMm, listJoistJointsMm } from '../joists/joistJoints';
import { isSteep, type Zone, type ZoneEdge } from '../zones/zone';
import { cutAtEdge, cutAtFlushBeam } from './joistCuts';
import {
  cutAlong,
  cutSquare,
  getShortFaceMm,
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

interface JointedJoist extends SupportedJoist {
  jointsMm: number[];
}

/** Lapped pieces lie on opposite sides of the joist's line, so its beams and edges must reach both. */
function canLap({ joist, bearings }: SupportedJoist): boolean {
  const { x } = joist.start;
  const reachesBothSides = (member: ZoneBeam | ZoneEdge | null): boolean =>
    member === null ||
    (!isSteep(member) &&
      isAtLeast(
        Math.min(Math.abs(x - member.start.x), Math.abs(x - member.end.x)),
        LUMBER_THICKNESS_MM,
      ));
  return (
    getLapMm(joist) > 0 &&
    [joist.startEdge, joist.endEdge, ...bearings.map(({ beam }) => beam)].every(reachesBothSides)
  );
}

function cutJoist(
  supported: JointedJoist,
  isLapped: boolean,
  nearBeamsByBeam: ReadonlyMap<ZoneBeam, ZoneBeam[]>,
  zone: Zone,
  settings: FrameSettings,
): CutJoist {
  const { joist, bearings, jointsMm } = supported;
  const lastIndex = bearings.length - 1;

  const cutAtBearing = (axis: Line, bearingIndex: number, outwardSign: number): PieceEnd => {
    const { beam, distanceMm } = bearings[bearingIndex];
    if (beam && settings.beamStyle === 'flush')
      return cutAtFlushBeam(axis, beam, nearBeamsByBeam.get(beam) ?? [], outwardSign, settings);
    if (bearingIndex === 0 || bearingIndex === lastIndex) {
      const edge = bearingIndex === 0 ? joist.startEdge : joist.endEdge;
      return passesRim(supported, edge) ? cutAlong(axis, edge) : cutAtEdge(axis, edge, zone);
    }
    return cutSquare(distanceMm + (isLapped ? outwardSign * getLapMm(joist) : 0));
  };

  const pieces: JoistPiece[] = [];
  let firstIndex = 0;
  for (let index = 1; index <= lastIndex; index++) {
    if (index < lastIndex && !jointsMm.includes(bearings[index].distanceMm)) continue;
    const side = pieces.length % 2 === 0 ? -1 : 1;
    const axis = isLapped ? offsetLine(joist, side * HALF_THICKNESS_MM) : joist;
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
    joist,
    bearings,
    pieces: pieces.filter((piece) => isGreaterThan(getShortFaceMm(piece), 0)),
  };
}

/** Laps on neighbors that are jointed over different beams would lean apart, widening the bay. */
function haveConflictingJoints({ left, right }: JoistBay<JointedJoist>): boolean {
  const [leftYs, rightYs] = [left, right].map(({ joist, jointsMm }) =>
    jointsMm.map((jointMm) => getJoistY(joist, jointMm)),
  );
  const areAligned =
    leftYs.length === rightYs.length && leftYs.every((y, index) => isSameLength(y, rightYs[index]));
  return leftYs.length > 0 && !areAligned;
}

/** Cuts each joist to its rims or ledgers, and into pieces at flush beams or where it exceeds the stock. */
export function cutJoists(
  { zone, beams, supportedJoists }: ZoneLayout,
  settings: FrameSettings,
): CutJoist[] {
  const joists = supportedJoists.map((supported) => ({
    ...supported,
    jointsMm: listJoistJointsMm(supported, settings),
  }));
  const buttedJoists = new Set(
    listJoistBays(joists, settings.joistSpacingMm)
      .filter(haveConflictingJoints)
      .map(({ right }) => right),
  );
  const nearBeamsByBeam = new Map(
    beams.map((beam) => [
      beam,
      beams.filter(
        (other) => other !== beam && areSegmentBoundsNear(beam, other, POSITION_TOLERANCE_MM),
      ),
    ]),
  );
  return joists.map((joist) => {
    const isLapped =
      settings.beamStyle === 'drop' &&
      joist.jointsMm.length > 0 &&
      !buttedJoists.has(joist) &&
      canLap(joist);
    return cutJoist(joist, isLapped, nearBeamsByBeam, zone, settings);
  });
}
