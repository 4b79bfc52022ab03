import { findMinBy } from '../../collections';
import { divideRoundingUp, isAtMost, isGreaterThan } from '../../units/tolerance';

/** Positions are distances along the member. */
export interface JointRequest {
  startMm: number;
  endMm: number;
  /** Where a joint is allowed, in ascending order. */
  candidatesMm: readonly number[];
  longestStockMm: number;
  /** How far each piece runs past a joint. */
  lapMm?: number;
  /** Used only where no other candidate is within reach. */
  avoidedMm?: readonly number[];
}

/**
 * Divides a member into the fewest, most equal pieces that fit the stock. Where no candidate is
 * within reach, the piece runs to the next one and becomes a special order.
 */
export function chooseJoints({
  startMm,
  endMm,
  candidatesMm,
  longestStockMm,
  lapMm = 0,
  avoidedMm = [],
}: JointRequest): number[] {
  const jointsMm: number[] = [];
  let pieceStartMm = startMm;
  let remainingCandidatesMm = candidatesMm;
  while (isGreaterThan(endMm - pieceStartMm, longestStockMm) && remainingCandidatesMm.length > 0) {
    const pieceCount = divideRoundingUp(endMm - pieceStartMm, longestStockMm);
    const targetMm = pieceStartMm + (endMm - pieceStartMm) / pieceCount;
    const reachableMm = remainingCandidatesMm.filter((candidateMm) =>
      isAtMost(candidateMm + lapMm - pieceStartMm, longestStockMm),
    );
    const efficientMm = reachableMm.filter(
      (candidateMm) => divideRoundingUp(endMm - candidateMm + lapMm, longestStockMm) < pieceCount,
    );
    const isAllowed = (candidateMm: number): boolean => !avoidedMm.includes(candidateMm);
    const optionsMm =
      [efficientMm.filter(isAllowed), reachableMm.filter(isAllowed), reachableMm].find(
        (list) => list.length > 0,
      ) ?? [];
    const jointMm =
      findMinBy(optionsMm, (candidateMm) => Math.abs(candidateMm - targetMm)) ??
      remainingCandidatesMm[0];

    jointsMm.push(jointMm);
    pieceStartMm = jointMm - lapMm;
    remainingCandidatesMm = remainingCandidatesMm.filter((candidateMm) => candidateMm > jointMm);
  }
  return jointsMm;
}
