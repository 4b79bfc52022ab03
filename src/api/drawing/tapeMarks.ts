// The wording of stringer and baluster marks, shared by screens and documents.
import { groupBy } from '../collections';
import type { Translator } from '../i18n/translator';
import type { GuardBay } from '../model/guards/guardRun';
import type { StepMark, StringerLayout } from '../model/stairs/stairLayout';
import type { UnitSystem } from '../units/conversion';
import { formatLength, formatShortLength } from '../units/formatLength';

const STEP_COLUMNS = ['step', 'rise', 'run', 'diagonal'] as const;

interface BayDescription {
  title: string;
  summary: string;
  marks: string[];
}

interface StringerDescription {
  facts: [label: string, value: string][];
  columnTitles: string[];
  /** One per step, from the bottom up. */
  rows: string[][];
}

/** `bays` are numbered in their order. Bays that read the same share an entry. */
export function describeBays(
  bays: readonly GuardBay[],
  t: Translator,
  units: UnitSystem,
): BayDescription[] {
  const formatMark = (lengthMm: number): string => formatShortLength(lengthMm, units);
  const entries = bays.map(({ balusterCount, openingMm, gapMm, balusterMarksMm }, index) => ({
    number: index + 1,
    summary: t('stairs.guards.baySummary', {
      count: balusterCount,
      opening: formatMark(openingMm),
      gap: formatMark(gapMm),
    }),
    marks: balusterMarksMm.map(formatMark),
  }));
  return [...groupBy(entries, ({ summary, marks }) => [summary, ...marks].join()).values()].map(
    (group) => ({
      title: t('stairs.guards.bays', {
        count: group.length,
        numbers: group.map(({ number }) => number).join(', '),
      }),
      summary: group[0].summary,
      marks: group[0].marks,
    }),
  );
}

export function describeStringer(
  stringer: StringerLayout,
  stepMarks: readonly StepMark[],
  t: Translator,
  units: UnitSystem,
): StringerDescription {
  const formatMark = (lengthMm: number): string => formatShortLength(lengthMm, units);
  const [topSeatBack, topSeatFront] = stringer.profile;
  return {
    facts: [
      [t('stairs.marks.stringerCount'), String(stringer.count)],
      [t('stairs.marks.cutLength'), formatLength(stringer.cutLengthMm, units)],
      [t('stairs.marks.bottomRise'), formatMark(stringer.bottomRiseMm)],
      [t('stairs.marks.topRun'), formatMark(topSeatFront.x - topSeatBack.x)],
    ],
    columnTitles: STEP_COLUMNS.map((column) => t(`stairs.marks.columns.${column}`)),
    rows: stepMarks.map(({ riseMm, runMm, diagonalMm }, index) => [
      String(index + 1),
      formatMark(riseMm),
      formatMark(runMm),
      // The rim is the top riser, so the stringer has no notch for it.
      index === stepMarks.length - 1 ? t('stairs.marks.deck') : formatMark(diagonalMm),
    ]),
  };
}
