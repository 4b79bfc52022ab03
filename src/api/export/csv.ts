import { unparse } from 'papaparse';
import type { DrawingSource } from '../drawing/drawing';
import type { BillLine, CutListGroup } from '../estimate/estimate';
import {
  describeCuts,
  describeItem,
  describeProduct,
  describeRequiredQuantity,
} from '../estimate/labels';
import { MM_PER_INCH } from '../units/conversion';
import { formatLength } from '../units/formatLength';
import { listColumnTitles } from './columnTitles';
import { flattenText } from './userText';

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Enough for a sixteenth of an inch. */
const INCH_DECIMAL_COUNT = 4;

type CsvRow = (string | number)[];

/** The project is a column and not a title, so that the file is one plain table. */
function serializeTable({ project, t }: DrawingSource, titles: string[], rows: CsvRow[]): string {
  const projectName = flattenText(project.name);
  const table = {
    fields: [...titles, t('documents.project')],
    data: rows.map((row) => [...row, projectName]),
  };
  return `${BYTE_ORDER_MARK}${unparse(table, { escapeFormulae: true })}\r\n`;
}

export function serializeCutList(source: DrawingSource, cutList: readonly CutListGroup[]): string {
  const { t } = source;
  const { units } = source.project;
  const isMetric = units === 'metric';
  return serializeTable(
    source,
    [
      ...listColumnTitles(t, ['mark', 'part', 'material', 'quantity', 'length']),
      `${t('documents.columns.length')} (${isMetric ? 'mm' : 'in'})`,
      t('documents.columns.cuts'),
    ],
    cutList
      .flatMap(({ rows }) => rows)
      .map((row) => [
        row.mark,
        t(`lumber.member.${row.memberType}`),
        describeProduct(row.product, t, units),
        row.memberIds.length,
        formatLength(row.lengthMm, units),
        isMetric
          ? Math.round(row.lengthMm)
          : Number((row.lengthMm / MM_PER_INCH).toFixed(INCH_DECIMAL_COUNT)),
        describeCuts(row, t, units).join(', '),
      ]),
  );
}

export function serializePurchaseList(source: DrawingSource, lines: readonly BillLine[]): string {
  const { t } = source;
  const { units } = source.project;
  return serializeTable(
    source,
    listColumnTitles(t, ['category', 'item', 'required', 'purchase', 'notes']),
    lines.map((line) => [
      t(`items.category.${line.category}`),
      describeItem(line.item, t, units),
      line.measure === 'count' ? line.requiredQuantity : describeRequiredQuantity(line, t, units),
      line.purchaseQuantity,
      line.isSpecialOrder ? t('items.specialOrder') : '',
    ]),
  );
}
