import { listDetails } from '../../drawing/details/listDetails';
import type { Drawing, DrawingSource } from '../../drawing/drawing';
import { drawElevation } from '../../drawing/elevation';
import type { UnitSystem } from '../../units/conversion';
import {
  addSpaceBefore,
  divideColumn,
  GUTTER_PT,
  joinBlocks,
  stackBlocks,
  type PageBlock,
  type PageColumn,
} from '../pdf/blocks';
import { createDetailFigure } from '../pdf/detailFigure';
import { createFigure, getFigureHeightPt, scaleDrawing } from '../pdf/figure';
import { paginateBlocks, splitIntoChunks } from '../pdf/paginate';
import { getPointsPerModelMm, listScaleRatios, PERMIT_SCALE_RATIOS } from '../pdf/scales';
import type { PermitSheet } from './titleBlock';

/** The part of a sheet beside its title block. */
export interface SheetArea extends PageColumn {
  heightPt: number;
}

export interface PermitPlan {
  drawing: Drawing;
  createSchedules: (column: PageColumn) => PageBlock[];
}

const MIN_SCHEDULE_WIDTH_PT = 270;
const MIN_DETAIL_WIDTH_PT = 480;
const MAX_DETAIL_ROW_COUNT = 2;

function listPermitRatios(units: UnitSystem): number[] {
  return listScaleRatios(units, PERMIT_SCALE_RATIOS[units]);
}

/** A sheet per plan. Schedules that do not fit beside their plans share the sheets that follow. */
export function createPlanSheets(
  { project, t }: DrawingSource,
  area: SheetArea,
  plans: readonly PermitPlan[],
): PermitSheet[] {
  const { units } = project;
  const { widthPt, heightPt, palette } = area;
  const size = { width: widthPt, height: heightPt };
  const columnCount = Math.floor(widthPt / MIN_SCHEDULE_WIDTH_PT);
  const column = divideColumn(area, columnCount);
  const narrowArea = { palette, widthPt: widthPt - column.widthPt - GUTTER_PT };
  const planSheets: PermitSheet[] = [];
  const remainingSchedules: PageBlock[] = [];
  for (const { drawing, createSchedules } of plans) {
    const scaled = scaleDrawing(drawing, size, listPermitRatios(units));
    const schedules = paginateBlocks(createSchedules(column), heightPt);
    const { minX, maxX } = scaled.layout.bounds;
    const hasFreeColumn = (maxX - minX) * getPointsPerModelMm(scaled.ratio) <= narrowArea.widthPt;
    const content = hasFreeColumn
      ? joinBlocks(narrowArea, [createFigure(narrowArea, scaled, units, heightPt), schedules[0]])
      : createFigure(area, scaled, units, heightPt);
    planSheets.push({ title: drawing.title, ratio: scaled.ratio, content });
    remainingSchedules.push(
      ...schedules.slice(hasFreeColumn ? 1 : 0).map((block) => addSpaceBefore(block)),
    );
  }
  const scheduleSheets = splitIntoChunks(
    paginateBlocks(remainingSchedules, heightPt),
    columnCount,
  ).map((columns) => ({
    title: t('documents.permit.schedules'),
    content: joinBlocks(column, columns),
  }));
  return [...planSheets, ...scheduleSheets];
}

/** The elevations at one scale: on one sheet where they fit, and otherwise on one each. */
export function createElevationSheets(source: DrawingSource, area: SheetArea): PermitSheet[] {
  const { units } = source.project;
  const size = { width: area.widthPt, height: area.heightPt };
  const drawings = [drawElevation(source, 'front'), drawElevation(source, 'side')];
  const ratio = Math.max(
    ...drawings.map((drawing) => scaleDrawing(drawing, size, listPermitRatios(units)).ratio),
  );
  const views = drawings.map((drawing) =>
    scaleDrawing(drawing, size, listScaleRatios(units, ratio)),
  );
  const halfHeightPt = (area.heightPt - GUTTER_PT) / 2;
  const isSharingSheet = views.every((view) => getFigureHeightPt(view) <= halfHeightPt);
  const figures = views.map((view) =>
    createFigure(area, view, units, isSharingSheet ? halfHeightPt : area.heightPt),
  );
  return (isSharingSheet ? [stackBlocks(figures)] : figures).map((content) => ({
    title: source.t('documents.permit.elevations'),
    ratio,
    content,
  }));
}

export function createDetailSheets(source: DrawingSource, area: SheetArea): PermitSheet[] {
  const columnCount = Math.floor(area.widthPt / MIN_DETAIL_WIDTH_PT);
  const column = divideColumn(area, columnCount);
  const rows = splitIntoChunks(listDetails(source), columnCount);
  return splitIntoChunks(rows, MAX_DETAIL_ROW_COUNT).map((sheetRows) => {
    const heightPt = (area.heightPt + GUTTER_PT) / sheetRows.length - GUTTER_PT;
    const blocks = sheetRows.map((details) =>
      addSpaceBefore(
        joinBlocks(
          column,
          details.map((detail) =>
            createDetailFigure(column, detail, source.project.units, heightPt),
          ),
        ),
      ),
    );
    return {
      title: source.t('documents.permit.details'),
      hasDetails: true,
      content: stackBlocks(blocks),
    };
  });
}
