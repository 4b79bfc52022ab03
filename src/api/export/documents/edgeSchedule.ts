import type { DrawingSource } from '../../drawing/drawing';
import { listMarkedEdges, type MarkedEdge } from '../../drawing/siteLayout';
import { getProfileAxes } from '../../drawing/stairProfile';
import { getLocalRing } from '../../geometry/localAxes';
import { getBounds } from '../../geometry/polygon';
import type { GuardRun } from '../../model/guards/guardRun';
import type { StairLayout } from '../../model/stairs/stairLayout';
import { formatLength } from '../../units/formatLength';
import { listColumnTitles } from '../columnTitles';
import { createHeading, type PageBlock, type PageColumn } from '../pdf/blocks';
import { createTable } from '../pdf/table';
import { formatEnds, formatStairLabel, joinPhrases, listLevelName } from './phrases';

function describeStairPosition(
  source: DrawingSource,
  stair: StairLayout,
  { startMark }: MarkedEdge,
): string {
  const { project, t } = source;
  const phrases = [
    t('documents.schedules.stairOffset', {
      offset: formatLength(stair.offsetMm, project.units),
      corner: startMark,
    }),
  ];
  if (stair.landingPad) {
    const { minX } = getBounds(getLocalRing(getProfileAxes(stair), stair.landingPad.outline));
    phrases.push(
      t('documents.schedules.landingOffset', { offset: formatLength(minX, project.units) }),
    );
  }
  return formatStairLabel(source, phrases.join('; '), stair.stairId);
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
      ...model.stairs.filter(isOnEdge).map((stair) => describeStairPosition(source, stair, edge)),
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
