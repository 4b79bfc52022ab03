import type { Translator } from '../i18n/translator';
import type { Stair } from '../project/projectSchema';
import type { Section } from '../project/sectionSchema';
import { MM_PER_INCH, type UnitSystem } from '../units/conversion';
import { formatLength, formatShortLength } from '../units/formatLength';
import type { ModeledProject } from './findSuggestions';

/** The text of each field of `texts` whose value differs. */
function describeChangedFields<T>(
  before: T,
  after: T,
  texts: Partial<Record<keyof T, string>>,
): string[] {
  const entries = Object.entries(texts) as [keyof T, string][];
  return entries.filter(([key]) => before[key] !== after[key]).map(([, text]) => text);
}

function describeSectionChanges(
  before: Section,
  after: Section,
  t: Translator,
  units: UnitSystem,
): string[] {
  const { structure, decking, guard } = after;
  return [
    ...describeChangedFields(before, after, {
      elevationMm: t('suggestions.height', { length: formatShortLength(after.elevationMm, units) }),
    }),
    ...describeChangedFields(before.structure, structure, {
      attachment: t(`suggestions.attachment.${structure.attachment}`),
      joistSize: t('suggestions.joistSize', { size: structure.joistSize }),
      joistSpacingIn: t('suggestions.joistSpacing', {
        length: formatShortLength(structure.joistSpacingIn * MM_PER_INCH, units),
      }),
      maxJoistBayMm: t('suggestions.joistBay', {
        length: formatLength(structure.maxJoistBayMm ?? 0, units),
      }),
      beamSize: t('suggestions.beamSize', { size: structure.beamSize }),
      beamStyle: t('suggestions.dropBeam'),
      postSize: t('suggestions.postSize', { size: structure.postSize }),
      cantileverMm: t('suggestions.automaticCantilever'),
      footingDiameterMm: t('suggestions.automaticFootings'),
    }),
    ...describeChangedFields(before.decking, decking, {
      boardThickness: t('suggestions.boardThickness', { size: decking.boardThickness }),
      boardAngleDeg: t('suggestions.straightBoards'),
      gapMm: t('suggestions.boardGap', { length: formatShortLength(decking.gapMm, units) }),
    }),
    ...describeChangedFields(before.guard, guard, {
      modeByEdgeId: t('suggestions.addGuard'),
      maxBalusterGapMm: t('suggestions.balusterGap', {
        length: formatShortLength(guard.maxBalusterGapMm, units),
      }),
    }),
  ];
}

function describeStairChanges(
  before: Stair,
  after: Stair | undefined,
  t: Translator,
  units: UnitSystem,
): string[] {
  if (!after) return [t('suggestions.removeStair')];
  return describeChangedFields(before, after, {
    ...(after.edgeId === before.edgeId
      ? { offsetMm: t('suggestions.moveStair') }
      : { edgeId: t('suggestions.moveStairToOtherEdge') }),
    widthMm: t('suggestions.stairWidth', { length: formatShortLength(after.widthMm, units) }),
    treadMm: t('suggestions.tread', { length: formatShortLength(after.treadMm, units) }),
    totalRiseMm: t('suggestions.automaticRise'),
  });
}

/** One phrase for each input that the suggestion changes. */
export function describeSuggestion(
  original: ModeledProject,
  suggestion: ModeledProject,
  t: Translator,
): string[] {
  const { sections, stairs, units } = suggestion.project;
  return [
    ...original.project.sections.flatMap((section, index) =>
      describeSectionChanges(section, sections[index], t, units),
    ),
    ...original.project.stairs.flatMap((stair) =>
      describeStairChanges(
        stair,
        stairs.find(({ id }) => id === stair.id),
        t,
        units,
      ),
    ),
  ];
}
