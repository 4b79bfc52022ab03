import { ANGLE_TOLERANCE_RAD } from '../../../geometry/angle';
import {
  areParallel,
  getCrossProduct,
  getDirection,
  getDistance,
  type Point,
} from '../../../geometry/point';
import {
  areSegmentBoundsNear,
  getDistanceToSegment,
  getSignedDistance,
  type Segment,
} from '../../../geometry/segment';
import { HALF_THICKNESS_MM, LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { clampToRange } from '../../../units/range';
import { isGreaterThan, isLessThan } from '../../../units/tolerance';
import { POSITION_TOLERANCE_MM, type FrameSettings } from '../frameSettings';
import type { SupportedBeam } from '../posts/placePosts';
import {
  convertSegmentToPlan,
  convertToPlan,
  convertToZone,
  isAcuteCorner,
  type Zone,
  type ZoneEdge,
} from '../zones/zone';
import {
  canCutAlong,
  combineCuts,
  cutAlong,
  cutSquare,
  getDistanceAlong,
  getMiterLine,
  getOffsetFrom,
  getShortFaceMm,
  offsetLine,
  splitPiece,
  type Line,
  type Piece,
  type PieceEnd,
} from './piece';

/** A beam is mitered to a beam that ends with it, and butts into the face of one that runs past. */
function listJunctionCuts(
  end: Point,
  oppositeEnd: Point,
  otherBeams: readonly SupportedBeam[],
  settings: FrameSettings,
): Line[] {
  return otherBeams
    .filter((other) => getDistanceToSegment(end, other) <= POSITION_TOLERANCE_MM)
    .map((other) => {
      const [nearEnd, farEnd] = [other.start, other.end].sort(
        (first, second) => getDistance(end, first) - getDistance(end, second),
      );
      if (getDistance(end, nearEnd) <= POSITION_TOLERANCE_MM)
        return getMiterLine(end, getDirection(oppositeEnd, end), getDirection(nearEnd, farEnd));
      return offsetLine(
        other,
        (Math.sign(getSignedDistance(oppositeEnd, other)) * settings.beamWidthMm) / 2,
      );
    });
}

/** A beam is cut to the outline, or to the face of a ledger. */
function getFaceOffsetMm(edge: ZoneEdge): number {
  return edge.role === 'ledger' ? LUMBER_THICKNESS_MM : 0;
}

function isEndOnEdge(zonePoint: Point, edge: ZoneEdge): boolean {
  // A beam that ends at or past the tip of a ledger passes it.
  const alongMm = getDistanceAlong(edge, zonePoint);
  const passesLedger =
    edge.role === 'ledger' && Math.min(alongMm, edge.lengthMm - alongMm) <= POSITION_TOLERANCE_MM;
  return (
    !passesLedger &&
    getDistanceToSegment(zonePoint, edge) <= getFaceOffsetMm(edge) + POSITION_TOLERANCE_MM
  );
}

function convertEdgeToPlan(edge: ZoneEdge, zone: Zone): Line & Segment {
  return { ...convertSegmentToPlan(edge, zone), direction: convertToPlan(edge.direction, zone) };
}

/** One end of a beam, with what its plies are cut to. */
interface BeamEnd {
  point: Point;
  /** -1 at the start of the beam and 1 at its end. */
  outwardSign: number;
  /** Of the nearest post, from the start of the beam. */
  postDistanceMm: number;
  cuts: Line[];
  /** A flush beam is also the rim, so in an acute corner it runs on to carry the boards at the tip. */
  fillsTip: boolean;
  /** The parts of the outline that a ply could cross, in plan coordinates. */
  nearEdges: (Line & Segment)[];
}

function describeBeamEnd(
  beam: SupportedBeam,
  outwardSign: number,
  otherBeams: readonly SupportedBeam[],
  settings: FrameSettings,
): BeamEnd {
  const { zone } = beam;
  const [point, oppositePoint] = outwardSign > 0 ? [beam.end, beam.start] : [beam.start, beam.end];
  const zonePoint = convertToZone(point, zone);
  const reachMm = Math.max(settings.beamWidthMm / 2, LUMBER_THICKNESS_MM) + POSITION_TOLERANCE_MM;
  const edges = zone.edges.filter((edge) => getDistanceToSegment(zonePoint, edge) <= reachMm);
  const fillsTip =
    settings.beamStyle === 'flush' &&
    edges.some((edge) => {
      const nextEdge = zone.edges[edge.nextIndex];
      return edges.includes(nextEdge) && isAcuteCorner(edge, nextEdge);
    });
  const edgeCuts = edges
    .filter((edge) => isEndOnEdge(zonePoint, edge) || (fillsTip && edge.role === 'side'))
    .map((edge) => offsetLine(convertEdgeToPlan(edge, zone), getFaceOffsetMm(edge)));
  return {
    point,
    outwardSign,
    postDistanceMm: beam.postDistancesMm[outwardSign > 0 ? beam.posts.length - 1 : 0],
    cuts: [...listJunctionCuts(point, oppositePoint, otherBeams, settings), ...edgeCuts],
    fillsTip,
    nearEdges: edges
      .filter(({ kind }) => kind !== 'zone_boundary')
      .map((edge) => convertEdgeToPlan(edge, zone)),
  };
}

/** From the center of a post to its corner. */
function getPostReachMm({ postWidthMm }: FrameSettings): number {
  return postWidthMm * Math.SQRT1_2;
}

/** In a sharp corner the inner ply is left long, to be scribed on site, so that it still bears on the post. */
function fitPlyEnd(
  axis: Line,
  { point, outwardSign, cuts, fillsTip }: BeamEnd,
  settings: FrameSettings,
): PieceEnd {
  const endMm = getDistanceAlong(axis, point);
  const possibleCuts = cuts
    .filter(
      (cut) => canCutAlong(axis, cut) || (fillsTip && !areParallel(axis.direction, cut.direction)),
    )
    .map((cut) => cutAlong(axis, cut));
  if (possibleCuts.length === 0) return cutSquare(endMm);

  const { distanceMm, bevelMm } = combineCuts(possibleCuts, outwardSign);
  const reachMm = getPostReachMm(settings);
  const extensionMm = clampToRange(outwardSign * (distanceMm - endMm), {
    min: -reachMm,
    max: fillsTip ? Infinity : reachMm,
  });
  return { distanceMm: endMm + outwardSign * extensionMm, bevelMm };
}

/** A ply that would leave the outline at a shallow angle is tapered to it, unless that takes it off its post. */
function cutPlyEnd(axis: Line, end: BeamEnd, settings: FrameSettings): PieceEnd {
  const { outwardSign, nearEdges } = end;
  const tapers = nearEdges.flatMap((edge) => {
    const isLeaving =
      outwardSign * getCrossProduct(axis.direction, edge.direction) > ANGLE_TOLERANCE_RAD;
    const [startOffsetMm, endOffsetMm] = [edge.start, edge.end].map((corner) =>
      getOffsetFrom(axis, corner),
    );
    const isInPath =
      isLessThan(Math.min(startOffsetMm, endOffsetMm), HALF_THICKNESS_MM) &&
      isGreaterThan(Math.max(startOffsetMm, endOffsetMm), -HALF_THICKNESS_MM);
    return isLeaving && isInPath ? [cutAlong(axis, edge)] : [];
  });
  const fittedEnd = fitPlyEnd(axis, end, settings);
  const taperedEnd = combineCuts([fittedEnd, ...tapers], outwardSign);
  const isOnPost =
    outwardSign * (end.postDistanceMm - taperedEnd.distanceMm) <= getPostReachMm(settings);
  return isOnPost ? taperedEnd : fittedEnd;
}

/** The plies of a beam in plan coordinates, spliced over interior posts and staggered (R507.5.1). */
export function cutBeamPieces(
  beam: SupportedBeam,
  beams: readonly SupportedBeam[],
  settings: FrameSettings,
): Piece[] {
  const otherBeams = beams.filter(
    (other) => other !== beam && areSegmentBoundsNear(beam, other, POSITION_TOLERANCE_MM),
  );
  const start = describeBeamEnd(beam, -1, otherBeams, settings);
  const end = describeBeamEnd(beam, 1, otherBeams, settings);

  const pieces: Piece[] = [];
  let previousPly: Piece[] = [];
  for (let plyIndex = 0; plyIndex < settings.structure.beamPlyCount; plyIndex++) {
    const axis = offsetLine(
      beam,
      (plyIndex + 0.5) * LUMBER_THICKNESS_MM - settings.beamWidthMm / 2,
    );
    const fittedPly = {
      axis,
      start: cutPlyEnd(axis, start, settings),
      end: cutPlyEnd(axis, end, settings),
    };
    // On a beam only a few inches long, the two miters of the inner ply would cross.
    const ply = isGreaterThan(getShortFaceMm(fittedPly), 0)
      ? fittedPly
      : { axis, start: cutSquare(0), end: cutSquare(beam.lengthMm) };
    previousPly = splitPiece(ply, {
      candidatesMm: beam.postDistancesMm.slice(1, -1),
      longestStockMm: settings.longestStockMm,
      avoidedMm: previousPly.map((piece) => piece.end.distanceMm),
    });
    pieces.push(...previousPly);
  }
  return pieces;
}
