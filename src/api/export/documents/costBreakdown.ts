import type { Cost } from '../../estimate/estimate';
import { describeItem, describePurchaseQuantity } from '../../estimate/labels';
import type { PrintJob } from '../../services';
import { formatMoney } from '../../units/formatMoney';
import { formatNumber } from '../../units/formatNumber';
import { formatPercent } from '../../units/formatPercent';
import { listColumnTitles } from '../columnTitles';
import { createHeading } from '../pdf/blocks';
import { createTable, type PdfTableRow } from '../pdf/table';
import { createFailureList } from './checkTables';
import type { DocumentContext } from './documentContext';
import { joinPhrases } from './phrases';
import { renderReport } from './report';

function listSummaryRows({ t }: DocumentContext, cost: Cost): PdfTableRow[] {
  const createRow = (label: string, basis: string, cents: number, kind?: 'total'): PdfTableRow => ({
    kind,
    cells: [label, basis, formatMoney(cents, cost.currency)],
  });
  const laborArea = `${formatNumber(cost.laborArea, 2)} ${t(`cost.areaUnit.${cost.laborRate.unit}`)}`;
  return [
    ...cost.categories.map(({ category, amountCents }) =>
      createRow(t(`items.category.${category}`), '', amountCents),
    ),
    createRow(t('cost.materials'), '', cost.materialsCents, 'total'),
    createRow(
      t('cost.salesTax'),
      joinPhrases([formatPercent(cost.salesTaxPercent), t('cost.salesTaxHint')]),
      cost.salesTaxCents,
    ),
    createRow(
      t('cost.labor'),
      `${laborArea} × ${formatMoney(cost.laborRate.cents, cost.currency)}`,
      cost.laborCents,
    ),
    ...cost.extraLines.map(({ label, amountCents }) => createRow(label, '', amountCents)),
    createRow(t('cost.subtotal'), '', cost.subtotalCents, 'total'),
    createRow(t('cost.margin'), formatPercent(cost.marginPercent), cost.marginCents),
    createRow(t('cost.total'), '', cost.totalCents, 'total'),
  ];
}

function listLineRows(
  { project, t }: DocumentContext,
  { categories, currency }: Cost,
): PdfTableRow[] {
  return categories.flatMap(({ category, lines, amountCents }): PdfTableRow[] => [
    {
      kind: 'group',
      cells: [t(`items.category.${category}`), '', '', formatMoney(amountCents, currency)],
    },
    ...lines.map((line) => ({
      cells: [
        describeItem(line.item, t, project.units),
        describePurchaseQuantity(line, t),
        line.unitPriceCents === 0 ? t('cost.noPrice') : formatMoney(line.unitPriceCents, currency),
        formatMoney(line.amountCents, currency),
      ],
    })),
  ]);
}

export function renderCostBreakdown(context: DocumentContext, cost: Cost): PrintJob {
  const { t } = context;
  return renderReport(context, t('documents.cost.title'), (page) => [
    createHeading(page, t('documents.cost.summary')),
    ...createTable(page, {
      titles: listColumnTitles(t, ['item', 'basis', 'amount']),
      numericColumns: [2],
      rows: listSummaryRows(context, cost),
    }),
    createHeading(page, t('cost.materials'), t('materials.notes.purchase')),
    ...createTable(page, {
      titles: listColumnTitles(t, ['item', 'purchase', 'unitPrice', 'amount']),
      numericColumns: [1, 2, 3],
      rows: listLineRows(context, cost),
    }),
    ...createFailureList(context, page),
  ]);
}
