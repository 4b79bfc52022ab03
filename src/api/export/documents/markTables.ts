import { describeFlight } from '../../drawing/details/stairDetail';
import type { DrawingSource } from '../../drawing/drawing';
import { listJoistMarks } from '../../drawing/joistMarks';
import { findEdge } from '../../drawing/sectionEdges';
import { listMarkedEdges } from '../../drawing/siteLayout';
import { drawStairProfile } from '../../drawing/stairProfile';
import { describeBays, describeStringer } from '../../drawing/tapeMarks';
import { getDotProduct, subtractPoints } from '../../geometry/point';
import type { GuardBay } from '../../model/guards/guardRun';
import { formatShortLength } from '../../units/formatLength';
import {
  addSpaceBefore,
  createHeading,
  divideColumn,
  GAP_PT,
  joinBlocks,
  stackBlocks,
  type PageBlock,
  type PageColumn,
} from '../pdf/blocks';
import { createFittedFigure } from '../pdf/figure';
import { splitIntoChunks } from '../pdf/paginate';
import { createTable } from '../pdf/table';
import { formatEnds, getStairName, joinPhrases, listLevelName } from './phrases';

const MARK_CELL_WIDTH_PT = 66;
const JOIST_CELL_WIDTH_PT = 90;

/** Tape marks in equal cells, read from left to right. */
function createMarkGrid(
  column: PageColumn,
  groups: readonly { title: string; marks: readonly string[] }[],
  cellWidthPt = MARK_CELL_WIDTH_PT,
): PageBlock[] {
  const cellCount = Math.floor(column.widthPt / cellWidthPt);
  const widthsPt = Array.from({ length: cellCount }, () => column.widthPt / cellCount);
  return groups.flatMap(({ title, marks }) => {
    const rows = splitIntoChunks(marks, cellCount).map((cells) => ({
      cells: widthsPt.map((_, index) => cells[index] ?? ''),
    }));
    const [header, ...blocks] = createTable(
      column,
      { rows: [{ kind: 'group', cells: [title] }, ...rows] },
      widthsPt,
    );
    return [header, ...blocks.map((block) => ({ ...block, continuationHeader: header }))];
  });
}

export function createJoistMarkTables(source: DrawingSource, column: PageColumn): PageBlock[] {
  const { project, t } = source;
  const groups = listJoistMarks(source).map(({ sectionId, cornerMark, marks }) => ({
    title: joinPhrases([
      ...listLevelName(source, sectionId),
      t('documents.marks.fromCorner', { corner: cornerMark }),
    ]),
    marks: marks.map(
      ({ offsetMm, partMarks }) =>
        `${formatShortLength(offsetMm, project.units)} (${partMarks.join(', ')})`,
    ),
  }));
  return [
    createHeading(column, t('documents.marks.joists'), t('documents.marks.joistsNote')),
    ...createMarkGrid(column, groups, JOIST_CELL_WIDTH_PT),
  ];
}

function createBayTables(
  { project, t }: DrawingSource,
  column: PageColumn,
  location: string,
  bays: readonly GuardBay[],
): PageBlock[] {
  return createMarkGrid(
    column,
    describeBays(bays, t, project.units).map(({ title, summary, marks }) => ({
      title: joinPhrases([location, title, summary]),
      marks,
    })),
  );
}

export function createStairMarkTables(source: DrawingSource, column: PageColumn): PageBlock[] {
  const { project, model, t } = source;
  return model.stairs.flatMap((stair) => {
    const { stairId, stringer, stepMarks, guards } = stair;
    if (!stringer) return [];
    const name = getStairName(source, stairId);
    const { facts, columnTitles, rows } = describeStringer(stringer, stepMarks, t, project.units);
    const half = divideColumn(column, 2);
    const steps = stackBlocks(
      createTable(half, {
        titles: columnTitles,
        numericColumns: [1, 2, 3],
        rows: rows.map((cells) => ({ cells })),
      }),
    );
    const sizes = stackBlocks(
      createTable(half, { numericColumns: [1], rows: facts.map((cells) => ({ cells })) }),
    );
    const bayTables = guards.flatMap(({ side, bays }) =>
      createBayTables(source, column, t(`stairs.guards.sides.${side}`), bays),
    );
    return [
      createHeading(
        column,
        joinPhrases([name, t('stairs.marks.title')]),
        `${describeFlight(source, stair)}. ${t('stairs.marks.note')}`,
      ),
      joinBlocks(half, [
        createFittedFigure(half, drawStairProfile(source, stair), project.units, half.widthPt),
        stackBlocks([steps, addSpaceBefore(sizes, GAP_PT)]),
      ]),
      ...(bayTables.length > 0
        ? [
            createHeading(
              column,
              joinPhrases([name, t('documents.marks.stairBalusters')]),
              t('stairs.guards.stairMarksNote'),
            ),
          ]
        : []),
      ...bayTables,
    ];
  });
}

export function createGuardMarkTables(source: DrawingSource, column: PageColumn): PageBlock[] {
  const { project, model, t } = source;
  const tables = listMarkedEdges(project.sections).flatMap((edge) => {
    const runs = model.guardRuns.filter((run) => findEdge([edge], run));
    if (runs.length === 0) return [];
    const location = joinPhrases([...listLevelName(source, edge.sectionId), formatEnds(edge)]);
    const postMarks = runs
      .flatMap(({ postCenters }) => postCenters)
      .map((center) =>
        formatShortLength(
          getDotProduct(subtractPoints(center, edge.start), edge.direction),
          project.units,
        ),
      );
    const title = joinPhrases([
      location,
      t('documents.marks.postCenters', { corner: edge.startMark }),
    ]);
    const [header, ...blocks] = createMarkGrid(column, [{ title, marks: postMarks }]);
    return [
      addSpaceBefore(header, GAP_PT),
      ...blocks,
      ...createBayTables(
        source,
        column,
        location,
        runs.flatMap(({ bays }) => bays),
      ),
    ];
  });
  if (tables.length === 0) return [];
  return [
    createHeading(column, t('documents.marks.guards'), t('documents.marks.guardsNote')),
    ...tables,
  ];
}
