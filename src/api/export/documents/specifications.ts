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
  describePosts,
} from '../../drawing/memberNotes';
import { describeProduct } from '../../estimate/labels';
import { getSegmentLength } from '../../geometry/segment';
import type { FrameLayout } from '../../model/framing/frame';
import type { Section } from '../../project/sectionSchema';
import { formatArea } from '../../units/formatArea';
import { formatLength, formatShortLength } from '../../units/formatLength';
import type { Fact } from '../pdf/table';
import { getStairName, joinPhrases, listLevelName } from './phrases';

/** One fact where every level reads the same, and otherwise one for each level that has it. */
export function listSectionFacts(
  source: DrawingSource,
  label: string,
  describeSection: (section: Section, frame: FrameLayout) => string | null,
): Fact[] {
  const { project, model, t } = source;
  const values = project.sections.map((section, index) =>
    describeSection(section, model.frames[index]),
  );
  if (values.length > 1 && values[0] !== null && new Set(values).size === 1)
    return [[joinPhrases([label, t('documents.facts.eachLevel')]), values[0]]];
  return values.flatMap((value, index): Fact[] =>
    value === null
      ? []
      : [[joinPhrases([label, ...listLevelName(source, project.sections[index].id)]), value]],
  );
}

function describeDecking({ project, t }: DrawingSource, { decking }: Section): string {
  const { boardMaterial: material, boardThickness: size, boardWidthMm: widthMm } = decking;
  return joinPhrases([
    describeProduct({ kind: 'decking', material, size, widthMm }, t, project.units),
    t('documents.facts.boardLayout', {
      angle: decking.boardAngleDeg,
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
    ...listSectionFacts(
      source,
      t('stairs.guards.title'),
      (section) => describeGuards(source, section) ?? t('documents.facts.none'),
    ),
    ...model.stairs.map((stair): Fact => [
      getStairName(source, stair.stairId),
      describeFlight(source, stair),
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

export function listFootingFacts(source: DrawingSource): Fact[] {
  const { model, t } = source;
  return listSectionFacts(source, t('structure.posts.footingCount'), ({ id }) => {
    const footings = model.footings.filter(({ sectionId }) => sectionId === id);
    return footings.length > 0 ? describeFooting(source, footings[0], footings.length) : null;
  });
}

export function listFoundationFacts(source: DrawingSource): Fact[] {
  const { model, t } = source;
  return [
    ...listSectionFacts(source, t('lumber.members.post'), (section) =>
      describePosts(source, section),
    ),
    ...listFootingFacts(source),
    ...model.stairs.flatMap(({ stairId, footings, landingPad }) =>
      [
        ...footings.slice(0, 1).map((footing) => describeFooting(source, footing, footings.length)),
        ...(landingPad ? [describeLandingPad(source, landingPad)] : []),
      ].map((value): Fact => [getStairName(source, stairId), value]),
    ),
  ];
}

export function listConnectionFacts(source: DrawingSource): Fact[] {
  const { t } = source;
  return [
    ...listSectionFacts(
      source,
      t('structure.ledgerFastener'),
      (section, { ledger }) => ledger && describeLedgerFasteners(source, section, ledger),
    ),
    ...listSectionFacts(
      source,
      t('drawing.lateralTie'),
      (_, { ledger }) => ledger && describeLateralTies(source),
    ),
  ];
}
