import type { DrawingSource } from '../../drawing/drawing';
import { getPolygonsPath } from '../../drawing/svgPath';
import { centerBounds, getFitScale } from '../../drawing/viewport';
import { getBounds } from '../../geometry/polygon';
import { MATERIAL_COLORS } from '../../mesh/materials';
import { addSpaceBefore, type PageBlock, type PageColumn } from '../pdf/blocks';
import { renderPath, translateSvg } from '../pdf/svg';
import { drawIsometric, type ShadedFace } from './drawIsometric';

const EDGE_COLOR = '#5b4630';
const EDGE_WIDTH_PT = 0.2;
/** Keeps the edges of a very large deck from merging into a solid tone. */
const MAX_EDGE_WIDTH_MM = 8;

function getFaceColor({ material, brightness }: ShadedFace): string {
  return `rgb(${MATERIAL_COLORS[material].map((channel) => Math.round(channel * brightness)).join()})`;
}

/** The shaded 3D view, as large as fits. It has no scale. */
export function createIsometricFigure(
  { widthPt, palette }: PageColumn,
  source: DrawingSource,
  heightPt: number,
): PageBlock {
  const { shadows, walls, faces } = drawIsometric(source);
  const bounds = getBounds([...shadows, ...walls, ...faces.map(({ ring }) => ring)].flat());
  const size = { width: widthPt, height: heightPt };
  const { x, y, scale } = centerBounds(bounds, size, getFitScale(bounds, size));
  const facePaths = faces.map(
    (face) =>
      `<path d="${getPolygonsPath([face.ring])}" fill="${palette.isInkSaving ? palette.paperFill : getFaceColor(face)}"/>`,
  );
  const edgeColor = palette.isInkSaving ? palette.text : EDGE_COLOR;
  const edgeWidthMm = Math.min(EDGE_WIDTH_PT / scale, MAX_EDGE_WIDTH_MM);
  const svg = [
    renderPath(getPolygonsPath(shadows), { fill: 'concreteFill' }, palette),
    renderPath(
      getPolygonsPath(walls),
      { fill: 'softFill', stroke: 'rule', strokeWidthPt: EDGE_WIDTH_PT },
      palette,
      scale,
    ),
    `<g stroke="${edgeColor}" stroke-width="${edgeWidthMm}">${facePaths.join('')}</g>`,
  ].join('');
  return addSpaceBefore({ svg: translateSvg(svg, x, y, scale), heightPt });
}
