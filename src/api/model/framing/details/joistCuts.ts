import { getCrossProduct, getNormal, type Point } from '../../../geometry/point';
import { getDistanceToSegment, offsetSegment, type Segment } from '../../../geometry/segment';
import { HALF_THICKNESS_MM, LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { clampToRange } from '../../../units/range';
import type { ZoneBeam } from '../beams/zoneBeam';
import { POSITION_TOLERANCE_MM, type FrameSettings } from '../frameSettings';
import {
  getFacing,
  isConvexCorner,
  isSteep,
  STEEP_EDGE_COSINE,
  listCorners,
  type Zone,
  type ZoneEdge,
} from '../zones/zone';
import {
  canCutAlong,
  combineCuts,
  cutAlong,
  cutSquare,
  getDistanceAlong,
  getOffsetFrom,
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
  const cornerNeighbors = listCorners(edge, zone).flatMap(([incoming, outgoing]) => {
    const neighbor = incoming === edge ? outgoing : incoming;
    const isNear =
      Math.abs(getOffsetFrom(axis, incoming.end)) < HALF_THICKNESS_MM + LUMBER_THICKNESS_MM;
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

function crossesFace(axis: Line, beam: ZoneBeam, offsetMm: number): boolean {
  const { start, end } = offsetSegment(beam, offsetMm);
  return getOffsetFrom(axis, start) * getOffsetFrom(axis, end) <= 0;
}

function cutToBeam(axis: Line, beam: ZoneBeam, offsetMm: number): PieceEnd {
  const isGrazing = Math.abs(getCrossProduct(axis.direction, beam.direction)) < STEEP_EDGE_COSINE;
  if (!isGrazing || crossesFace(axis, beam, offsetMm)) return cutToFace(axis, beam, offsetMm);

  // The joist passes the face of a nearly parallel beam, and meets its end instead.
  const isAtStart =
    Math.abs(getOffsetFrom(axis, beam.start)) < Math.abs(getOffsetFrom(axis, beam.end));
  return cutAlong(axis, {
    start: isAtStart ? beam.start : beam.end,
    direction: getNormal(beam.direction),
  });
}

/**
 * Cuts a joist to `beam`, and to any of `nearBeams` that it reaches first. `outwardSign` is -1 at
 * the start of the piece and 1 at its end.
 */
export function cutAtFlushBeam(
  axis: Line,
  beam: ZoneBeam,
  nearBeams: readonly ZoneBeam[],
  outwardSign: number,
  settings: FrameSettings,
): PieceEnd {
  const offsetMm = (-outwardSign * settings.beamWidthMm) / 2;
  const isAtJoint = (end: Point, other: ZoneBeam): boolean =>
    Math.abs(getOffsetFrom(axis, end)) < settings.beamWidthMm &&
    getDistanceToSegment(end, other) <= POSITION_TOLERANCE_MM;
  const neighborCuts = nearBeams
    .filter((other) => crossesFace(axis, other, offsetMm))
    .filter(
      (other) =>
        [beam.start, beam.end].some((end) => isAtJoint(end, other)) ||
        [other.start, other.end].some((end) => isAtJoint(end, beam)),
    )
    .map((other) => cutToFace(axis, other, offsetMm));
  return combineCuts([cutToBeam(axis, beam, offsetMm), ...neighborCuts], outwardSign);
}
