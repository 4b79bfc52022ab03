import { createLocalAxes, getPlanRing, type LocalAxes } from '../../geometry/localAxes';
import { getMiteredStrip, getTurnAngle } from '../../geometry/miteredStrip';
import { getRingEdges, type OutlineEdge } from '../../geometry/outline';
import type { Point } from '../../geometry/point';
import { getRings } from '../../geometry/polygon';
import type { Section } from '../../project/sectionSchema';

/** The convex plan shape of the border along one open edge, before it is clipped to the outline. */
export interface BorderStrip {
  /** x runs along the edge and y into the deck. */
  axes: LocalAxes;
  ring: Point[];
  /** `ring` with the gap beside it, slightly oversized so that removing it leaves no sliver. */
  cutoutRing: Point[];
}

const CUTOUT_OVERSIZE_MM = 0.005;
/** At a gentler bend than this, a border ends square instead of running on to the house wall. */
const MIN_WALL_TURN_ANGLE = Math.PI / 6;

/** Beside a house edge, this is the turn whose miter would lie along the wall. */
function getMiterTurnAngle(first: OutlineEdge, second: OutlineEdge): number {
  const turnAngle = getTurnAngle(first.direction, second.direction);
  if (!first.isHouseEdge && !second.isHouseEdge) return turnAngle;
  return turnAngle > MIN_WALL_TURN_ANGLE ? 2 * turnAngle - Math.PI : 0;
}

/** Empty without a picture-frame border. House edges get none. */
export function getBorderStrips(section: Section): BorderStrip[] {
  const { hasBorder, boardWidthMm, gapMm } = section.decking;
  if (!hasBorder) return [];
  return getRings(section).flatMap((ring) =>
    getRingEdges(ring).flatMap((edge, index, edges) => {
      if (edge.isHouseEdge) return [];
      const axes = createLocalAxes(edge.start, edge.direction);
      const getRing = (widthMm: number, oversizeMm: number): Point[] => {
        const [strip] = getMiteredStrip(
          { minX: -oversizeMm, minY: -oversizeMm, maxX: edge.lengthMm + oversizeMm, maxY: widthMm },
          getMiterTurnAngle(edges[(index + edges.length - 1) % edges.length], edge),
          getMiterTurnAngle(edge, edges[(index + 1) % edges.length]),
        );
        return getPlanRing(axes, strip);
      };
      const cutoutRing = getRing(boardWidthMm + gapMm, CUTOUT_OVERSIZE_MM);
      return [{ axes, ring: getRing(boardWidthMm, 0), cutoutRing }];
    }),
  );
}
