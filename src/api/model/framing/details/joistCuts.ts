import { getCrossProduct, subtractPoints, type Point } from '../../../geometry/point';
import { offsetSegment, type Segment } from '../../../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { clampToRange } from '../../../units/range';
import type { ZoneBeam } from '../beams/zoneBeam';
import type { FrameSettings } from '../frameSettings';
import { getFacing, isConvexCorner, isSteep, type Zone, type ZoneEdge } from '../zones/zone';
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
 * Cuts a joist to the face that lies `offsetMm` from `member`. Against a nearly parallel member,
 * or past the end of a steep one, the cut is square.
 */
function cutToFace(axis: Line, member: Segment & { direction: Point }, offsetMm: number): PieceEnd {
  const cut = cutAlong(axis, offsetLine(member, offsetMm));
  if (!isSteep(member)) return cut;
  const face = offsetSegment(member, offsetMm);
  const endsMm = [face.start, face.end].map((end) => getDistanceAlong(axis, end));
  const distanceMm = clampToRange(cut.distanceMm, {
    min: Math.min(...endsMm),
    max: Math.max(...endsMm),
  });
  return distanceMm === cut.distanceMm && canCutAlong(axis, member) ? cut : cutSquare(distanceMm);
}

/** Cuts a joist to a rim or ledger. In an outside corner it must clear the one on the other edge too. */
export function cutAtEdge(axis: Line, edge: ZoneEdge, zone: Zone): PieceEnd {
  const cornerNeighbors = [
    [zone.edges[edge.previousIndex], edge],
    [edge, zone.edges[edge.nextIndex]],
  ].flatMap(([incoming, outgoing]) => {
    const neighbor = incoming === edge ? outgoing : incoming;
    const isNear =
      Math.abs(getCrossProduct(axis.direction, subtractPoints(incoming.end, axis.start))) <
      HALF_THICKNESS_MM + LUMBER_THICKNESS_MM;
    const isAlike =
      neighbor.role === edge.role && getFacing(neighbor) === getFacing(edge) && !isSteep(neighbor);
    return isNear && isAlike && isConvexCorner(incoming, outgoing) ? [neighbor] : [];
  });
  const outwardSign = -getFacing(edge);
  const cuts = [edge, ...cornerNeighbors].map((member) =>
    cutToFace(axis, member, LUMBER_THICKNESS_MM),
  );
  return combineCuts(cuts, outwardSign);
}

/** `outwardSign` is -1 at the start of the piece and 1 at its end. */
export function cutAtFlushBeam(
  axis: Line,
  beam: ZoneBeam,
  outwardSign: number,
  settings: FrameSettings,
): PieceEnd {
  return cutToFace(axis, beam, (-outwardSign * settings.beamWidthMm) / 2);
}
