/** An inclusive range of valid input. The name of each value gives the unit. */
export interface Range {
  min: number;
  max: number;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
