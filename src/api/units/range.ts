import { createFailure, createSuccess, type Result } from '../result';
import { MM_PER_INCH } from './conversion';
import { LENGTH_TOLERANCE_MM } from './tolerance';

/** An inclusive range of valid input. The name of each value gives the unit. */
export interface Range {
  min: number;
  max: number;
}

/** Half of the 1/16 in display step, so that a limit can be typed exactly as it is displayed. */
export const LENGTH_ENTRY_TOLERANCE_MM = MM_PER_INCH / 32 + LENGTH_TOLERANCE_MM;

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

/** Clamps a value that is at most `tolerance` outside the range, and refuses one further out. */
export function fitToRange(
  value: number,
  range: Range,
  tolerance: number,
): Result<number, 'out_of_range'> {
  const clampedValue = clampToRange(value, range);
  return Math.abs(clampedValue - value) <= tolerance
    ? createSuccess(clampedValue)
    : createFailure('out_of_range');
}
