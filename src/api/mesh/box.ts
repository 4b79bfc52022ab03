import { dotVectors, interpolateVectors, subtractVectors, type Vector3 } from './vector3';

/** An axis-aligned box in mesh space. */
export interface Box {
  min: Vector3;
  max: Vector3;
}

export function getBoundingBox(points: readonly Vector3[]): Box {
  const min = { x: Infinity, y: Infinity, z: Infinity };
  const max = { x: -Infinity, y: -Infinity, z: -Infinity };
  for (const { x, y, z } of points) {
    if (x < min.x) min.x = x;
    if (y < min.y) min.y = y;
    if (z < min.z) min.z = z;
    if (x > max.x) max.x = x;
    if (y > max.y) max.y = y;
    if (z > max.z) max.z = z;
  }
  return { min, max };
}

export function mergeBoxes(boxes: readonly Box[]): Box {
  return getBoundingBox(boxes.flatMap(({ min, max }) => [min, max]));
}

export function getBoxCenter({ min, max }: Box): Vector3 {
  return interpolateVectors(min, max, 0.5);
}

/** Half of the box's diagonal. */
export function getBoxRadius({ min, max }: Box): number {
  const diagonal = subtractVectors(max, min);
  return Math.sqrt(dotVectors(diagonal, diagonal)) / 2;
}

/** The greatest dot product of a point of the box with `direction`. */
export function getMaxProjection({ min, max }: Box, direction: Vector3): number {
  const { x, y, z } = direction;
  return x * (x > 0 ? max.x : min.x) + y * (y > 0 ? max.y : min.y) + z * (z > 0 ? max.z : min.z);
}
