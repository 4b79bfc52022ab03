import { MM_PER_FOOT, MM_PER_INCH } from '../units/conversion';
import { getLoadRatio, getTableLoadPsf, type DesignLoad } from './designLoad';
import { interpolateRow } from './interpolateRow';
import type { LedgerFastener } from './tableInputs';
import { LEDGER_FASTENER_TABLE, LEDGER_JOIST_SPAN_COLUMNS_FT } from './tables/ledgerFastenerTable';

const COLUMNS_MM = LEDGER_JOIST_SPAN_COLUMNS_FT.map((spanFt) => spanFt * MM_PER_FOOT);

export interface LedgerFastenerQuery {
  fastener: LedgerFastener;
  joistSpanMm: number;
  designLoad: DesignLoad;
}

/** R507.9.1.3. Null outside the table. */
export function getLedgerFastenerSpacingMm({
  fastener,
  joistSpanMm,
  designLoad,
}: LedgerFastenerQuery): number | null {
  const row = LEDGER_FASTENER_TABLE[getTableLoadPsf(designLoad)][fastener];
  const spacingIn = interpolateRow(COLUMNS_MM, row, joistSpanMm * getLoadRatio(designLoad));
  return spacingIn === null ? null : spacingIn * MM_PER_INCH;
}
