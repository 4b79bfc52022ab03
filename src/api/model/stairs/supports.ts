import { createLocalAxes, getBoundsRing, getPlanPoint } from '../../geometry/localAxes';
import { getDirection, getDistance, type Point } from '../../geometry/point';
import type { Bounds } from '../../geometry/polygon';
import { areSegmentBoundsNear } from '../../geometry/segment';
import {
  CONTINUITY_FACTOR,
  EFFECTIVE_SPAN_PER_CARRIED_WIDTH,
  getAllowableBeamSpanMm,
} from '../../irc/beamSpans';
import { getTotalLoadPsf } from '../../irc/designLoad';
import { MAX_STRINGER_SPAN_MM } from '../../irc/stairLimits';
import {
  ACTUAL_SIZES,
  HALF_THICKNESS_MM,
  LUMBER_THICKNESS_MM,
  type JoistSize,
} from '../../lumber/sizes';
import type { Site } from '../../project/projectSchema';
import { MM2_PER_SQUARE_FOOT, MM_PER_INCH } from '../../units/conversion';
import { clampToRange, type Range } from '../../units/range';
import { divideRoundingUp, isAtLeast, isGreaterThan } from '../../units/tolerance';
import { findEdgeFraming } from '../blocking/edgeFraming';
import { findGaps } from '../blocking/findGaps';
import type { JoistLayer } from '../blocking/fitBlock';
import { createFramingIndex } from '../blocking/framingIndex';
import {
  chooseFootingSize,
  getFootingDepthMm,
  PIER_DIAMETER_MM,
  POST_BASE_HEIGHT_MM,
  POST_BOTTOM_MM,
  type Footing,
} from '../footing';
import type { UnmarkedMember } from '../member';
import { getRipWidthMm, type MemberList } from '../memberList';
import { createCrosswiseSolid, createPlumbSolid } from '../solids';
import type { Flight } from './flight';
import { getStringerUndersideMm } from './stringers';

/** A post's footprint in the flight's axes, its top, and the plan area of stair that it carries. */
interface SupportPost {
  bounds: Bounds;
  topMm: number;
  tributaryAreaSqft: number;
}

interface SupportBeam {
  size: JoistSize;
  /** The part of one stringer span that it carries. */
  spanShare: number;
}

const HEADER: SupportBeam = { size: '2x10', spanShare: 0.5 };
const CROSS_BEAM: SupportBeam = { size: '2x8', spanShare: 1 };
const POST_SIZE = '4x4';
const POST_WIDTH_MM = ACTUAL_SIZES[POST_SIZE].thicknessMm;
/** Under a wide stair. The least is for a load beyond the beam table, and keeps the piers apart. */
const POST_SPACING_RANGE_MM = { min: 18 * MM_PER_INCH, max: 60 * MM_PER_INCH };
const MIN_HEADER_POST_RISER_COUNT = 4;
/** A frame member whose centerline is farther than this from the edge cannot touch a header post. */
const OBSTACLE_REACH_MM = 12 * MM_PER_INCH;
/** A header post moves along the header by the first of these that clears the deck's own frame. */
const POST_SHIFTS_MM = [0, 2, -2, 4, -4, 6, -6, 8, -8].map((shiftIn) => shiftIn * MM_PER_INCH);

function getStringerSpanCount({ runMm }: Flight): number {
  return divideRoundingUp(runMm, MAX_STRINGER_SPAN_MM);
}

/** The posts under a single-ply beam across the flight, as close as Table R507.5 requires. */
function getPostRow(
  flight: Flight,
  minX: number,
  topMm: number,
  { size, spanShare }: SupportBeam,
): SupportPost[] {
  const { widthMm } = flight.stair;
  const { species, designLoad } = flight.section.structure;
  const carriedWidthMm = (spanShare * flight.runMm) / getStringerSpanCount(flight);
  const allowableSpanMm = getAllowableBeamSpanMm({
    species,
    size,
    plyCount: 1,
    effectiveJoistSpanMm: EFFECTIVE_SPAN_PER_CARRIED_WIDTH * carriedWidthMm,
    designLoad,
  });
  const bayCount = divideRoundingUp(
    widthMm - POST_WIDTH_MM,
    clampToRange(allowableSpanMm ?? 0, POST_SPACING_RANGE_MM),
  );
  const rowAreaSqft = (widthMm * carriedWidthMm) / MM2_PER_SQUARE_FOOT;
  return Array.from({ length: bayCount + 1 }, (_, index) => {
    const minY = (index * (widthMm - POST_WIDTH_MM)) / bayCount;
    const isEndPost = index === 0 || index === bayCount;
    return {
      bounds: { minX, minY, maxX: minX + POST_WIDTH_MM, maxY: minY + POST_WIDTH_MM },
      topMm,
      tributaryAreaSqft: rowAreaSqft / bayCount / (isEndPost ? 2 : 1),
    };
  });
}

/** A knee brace slopes, so it is replaced by the space from grade up to it. */
function getPlanObstacle(member: UnmarkedMember): UnmarkedMember {
  if (member.type !== 'brace') return member;
  const { startMm, endMm } = member;
  const axes = createLocalAxes(startMm, getDirection(startMm, endMm));
  const bounds = {
    minX: 0,
    minY: -HALF_THICKNESS_MM,
    maxX: getDistance(startMm, endMm) + POST_WIDTH_MM,
    maxY: HALF_THICKNESS_MM,
  };
  return { ...member, ...createPlumbSolid(axes, bounds, { min: 0, max: endMm.z }) };
}

function listMembersNearTop(
  { axes, stair }: Flight,
  members: readonly UnmarkedMember[],
): UnmarkedMember[] {
  const top = { start: axes.origin, end: getPlanPoint(axes, 0, stair.widthMm) };
  return members.filter(({ startMm, endMm }) =>
    areSegmentBoundsNear(top, { start: startMm, end: endMm }, OBSTACLE_REACH_MM),
  );
}

/** The stretches of the clear width where the frame leaves room just inside the outline. */
function findRoomUnderEdge(
  { axes, edge, stair }: Flight,
  members: readonly UnmarkedMember[],
  thicknessMm: number,
  heightsMm: Range,
): Range[] {
  const band = { minX: 0, minY: 0, maxX: stair.widthMm, maxY: thicknessMm };
  const index = createFramingIndex(members, heightsMm);
  return findGaps(index, createLocalAxes(axes.origin, edge.direction), band).filter(
    ({ min, max }) => isAtLeast(max - min, POST_WIDTH_MM),
  );
}

/**
 * Adds the header under the rim that the stringers hang from, and returns its posts. Where one of
 * the deck's own beams or posts is already there, that carries the stringers instead.
 */
function addDropHeader(list: MemberList, flight: Flight, layer: JoistLayer): SupportPost[] {
  const { depthMm } = ACTUAL_SIZES[HEADER.size];
  const topMm = layer.frame.layout.joistTopMm - findEdgeFraming(layer, flight.edge).depthMm;
  const bottomMm = Math.max(POST_BOTTOM_MM, topMm - depthMm);
  const stringerBottomMm = Math.max(flight.bottomMm, getStringerUndersideMm(flight, 0));
  if (!isAtLeast(topMm - Math.max(bottomMm, stringerBottomMm), LUMBER_THICKNESS_MM)) return [];

  const nearMembers = listMembersNearTop(flight, layer.frame.members);
  const spans = findRoomUnderEdge(flight, nearMembers, LUMBER_THICKNESS_MM, {
    min: bottomMm,
    max: topMm,
  });
  const profile = getBoundsRing({
    minX: -LUMBER_THICKNESS_MM,
    minY: bottomMm,
    maxX: 0,
    maxY: topMm,
  });
  const material = flight.section.structure.species;
  const ripWidthMm = getRipWidthMm(topMm - bottomMm, depthMm);
  for (const span of spans) {
    list.addMember(
      { type: 'stair_header', material, size: HEADER.size, ripWidthMm },
      createCrosswiseSolid(flight.axes, profile, span),
    );
  }
  if (flight.landingSection || flight.riserCount < MIN_HEADER_POST_RISER_COUNT) return [];

  const obstacles = nearMembers.map(getPlanObstacle);
  const postRoom = findRoomUnderEdge(flight, obstacles, POST_WIDTH_MM, { min: 0, max: topMm });
  const hasRoom = ({ bounds }: SupportPost): boolean =>
    postRoom.some(({ min, max }) => isAtLeast(bounds.minY, min) && isAtLeast(max, bounds.maxY)) &&
    layer.frame.footings.every(
      ({ centerMm }) => getDistance(centerMm, getCenter(flight, bounds)) >= PIER_DIAMETER_MM,
    );
  return getPostRow(flight, -POST_WIDTH_MM, bottomMm, HEADER).flatMap(
    (post) => POST_SHIFTS_MM.map((shiftMm) => shiftPost(post, shiftMm)).find(hasRoom) ?? [],
  );
}

function shiftPost(post: SupportPost, shiftMm: number): SupportPost {
  const { minY, maxY } = post.bounds;
  return { ...post, bounds: { ...post.bounds, minY: minY + shiftMm, maxY: maxY + shiftMm } };
}

function getCenter({ axes }: Flight, { minX, minY, maxX, maxY }: Bounds): Point {
  return getPlanPoint(axes, (minX + maxX) / 2, (minY + maxY) / 2);
}

function getPostBottomMm({ landingSection }: Flight): number {
  return landingSection?.elevationMm ?? POST_BOTTOM_MM;
}

/** Adds a beam at `centerX` whose top is beveled to the stringers, and returns its posts. */
function addCrossBeam(list: MemberList, flight: Flight, centerX: number): SupportPost[] {
  const { depthMm } = ACTUAL_SIZES[CROSS_BEAM.size];
  const [back, front] = [centerX - LUMBER_THICKNESS_MM / 2, centerX + LUMBER_THICKNESS_MM / 2].map(
    (x) => ({ x, y: getStringerUndersideMm(flight, x) }),
  );
  // The beam is ripped where the flight is too low for it, but keeps its depth below grade.
  const isAbovePostBottom = isAtLeast(front.y - getPostBottomMm(flight), LUMBER_THICKNESS_MM);
  const bottomMm = Math.max(
    back.y - depthMm,
    isAbovePostBottom ? getPostBottomMm(flight) : -Infinity,
  );
  const material = flight.section.structure.species;
  const ripWidthMm = getRipWidthMm(back.y - bottomMm, depthMm);
  const profile = [{ x: back.x, y: bottomMm }, { x: front.x, y: bottomMm }, front, back];
  list.addMember(
    { type: 'stair_header', material, size: CROSS_BEAM.size, ripWidthMm },
    createCrosswiseSolid(flight.axes, profile, { min: 0, max: flight.stair.widthMm }),
  );
  return getPostRow(flight, centerX - POST_WIDTH_MM / 2, bottomMm, CROSS_BEAM);
}

/** Adds the drop header, the mid supports and their posts. Returns the footings of those on grade. */
export function addSupports(
  list: MemberList,
  flight: Flight,
  layer: JoistLayer,
  site: Site,
): Footing[] {
  const { axes, section, stair, runMm } = flight;
  const posts = addDropHeader(list, flight, layer);
  const spanCount = getStringerSpanCount(flight);
  for (let index = 1; index < spanCount; index++) {
    posts.push(...addCrossBeam(list, flight, (index * runMm) / spanCount));
  }

  const bottomMm = getPostBottomMm(flight);
  for (const { bounds, topMm } of posts.filter((post) => isGreaterThan(post.topMm, bottomMm))) {
    list.addMember(
      { type: 'stair_post', material: section.structure.species, size: POST_SIZE },
      createPlumbSolid(axes, bounds, { min: bottomMm, max: topMm }),
    );
  }
  if (flight.landingSection) return [];

  const { designLoad } = section.structure;
  const maxAreaSqft = Math.max(0, ...posts.map((post) => post.tributaryAreaSqft));
  const footingSize = chooseFootingSize(
    {
      tributaryAreaSqft: maxAreaSqft * CONTINUITY_FACTOR,
      soilBearingPsf: site.soilBearingPsf,
      designLoad,
    },
    POST_SIZE,
  );
  return posts.map(({ bounds, topMm, tributaryAreaSqft }, index) => ({
    id: `${stair.id}-footing-${index + 1}`,
    sectionId: section.id,
    centerMm: getCenter(flight, bounds),
    ...footingSize,
    depthMm: getFootingDepthMm(site.frostDepthMm),
    pierTopMm: Math.min(topMm, bottomMm) - POST_BASE_HEIGHT_MM,
    loadLb: getTotalLoadPsf(designLoad) * tributaryAreaSqft,
    postSize: POST_SIZE,
  }));
}
