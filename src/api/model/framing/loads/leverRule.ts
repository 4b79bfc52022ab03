import { isSameLength } from '../../../units/tolerance';

/** A load spread evenly between two distances along a member. */
export interface SpreadLoad {
  startMm: number;
  endMm: number;
  loadLb: number;
}

/**
 * The reaction at each of two or more ascending supports, treating each span as simply supported.
 * A load on an overhang levers on the span next to it, so the reactions balance force and moment.
 */
export function getReactionsLb(
  supportsMm: readonly number[],
  loads: readonly SpreadLoad[],
): number[] {
  const reactionsLb = supportsMm.map(() => 0);
  const lastSpanIndex = supportsMm.length - 2;
  for (const { startMm, endMm, loadLb } of loads) {
    const isPointLoad = isSameLength(startMm, endMm);
    for (let index = 0; index <= lastSpanIndex; index++) {
      const fromMm = index === 0 ? startMm : Math.max(startMm, supportsMm[index]);
      const toMm = index === lastSpanIndex ? endMm : Math.min(endMm, supportsMm[index + 1]);
      if (toMm < fromMm) continue;

      const spanLoadLb = isPointLoad ? loadLb : (loadLb * (toMm - fromMm)) / (endMm - startMm);
      const farShare =
        ((fromMm + toMm) / 2 - supportsMm[index]) / (supportsMm[index + 1] - supportsMm[index]);
      reactionsLb[index] += spanLoadLb * (1 - farShare);
      reactionsLb[index + 1] += spanLoadLb * farShare;
      if (isPointLoad || toMm === endMm) break;
    }
  }
  return reactionsLb;
}
