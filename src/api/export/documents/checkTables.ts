import type { DrawingSource } from '../../drawing/drawing';
import { sortBySeverity, type Check } from '../../model/checks/check';
import { describeCheck, describeCheckSource } from '../../model/checks/describeCheck';
import { listColumnTitles } from '../columnTitles';
import { listFailedChecks } from '../failures';
import { createHeading, PDF_FONTS, type PageBlock, type PageColumn } from '../pdf/blocks';
import { createTable, type PdfTableRow } from '../pdf/table';
import { formatSectionLabel, formatStairLabel } from './phrases';

function getCheckName(source: DrawingSource, { code, sectionId, stairId }: Check): string {
  const title = source.t(`checks.${code}.title`);
  return stairId === undefined
    ? formatSectionLabel(source, title, sectionId)
    : formatStairLabel(source, title, stairId);
}

function createFindingList(
  source: DrawingSource,
  column: PageColumn,
  heading: PageBlock,
  checks: readonly Check[],
): PageBlock[] {
  const { project, t } = source;
  if (checks.length === 0) return [];
  const rows = checks.map((check) => ({
    cells: [
      getCheckName(source, check),
      describeCheck(check, t, project.units).message,
      describeCheckSource(check, t),
    ],
  }));
  const titles = listColumnTitles(t, ['check', 'finding', 'codeSection']);
  return [heading, ...createTable(column, { titles, rows })];
}

/** The full list that each page's footer summarizes; empty when no check fails. */
export function createFailureList(source: DrawingSource, column: PageColumn): PageBlock[] {
  const { model, t } = source;
  const heading = createHeading(column, t('documents.failures'), t('documents.failuresNote'), {
    ...PDF_FONTS.heading,
    color: 'fail',
  });
  return createFindingList(source, column, heading, listFailedChecks(model));
}

/** Some warnings are work for the crew, such as digging out under a low frame. */
export function createWarningList(source: DrawingSource, column: PageColumn): PageBlock[] {
  const warnings = source.model.checks.filter(({ status }) => status === 'warn');
  return createFindingList(
    source,
    column,
    createHeading(column, source.t('documents.warnings')),
    warnings,
  );
}

/** Every check, failures first. */
export function createCheckTable(source: DrawingSource, column: PageColumn): PageBlock[] {
  const { project, model, t } = source;
  const rows = sortBySeverity(model.checks).map((check): PdfTableRow => {
    const { message, actual, allowable } = describeCheck(check, t, project.units);
    return {
      kind: check.status === 'fail' ? 'failure' : 'body',
      cells: [
        getCheckName(source, check),
        t(`structure.checks.status.${check.status}`),
        actual ?? '',
        check.comparison
          ? t(`structure.checks.${check.comparison.bound}`, { allowable: allowable ?? '' })
          : '',
        describeCheckSource(check, t),
        check.isEstimate ? `${message} ${t('documents.estimateNote')}` : message,
      ],
    };
  });
  return [
    createHeading(column, t('structure.checks.title'), t('settings.codeEdition')),
    ...createTable(column, {
      titles: listColumnTitles(t, [
        'check',
        'status',
        'actual',
        'allowable',
        'codeSection',
        'finding',
      ]),
      rows,
    }),
  ];
}
