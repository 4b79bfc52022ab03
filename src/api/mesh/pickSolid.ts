import { findMinBy } from '../collections';
import type { Box } from './box';
import { readTriangle, type MeshBuffers, type MeshSolid } from './mesh';
import {
  addScaledVector,
  crossVectors,
  dotVectors,
  subtractVectors,
  type Vector3,
} from './vector3';

export interface Ray {
  originMm: Vector3;
  /** A unit vector. */
  direction: Vector3;
}

export interface SolidHit {
  solid: MeshSolid;
  pointMm: Vector3;
}

const AXES = ['x', 'z', 'y'] as const;

/** The slab test. */
function intersectsBox({ originMm, direction }: Ray, { min, max }: Box): boolean {
  let entryMm = 0;
  let exitMm = Infinity;
  for (let index = 0; index < AXES.length && entryMm <= exitMm; index++) {
    const axis = AXES[index];
    const toMinMm = (min[axis] - originMm[axis]) / direction[axis];
    const toMaxMm = (max[axis] - originMm[axis]) / direction[axis];
    entryMm = Math.max(entryMm, Math.min(toMinMm, toMaxMm));
    exitMm = Math.min(exitMm, Math.max(toMinMm, toMaxMm));
  }
  return entryMm <= exitMm;
}

/** Möller and Trumbore's test. Infinity for a miss, and for a triangle that faces away. */
function getTriangleDistanceMm({ originMm, direction }: Ray, corners: readonly Vector3[]): number {
  const firstEdge = subtractVectors(corners[1], corners[0]);
  const secondEdge = subtractVectors(corners[2], corners[0]);
  const directionCross = crossVectors(direction, secondEdge);
  const determinant = dotVectors(firstEdge, directionCross);
  if (determinant <= 0) return Infinity;
  const offset = subtractVectors(originMm, corners[0]);
  const offsetCross = crossVectors(offset, firstEdge);
  const u = dotVectors(offset, directionCross) / determinant;
  const v = dotVectors(direction, offsetCross) / determinant;
  const distanceMm = dotVectors(secondEdge, offsetCross) / determinant;
  return u >= 0 && v >= 0 && u + v <= 1 && distanceMm >= 0 ? distanceMm : Infinity;
}

function getSolidDistanceMm(ray: Ray, mesh: MeshBuffers, solid: MeshSolid): number {
  let distanceMm = Infinity;
  for (let index = 0; index < solid.triangleCount; index++) {
    const corners = readTriangle(mesh, solid.firstTriangle + index);
    distanceMm = Math.min(distanceMm, getTriangleDistanceMm(ray, corners));
  }
  return distanceMm;
}

/** The first of `solids` that the ray enters, or null. */
export function pickSolid(
  mesh: MeshBuffers,
  solids: readonly MeshSolid[],
  ray: Ray,
): SolidHit | null {
  const candidates = solids
    .filter(({ boundsMm }) => intersectsBox(ray, boundsMm))
    .map((solid) => ({ solid, distanceMm: getSolidDistanceMm(ray, mesh, solid) }));
  const nearest = findMinBy(candidates, ({ distanceMm }) => distanceMm);
  if (!nearest || nearest.distanceMm === Infinity) return null;
  return {
    solid: nearest.solid,
    pointMm: addScaledVector(ray.originMm, ray.direction, nearest.distanceMm),
  };
}
