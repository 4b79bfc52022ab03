import { groupBy } from '../../collections';
import type { DrawingSource } from '../../drawing/drawing';
import { getTextWidthEm } from '../../drawing/placedText';
import type { BillLine, CutListGroup, StockPattern, StockPlan } from '../../estimate/estimate';
import {
  describeCuts,
  describeItem,
  describeOffcut,
  describePatternCuts,
  describeProduct,
  describePurchaseQuantity,
  describeRequiredQuantity,
  describeStockLength,
} from '../../estimate/labels';
import { KERF_MM } from '../../estimate/stockPlan';
import { MM_PER_FOOT } from '../../units/conversion';
import { formatLength, formatShortLength } from '../../units/formatLength';
import { formatNumber } from '../../units/formatNumber';
import { listColumnTitles } from '../columnTitles';
import {
  addSpaceBefore,
  createHeading,
  createText,
  divideColumn,
  GAP_PT,
  joinBlocks,
  PDF_FONTS,
  stackBlocks,
  type PageBlock,
  type PageColumn,
} from '../pdf/blocks';
import { PRINT_STYLES } from '../pdf/drawingSvg';
import { splitIntoChunks } from '../pdf/paginate';
import { renderRectangle, renderText, type FontStyle, type PathStyle } from '../pdf/svg';
import { createTable, type PdfTableRow } from '../pdf/table';
import { joinPhrases } from './documentContext';

const BOARD_HEIGHT_PT = 12;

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
        describeCuts(row, t, units).join(', '),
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

/** One board with its pieces to scale. A piece too narrow for its mark is named only below. */
function createBoardDiagram(
  { palette }: PageColumn,
  { stockLengthFt, slots }: StockPattern,
  pointsPerMm: number,
): PageBlock {
  const renderBar = (x: number, width: number, style: PathStyle): string =>
    renderRectangle({ x, y: 0, width, height: BOARD_HEIGHT_PT }, style, palette);
  const font: FontStyle = { sizePt: PDF_FONTS.caption.sizePt, anchor: 'middle' };
  let svg = renderBar(0, stockLengthFt * MM_PER_FOOT * pointsPerMm, {
    ...PRINT_STYLES.joist,
    fill: 'concreteFill',
  });
  let x = 0;
  for (const { mark, lengthMm } of slots) {
    const widthPt = lengthMm * pointsPerMm;
    svg += renderBar(x, widthPt, PRINT_STYLES.joist);
    if (getTextWidthEm(mark) * font.sizePt <= widthPt)
      svg += renderText(mark, { x: x + widthPt / 2, y: BOARD_HEIGHT_PT / 2 }, font, palette);
    x += widthPt + KERF_MM * pointsPerMm;
  }
  return { svg, heightPt: BOARD_HEIGHT_PT + 1 };
}

function createCuttingDiagram(
  { project, t }: DrawingSource,
  column: PageColumn,
  pattern: StockPattern,
  pointsPerMm: number,
): PageBlock {
  const { units } = project;
  const title = joinPhrases([
    t('materials.boards', { count: pattern.boardCount }),
    describeStockLength(pattern.stockLengthFt, t, units),
    ...(pattern.isSpecialOrder ? [t('items.specialOrder')] : []),
  ]);
  const cuts = describePatternCuts(pattern, t, units).map(
    ({ label, length }) => `${label}: ${length}`,
  );
  return stackBlocks([
    createText(column, title, { sizePt: PDF_FONTS.note.sizePt, isBold: true }),
    createBoardDiagram(column, pattern, pointsPerMm),
    createText(column, joinPhrases([...cuts, describeOffcut(pattern, t, units)]), PDF_FONTS.note),
  ]);
}

export function createCuttingDiagrams(
  source: DrawingSource,
  column: PageColumn,
  stockPlans: readonly StockPlan[],
): PageBlock[] {
  const { project, t } = source;
  const half = divideColumn(column, 2);
  return [
    createHeading(
      column,
      t('documents.cuttingDiagrams'),
      t('materials.notes.diagrams', { kerf: formatShortLength(KERF_MM, project.units) }),
    ),
    ...stockPlans.flatMap(({ product, patterns }) => {
      const pointsPerMm =
        half.widthPt /
        (Math.max(...patterns.map(({ stockLengthFt }) => stockLengthFt)) * MM_PER_FOOT);
      const [header] = createTable(column, {
        titles: [describeProduct(product, t, project.units)],
        rows: [],
      });
      const diagrams = patterns.map((pattern) =>
        createCuttingDiagram(source, half, pattern, pointsPerMm),
      );
      return [
        header,
        ...splitIntoChunks(diagrams, 2).map((pair) => ({
          ...joinBlocks(half, pair),
          continuationHeader: header,
        })),
      ].map((block) => addSpaceBefore(block, GAP_PT));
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
    // On its own pages, which can be handed to the yard.
    {
      ...createHeading(
        column,
        t('exports.kinds.purchaseList.title'),
        t('materials.notes.purchase'),
      ),
      startsColumn: true,
    },
    ...createTable(column, {
      titles: listColumnTitles(t, ['item', 'required', 'purchase']),
      numericColumns: [1, 2],
      rows,
    }),
  ];
}
