import { getDirection, getDistance, type Point } from '../../../geometry/point';
import {
  getDistanceBetweenSegments,
  intersectLines,
  offsetSegment,
} from '../../../geometry/segment';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import { isGreaterThan } from '../../../units/tolerance';
import { listChords } from '../zones/chords';
import type { Zone, ZoneEdge } from '../zones/zone';
import type { JoistLine } from './joist';
import { isTapered, listJoistColumns, type JoistColumn } from './joistColumns';

const ALONG_JOISTS: Point = { x: 0, y: 1 };

function createTaperedSideJoist(side: ZoneEdge, zone: Zone): JoistLine {
  const centerline = offsetSegment(side, LUMBER_THICKNESS_MM / 2);
  const [first, last] = [
    { edge: zone.edges[side.previousIndex], corner: centerline.start },
    { edge: zone.edges[side.nextIndex], corner: centerline.end },
  ]
    .map(({ edge, corner }) => ({ edge, point: intersectLines(centerline, edge) ?? corner }))
    .sort((one, other) => one.point.y - other.point.y);
  return {
    start: first.point,
    end: last.point,
    direction: getDirection(first.point, last.point),
    lengthMm: getDistance(first.point, last.point),
    startEdge: first.edge,
    endEdge: last.edge,
    isSideJoist: true,
  };
}

export function clipColumn({ x, kind }: JoistColumn, zone: Zone): JoistLine[] {
  return listChords(zone, x).map(({ startY, endY, startEdge, endEdge }) => ({
    start: { x, y: startY },
    end: { x, y: endY },
    direction: ALONG_JOISTS,
    lengthMm: endY - startY,
    startEdge,
    endEdge,
    isSideJoist: kind === 'side',
  }));
}

/** Step 4. Clips each joist column to the zone. The result is in order of x. */
export function layOutJoists(zone: Zone, spacingMm: number): JoistLine[] {
  const taperedJoists = zone.edges
    .filter((edge) => edge.role === 'side' && isTapered(edge))
    .map((side) => createTaperedSideJoist(side, zone));
  const straightJoists = listJoistColumns(zone, spacingMm).flatMap((column) =>
    clipColumn(column, zone),
  );
  const isClearOfSides = (joist: JoistLine): boolean =>
    joist.startEdge.role !== 'side' &&
    joist.endEdge.role !== 'side' &&
    taperedJoists.every((tapered) =>
      isGreaterThan(getDistanceBetweenSegments(joist, tapered), LUMBER_THICKNESS_MM / 2),
    );
  return [...taperedJoists, ...straightJoists.filter(isClearOfSides)].sort(
    (first, second) => first.start.x + first.end.x - (second.start.x + second.end.x),
  );
}
