import { addCornerLabels, drawFootingPlan } from '../../drawing/footingPlan';
import { drawFramingPlan } from '../../drawing/framingPlan';
import type { Estimate } from '../../estimate/estimate';
import type { PrintJob } from '../../services';
import { createHeading } from '../pdf/blocks';
import { createFittedFigure } from '../pdf/figure';
import { createFactTable } from '../pdf/table';
import { createBeamSchedule } from './beamSchedule';
import { createFailureList } from './checkTables';
import { createCuttingDiagrams } from './cuttingDiagrams';
import type { DocumentContext } from './documentContext';
import { createEdgeSchedule } from './edgeSchedule';
import { createLayoutSchedule } from './layoutSchedules';
import { createGuardMarkTables, createJoistMarkTables, createStairMarkTables } from './markTables';
import { createCutListTable, createPurchaseTable } from './materialTables';
import { renderReport } from './report';
import {
  listConnectionFacts,
  listFoundationFacts,
  listFrameFacts,
  listSurfaceFacts,
} from './specifications';

/** What the crew builds from, in the order of the work. */
export function renderJobSitePack(
  context: DocumentContext,
  { cutList, stockPlans, billOfMaterials }: Omit<Estimate, 'cost'>,
): PrintJob {
  const { project, t } = context;
  const { units, sections } = project;
  return renderReport(context, t('exports.kinds.jobSite.title'), (page) => [
    createFittedFigure(page, drawFootingPlan(context), units, page.firstHeightPt),
    ...createFailureList(context, page),
    createHeading(page, t('structure.posts.title')),
    ...createFactTable(page, listFoundationFacts(context)),
    ...createLayoutSchedule(context, page),
    createFittedFigure(
      page,
      addCornerLabels(drawFramingPlan(context), sections),
      units,
      page.heightPt,
    ),
    ...createJoistMarkTables(context, page),
    ...createBeamSchedule(context, page),
    createHeading(page, t('structure.framing')),
    ...createFactTable(page, [...listFrameFacts(context), ...listConnectionFacts(context)]),
    createHeading(page, t('documents.surfaces')),
    ...createFactTable(page, listSurfaceFacts(context)),
    ...createEdgeSchedule(context, page),
    ...createStairMarkTables(context, page),
    ...createGuardMarkTables(context, page),
    ...createCutListTable(context, page, cutList),
    ...createCuttingDiagrams(context, page, stockPlans),
    ...createPurchaseTable(context, page, billOfMaterials),
  ]);
}
