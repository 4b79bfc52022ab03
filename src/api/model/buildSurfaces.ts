import { getSection } from '../project/getSection';
import type { Project } from '../project/projectSchema';
import { mergeAssemblies, type Assembly } from './assembly';
import { createJoistLayer } from './blocking/fitBlock';
import type { Check } from './checks/check';
import { buildDecking } from './decking/buildDecking';
import type { DeckingLayout } from './decking/deckingLayout';
import type { Frame } from './framing/frame';
import { buildGuards, isGuardPost } from './guards/buildGuards';
import type { GuardRun } from './guards/guardRun';
import { buildStair } from './stairs/buildStair';
import type { Flight } from './stairs/flight';
import { getHouseFootprints } from './stairs/houseFootprints';
import { getStairOpenings } from './stairs/placementChecks';
import { resolveFlight } from './stairs/resolveFlight';
import { describeFlightError } from './stairs/stairChecks';
import type { StairLayout } from './stairs/stairLayout';

export interface Surfaces extends Assembly {
  deckings: DeckingLayout[];
  stairs: StairLayout[];
  guardRuns: GuardRun[];
}

/**
 * Builds everything above `frames`, which has one frame per section, in the project's order.
 * Stairs are positioned first because guards open at them, and
 * guards come before decking because boards are notched around their posts.
 */
export function buildSurfaces(project: Project, frames: readonly Frame[]): Surfaces {
  const houseFootprints = project.stairs.length > 0 ? getHouseFootprints(project.sections) : [];
  const flights: Flight[] = [];
  const unbuiltStairChecks: Check[] = [];
  for (const stair of project.stairs) {
    const result = resolveFlight(project, stair, houseFootprints);
    const owner = { sectionId: stair.sectionId, stairId: stair.id };
    if (result.ok) flights.push(result.value);
    else unbuiltStairChecks.push({ ...describeFlightError(result.error), ...owner });
  }

  const sectionParts = frames.map((frame) => {
    const layer = createJoistLayer(getSection(project, frame.layout.sectionId), frame);
    const guards = buildGuards(project, layer, getStairOpenings(flights, layer.section));
    const decking = buildDecking(project, layer, guards.uprights.filter(isGuardPost));
    const blocking = { members: layer.blocks.members, connections: [], checks: [] };
    return { layer, guards, decking, blocking };
  });

  const footings = frames.flatMap((frame) => frame.footings);
  const surroundings = { sections: project.sections, flights, houseFootprints, footings };
  const stairs = flights.map((flight) => {
    const { layer, guards } = sectionParts[project.sections.indexOf(flight.section)];
    return buildStair(project, flight, { layer, guards }, surroundings);
  });

  const assembly = mergeAssemblies([
    ...sectionParts.flatMap(({ blocking, decking, guards }) => [blocking, decking, guards]),
    ...stairs,
  ]);
  return {
    ...assembly,
    checks: [...assembly.checks, ...unbuiltStairChecks],
    deckings: sectionParts.map(({ decking }) => decking.layout),
    stairs: stairs.map(({ layout }) => layout),
    guardRuns: sectionParts.flatMap(({ guards }) => guards.runs),
  };
}
