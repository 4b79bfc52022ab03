import { getDirection, movePoint } from '../../../geometry/point';
import { isPointInRegion } from '../../../geometry/polygon';
import {
  areSegmentBoundsNear,
  areSegmentsCrossing,
  getMidpoint,
  type Segment,
} from '../../../geometry/segment';
import { isLessThan, isSameLength } from '../../../units/tolerance';
import { POSITION_TOLERANCE_MM } from '../frameSettings';
import {
  getCantilevers,
  isCantileverAcceptable,
  supportJoist,
  type Cantilever,
  type SupportedJoist,
} from '../joists/bearings';
import { convertToPlan, type Zone, type ZoneEdge } from '../zones/zone';
import { hasClearance } from './beamClearance';
import { createEdgeBeams, type Setbacks } from './edgeBeams';
import { addInteriorBeams } from './interiorBeams';
import { addAndJoinBeam } from './joinBeams';
import { pruneBeams } from './pruneBeams';
import { getNextSetbackMm, listCantileverGroups } from './setbacks';
import type { ZoneBeam } from './zoneBeam';
import type { ZoneFraming } from './zoneFraming';

export interface ZoneLayout {
  zone: Zone;
  beams: ZoneBeam[];
  /** In order of x. Each has at least two bearings. */
  supportedJoists: SupportedJoist[];
  greatestSetbackMm: number;
  /** False when the typed cantilever would put a beam outside the deck or past its middle. */
  doesCantileverFit: boolean;
}

/** Beyond this share of a joist, the beams at its two ends would meet or change places. */
const MAX_SETBACK_SHARE = 0.45;

function isBeamInside(beam: ZoneBeam, zone: Zone, obstacles: readonly Segment[]): boolean {
  const direction = getDirection(beam.start, beam.end);
  const interior = {
    start: movePoint(beam.start, direction, POSITION_TOLERANCE_MM),
    end: movePoint(beam.end, direction, -POSITION_TOLERANCE_MM),
  };
  const midpoint = getMidpoint(beam);
  return (
    isPointInRegion(convertToPlan(midpoint, zone), zone.planRegion) &&
    hasClearance({ start: midpoint, end: midpoint }, zone, []) &&
    !obstacles.some(
      (obstacle) =>
        obstacle !== beam &&
        areSegmentBoundsNear(interior, obstacle, 0) &&
        areSegmentsCrossing(interior, obstacle),
    )
  );
}

/** The edges whose setback cannot be built, whatever the code allows. */
function findUnbuildableEdges(
  beamByEdge: ReadonlyMap<ZoneEdge, ZoneBeam>,
  setbacks: Setbacks,
  { zone, joists }: ZoneFraming,
): ZoneEdge[] {
  const beams = [...beamByEdge.values()];
  const obstacles = [...zone.edges, ...beams];
  const edges: ZoneEdge[] = [];
  for (const [edge, beam] of beamByEdge) {
    const setbackMm = setbacks.get(edge) ?? 0;
    if (setbackMm === 0) continue;
    const areJoistsSupported = joists.every(
      (joist) =>
        (joist.startEdge !== edge && joist.endEdge !== edge) ||
        (setbackMm <= joist.lengthMm * MAX_SETBACK_SHARE &&
          supportJoist(joist, beams).bearings.length >= 2),
    );
    if (!areJoistsSupported || !isBeamInside(beam, zone, obstacles)) edges.push(edge);
  }
  return edges;
}

function isReducedBefore(first: Cantilever, second: Cantilever): boolean {
  return isSameLength(first.lengthMm, second.lengthMm)
    ? isLessThan(first.edge.lengthMm, second.edge.lengthMm)
    : first.lengthMm > second.lengthMm;
}

/** Where both ends overhang, shortening one lengthens the other's back span, so only one is reduced. */
function findOverhangingEdges(supported: SupportedJoist, { settings }: ZoneFraming): ZoneEdge[] {
  const cantilevers = getCantilevers(supported).filter(
    (cantilever) => !isCantileverAcceptable(cantilever, supported.joist, settings),
  );
  if (cantilevers.length === 0) return [];
  return cantilevers
    .filter((cantilever) => !cantilevers.some((other) => isReducedBefore(other, cantilever)))
    .map(({ edge }) => edge);
}

/**
 * Steps 5 to 8. Lays out the beams, and repeats with a smaller setback wherever a cantilever is
 * too long. A typed cantilever is never reduced: it is used and checked, or reported as not fitting.
 */
export function layOutBeams(framing: ZoneFraming, startingSetbackMm: number): ZoneLayout {
  const { zone, joists, settings } = framing;
  const isAutomatic = settings.structure.cantileverMm === null;
  const groups = listCantileverGroups(framing);
  const setbacks = new Map(groups.flat().map((edge) => [edge, startingSetbackMm]));
  const reduceSetbacks = (faultyEdges: readonly ZoneEdge[]): boolean => {
    const reducedEdges = groups
      .filter((group) =>
        group.some((edge) => setbacks.get(edge) !== 0 && faultyEdges.includes(edge)),
      )
      .flat();
    for (const edge of reducedEdges)
      setbacks.set(edge, isAutomatic ? getNextSetbackMm(setbacks.get(edge) ?? 0) : 0);
    return reducedEdges.length > 0;
  };

  while (true) {
    const beamByEdge = createEdgeBeams(zone, setbacks, settings);
    if (reduceSetbacks(findUnbuildableEdges(beamByEdge, setbacks, framing))) continue;

    const edgeBeams = [...beamByEdge.values()].reduce<ZoneBeam[]>(
      (joined, beam) => addAndJoinBeam(joined, beam, zone),
      [],
    );
    const beams = pruneBeams(addInteriorBeams(edgeBeams, framing), framing);
    const supportedJoists = joists.map((joist) => supportJoist(joist, beams));
    const overhangingEdges = isAutomatic
      ? supportedJoists.flatMap((supported) => findOverhangingEdges(supported, framing))
      : [];
    // If those edges have no setback left, the joist bears on another edge's beam, so all are reduced.
    if (
      overhangingEdges.length > 0 &&
      (reduceSetbacks(overhangingEdges) || reduceSetbacks(zone.edges))
    )
      continue;

    const finalSetbacksMm = [...setbacks.values()];
    return {
      zone,
      beams,
      supportedJoists,
      greatestSetbackMm: Math.max(0, ...finalSetbacksMm),
      doesCantileverFit:
        isAutomatic || finalSetbacksMm.every((setbackMm) => setbackMm === startingSetbackMm),
    };
  }
}
