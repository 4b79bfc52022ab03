import { CONTACT_TOLERANCE_MM, type Rings } from '../../geometry/halfPlane';
import { getBoundsRing, getLocalRing, type LocalAxes } from '../../geometry/localAxes';
import { interpolatePoints, type Point } from '../../geometry/point';
import {
  areBoundsOverlapping,
  getBounds,
  getSignedArea,
  isPointInRing,
  removeRepeatedPoints,
  type Bounds,
} from '../../geometry/polygon';
import { subtractRectangle } from '../../geometry/subtractRectangle';
import { BOARD_THICKNESS_MM } from '../../lumber/sizes';
import { MM_PER_INCH } from '../../units/conversion';
import type { JoistLayer } from '../blocking/fitBlock';
import { POST_WIDTH_MM } from '../guards/guardDimensions';
import type { UnmarkedMember } from '../member';
import type { MemberList } from '../memberList';
import { createLevelSolid } from '../solids';
import { getBoardStock } from './boardStock';

/** What the rows and the border of one section are cut from, cut around and added to. */
export interface DeckingContext {
  layer: JoistLayer;
  list: MemberList;
  guardPosts: readonly UnmarkedMember[];
  longestStockMm: number;
}

/** The opening for one guard post, in the axes of the boards. */
export interface Notch {
  ring: Point[];
  bounds: Bounds;
}

const POST_CLEARANCE_MM = 1.5;
const ENTRY_CUT_MM = 1;
/** Anything smaller cannot be fastened, and is left out. */
const MIN_PIECE_AREA_MM2 = MM_PER_INCH ** 2;
const MIN_PIECE_WIDTH_MM = MM_PER_INCH / 16;

export function getNotches({ guardPosts }: DeckingContext, axes: LocalAxes): Notch[] {
  const scale = 1 + (2 * POST_CLEARANCE_MM) / POST_WIDTH_MM;
  return guardPosts.map(({ startMm, profile }) => {
    const planRing = profile.pointsMm.map((corner) => interpolatePoints(startMm, corner, scale));
    const ring = getLocalRing(axes, planRing);
    return { ring, bounds: getBounds(ring) };
  });
}

/** A hole inside a board is reached by a saw cut from its nearer edge, which keeps the ring simple. */
function cutNotch(
  ring: readonly Point[],
  board: Bounds,
  { ring: notchRing, bounds }: Notch,
): Rings {
  const notched = subtractRectangle(ring, notchRing);
  const center = interpolatePoints(notchRing[0], notchRing[2], 0.5);
  if (notched[0] !== ring || !isPointInRing(center, ring)) return notched;
  const isNearerMinY = bounds.minY - board.minY < board.maxY - bounds.maxY;
  const entryCut = getBoundsRing({
    minX: center.x,
    minY: isNearerMinY ? board.minY - ENTRY_CUT_MM : center.y,
    maxX: center.x + ENTRY_CUT_MM,
    maxY: isNearerMinY ? center.y : board.maxY + ENTRY_CUT_MM,
  });
  return subtractRectangle(ring, entryCut).flatMap((piece) => subtractRectangle(piece, notchRing));
}

/** Notches one board around the guard posts, and adds the pieces that remain. */
export function addBoard(
  { layer, list }: DeckingContext,
  type: 'board' | 'border',
  axes: LocalAxes,
  ring: readonly Point[],
  notches: readonly Notch[],
): void {
  const { decking } = layer.section;
  const board = getBounds(ring);
  let pieces: Rings = [ring];
  for (const notch of notches) {
    if (areBoundsOverlapping(notch.bounds, board)) {
      pieces = pieces.flatMap((piece) => cutNotch(piece, board, notch));
    }
  }
  for (const piece of pieces) {
    const { minY, maxY } = piece === ring ? board : getBounds(piece);
    if (maxY - minY < MIN_PIECE_WIDTH_MM || getSignedArea(piece) < MIN_PIECE_AREA_MM2) continue;
    list.addMember(
      getBoardStock(decking, type, maxY - minY),
      createLevelSolid(
        axes,
        // A cut through a corner finds that corner twice.
        removeRepeatedPoints(piece, CONTACT_TOLERANCE_MM),
        layer.frame.layout.joistTopMm,
        BOARD_THICKNESS_MM[decking.boardThickness],
      ),
    );
  }
}
