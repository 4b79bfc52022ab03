import type { DrawingSource } from '../../drawing/drawing';
import { sortBySeverity, type Check } from '../../model/checks/check';
import { describeCheck, describeCheckSource } from '../../model/checks/describeCheck';
import { listColumnTitles } from '../columnTitles';
import { listFailedChecks } from '../failures';
import { createHeading, PDF_FONTS, type PageBlock, type PageColumn } from '../pdf/blocks';
import { createTable, type PdfTableRow } from '../pdf/table';
import { getStairName, joinPhrases, listLevelName } from './phrases';

function getCheckName(source: DrawingSource, { code, sectionId, stairId }: Check): string {
  const scope =
    stairId === undefined ? listLevelName(source, sectionId) : [getStairName(source, stairId)];
  return joinPhrases([source.t(`checks.${code}.title`), ...scope]);
}

/** The full list that each page's footer summarizes; empty when no check fails. */
export function createFailureList(source: DrawingSource, column: PageColumn): PageBlock[] {
  const { project, model, t } = source;
  const rows = listFailedChecks(model).map((check) => ({
    cells: [
      getCheckName(source, check),
      describeCheck(check, t, project.units).message,
      describeCheckSource(check, t),
    ],
  }));
  if (rows.length === 0) return [];
  return [
    createHeading(column, t('documents.failures'), t('documents.failuresNote'), {
      ...PDF_FONTS.heading,
      color: 'fail',
    }),
    ...createTable(column, {
      titles: listColumnTitles(t, ['check', 'finding', 'codeSection']),
      rows,
    }),
  ];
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
        check.isEstimate ? `${message} (${t('structure.checks.estimate')})` : message,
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
