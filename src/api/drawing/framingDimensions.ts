import { findMinBy, groupBy } from '../collections';
import { getDirection, getDotProduct, getNormal, movePoint, type Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import type { BeamLine, FrameLayout, FrameZone } from '../model/framing/frame';
import type { UnitSystem } from '../units/conversion';
import { createDimensionChain, getDimensionLengthMm } from './dimensions';
import { MAX_DETAIL_FONT_SIZE_MM, type Dimension } from './drawing';

/** A beam at most this far inside the deck is dimensioned outside it. */
const MAX_EDGE_BEAM_SETBACK_MM = 1000;
/** A shorter overhang ends on its own post. */
const MIN_OVERHANG_MM = 100;
/** Any larger, and a typical span is too short for its own text. */
const MAX_CHAIN_FONT_SIZE_MM = 800;

interface Side {
  normal: Point;
  /** From the line to the farthest corner on this side. */
  depthMm: number;
}

/** The side of `line` on which the outline ends sooner. */
function findNearerSide({ start, end }: Segment, outline: readonly Point[]): Side {
  const [first, second] = [getDirection(start, end), getDirection(end, start)]
    .map(getNormal)
    .map((normal) => ({
      normal,
      depthMm:
        Math.max(...outline.map((corner) => getDotProduct(corner, normal))) -
        getDotProduct(start, normal),
    }));
  return first.depthMm < second.depthMm ? first : second;
}

/** The spans and cantilevers of the zone's governing joist, drawn beside the zone. */
function createJoistDimensions(
  { governingJoistBays: bays, outline }: FrameZone,
  units: UnitSystem,
): Dimension[] {
  if (bays.length === 0) return [];
  const { normal, depthMm } = findNearerSide(bays[0], outline);
  const points = [bays[0].start, ...bays.map(({ end }) => end)];
  return createDimensionChain(
    points.map((point) => movePoint(point, normal, depthMm)),
    normal,
    units,
  );
}

function listBeamPoints({ start, postCenters, end }: BeamLine): Point[] {
  return [start, ...postCenters, end];
}

/** Equal for parallel beams whose ends and posts line up. */
function getPostLayoutKey(beam: BeamLine): string {
  const direction = getDirection(beam.start, beam.end);
  const positionsMm = listBeamPoints(beam).map((point) => getDotProduct(point, direction));
  return [beam.end.x - beam.start.x, beam.end.y - beam.start.y, ...positionsMm]
    .map(Math.round)
    .join();
}

/** The post spacing and overhangs, once for each set of beams that share them. */
function createBeamDimensions(
  beamLines: readonly BeamLine[],
  corners: readonly Point[],
  units: UnitSystem,
): Dimension[] {
  return [...groupBy(beamLines, getPostLayoutKey).values()].flatMap((beams) => {
    const beam = findMinBy(beams, (line) => findNearerSide(line, corners).depthMm) ?? beams[0];
    const { normal, depthMm } = findNearerSide(beam, corners);
    const placement =
      depthMm <= MAX_EDGE_BEAM_SETBACK_MM
        ? { clearanceMm: depthMm }
        : { maxFontSizeMm: MAX_DETAIL_FONT_SIZE_MM };
    return createDimensionChain(listBeamPoints(beam), normal, units).map((dimension) => ({
      ...dimension,
      ...placement,
    }));
  });
}

export function createFrameDimensions(
  frames: readonly FrameLayout[],
  units: UnitSystem,
): Dimension[] {
  const zones = frames.flatMap((frame) => frame.zones);
  const corners = zones.flatMap(({ outline }) => outline);
  return [
    ...zones.flatMap((zone) => createJoistDimensions(zone, units)),
    ...frames.flatMap(({ beamLines }) => createBeamDimensions(beamLines, corners, units)),
  ]
    .filter((dimension) => getDimensionLengthMm(dimension) >= MIN_OVERHANG_MM)
    .map((dimension) => ({ maxFontSizeMm: MAX_CHAIN_FONT_SIZE_MM, ...dimension }));
}
