import { clipToStrip } from '../../geometry/halfPlane';
import { getPlanPoint } from '../../geometry/localAxes';
import { getDotProduct, getNormal } from '../../geometry/point';
import { getBounds, type Bounds } from '../../geometry/polygon';
import { MM_PER_INCH } from '../../units/conversion';
import { isGreaterThan } from '../../units/tolerance';
import { fitBlock, getJoistSpacingMm } from '../blocking/fitBlock';
import { addBoard, getNotches, type DeckingContext } from './addBoard';
import { getDeckingSpanMm } from './deckingSpan';
import { NAILER_SIZE } from './endBlocking';
import type { Field } from './field';
import { chooseJointXs, splitAtJoints } from './joints';
import { findJoistCrossings } from './joistCrossings';

/** A board that runs farther than this past its last joist is also fastened at its end. */
const MAX_FREE_END_MM = 4 * MM_PER_INCH;

/** The joists under a run, and the rim or blocking under each end that has no joist. */
function getBearingXs(
  { minX, maxX }: Bounds,
  joistXs: readonly number[],
  skewMm: number,
): number[] {
  if (joistXs.length === 0) return [minX, maxX];
  const maxFreeEndMm = MAX_FREE_END_MM + skewMm / 2;
  return [
    ...(joistXs[0] - minX > maxFreeEndMm ? [minX + skewMm / 2] : []),
    ...joistXs,
    ...(maxX - joistXs[joistXs.length - 1] > maxFreeEndMm ? [maxX - skewMm / 2] : []),
  ];
}

/** Adds the rows of one field. Returns how many times a board bears on framing; a joint counts twice. */
export function addRows(context: DeckingContext, field: Field): number {
  const { layer, longestStockMm } = context;
  const { decking } = layer.section;
  const { axes, zone } = field;
  // Joints are cut along the joists, so that both ends bear across the board's whole width.
  const crossingSine = getDotProduct(zone.joistDirection, axes.yAxis);
  const xPerY = getDotProduct(zone.joistDirection, axes.xAxis) / crossingSine;
  const maxSingleSpanMm = getDeckingSpanMm(decking, 'single') / crossingSine;
  const notches = getNotches(context, axes);

  let bearingCount = 0;
  let previousJointXs: number[] = [];
  for (const [rowIndex, crossingXs] of findJoistCrossings(field, decking).entries()) {
    const minY = rowIndex * (decking.boardWidthMm + decking.gapMm);
    const maxY = minY + decking.boardWidthMm;
    const rowNotches = notches.filter(({ bounds }) => bounds.minY < maxY && bounds.maxY > minY);
    const rowJointXs: number[] = [];
    for (const ring of clipToStrip(field.rings, minY, maxY)) {
      const run = getBounds(ring);
      const middleY = (run.minY + run.maxY) / 2;
      const skewMm = Math.abs(xPerY) * (run.maxY - run.minY);
      const joistXs = crossingXs
        .map((x) => x + xPerY * (middleY - minY))
        .filter((x) => x > run.minX && x < run.maxX);
      const jointXs = isGreaterThan(run.maxX - run.minX, longestStockMm)
        ? chooseJointXs({ min: run.minX, max: run.maxX }, joistXs, {
            maxLengthMm: longestStockMm - skewMm,
            joistSpacingMm: getJoistSpacingMm(layer.section) / crossingSine,
            previousJointXs,
            startsShort: rowIndex % 2 === 1,
          })
        : [];
      const cutXs = jointXs.map((x) => x - xPerY * middleY);
      for (const piece of splitAtJoints(ring, cutXs, xPerY)) {
        addBoard(context, 'board', axes, piece, rowNotches);
      }

      const bearingXs = getBearingXs(run, joistXs, skewMm);
      bearingCount += bearingXs.length + jointXs.length;
      rowJointXs.push(...jointXs);
      if (bearingXs.length === 2 && isGreaterThan(bearingXs[1] - bearingXs[0], maxSingleSpanMm)) {
        const center = getPlanPoint(axes, (bearingXs[0] + bearingXs[1]) / 2, middleY);
        if (fitBlock(layer, center, getNormal(zone.joistDirection), NAILER_SIZE)) bearingCount++;
      }
    }
    previousJointXs = rowJointXs;
  }
  return bearingCount;
}
