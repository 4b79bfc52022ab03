// These run on the UI thread. A worklet is not hoisted and can call only other worklets.
import { createViewport, getDrawingPoint, type Viewport } from '../drawing/viewport';
import type { Point } from '../geometry/point';

/** In points per millimeter: from about 200 m across a phone down to about half a meter. */
const MIN_SCALE = 0.002;
const MAX_SCALE = 0.8;
/**
 * View transforms are relative to this scale. Android discards a transform whose determinant is
 * below 1e-5, which `MIN_SCALE` squared is.
 */
export const REFERENCE_SCALE = Math.sqrt(MIN_SCALE * MAX_SCALE);

function getCentroid(touches: readonly Point[]): Point {
  'worklet';
  const centroid = { x: 0, y: 0 };
  for (const { x, y } of touches) {
    centroid.x += x / touches.length;
    centroid.y += y / touches.length;
  }
  return centroid;
}

function getSpread(touches: readonly Point[]): number {
  'worklet';
  const centroid = getCentroid(touches);
  let spread = 0;
  for (const { x, y } of touches) spread += Math.hypot(x - centroid.x, y - centroid.y);
  return spread;
}

/** Pans and zooms so that the drawing stays under the fingers. */
export function zoomViewport(
  viewport: Viewport,
  previousTouches: readonly Point[],
  touches: readonly Point[],
): Viewport {
  'worklet';
  const previousSpread = getSpread(previousTouches);
  const zoomFactor = previousSpread > 0 ? getSpread(touches) / previousSpread : 1;
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * zoomFactor));
  const focus = getDrawingPoint(viewport, getCentroid(previousTouches));
  return createViewport(focus, getCentroid(touches), scale);
}
