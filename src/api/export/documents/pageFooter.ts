import { summarizeFailures } from '../failures';
import {
  createText,
  GAP_PT,
  GUTTER_PT,
  joinBlocks,
  PDF_FONTS,
  stackBlocks,
  type PageBlock,
  type PageColumn,
} from '../pdf/blocks';
import { renderRule, type FontStyle } from '../pdf/svg';
import type { DocumentContext } from './documentContext';

/** Printers leave about a quarter of an inch of each edge blank. */
export const PAGE_MARGIN_PT = 36;
const PAGE_NUMBER_WIDTH_PT = 90;

/** The failed checks, the disclaimer and the page number. Its height is the same on every page. */
export function createPageFooter(
  context: DocumentContext,
  column: PageColumn,
  pageNumber = 1,
  pageCount = 1,
): PageBlock {
  const { t } = context;
  const { widthPt, palette } = column;
  const textColumn = { palette, widthPt: widthPt - PAGE_NUMBER_WIDTH_PT - GUTTER_PT };
  const numberColumn = { palette, widthPt: PAGE_NUMBER_WIDTH_PT };
  const numberFont: FontStyle = { ...PDF_FONTS.caption, anchor: 'end' };
  return stackBlocks([
    { svg: renderRule(GAP_PT, widthPt, { stroke: 'rule' }, palette), heightPt: 1.5 * GAP_PT },
    joinBlocks(textColumn, [
      stackBlocks([
        ...summarizeFailures(context).map((summary) =>
          createText(textColumn, summary, { ...PDF_FONTS.note, color: 'fail', isBold: true }),
        ),
        createText(textColumn, t('settings.disclaimer'), PDF_FONTS.caption),
      ]),
      stackBlocks([
        createText(numberColumn, t('documents.page', { pageNumber, pageCount }), {
          ...numberFont,
          color: 'text',
          isBold: true,
        }),
        createText(numberColumn, t('documents.madeWith'), numberFont),
      ]),
    ]),
  ]);
}
