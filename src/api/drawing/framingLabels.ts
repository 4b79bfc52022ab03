import { findMaxBy, groupBy, sumBy } from '../collections';
import { getDirection, getDistance, interpolatePoints } from '../geometry/point';
import { ACTUAL_SIZES } from '../lumber/sizes';
import type { Member, MemberType } from '../model/member';
import type { Section } from '../project/sectionSchema';
import { MM_PER_INCH } from '../units/conversion';
import { formatShortLength } from '../units/formatLength';
import { MAX_DETAIL_FONT_SIZE_MM, type DrawingSource, type Label } from './drawing';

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
/** Any larger, and even footing numbers and callouts would hide a large deck's frame. */
const MAX_FONT_SIZE_MM = 600;

/** The name of `model.footings[footingIndex]` on every plan and schedule. */
export function getFootingMark(footingIndex: number): string {
  return `F${footingIndex + 1}`;
}

function getMarkCellKey({ mark, startMm, endMm }: Member): string {
  const { x, y } = interpolatePoints(startMm, endMm, 0.5);
  return `${mark} ${Math.floor(x / MARK_CELL_MM)} ${Math.floor(y / MARK_CELL_MM)}`;
}

/** The mark with the size and spacing that a plan reviewer looks for; null for a minor member. */
function getCalloutText(
  { type, mark, size }: Member,
  { structure }: Section,
  { project, t }: DrawingSource,
): string | null {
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
      return null;
  }
}

/** Marks members of one type and section. The largest group's mark is a full callout. */
function createMarkLabels(
  members: readonly Member[],
  section: Section,
  source: DrawingSource,
): Label[] {
  const groups = [...groupBy(members, getMarkCellKey).values()];
  const mainGroup = findMaxBy(groups, (group) => sumBy(group, ({ lengthMm }) => lengthMm));
  return groups.map((group) => {
    const member = group[Math.floor(group.length / 2)];
    const { mark, startMm, endMm } = member;
    const callout = group === mainGroup ? getCalloutText(member, section, source) : null;
    return {
      text: callout ?? mark,
      anchor: interpolatePoints(startMm, endMm, 0.5),
      direction: getDirection(startMm, endMm),
      maxWidthMm: getDistance(startMm, endMm),
      standoffMm: callout ? 0 : undefined,
      maxFontSizeMm: callout ? MAX_FONT_SIZE_MM : MAX_DETAIL_FONT_SIZE_MM,
    };
  });
}

/** One label for each kind of post. */
function createPostLabels(posts: readonly Member[], { structure }: Section): Label[] {
  return [...groupBy(posts, ({ mark }) => mark).values()].map(([{ mark, size, startMm }]) => ({
    text: `${mark} ${size}`,
    anchor: startMm,
    standoffMm: ACTUAL_SIZES[structure.postSize].depthMm / 2,
    maxFontSizeMm: MAX_DETAIL_FONT_SIZE_MM,
  }));
}

export function createFramingLabels(source: DrawingSource): Label[] {
  const { project, model, t } = source;
  const membersByType = groupBy(model.members, ({ type }) => type);
  const listMembers = (type: MemberType, { id }: Section): Member[] =>
    (membersByType.get(type) ?? []).filter(({ sectionId }) => sectionId === id);
  const markLabels = MARKED_TYPES.flatMap((type) =>
    project.sections.flatMap((section) =>
      createMarkLabels(listMembers(type, section), section, source),
    ),
  );
  const isCallout = ({ maxFontSizeMm }: Label): boolean => maxFontSizeMm === MAX_FONT_SIZE_MM;
  return [
    ...model.footings.map(({ centerMm, diameterMm }, index) => ({
      text: getFootingMark(index),
      anchor: centerMm,
      standoffMm: diameterMm / 2,
      maxFontSizeMm: MAX_FONT_SIZE_MM,
    })),
    ...markLabels.filter(isCallout),
    ...project.sections.flatMap((section) =>
      createPostLabels(listMembers('post', section), section),
    ),
    ...model.frames
      .flatMap(({ ledger }) => ledger?.lateralTiePoints.slice(0, 1) ?? [])
      .map((anchor) => ({
        text: t('drawing.lateralTie'),
        anchor,
        standoffMm: 0,
        maxFontSizeMm: MAX_DETAIL_FONT_SIZE_MM,
      })),
    ...markLabels.filter((label) => !isCallout(label)),
  ];
}
