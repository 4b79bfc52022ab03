import type { Drawing } from '../drawing/drawing';
import { movePoint, type Point } from '../geometry/point';

const OCTAGON_DIRECTIONS = Array.from({ length: 8 }, (_value, index) => ({
  x: Math.cos((index * Math.PI) / 4),
  y: Math.sin((index * Math.PI) / 4),
}));

/** Keeps the drawing's text off the round handles at `centers`. */
export function protectHandles(
  drawing: Drawing,
  centers: readonly Point[],
  radiusMm: number,
): Drawing {
  const octagons = centers.map((center) =>
    OCTAGON_DIRECTIONS.map((direction) => movePoint(center, direction, radiusMm)),
  );
  return { ...drawing, protectedShapes: [...(drawing.protectedShapes ?? []), ...octagons] };
}
