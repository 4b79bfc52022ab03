import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import { getLocalRing, getPlanPoint, getPlanRectangle } from '../../geometry/localAxes';
import { getBounds } from '../../geometry/polygon';
import { getDistanceToSegment } from '../../geometry/segment';
import { getLongestStockMm } from '../../lumber/stockLengths';
import type { Project } from '../../project/projectSchema';
import type { Assembly } from '../assembly';
import type { JoistLayer } from '../blocking/fitBlock';
import { assignFindings } from '../checks/finding';
import type { Connection } from '../connection';
import { SCREWS_PER_BEARING } from '../decking/boardStock';
import type { SectionGuards } from '../guards/buildGuards';
import type { GuardRun } from '../guards/guardRun';
import { createMemberList, getMemberIds } from '../memberList';
import type { Flight, SideName } from './flight';
import { addHandrail } from './handrail';
import { getLandingPad } from './landing';
import { checkPlacement, type StairSurroundings } from './placementChecks';
import { checkFlight, checkStairGuards } from './stairChecks';
import { addStairGuard } from './stairGuards';
import type { StairLayout } from './stairLayout';
import { addSteps, getStepMarks } from './steps';
import { addStringers } from './stringers';
import { addSupports } from './supports';

export interface StairAssembly extends Assembly {
  layout: StairLayout;
}

/** The section that a stair hangs from. */
export interface StairAttachment {
  layer: JoistLayer;
  guards: SectionGuards;
}

function meetsDeckGuard(
  { axes, stair }: Flight,
  side: SideName,
  runs: readonly GuardRun[],
): boolean {
  const top = getPlanPoint(axes, 0, side === 'start' ? 0 : stair.widthMm);
  return runs.some((run) => getDistanceToSegment(top, run) < CONTACT_TOLERANCE_MM);
}

function getStairLayout(
  flight: Flight,
  parts: Pick<StairLayout, 'stringer' | 'guards' | 'handrailBrackets' | 'footings' | 'landingPad'>,
): StairLayout {
  const { axes, stair, riseMm, runMm, riserCount } = flight;
  const { widthMm } = stair;
  return {
    stairId: stair.id,
    sectionId: stair.sectionId,
    edgeId: stair.edgeId,
    offsetMm: flight.offsetMm,
    widthMm,
    totalRiseMm: riseMm,
    totalRunMm: runMm,
    bottomMm: flight.bottomMm,
    landingSectionId: flight.landingSection?.id ?? null,
    treadCount: riserCount - 1,
    nosingMm: parts.stringer ? flight.treadBoards.nosingMm : 0,
    riserCount,
    riserMm: flight.riserMm,
    treadMm: stair.treadMm,
    stringerLengthMm: Math.hypot(riseMm, runMm),
    opening: { start: axes.origin, end: getPlanPoint(axes, 0, widthMm) },
    footprint: getPlanRectangle(axes, { minX: 0, minY: 0, maxX: runMm, maxY: widthMm }),
    stepMarks: getStepMarks(flight),
    hasHandrail: flight.sides.some((side) => side.hasHandrail),
    ...parts,
  };
}

export function buildStair(
  project: Project,
  flight: Flight,
  { layer, guards: deckGuards }: StairAttachment,
  surroundings: StairSurroundings,
): StairAssembly {
  const { axes, section, sides, stair } = flight;
  const owner = { sectionId: section.id, stairId: stair.id };
  const list = createMemberList(stair.id, owner);
  const connections: Connection[] = [];

  const stringer = flight.riserCount > 1 ? addStringers(list, flight) : null;
  if (stringer) {
    addSteps(list, flight);
    const boardCount = list.members.filter(
      ({ type }) => type === 'tread' || type === 'riser',
    ).length;
    connections.push({
      kind: 'deck_screw',
      count: boardCount * stringer.count * SCREWS_PER_BEARING,
    });
  }
  const footings = stringer ? addSupports(list, flight, layer, project.site) : [];

  const longestStockMm = getLongestStockMm(
    project.priceList.stockLengthsFt,
    section.structure.species,
  );
  const deckUprights = deckGuards.uprights.map(({ profile }) => {
    const ring = getLocalRing(axes, profile.pointsMm);
    return { ...getBounds(ring), ring };
  });
  const guards = sides
    .filter((side) => side.hasGuard)
    .map(({ name }) =>
      addStairGuard(
        list,
        flight,
        name,
        meetsDeckGuard(flight, name, deckGuards.runs) ? deckUprights : [],
        longestStockMm,
      ),
    );
  const handrailBrackets = sides
    .filter(({ hasHandrail }) => hasHandrail)
    .flatMap((side) => addHandrail(list, flight, side, longestStockMm));
  if (handrailBrackets.length > 0)
    connections.push({ kind: 'handrail_bracket', count: handrailBrackets.length });

  const { members } = list;
  const findings = [
    ...checkFlight(flight, stringer, deckUprights, members),
    ...checkPlacement(flight, surroundings, [
      ...getMemberIds(members, 'stringer'),
      ...getMemberIds(members, 'tread'),
    ]),
    ...checkStairGuards(guards, members),
  ];
  const landingPad = getLandingPad(flight, surroundings.houseFootprints);
  const layout = getStairLayout(flight, {
    stringer,
    guards: guards.map(({ side, bays }) => ({ side, bays })),
    handrailBrackets,
    footings,
    landingPad,
  });
  return { members, connections, checks: assignFindings(findings, owner), layout };
}
