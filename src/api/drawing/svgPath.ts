// SVG path data in the drawing's own millimeters.
import type { Rings } from '../geometry/halfPlane';
import type { Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import type { Circle, DrawingLayer } from './drawing';

const STEPS_PER_MM = 10;

function roundLength(lengthMm: number): number {
  return Math.round(lengthMm * STEPS_PER_MM) / STEPS_PER_MM;
}

function formatPoint({ x, y }: Point): string {
  return `${roundLength(x)} ${roundLength(y)}`;
}

export function getPolygonsPath(polygons: Rings): string {
  return polygons.map((ring) => `M${ring.map(formatPoint).join('L')}Z`).join('');
}

export function getSegmentsPath(segments: readonly Segment[]): string {
  return segments.map(({ start, end }) => `M${formatPoint(start)}L${formatPoint(end)}`).join('');
}

export function getCirclesPath(circles: readonly Circle[]): string {
  return circles
    .map(({ center, radiusMm }) => {
      const radius = roundLength(radiusMm);
      const arc = `a${radius} ${radius} 0 1 1`;
      const start = formatPoint({ x: center.x - radius, y: center.y });
      return `M${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
    })
    .join('');
}

/** All of a layer's shapes as one path, which draws far faster than an element for each. */
export function getLayerPath({ polygons, lines, circles }: DrawingLayer): string {
  return getPolygonsPath(polygons) + getSegmentsPath(lines) + getCirclesPath(circles);
}
