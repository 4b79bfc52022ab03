import type { Point } from '../geometry/point';
import type { MeshMaterial } from './materials';
import type { DeckPart } from './mesh';
import { convertPlanPoint, UP, type Vector3 } from './vector3';

/** Two parallel polygons, in either winding, whose corresponding edges are joined by flat faces. */
export interface SolidShape {
  startRingMm: Vector3[];
  endRingMm: Vector3[];
  /** A unit vector. */
  grainDirection: Vector3;
}

export interface SolidDefinition<Layer extends string> {
  layer: Layer;
  material: MeshMaterial;
  shape: SolidShape;
  part?: DeckPart;
}

export function createUprightShape(
  footprint: readonly Point[],
  bottomMm: number,
  topMm: number,
  topFootprint = footprint,
): SolidShape {
  return {
    startRingMm: footprint.map((point) => convertPlanPoint(point, bottomMm)),
    endRingMm: topFootprint.map((point) => convertPlanPoint(point, topMm)),
    grainDirection: UP,
  };
}

/** A multiple of four, so that the polygon has the circle's extents. */
const CIRCLE_SIDE_COUNT = 16;

export function createCylinderShape(
  center: Point,
  diameterMm: number,
  bottomMm: number,
  topMm: number,
): SolidShape {
  const footprint = Array.from({ length: CIRCLE_SIDE_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / CIRCLE_SIDE_COUNT;
    return {
      x: center.x + (Math.cos(angleRad) * diameterMm) / 2,
      y: center.y + (Math.sin(angleRad) * diameterMm) / 2,
    };
  });
  return createUprightShape(footprint, bottomMm, topMm);
}
