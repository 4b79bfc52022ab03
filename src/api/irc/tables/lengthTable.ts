import { MM_PER_FOOT, MM_PER_INCH } from '../../units/conversion';
import type { TableLoadPsf } from '../designLoad';
import type { SpeciesGroup } from '../tableInputs';

/** A length as the code book prints it: feet-inches, or NP for not permitted. */
type LengthCell = `${number}-${number}` | 'NP';

export type LengthTable<RowKey extends string> = Record<
  TableLoadPsf,
  Record<SpeciesGroup, Record<RowKey, readonly LengthCell[]>>
>;

/** The cell's length in millimeters; 0 for NP. */
export function readCellMm(cell: LengthCell): number {
  if (cell === 'NP') return 0;
  const [feet, inches] = cell.split('-');
  return Number(feet) * MM_PER_FOOT + Number(inches) * MM_PER_INCH;
}
