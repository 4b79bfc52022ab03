import { getDistance, type Point } from '../../../geometry/point';
import { areSegmentBoundsNear, getDistanceToSegment } from '../../../geometry/segment';
import type { FrameSettings } from '../frameSettings';
import type { PlanBeam } from './planBeams';

/** A point where beams meet on one post. */
export interface Junction {
  center: Point;
  beams: Set<PlanBeam>;
}

/** Keeps the two ends of a very short beam on separate posts. */
const MAX_REACH_SHARE_OF_BEAM = 1 / 5;

export function findJunctions(beams: readonly PlanBeam[], settings: FrameSettings): Junction[] {
  const shortestBeamMm = Math.min(...beams.map(({ lengthMm }) => lengthMm));
  const reachMm = Math.min(settings.postWidthMm / 2, shortestBeamMm * MAX_REACH_SHARE_OF_BEAM);
  const junctions: Junction[] = [];
  for (const beam of beams) {
    const neighbors = beams.filter(
      (other) => other !== beam && areSegmentBoundsNear(beam, other, reachMm),
    );
    for (const end of [beam.start, beam.end]) {
      const touchedBeams = neighbors.filter((other) => getDistanceToSegment(end, other) <= reachMm);
      if (touchedBeams.length === 0) continue;
      const junction = junctions.find(({ center }) => getDistance(center, end) <= 2 * reachMm);
      if (junction) for (const member of [beam, ...touchedBeams]) junction.beams.add(member);
      else junctions.push({ center: end, beams: new Set([beam, ...touchedBeams]) });
    }
  }
  return junctions;
}
