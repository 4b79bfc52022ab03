import type { DrawingSource } from '../../drawing/drawing';
import { listMarkedEdges, type MarkedEdge } from '../../drawing/siteLayout';
import type { GuardRun } from '../../model/guards/guardRun';
import type { StairLayout } from '../../model/stairs/stairLayout';
import { formatLength } from '../../units/formatLength';
import { listColumnTitles } from '../columnTitles';
import { createHeading, type PageBlock, type PageColumn } from '../pdf/blocks';
import { createTable } from '../pdf/table';
import { formatEnds, getStairName, joinPhrases, listLevelName } from './phrases';

function describeStairOffset(
  { project, t }: DrawingSource,
  { offsetMm }: StairLayout,
  { startMark }: MarkedEdge,
): string {
  return t('documents.schedules.stairOffset', {
    offset: formatLength(offsetMm, project.units),
    corner: startMark,
  });
}

export function createEdgeSchedule(source: DrawingSource, column: PageColumn): PageBlock[] {
  const { project, model, t } = source;
  const rows = listMarkedEdges(project.sections).map((edge) => {
    const isOnEdge = ({ sectionId, edgeId }: GuardRun | StairLayout): boolean =>
      sectionId === edge.sectionId && edgeId === edge.id;
    const notes = [
      ...listLevelName(source, edge.sectionId),
      ...(edge.isHouseEdge ? [t('drawing.house')] : []),
      ...(model.guardRuns.some(isOnEdge) ? [t('stairs.guards.title')] : []),
      ...model.stairs
        .filter(isOnEdge)
        .map(
          (stair) =>
            `${getStairName(source, stair.stairId)}: ${describeStairOffset(source, stair, edge)}`,
        ),
    ];
    return {
      cells: [formatEnds(edge), formatLength(edge.lengthMm, project.units), joinPhrases(notes)],
    };
  });
  return [
    createHeading(column, t('documents.schedules.edges')),
    ...createTable(column, { titles: listColumnTitles(t, ['edge', 'length', 'notes']), rows }),
  ];
}
