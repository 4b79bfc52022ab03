import { groupBy } from '../../collections';
import type { DrawingSource } from '../../drawing/drawing';
import type { BillLine, CutListGroup } from '../../estimate/estimate';
import {
  describeCuts,
  describeItem,
  describeProduct,
  describePurchaseQuantity,
  describeRequiredQuantity,
} from '../../estimate/labels';
import { formatLength } from '../../units/formatLength';
import { formatNumber } from '../../units/formatNumber';
import { listColumnTitles } from '../columnTitles';
import { createHeading, type PageBlock, type PageColumn } from '../pdf/blocks';
import { createTable, type PdfTableRow } from '../pdf/table';
import { joinPhrases } from './phrases';

export function createCutListTable(
  { project, t }: DrawingSource,
  column: PageColumn,
  cutList: readonly CutListGroup[],
): PageBlock[] {
  const { units } = project;
  const rows = cutList
    .flatMap((group) => group.rows)
    .map((row) => ({
      cells: [
        row.mark,
        t(`lumber.member.${row.memberType}`),
        describeProduct(row.product, t, units),
        joinPhrases(describeCuts(row, t, units)),
        formatNumber(row.memberIds.length),
        formatLength(row.lengthMm, units),
      ],
    }));
  return [
    createHeading(column, t('exports.kinds.cutList.title'), t('materials.notes.cutList')),
    ...createTable(column, {
      titles: listColumnTitles(t, ['mark', 'part', 'material', 'cuts', 'quantity', 'length']),
      numericColumns: [4, 5],
      rows,
    }),
  ];
}

export function createPurchaseTable(
  { project, t }: DrawingSource,
  column: PageColumn,
  lines: readonly BillLine[],
): PageBlock[] {
  const { units } = project;
  const rows = [...groupBy(lines, ({ category }) => category)].flatMap(
    ([category, categoryLines]): PdfTableRow[] => [
      { kind: 'group', cells: [t(`items.category.${category}`)] },
      ...categoryLines.map((line) => ({
        cells: [
          joinPhrases([
            describeItem(line.item, t, units),
            ...(line.isSpecialOrder ? [t('items.specialOrder')] : []),
          ]),
          describeRequiredQuantity(line, t, units),
          describePurchaseQuantity(line, t),
        ],
      })),
    ],
  );
  return [
    createHeading(column, t('exports.kinds.purchaseList.title'), t('materials.notes.purchase')),
    ...createTable(column, {
      titles: listColumnTitles(t, ['item', 'required', 'purchase']),
      numericColumns: [1, 2],
      rows,
    }),
  ];
}
