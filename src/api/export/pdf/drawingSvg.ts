import type { DrawingRole } from '../../drawing/drawing';
import { listTexts, type DrawingLayout } from '../../drawing/layout';
import { getLayerPath, getPolygonsPath, getSegmentsPath } from '../../drawing/svgPath';
import { getScreenPoint, type Viewport } from '../../drawing/viewport';
import type { Palette } from './palette';
import { renderPath, renderText, translateSvg, type FontStyle, type PathStyle } from './svg';

export const DRAWING_FONT_SIZE_PT = 7;
export const LEADER_STYLE: PathStyle = { stroke: 'textSecondary', strokeWidthPt: 0.35 };

export const PRINT_STYLES: Record<DrawingRole, PathStyle> = {
  house: { fill: 'concreteFill', stroke: 'textSecondary', strokeWidthPt: 0.4 },
  ground: { stroke: 'text', strokeWidthPt: 1 },
  deck: { fill: 'lumberFill' },
  board: { stroke: 'accent', strokeWidthPt: 0.12 },
  outline: { stroke: 'text', strokeWidthPt: 0.8 },
  stair: { fill: 'lumberFill', stroke: 'text', strokeWidthPt: 0.35 },
  concrete: { fill: 'concreteFill', stroke: 'textSecondary', strokeWidthPt: 0.5 },
  guard: { fill: 'stripeFill', stroke: 'text', strokeWidthPt: 0.3 },
  guard_post: { fill: 'solidFill', stroke: 'text', strokeWidthPt: 0.5 },
  footing: { fill: 'concreteFill', stroke: 'text', strokeWidthPt: 0.5, dashesPt: [2.5, 1.5] },
  post: { fill: 'beamFill', stroke: 'text', strokeWidthPt: 0.7 },
  beam: { fill: 'beamFill', stroke: 'text', strokeWidthPt: 0.45 },
  brace: { fill: 'lumberFill', stroke: 'textSecondary', strokeWidthPt: 0.3 },
  joist: { fill: 'lumberFill', stroke: 'text', strokeWidthPt: 0.3 },
  blocking: { fill: 'lumberFill', stroke: 'textSecondary', strokeWidthPt: 0.25 },
  rim: { fill: 'lumberFill', stroke: 'text', strokeWidthPt: 0.4 },
  ledger: { fill: 'beamFill', stroke: 'text', strokeWidthPt: 0.5 },
  splice: { stroke: 'text', strokeWidthPt: 1.2 },
  lateral_tie: { fill: 'bandFill', stroke: 'primary', strokeWidthPt: 0.6 },
  hardware: { fill: 'softFill', stroke: 'primary', strokeWidthPt: 0.8 },
  datum: { fill: 'bandFill', stroke: 'primary', strokeWidthPt: 1.4 },
  symbol: { stroke: 'textSecondary', strokeWidthPt: 0.35 },
  failing: { fill: 'failFill', stroke: 'fail', strokeWidthPt: 0.9, dashesPt: [4, 1.5] },
};

/**
 * `layout` must be laid out for `DRAWING_FONT_SIZE_PT` at the viewport's scale. `overlaySvg`, in
 * points, goes over the shapes and under the text.
 */
export function renderDrawing(
  layout: DrawingLayout,
  viewport: Viewport,
  palette: Palette,
  overlaySvg = '',
): string {
  const { x, y, scale } = viewport;
  const texts = listTexts(layout);
  const strokes = [...layout.dimensions, ...layout.labels].flatMap((placed) => placed.strokes);
  const shapes = [
    ...layout.layers.map((layer) =>
      renderPath(getLayerPath(layer), PRINT_STYLES[layer.role], palette, scale),
    ),
    renderPath(getSegmentsPath(strokes), LEADER_STYLE, palette, scale),
  ];
  const masks = renderPath(
    getPolygonsPath(texts.map(({ box }) => box)),
    { fill: 'paperFill' },
    palette,
  );
  const font: FontStyle = { sizePt: DRAWING_FONT_SIZE_PT, anchor: 'middle' };
  return [
    translateSvg(shapes.join(''), x, y, scale),
    overlaySvg,
    translateSvg(masks, x, y, scale),
    ...texts.map(({ content, center, angleDeg }) =>
      renderText(content, getScreenPoint(viewport, center), font, palette, angleDeg),
    ),
  ].join('');
}
