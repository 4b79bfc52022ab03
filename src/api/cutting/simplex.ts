// A revised simplex method. Column generation needs dual values and a basis that it can resume
// from after adding columns, which the JavaScript LP libraries do not expose.

/** A variable of the program. A row's coefficient is the number of times that it is listed. */
export interface Column {
  cost: number;
  suppliedRows: number[];
  /** A row with coefficient −1. */
  consumedRow?: number;
}

export interface Basis {
  columns: Column[];
  /** The value of each basic variable. */
  amounts: Float64Array;
  /** The marginal cost of one more unit of each row. */
  duals: Float64Array;
  inverse: Float64Array[];
}

const PIVOT_TOLERANCE = 1e-7;
const ZERO_TOLERANCE = 1e-12;

/** `columns[row]` must supply one unit of `row` and nothing else. */
export function createIdentityBasis(columns: Column[], rowDemands: readonly number[]): Basis {
  return {
    columns,
    amounts: Float64Array.from(rowDemands),
    duals: Float64Array.from(columns, (column) => column.cost),
    inverse: columns.map((_, row) => new Float64Array(columns.length).fill(1, row, row + 1)),
  };
}

function multiplyByColumn(vector: Float64Array, { suppliedRows, consumedRow }: Column): number {
  let product = consumedRow === undefined ? 0 : -vector[consumedRow];
  for (let index = 0; index < suppliedRows.length; index++) product += vector[suppliedRows[index]];
  return product;
}

/** Negative when bringing `column` into the basis lowers the cost. */
function getReducedCost(basis: Basis, column: Column): number {
  return column.cost - multiplyByColumn(basis.duals, column);
}

/** The column that lowers the cost fastest, or null when none lowers it. */
export function findEnteringColumn(
  basis: Basis,
  columns: readonly Column[],
  tolerance: number,
): Column | null {
  let enteringColumn: Column | null = null;
  let minReducedCost = -tolerance;
  for (let index = 0; index < columns.length; index++) {
    const reducedCost = getReducedCost(basis, columns[index]);
    if (reducedCost < minReducedCost) {
      enteringColumn = columns[index];
      minReducedCost = reducedCost;
    }
  }
  return enteringColumn;
}

function findLeavingIndex(amounts: Float64Array, direction: readonly number[]): number {
  let leavingIndex = -1;
  let minRatio = Infinity;
  for (let index = 0; index < direction.length; index++) {
    if (direction[index] > PIVOT_TOLERANCE && amounts[index] / direction[index] < minRatio) {
      leavingIndex = index;
      minRatio = amounts[index] / direction[index];
    }
  }
  return leavingIndex;
}

/** One pivot, in place. */
export function enterColumn(basis: Basis, column: Column): void {
  const { columns, amounts, duals, inverse } = basis;
  const direction = inverse.map((inverseRow) => multiplyByColumn(inverseRow, column));
  const leavingIndex = findLeavingIndex(amounts, direction);
  // No cost is negative, so only rounding error can make the program look unbounded.
  if (leavingIndex < 0) return;

  const pivotRow = inverse[leavingIndex];
  const nonzeroIndexes: number[] = [];
  for (let index = 0; index < pivotRow.length; index++) {
    pivotRow[index] /= direction[leavingIndex];
    if (Math.abs(pivotRow[index]) > ZERO_TOLERANCE) nonzeroIndexes.push(index);
  }
  function addPivotRow(target: Float64Array, factor: number): void {
    for (let position = nonzeroIndexes.length - 1; position >= 0; position--) {
      const index = nonzeroIndexes[position];
      target[index] += factor * pivotRow[index];
    }
  }

  addPivotRow(duals, getReducedCost(basis, column));
  columns[leavingIndex] = column;
  amounts[leavingIndex] /= direction[leavingIndex];
  for (let index = 0; index < direction.length; index++) {
    if (index === leavingIndex || Math.abs(direction[index]) <= ZERO_TOLERANCE) continue;
    addPivotRow(inverse[index], -direction[index]);
    amounts[index] -= direction[index] * amounts[leavingIndex];
  }
}
