// SVG markup in points. Every text passes through `renderText`, which escapes it.
import { BASELINE_OFFSET_EM } from '../../drawing/placedText';
import { getPolygonsPath } from '../../drawing/svgPath';
import type { Size } from '../../drawing/viewport';
import { getBoundsRing } from '../../geometry/localAxes';
import type { Point } from '../../geometry/point';
import { escapeMarkup } from '../userText';
import type { Palette, PaletteColor } from './palette';

export interface PathStyle {
  fill?: PaletteColor;
  stroke?: PaletteColor;
  strokeWidthPt?: number;
  dashesPt?: readonly number[];
}

export interface FontStyle {
  sizePt: number;
  color?: PaletteColor;
  isBold?: boolean;
  anchor?: 'start' | 'middle' | 'end';
}

const DEFAULT_STROKE_WIDTH_PT = 0.5;
/** A black line reads as well as a colored one that is this much wider. */
const INK_SAVING_STROKE_DIVISOR = 1.3;
const STEPS_PER_POINT = 100;

function roundPoints(lengthPt: number): number {
  return Math.round(lengthPt * STEPS_PER_POINT) / STEPS_PER_POINT;
}

export function translateSvg(svg: string, x: number, y: number, scale = 1): string {
  const scaling = scale === 1 ? '' : ` scale(${scale})`;
  return `<g transform="translate(${roundPoints(x)} ${roundPoints(y)})${scaling}">${svg}</g>`;
}

/** `scale` is that of the enclosing group, so that strokes keep their width on paper. */
export function renderPath(path: string, style: PathStyle, palette: Palette, scale = 1): string {
  const { fill, stroke, strokeWidthPt = DEFAULT_STROKE_WIDTH_PT, dashesPt } = style;
  const widthPt = strokeWidthPt / (palette.isInkSaving ? INK_SAVING_STROKE_DIVISOR : 1);
  const attributes = [`fill="${fill ? palette[fill] : 'none'}"`];
  if (stroke)
    attributes.push(`stroke="${palette[stroke]}" stroke-width="${roundPoints(widthPt / scale)}"`);
  if (dashesPt)
    attributes.push(
      `stroke-dasharray="${dashesPt.map((dashPt) => roundPoints(dashPt / scale)).join(' ')}"`,
    );
  return `<path d="${path}" ${attributes.join(' ')}/>`;
}

export function renderRectangle(
  { x, y, width, height }: Point & Size,
  style: PathStyle,
  palette: Palette,
): string {
  const ring = getBoundsRing({ minX: x, minY: y, maxX: x + width, maxY: y + height });
  return renderPath(getPolygonsPath([ring]), style, palette);
}

/** A horizontal line from x = 0. */
export function renderRule(y: number, widthPt: number, style: PathStyle, palette: Palette): string {
  return renderPath(`M0 ${roundPoints(y)}H${roundPoints(widthPt)}`, style, palette);
}

/** One line of text, centered vertically on `y`. */
export function renderText(
  text: string,
  { x, y }: Point,
  font: FontStyle,
  palette: Palette,
  angleDeg = 0,
): string {
  const { sizePt, color = 'text', isBold, anchor } = font;
  const attributes = [
    `x="${roundPoints(x)}" y="${roundPoints(y + BASELINE_OFFSET_EM * sizePt)}"`,
    `font-size="${sizePt}" fill="${palette[color]}"`,
  ];
  if (isBold) attributes.push('font-weight="700"');
  if (anchor) attributes.push(`text-anchor="${anchor}"`);
  if (angleDeg !== 0)
    attributes.push(`transform="rotate(${[angleDeg, x, y].map(roundPoints).join(' ')})"`);
  return `<text ${attributes.join(' ')}>${escapeMarkup(text)}</text>`;
}
