import { overlapsConvexRing } from '../../geometry/halfPlane';
import { createLocalAxes, getPlanRectangle } from '../../geometry/localAxes';
import { getRingEdges, type OutlineEdge } from '../../geometry/outline';
import { getCrossProduct, type Point } from '../../geometry/point';
import { getRings } from '../../geometry/polygon';
import type { Section } from '../../project/sectionSchema';
import { MM_PER_FOOT } from '../../units/conversion';

/** How far the house is taken to reach behind its wall, and past each end of the deck. */
const HOUSE_EXTENT_MM = 20 * MM_PER_FOOT;
const MIN_CORNER_SINE = 0.01;

function isOutsideCorner(first: OutlineEdge, second: OutlineEdge): boolean {
  return getCrossProduct(first.direction, second.direction) > MIN_CORNER_SINE;
}

/**
 * Rectangles that stand for the house. A wall continues past a corner where the deck turns away from
 * it, unless some part of the deck is in the way.
 */
export function getHouseFootprints(sections: readonly Section[]): Point[][] {
  const isClearOfDeck = (footprint: Point[]): boolean =>
    !sections.some((section) => overlapsConvexRing(getRings(section), footprint));
  return sections.flatMap((section) =>
    getRingEdges(section.outline).flatMap((edge, index, edges) => {
      if (!edge.isHouseEdge) return [];
      const axes = createLocalAxes(edge.start, edge.direction);
      const getFootprint = (minX: number, maxX: number): Point[] =>
        getPlanRectangle(axes, { minX, minY: -HOUSE_EXTENT_MM, maxX, maxY: 0 });
      const extensions: Point[][] = [];
      if (isOutsideCorner(edges[(index + edges.length - 1) % edges.length], edge))
        extensions.push(getFootprint(-HOUSE_EXTENT_MM, 0));
      if (isOutsideCorner(edge, edges[(index + 1) % edges.length]))
        extensions.push(getFootprint(edge.lengthMm, edge.lengthMm + HOUSE_EXTENT_MM));
      return [getFootprint(0, edge.lengthMm), ...extensions.filter(isClearOfDeck)];
    }),
  );
}
