import { measureTextEm } from '../../drawing/placedText';
import { createHeading, createText, type PageBlock, type PageColumn } from './blocks';
import type { PaletteColor } from './palette';
import { renderRectangle, renderRule, translateSvg, type PathStyle } from './svg';

const FONT_SIZE_PT = 8;
const PADDING_X_PT = 4;
const PADDING_Y_PT = 2.5;
const ROW_RULE: PathStyle = { stroke: 'rule', strokeWidthPt: 0.2 };
const DOTTED_ROW_RULE: PathStyle = { ...ROW_RULE, strokeWidthPt: 0.4, dashesPt: [0.4, 2.4] };
/** A split table leaves at least this many rows on each side of the break. */
const MIN_SPLIT_ROW_COUNT = 3;
const FACT_LABEL_SHARE = 0.37;
const MAX_FACT_LABEL_WIDTH_PT = 135;

const ROW_STYLES = {
  header: { fill: 'bandFill', color: 'onBand', isBold: true },
  group: { fill: 'softFill', color: 'primary', isBold: true },
  total: { fill: 'softFill', color: 'text', isBold: true },
  failure: { fill: 'failFill', color: 'text', isBold: true },
  body: { fill: 'stripeFill', color: 'text', isBold: false },
} satisfies Record<string, { fill: PaletteColor; color: PaletteColor; isBold: boolean }>;

export interface PdfTableRow {
  /** A single cell spans the table. */
  cells: readonly string[];
  kind?: keyof typeof ROW_STYLES;
}

interface PdfTable {
  titles?: readonly string[];
  /** The indexes of the columns that are aligned to the right. */
  numericColumns?: readonly number[];
  rows: readonly PdfTableRow[];
}

/** A label and its value. */
export type Fact = readonly [label: string, value: string];

/** Narrow columns get the width of their text. The widest share what is left, and wrap. */
function getColumnWidthsPt(rows: readonly (readonly string[])[], tableWidthPt: number): number[] {
  const naturalWidthsPt: number[] = [];
  for (const cells of rows.filter((row) => row.length > 1))
    cells.forEach((cell, index) => {
      const widthPt = Math.ceil(measureTextEm(cell) * FONT_SIZE_PT + 0.5) + 2 * PADDING_X_PT;
      naturalWidthsPt[index] = Math.max(naturalWidthsPt[index] ?? 0, widthPt);
    });
  let remainingPt = tableWidthPt;
  const ascendingWidthsPt = [...naturalWidthsPt].sort((first, second) => first - second);
  for (const [index, widthPt] of ascendingWidthsPt.entries()) {
    const sharePt = remainingPt / (ascendingWidthsPt.length - index);
    if (widthPt > sharePt) return naturalWidthsPt.map((naturalPt) => Math.min(naturalPt, sharePt));
    remainingPt -= widthPt;
  }
  return naturalWidthsPt.map((widthPt) => (widthPt * tableWidthPt) / (tableWidthPt - remainingPt));
}

/** One block per row, so that a long table continues on the next page under its header. */
export function createTable(
  column: PageColumn,
  { titles, numericColumns = [], rows }: PdfTable,
  columnWidthsPt?: number[],
): PageBlock[] {
  const { widthPt, palette } = column;
  const widthsPt =
    columnWidthsPt ?? getColumnWidthsPt([titles ?? [], ...rows.map(({ cells }) => cells)], widthPt);

  function createRow({ cells, kind = 'body' }: PdfTableRow, rowIndex: number): PageBlock {
    const { fill, color, isBold } = ROW_STYLES[kind];
    let x = PADDING_X_PT;
    let heightPt = 0;
    let svg = '';
    cells.forEach((cell, index) => {
      const cellWidthPt = cells.length === 1 ? widthPt : widthsPt[index];
      const anchor = numericColumns.includes(index) && cells.length > 1 ? 'end' : undefined;
      const text = createText({ widthPt: cellWidthPt - 2 * PADDING_X_PT, palette }, cell, {
        sizePt: FONT_SIZE_PT,
        color,
        isBold,
        anchor,
      });
      svg += translateSvg(text.svg, x, PADDING_Y_PT);
      heightPt = Math.max(heightPt, text.heightPt + 2 * PADDING_Y_PT);
      x += cellWidthPt;
    });
    const isFilled = !palette.isInkSaving && (kind !== 'body' || rowIndex % 2 === 0);
    const background = isFilled
      ? renderRectangle({ x: 0, y: 0, width: widthPt, height: heightPt }, { fill }, palette)
      : '';
    const rule = palette.isInkSaving && kind === 'body' ? DOTTED_ROW_RULE : ROW_RULE;
    return { svg: background + renderRule(heightPt, widthPt, rule, palette) + svg, heightPt };
  }

  const header = titles && createRow({ cells: titles, kind: 'header' }, 0);
  const canSplitAfter = (rowCount: number): boolean =>
    rowCount === rows.length ||
    (Math.min(rowCount, rows.length - rowCount) >= MIN_SPLIT_ROW_COUNT &&
      rows[rowCount - 1].kind !== 'group');
  return [
    ...(header ? [{ ...header, isKeptWithNext: true }] : []),
    ...rows.map((row, index) => ({
      ...createRow(row, index),
      isKeptWithNext: !canSplitAfter(index + 1),
      continuationHeader: header,
    })),
  ];
}

/** A table of labels and values under a heading, which is repeated after a break. */
export function createFactTable(
  column: PageColumn,
  title: string,
  facts: readonly Fact[],
  note?: string,
): PageBlock[] {
  const labelWidthPt = Math.min(MAX_FACT_LABEL_WIDTH_PT, column.widthPt * FACT_LABEL_SHARE);
  const rows = createTable(column, { rows: facts.map((cells) => ({ cells })) }, [
    labelWidthPt,
    column.widthPt - labelWidthPt,
  ]);
  const continuationHeader = createHeading(column, title);
  return [
    createHeading(column, title, note),
    ...rows.map((row) => ({ ...row, continuationHeader })),
  ];
}
