import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { isGreaterThan } from '../../../units/tolerance';
import type { SupportedJoist } from './bearings';
import type { Joist } from './joist';

/** The space between two neighboring joists. */
export interface JoistBay<T extends SupportedJoist> {
  left: T;
  right: T;
}

function areSideBySide(first: Joist, second: Joist): boolean {
  return Math.min(first.end.y, second.end.y) > Math.max(first.start.y, second.start.y);
}

/** Pairs each joist with those beside it in the next column. `joists` are in order of x. */
export function listJoistBays<T extends SupportedJoist>(
  joists: readonly T[],
  spacingMm: number,
): JoistBay<T>[] {
  return joists.flatMap((left, index) => {
    const bays: JoistBay<T>[] = [];
    for (let rightIndex = index + 1; rightIndex < joists.length; rightIndex++) {
      const right = joists[rightIndex];
      const isNextColumn = bays.length === 0 || right.joist.start.x === bays[0].right.joist.start.x;
      if (
        !isNextColumn ||
        isGreaterThan(right.joist.start.x - left.joist.start.x, spacingMm + LUMBER_THICKNESS_MM)
      )
        break;
      if (areSideBySide(left.joist, right.joist)) bays.push({ left, right });
    }
    return bays;
  });
}
