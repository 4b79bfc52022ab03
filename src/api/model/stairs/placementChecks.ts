// The checks of where a stair stands. They need none of its pieces, so they can also choose its position.
import { sumBy } from '../../collections';
import { getAreaInConvexRingMm2, overlapsConvexRing } from '../../geometry/halfPlane';
import {
  createLocalAxes,
  getLocalPoint,
  getLocalRing,
  getPlanRectangle,
} from '../../geometry/localAxes';
import { getRegionEdges } from '../../geometry/outline';
import type { Point } from '../../geometry/point';
import { getBounds, getDistanceToRing, getRings, getSignedArea } from '../../geometry/polygon';
import { MIN_LANDING_DEPTH_MM } from '../../irc/stairLimits';
import { LUMBER_THICKNESS_MM } from '../../lumber/sizes';
import type { Section } from '../../project/sectionSchema';
import { isGreaterThan, isLessThan, isSameLength } from '../../units/tolerance';
import { createFinding, type Finding } from '../checks/finding';
import { PIER_DIAMETER_MM, POST_BOTTOM_MM, type Footing } from '../footing';
import type { StairOpening } from '../guards/buildGuards';
import { CAP_WIDTH_MM, POST_WIDTH_MM } from '../guards/guardDimensions';
import { planGuardedEdge } from '../guards/guardedEdges';
import type { Flight, SideName } from './flight';
import { getLandingEndX, getLandingPad } from './landing';
import { getStringerUndersideMm } from './stringers';

/** Everything that a flight can run into. */
export interface StairSurroundings {
  sections: readonly Section[];
  flights: readonly Flight[];
  houseFootprints: readonly Point[][];
  footings: readonly Footing[];
}

/** Areas of angled shapes that should be equal differ by far less than this. */
const AREA_TOLERANCE_MM2 = 100;
const GUARD_INSET_MM = LUMBER_THICKNESS_MM + POST_WIDTH_MM;

/** The flight with its nosing, and with `guardWidthMm` more on each side that has posts. */
function getOccupiedRing(flight: Flight, guardWidthMm: number, minX = 0): Point[] {
  const { axes, runMm, sides, stair, treadBoards } = flight;
  const getMarginMm = (name: SideName): number =>
    sides.some((side) => side.name === name && side.hasPosts) ? guardWidthMm : 0;
  return getPlanRectangle(axes, {
    minX,
    minY: -getMarginMm('start'),
    maxX: runMm + treadBoards.nosingMm,
    maxY: stair.widthMm + getMarginMm('end'),
  });
}

/** Where a flight from a higher section, with its guards, crosses an edge of the one it lands on. */
function getLandingOpenings(flight: Flight, section: Section): StairOpening[] {
  const [firstCorner, , , lastCorner] = getOccupiedRing(flight, CAP_WIDTH_MM);
  return getRegionEdges(section).flatMap((edge) => {
    const axes = createLocalAxes(edge.start, edge.direction);
    const { minX, minY, maxX, maxY } = getBounds(getLocalRing(axes, [firstCorner, lastCorner]));
    const isOnEdge = isSameLength(minY, 0) && isSameLength(maxY, 0);
    return isOnEdge ? [{ edgeId: edge.id, min: minX, max: maxX, sideDropMm: 0 }] : [];
  });
}

/** The openings that stairs need in the guards of `section`. */
export function getStairOpenings(flights: readonly Flight[], section: Section): StairOpening[] {
  return flights.flatMap((flight) => {
    if (flight.landingSection === section) return getLandingOpenings(flight, section);
    if (flight.section !== section) return [];
    const { stair, offsetMm, sides } = flight;
    const sideDropMm = Math.max(0, ...sides.map(({ dropMm }) => dropMm ?? 0));
    return [{ edgeId: stair.edgeId, min: offsetMm, max: offsetMm + stair.widthMm, sideDropMm }];
  });
}

/** The strips of the landing section that its own guards stand on. */
function getLandingGuardRings(
  { landingSection }: Flight,
  { sections, flights }: StairSurroundings,
): Point[][] {
  if (!landingSection) return [];
  const otherSections = sections.filter((section) => section !== landingSection);
  const openings = getStairOpenings(flights, landingSection);
  return getRegionEdges(landingSection).flatMap((edge) => {
    const axes = createLocalAxes(edge.start, edge.direction);
    return planGuardedEdge(landingSection, edge, otherSections, openings).spans.map(
      ({ min, max }) =>
        getPlanRectangle(axes, { minX: min, minY: 0, maxX: max, maxY: GUARD_INSET_MM }),
    );
  });
}

function findObstacle(
  flight: Flight,
  ring: readonly Point[],
  surroundings: StairSurroundings,
): 'house' | 'deck' | 'stair' | 'guard' | null {
  const { sections, flights, houseFootprints } = surroundings;
  const isOverlapping = (other: readonly Point[]): boolean => overlapsConvexRing([other], ring);
  const surfaceMm = flight.landingSection?.elevationMm ?? 0;
  const higherSections = sections.filter(({ elevationMm }) =>
    isGreaterThan(elevationMm, surfaceMm),
  );
  const otherFlights = flights.filter((other) => other !== flight);
  if (houseFootprints.some(isOverlapping)) return 'house';
  if (higherSections.some((section) => overlapsConvexRing(getRings(section), ring))) return 'deck';
  // Two caps must clear each other, and `ring` allows only for a post.
  const otherGuardWidthMm = 2 * CAP_WIDTH_MM - POST_WIDTH_MM;
  if (otherFlights.some((other) => isOverlapping(getOccupiedRing(other, otherGuardWidthMm))))
    return 'stair';
  return getLandingGuardRings(flight, surroundings).some(isOverlapping) ? 'guard' : null;
}

/** Whether the flight and its landing stand wholly on the level that the flight ends on. */
function isOnLandingSection(flight: Flight, sections: readonly Section[]): boolean {
  const { axes, landingSection, stair } = flight;
  if (!landingSection) return true;
  const bounds = { minX: 0, minY: 0, maxX: getLandingEndX(flight), maxY: stair.widthMm };
  const ring = getPlanRectangle(axes, bounds);
  const supportedAreaMm2 = sumBy(
    sections.filter(({ elevationMm }) => isSameLength(elevationMm, landingSection.elevationMm)),
    (section) => getAreaInConvexRingMm2(getRings(section), ring),
  );
  return supportedAreaMm2 >= getSignedArea(ring) - AREA_TOLERANCE_MM2;
}

function checkLanding(
  flight: Flight,
  surroundings: StairSurroundings,
  memberIds: string[],
): Finding {
  const details = { codeSection: 'R311.7.6', values: { depthMm: MIN_LANDING_DEPTH_MM }, memberIds };
  if (!isOnLandingSection(flight, surroundings.sections))
    return createFinding('stair_landing', 'fail', 'off_level', details);
  const bounds = {
    minX: flight.runMm,
    minY: 0,
    maxX: getLandingEndX(flight),
    maxY: flight.stair.widthMm,
  };
  return findObstacle(flight, getPlanRectangle(flight.axes, bounds), surroundings)
    ? createFinding('stair_landing', 'fail', 'blocked', details)
    : createFinding('stair_landing', 'pass', 'clear', details);
}

/** The pier of a beam at the edge is wider than its post, so it stands out past the rim. */
function intersectsPier(flight: Flight, { footings, houseFootprints }: StairSurroundings): boolean {
  const radiusMm = PIER_DIAMETER_MM / 2;
  const flightRing = getOccupiedRing(flight, POST_WIDTH_MM, -LUMBER_THICKNESS_MM);
  const pad = getLandingPad(flight, houseFootprints);
  return footings.some(({ centerMm, pierTopMm }) => {
    const frontX = getLocalPoint(flight.axes, centerMm).x + radiusMm;
    if (frontX < -LUMBER_THICKNESS_MM) return false;
    // The header, just inside the edge, can reach as low as the foot of a post.
    const lumberBottomMm = Math.max(
      flight.bottomMm,
      Math.min(POST_BOTTOM_MM, getStringerUndersideMm(flight, frontX)),
    );
    const isInLumber =
      flight.riserCount > 1 &&
      isGreaterThan(pierTopMm, lumberBottomMm) &&
      isLessThan(getDistanceToRing(centerMm, flightRing), radiusMm);
    const isInPad =
      pad !== null &&
      isGreaterThan(pierTopMm, pad.topMm - pad.thicknessMm) &&
      isLessThan(getDistanceToRing(centerMm, pad.outline), radiusMm);
    return isInLumber || isInPad;
  });
}

function checkClearance(
  flight: Flight,
  surroundings: StairSurroundings,
  memberIds: string[],
): Finding {
  const obstacle = findObstacle(flight, getOccupiedRing(flight, POST_WIDTH_MM), surroundings);
  if (obstacle) return createFinding('stair_clearance', 'fail', obstacle, { memberIds });
  return intersectsPier(flight, surroundings)
    ? createFinding('stair_clearance', 'warn', 'pier', { memberIds })
    : createFinding('stair_clearance', 'pass', 'clear');
}

export function checkPlacement(
  flight: Flight,
  surroundings: StairSurroundings,
  memberIds: string[] = [],
): Finding[] {
  return [
    checkClearance(flight, surroundings, memberIds),
    checkLanding(flight, surroundings, memberIds),
  ];
}
