import { findMinBy } from '../../collections';
import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import { getBoundsRing } from '../../geometry/localAxes';
import type { Point } from '../../geometry/point';
import { getDistanceBetweenRings, isPointInRegion, type Bounds } from '../../geometry/polygon';
import {
  GUARD_SPHERE_MM,
  MAX_GUARD_POST_SPACING_MM,
  STAIR_TRIANGLE_SPHERE_MM,
} from '../../irc/guardLimits';
import { MM_PER_INCH } from '../../units/conversion';
import type { Range } from '../../units/range';
import { divideRoundingUp, isAtLeast, isAtMost, isGreaterThan } from '../../units/tolerance';
import { chooseJoints, type JointRequest } from '../framing/chooseJoints';
import { layOutBalusters } from '../guards/balusterLayout';
import {
  BALUSTER_WIDTH_MM,
  CAP_THICKNESS_MM,
  CAP_WIDTH_MM,
  getCapUndersideMm,
  getGuardHeightMm,
  getGuardStock,
  MIN_BAY_OPENING_MM,
  POST_WIDTH_MM,
  RAIL_DEPTH_MM,
  RAIL_THICKNESS_MM,
} from '../guards/guardDimensions';
import type { GuardBay } from '../guards/guardRun';
import type { MemberList } from '../memberList';
import { createPlumbSolid, createSlopedSolid } from '../solids';
import type { Flight, SideName } from './flight';
import { getSideBounds } from './flightSides';
import type { StairGuardLayout } from './stairLayout';
import { getStringerUndersideMm, getToeX } from './stringers';

/** A stair guard is this much lower than the deck's: 34 in beside a 36 in one (R312.1.2). */
const STAIR_GUARD_REDUCTION_MM = 2 * MM_PER_INCH;
const MAX_TRIANGLE_OPENING_MM = STAIR_TRIANGLE_SPHERE_MM - MM_PER_INCH / 8;
const POST_OUTSET_MM = { min: 0, max: POST_WIDTH_MM };
const RAIL_OUTSET_MM = {
  min: (POST_WIDTH_MM - RAIL_THICKNESS_MM) / 2,
  max: (POST_WIDTH_MM + RAIL_THICKNESS_MM) / 2,
};
const BALUSTER_OUTSET_MM = { min: RAIL_OUTSET_MM.max, max: RAIL_OUTSET_MM.max + BALUSTER_WIDTH_MM };
/** Flush with the posts' inner faces, so that it stays out of the clear width. */
const CAP_OUTSET_MM = { min: 0, max: CAP_WIDTH_MM };
/** From the deck's post to the sloped cap: as far as the level cap overhangs it at any angle. */
const CAP_SETBACK_MM = (Math.hypot(CAP_WIDTH_MM, POST_WIDTH_MM) - POST_WIDTH_MM) / 2;

/** A wider gap needs a bay of rails, not a stack of balusters. */
const MAX_FILLED_GAP_MM = 16 * MM_PER_INCH;

/** The height of the line through the nosings at `x`. */
export function getNosingLineMm({ section, slope, treadBoards }: Flight, x: number): number {
  return section.elevationMm - slope * (x - treadBoards.nosingMm);
}

function getRailTopMm(flight: Flight, x: number): number {
  const guardHeightMm = getGuardHeightMm(flight.section) - STAIR_GUARD_REDUCTION_MM;
  return (
    getNosingLineMm(flight, x) + guardHeightMm - CAP_THICKNESS_MM * Math.hypot(1, flight.slope)
  );
}

/** How far below the nosing line the bottom rail sits to keep the 6 in sphere out of each step. */
function getBottomRailDropMm({ slope, stair, treadBoards }: Flight): number {
  const triangleHeightMm = slope * (stair.treadMm + treadBoards.nosingMm);
  const incirclePerHeight = (1 + slope - Math.hypot(1, slope)) / slope;
  return Math.max(0, triangleHeightMm - MAX_TRIANGLE_OPENING_MM / incirclePerHeight);
}

/** The back faces of evenly spaced posts, from the one at `topX` to one at the stringer's toe. */
export function getPostXs(flight: Flight, topX: number, maxSpacingMm: number): number[] {
  const lengthMm = getToeX(flight) - POST_WIDTH_MM - topX;
  const bayCount = divideRoundingUp(lengthMm, maxSpacingMm);
  return Array.from({ length: bayCount + 1 }, (_, index) => topX + (index * lengthMm) / bayCount);
}

/** Adds a post that is bolted to the outer face of the stringer, with its top cut to the slope. */
export function addStringerPost(
  list: MemberList,
  flight: Flight,
  side: SideName,
  x: number,
  topMm: number,
): void {
  const bounds = getSideBounds(flight, side, { min: x, max: x + POST_WIDTH_MM }, POST_OUTSET_MM);
  const bottomMm = Math.max(flight.bottomMm, getStringerUndersideMm(flight, x));
  list.addMember(
    getGuardStock(flight.section, 'guard_post'),
    createPlumbSolid(flight.axes, bounds, { min: bottomMm, max: topMm }, flight.slope),
  );
}

function addSlopedBay(list: MemberList, flight: Flight, side: SideName, runMm: Range): GuardBay {
  const { axes, section, slope } = flight;
  const slopeFactor = Math.hypot(1, slope);
  const railHeightMm = RAIL_DEPTH_MM * slopeFactor;
  const topMm = getRailTopMm(flight, runMm.min);
  const bottomMm = getNosingLineMm(flight, runMm.min) - getBottomRailDropMm(flight);
  const railBounds = getSideBounds(flight, side, runMm, RAIL_OUTSET_MM);
  for (const min of [bottomMm, topMm - railHeightMm]) {
    const rail = createSlopedSolid(axes, railBounds, { min, max: min + railHeightMm }, slope);
    list.addMember(getGuardStock(section, 'rail'), rail);
  }

  const bay = layOutBalusters(runMm.max - runMm.min, section.guard.maxBalusterGapMm);
  for (const markMm of bay.balusterMarksMm) {
    const min = runMm.min + markMm;
    const bounds = getSideBounds(
      flight,
      side,
      { min, max: min + BALUSTER_WIDTH_MM },
      BALUSTER_OUTSET_MM,
    );
    const heightsMm = { min: bottomMm - slope * markMm, max: topMm - slope * markMm };
    list.addMember(
      getGuardStock(section, 'baluster'),
      createPlumbSolid(axes, bounds, heightsMm, slope),
    );
  }
  return { ...bay, balusterMarksMm: bay.balusterMarksMm.map((markMm) => markMm * slopeFactor) };
}

/** Adds the cap down to the foot of the flight. The request's positions are values of x. */
function addSlopedCaps(
  list: MemberList,
  flight: Flight,
  side: SideName,
  request: Omit<JointRequest, 'endMm'>,
): void {
  const { axes, section, slope } = flight;
  const slopeFactor = Math.hypot(1, slope);
  const endX = getToeX(flight);
  const maxRunMm = (request.longestStockMm - slope * CAP_THICKNESS_MM) / slopeFactor;
  let min = request.startMm;
  for (const max of [
    ...chooseJoints({ ...request, endMm: endX, longestStockMm: maxRunMm }),
    endX,
  ]) {
    const undersideMm = getRailTopMm(flight, min);
    const heightsMm = { min: undersideMm, max: undersideMm + CAP_THICKNESS_MM * slopeFactor };
    const bounds = getSideBounds(flight, side, { min, max }, CAP_OUTSET_MM);
    list.addMember(
      getGuardStock(section, 'rail_cap'),
      createSlopedSolid(axes, bounds, heightsMm, slope),
    );
    min = max;
  }
}

/** The footprint of one of the deck guard's uprights, in the flight's axes. */
export interface DeckUpright extends Bounds {
  ring: Point[];
}

export interface StairGuard extends StairGuardLayout {
  /** The opening that is left between this guard and the deck's. */
  topGapMm: number;
}

function getBoundsGapMm(first: Bounds, second: Bounds): number {
  return Math.hypot(
    Math.max(0, first.minX - second.maxX, second.minX - first.maxX),
    Math.max(0, first.minY - second.maxY, second.minY - first.maxY),
  );
}

/**
 * Behind a thick flush beam, balusters on the stair's top post close the gap to the deck's guard.
 * Returns the gap that is left.
 */
function addFillers(
  list: MemberList,
  flight: Flight,
  side: SideName,
  deckUpright: DeckUpright,
): number {
  const { axes, section } = flight;
  const topMm = Math.min(getRailTopMm(flight, 0), getCapUndersideMm(section));
  const heightsMm = { min: section.elevationMm, max: topMm };
  const outsetMm = { min: POST_WIDTH_MM - BALUSTER_WIDTH_MM, max: POST_WIDTH_MM };
  let bounds = getSideBounds(flight, side, POST_OUTSET_MM, POST_OUTSET_MM);
  const getGapMm = (): number => getDistanceBetweenRings(getBoundsRing(bounds), deckUpright.ring);
  if (getGapMm() > MAX_FILLED_GAP_MM) return getGapMm();
  while (isAtLeast(getGapMm(), GUARD_SPHERE_MM) && isGreaterThan(bounds.minX, deckUpright.maxX)) {
    const runMm = { min: bounds.minX - BALUSTER_WIDTH_MM, max: bounds.minX };
    const filler = getSideBounds(flight, side, runMm, outsetMm);
    const solid = createPlumbSolid(axes, filler, heightsMm);
    if (!isPointInRegion(solid.startMm, section)) break;
    list.addMember(getGuardStock(section, 'baluster'), solid);
    bounds = filler;
  }
  return getGapMm();
}

/** The post must be in line, take both rails, and have no mitered cap in the sloped cap's way. */
function canStartFromPost(flight: Flight, side: SideName, deckPost: Bounds): boolean {
  const { edge, offsetMm, section, stair } = flight;
  const { minY, maxY } = getSideBounds(flight, side, POST_OUTSET_MM, POST_OUTSET_MM);
  const cornerDistanceMm = side === 'start' ? offsetMm : edge.lengthMm - offsetMm - stair.widthMm;
  return (
    Math.abs(deckPost.minY - minY) < CONTACT_TOLERANCE_MM &&
    Math.abs(deckPost.maxY - maxY) < CONTACT_TOLERANCE_MM &&
    deckPost.maxX > -MAX_FILLED_GAP_MM &&
    cornerDistanceMm > POST_WIDTH_MM + CAP_WIDTH_MM &&
    isAtMost(getRailTopMm(flight, deckPost.maxX), getCapUndersideMm(section)) &&
    isAtLeast(getNosingLineMm(flight, 0) - getBottomRailDropMm(flight), section.elevationMm)
  );
}

/**
 * Adds the guard of one side. It starts from the deck's own post where that is in line with it and
 * the rails land on it; otherwise it gets a top post of its own. `deckUprights` is empty when no guard
 * of the deck ends at this side.
 */
export function addStairGuard(
  list: MemberList,
  flight: Flight,
  side: SideName,
  deckUprights: readonly DeckUpright[],
  longestStockMm: number,
): StairGuard {
  const topPost = getSideBounds(flight, side, POST_OUTSET_MM, POST_OUTSET_MM);
  const nearest = findMinBy(deckUprights, (upright) => getBoundsGapMm(topPost, upright));
  const isPostShared = nearest !== undefined && canStartFromPost(flight, side, nearest);
  const topGapMm = nearest && !isPostShared ? addFillers(list, flight, side, nearest) : 0;

  const postXs = getPostXs(flight, isPostShared ? nearest.minX : 0, MAX_GUARD_POST_SPACING_MM);
  for (const x of postXs.slice(isPostShared ? 1 : 0)) {
    addStringerPost(list, flight, side, x, getRailTopMm(flight, x));
  }
  addSlopedCaps(list, flight, side, {
    startMm: isPostShared ? nearest.maxX + CAP_SETBACK_MM : 0,
    candidatesMm: postXs.slice(1, -1).map((x) => x + POST_WIDTH_MM / 2),
    longestStockMm,
  });
  const bays = postXs
    .slice(1)
    .map((max, index) => ({ min: postXs[index] + POST_WIDTH_MM, max }))
    .filter(({ min, max }) => max - min >= MIN_BAY_OPENING_MM)
    .map((runMm) => addSlopedBay(list, flight, side, runMm));
  return { side, bays, topGapMm };
}
