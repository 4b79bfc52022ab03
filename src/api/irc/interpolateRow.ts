import { isAtMost, isSameLength } from '../units/tolerance';

/**
 * Reads a table row at `input`, interpolating between columns as the code's footnotes allow.
 * An input below the first column reads that column. The result is null past the last column and
 * next to a cell of 0 (not permitted), because the code allows no extrapolation.
 */
export function interpolateRow(
  columns: readonly number[],
  cells: readonly number[],
  input: number,
): number | null {
  const upperIndex = columns.findIndex((column) => isAtMost(input, column));
  if (upperIndex === -1 || cells[upperIndex] === 0) return null;
  if (upperIndex === 0 || isSameLength(input, columns[upperIndex])) return cells[upperIndex];

  const lowerIndex = upperIndex - 1;
  const fraction = (input - columns[lowerIndex]) / (columns[upperIndex] - columns[lowerIndex]);
  return cells[lowerIndex] + fraction * (cells[upperIndex] - cells[lowerIndex]);
}
