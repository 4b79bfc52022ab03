import { CONTACT_TOLERANCE_MM } from '../../geometry/halfPlane';
import type { OutlineEdge } from '../../geometry/outline';
import { GUARD_SPHERE_MM, isGuardRequired } from '../../irc/guardLimits';
import { ACTUAL_SIZES, BOARD_THICKNESS_MM } from '../../lumber/sizes';
import type { Section } from '../../project/sectionSchema';
import type { Range } from '../../units/range';
import { findAdjacentSurfaces, getDropMm } from './adjacentSurfaces';
import { getGuardMode } from './guardDimensions';

/** The clear width of a stair, measured from the start of its edge. */
export interface GuardOpening extends Range {
  edgeId: string;
}

export interface GuardedEdge {
  edge: OutlineEdge;
  /** The greatest drop anywhere along the edge. */
  dropMm: number;
  /** The stretches that get a guard, in order from the edge's start. */
  spans: Range[];
  /** True when the guard is switched off where the code requires one. */
  isGuardMissing: boolean;
  /** The tallest unguarded opening between the boards and the rim of a higher section; 0 if none. */
  gapUnderSectionMm: number;
}

function subtractRanges(range: Range, removedRanges: readonly Range[]): Range[] {
  return removedRanges.reduce(
    (parts, removed) =>
      parts
        .flatMap(({ min, max }) => [
          { min, max: Math.min(max, removed.min) },
          { min: Math.max(min, removed.max), max },
        ])
        .filter(({ min, max }) => max - min > CONTACT_TOLERANCE_MM),
    [range],
  );
}

function getRimBottomMm({ elevationMm, decking, structure }: Section): number {
  return (
    elevationMm -
    BOARD_THICKNESS_MM[decking.boardThickness] -
    ACTUAL_SIZES[structure.joistSize].depthMm
  );
}

export function planGuardedEdge(
  section: Section,
  edge: OutlineEdge,
  otherSections: readonly Section[],
  openings: readonly GuardOpening[],
): GuardedEdge {
  if (edge.isHouseEdge)
    return { edge, dropMm: 0, spans: [], isGuardMissing: false, gapUnderSectionMm: 0 };

  const unguardedRanges: Range[] = openings.filter(({ edgeId }) => edgeId === edge.id);
  const requiredRanges: Range[] = [];
  let maxDropMm = 0;
  const surfaces = findAdjacentSurfaces(edge, otherSections);
  for (const surface of surfaces) {
    const dropMm = getDropMm(surface, section.elevationMm);
    if (dropMm === null) {
      unguardedRanges.push(surface);
    } else if (isGuardRequired(dropMm)) {
      // An end post may stand up to one sphere short of its span's end, to clear a joist.
      requiredRanges.push({
        min: surface.min - GUARD_SPHERE_MM,
        max: surface.max + GUARD_SPHERE_MM,
      });
    }
    maxDropMm = Math.max(maxDropMm, dropMm ?? 0);
  }

  const mode = getGuardMode(section, edge.id);
  const wholeEdge = { min: 0, max: edge.lengthMm };
  if (mode !== 'on') unguardedRanges.push(...subtractRanges(wholeEdge, requiredRanges));
  const plannedSpans = subtractRanges(wholeEdge, unguardedRanges);
  const spans = mode === 'off' ? [] : plannedSpans;
  const gapsMm = surfaces.flatMap((surface) =>
    surface.abuttingSection && subtractRanges(surface, spans).length > 0
      ? getRimBottomMm(surface.abuttingSection) - section.elevationMm
      : [],
  );
  return {
    edge,
    dropMm: maxDropMm,
    spans,
    isGuardMissing: spans.length < plannedSpans.length,
    gapUnderSectionMm: Math.max(0, ...gapsMm),
  };
}
