import { getLocalRing, getPlanPoint, getPlanRectangle } from '../../geometry/localAxes';
import { getBounds } from '../../geometry/polygon';
import { STAIR_GUARD_SPHERE_MM } from '../../irc/guardLimits';
import { getLongestStockMm } from '../../lumber/stockLengths';
import type { Project } from '../../project/projectSchema';
import { MM_PER_INCH } from '../../units/conversion';
import type { Assembly } from '../assembly';
import type { JoistLayer } from '../blocking/fitBlock';
import { assignFindings } from '../checks/finding';
import type { Connection } from '../connection';
import { SCREWS_PER_BEARING } from '../decking/boardStock';
import { checkBalusterGap } from '../guards/guardChecks';
import type { UnmarkedMember } from '../member';
import { createMemberList, getMemberIds } from '../memberList';
import type { Flight, SideName } from './flight';
import { isHouseBeside } from './flightSides';
import { addHandrail } from './handrail';
import { checkPlacement, getLandingEndX, type StairSurroundings } from './placementChecks';
import { checkFlight } from './stairChecks';
import { addStairGuard } from './stairGuards';
import type { LandingPad, StairLayout } from './stairLayout';
import { addSteps, getStepMarks } from './steps';
import { addStringers, getHeelX } from './stringers';
import { addSupports } from './supports';

export interface StairAssembly extends Assembly {
  layout: StairLayout;
}

/** The section that a stair hangs from. */
export interface StairAttachment {
  layer: JoistLayer;
  guardUprights: readonly UnmarkedMember[];
}

const PAD_LENGTH_MM = 48 * MM_PER_INCH;
const PAD_MARGIN_MM = 6 * MM_PER_INCH;
const PAD_THICKNESS_MM = 4 * MM_PER_INCH;

/** Reaches from under the stringers' feet to the far side of the landing. */
function getLandingPad(flight: Flight, { houseFootprints }: StairSurroundings): LandingPad {
  const getMarginMm = (side: SideName): number =>
    isHouseBeside(flight, side, PAD_MARGIN_MM, houseFootprints) ? 0 : PAD_MARGIN_MM;
  const landingEndX = getLandingEndX(flight);
  const minX = Math.max(0, Math.min(landingEndX - PAD_LENGTH_MM, getHeelX(flight)));
  const outline = getPlanRectangle(flight.axes, {
    minX,
    minY: -getMarginMm('start'),
    maxX: Math.max(landingEndX, minX + PAD_LENGTH_MM),
    maxY: flight.stair.widthMm + getMarginMm('end'),
  });
  return { outline, topMm: flight.bottomMm, thicknessMm: PAD_THICKNESS_MM };
}

function getStairLayout(
  flight: Flight,
  parts: Pick<StairLayout, 'stringer' | 'guards' | 'footings' | 'landingPad'>,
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
  { layer, guardUprights }: StairAttachment,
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
  const deckUprights = guardUprights.map(({ profile }) =>
    getBounds(getLocalRing(axes, profile.pointsMm)),
  );
  const guards = sides
    .filter((side) => side.hasGuard)
    .map(({ name }) => ({
      side: name,
      bays: addStairGuard(list, flight, name, deckUprights, longestStockMm),
    }));
  for (const side of sides.filter(({ hasHandrail }) => hasHandrail)) {
    connections.push({
      kind: 'handrail_bracket',
      count: addHandrail(list, flight, side, longestStockMm),
    });
  }

  const { members } = list;
  const findings = [
    ...checkFlight(flight, stringer, deckUprights, members),
    ...checkPlacement(flight, surroundings, [
      ...getMemberIds(members, 'stringer'),
      ...getMemberIds(members, 'tread'),
    ]),
    ...checkBalusterGap(
      guards.flatMap(({ bays }) => bays),
      STAIR_GUARD_SPHERE_MM,
      members,
    ),
  ];
  const landingPad = flight.landingSection ? null : getLandingPad(flight, surroundings);
  const layout = getStairLayout(flight, { stringer, guards, footings, landingPad });
  return { members, connections, checks: assignFindings(findings, owner), layout };
}
