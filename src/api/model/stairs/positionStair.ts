import { getRegionEdges } from '../../geometry/outline';
import type { ProjectEdit } from '../../project/applyEdit';
import { createStair } from '../../project/design';
import { addStair, updateStair } from '../../project/edits/stairEdits';
import { getSection } from '../../project/getSection';
import type { Project, Stair } from '../../project/projectSchema';
import { MM_PER_INCH } from '../../units/conversion';
import { isAtLeast } from '../../units/tolerance';
import type { Footing } from '../footing';
import { buildFrame } from '../framing/buildFrame';
import type { Flight } from './flight';
import { getHouseFootprints } from './houseFootprints';
import { checkPlacement } from './placementChecks';
import { resolveFlight } from './resolveFlight';

const MIN_SEARCH_STEP_MM = MM_PER_INCH;
const MAX_SEARCH_STEP_COUNT = 120;
/** To the far face of a guard post behind a three-ply flush beam. */
const CORNER_POST_REACH_MM = 8 * MM_PER_INCH;

/** From the middle of the edge outward, because a corner post narrows a stair at either end. */
function getCandidateOffsetsMm(maxOffsetMm: number): number[] {
  const middleMm = maxOffsetMm / 2;
  const stepMm =
    MIN_SEARCH_STEP_MM * Math.ceil(middleMm / MIN_SEARCH_STEP_MM / MAX_SEARCH_STEP_COUNT);
  const offsetsMm = [middleMm];
  for (let distanceMm = stepMm; distanceMm < middleMm; distanceMm += stepMm) {
    offsetsMm.push(middleMm - distanceMm, middleMm + distanceMm);
  }
  return [...offsetsMm, 0, maxOffsetMm];
}

/** The offset nearest the middle of its edge where `stair` and its landing are clear, else the middle. */
function findClearOffsetMm(project: Project, stair: Stair): number {
  const { sections } = project;
  const edge = getRegionEdges(getSection(project, stair.sectionId)).find(
    ({ id }) => id === stair.edgeId,
  );
  const maxOffsetMm = Math.max(0, (edge?.lengthMm ?? 0) - stair.widthMm);
  const candidatesMm = getCandidateOffsetsMm(maxOffsetMm);
  const houseFootprints = getHouseFootprints(sections);
  const otherFlights = project.stairs
    .filter(({ id }) => id !== stair.id)
    .map((other) => resolveFlight(project, other, houseFootprints))
    .flatMap((result) => (result.ok ? [result.value] : []));

  const findOffsetMm = (footings: readonly Footing[]): number | undefined => {
    const isClear = (flight: Flight, flights: Flight[]): boolean =>
      checkPlacement(flight, { sections, flights, houseFootprints, footings }).every(
        ({ status }) => status === 'pass',
      );
    const clearFlights = otherFlights.filter((flight) => isClear(flight, otherFlights));
    return candidatesMm.find((offsetMm) => {
      const result = resolveFlight(project, { ...stair, offsetMm }, houseFootprints);
      if (!result.ok) return false;
      const flights = [...otherFlights, result.value];
      return [result.value, ...clearFlights].every((flight) => isClear(flight, flights));
    });
  };

  // A pier only warns, so it is accepted rather than a position where a corner post narrows the stair.
  const offsetMm = findOffsetMm(
    sections.flatMap((section) => buildFrame(section, project).footings),
  );
  const isClearOfCorners =
    offsetMm !== undefined &&
    isAtLeast(Math.min(offsetMm, maxOffsetMm - offsetMm), CORNER_POST_REACH_MM);
  return isClearOfCorners ? offsetMm : (findOffsetMm([]) ?? candidatesMm[0]);
}

/** Adds a stair to an edge, where it overlaps nothing and has a landing if there is such a position. */
export function addPositionedStair(
  project: Project,
  sectionId: string,
  edgeId: string,
): ProjectEdit {
  const stair = createStair(getSection(project, sectionId), { edgeId }, project.stairs);
  return addStair(sectionId, { edgeId, offsetMm: findClearOffsetMm(project, stair) });
}

/** Moves a stair to a clear position on an edge: its own, or another one to reattach it. */
export function repositionStair(
  project: Project,
  stair: Stair,
  { sectionId, edgeId }: Pick<Stair, 'sectionId' | 'edgeId'> = stair,
): ProjectEdit {
  const offsetMm = findClearOffsetMm(project, { ...stair, sectionId, edgeId });
  return updateStair(stair.id, { sectionId, edgeId, offsetMm });
}
