import type { TableLoadPsf } from '../designLoad';
import type { LedgerFastener } from '../tableInputs';

export const LEDGER_JOIST_SPAN_COLUMNS_FT = [6, 8, 10, 12, 14, 16, 18];

/** Table R507.9.1.3(1), on-center spacing of ledger fasteners in inches. */
export const LEDGER_FASTENER_TABLE: Record<TableLoadPsf, Record<LedgerFastener, number[]>> = {
  40: {
    lag_screw: [30, 23, 18, 15, 13, 11, 10],
    bolt: [36, 36, 34, 29, 24, 21, 19],
    bolt_thick_sheathing: [36, 36, 29, 24, 21, 18, 16],
  },
  50: {
    lag_screw: [29, 22, 17, 14, 12, 11, 9],
    bolt: [36, 36, 33, 27, 23, 20, 18],
    bolt_thick_sheathing: [36, 35, 28, 23, 20, 17, 15],
  },
  60: {
    lag_screw: [25, 18, 15, 12, 10, 9, 8],
    bolt: [36, 35, 28, 23, 20, 17, 15],
    bolt_thick_sheathing: [36, 30, 24, 20, 17, 15, 13],
  },
  70: {
    lag_screw: [22, 16, 13, 11, 9, 8, 7],
    bolt: [36, 31, 25, 20, 17, 15, 13],
    bolt_thick_sheathing: [35, 26, 21, 17, 15, 13, 11],
  },
};
