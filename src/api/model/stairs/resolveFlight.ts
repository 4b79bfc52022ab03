import { overlapsConvexRing } from '../../geometry/halfPlane';
import { createLocalAxes, getPlanRectangle, type LocalAxes } from '../../geometry/localAxes';
import { getRegionEdges } from '../../geometry/outline';
import { movePoint, type Point } from '../../geometry/point';
import { getRings } from '../../geometry/polygon';
import { MAX_RISER_MM } from '../../irc/stairLimits';
import { getSection } from '../../project/getSection';
import type { Project, Stair } from '../../project/projectSchema';
import type { Section } from '../../project/sectionSchema';
import { createFailure, createSuccess, type Result } from '../../result';
import { divideRoundingUp, isAtMost, isGreaterThan } from '../../units/tolerance';
import type { Flight, FlightGeometry } from './flight';
import { planFlightSides } from './flightSides';
import { layOutTreadBoards } from './treadBoards';

export type FlightError = 'edge_missing' | 'house_edge' | 'edge_too_short' | 'no_rise';

function getRunMm(riseMm: number, treadMm: number): number {
  return (divideRoundingUp(riseMm, MAX_RISER_MM) - 1) * treadMm;
}

/** The highest section that any part of a flight down to it would stand on. */
function findLandingSection(
  sections: readonly Section[],
  section: Section,
  stair: Stair,
  axes: LocalAxes,
): Section | null {
  const landingSection = sections
    .filter((other) => other !== section && isAtMost(other.elevationMm, section.elevationMm))
    .sort((first, second) => second.elevationMm - first.elevationMm)
    .find((other) => {
      const runMm = getRunMm(section.elevationMm - other.elevationMm, stair.treadMm);
      const bounds = {
        minX: 0,
        minY: 0,
        maxX: Math.max(runMm, stair.treadMm),
        maxY: stair.widthMm,
      };
      return overlapsConvexRing(getRings(other), getPlanRectangle(axes, bounds));
    });
  return landingSection ?? null;
}

export function resolveFlight(
  project: Project,
  stair: Stair,
  houseFootprints: readonly Point[][],
): Result<Flight, FlightError> {
  const section = getSection(project, stair.sectionId);
  const edge = getRegionEdges(section).find(({ id }) => id === stair.edgeId);
  if (!edge) return createFailure('edge_missing');
  if (edge.isHouseEdge) return createFailure('house_edge');
  if (isGreaterThan(stair.widthMm, edge.lengthMm)) return createFailure('edge_too_short');

  const offsetMm = Math.max(0, Math.min(stair.offsetMm, edge.lengthMm - stair.widthMm));
  const outward = { x: -edge.inwardNormal.x, y: -edge.inwardNormal.y };
  const axes = createLocalAxes(movePoint(edge.start, edge.direction, offsetMm), outward);
  const landingSection = findLandingSection(project.sections, section, stair, axes);
  const riseMm = stair.totalRiseMm ?? section.elevationMm - (landingSection?.elevationMm ?? 0);
  const riserCount = divideRoundingUp(riseMm, MAX_RISER_MM);
  if (riserCount < 1) return createFailure('no_rise');

  const geometry: FlightGeometry = {
    stair,
    section,
    edge,
    axes,
    offsetMm,
    riseMm,
    runMm: getRunMm(riseMm, stair.treadMm),
    riserCount,
    riserMm: riseMm / riserCount,
    slope: riseMm / riserCount / stair.treadMm,
    bottomMm: section.elevationMm - riseMm,
    landingSection,
    treadBoards: layOutTreadBoards(stair.treadMm, section.decking),
  };
  const sides = planFlightSides(geometry, project.sections, houseFootprints);
  return createSuccess({ ...geometry, sides });
}
