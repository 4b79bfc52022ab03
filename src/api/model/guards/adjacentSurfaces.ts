import { sumBy } from '../../collections';
import { clipToConvexRing, CONTACT_TOLERANCE_MM, type Rings } from '../../geometry/halfPlane';
import { createLocalAxes, getBoundsRing, getLocalRing } from '../../geometry/localAxes';
import { getDirection } from '../../geometry/point';
import { getRings, getRingSegments } from '../../geometry/polygon';
import { getSegmentLength, type Segment } from '../../geometry/segment';
import { DROP_REACH_MM } from '../../irc/guardLimits';
import type { Section } from '../../project/sectionSchema';
import type { Range } from '../../units/range';
import { isAtLeast } from '../../units/tolerance';

/** What lies beside one stretch of a segment. The range is measured from the segment's start. */
export interface AdjacentSurface extends Range {
  /** The lowest surface within 36 in, above grade. */
  lowestMm: number;
  /** The elevation of the section that touches the stretch; null when none does. */
  abuttingMm: number | null;
}

/** Where a line at `x` is inside the polygon: its total length, and whether it reaches y = 0. */
function measureChord(rings: Rings, x: number): { lengthMm: number; isAbutting: boolean } {
  let lengthMm = 0;
  let isAbutting = false;
  for (const { start, end } of rings.flatMap(getRingSegments)) {
    if (start.x > x === end.x > x) continue;
    const y = start.y + ((x - start.x) / (end.x - start.x)) * (end.y - start.y);
    lengthMm += start.x > x ? y : -y;
    isAbutting ||= Math.abs(y) <= CONTACT_TOLERANCE_MM;
  }
  return { lengthMm, isAbutting };
}

/**
 * Divides a segment wherever the surfaces beside it change (R312.1.1). They are measured square to
 * it, on the side opposite its normal, which is the outside of an outline's edge.
 */
export function findAdjacentSurfaces(
  segment: Segment,
  sections: readonly Section[],
): AdjacentSurface[] {
  const lengthMm = getSegmentLength(segment);
  const axes = createLocalAxes(segment.start, getDirection(segment.start, segment.end));
  const reach = getBoundsRing({ minX: 0, minY: -DROP_REACH_MM, maxX: lengthMm, maxY: 0 });
  const neighbors = sections.map((section) => ({
    elevationMm: section.elevationMm,
    rings: clipToConvexRing(
      getRings(section).map((ring) => getLocalRing(axes, ring)),
      reach,
    ),
  }));
  const cornerXs = neighbors.flatMap(({ rings }) => rings.flat().map(({ x }) => x));

  const surfaces: AdjacentSurface[] = [];
  let min = 0;
  for (const max of [...cornerXs, lengthMm].sort((first, second) => first - second)) {
    if (max - min <= CONTACT_TOLERANCE_MM) continue;
    const middleX = (min + max) / 2;
    const chords = neighbors
      .map(({ elevationMm, rings }) => ({ elevationMm, ...measureChord(rings, middleX) }))
      .filter((chord) => chord.lengthMm > CONTACT_TOLERANCE_MM);
    const coveredMm = sumBy(chords, (chord) => chord.lengthMm);
    const isGradeInReach = coveredMm < DROP_REACH_MM - CONTACT_TOLERANCE_MM;
    surfaces.push({
      min,
      max,
      lowestMm: isGradeInReach ? 0 : Math.min(...chords.map((chord) => chord.elevationMm)),
      abuttingMm: chords.find((chord) => chord.isAbutting)?.elevationMm ?? null,
    });
    min = max;
  }
  return surfaces;
}

/** The fall from `elevationMm`; null beside a section that is at least as high, where none is open. */
export function getDropMm(surface: AdjacentSurface, elevationMm: number): number | null {
  const isClosed = surface.abuttingMm !== null && isAtLeast(surface.abuttingMm, elevationMm);
  return isClosed ? null : elevationMm - surface.lowestMm;
}
