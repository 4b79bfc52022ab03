import type { Palette, PaletteColor } from './palette';
import { renderRectangle, renderText, translateSvg, type FontStyle, type PathStyle } from './svg';
import { wrapText } from './wrapText';

/** A part of a page that is never split. Its top left corner is at the origin. */
export interface PageBlock {
  svg: string;
  heightPt: number;
  /** Dropped at the top of a column. */
  spaceBeforePt?: number;
  isKeptWithNext?: boolean;
  startsColumn?: boolean;
  /** Repeated above this block when it starts a column, such as its table's header. */
  continuationHeader?: PageBlock;
}

/** What a block is laid out in. */
export interface PageColumn {
  widthPt: number;
  palette: Palette;
}

export const PDF_FONTS = {
  display: { sizePt: 20, isBold: true },
  heading: { sizePt: 11.5, isBold: true, color: 'primary' },
  strong: { sizePt: 9, isBold: true },
  body: { sizePt: 8.5 },
  note: { sizePt: 7.5, color: 'textSecondary' },
  caption: { sizePt: 6.5, color: 'textSecondary' },
} satisfies Record<string, FontStyle>;

export const LINE_HEIGHT_EM = 1.3;
export const GAP_PT = 6;
export const GUTTER_PT = 18;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

export function createText(
  { widthPt, palette }: PageColumn,
  text: string,
  font: FontStyle = PDF_FONTS.body,
): PageBlock {
  const lineHeightPt = LINE_HEIGHT_EM * font.sizePt;
  const x = widthPt * ANCHOR_FRACTIONS[font.anchor ?? 'start'];
  const lines = wrapText(text, widthPt / font.sizePt);
  return {
    svg: lines
      .map((line, index) => renderText(line, { x, y: (index + 0.5) * lineHeightPt }, font, palette))
      .join(''),
    heightPt: lines.length * lineHeightPt,
  };
}

export function addSpaceBefore(block: PageBlock, spaceBeforePt = GUTTER_PT): PageBlock {
  return { ...block, spaceBeforePt };
}

export function stackBlocks(blocks: readonly PageBlock[]): PageBlock {
  let heightPt = 0;
  const parts = blocks.map((block, index) => {
    const y = heightPt + (index === 0 ? 0 : (block.spaceBeforePt ?? 0));
    heightPt = y + block.heightPt;
    return translateSvg(block.svg, 0, y);
  });
  return { svg: parts.join(''), heightPt, spaceBeforePt: blocks.at(0)?.spaceBeforePt };
}

/** A title and an optional note, which stay with the block that follows. */
export function createHeading(
  column: PageColumn,
  title: string,
  note?: string,
  font: FontStyle = PDF_FONTS.heading,
): PageBlock {
  const { svg, heightPt } = stackBlocks([
    createText(column, title, font),
    ...(note ? [createText(column, note, PDF_FONTS.note)] : []),
  ]);
  return {
    svg,
    heightPt: heightPt + GAP_PT / 2,
    spaceBeforePt: LINE_HEIGHT_EM * font.sizePt,
    isKeptWithNext: true,
  };
}

/** A caption over its lines, the first in bold. With no text it leaves a line to fill in by hand. */
export function createField(
  column: PageColumn,
  caption: string,
  lines: readonly string[],
): PageBlock {
  const [firstLine = '', ...otherLines] = lines.filter(Boolean);
  return stackBlocks([
    createText(column, caption.toUpperCase(), PDF_FONTS.caption),
    createText(column, firstLine, PDF_FONTS.strong),
    ...otherLines.map((line) => createText(column, line, { ...PDF_FONTS.note, color: 'text' })),
  ]);
}

/** One of `count` equal columns with gutters between them. */
export function divideColumn(column: PageColumn, count: number): PageColumn {
  return { ...column, widthPt: (column.widthPt - (count - 1) * GUTTER_PT) / count };
}

/** Sets blocks side by side. Each was laid out in `column`. */
export function joinBlocks(column: PageColumn, blocks: readonly PageBlock[]): PageBlock {
  return {
    svg: blocks
      .map(({ svg }, index) => translateSvg(svg, index * (column.widthPt + GUTTER_PT), 0))
      .join(''),
    heightPt: Math.max(0, ...blocks.map(({ heightPt }) => heightPt)),
  };
}

/** A padded box. Without ink for a fill, it is outlined. */
export function createPanel(
  { widthPt, palette }: PageColumn,
  fill: PaletteColor,
  paddingPt: number,
  createContent: (column: PageColumn) => PageBlock,
): PageBlock {
  const content = createContent({ widthPt: widthPt - 2 * paddingPt, palette });
  const heightPt = content.heightPt + 2 * paddingPt;
  const style: PathStyle = palette.isInkSaving ? { stroke: 'rule' } : { fill };
  const box = renderRectangle({ x: 0, y: 0, width: widthPt, height: heightPt }, style, palette);
  return { svg: box + translateSvg(content.svg, paddingPt, paddingPt), heightPt };
}

/** Scales down text that would overflow a fixed area. Never use it on a drawing that has a scale. */
export function shrinkToHeight(block: PageBlock, maxHeightPt: number): PageBlock {
  if (block.heightPt <= maxHeightPt) return block;
  return {
    svg: translateSvg(block.svg, 0, 0, maxHeightPt / block.heightPt),
    heightPt: maxHeightPt,
  };
}
