import type { DrawingSource } from '../../drawing/drawing';
import type { Baseline, MarkedEdge } from '../../drawing/siteLayout';

/** `Level 2`, or nothing when the deck has one level. */
export function listLevelName({ project, t }: DrawingSource, sectionId: string): string[] {
  const number = project.sections.findIndex(({ id }) => id === sectionId) + 1;
  return project.sections.length > 1 ? [t('common.level', { number })] : [];
}

export function getStairName({ project, t }: DrawingSource, stairId: string): string {
  return t('stairs.stair', { number: project.stairs.findIndex(({ id }) => id === stairId) + 1 });
}

export function joinPhrases(phrases: readonly string[]): string {
  return phrases.join(' · ');
}

/** `A–B` or `C1–C2`. */
export function formatEnds({ startMark, endMark }: Baseline | MarkedEdge): string {
  return `${startMark}–${endMark}`;
}
