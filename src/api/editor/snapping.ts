import { findMinBy } from '../collections';
import { getDistance, interpolatePoints, movePoint, type Point } from '../geometry/point';
import {
  getDistanceToSegment,
  getProjectionFraction,
  intersectLines,
  type Segment,
} from '../geometry/segment';
import type { UnitSystem } from '../units/conversion';
import { getIncrementMm, roundToIncrement } from './increments';

export const SNAP_DISTANCE_PT = 12;
/** Less than the snap distance, so that a guide does not hide the increment beside it. */
const GUIDE_DISTANCE_PT = 7;

const SQUARE_DIRECTIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];
const GUIDE_DIRECTIONS: readonly Point[] = [
  ...SQUARE_DIRECTIONS,
  { x: Math.SQRT1_2, y: Math.SQRT1_2 },
  { x: Math.SQRT1_2, y: -Math.SQRT1_2 },
];
/** Any length gives the same line; a long one keeps rounding error out of its direction. */
const GUIDE_LENGTH_MM = 10_000;

export interface SnapTargets {
  points: readonly Point[];
  edges: readonly Segment[];
  /** The vertices that the point will join. Guides leave them at 0°, 45° and 90°. */
  neighbors: readonly Point[];
  /** Other vertices to line up with, at 0° and 90°. */
  alignmentPoints: readonly Point[];
}

export interface Snap {
  point: Point;
  kind: 'point' | 'edge' | 'guide' | 'increment';
  /** From each vertex that the point lines up with, to the point. */
  guides: Segment[];
}

/** The lines through `origins` that pass near `point`, nearest first. */
function listNearGuides(
  point: Point,
  origins: readonly Point[],
  directions: readonly Point[],
  maxDistanceMm: number,
): Segment[] {
  const guides: (Segment & { distanceMm: number })[] = [];
  for (const start of origins) {
    for (const direction of directions) {
      const distanceMm = Math.abs(
        (point.x - start.x) * direction.y - (point.y - start.y) * direction.x,
      );
      if (distanceMm <= maxDistanceMm)
        guides.push({ start, end: movePoint(start, direction, GUIDE_LENGTH_MM), distanceMm });
    }
  }
  return guides.sort((first, second) => first.distanceMm - second.distanceMm);
}

function projectOntoLine(point: Point, line: Segment): Point {
  return interpolatePoints(line.start, line.end, getProjectionFraction(point, line));
}

/** Prefers a point, then an edge, then a guide. What they leave free is a whole number of increments. */
export function snapPoint(
  point: Point,
  targets: SnapTargets,
  scale: number,
  units: UnitSystem,
): Snap {
  const snapDistanceMm = SNAP_DISTANCE_PT / scale;
  const nearestPoint = findMinBy(targets.points, (target) => getDistance(point, target));
  if (nearestPoint && getDistance(point, nearestPoint) <= snapDistanceMm)
    return { point: { x: nearestPoint.x, y: nearestPoint.y }, kind: 'point', guides: [] };

  const incrementMm = getIncrementMm(scale, units);
  const [origin = { x: 0, y: 0 }] = targets.neighbors;
  const roundPoint = ({ x, y }: Point): Point => ({
    x: origin.x + roundToIncrement(x - origin.x, incrementMm),
    y: origin.y + roundToIncrement(y - origin.y, incrementMm),
  });
  const edges = targets.edges.filter((edge) => getDistanceToSegment(point, edge) <= snapDistanceMm);
  const [line, ...otherLines] = [
    ...edges,
    ...listNearGuides(point, targets.neighbors, GUIDE_DIRECTIONS, GUIDE_DISTANCE_PT / scale),
    ...listNearGuides(point, targets.alignmentPoints, SQUARE_DIRECTIONS, GUIDE_DISTANCE_PT / scale),
  ];
  if (!line) return { point: roundPoint(point), kind: 'increment', guides: [] };

  const createSnap = (end: Point, lines: readonly Segment[]): Snap => ({
    point: end,
    kind: edges.includes(line) ? 'edge' : 'guide',
    guides: lines.filter((guide) => !edges.includes(guide)).map(({ start }) => ({ start, end })),
  });
  const linePoint = projectOntoLine(point, line);
  for (const otherLine of otherLines) {
    const crossing = intersectLines(line, otherLine);
    if (crossing && getDistance(linePoint, crossing) <= snapDistanceMm)
      return createSnap(crossing, [line, otherLine]);
  }
  return createSnap(projectOntoLine(roundPoint(linePoint), line), [line]);
}

/** Whether `snap` has caught a point, an edge or a guide that `previous` had not. */
export function isNewSnap(snap: Snap, previous: Snap | undefined): boolean {
  if (snap.kind === 'increment') return false;
  return snap.kind !== previous?.kind || snap.guides.length > previous.guides.length;
}
