import { createLocalAxes, getBoundsRing, getPlanPoint } from '../../geometry/localAxes';
import { getDirection, getDistance, movePoint, type Point } from '../../geometry/point';
import type { Bounds } from '../../geometry/polygon';
import { getTotalLoadPsf } from '../../irc/designLoad';
import { MAX_STRINGER_SPAN_MM } from '../../irc/stairLimits';
import { ACTUAL_SIZES, LUMBER_THICKNESS_MM } from '../../lumber/sizes';
import type { Site } from '../../project/projectSchema';
import { MM2_PER_SQUARE_FOOT, MM_PER_INCH } from '../../units/conversion';
import type { Range } from '../../units/range';
import { divideRoundingUp, isAtLeast, isGreaterThan } from '../../units/tolerance';
import { findEdgeFraming } from '../blocking/edgeFraming';
import { findGaps } from '../blocking/findGaps';
import type { JoistLayer } from '../blocking/fitBlock';
import { createFramingIndex } from '../blocking/framingIndex';
import {
  getFootingDepthMm,
  MIN_FOOTING_THICKNESS_MM,
  PIER_DIAMETER_MM,
  POST_BASE_HEIGHT_MM,
  POST_BOTTOM_MM,
  type Footing,
} from '../footing';
import type { UnmarkedMember } from '../member';
import { getRipWidthMm, type MemberList } from '../memberList';
import { extrudeFootprint, getRectangularFootprint } from '../profiles';
import { createCrosswiseSolid, createPlumbSolid } from '../solids';
import type { Flight } from './flight';
import { getStringerUndersideMm } from './stringers';

/** A post's footprint in the flight's axes, its top, and the plan area of stair that it carries. */
interface SupportPost {
  bounds: Bounds;
  topMm: number;
  tributaryAreaMm2: number;
}

const HEADER_SIZE = '2x10';
const CROSS_BEAM_SIZE = '2x8';
const POST_SIZE = '4x4';
const POST_WIDTH_MM = ACTUAL_SIZES[POST_SIZE].thicknessMm;
/** The span of the single-ply header or cross beam under a wide stair. */
const MAX_POST_SPACING_MM = 60 * MM_PER_INCH;
const MIN_HEADER_POST_RISER_COUNT = 4;
/** A header post moves along the header by the first of these that clears the deck's own frame. */
const POST_SHIFTS_MM = [0, 2, -2, 4, -4, 6, -6, 8, -8].map((shiftIn) => shiftIn * MM_PER_INCH);

function getStringerSpanCount({ runMm }: Flight): number {
  return divideRoundingUp(runMm, MAX_STRINGER_SPAN_MM);
}

/** A row of posts across the flight that carries `spanShare` of one stringer span. */
function getPostRow(flight: Flight, minX: number, topMm: number, spanShare: number): SupportPost[] {
  const { widthMm } = flight.stair;
  const bayCount = divideRoundingUp(widthMm - POST_WIDTH_MM, MAX_POST_SPACING_MM);
  const rowAreaMm2 = (spanShare * widthMm * flight.runMm) / getStringerSpanCount(flight);
  return Array.from({ length: bayCount + 1 }, (_, index) => {
    const minY = (index * (widthMm - POST_WIDTH_MM)) / bayCount;
    const isEndPost = index === 0 || index === bayCount;
    return {
      bounds: { minX, minY, maxX: minX + POST_WIDTH_MM, maxY: minY + POST_WIDTH_MM },
      topMm,
      tributaryAreaMm2: rowAreaMm2 / bayCount / (isEndPost ? 2 : 1),
    };
  });
}

/** A knee brace slopes, so it is replaced by the space from grade up to it. */
function getPlanObstacle(member: UnmarkedMember): UnmarkedMember {
  if (member.type !== 'brace') return member;
  const { startMm: start, endMm } = member;
  const end = movePoint(endMm, getDirection(start, endMm), POST_WIDTH_MM);
  const footprint = getRectangularFootprint({ start, end }, LUMBER_THICKNESS_MM);
  return { ...member, profile: extrudeFootprint(footprint, 0, endMm.z) };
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
  const { depthMm } = ACTUAL_SIZES[HEADER_SIZE];
  const topMm = layer.frame.layout.joistTopMm - findEdgeFraming(layer, flight.edge).depthMm;
  const bottomMm = Math.max(POST_BOTTOM_MM, topMm - depthMm);
  const stringerBottomMm = Math.max(flight.bottomMm, getStringerUndersideMm(flight, 0));
  if (!isAtLeast(topMm - Math.max(bottomMm, stringerBottomMm), LUMBER_THICKNESS_MM)) return [];

  const spans = findRoomUnderEdge(flight, layer.frame.members, LUMBER_THICKNESS_MM, {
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
      { type: 'stair_header', material, size: HEADER_SIZE, ripWidthMm },
      createCrosswiseSolid(flight.axes, profile, span),
    );
  }
  if (flight.landingSection || flight.riserCount < MIN_HEADER_POST_RISER_COUNT) return [];

  const obstacles = layer.frame.members.map(getPlanObstacle);
  const postRoom = findRoomUnderEdge(flight, obstacles, POST_WIDTH_MM, { min: 0, max: topMm });
  const hasRoom = ({ bounds }: SupportPost): boolean =>
    postRoom.some(({ min, max }) => isAtLeast(bounds.minY, min) && isAtLeast(max, bounds.maxY)) &&
    layer.frame.footings.every(
      ({ centerMm }) => getDistance(centerMm, getCenter(flight, bounds)) >= PIER_DIAMETER_MM,
    );
  return getPostRow(flight, -POST_WIDTH_MM, bottomMm, 0.5).flatMap(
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
  const { depthMm } = ACTUAL_SIZES[CROSS_BEAM_SIZE];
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
    { type: 'stair_header', material, size: CROSS_BEAM_SIZE, ripWidthMm },
    createCrosswiseSolid(flight.axes, profile, { min: 0, max: flight.stair.widthMm }),
  );
  return getPostRow(flight, centerX - POST_WIDTH_MM / 2, bottomMm, 1);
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

  const loadPsf = getTotalLoadPsf(section.structure.designLoad);
  return posts.map(({ bounds, topMm, tributaryAreaMm2 }, index) => ({
    id: `${stair.id}-footing-${index + 1}`,
    sectionId: section.id,
    centerMm: getCenter(flight, bounds),
    diameterMm: PIER_DIAMETER_MM,
    thicknessMm: MIN_FOOTING_THICKNESS_MM,
    depthMm: getFootingDepthMm(site.frostDepthMm),
    pierTopMm: Math.min(topMm, bottomMm) - POST_BASE_HEIGHT_MM,
    loadLb: (loadPsf * tributaryAreaMm2) / MM2_PER_SQUARE_FOOT,
    postSize: POST_SIZE,
  }));
}
