import { drawDeckPlan } from '../../drawing/deckPlan';
import type { DrawingSource } from '../../drawing/drawing';
import { addCornerLabels, drawFootingPlan } from '../../drawing/footingPlan';
import { drawFramingPlan } from '../../drawing/framingPlan';
import type { PrintJob } from '../../services';
import { formatLength } from '../../units/formatLength';
import { isGreaterThan } from '../../units/tolerance';
import { GUTTER_PT } from '../pdf/blocks';
import { condenseBlocks, paginateBlocks } from '../pdf/paginate';
import { createPrintJob } from '../pdf/printJob';
import { translateSvg } from '../pdf/svg';
import { createFactTable, type Fact } from '../pdf/table';
import { createBeamSchedule } from './beamSchedule';
import { createCheckTable } from './checkTables';
import type { DocumentContext } from './documentContext';
import { createEdgeSchedule } from './edgeSchedule';
import { createFootingSchedule } from './layoutSchedules';
import { createPageFooter, PAGE_MARGIN_PT } from './pageFooter';
import { createCoverSheet } from './permitCover';
import {
  createDetailSheets,
  createElevationSheets,
  createPlanSheets,
  type PermitPlan,
  type SheetArea,
} from './permitSheets';
import { joinPhrases } from './phrases';
import { listSectionFacts } from './sectionFacts';
import {
  listConnectionFacts,
  listFoundationFacts,
  listFrameFacts,
  listLumberFacts,
  listSurfaceFacts,
} from './specifications';
import { renderTitleBlocks, TITLE_BLOCK_WIDTH_PT, type PermitSheet } from './titleBlock';

const SPAN_CHECK_CODES = [
  'joist_span',
  'joist_cantilever',
  'beam_span',
  'beam_cantilever',
] as const;

/** The governing value of each span check. */
function listSpanFacts(source: DrawingSource): Fact[] {
  const { project, model, t } = source;
  return SPAN_CHECK_CODES.flatMap((code) =>
    listSectionFacts(source, t(`checks.${code}.title`), ({ id }) => {
      const comparison = model.checks.find(
        (check) => check.code === code && check.sectionId === id,
      )?.comparison;
      return comparison && isGreaterThan(comparison.actualMm, 0)
        ? formatLength(comparison.actualMm, project.units)
        : null;
    }),
  );
}

function describeFramingPlan({ model, t }: DrawingSource): string {
  const note = t('documents.permit.framingNote');
  return model.frames.some(({ ledger }) => ledger)
    ? `${note} ${t('documents.permit.ledgerNote')}`
    : note;
}

function listPlans(source: DrawingSource): PermitPlan[] {
  const { t } = source;
  return [
    {
      drawing: addCornerLabels(drawDeckPlan(source), source.project.sections),
      createSchedules: (column) => [
        ...createFactTable(column, t('documents.surfaces'), listSurfaceFacts(source)),
        ...createEdgeSchedule(source, column),
      ],
    },
    {
      drawing: drawFootingPlan(source),
      createSchedules: (column) => [
        ...createFactTable(column, t('structure.posts.title'), listFoundationFacts(source)),
        ...createFootingSchedule(source, column),
      ],
    },
    {
      drawing: drawFramingPlan(source),
      createSchedules: (column) => [
        ...createFactTable(
          column,
          t('structure.framing'),
          [
            ...listLumberFacts(source),
            ...listFrameFacts(source),
            ...listSpanFacts(source),
            ...listConnectionFacts(source),
          ],
          describeFramingPlan(source),
        ),
        ...createBeamSchedule(source, column),
      ],
    },
  ];
}

function createDrawingSheets(context: DocumentContext, area: SheetArea): PermitSheet[] {
  const { t } = context;
  return [
    ...createPlanSheets(context, area, listPlans(context)),
    ...createElevationSheets(context, area),
    ...createDetailSheets(context, area),
    ...paginateBlocks(
      condenseBlocks(createCheckTable(context, area), area.heightPt),
      area.heightPt,
    ).map((content) => ({
      title: t('structure.checks.title'),
      content,
    })),
  ];
}

/** Landscape sheets at true scale, each with a title block. */
export function renderPermitSet(context: DocumentContext): PrintJob {
  const { project, paperSizePt, palette, language, t } = context;
  const size = { width: paperSizePt.height, height: paperSizePt.width };
  const column = { widthPt: size.width - 2 * PAGE_MARGIN_PT, palette };
  const heightPt = size.height - 2 * PAGE_MARGIN_PT - createPageFooter(context, column).heightPt;
  const titleBlockX = column.widthPt - TITLE_BLOCK_WIDTH_PT;
  const area = { widthPt: titleBlockX - GUTTER_PT, heightPt, palette };
  const drawingSheets = createDrawingSheets(context, area);
  const sheets = [createCoverSheet(context, area, drawingSheets), ...drawingSheets];
  const titleBlocks = renderTitleBlocks(context, sheets, heightPt);
  const pages = sheets.map((sheet, index) => {
    const svg = [
      sheet.content.svg,
      translateSvg(titleBlocks[index], titleBlockX, 0),
      translateSvg(createPageFooter(context, column, index + 1, sheets.length).svg, 0, heightPt),
    ].join('');
    return translateSvg(svg, PAGE_MARGIN_PT, PAGE_MARGIN_PT);
  });
  return createPrintJob(
    pages,
    size,
    joinPhrases([project.name, t('exports.kinds.permit.title')]),
    language,
  );
}
