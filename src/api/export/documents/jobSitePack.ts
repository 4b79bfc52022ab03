import { drawDeckPlan } from '../../drawing/deckPlan';
import { addCornerLabels, drawFootingPlan } from '../../drawing/footingPlan';
import { drawFramingPlan } from '../../drawing/framingPlan';
import type { Estimate } from '../../estimate/estimate';
import type { PrintJob } from '../../services';
import { createFittedFigure } from '../pdf/figure';
import { addColumnBreak, condenseBlocks } from '../pdf/paginate';
import { createFactTable } from '../pdf/table';
import { createBeamSchedule } from './beamSchedule';
import { createFailureList, createWarningList } from './checkTables';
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

/** Of a page's height. */
const DECK_PLAN_SHARE = 0.55;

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
    ...createWarningList(context, page),
    ...createFactTable(page, t('structure.posts.title'), listFoundationFacts(context)),
    ...createLayoutSchedule(context, page),
    createFittedFigure(
      page,
      addCornerLabels(drawFramingPlan(context), sections),
      units,
      page.heightPt,
    ),
    ...createJoistMarkTables(context, page),
    ...createBeamSchedule(context, page),
    ...createFactTable(page, t('structure.framing'), [
      ...listFrameFacts(context),
      ...listConnectionFacts(context),
    ]),
    createFittedFigure(
      page,
      addCornerLabels(drawDeckPlan(context), sections),
      units,
      DECK_PLAN_SHARE * page.heightPt,
    ),
    ...createFactTable(page, t('documents.surfaces'), listSurfaceFacts(context)),
    ...createEdgeSchedule(context, page),
    ...createStairMarkTables(context, page),
    ...createGuardMarkTables(context, page),
    ...createCutListTable(context, page, cutList),
    ...createCuttingDiagrams(context, page, stockPlans),
    // On its own pages, which can be handed to the yard.
    ...addColumnBreak(
      condenseBlocks(createPurchaseTable(context, page, billOfMaterials), page.heightPt),
    ),
  ]);
}
