// A plan leaves out a label that has no room, so these tables carry every mark and position.
import { findMinBy } from '../../collections';
import type { DrawingSource } from '../../drawing/drawing';
import {
  findFrameDiagonal,
  listBaselines,
  listMarkedCorners,
  listMarkedFootings,
  measureOffsets,
  type Baseline,
} from '../../drawing/siteLayout';
import { getDistance, type Point } from '../../geometry/point';
import { MM_PER_FOOT } from '../../units/conversion';
import { formatLength, formatShortLength } from '../../units/formatLength';
import { formatLoad } from '../../units/formatLoad';
import { isAtMost } from '../../units/tolerance';
import { listColumnTitles } from '../columnTitles';
import { createHeading, type PageBlock, type PageColumn } from '../pdf/blocks';
import { createTable, type PdfTableRow } from '../pdf/table';
import { formatEnds } from './phrases';

/** A pocket tape reads in inches. A layout that needs a longer one is given in feet and inches. */
const POCKET_TAPE_LENGTH_MM = 30 * MM_PER_FOOT;

function describeBaselines(source: DrawingSource): string {
  const { project, t } = source;
  const corners = listMarkedCorners(project.sections);
  const getCornerMark = (point: Point): string =>
    findMinBy(corners, (corner) => getDistance(corner.point, point))?.mark ?? '';
  const sentences = listBaselines(source).map(({ start, end, startMark, endMark, isLedger }) =>
    t(isLedger ? 'documents.layout.ledgerBaseline' : 'documents.layout.frameBaseline', {
      startMark,
      endMark,
      startCorner: getCornerMark(start),
      endCorner: getCornerMark(end),
      length: formatLength(getDistance(start, end), project.units),
    }),
  );
  return [...sentences, t('documents.layout.offsetNote')].join(' ');
}

/** `F1`, or `F1 (2A–2B)` where there are several baselines. */
function formatPointName(mark: string, baseline: Baseline, baselines: readonly Baseline[]): string {
  return baselines.length > 1 ? `${mark} (${formatEnds(baseline)})` : mark;
}

function getPointColumn(baselines: readonly Baseline[]): 'mark' | 'markAndBaseline' {
  return baselines.length > 1 ? 'markAndBaseline' : 'mark';
}

/** Offsets and diagonals of every footing and corner. */
export function createLayoutSchedule(source: DrawingSource, column: PageColumn): PageBlock[] {
  const { project, model, t } = source;
  const { sections, units } = project;
  const baselines = listBaselines(source);
  const diagonal = findFrameDiagonal(source);
  const formatMark = isAtMost(diagonal.fromStartMm, POCKET_TAPE_LENGTH_MM)
    ? formatShortLength
    : formatLength;
  function createRow(mark: string, point: Point): PdfTableRow {
    const { baseline, alongMm, outMm, fromStartMm, fromEndMm } = measureOffsets(point, baselines);
    return {
      cells: [
        formatPointName(mark, baseline, baselines),
        ...[alongMm, outMm, fromStartMm, fromEndMm].map((lengthMm) => formatMark(lengthMm, units)),
      ],
    };
  }
  const diagonalNote = t('documents.layout.diagonal', {
    startMark: diagonal.baseline.startMark,
    corner: diagonal.mark,
    length: formatMark(diagonal.fromStartMm, units),
  });
  return [
    createHeading(
      column,
      t('documents.layout.title'),
      `${describeBaselines(source)} ${t('documents.layout.diagonalNote')}`,
    ),
    ...createTable(column, {
      titles: listColumnTitles(t, [
        getPointColumn(baselines),
        'along',
        'out',
        'fromStart',
        'fromEnd',
      ]),
      numericColumns: [1, 2, 3, 4],
      rows: [
        { kind: 'group', cells: [t('documents.layout.footingCenters')] },
        ...listMarkedFootings(model).map(({ mark, centerMm }) => createRow(mark, centerMm)),
        { kind: 'group', cells: [t('documents.layout.corners')] },
        ...listMarkedCorners(sections).map(({ mark, point }) => createRow(mark, point)),
        { kind: 'total', cells: [diagonalNote] },
      ],
    }),
  ];
}

export function createFootingSchedule(source: DrawingSource, column: PageColumn): PageBlock[] {
  const { project, model, t } = source;
  const { units } = project;
  const baselines = listBaselines(source);
  const rows = listMarkedFootings(model).map(({ mark, centerMm, diameterMm, depthMm, loadLb }) => {
    const { baseline, alongMm, outMm } = measureOffsets(centerMm, baselines);
    return {
      cells: [
        formatPointName(mark, baseline, baselines),
        formatLength(alongMm, units),
        formatLength(outMm, units),
        formatShortLength(diameterMm, units),
        formatShortLength(depthMm, units),
        formatLoad(loadLb, units),
      ],
    };
  });
  return [
    createHeading(column, t('documents.schedules.footings'), describeBaselines(source)),
    ...createTable(column, {
      titles: listColumnTitles(t, [
        getPointColumn(baselines),
        'along',
        'out',
        'diameter',
        'depth',
        'load',
      ]),
      numericColumns: [1, 2, 3, 4, 5],
      rows,
    }),
  ];
}
