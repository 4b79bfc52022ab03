// Each function works from the model's solids alone, and returns a description of every violation.
import {
  areaPaths,
  difference,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  union,
} from 'clipper2-ts';

import { groupBy, sumBy } from '../../src/api/collections';
import { createLocalAxes, getPlanRectangle } from '../../src/api/geometry/localAxes';
import { getRegionEdges } from '../../src/api/geometry/outline';
import { getDirection, getDistance, getDotProduct, type Point } from '../../src/api/geometry/point';
import {
  getDistanceToRing,
  getRegionArea,
  getRings,
  getRingSegments,
  getSignedArea,
  isPointInRing,
} from '../../src/api/geometry/polygon';
import {
  getDistanceToSegment,
  getMidpoint,
  getSegmentLength,
} from '../../src/api/geometry/segment';
import { getLongestStockMm } from '../../src/api/lumber/stockLengths';
import type { DeckModel } from '../../src/api/model/deckModel';
import type { Member, MemberType } from '../../src/api/model/member';
import type { Project } from '../../src/api/project/projectSchema';
import type { Section } from '../../src/api/project/sectionSchema';
import { MM_PER_INCH } from '../../src/api/units/conversion';

const CLIPPER_SCALE = 100;
/** Offcuts too small to fasten are left out, so a tip this size may stay bare. */
const MAX_BARE_AREA_MM2 = 2 * MM_PER_INCH ** 2;
/** Boards follow the frame, which runs straight past a vertex that is almost in line. */
const MAX_OVERHANG_MM = MM_PER_INCH / 16;
const FRAMING_TYPES: MemberType[] = ['joist', 'rim', 'ledger', 'beam', 'blocking'];

function convertToPath(ring: readonly Point[]) {
  return ring.map(({ x, y }) => ({
    x: Math.round(x * CLIPPER_SCALE),
    y: Math.round(y * CLIPPER_SCALE),
  }));
}

function getLevelMembers(model: DeckModel, sectionId: string, types: MemberType[]): Member[] {
  return model.members.filter(
    (member) => member.sectionId === sectionId && !member.stairId && types.includes(member.type),
  );
}

export function findCoverageViolations(project: Project, model: DeckModel): string[] {
  return project.sections.flatMap((section) => {
    const getPaths = (types: MemberType[]) =>
      getLevelMembers(model, section.id, types).map(({ profile }) =>
        convertToPath(profile.pointsMm),
      );
    const offsetPaths = (paths: ReturnType<typeof getPaths>, distanceMm: number) =>
      inflatePaths(paths, distanceMm * CLIPPER_SCALE, JoinType.Miter, EndType.Polygon);
    const boards = getPaths(['board', 'border']);
    const outline = getRings(section).map(convertToPath);
    const covered = offsetPaths(
      [...boards, ...getPaths(['guard_post'])],
      section.decking.gapMm + 2,
    );
    const bareAreasMm2 = difference(outline, covered, FillRule.NonZero).map(
      (path) => getSignedArea(path) / CLIPPER_SCALE ** 2,
    );
    const overlapArea = sumBy(boards, getSignedArea) - areaPaths(union(boards, FillRule.NonZero));
    const violations = bareAreasMm2
      .filter((areaMm2) => areaMm2 > MAX_BARE_AREA_MM2)
      .map((areaMm2) => `${section.id} has a bare area of ${areaMm2} mm²`);
    // Boards that touch overlap by Clipper's rounding: at most one unit along each edge.
    if (overlapArea > sumBy(boards.flatMap(getRingSegments), getSegmentLength) / 4)
      violations.push(`${section.id} has overlapping boards`);
    if (difference(boards, offsetPaths(outline, MAX_OVERHANG_MM), FillRule.NonZero).length > 0)
      violations.push(`${section.id} has a board outside its outline`);
    return violations;
  });
}

function getCrosscuts(boards: readonly Member[], minLengthMm: number) {
  return boards.flatMap(({ id, startMm, endMm, profile }) => {
    const direction = getDirection(startMm, endMm);
    return getRingSegments(profile.pointsMm)
      .filter((edge) => getSegmentLength(edge) > minLengthMm)
      .filter(
        ({ start, end }) => Math.abs(getDotProduct(getDirection(start, end), direction)) < 0.9,
      )
      .map((edge) => ({ id, middle: getMidpoint(edge), direction }));
  });
}

/** The middles of the cuts that two boards share. */
export function findButtJoints(boards: readonly Member[]): Point[] {
  // The odd offset keeps round dimensions away from the rounding boundaries.
  const groups = groupBy(getCrosscuts(boards, MM_PER_INCH), ({ middle, direction }) =>
    [middle.x + 0.013, middle.y + 0.013, direction.x * 10, direction.y * 10].map(Math.round).join(),
  );
  return [...groups.values()]
    .filter((cuts) => cuts.some(({ id }) => id !== cuts[0].id))
    .map(([cut]) => cut.middle);
}

function findPointsOffFraming(
  model: DeckModel,
  sectionId: string,
  points: Point[],
  maxDistanceMm: number,
): string[] {
  const undersideMm = getLevelMembers(model, sectionId, ['board'])[0]?.profile.pointsMm[0].z;
  const rings = getLevelMembers(model, sectionId, FRAMING_TYPES)
    .filter(({ profile }) => profile.pointsMm[0].z + profile.extrusionMm.z > undersideMm - 0.1)
    .map(({ profile }) => profile.pointsMm);
  return points
    .filter((point) => !rings.some((ring) => isPointInRing(point, ring)))
    .filter((point) => !rings.some((ring) => getDistanceToRing(point, ring) <= maxDistanceMm))
    .map(({ x, y }) => `${x},${y}`);
}

export function findUnsupportedJoints(project: Project, model: DeckModel): string[] {
  return project.sections.flatMap(({ id }) =>
    findPointsOffFraming(model, id, findButtJoints(getLevelMembers(model, id, ['board'])), 0.1).map(
      (position) => `${id} has an unsupported joint at ${position}`,
    ),
  );
}

/** A board may overhang its framing by 2 in. The sides of a notch for a post are not ends. */
export function findUnsupportedEnds(project: Project, model: DeckModel): string[] {
  return project.sections.flatMap(({ id }) => {
    const ends = getCrosscuts(getLevelMembers(model, id, ['board']), 4 * MM_PER_INCH);
    return findPointsOffFraming(
      model,
      id,
      ends.map(({ middle }) => middle),
      2 * MM_PER_INCH,
    ).map((position) => `${id} has an unsupported end at ${position}`);
  });
}

/** Walks along the outer face of every level rail, where no point may be 2 in from an upright. */
export function findWideBalusterGaps(project: Project, model: DeckModel): string[] {
  return project.sections.flatMap(({ id }) => {
    const uprights = getLevelMembers(model, id, ['baluster', 'guard_post']);
    return getLevelMembers(model, id, ['rail']).flatMap((rail) => {
      const [start, end] = rail.profile.pointsMm;
      const cornerDistancesMm = uprights
        .filter(({ startMm }) => getDistanceToSegment(startMm, { start, end }) < MM_PER_INCH)
        .flatMap(({ profile }) => profile.pointsMm)
        .filter((corner) => getDistanceToSegment(corner, { start, end }) < 0.01)
        .map((corner) => getDistance(start, corner));
      const marksMm = [0, ...cornerDistancesMm, getDistance(start, end)].sort((a, b) => a - b);
      const gapMm = Math.max(...marksMm.slice(1).map((markMm, index) => markMm - marksMm[index]));
      const isOnUprights = [rail.startMm, rail.endMm].every((railEnd) =>
        uprights.some(
          ({ startMm, profile }) =>
            getDistance(startMm, railEnd) < 100 &&
            getDistanceToRing(railEnd, profile.pointsMm) < 20,
        ),
      );
      if (!isOnUprights) return [`${rail.id} does not end on a post`];
      return gapMm < 4 * MM_PER_INCH ? [] : [`${rail.id} has a gap of ${gapMm} mm`];
    });
  });
}

export function findInvalidPieces(project: Project, model: DeckModel): string[] {
  const jointedTypes: MemberType[] = ['board', 'border', 'rail_cap', 'handrail'];
  return model.members.flatMap(
    ({ id, type, material, lengthMm, ripWidthMm = 1, cutAnglesDeg, profile }) => {
      const sum = sumBy([...profile.pointsMm, profile.extrusionMm], ({ x, y, z }) => x + y + z);
      if (
        !Number.isFinite(sum + lengthMm + cutAnglesDeg[0] + cutAnglesDeg[1]) ||
        lengthMm <= 0 ||
        ripWidthMm <= 0
      )
        return [`${type} ${id} has an invalid dimension`];
      const longestStockMm = getLongestStockMm(project.priceList.stockLengthsFt, material);
      return jointedTypes.includes(type) && lengthMm > longestStockMm + 0.01
        ? [`${type} ${id} exceeds the stock`]
        : [];
    },
  );
}

/** For a level with no stair: its uprights and the house must enclose the center of a 4 in sphere. */
export function isSphereEnclosed(section: Section, model: DeckModel): boolean {
  const uprights = getLevelMembers(model, section.id, ['baluster', 'guard_post']).map(
    ({ profile }) => profile.pointsMm,
  );
  const walls = getRegionEdges(section)
    .filter(({ isHouseEdge }) => isHouseEdge)
    .map(({ start, direction, lengthMm }) =>
      getPlanRectangle(createLocalAxes(start, direction), {
        minX: 0,
        minY: -1,
        maxX: lengthMm,
        maxY: 0,
      }),
    );
  const barriers = inflatePaths(
    [...uprights, ...walls].map(convertToPath),
    (2 * MM_PER_INCH + 0.2) * CLIPPER_SCALE,
    JoinType.Round,
    EndType.Polygon,
  );
  const enclosedAreaMm2 = -Math.min(...barriers.map(getSignedArea)) / CLIPPER_SCALE ** 2;
  return enclosedAreaMm2 > getRegionArea(section) / 4;
}

export function findRepeatedCorners(_project: Project, model: DeckModel): string[] {
  return model.members
    .filter(({ type }) => type === 'board' || type === 'border')
    .filter(({ profile }) =>
      getRingSegments(profile.pointsMm).some((edge) => getSegmentLength(edge) < 0.001),
    )
    .map(({ id }) => `${id} repeats a corner`);
}
