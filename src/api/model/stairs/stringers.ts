import type { Point } from '../../geometry/point';
import { getBoundsRing } from '../../geometry/localAxes';
import { ACTUAL_SIZES, BOARD_THICKNESS_MM, LUMBER_THICKNESS_MM } from '../../lumber/sizes';
import { MM_PER_INCH } from '../../units/conversion';
import { divideRoundingUp, isGreaterThan } from '../../units/tolerance';
import type { MemberList } from '../memberList';
import {
  createCrosswiseSolid,
  extrudeSideProfile,
  getModelPoint,
  getSlopeAngleDeg,
} from '../solids';
import type { Flight } from './flight';
import type { StringerLayout } from './stairLayout';

export const RISER_BOARD_SIZE = '1x8';
export const RISER_BOARD_THICKNESS_MM = ACTUAL_SIZES[RISER_BOARD_SIZE].thicknessMm;

const STRINGER_SIZE = '2x12';
const STRINGER_DEPTH_MM = ACTUAL_SIZES[STRINGER_SIZE].depthMm;
const WOOD_STRINGER_SPACING_MM = 16 * MM_PER_INCH;
const COMPOSITE_STRINGER_SPACING_MM = 12 * MM_PER_INCH;

const PLATE_SIZE = '2x4';
/** The base plate's notch is this far behind the toe, so the stringer is held both ways. */
const PLATE_SETBACK_MM = 3 * MM_PER_INCH;

/** The level cut under tread `stepNumber`, counted from the top. */
export function getTreadSeatMm({ section, riserMm }: Flight, stepNumber: number): number {
  const treadThicknessMm = BOARD_THICKNESS_MM[section.decking.boardThickness];
  return section.elevationMm - stepNumber * riserMm - treadThicknessMm;
}

/** The stringer's bottom riser cut, behind the riser board. */
export function getToeX({ runMm }: Flight): number {
  return runMm - RISER_BOARD_THICKNESS_MM;
}

/** The height of the stringers' uncut lower edge at `x`. */
export function getStringerUndersideMm(flight: Flight, x: number): number {
  const topEdgeMm = getTreadSeatMm(flight, 0) - flight.slope * (x + RISER_BOARD_THICKNESS_MM);
  return topEdgeMm - STRINGER_DEPTH_MM * Math.hypot(1, flight.slope);
}

/** The back of the level cut that the stringers stand on. */
export function getHeelX(flight: Flight): number {
  return Math.max(0, (getStringerUndersideMm(flight, 0) - flight.bottomMm) / flight.slope);
}

function getPlateProfile(flight: Flight): Point[] {
  const { depthMm, thicknessMm } = ACTUAL_SIZES[PLATE_SIZE];
  const maxX = getToeX(flight) - PLATE_SETBACK_MM;
  const minY = flight.bottomMm;
  return getBoundsRing({ minX: maxX - depthMm, minY, maxX, maxY: minY + thicknessMm });
}

function getStringerProfile(flight: Flight): Point[] {
  const { riserCount, bottomMm, stair } = flight;
  const profile = [{ x: 0, y: getTreadSeatMm(flight, 1) }];
  for (let stepNumber = 1; stepNumber < riserCount; stepNumber++) {
    const x = stepNumber * stair.treadMm - RISER_BOARD_THICKNESS_MM;
    profile.push(
      { x, y: getTreadSeatMm(flight, stepNumber) },
      { x, y: Math.max(bottomMm, getTreadSeatMm(flight, stepNumber + 1)) },
    );
  }
  const [backBottom, frontBottom, frontTop, backTop] = getPlateProfile(flight);
  const heelX = getHeelX(flight);
  profile.push(frontBottom, frontTop, backTop, backBottom, { x: heelX, y: bottomMm });
  if (isGreaterThan(heelX, 0)) profile.push({ x: 0, y: getStringerUndersideMm(flight, 0) });
  return profile;
}

function layOutStringers(flight: Flight): StringerLayout {
  const { section, stair, riserMm, riserCount, slope, bottomMm } = flight;
  const isComposite = section.decking.boardMaterial === 'composite';
  const spacingMm = isComposite ? COMPOSITE_STRINGER_SPACING_MM : WOOD_STRINGER_SPACING_MM;
  const fallMm = getTreadSeatMm(flight, 1) - bottomMm;
  return {
    count: divideRoundingUp(stair.widthMm - LUMBER_THICKNESS_MM, spacingMm) + 1,
    cutLengthMm: (getToeX(flight) + slope * fallMm) / Math.hypot(1, slope),
    throatMm: STRINGER_DEPTH_MM - riserMm / Math.hypot(1, slope),
    bottomRiseMm: getTreadSeatMm(flight, riserCount - 1) - bottomMm,
    profile: getStringerProfile(flight),
  };
}

/** Adds the notched stringers and their base plate. The flight has at least two risers. */
export function addStringers(list: MemberList, flight: Flight): StringerLayout {
  const { axes, section, stair, slope, bottomMm } = flight;
  const material = section.structure.species;
  const layout = layOutStringers(flight);
  const spacingMm = (stair.widthMm - LUMBER_THICKNESS_MM) / (layout.count - 1);
  const plumbCutBottomMm = Math.max(bottomMm, getStringerUndersideMm(flight, 0));
  for (let index = 0; index < layout.count; index++) {
    const minY = index * spacingMm;
    const centerY = minY + LUMBER_THICKNESS_MM / 2;
    list.addMember(
      { type: 'stringer', material, size: STRINGER_SIZE },
      {
        lengthMm: layout.cutLengthMm,
        cutAnglesDeg: [getSlopeAngleDeg(slope), getSlopeAngleDeg(1 / slope)],
        startMm: getModelPoint(
          axes,
          0,
          centerY,
          (getTreadSeatMm(flight, 1) + plumbCutBottomMm) / 2,
        ),
        endMm: getModelPoint(axes, (getHeelX(flight) + getToeX(flight)) / 2, centerY, bottomMm),
        profile: extrudeSideProfile(axes, layout.profile, minY, minY + LUMBER_THICKNESS_MM),
      },
    );
  }
  list.addMember(
    { type: 'stair_plate', material, size: PLATE_SIZE },
    createCrosswiseSolid(axes, getPlateProfile(flight), { min: 0, max: stair.widthMm }),
  );
  return layout;
}
