import { findMaxBy } from '../../../collections';
import { getMidpoint } from '../../../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import type { FrameSettings } from '../frameSettings';
import { findBearings } from '../joists/bearings';
import { endsInCorner, type Joist, type JoistLine } from '../joists/joist';
import { clipColumn, layOutJoists } from '../joists/layOutJoists';
import { listCorners, type Zone } from '../zones/zone';
import { createEdgeBeams } from './edgeBeams';
import type { ZoneBeam } from './zoneBeam';

/** What stays fixed while the beams of a zone are chosen. */
export interface ZoneFraming {
  zone: Zone;
  /** In order of x. */
  joists: Joist[];
  settings: FrameSettings;
}

/** In the last inches of a tip, the rims on both sides leave no room for a joist. */
const MIN_JOIST_SPAN_MM = LUMBER_THICKNESS_MM;

/** The joists that find two bearings when every beam follows its edge. */
function fitJoists(
  lines: readonly JoistLine[],
  zone: Zone,
  perimeterBeams: readonly ZoneBeam[],
): Joist[] {
  return lines.flatMap((line) => {
    const bearingsMm = findBearings(line, perimeterBeams).map(({ distanceMm }) => distanceMm);
    const firstMm = Math.min(...bearingsMm);
    const lastMm = Math.max(...bearingsMm);
    if (lastMm - firstMm < MIN_JOIST_SPAN_MM) return [];
    const cornerEdges = [line.startEdge, line.endEdge].filter(
      (edge) =>
        line.isSideJoist && listCorners(edge, zone).some((corner) => endsInCorner(line, corner)),
    );
    return { ...line, startInsetMm: firstMm, endInsetMm: line.lengthMm - lastMm, cornerEdges };
  });
}

/** A zone narrower than the spacing still gets one joist, at its widest point. */
function fitSingleJoist(zone: Zone, perimeterBeams: readonly ZoneBeam[]): Joist[] {
  const lines = zone.edges
    .flatMap((edge) => [edge.start, getMidpoint(edge)])
    .flatMap(({ x }) => clipColumn({ x, kind: 'field' }, zone));
  const longest = findMaxBy(fitJoists(lines, zone, perimeterBeams), ({ lengthMm }) => lengthMm);
  return longest ? [longest] : [];
}

export function createZoneFraming(zone: Zone, settings: FrameSettings): ZoneFraming {
  const perimeterBeams = [...createEdgeBeams(zone, new Map(), settings).values()];
  const joists = fitJoists(layOutJoists(zone, settings.joistSpacingMm), zone, perimeterBeams);
  return {
    zone,
    joists: joists.length > 0 ? joists : fitSingleJoist(zone, perimeterBeams),
    settings,
  };
}
