import { groupBy } from '../../collections';
import type { DrawingSource } from '../../drawing/drawing';
import { listSectionMembers } from '../../drawing/memberNotes';
import { findNearestEdge } from '../../drawing/sectionEdges';
import { getPositionKey, listMarkedFootings } from '../../drawing/siteLayout';
import { interpolatePoints } from '../../geometry/point';
import { getRingSegments } from '../../geometry/polygon';
import { getSegmentLength } from '../../geometry/segment';
import { formatLength } from '../../units/formatLength';
import { listColumnTitles } from '../columnTitles';
import { createHeading, type PageBlock, type PageColumn } from '../pdf/blocks';
import { createTable } from '../pdf/table';

export function createBeamSchedule(
  { project, model, t }: DrawingSource,
  column: PageColumn,
): PageBlock[] {
  const { units } = project;
  const marksByPosition = new Map(
    listMarkedFootings(model).map(({ centerMm, mark }) => [getPositionKey(centerMm), mark]),
  );
  const rows = model.frames.flatMap(({ beamLines }, index) => {
    const piecesByBeam = groupBy(
      listSectionMembers(model, project.sections[index], 'beam'),
      ({ startMm, endMm }) => findNearestEdge(beamLines, interpolatePoints(startMm, endMm, 0.5)),
    );
    return beamLines.map((beam) => {
      const spansMm = getRingSegments(beam.postCenters).slice(0, -1).map(getSegmentLength);
      const pieces = [...groupBy(piecesByBeam.get(beam) ?? [], ({ mark }) => mark)];
      return {
        cells: [
          beam.postCenters.map((center) => marksByPosition.get(getPositionKey(center))).join(', '),
          pieces.map(([mark, { length }]) => `${length} × ${mark}`).join(', '),
          formatLength(getSegmentLength(beam), units),
          formatLength(Math.max(0, ...spansMm), units),
        ],
      };
    });
  });
  return [
    createHeading(column, t('documents.schedules.beams'), t('documents.schedules.beamsNote')),
    ...createTable(column, {
      titles: listColumnTitles(t, ['bearsOn', 'pieces', 'length', 'maxSpan']),
      numericColumns: [2, 3],
      rows,
    }),
  ];
}
