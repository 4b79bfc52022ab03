import { sumBy } from '../../collections';
import { clipToConvexRing, CONTACT_TOLERANCE_MM, type Rings } from '../../geometry/halfPlane';
import { createLocalAxes, getBoundsRing, getLocalRing } from '../../geometry/localAxes';
import { getDirection } from '../../geometry/point';
import { getRings, getRingSegments } from '../../geometry/polygon';
import { getSegmentLength, type Segment } from '../../geometry/segment';
import { DROP_REACH_MM, isGuardRequired } from '../../irc/guardLimits';
import type { Section } from '../../project/sectionSchema';
import type { Range } from '../../units/range';
import { isAtLeast } from '../../units/tolerance';

/** What lies beside one stretch of a segment. The range is measured from the segment's start. */
export interface AdjacentSurface extends Range {
  /** The lowest surface within 36 in, above grade. */
  lowestMm: number;
  /** The section that touches the stretch; null when none does. */
  abuttingSection: Section | null;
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
    section,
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
      .map(({ section, rings }) => ({ section, ...measureChord(rings, middleX) }))
      .filter((chord) => chord.lengthMm > CONTACT_TOLERANCE_MM);
    const coveredMm = sumBy(chords, (chord) => chord.lengthMm);
    const isGradeInReach = coveredMm < DROP_REACH_MM - CONTACT_TOLERANCE_MM;
    surfaces.push({
      min,
      max,
      lowestMm: isGradeInReach ? 0 : Math.min(...chords.map((chord) => chord.section.elevationMm)),
      abuttingSection: chords.find((chord) => chord.isAbutting)?.section ?? null,
    });
    min = max;
  }
  return surfaces;
}

/**
 * The fall from `elevationMm`; null where the side is closed by a section up to 30 in higher. A
 * person can fall through under a section that is higher still, so there the drop is to grade.
 */
export function getDropMm(
  { abuttingSection, lowestMm }: AdjacentSurface,
  elevationMm: number,
): number | null {
  if (!abuttingSection || !isAtLeast(abuttingSection.elevationMm, elevationMm))
    return elevationMm - lowestMm;
  return isGuardRequired(abuttingSection.elevationMm - elevationMm) ? elevationMm : null;
}
