import type { DrawingSource } from '../../drawing/drawing';
import { getTextWidthEm } from '../../drawing/placedText';
import type { StockPattern, StockPlan } from '../../estimate/estimate';
import {
  describeOffcut,
  describePatternCuts,
  describeProduct,
  describeStockLength,
} from '../../estimate/labels';
import { KERF_MM } from '../../estimate/stockPlan';
import { MM_PER_FOOT } from '../../units/conversion';
import { formatShortLength } from '../../units/formatLength';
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
import { createTable } from '../pdf/table';
import { joinPhrases } from './phrases';

const BOARD_HEIGHT_PT = 12;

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
