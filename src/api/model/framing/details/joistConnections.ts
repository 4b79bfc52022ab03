import { groupBy, sumBy } from '../../../collections';
import type { Segment } from '../../../geometry/segment';
import { MM_PER_INCH } from '../../../units/conversion';
import type { Connection, HangerStyle } from '../../connection';
import type { FrameSettings } from '../frameSettings';
import type { CutJoist, JoistPiece } from './joistPieces';
import type { PieceEnd } from './piece';

/** From a joist's center to the outer edge of a face-mount hanger's flange. */
const HANGER_FLANGE_REACH_MM = 2.25 * MM_PER_INCH;
/** A square hanger takes a joist end with up to this much bevel each way, about 5°. */
const MAX_SQUARE_HANGER_BEVEL_MM = MM_PER_INCH / 15;

function getHangerStyle({ axis }: JoistPiece, end: PieceEnd, carrier: Segment): HangerStyle {
  // Seen from along the joist, facing its carrier: the side on which the two make an acute angle.
  if (Math.abs(end.bevelMm) > MAX_SQUARE_HANGER_BEVEL_MM)
    return end.bevelMm > 0 ? 'skewed_left' : 'skewed_right';
  const x = axis.start.x + axis.direction.x * end.distanceMm;
  const roomMm = Math.min(Math.abs(x - carrier.start.x), Math.abs(x - carrier.end.x));
  return roomMm < HANGER_FLANGE_REACH_MM ? 'concealed' : 'face';
}

/** R507.6.1: a joist that meets the side of a ledger or a beam needs a hanger. */
function listHangerStyles({ joist, pieces }: CutJoist, settings: FrameSettings): HangerStyle[] {
  return pieces.flatMap((piece) =>
    [
      { end: piece.start, beam: piece.bearings[0].beam, edge: joist.startEdge },
      { end: piece.end, beam: piece.bearings[piece.bearings.length - 1].beam, edge: joist.endEdge },
    ]
      .filter(({ beam }) => beam === null || settings.beamStyle === 'flush')
      .map(({ end, beam, edge }) => getHangerStyle(piece, end, beam ?? edge)),
  );
}

export function countJoistConnections(
  joists: readonly CutJoist[],
  settings: FrameSettings,
): Connection[] {
  const { joistSize } = settings.structure;
  const styles = joists.flatMap((joist) => listHangerStyles(joist, settings));
  const hangers = [...groupBy(styles, (style) => style)].map(([style, group]): Connection => ({
    kind: 'joist_hanger',
    style,
    joistSize,
    count: group.length,
  }));
  if (settings.beamStyle === 'flush') return hangers;
  return [
    ...hangers,
    {
      kind: 'joist_tie',
      count: sumBy(joists, ({ bearings }) => bearings.filter(({ beam }) => beam !== null).length),
    },
    {
      kind: 'joist_to_rim',
      count: sumBy(
        joists,
        ({ joist }) =>
          [joist.startEdge, joist.endEdge].filter(({ role }) => role === 'beam').length,
      ),
    },
  ];
}
