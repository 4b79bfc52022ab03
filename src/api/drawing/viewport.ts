import type { Point } from '../geometry/point';
import type { Bounds } from '../geometry/polygon';

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** Maps the model to the screen. `x` and `y` are the screen position of the model's origin. */
export interface Viewport extends Point {
  /** Points per millimeter. */
  scale: number;
}

export function getScreenPoint({ x, y, scale }: Viewport, modelPoint: Point): Point {
  return { x: x + modelPoint.x * scale, y: y + modelPoint.y * scale };
}

export function getDrawingPoint({ x, y, scale }: Viewport, screenPoint: Point): Point {
  'worklet';
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale };
}

/** The viewport that shows `modelPoint` at `screenPoint`. */
export function createViewport(modelPoint: Point, screenPoint: Point, scale: number): Viewport {
  'worklet';
  return {
    x: screenPoint.x - modelPoint.x * scale,
    y: screenPoint.y - modelPoint.y * scale,
    scale,
  };
}

export function getFitScale({ minX, minY, maxX, maxY }: Bounds, { width, height }: Size): number {
  return Math.min(width / (maxX - minX), height / (maxY - minY));
}

export function centerBounds(
  { minX, minY, maxX, maxY }: Bounds,
  size: Size,
  scale: number,
): Viewport {
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  return createViewport(center, { x: size.width / 2, y: size.height / 2 }, scale);
}

/** Shows the drawing as if it were moved by `shift`, in millimeters. */
export function shiftViewport(viewport: Viewport, shift: Point): Viewport {
  return { ...getScreenPoint(viewport, shift), scale: viewport.scale };
}
