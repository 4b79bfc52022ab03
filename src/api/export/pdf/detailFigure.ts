import type { Detail } from '../../drawing/details/detail';
import { getCirclesPath, getSegmentsPath } from '../../drawing/svgPath';
import { centerBounds, getScreenPoint } from '../../drawing/viewport';
import type { Point } from '../../geometry/point';
import type { UnitSystem } from '../../units/conversion';
import {
  createText,
  GAP_PT,
  GUTTER_PT,
  LINE_HEIGHT_EM,
  type PageBlock,
  type PageColumn,
} from './blocks';
import { LEADER_STYLE, renderDrawing } from './drawingSvg';
import { addCaption, CAPTION_HEIGHT_PT, scaleDrawing } from './figure';
import type { Palette } from './palette';
import { getPointsPerModelMm, listScaleRatios } from './scales';
import { renderPath, translateSvg, type FontStyle } from './svg';

const NOTE_WIDTH_SHARE = 0.36;
const NOTE_FONT: FontStyle = { sizePt: 7.5 };
const LEADER_DOT_RADIUS_PT = 1;

/** The top of each note: level with its anchor where it can be, and never over another note. */
function spreadNotes(
  notes: readonly { block: PageBlock; anchor: Point }[],
  heightPt: number,
): number[] {
  let minTopPt = 0;
  const topsPt = notes.map(({ block, anchor }) => {
    const topPt = Math.max(minTopPt, anchor.y - GUTTER_PT);
    minTopPt = topPt + block.heightPt + GAP_PT;
    return topPt;
  });
  let maxBottomPt = heightPt;
  for (let index = notes.length - 1; index >= 0; index--) {
    topsPt[index] = Math.min(topsPt[index], maxBottomPt - notes[index].block.heightPt);
    maxBottomPt = topsPt[index] - GAP_PT;
  }
  return topsPt;
}

function renderLeader(start: Point, anchor: Point, palette: Palette): string {
  const elbow = { x: start.x - GAP_PT, y: start.y };
  const leader = getSegmentsPath([
    { start, end: elbow },
    { start: elbow, end: anchor },
  ]);
  const dot = getCirclesPath([{ center: anchor, radiusMm: LEADER_DOT_RADIUS_PT }]);
  return (
    renderPath(leader, LEADER_STYLE, palette) +
    renderPath(dot, { fill: 'solidFill', stroke: 'text' }, palette)
  );
}

/** A detail at true scale, with its callouts in a column to its right. */
export function createDetailFigure(
  column: PageColumn,
  { drawing, callouts }: Detail,
  units: UnitSystem,
  heightPt: number,
): PageBlock {
  const { palette } = column;
  const noteColumn = { palette, widthPt: column.widthPt * NOTE_WIDTH_SHARE };
  const noteX = column.widthPt - noteColumn.widthPt;
  const width = noteX - GUTTER_PT;
  const height = heightPt - CAPTION_HEIGHT_PT;
  const scaled = scaleDrawing(drawing, { width, height: heightPt }, listScaleRatios(units));
  const viewport = centerBounds(
    scaled.layout.bounds,
    { width, height },
    getPointsPerModelMm(scaled.ratio),
  );
  const notes = callouts
    .map(({ text, anchor }) => ({
      block: createText(noteColumn, text, NOTE_FONT),
      anchor: getScreenPoint(viewport, anchor),
    }))
    .sort((first, second) => first.anchor.y - second.anchor.y);
  const noteSvgs = spreadNotes(notes, height).map((topPt, index) => {
    const { block, anchor } = notes[index];
    const start = { x: noteX - GAP_PT / 2, y: topPt + (LINE_HEIGHT_EM * NOTE_FONT.sizePt) / 2 };
    return renderLeader(start, anchor, palette) + translateSvg(block.svg, noteX, topPt);
  });
  const svg = renderDrawing(scaled.layout, viewport, palette, noteSvgs.join(''));
  return addCaption(column, { svg, heightPt: height }, scaled, units);
}
