/**
 * Lengths are unrounded millimeters, so equal lengths can differ by floating-point error. This
 * tolerance is far above that error and far below anything that can be measured on site.
 */
export const LENGTH_TOLERANCE_MM = 0.001;

export function isSameLength(firstMm: number, secondMm: number): boolean {
  return Math.abs(firstMm - secondMm) <= LENGTH_TOLERANCE_MM;
}

/** False when either value is NaN, so a check never passes on a missing number. */
export function isAtMost(lengthMm: number, limitMm: number): boolean {
  return lengthMm <= limitMm + LENGTH_TOLERANCE_MM;
}

export function isAtLeast(lengthMm: number, limitMm: number): boolean {
  return lengthMm >= limitMm - LENGTH_TOLERANCE_MM;
}

export function isLessThan(lengthMm: number, limitMm: number): boolean {
  return lengthMm < limitMm - LENGTH_TOLERANCE_MM;
}

export function isGreaterThan(lengthMm: number, limitMm: number): boolean {
  return lengthMm > limitMm + LENGTH_TOLERANCE_MM;
}

/** `ceil(lengthMm / stepMm)`, where an exact multiple does not round up. */
export function divideRoundingUp(lengthMm: number, stepMm: number): number {
  // Adding 0 turns the -0 of a zero length into 0.
  return Math.ceil((lengthMm - LENGTH_TOLERANCE_MM) / stepMm) + 0;
}

/** `floor(lengthMm / stepMm)`, where an exact multiple does not round down. */
export function divideRoundingDown(lengthMm: number, stepMm: number): number {
  return Math.floor((lengthMm + LENGTH_TOLERANCE_MM) / stepMm);
}
