import { subtractRings } from '../../geometry/clipping';
import { clipToConvexRing, overlapsConvexRing, type Rings } from '../../geometry/halfPlane';
import { getLocalRing, type LocalAxes } from '../../geometry/localAxes';
import type { Point } from '../../geometry/point';
import { getBounds, getRings } from '../../geometry/polygon';
import type { Section } from '../../project/sectionSchema';
import { MM_PER_INCH } from '../../units/conversion';
import { divideRoundingUp } from '../../units/tolerance';
import { getJoistSpacingMm } from '../blocking/fitBlock';
import { addBoard, getNotches, type DeckingContext } from './addBoard';
import type { BorderStrip } from './borderStrips';
import { getDeckingSpanMm } from './deckingSpan';
import { addLadderBlocks, findUnsupportedRanges } from './endBlocking';
import { chooseJointXs, splitAtJoints } from './joints';

const INNER_BEARING_MM = MM_PER_INCH / 4;

/** Where the deck is narrower than two boards, the earlier edge's border keeps its width. */
function clipStrip(section: Section, strips: readonly BorderStrip[], stripIndex: number): Rings {
  const rings = clipToConvexRing(getRings(section), strips[stripIndex].ring);
  const overlappedRings = strips
    .slice(0, stripIndex)
    .map(({ ring }) => ring)
    .filter((ring) => overlapsConvexRing(rings, ring));
  return subtractRings(rings, overlappedRings);
}

function addBorderRun(context: DeckingContext, axes: LocalAxes, ring: readonly Point[]): number {
  const { layer, longestStockMm } = context;
  const { minX, minY, maxX, maxY } = getBounds(ring);
  const run = { min: minX, max: maxX };
  const middleY = (minY + maxY) / 2;
  // The rim carries the outer edge; the inner edge needs joists or blocks across it.
  const innerY = Math.max(middleY, maxY - INNER_BEARING_MM);
  const maxSpanMm = getDeckingSpanMm({ ...layer.section.decking, boardAngleDeg: 0 }, 'multiple');
  for (const gap of findUnsupportedRanges(layer, axes, run, innerY)) {
    addLadderBlocks(
      layer,
      axes,
      gap,
      innerY,
      Math.max(maxSpanMm, getJoistSpacingMm(layer.section)),
    );
  }

  const gaps = findUnsupportedRanges(layer, axes, run, innerY);
  const bearingXs = gaps.slice(1).map((gap, index) => (gaps[index].max + gap.min) / 2);
  const jointXs = chooseJointXs(run, bearingXs, {
    maxLengthMm: longestStockMm,
    joistSpacingMm: getJoistSpacingMm(layer.section),
    previousJointXs: [],
    startsShort: false,
  });
  const notches = getNotches(context, axes);
  for (const piece of splitAtJoints(ring, jointXs)) {
    addBoard(context, 'border', axes, piece, notches);
  }
  const spanCount = Math.max(gaps.length, divideRoundingUp(maxX - minX, maxSpanMm));
  return spanCount + 1 + jointXs.length;
}

/** Adds the mitered border and the blocks under it. Returns how many times it bears on framing. */
export function addBorder(context: DeckingContext, strips: readonly BorderStrip[]): number {
  let bearingCount = 0;
  for (const [stripIndex, { axes }] of strips.entries()) {
    for (const ring of clipStrip(context.layer.section, strips, stripIndex)) {
      bearingCount += addBorderRun(context, axes, getLocalRing(axes, ring));
    }
  }
  return bearingCount;
}
