import { findMinBy, groupBy } from '../collections';
import { ANGLE_TOLERANCE_RAD } from '../geometry/angle';
import { getDotProduct, getNormal, interpolatePoints, type Point } from '../geometry/point';
import { isPointInRegion } from '../geometry/polygon';
import type { FrameZone } from '../model/framing/frame';
import type { DrawingSource } from './drawing';
import { listMarkedEdges } from './siteLayout';

interface JoistMarks {
  sectionId: string;
  /** The corner that the tape is hooked on. */
  cornerMark: string;
  /** To each joist's center, square to the joists, with the marks of the pieces on that line. */
  marks: { offsetMm: number; partMarks: string[] }[];
}

/** Square to the joists, and to the right or else down the page. */
function getTapeDirection({ joistDirection }: FrameZone): Point {
  const { x, y } = getNormal(joistDirection);
  const isForward = Math.abs(x) > ANGLE_TOLERANCE_RAD ? x > 0 : y > 0;
  return isForward ? { x, y } : { x: -x, y: -y };
}

/** One set of cumulative tape marks for each zone of parallel joists. */
export function listJoistMarks({ project, model }: DrawingSource): JoistMarks[] {
  const edges = listMarkedEdges(project.sections);
  const joists = model.members
    .filter(({ type }) => type === 'joist')
    .map(({ mark, startMm, endMm }) => ({ mark, center: interpolatePoints(startMm, endMm, 0.5) }));
  return model.frames.flatMap(({ sectionId, zones }) =>
    zones.map((zone) => {
      const direction = getTapeDirection(zone);
      const getPositionMm = (point: Point): number => getDotProduct(point, direction);
      const zoneCorner =
        findMinBy(zone.outline, (corner) => Math.round(getPositionMm(corner))) ?? zone.outline[0];
      // Of the corners on the zone's first side, the first in the outline is nearest to the house.
      const { start, startMark } =
        findMinBy(
          edges.filter((edge) => edge.sectionId === sectionId),
          (edge) => Math.round(Math.abs(getPositionMm(edge.start) - getPositionMm(zoneCorner))),
        ) ?? edges[0];
      const lines = groupBy(
        joists.filter(({ center }) => isPointInRegion(center, zone)),
        ({ center }) => Math.round(getPositionMm(center)),
      );
      const marks = [...lines.values()].map((pieces) => ({
        offsetMm: getPositionMm(pieces[0].center) - getPositionMm(start),
        partMarks: [...new Set(pieces.map(({ mark }) => mark))],
      }));
      return {
        sectionId,
        cornerMark: startMark,
        marks: marks.sort((first, second) => first.offsetMm - second.offsetMm),
      };
    }),
  );
}
