import { formatDate } from '../../i18n/formatDate';
import {
  addSpaceBefore,
  createField,
  createPanel,
  createText,
  GAP_PT,
  PDF_FONTS,
  shrinkToHeight,
  stackBlocks,
  type PageBlock,
  type PageColumn,
} from '../pdf/blocks';
import type { Palette } from '../pdf/palette';
import { createScaleBar, formatScale } from '../pdf/scales';
import { renderRectangle, renderRule, translateSvg, type FontStyle } from '../pdf/svg';
import { listBusinessLines, type DocumentContext } from './documentContext';

export const TITLE_BLOCK_WIDTH_PT = 132;
const PADDING_PT = 9;

export interface PermitSheet {
  title: string;
  /** Omitted when the sheet has no drawing, or each drawing gives its own scale. */
  ratio?: number;
  hasDetails?: boolean;
  content: PageBlock;
}

export function getSheetNumber(sheetIndex: number): string {
  return `S-${sheetIndex + 1}`;
}

function createScaleField(
  { project, t }: DocumentContext,
  column: PageColumn,
  { ratio, hasDetails }: PermitSheet,
): PageBlock {
  const caption = t('documents.permit.scale');
  if (ratio === undefined)
    return createField(column, caption, [
      t(hasDetails ? 'documents.permit.scaleAsNoted' : 'documents.permit.noScale'),
    ]);
  return stackBlocks([
    createField(column, caption, [formatScale(ratio, project.units)]),
    addSpaceBefore(createScaleBar(ratio, project.units, column.palette), GAP_PT / 2),
  ]);
}

function createCell({ svg, heightPt }: PageBlock, palette: Palette): PageBlock {
  const rule = renderRule(0, TITLE_BLOCK_WIDTH_PT, { stroke: 'rule', strokeWidthPt: 0.3 }, palette);
  return {
    svg: rule + translateSvg(svg, PADDING_PT, PADDING_PT),
    heightPt: heightPt + 2 * PADDING_PT,
  };
}

function createBand(caption: string, text: string, font: FontStyle, palette: Palette): PageBlock {
  return createPanel({ widthPt: TITLE_BLOCK_WIDTH_PT, palette }, 'bandFill', PADDING_PT, (inner) =>
    stackBlocks([
      createText(inner, caption, { ...PDF_FONTS.strong, color: 'onBand' }),
      addSpaceBefore(createText(inner, text, { ...font, color: 'onBand' })),
    ]),
  );
}

/** The strip down the right edge of each sheet. An empty field is left to fill in by hand. */
export function renderTitleBlocks(
  context: DocumentContext,
  sheets: readonly PermitSheet[],
  heightPt: number,
): string[] {
  const { project, createdAt, language, palette, t } = context;
  const inner = { widthPt: TITLE_BLOCK_WIDTH_PT - 2 * PADDING_PT, palette };
  const frame = { x: 0, y: 0, width: TITLE_BLOCK_WIDTH_PT, height: heightPt };
  const date = createField(inner, t('documents.date'), [formatDate(createdAt, language)]);
  const top = stackBlocks([
    createBand(t('exports.kinds.permit.title'), project.name, PDF_FONTS.heading, palette),
    ...[
      createField(inner, t('documents.permit.owner'), [project.clientName]),
      createField(inner, t('exports.siteAddress'), [project.siteAddress]),
      createField(inner, t('documents.preparedBy'), listBusinessLines(context)),
      createField(inner, t('documents.permit.stamp'), []),
    ].map((field) => createCell(field, palette)),
  ]);
  return sheets.map((sheet, index) => {
    const bottom = stackBlocks([
      createCell(date, palette),
      createCell(createScaleField(context, inner, sheet), palette),
      createBand(sheet.title, getSheetNumber(index), PDF_FONTS.display, palette),
    ]);
    return [
      renderRectangle(frame, { fill: 'stripeFill' }, palette),
      shrinkToHeight(top, heightPt - bottom.heightPt).svg,
      translateSvg(bottom.svg, 0, heightPt - bottom.heightPt),
      renderRectangle(frame, { stroke: 'primary' }, palette),
    ].join('');
  });
}
