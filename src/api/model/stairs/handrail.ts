import { MM_PER_INCH } from '../../units/conversion';
import { divideRoundingUp } from '../../units/tolerance';
import { SQUARE_CUTS } from '../member';
import type { MemberList } from '../memberList';
import { getModelPoint, type Solid } from '../solids';
import type { Flight, FlightSide } from './flight';
import { addStringerPost, getNosingLineMm, getPostXs } from './stairGuards';

/** R311.7.8: the top is 34 to 38 in above the nosings, with 1 1/2 in for the hand behind it. */
const HANDRAIL_HEIGHT_MM = 35 * MM_PER_INCH;
const HAND_CLEARANCE_MM = 1.5 * MM_PER_INCH;
const HANDRAIL_RADIUS_MM = 0.75 * MM_PER_INCH;
const FACET_COUNT = 8;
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

/** Adds a round handrail from the top nosing to the bottom one. Returns its bracket count. */
export function addHandrail(
  list: MemberList,
  flight: Flight,
  side: FlightSide,
  longestStockMm: number,
): number {
  const { section, stair, runMm, slope, treadBoards } = flight;
  if (side.hasPosts && !side.hasGuard) {
    for (const x of getPostXs(flight, 0, MAX_BRACKET_SPACING_MM / Math.hypot(1, slope))) {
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
  const lengthMm = runMm * Math.hypot(1, slope);
  const pieceCount = divideRoundingUp(lengthMm, longestStockMm);
  for (let index = 0; index < pieceCount; index++) {
    const startX = treadBoards.nosingMm + (index * runMm) / pieceCount;
    list.addMember(
      { type: 'handrail', material: section.structure.species, size: 'handrail' },
      createHandrailSolid(flight, y, startX, runMm / pieceCount),
    );
  }
  return pieceCount * divideRoundingUp(lengthMm / pieceCount, MAX_BRACKET_SPACING_MM) + 1;
}
