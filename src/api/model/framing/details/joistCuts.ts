import type { Point } from '../../../geometry/point';
import type { Segment } from '../../../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { clampToRange } from '../../../units/range';
import type { ZoneBeam } from '../beams/zoneBeam';
import type { FrameSettings } from '../frameSettings';
import { getFacing, isConvexCorner, type Zone, type ZoneEdge } from '../zones/zone';
import {
  canCutAlong,
  combineCuts,
  cutAlong,
  cutSquare,
  getDistanceAlong,
  HALF_THICKNESS_MM,
  offsetLine,
  type Line,
  type PieceEnd,
} from './piece';

/**
 * Cuts a joist to the face that lies `offsetMm` from `member`. Against a nearly parallel member the
 * joist is cut square where it first touches. `outwardSign` is -1 at its start and 1 at its end.
 */
function cutToFace(
  axis: Line,
  member: Segment & { direction: Point },
  offsetMm: number,
  outwardSign: number,
): PieceEnd {
  const cut = cutAlong(axis, offsetLine(member, offsetMm));
  if (canCutAlong(axis, member)) return cut;
  const endsMm = [member.start, member.end].map((end) => getDistanceAlong(axis, end));
  const shortPointMm = cut.distanceMm - outwardSign * Math.abs(cut.bevelMm);
  return cutSquare(
    clampToRange(shortPointMm, { min: Math.min(...endsMm), max: Math.max(...endsMm) }),
  );
}

/** The thickness of the rim, ledger or flush beam along an edge that joists end on. */
function getEdgeThicknessMm(edge: ZoneEdge, zone: Zone, settings: FrameSettings): number {
  const isFlushBeam = edge.role === 'beam' && settings.beamStyle === 'flush';
  return isFlushBeam ? zone.beamInsetMm + settings.beamWidthMm / 2 : LUMBER_THICKNESS_MM;
}

/** A joist that ends in an outside corner must also clear the member on the corner's other edge. */
export function cutAtEdge(
  axis: Line,
  edge: ZoneEdge,
  zone: Zone,
  settings: FrameSettings,
): PieceEnd {
  const cornerNeighbors = [
    [zone.edges[edge.previousIndex], edge],
    [edge, zone.edges[edge.nextIndex]],
  ].flatMap(([incoming, outgoing]) => {
    const neighbor = incoming === edge ? outgoing : incoming;
    const isNear =
      Math.abs(incoming.end.x - axis.start.x) <
      HALF_THICKNESS_MM + getEdgeThicknessMm(neighbor, zone, settings);
    return isNear && getFacing(neighbor) === getFacing(edge) && isConvexCorner(incoming, outgoing)
      ? [neighbor]
      : [];
  });
  const outwardSign = -getFacing(edge);
  const cuts = [edge, ...cornerNeighbors].map((member) =>
    cutToFace(axis, member, getEdgeThicknessMm(member, zone, settings), outwardSign),
  );
  return combineCuts(cuts, outwardSign);
}

export function cutAtFlushBeam(
  axis: Line,
  beam: ZoneBeam,
  outwardSign: number,
  settings: FrameSettings,
): PieceEnd {
  return cutToFace(axis, beam, (-outwardSign * settings.beamWidthMm) / 2, outwardSign);
}
