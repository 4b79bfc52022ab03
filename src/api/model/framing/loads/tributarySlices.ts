import { findMinBy, groupBy } from '../../../collections';
import { getDistanceToSegment } from '../../../geometry/segment';
import { isSameLength } from '../../../units/tolerance';
import type { ZoneLayout } from '../beams/layOutBeams';
import type { SupportedJoist } from '../joists/bearings';
import { listChords } from '../zones/chords';

/** A trapezoid of the zone between two x positions; its y range is measured at its middle. */
export interface TributarySlice {
  startX: number;
  endX: number;
  startY: number;
  endY: number;
}

/** Cuts the zone at every vertex and halfway between joists, so the slices' areas sum exactly. */
function listSlices({ zone, supportedJoists }: ZoneLayout): TributarySlice[] {
  const joistXs = supportedJoists.map(({ joist }) => (joist.start.x + joist.end.x) / 2);
  const halfwayXs = joistXs.slice(1).map((x, index) => (joistXs[index] + x) / 2);
  const cutXs = [...zone.edges.map((edge) => edge.start.x), ...halfwayXs].sort(
    (first, second) => first - second,
  );
  return cutXs.slice(1).flatMap((endX, index) => {
    const startX = cutXs[index];
    if (isSameLength(startX, endX)) return [];
    return listChords(zone, (startX + endX) / 2).map(({ startY, endY }) => ({
      startX,
      endX,
      startY,
      endY,
    }));
  });
}

/** Gives each slice of the zone to its nearest joist. The key is undefined when the zone has no joist. */
export function groupSlicesByJoist(
  layout: ZoneLayout,
): Map<SupportedJoist | undefined, TributarySlice[]> {
  return groupBy(listSlices(layout), ({ startX, endX, startY, endY }) => {
    const center = { x: (startX + endX) / 2, y: (startY + endY) / 2 };
    return findMinBy(layout.supportedJoists, ({ joist }) => getDistanceToSegment(center, joist));
  });
}
