import { findMaxBy, groupBy, sumBy } from '../collections';
import { getDirection, getDistance, interpolatePoints } from '../geometry/point';
import { ACTUAL_SIZES } from '../lumber/sizes';
import type { Member, MemberType } from '../model/member';
import type { Section } from '../project/sectionSchema';
import { MM_PER_INCH } from '../units/conversion';
import { formatShortLength } from '../units/formatLength';
import type { DrawingSource, Label } from './drawing';

/** In order of priority. */
const MARKED_TYPES: readonly MemberType[] = [
  'joist',
  'beam',
  'ledger',
  'rim',
  'stringer',
  'stair_header',
  'blocking',
];
/** Identical parts share one mark within each square of this size. */
const MARK_CELL_MM = 3000;
/** Any wider, and the labels of a large deck's footings would hide its frame. */
const MAX_FOOTING_LABEL_WIDTH_MM = 1400;
const MAX_POST_LABEL_WIDTH_MM = 800;
const MAX_TIE_LABEL_WIDTH_MM = 2000;

/** The name of `model.footings[footingIndex]` on every plan and schedule. */
export function getFootingMark(footingIndex: number): string {
  return `F${footingIndex + 1}`;
}

function getMarkCellKey({ mark, startMm, endMm }: Member): string {
  const { x, y } = interpolatePoints(startMm, endMm, 0.5);
  return `${mark} ${Math.floor(x / MARK_CELL_MM)} ${Math.floor(y / MARK_CELL_MM)}`;
}

/** The mark with the size and spacing that a plan reviewer looks for. */
function describeMember(
  { type, mark, size }: Member,
  { structure }: Section,
  { project, t }: DrawingSource,
): string {
  switch (type) {
    case 'joist': {
      const spacing = formatShortLength(structure.joistSpacingIn * MM_PER_INCH, project.units);
      return t('drawing.joists', { mark, size, spacing });
    }
    case 'beam':
      return t('drawing.beam', { mark, size, plyCount: structure.beamPlyCount });
    case 'ledger':
      return t('drawing.ledger', { mark, size });
    default:
      return mark;
  }
}

/** Marks members of one type and section. The largest group also gets the full description. */
function createMarkLabels(
  members: readonly Member[],
  section: Section,
  source: DrawingSource,
): Label[] {
  const groups = [...groupBy(members, getMarkCellKey).values()];
  const mainGroup = findMaxBy(groups, (group) => sumBy(group, ({ lengthMm }) => lengthMm));
  if (!mainGroup) return [];
  return [mainGroup, ...groups.filter((group) => group !== mainGroup)].map((group) => {
    const member = group[Math.floor(group.length / 2)];
    const { startMm, endMm } = member;
    return {
      text: group === mainGroup ? describeMember(member, section, source) : member.mark,
      anchor: interpolatePoints(startMm, endMm, 0.5),
      direction: getDirection(startMm, endMm),
      maxWidthMm: getDistance(startMm, endMm),
    };
  });
}

export function createFramingLabels(source: DrawingSource): Label[] {
  const { project, model, t } = source;
  const membersByType = groupBy(model.members, ({ type }) => type);
  const listMembers = (type: MemberType, { id }: Section): Member[] =>
    (membersByType.get(type) ?? []).filter(({ sectionId }) => sectionId === id);
  return [
    ...model.footings.map(({ centerMm, diameterMm }, index) => ({
      text: getFootingMark(index),
      anchor: centerMm,
      standoffMm: diameterMm / 2,
      maxWidthMm: MAX_FOOTING_LABEL_WIDTH_MM,
    })),
    ...MARKED_TYPES.flatMap((type) =>
      project.sections.flatMap((section) =>
        createMarkLabels(listMembers(type, section), section, source),
      ),
    ),
    ...project.sections.flatMap((section) =>
      listMembers('post', section).map(({ mark, size, startMm }) => ({
        text: `${mark} ${size}`,
        anchor: startMm,
        standoffMm: ACTUAL_SIZES[section.structure.postSize].depthMm / 2,
        maxWidthMm: MAX_POST_LABEL_WIDTH_MM,
      })),
    ),
    ...model.frames
      .flatMap(({ ledger }) => ledger?.lateralTiePoints.slice(0, 1) ?? [])
      .map((anchor) => ({
        text: t('drawing.lateralTie'),
        anchor,
        standoffMm: 0,
        maxWidthMm: MAX_TIE_LABEL_WIDTH_MM,
      })),
  ];
}
