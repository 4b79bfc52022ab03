import type { DrawingSource } from '../../drawing/drawing';
import type { Baseline, MarkedEdge } from '../../drawing/siteLayout';

function getOrdinal(items: readonly { id: string }[], itemId: string): number {
  return items.findIndex(({ id }) => id === itemId) + 1;
}

/** `Level 2`, or nothing when the deck has one level. */
export function listLevelName({ project, t }: DrawingSource, sectionId: string): string[] {
  const number = getOrdinal(project.sections, sectionId);
  return project.sections.length > 1 ? [t('common.level', { number })] : [];
}

export function getStairName({ project, t }: DrawingSource, stairId: string): string {
  return t('stairs.stair', { number: getOrdinal(project.stairs, stairId) });
}

/** `Height, level 2`, or `Height` when the deck has one level. */
export function formatSectionLabel(
  { project, t }: DrawingSource,
  label: string,
  sectionId: string,
): string {
  const number = getOrdinal(project.sections, sectionId);
  return project.sections.length > 1 ? t('documents.levelLabel', { label, number }) : label;
}

/** `Stair 1: Landing`. */
export function formatStairLabel(source: DrawingSource, label: string, stairId: string): string {
  return `${getStairName(source, stairId)}: ${label}`;
}

export function joinPhrases(phrases: readonly string[]): string {
  return phrases.join(' · ');
}

/** `A–B` or `C1–C2`. */
export function formatEnds({ startMark, endMark }: Baseline | MarkedEdge): string {
  return `${startMark}–${endMark}`;
}
