import type { DrawingSource } from '../../drawing/drawing';
import {
  STANDARD_DEAD_LOAD_PSF,
  STANDARD_LIVE_LOAD_PSF,
  type DesignLoad,
} from '../../irc/designLoad';
import { formatShortLength } from '../../units/formatLength';
import { formatPressure } from '../../units/formatLoad';
import { createIsometricFigure } from '../isometric/isometricFigure';
import {
  addSpaceBefore,
  createHeading,
  createText,
  GAP_PT,
  GUTTER_PT,
  joinBlocks,
  PDF_FONTS,
  shrinkToHeight,
  stackBlocks,
} from '../pdf/blocks';
import { createFactTable, type Fact } from '../pdf/table';
import type { DocumentContext } from './documentContext';
import type { SheetArea } from './permitSheets';
import { listSectionFacts } from './sectionFacts';
import { listDeckingFacts, listLumberFacts } from './specifications';
import { getSheetNumber, type PermitSheet } from './titleBlock';

/** Of the sheet's width, for the design criteria and the notes. */
const NOTES_SHARE = 0.42;
const GENERAL_NOTES = ['sitePlan', 'verify', 'printScale'] as const;

function listLoadFacts(source: DrawingSource): Fact[] {
  const { project, t } = source;
  const listFacts = (label: string, getLoadPsf: (load: DesignLoad) => number | null): Fact[] =>
    listSectionFacts(source, label, ({ structure }) => {
      const loadPsf = getLoadPsf(structure.designLoad);
      return loadPsf === null
        ? t('documents.permit.noSnow')
        : formatPressure(loadPsf, project.units);
    });
  return [
    ...listFacts(t('structure.liveLoadPsf'), (load) =>
      load.kind === 'custom' ? load.liveLoadPsf : STANDARD_LIVE_LOAD_PSF,
    ),
    ...listFacts(t('structure.deadLoadPsf'), (load) =>
      load.kind === 'custom' ? load.deadLoadPsf : STANDARD_DEAD_LOAD_PSF,
    ),
    ...listFacts(t('documents.permit.snowLoad'), (load) =>
      load.kind === 'snow' ? load.groundSnowLoadPsf : null,
    ),
  ];
}

function listDesignCriteria(source: DrawingSource): Fact[] {
  const { t } = source;
  const { site, units } = source.project;
  return [
    [t('documents.permit.code'), t('documents.permit.codeEdition')],
    ...listLoadFacts(source),
    [t('structure.soil'), formatPressure(site.soilBearingPsf, units)],
    [t('structure.frostDepth'), formatShortLength(site.frostDepthMm, units)],
    ...listLumberFacts(source),
    ...listDeckingFacts(source),
    [t('items.category.hardware'), t('documents.permit.coating')],
  ];
}

/** One row for each run of sheets that share a title. */
function listSheetIndex(sheetTitles: readonly string[]): Fact[] {
  return [...new Set(sheetTitles)].map((title) => {
    const indexes = new Set([sheetTitles.indexOf(title), sheetTitles.lastIndexOf(title)]);
    return [[...indexes].map(getSheetNumber).join(' – '), title];
  });
}

export function createCoverSheet(
  context: DocumentContext,
  area: SheetArea,
  otherSheets: readonly PermitSheet[],
): PermitSheet {
  const { project, palette, t } = context;
  const title = t('documents.permit.cover');
  const noteColumn = { palette, widthPt: area.widthPt * NOTES_SHARE };
  const viewColumn = { palette, widthPt: area.widthPt - noteColumn.widthPt - GUTTER_PT };
  const heading = stackBlocks([
    createText(viewColumn, t('documents.permit.heading'), PDF_FONTS.heading),
    createText(viewColumn, project.name, PDF_FONTS.display),
    createText(viewColumn, project.siteAddress),
  ]);
  const notes = stackBlocks([
    ...createFactTable(noteColumn, t('documents.permit.criteria'), listDesignCriteria(context)),
    ...createFactTable(
      noteColumn,
      t('documents.permit.index'),
      listSheetIndex([title, ...otherSheets.map((sheet) => sheet.title)]),
    ),
    createHeading(noteColumn, t('documents.permit.notesTitle')),
    ...GENERAL_NOTES.map((name, index) =>
      addSpaceBefore(
        createText(noteColumn, `${index + 1}. ${t(`documents.permit.notes.${name}`)}`),
        GAP_PT / 2,
      ),
    ),
  ]);
  const view = createIsometricFigure(
    viewColumn,
    context,
    area.heightPt - heading.heightPt - GUTTER_PT,
  );
  return {
    title,
    content: joinBlocks(viewColumn, [
      stackBlocks([heading, view]),
      shrinkToHeight(notes, area.heightPt),
    ]),
  };
}
