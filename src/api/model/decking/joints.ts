import { findMinBy } from '../../collections';
import { clipToHalfPlane, type Rings } from '../../geometry/halfPlane';
import type { Point } from '../../geometry/point';
import type { Range } from '../../units/range';
import { divideRoundingUp, isAtMost, isGreaterThan } from '../../units/tolerance';

export interface JointRules {
  /** The greatest distance between joints. */
  maxLengthMm: number;
  joistSpacingMm: number;
  /** The joints of the row before, which these must not line up with. */
  previousJointXs: readonly number[];
  /** Alternate rows start with their short piece. */
  startsShort: boolean;
}

/** Each fault outweighs all those below it, and any distance from the target. */
const ALIGNED_JOINT_PENALTY = 4e6;
const SINGLE_SPAN_PENALTY = 2e6;
const EXTRA_PIECE_PENALTY = 1e6;
/** In joist spacings: more than one span, with room for a short end bay. */
const MIN_SPAN_COUNT = 1.5;

/** A row is full pieces and one of half their length, so that alternate rows form a running bond. */
function getTargetLengthMm(lengthMm: number, maxLengthMm: number, isShort: boolean): number {
  const pieceCount = divideRoundingUp(lengthMm, maxLengthMm);
  const fullLengthMm = Math.min(maxLengthMm, lengthMm / (pieceCount - 0.5));
  return isShort ? lengthMm - (pieceCount - 1) * fullLengthMm : fullLengthMm;
}

/** Chooses where a run is jointed, from the ordered positions of the framing under it. */
export function chooseJointXs(
  run: Range,
  bearingXs: readonly number[],
  rules: JointRules,
): number[] {
  const { maxLengthMm, previousJointXs, startsShort } = rules;
  const minDistanceMm = MIN_SPAN_COUNT * rules.joistSpacingMm;
  const jointXs: number[] = [];
  let startX = run.min;
  let firstIndex = 0;
  while (isGreaterThan(run.max - startX, maxLengthMm)) {
    const lengthMm = run.max - startX;
    const isShort = startsShort && jointXs.length === 0;
    const targetX = startX + getTargetLengthMm(lengthMm, maxLengthMm, isShort);
    const maxRemainderMm = (divideRoundingUp(lengthMm, maxLengthMm) - 1) * maxLengthMm;
    const minX = startX + minDistanceMm;
    const maxX = startX + maxLengthMm;
    while (bearingXs[firstIndex] <= startX) firstIndex++;
    let endIndex = firstIndex;
    while (isAtMost(bearingXs[endIndex], maxX)) endIndex++;
    const nearJointXs = previousJointXs.filter((x) => Math.abs(x - targetX) < maxLengthMm);

    const jointX = findMinBy(bearingXs.slice(firstIndex, endIndex), (x) => {
      let penalty = Math.abs(x - targetX);
      for (const nearX of nearJointXs) {
        if (Math.abs(x - nearX) < minDistanceMm) penalty += ALIGNED_JOINT_PENALTY;
      }
      if (x < minX || run.max - x < minDistanceMm) penalty += SINGLE_SPAN_PENALTY;
      if (isGreaterThan(run.max - x, maxRemainderMm)) penalty += EXTRA_PIECE_PENALTY;
      return penalty;
    });
    // No joist crosses a sliver that lies along a rim, and the rim carries a joint anywhere.
    startX = jointX ?? targetX;
    jointXs.push(startX);
  }
  return jointXs;
}

/** Cuts a ring at each joint, in order. A cut passes through (x, 0) and leans by `xPerY`. */
export function splitAtJoints(
  ring: readonly Point[],
  jointXs: readonly number[],
  xPerY = 0,
): Rings {
  if (jointXs.length === 0) return [ring];
  const cutNormal = { x: 1 / Math.hypot(1, xPerY), y: -xPerY / Math.hypot(1, xPerY) };
  const backward = { x: -cutNormal.x, y: -cutNormal.y };
  const pieces: (readonly Point[])[] = [];
  let remainder: Rings = [ring];
  for (const x of jointXs) {
    const origin = { x, y: 0 };
    pieces.push(...clipToHalfPlane(remainder, { origin, normal: backward }));
    remainder = clipToHalfPlane(remainder, { origin, normal: cutNormal });
  }
  return pieces.concat(remainder);
}
