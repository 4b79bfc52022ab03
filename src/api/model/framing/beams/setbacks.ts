import { MM_PER_INCH } from '../../../units/conversion';
import { isLessThan } from '../../../units/tolerance';
import { getFacing, isTipCorner, listCorners, type Zone, type ZoneEdge } from '../zones/zone';
import type { ZoneFraming } from './zoneFraming';

/** Finer steps would only add posts. */
const SETBACK_STEPS_MM = [24, 18, 12, 9].map((setbackIn) => setbackIn * MM_PER_INCH);

export const STARTING_SETBACKS_MM = SETBACK_STEPS_MM.slice(0, 3);

export function getNextSetbackMm(setbackMm: number): number {
  return SETBACK_STEPS_MM.find((stepMm) => isLessThan(stepMm, setbackMm)) ?? 0;
}

/** Consecutive beam edges that face the same way. They share a setback, so that their beams meet. */
function listEdgeGroups({ edges }: Zone): ZoneEdge[][] {
  const areGrouped = (edge: ZoneEdge, neighbor: ZoneEdge): boolean =>
    neighbor.role === 'beam' && getFacing(neighbor) === getFacing(edge);
  return edges
    .filter((edge) => edge.role === 'beam' && !areGrouped(edge, edges[edge.previousIndex]))
    .map((first) => {
      const group = [first];
      for (let edge = edges[first.nextIndex]; areGrouped(first, edge); edge = edges[edge.nextIndex])
        group.push(edge);
      return group;
    });
}

/** The edge groups whose joists may cantilever. Every other beam follows its edge. */
export function listCantileverGroups({ zone, settings }: ZoneFraming): ZoneEdge[][] {
  if (settings.beamStyle === 'flush' || settings.hasCornerPosts) return [];
  return listEdgeGroups(zone).filter((group) =>
    group.every(
      (edge) =>
        edge.kind !== 'zone_boundary' &&
        !listCorners(edge, zone).some(([incoming, outgoing]) => isTipCorner(incoming, outgoing)),
    ),
  );
}
