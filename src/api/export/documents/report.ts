// The portrait layout of the quote, the job-site pack and the cost breakdown.
import { formatDate } from '../../i18n/formatDate';
import type { PrintJob } from '../../services';
import {
  addSpaceBefore,
  createField,
  createPanel,
  createText,
  divideColumn,
  GAP_PT,
  joinBlocks,
  PDF_FONTS,
  stackBlocks,
  type PageBlock,
  type PageColumn,
} from '../pdf/blocks';
import { paginateBlocks } from '../pdf/paginate';
import { createPrintJob } from '../pdf/printJob';
import { translateSvg } from '../pdf/svg';
import { listBusinessLines, type DocumentContext } from './documentContext';
import { createPageFooter, PAGE_MARGIN_PT } from './pageFooter';
import { joinPhrases } from './phrases';

const BAND_PADDING_PT = 16;

export interface ReportLayout extends PageColumn {
  /** Of a page's content, between its running header and its footer. */
  heightPt: number;
  /** Of the first page's content, under the letterhead. */
  firstHeightPt: number;
}

function createRunningHeader(
  { project }: DocumentContext,
  column: PageColumn,
  title: string,
): PageBlock {
  return createPanel(column, 'bandFill', 1.5 * GAP_PT, (inner) =>
    createText(inner, joinPhrases([title, project.name]), { ...PDF_FONTS.strong, color: 'onBand' }),
  );
}

function createLetterhead(context: DocumentContext, column: PageColumn, title: string): PageBlock {
  const { project, createdAt, language, t } = context;
  const band = createPanel(column, 'bandFill', BAND_PADDING_PT, (inner) =>
    stackBlocks([
      createText(inner, joinPhrases([title.toUpperCase(), formatDate(createdAt, language)]), {
        ...PDF_FONTS.strong,
        color: 'onBand',
      }),
      createText(inner, project.name, { ...PDF_FONTS.display, color: 'onBand' }),
    ]),
  );
  const third = divideColumn(column, 3);
  const fields = [
    { caption: t('documents.preparedBy'), lines: listBusinessLines(context) },
    { caption: t('documents.client'), lines: [project.clientName] },
    { caption: t('exports.siteAddress'), lines: [project.siteAddress] },
  ]
    .filter(({ lines }) => lines.some(Boolean))
    .map(({ caption, lines }) => createField(third, caption, lines));
  return fields.length > 0
    ? stackBlocks([band, addSpaceBefore(joinBlocks(third, fields), 2 * GAP_PT)])
    : band;
}

export function renderReport(
  context: DocumentContext,
  title: string,
  createBlocks: (layout: ReportLayout) => PageBlock[],
): PrintJob {
  const { paperSizePt, palette, project, language } = context;
  const column = { widthPt: paperSizePt.width - 2 * PAGE_MARGIN_PT, palette };
  const letterhead = createLetterhead(context, column, title);
  const runningHeader = createRunningHeader(context, column, title);
  const footerY = paperSizePt.height - PAGE_MARGIN_PT - createPageFooter(context, column).heightPt;
  const getContentY = (header: PageBlock): number => PAGE_MARGIN_PT + header.heightPt + 2 * GAP_PT;
  const [firstHeightPt, heightPt] = [letterhead, runningHeader].map(
    (header) => footerY - getContentY(header),
  );
  const contents = paginateBlocks(
    createBlocks({ ...column, firstHeightPt, heightPt }),
    heightPt,
    firstHeightPt,
  );
  const pages = contents.map((content, index) => {
    const header = index === 0 ? letterhead : runningHeader;
    return [
      translateSvg(header.svg, PAGE_MARGIN_PT, PAGE_MARGIN_PT),
      translateSvg(content.svg, PAGE_MARGIN_PT, getContentY(header)),
      translateSvg(
        createPageFooter(context, column, index + 1, contents.length).svg,
        PAGE_MARGIN_PT,
        footerY,
      ),
    ].join('');
  });
  return createPrintJob(pages, paperSizePt, joinPhrases([project.name, title]), language);
}
