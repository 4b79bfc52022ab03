import { getDistance, type Point } from '../../../geometry/point';
import { getBounds } from '../../../geometry/polygon';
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
  const clusters: { ends: Point[]; beams: PlanBeam[] }[] = [];
  for (const beam of beams) {
    const neighbors = beams.filter(
      (other) => other !== beam && areSegmentBoundsNear(beam, other, reachMm),
    );
    for (const end of [beam.start, beam.end]) {
      const touchedBeams = neighbors.filter((other) => getDistanceToSegment(end, other) <= reachMm);
      if (touchedBeams.length === 0) continue;
      let cluster = clusters.find(({ ends }) => getDistance(ends[0], end) <= 2 * reachMm);
      if (!cluster) {
        cluster = { ends: [], beams: [] };
        clusters.push(cluster);
      }
      cluster.ends.push(end);
      cluster.beams.push(beam, ...touchedBeams);
    }
  }
  return clusters.map((cluster) => {
    const { minX, minY, maxX, maxY } = getBounds(cluster.ends);
    return {
      center: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
      beams: new Set(cluster.beams),
    };
  });
}
