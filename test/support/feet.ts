import type { Point } from '../../src/api/geometry/point';
import { MM_PER_FOOT } from '../../src/api/units/conversion';

export function createPointFromFeet([xFt, yFt]: number[]): Point {
  return { x: xFt * MM_PER_FOOT, y: yFt * MM_PER_FOOT };
}

/** Rounds away floating-point error and -0, so that a result can be compared with a literal. */
export function convertToFeet(lengthMm: number): number {
  return Number((lengthMm / MM_PER_FOOT).toFixed(6)) + 0;
}

/** Reads `'0,0 16,0 16,12'`. */
export function parsePoints(text: string): number[][] {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

/** Writes a ring in feet, in the form that `parsePoints` reads. */
export function formatRingFt(ring: readonly Point[]): string {
  return ring.map(({ x, y }) => `${convertToFeet(x)},${convertToFeet(y)}`).join(' ');
}
