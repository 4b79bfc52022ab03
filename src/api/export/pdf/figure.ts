import type { Drawing } from '../../drawing/drawing';
import { layOutDrawing, type DrawingLayout } from '../../drawing/layout';
import { centerBounds, getFitScale, type Size } from '../../drawing/viewport';
import type { UnitSystem } from '../../units/conversion';
import {
  addSpaceBefore,
  GAP_PT,
  GUTTER_PT,
  PDF_FONTS,
  stackBlocks,
  type PageBlock,
  type PageColumn,
} from './blocks';
import { DRAWING_FONT_SIZE_PT, renderDrawing } from './drawingSvg';
import { createScaleBar, formatScale, getPointsPerModelMm, listScaleRatios } from './scales';
import { renderRule, renderText, translateSvg } from './svg';

export const CAPTION_HEIGHT_PT = 38;

interface ScaledDrawing {
  title: string;
  layout: DrawingLayout;
  ratio: number;
}

/** Lays the drawing out at the first of `ratios` at which it fits in `size` with its caption. */
export function scaleDrawing(
  drawing: Drawing,
  size: Size,
  ratios: readonly number[],
): ScaledDrawing {
  const area = { width: size.width, height: size.height - CAPTION_HEIGHT_PT };
  for (const ratio of ratios) {
    const scale = getPointsPerModelMm(ratio);
    if (getFitScale(drawing.bounds, area) < scale) continue;
    const layout = layOutDrawing(drawing, DRAWING_FONT_SIZE_PT / scale);
    if (getFitScale(layout.bounds, area) >= scale) return { title: drawing.title, layout, ratio };
  }
  throw new RangeError(
    `drawing ${drawing.title} fits size ${size.width} × ${size.height} at no ratio`,
  );
}

function createCaption(
  column: PageColumn,
  { title, ratio }: ScaledDrawing,
  units: UnitSystem,
): string {
  const { widthPt, palette } = column;
  const ruleY = CAPTION_HEIGHT_PT - GUTTER_PT;
  const bar = createScaleBar(ratio, units, palette);
  return [
    renderText(title, { x: 0, y: ruleY - GAP_PT }, PDF_FONTS.strong, palette),
    renderRule(ruleY, widthPt, { stroke: 'primary', strokeWidthPt: 0.7 }, palette),
    renderText(
      formatScale(ratio, units),
      { x: 0, y: ruleY + PDF_FONTS.note.sizePt },
      PDF_FONTS.note,
      palette,
    ),
    translateSvg(bar.svg, widthPt - bar.widthPt, CAPTION_HEIGHT_PT - bar.heightPt),
  ].join('');
}

export function getFigureHeightPt({ layout, ratio }: ScaledDrawing): number {
  return (layout.bounds.maxY - layout.bounds.minY) * getPointsPerModelMm(ratio) + CAPTION_HEIGHT_PT;
}

/** The drawing centered over its title, scale and scale bar. By default it is as short as can be. */
export function createFigure(
  column: PageColumn,
  scaled: ScaledDrawing,
  units: UnitSystem,
  heightPt = getFigureHeightPt(scaled),
): PageBlock {
  const { bounds } = scaled.layout;
  const scale = getPointsPerModelMm(scaled.ratio);
  const height = heightPt - CAPTION_HEIGHT_PT;
  const viewport = centerBounds(bounds, { width: column.widthPt, height }, scale);
  return addCaption(
    column,
    { svg: renderDrawing(scaled.layout, viewport, column.palette), heightPt: height },
    scaled,
    units,
  );
}

export function addCaption(
  column: PageColumn,
  block: PageBlock,
  scaled: ScaledDrawing,
  units: UnitSystem,
): PageBlock {
  return addSpaceBefore(
    stackBlocks([
      block,
      { svg: createCaption(column, scaled, units), heightPt: CAPTION_HEIGHT_PT },
    ]),
  );
}

/** The drawing at the largest standard scale that fits the column and `maxHeightPt`. */
export function createFittedFigure(
  column: PageColumn,
  drawing: Drawing,
  units: UnitSystem,
  maxHeightPt: number,
): PageBlock {
  const size = { width: column.widthPt, height: maxHeightPt };
  return createFigure(column, scaleDrawing(drawing, size, listScaleRatios(units)), units);
}
