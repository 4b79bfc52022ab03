import { getDirection, getDistance, type Point } from '../../../geometry/point';
import {
  areSegmentBoundsNear,
  getDistanceToSegment,
  getSignedDistance,
} from '../../../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { clampToRange } from '../../../units/range';
import { isGreaterThan } from '../../../units/tolerance';
import { POSITION_TOLERANCE_MM, type FrameSettings } from '../frameSettings';
import type { SupportedBeam } from '../posts/placePosts';
import { convertToPlan, convertToZone } from '../zones/zone';
import {
  canCutAlong,
  combineCuts,
  cutAlong,
  cutSquare,
  getDistanceAlong,
  getMiterLine,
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

/** The outline, or the face of a ledger, where the beam ends on it. */
function listEdgeCuts(end: Point, { zone }: SupportedBeam): Line[] {
  const zonePoint = convertToZone(end, zone);
  return zone.edges.flatMap((edge) => {
    const offsetMm = edge.role === 'ledger' ? LUMBER_THICKNESS_MM : 0;
    const isBesideEdge = getDistanceToSegment(zonePoint, edge) <= offsetMm + POSITION_TOLERANCE_MM;
    // A beam that ends at the tip of a ledger passes it.
    const isAtLedgerTip =
      offsetMm > 0 &&
      [edge.start, edge.end].some((tip) => getDistance(tip, zonePoint) <= POSITION_TOLERANCE_MM);
    if (!isBesideEdge || isAtLedgerTip) return [];
    return [
      offsetLine(
        { start: convertToPlan(edge.start, zone), direction: convertToPlan(edge.direction, zone) },
        offsetMm,
      ),
    ];
  });
}

/** In a sharp corner the inner ply is left long, to be scribed on site, so that it still bears on the post. */
function cutPlyEnd(
  axis: Line,
  end: Point,
  cuts: readonly Line[],
  outwardSign: number,
  settings: FrameSettings,
): PieceEnd {
  const endMm = getDistanceAlong(axis, end);
  const possibleCuts = cuts
    .filter((cut) => canCutAlong(axis, cut))
    .map((cut) => cutAlong(axis, cut));
  if (possibleCuts.length === 0) return cutSquare(endMm);
  const { distanceMm, bevelMm } = combineCuts(possibleCuts, outwardSign);
  const reachMm = settings.postWidthMm * Math.SQRT1_2;
  return {
    distanceMm: clampToRange(distanceMm, { min: endMm - reachMm, max: endMm + reachMm }),
    bevelMm,
  };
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
  const startCuts = [
    ...listJunctionCuts(beam.start, beam.end, otherBeams, settings),
    ...listEdgeCuts(beam.start, beam),
  ];
  const endCuts = [
    ...listJunctionCuts(beam.end, beam.start, otherBeams, settings),
    ...listEdgeCuts(beam.end, beam),
  ];

  const pieces: Piece[] = [];
  let previousPly: Piece[] = [];
  for (let plyIndex = 0; plyIndex < settings.structure.beamPlyCount; plyIndex++) {
    const axis = offsetLine(
      beam,
      (plyIndex + 0.5) * LUMBER_THICKNESS_MM - settings.beamWidthMm / 2,
    );
    const fittedPly = {
      axis,
      start: cutPlyEnd(axis, beam.start, startCuts, -1, settings),
      end: cutPlyEnd(axis, beam.end, endCuts, 1, settings),
    };
    // On a beam only a few inches long, the two miters of the inner ply would cross.
    const ply = isGreaterThan(getShortFaceMm(fittedPly), 0)
      ? fittedPly
      : { axis, start: cutSquare(0), end: cutSquare(beam.lengthMm) };
    previousPly = splitPiece(ply, {
      candidatesMm: beam.postDistancesMm.slice(1, -1),
      longestStockMm: settings.longestStockMm,
      avoidedMm: previousPly.map(({ end }) => end.distanceMm),
    });
    pieces.push(...previousPly);
  }
  return pieces;
}
