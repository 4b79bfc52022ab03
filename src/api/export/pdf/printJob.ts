import type { Size } from '../../drawing/viewport';
import type { Language } from '../../i18n/catalog';
import type { PrintJob } from '../../services';
import type { Paper } from '../exportOptions';
import { escapeMarkup, flattenText } from '../userText';

/** Portrait, in whole points, which is all that Android's print API takes. */
export const PAPER_SIZES_PT: Record<Paper, Size> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
  tabloid: { width: 792, height: 1224 },
};

/** A page as tall as its sheet would, after rounding, spill onto a blank one. */
const PAGE_SHORTFALL_PT = 4;

/**
 * Each page is one SVG that is as wide as the sheet, with a view box in points. It uses no CSS
 * length, because WebKit prints a CSS pixel at 0.8 pt and Chromium at 0.75 pt.
 */
export function createPrintJob(
  pages: readonly string[],
  { width, height }: Size,
  title: string,
  language: Language,
): PrintJob {
  const styles = [
    `@page{size:${width}pt ${height}pt;margin:0}`,
    'html,body{margin:0;background:#fff;-webkit-text-size-adjust:none}',
    'svg{display:block;width:100%;height:auto;break-inside:avoid;stroke-linejoin:round;',
    'font-family:Helvetica,Arial,sans-serif;font-variant-ligatures:none;text-rendering:geometricPrecision;',
    '-webkit-print-color-adjust:exact;print-color-adjust:exact}',
    'svg+svg{break-before:page}',
  ];
  const html = [
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">`,
    `<title>${escapeMarkup(flattenText(title))}</title><style>${styles.join('')}</style></head><body>`,
    ...pages.map(
      (page) => `<svg viewBox="0 0 ${width} ${height - PAGE_SHORTFALL_PT}">${page}</svg>`,
    ),
    '</body></html>',
  ].join('');
  return { html, widthPt: width, heightPt: height };
}
