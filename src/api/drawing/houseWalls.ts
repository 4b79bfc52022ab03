import { findMaxBy } from '../collections';
import { subtractRings } from '../geometry/clipping';
import type { Rings } from '../geometry/halfPlane';
import { getRingEdges, type OutlineEdge } from '../geometry/outline';
import { getCrossProduct, getDirection, movePoint, type Point } from '../geometry/point';
import { getMidpoint, getSegmentLength, offsetSegment, type Segment } from '../geometry/segment';
import type { Translator } from '../i18n/translator';
import type { Section } from '../project/sectionSchema';
import { isGreaterThan } from '../units/tolerance';
import { createLayer, type DrawingLayer, type Label } from './drawing';

const WALL_THICKNESS_MM = 300;

/**
 * The face of each house wall, with the deck on the side of its normal. A wall continues
 * `extensionMm` past a corner where the deck turns away from it.
 */
export function getWallLines(
  sections: readonly Section[],
  extensionMm = WALL_THICKNESS_MM,
): Segment[] {
  function getExtensionMm(first: OutlineEdge, second: OutlineEdge): number {
    if (!isGreaterThan(getCrossProduct(first.direction, second.direction), 0)) return 0;
    return first.isHouseEdge && second.isHouseEdge ? WALL_THICKNESS_MM : extensionMm;
  }
  return sections.flatMap(({ outline }) =>
    getRingEdges(outline).flatMap((edge, index, edges) => {
      if (!edge.isHouseEdge) return [];
      const previous = edges[(index + edges.length - 1) % edges.length];
      const next = edges[(index + 1) % edges.length];
      return {
        start: movePoint(edge.start, edge.direction, -getExtensionMm(previous, edge)),
        end: movePoint(edge.end, edge.direction, getExtensionMm(edge, next)),
      };
    }),
  );
}

export function getWallFootprint(wallLine: Segment): Point[] {
  const back = offsetSegment(wallLine, -WALL_THICKNESS_MM);
  return [back.start, back.end, wallLine.end, wallLine.start];
}

/** The walls merged into one shape that stays off the deck. */
export function createHouseLayer(walls: Rings, sections: readonly Section[]): DrawingLayer {
  const outlines = sections.map(({ outline }) => outline);
  return createLayer('house', { polygons: subtractRings(walls, outlines) });
}

/** Names the longest wall; empty for a deck that is away from the house. */
export function createHouseLabels(wallLines: readonly Segment[], t: Translator): Label[] {
  const wallLine = findMaxBy(wallLines, getSegmentLength);
  if (!wallLine) return [];
  const anchor = getMidpoint(offsetSegment(wallLine, -WALL_THICKNESS_MM / 2));
  const direction = getDirection(wallLine.start, wallLine.end);
  return [{ text: t('drawing.house'), anchor, direction }];
}
