import { findMaxBy } from '../../collections';
import { movePoint } from '../../geometry/point';
import type { Segment } from '../../geometry/segment';
import type { CutJoist } from './details/joistPieces';
import { cutAlong, type Line } from './details/piece';
import type { FrameZone } from './frame';
import { getCantilevers, getLongestSpanMm } from './joists/bearings';
import { convertSegmentToPlan, type Zone } from './zones/zone';

function createPlanSegment(
  { start, direction }: Line,
  fromMm: number,
  toMm: number,
  zone: Zone,
): Segment {
  return convertSegmentToPlan(
    { start: movePoint(start, direction, fromMm), end: movePoint(start, direction, toMm) },
    zone,
  );
}

function listJoistLines({ joist, pieces }: CutJoist, zone: Zone): Segment[] {
  const isLapped = pieces.some(({ axis }) => axis !== joist);
  if (!isLapped) return pieces.length === 0 ? [] : [convertSegmentToPlan(joist, zone)];
  return pieces.map(({ axis, bearings }, index) => {
    const fromMm =
      index === 0 ? cutAlong(axis, joist.startEdge).distanceMm : bearings[0].distanceMm;
    const toMm =
      index === pieces.length - 1
        ? cutAlong(axis, joist.endEdge).distanceMm
        : bearings[bearings.length - 1].distanceMm;
    return createPlanSegment(axis, fromMm, toMm, zone);
  });
}

function listBays(cutJoist: CutJoist, zone: Zone): Segment[] {
  const { joist, bearings } = cutJoist;
  const [startCantilever, endCantilever] = getCantilevers(cutJoist);
  const marksMm = [
    ...(startCantilever.lengthMm > 0 ? [0] : []),
    ...bearings.map(({ distanceMm }) => distanceMm),
    ...(endCantilever.lengthMm > 0 ? [joist.lengthMm] : []),
  ];
  return marksMm
    .slice(1)
    .map((toMm, index) => createPlanSegment(joist, marksMm[index], toMm, zone));
}

/** A zone and its joists in plan coordinates, for the decking and the drawings. */
export function describeZone(zone: Zone, joists: readonly CutJoist[]): FrameZone {
  const governingJoist = findMaxBy(joists, getLongestSpanMm);
  return {
    ...zone.planRegion,
    joistDirection: zone.axes.yAxis,
    joistLines: joists.flatMap((joist) => listJoistLines(joist, zone)),
    governingJoistBays: governingJoist ? listBays(governingJoist, zone) : [],
  };
}
