import { overlapsConvexRing } from '../../geometry/halfPlane';
import { getPlanPoint, getPlanRectangle } from '../../geometry/localAxes';
import type { Point } from '../../geometry/point';
import type { Bounds } from '../../geometry/polygon';
import { GUARD_SPHERE_MM, isGuardRequired } from '../../irc/guardLimits';
import { MIN_HANDRAIL_RISER_COUNT } from '../../irc/stairLimits';
import type { Section } from '../../project/sectionSchema';
import type { Range } from '../../units/range';
import { findAdjacentSurfaces, getDropMm } from '../guards/adjacentSurfaces';
import { getGuardMode } from '../guards/guardDimensions';
import { SIDE_NAMES, type FlightGeometry, type FlightSide, type SideName } from './flight';

/** A local rectangle beside the flight. `outsetMm` is measured outward from the clear width. */
export function getSideBounds(
  { stair }: FlightGeometry,
  side: SideName,
  runMm: Range,
  outsetMm: Range,
): Bounds {
  return {
    minX: runMm.min,
    maxX: runMm.max,
    minY: side === 'start' ? -outsetMm.max : stair.widthMm + outsetMm.min,
    maxY: side === 'start' ? -outsetMm.min : stair.widthMm + outsetMm.max,
  };
}

export function isHouseBeside(
  flight: FlightGeometry,
  side: SideName,
  distanceMm: number,
  houseFootprints: readonly Point[][],
): boolean {
  const { runMm, stair } = flight;
  const footRangeMm = { min: runMm, max: runMm + stair.treadMm };
  const bounds = getSideBounds(flight, side, footRangeMm, { min: 0, max: distanceMm });
  const strip = getPlanRectangle(flight.axes, bounds);
  return houseFootprints.some((footprint) => overlapsConvexRing([footprint], strip));
}

function getSideDropMm(
  { axes, runMm, riseMm, section, stair }: FlightGeometry,
  side: SideName,
  sections: readonly Section[],
): number | null {
  const y = side === 'start' ? 0 : stair.widthMm;
  const top = getPlanPoint(axes, 0, y);
  const foot = getPlanPoint(axes, runMm, y);
  const segment = side === 'start' ? { start: top, end: foot } : { start: foot, end: top };
  const dropsMm = findAdjacentSurfaces(segment, sections).flatMap(
    (surface) => getDropMm(surface, section.elevationMm) ?? [],
  );
  return dropsMm.length > 0 ? Math.max(riseMm, ...dropsMm) : null;
}

export function planFlightSides(
  flight: FlightGeometry,
  sections: readonly Section[],
  houseFootprints: readonly Point[][],
): FlightSide[] {
  if (flight.riserCount === 1) return [];
  const needsHandrail = flight.riserCount >= MIN_HANDRAIL_RISER_COUNT;
  const isGuardRequested =
    needsHandrail && getGuardMode(flight.section, flight.stair.edgeId) === 'on';
  const sides = SIDE_NAMES.map((name) => {
    const dropMm = isHouseBeside(flight, name, GUARD_SPHERE_MM, houseFootprints)
      ? null
      : getSideDropMm(flight, name, sections);
    const hasGuard = dropMm !== null && (isGuardRequested || isGuardRequired(dropMm));
    return { name, dropMm, hasGuard };
  });
  const handrailSide =
    sides.find((side) => side.hasGuard) ?? sides.find((side) => side.dropMm !== null) ?? sides[0];
  return sides.map((side) => {
    const hasHandrail = needsHandrail && side === handrailSide;
    const hasPosts = side.hasGuard || (hasHandrail && side.dropMm !== null);
    return { ...side, hasHandrail, hasPosts };
  });
}
