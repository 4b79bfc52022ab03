// The facts about a design that more than one document states.
import { sumBy } from '../../collections';
import { describeLateralTies, describeLedgerFasteners } from '../../drawing/details/ledgerDetails';
import { describeFlight, describeLandingPad } from '../../drawing/details/stairDetail';
import { createOverallDimensions } from '../../drawing/dimensions';
import type { DrawingSource } from '../../drawing/drawing';
import {
  describeBeam,
  describeFooting,
  describeJoists,
  describePier,
  describePosts,
} from '../../drawing/memberNotes';
import { describeProduct } from '../../estimate/labels';
import { getSegmentLength } from '../../geometry/segment';
import type { Footing } from '../../model/footing';
import type { StairLayout } from '../../model/stairs/stairLayout';
import type { Section } from '../../project/sectionSchema';
import { formatArea } from '../../units/formatArea';
import { formatLength, formatShortLength } from '../../units/formatLength';
import type { Fact } from '../pdf/table';
import { formatStairLabel, getStairName, joinPhrases } from './phrases';
import { listFactPerSection, listSectionFacts } from './sectionFacts';

const BOARD_DIRECTIONS = { 0: 'parallel', 45: 'diagonal', 90: 'perpendicular' } as const;

function describeDecking({ project, t }: DrawingSource, { decking }: Section): string {
  const { boardMaterial: material, boardThickness: size, boardWidthMm: widthMm } = decking;
  const hasHouse = project.sections.some(({ outline }) =>
    outline.some(({ isHouseEdge }) => isHouseEdge),
  );
  const direction = hasHouse ? BOARD_DIRECTIONS[decking.boardAngleDeg] : 'noHouse';
  return joinPhrases([
    describeProduct({ kind: 'decking', material, size, widthMm }, t, project.units),
    t('documents.facts.boardLayout', {
      direction: t(`documents.facts.boardDirections.${direction}`),
      gap: formatShortLength(decking.gapMm, project.units),
    }),
    t(`structure.decking.fastenings.${decking.fastening}`),
    ...(decking.hasBorder ? [t('structure.decking.border')] : []),
  ]);
}

export function listDeckingFacts(source: DrawingSource): Fact[] {
  return listSectionFacts(source, source.t('structure.decking.title'), (section) =>
    describeDecking(source, section),
  );
}

function describeGuards({ project, model, t }: DrawingSource, { id }: Section): string | null {
  const runs = model.guardRuns.filter(({ sectionId }) => sectionId === id);
  if (runs.length === 0) return null;
  return t('documents.facts.guards', {
    length: formatLength(sumBy(runs, getSegmentLength), project.units),
    height: formatShortLength(runs[0].heightMm, project.units),
  });
}

function describeStair(source: DrawingSource, stair: StairLayout): string {
  const { model, t } = source;
  const count = stair.guards.length;
  const hasHandrail = model.members.some(
    ({ type, stairId }) => type === 'handrail' && stairId === stair.stairId,
  );
  return joinPhrases([
    describeFlight(source, stair),
    ...(count > 0 ? [t('documents.facts.stairGuards', { count })] : []),
    ...(hasHandrail ? [t('lumber.member.handrail')] : []),
  ]);
}

/** What the client sees of the finished deck. */
export function listSurfaceFacts(source: DrawingSource): Fact[] {
  const { project, model, t } = source;
  const { sections, units } = project;
  const [width, depth] = createOverallDimensions(sections, units).map(({ text }) => text);
  return [
    [
      t('documents.facts.size'),
      t('documents.facts.overall', { width, depth, area: formatArea(model.areaMm2, units) }),
    ],
    ...listSectionFacts(source, t('documents.facts.height'), ({ elevationMm }) =>
      t('documents.facts.aboveGrade', { height: formatLength(elevationMm, units) }),
    ),
    ...listDeckingFacts(source),
    ...listFactPerSection(
      source,
      t('stairs.guards.title'),
      (section) => describeGuards(source, section) ?? t('documents.facts.none'),
    ),
    ...model.stairs.map((stair): Fact => [
      getStairName(source, stair.stairId),
      describeStair(source, stair),
    ]),
  ];
}

export function listLumberFacts(source: DrawingSource): Fact[] {
  const { t } = source;
  return listSectionFacts(source, t('documents.facts.lumber'), ({ structure }) =>
    t('documents.facts.grade', { species: t(`items.material.${structure.species}`) }),
  );
}

export function listFrameFacts(source: DrawingSource): Fact[] {
  const { t } = source;
  return [
    ...listSectionFacts(source, t('structure.attachment'), (_, { ledger }) =>
      ledger
        ? t('documents.facts.attached', { size: ledger.size })
        : t('structure.attachments.freestanding'),
    ),
    ...listSectionFacts(source, t('lumber.members.joist'), (section) =>
      describeJoists(source, section),
    ),
    ...listSectionFacts(source, t('documents.facts.beams'), (section, frame) =>
      frame.beamLines.length > 0 ? describeBeam(source, section, frame) : null,
    ),
  ];
}

/** The footings of each level and stair, and the landings. */
export function listConcreteFacts(
  source: DrawingSource,
  describeFootings = describeFooting,
): Fact[] {
  const { model, t } = source;
  const label = t('structure.posts.footingCount');
  const facts = listFactPerSection(source, label, ({ id }) => {
    const footings = model.footings.filter(({ sectionId }) => sectionId === id);
    return footings.length > 0 ? describeFootings(source, footings[0], footings.length) : null;
  });
  for (const { stairId, footings, landingPad } of model.stairs) {
    if (footings.length > 0)
      facts.push([
        formatStairLabel(source, label, stairId),
        describeFootings(source, footings[0], footings.length),
      ]);
    if (landingPad)
      facts.push([
        formatStairLabel(source, t('documents.facts.landing'), stairId),
        describeLandingPad(source, landingPad),
      ]);
  }
  return facts;
}

function describeFootingWithPier(source: DrawingSource, footing: Footing, count?: number): string {
  return `${describeFooting(source, footing, count)}. ${describePier(source, footing)}`;
}

export function listFoundationFacts(source: DrawingSource): Fact[] {
  return [
    ...listSectionFacts(source, source.t('lumber.members.post'), (section) =>
      describePosts(source, section),
    ),
    ...listConcreteFacts(source, describeFootingWithPier),
  ];
}

export function listConnectionFacts(source: DrawingSource): Fact[] {
  const { t } = source;
  return [
    ...listSectionFacts(
      source,
      t('documents.facts.ledgerFasteners'),
      (section, { ledger }) => ledger && describeLedgerFasteners(source, section, ledger),
    ),
    ...listSectionFacts(
      source,
      t('documents.facts.lateralTies'),
      (_, { ledger }) => ledger && describeLateralTies(source),
    ),
  ];
}
