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
import { getDirection, getDistance, getDotProduct, type Point } from '../../src/api/geometry/point';
import {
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
import { MM_PER_INCH } from '../../src/api/units/conversion';

const CLIPPER_SCALE = 100;
/** Offcuts too small to fasten are left out, so a tip this size may stay bare. */
const MAX_BARE_AREA_MM2 = 2 * MM_PER_INCH ** 2;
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
    const inflate = (paths: ReturnType<typeof getPaths>, distanceMm: number) =>
      inflatePaths(paths, distanceMm * CLIPPER_SCALE, JoinType.Miter, EndType.Polygon);
    const boards = getPaths(['board', 'border']);
    const outline = getRings(section).map(convertToPath);
    const covered = inflate([...boards, ...getPaths(['guard_post'])], section.decking.gapMm + 2);
    const bareAreasMm2 = difference(outline, covered, FillRule.NonZero).map(
      (path) => getSignedArea(path) / CLIPPER_SCALE ** 2,
    );
    const overlapArea = sumBy(boards, getSignedArea) - areaPaths(union(boards, FillRule.NonZero));
    const violations = bareAreasMm2
      .filter((areaMm2) => areaMm2 > MAX_BARE_AREA_MM2)
      .map((areaMm2) => `${section.id} has a bare area of ${areaMm2} mm²`);
    if (overlapArea / CLIPPER_SCALE ** 2 > 200)
      violations.push(`${section.id} has overlapping boards`);
    if (difference(boards, inflate(outline, 0.1), FillRule.NonZero).length > 0)
      violations.push(`${section.id} has a board outside its outline`);
    return violations;
  });
}

/** The middles of the cuts that two boards share. */
export function findButtJoints(boards: readonly Member[]): Point[] {
  const cutMiddles = boards.flatMap(({ startMm, endMm, profile }) =>
    getRingSegments(profile.pointsMm)
      .filter((edge) => getSegmentLength(edge) > MM_PER_INCH)
      .filter(
        ({ start, end }) =>
          Math.abs(getDotProduct(getDirection(start, end), getDirection(startMm, endMm))) < 0.9,
      )
      .map((edge) => ({ middle: getMidpoint(edge), direction: getDirection(startMm, endMm) })),
  );
  const groups = groupBy(cutMiddles, ({ middle, direction }) =>
    [middle.x + 0.013, middle.y + 0.013, direction.x * 97, direction.y * 97].map(Math.round).join(),
  );
  return [...groups.values()].filter((cuts) => cuts.length > 1).map(([cut]) => cut.middle);
}

function getDistanceToRing(point: Point, ring: readonly Point[]): number {
  if (isPointInRing(point, ring)) return 0;
  return Math.min(...getRingSegments(ring).map((segment) => getDistanceToSegment(point, segment)));
}

export function findUnsupportedJoints(project: Project, model: DeckModel): string[] {
  return project.sections.flatMap(({ id }) => {
    const boards = getLevelMembers(model, id, ['board']);
    const undersideMm = boards[0]?.profile.pointsMm[0].z;
    const framing = getLevelMembers(model, id, FRAMING_TYPES)
      .map(({ profile }) => profile)
      .filter(
        ({ pointsMm, extrusionMm }) => Math.abs(pointsMm[0].z + extrusionMm.z - undersideMm) < 0.1,
      );
    return findButtJoints(boards)
      .filter((joint) => !framing.some(({ pointsMm }) => isPointInRing(joint, pointsMm)))
      .filter((joint) => !framing.some(({ pointsMm }) => getDistanceToRing(joint, pointsMm) < 0.1))
      .map(({ x, y }) => `${id} has an unsupported joint at ${x}, ${y}`);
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
