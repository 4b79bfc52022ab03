import type { DrawingSource } from '../drawing/drawing';
import type { Check } from '../model/checks/check';
import type { DeckModel } from '../model/deckModel';

const MAX_SUMMARY_TITLE_COUNT = 3;

export function listFailedChecks({ checks }: DeckModel): Check[] {
  return checks.filter(({ status }) => status === 'fail');
}

/** One sentence of bounded length; none when no check fails. */
export function summarizeFailures({ model, t }: DrawingSource): string[] {
  const failures = listFailedChecks(model);
  if (failures.length === 0) return [];
  const codes = [...new Set(failures.map(({ code }) => code))];
  const titles: string[] = codes
    .slice(0, MAX_SUMMARY_TITLE_COUNT)
    .map((code) => t(`checks.${code}.title`));
  if (codes.length > titles.length) titles.push(t('documents.otherFailures'));
  return [t('documents.failureSummary', { count: failures.length, titles: titles.join(', ') })];
}
