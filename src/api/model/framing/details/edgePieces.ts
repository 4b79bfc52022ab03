import { areParallel } from '../../../geometry/point';
import { HALF_THICKNESS_MM, LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { MM_PER_INCH } from '../../../units/conversion';
import { divideRoundingUp, isAtMost } from '../../../units/tolerance';
import type { ZoneLayout } from '../beams/layOutBeams';
import type { FrameSettings } from '../frameSettings';
import { passesRim } from '../joists/bearings';
import { endsInCorner } from '../joists/joist';
import { isAcuteCorner, isSteep, listCorners, type Zone, type ZoneEdge } from '../zones/zone';
import {
  canCutAlong,
  cutAlong,
  cutSquare,
  getDistanceAlong,
  getMiterLine,
  offsetLine,
  splitPiece,
  type Line,
  type Piece,
  type PieceEnd,
} from './piece';

const MIN_PIECE_LENGTH_MM = 12 * MM_PER_INCH;

/** A flush beam takes the place of the rim. */
export function hasRim(edge: ZoneEdge, settings: FrameSettings): boolean {
  return edge.role === 'beam' && settings.beamStyle === 'drop';
}

/** A rim or ledger runs past the end of a side joist or flush beam, and is mitered to another rim or ledger. */
function cutAtCorner(
  axis: Line,
  corner: readonly ZoneEdge[],
  { supportedJoists }: ZoneLayout,
  settings: FrameSettings,
): PieceEnd {
  const [incoming, outgoing] = corner;
  const passedEdge = corner.find((edge) => edge.role !== 'ledger' && !hasRim(edge, settings));
  if (passedEdge) {
    const edge = passedEdge === incoming ? outgoing : incoming;
    const isPassedByJoist = supportedJoists.some(
      (supported) => passesRim(supported, edge) && endsInCorner(supported.joist, corner),
    );
    if (isPassedByJoist) return cutAlong(axis, offsetLine(passedEdge, LUMBER_THICKNESS_MM));
  }

  const cut = passedEdge ?? getMiterLine(incoming.end, incoming.direction, outgoing.direction);
  const isBeveled = canCutAlong(axis, cut) || isAcuteCorner(incoming, outgoing);
  return isBeveled ? cutAlong(axis, cut) : cutSquare(getDistanceAlong(axis, incoming.end));
}

/** A rim is jointed on a joist end and a ledger between hangers. A steep rim rests on its beam. */
function listJointCandidatesMm(
  axis: Line,
  edge: ZoneEdge,
  { supportedJoists }: ZoneLayout,
  longestStockMm: number,
): number[] {
  if (isAtMost(edge.lengthMm + 2 * MIN_PIECE_LENGTH_MM, longestStockMm)) return [];
  if (isSteep(edge)) {
    const pieceCount = divideRoundingUp(edge.lengthMm, longestStockMm / 2);
    return Array.from(
      { length: pieceCount - 1 },
      (_, index) => ((index + 1) * edge.lengthMm) / pieceCount,
    );
  }
  const joistEndsMm = supportedJoists
    .filter(({ joist }) => joist.startEdge === edge || joist.endEdge === edge)
    .map(({ joist }) => cutAlong(axis, joist).distanceMm)
    .filter(
      (distanceMm) =>
        distanceMm > MIN_PIECE_LENGTH_MM && distanceMm < edge.lengthMm - MIN_PIECE_LENGTH_MM,
    )
    .sort((first, second) => first - second);
  return edge.role === 'ledger'
    ? joistEndsMm.slice(1).map((distanceMm, index) => (joistEndsMm[index] + distanceMm) / 2)
    : joistEndsMm;
}

/** The pieces of the rim or ledger along an edge, in zone coordinates. */
export function cutEdgePieces(
  edge: ZoneEdge,
  layout: ZoneLayout,
  settings: FrameSettings,
): Piece[] {
  const axis = offsetLine(edge, HALF_THICKNESS_MM);
  const [start, end] = listCorners(edge, layout.zone).map((corner) =>
    cutAtCorner(axis, corner, layout, settings),
  );
  const piece = { axis, start, end };
  const { longestStockMm } = settings;
  return splitPiece(piece, {
    longestStockMm,
    candidatesMm: listJointCandidatesMm(axis, edge, layout, longestStockMm),
  });
}

/** The corners where a rim meets a side joist or another rim. */
export function countRimCorners({ edges }: Zone, settings: FrameSettings): number {
  return edges.filter((edge) => {
    const corner = [edge, edges[edge.nextIndex]];

    return (
      !areParallel(corner[0].direction, corner[1].direction) &&
      corner.some((member) => hasRim(member, settings)) &&
      corner.every(({ role }) => role !== 'ledger')
    );
  }).length;
}
