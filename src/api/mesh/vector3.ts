import type { Point } from '../geometry/point';

/** Mesh space is right-handed: x as in the plan, y up from grade, z along the plan's y. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export const UP: Vector3 = { x: 0, y: 1, z: 0 };

export function convertPlanPoint({ x, y }: Point, heightMm: number): Vector3 {
  return { x, y: heightMm, z: y };
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

export function scaleVector({ x, y, z }: Vector3, factor: number): Vector3 {
  return { x: x * factor, y: y * factor, z: z * factor };
}

/** `vector + direction × factor`. */
export function addScaledVector(vector: Vector3, direction: Vector3, factor: number): Vector3 {
  return {
    x: vector.x + direction.x * factor,
    y: vector.y + direction.y * factor,
    z: vector.z + direction.z * factor,
  };
}

export function dotVectors(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function crossVectors(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function normalizeVector({ x, y, z }: Vector3): Vector3 {
  const length = Math.sqrt(x * x + y * y + z * z);
  return { x: x / length, y: y / length, z: z / length };
}

export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return addScaledVector(start, subtractVectors(end, start), fraction);
}
