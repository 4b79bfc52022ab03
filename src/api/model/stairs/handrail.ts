import { getBoundsRing } from '../../geometry/localAxes';
import { MM_PER_INCH } from '../../units/conversion';
import { divideRoundingUp } from '../../units/tolerance';
import { POST_WIDTH_MM } from '../guards/guardDimensions';
import { SQUARE_CUTS, type ExtrudedProfile } from '../member';
import type { MemberList } from '../memberList';
import { createCrosswiseSolid, getModelPoint, type Solid } from '../solids';
import type { Flight, FlightSide } from './flight';
import { addStringerPost, getNosingLineMm, getPostXs } from './stairGuards';

/** R311.7.8: the top is 34 to 38 in above the nosings, with 1 1/2 in for the hand behind it. */
const HANDRAIL_HEIGHT_MM = 35 * MM_PER_INCH;
const HAND_CLEARANCE_MM = 1.5 * MM_PER_INCH;
const HANDRAIL_RADIUS_MM = 0.75 * MM_PER_INCH;
const FACET_COUNT = 8;
const BRACKET_THICKNESS_MM = MM_PER_INCH / 2;
const MAX_BRACKET_SPACING_MM = 48 * MM_PER_INCH;
/** Above the nosings, for posts that carry only the handrail. */
const HANDRAIL_POST_HEIGHT_MM = 37 * MM_PER_INCH;

function createHandrailSolid(flight: Flight, y: number, startX: number, runMm: number): Solid {
  const { axes, slope } = flight;
  const slopeFactor = Math.hypot(1, slope);
  const z = getNosingLineMm(flight, startX) + HANDRAIL_HEIGHT_MM - HANDRAIL_RADIUS_MM * slopeFactor;
  const pointsMm = Array.from({ length: FACET_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / FACET_COUNT;
    const riseMm = (HANDRAIL_RADIUS_MM * Math.sin(angle)) / slopeFactor;
    return getModelPoint(
      axes,
      startX + slope * riseMm,
      y + HANDRAIL_RADIUS_MM * Math.cos(angle),
      z + riseMm,
    );
  });
  const extrusionMm = { x: axes.xAxis.x * runMm, y: axes.xAxis.y * runMm, z: -slope * runMm };
  return {
    lengthMm: runMm * slopeFactor,
    cutAnglesDeg: SQUARE_CUTS,
    startMm: getModelPoint(axes, startX, y, z),
    endMm: getModelPoint(axes, startX + runMm, y, z + extrusionMm.z),
    profile: { pointsMm, extrusionMm },
  };
}

/** An arm under the handrail, from its centerline to the middle of the posts beside it. */
function createBracket(flight: Flight, side: FlightSide, x: number, y: number): ExtrudedProfile {
  const topMm =
    getNosingLineMm(flight, x) +
    HANDRAIL_HEIGHT_MM -
    2 * HANDRAIL_RADIUS_MM * Math.hypot(1, flight.slope);
  const sideProfile = getBoundsRing({
    minX: x - BRACKET_THICKNESS_MM,
    minY: topMm - BRACKET_THICKNESS_MM,
    maxX: x,
    maxY: topMm,
  });
  const spanMm =
    side.name === 'start'
      ? { min: -POST_WIDTH_MM / 2, max: y }
      : { min: y, max: flight.stair.widthMm + POST_WIDTH_MM / 2 };
  return createCrosswiseSolid(flight.axes, sideProfile, spanMm).profile;
}

/** Adds a round handrail from the top nosing to the bottom one. Returns its brackets. */
export function addHandrail(
  list: MemberList,
  flight: Flight,
  side: FlightSide,
  longestStockMm: number,
): ExtrudedProfile[] {
  const { section, stair, runMm, slope, treadBoards } = flight;
  const postXs = getPostXs(flight, 0, MAX_BRACKET_SPACING_MM / Math.hypot(1, slope));
  if (side.hasPosts && !side.hasGuard) {
    for (const x of postXs) {
      addStringerPost(
        list,
        flight,
        side.name,
        x,
        getNosingLineMm(flight, x) + HANDRAIL_POST_HEIGHT_MM,
      );
    }
  }
  const insetMm = HAND_CLEARANCE_MM + HANDRAIL_RADIUS_MM;
  const y = side.name === 'start' ? insetMm : stair.widthMm - insetMm;
  const pieceCount = divideRoundingUp(runMm * Math.hypot(1, slope), longestStockMm);
  const startXs = Array.from(
    { length: pieceCount },
    (_, index) => treadBoards.nosingMm + (index * runMm) / pieceCount,
  );
  for (const startX of startXs) {
    list.addMember(
      { type: 'handrail', material: section.structure.species, size: 'handrail' },
      createHandrailSolid(flight, y, startX, runMm / pieceCount),
    );
  }
  const jointXs = startXs.slice(1);
  return [...postXs.map((x) => x + POST_WIDTH_MM / 2), ...jointXs].map((x) =>
    createBracket(flight, side, x, y),
  );
}
