// What every frame must satisfy, judged from its members and footings alone.
import { sumBy } from '../../src/api/collections';
import {
  getDirection,
  getNormal,
  interpolatePoints,
  movePoint,
  type Point,
} from '../../src/api/geometry/point';
import {
  getRegionArea,
  getRings,
  getRingSegments,
  isPointInRegion,
} from '../../src/api/geometry/polygon';
import {
  areSegmentBoundsNear,
  getDistanceBetweenSegments,
  getDistanceToSegment,
  type Segment,
} from '../../src/api/geometry/segment';
import { getTotalLoadPsf } from '../../src/api/irc/designLoad';
import { ACTUAL_SIZES, LUMBER_THICKNESS_MM } from '../../src/api/lumber/sizes';
import type { Frame } from '../../src/api/model/framing/frame';
import type { MemberType, UnmarkedMember } from '../../src/api/model/member';
import type { Section } from '../../src/api/project/sectionSchema';
import { MM2_PER_SQUARE_FOOT, MM_PER_INCH } from '../../src/api/units/conversion';

/** Returns a description of each violation. */
export type FrameInvariant = (frame: Frame, section: Section) => string[];

interface Centerline extends Segment {
  id: string;
}

/** From the centerline of one 2x to that of another that it touches, plus rounding. */
const CONTACT_MM = LUMBER_THICKNESS_MM + 1;

/** A rim and the beam under it fill this much of the deck beside an edge. */
const EDGE_FRAMING_WIDTH_MM = 4 * MM_PER_INCH;

function listCenterlines(
  members: readonly UnmarkedMember[],
  types: readonly MemberType[],
): Centerline[] {
  return members
    .filter(({ type }) => types.includes(type))
    .map(({ id, startMm, endMm }) => ({ id, start: startMm, end: endMm }));
}

function isTouching(first: Segment, second: Segment, distanceMm: number): boolean {
  return (
    areSegmentBoundsNear(first, second, distanceMm) &&
    getDistanceBetweenSegments(first, second) <= distanceMm
  );
}

function isInside(point: Point, section: Section, toleranceMm: number): boolean {
  return (
    isPointInRegion(point, section) ||
    getRings(section)
      .flatMap(getRingSegments)
      .some((edge) => getDistanceToSegment(point, edge) <= toleranceMm)
  );
}

/** A cantilever is at most a fifth of a joist, so each half must touch a beam or a ledger. */
const findUnsupportedJoists: FrameInvariant = ({ members }) => {
  const supports = listCenterlines(members, ['beam', 'ledger']);
  return listCenterlines(members, ['joist'])
    .filter(({ start, end }) =>
      [start, end].some(
        (tip) =>
          !supports.some((support) =>
            isTouching(
              { start: tip, end: interpolatePoints(start, end, 0.5) },
              support,
              CONTACT_MM,
            ),
          ),
      ),
    )
    .map(({ id }) => id);
};

const findUnsupportedBeams: FrameInvariant = ({ members, footings }, { structure }) => {
  const reachMm = ACTUAL_SIZES[structure.postSize].depthMm;
  return listCenterlines(members, ['beam'])
    .filter(
      (beam) =>
        footings.filter(({ centerMm }) => getDistanceToSegment(centerMm, beam) <= reachMm).length <
        2,
    )
    .map(({ id }) => id);
};

/** One spacing to each side of a joist there is another joist, or the framing along an edge. */
const findWideGaps: FrameInvariant = ({ members, layout }, section) => {
  const lapOffsetMm = LUMBER_THICKNESS_MM / 2;
  const reachMm = section.structure.joistSpacingIn * MM_PER_INCH + lapOffsetMm;
  const joists = listCenterlines(members, ['joist']);
  const edgeMembers = listCenterlines(members, [
    'ledger',
    layout.beamStyle === 'flush' ? 'beam' : 'rim',
  ]);
  const edges = [...edgeMembers, ...getRings(section).flatMap(getRingSegments)];
  return joists
    .filter(({ start, end }) => {
      const normal = getNormal(getDirection(start, end));
      return [0.13, 0.41, 0.63, 0.89].some((fraction) =>
        [-1, 1].some((sign) => {
          const origin = interpolatePoints(start, end, fraction);
          const probe = {
            start: movePoint(origin, normal, sign * 2),
            end: movePoint(origin, normal, sign * reachMm),
          };
          return (
            !joists.some((joist) => isTouching(probe, joist, 1)) &&
            !edges.some((edge) => isTouching(probe, edge, EDGE_FRAMING_WIDTH_MM))
          );
        }),
      );
    })
    .map(({ id }) => id);
};

const findLoadImbalance: FrameInvariant = ({ ledgerLoadLb, footings }, section) => {
  const expectedLb =
    (getRegionArea(section) / MM2_PER_SQUARE_FOOT) * getTotalLoadPsf(section.structure.designLoad);
  const actualLb = ledgerLoadLb + sumBy(footings, ({ loadLb }) => loadLb);
  return Math.abs(actualLb - expectedLb) <= expectedLb * 0.005
    ? []
    : [`${actualLb} lb of ${expectedLb} lb`];
};

const findPartsOutside: FrameInvariant = ({ members, footings }, section) =>
  [
    ...members.filter(
      ({ startMm, endMm }) =>
        ![startMm, endMm].every((end) => isInside(end, section, LUMBER_THICKNESS_MM / 2)),
    ),
    ...footings.filter(({ centerMm }) => !isPointInRegion(centerMm, section)),
  ].map(({ id }) => id);

const findInvalidLengths: FrameInvariant = ({ members }) =>
  members
    .filter(({ lengthMm }) => !(Number.isFinite(lengthMm) && lengthMm > 0))
    .map(({ id }) => id);

export const FRAME_INVARIANTS: Record<string, FrameInvariant> = {
  'every joist has two bearings': findUnsupportedJoists,
  'every beam piece has two footings': findUnsupportedBeams,
  'no gap between joists exceeds the spacing': findWideGaps,
  'the reactions sum to the design load': findLoadImbalance,
  'every member and footing is inside the outline': findPartsOutside,
  'every length is finite and positive': findInvalidLengths,
};
