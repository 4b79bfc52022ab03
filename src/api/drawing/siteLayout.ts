// What a crew measures from to set out the deck on the ground.
import { findMaxBy, findMinBy, groupBy } from '../collections';
import { createLocalAxes, getLocalPoint } from '../geometry/localAxes';
import { getDirection, getDistance, type Point } from '../geometry/point';
import { getDistanceToSegment, getMidpoint, type Segment } from '../geometry/segment';
import type { DeckModel } from '../model/deckModel';
import type { Footing } from '../model/footing';
import type { Section } from '../project/sectionSchema';
import { isAtLeast } from '../units/tolerance';
import type { DrawingSource } from './drawing';
import { getFootingMark } from './framingLabels';
import { findNearestEdge, listSectionEdges, type SectionEdge } from './sectionEdges';

/** A ledger, or an edge of a freestanding frame. The deck is on the side of its normal. */
export interface Baseline extends Segment {
  startMark: string;
  endMark: string;
  isLedger: boolean;
}

export interface MarkedFooting extends Footing {
  mark: string;
}

interface MarkedCorner {
  mark: string;
  point: Point;
  /** Unit vector away from a square outside corner. */
  outward: Point;
}

/** An edge with the marks of its two corners. */
export interface MarkedEdge extends SectionEdge {
  startMark: string;
  endMark: string;
}

interface BaselineOffsets {
  baseline: Baseline;
  /** Parallel to the baseline, from its start toward its end. */
  alongMm: number;
  /** Square to the baseline. */
  outMm: number;
  fromStartMm: number;
  fromEndMm: number;
}

/** The deck's footings, F1 and on, and then the stairs', SF1 and on. */
export function listMarkedFootings({ footings, stairs }: DeckModel): MarkedFooting[] {
  return [
    ...footings.map((footing, index) => ({ ...footing, mark: getFootingMark(index) })),
    ...stairs
      .flatMap((stair) => stair.footings)
      .map((footing, index) => ({ ...footing, mark: `S${getFootingMark(index)}` })),
  ];
}

/** Corners are C1 and on. A corner that two levels share has one mark. */
export function listMarkedEdges(sections: readonly Section[]): MarkedEdge[] {
  const marksByPosition = new Map<string, string>();
  function getCornerMark(corner: Point): string {
    const mark = marksByPosition.get(getPositionKey(corner)) ?? `C${marksByPosition.size + 1}`;
    marksByPosition.set(getPositionKey(corner), mark);
    return mark;
  }
  return listSectionEdges(sections).map((edge) => ({
    ...edge,
    startMark: getCornerMark(edge.start),
    endMark: getCornerMark(edge.end),
  }));
}

export function listMarkedCorners(sections: readonly Section[]): MarkedCorner[] {
  return [...groupBy(listMarkedEdges(sections), ({ startMark }) => startMark)].map(
    ([mark, [edge]]) => ({
      mark,
      point: edge.start,
      outward: getDirection(edge.direction, edge.outwardNormal),
    }),
  );
}

/** Equal for points that round to the same millimeter. */
export function getPositionKey({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

/** Every edge that has a ledger. With none, the longest house edge, or else the longest edge. */
export function listBaselines({ project, model }: DrawingSource): Baseline[] {
  const edges = listSectionEdges(project.sections.map((section) => ({ ...section, holes: [] })));
  const ledgerMidpoints = model.frames
    .flatMap(({ ledger }) => ledger?.lines ?? [])
    .map(getMidpoint);
  const houseEdges = edges.filter(({ isHouseEdge }) => isHouseEdge);
  const ledgerEdges = houseEdges.filter((edge) =>
    ledgerMidpoints.some((point) => findNearestEdge(houseEdges, point) === edge),
  );
  const isLedger = ledgerEdges.length > 0;
  const longestEdge =
    findMaxBy(houseEdges.length > 0 ? houseEdges : edges, ({ lengthMm }) => Math.round(lengthMm)) ??
    edges[0];
  return (isLedger ? ledgerEdges : [longestEdge]).map(({ start, end }, index, { length }) => {
    const prefix = length > 1 ? index + 1 : '';
    return { start, end, startMark: `${prefix}A`, endMark: `${prefix}B`, isLedger };
  });
}

/** Uses the nearest baseline that `point` is in front of, so that no tape runs through the house. */
export function measureOffsets(point: Point, baselines: readonly Baseline[]): BaselineOffsets {
  const candidates = baselines.map((baseline) => {
    const { start, end } = baseline;
    const { x, y } = getLocalPoint(createLocalAxes(start, getDirection(start, end)), point);
    return {
      baseline,
      alongMm: x,
      outMm: y,
      fromStartMm: getDistance(start, point),
      fromEndMm: getDistance(end, point),
    };
  });
  const visible = candidates.filter(({ outMm }) => isAtLeast(outMm, 0));
  return (
    findMinBy(visible, ({ baseline }) => getDistanceToSegment(point, baseline)) ?? candidates[0]
  );
}

/** The corner that is farthest from the start of its baseline. That distance squares the frame. */
export function findFrameDiagonal(source: DrawingSource): BaselineOffsets & MarkedCorner {
  const baselines = listBaselines(source);
  const corners = listMarkedCorners(source.project.sections).map((corner) => ({
    ...corner,
    ...measureOffsets(corner.point, baselines),
  }));
  return findMaxBy(corners, ({ fromStartMm }) => fromStartMm) ?? corners[0];
}
