import type { Footing } from '../model/footing';
import type { Member } from '../model/member';
import type { LandingPad } from '../model/stairs/stairLayout';
import type { Box } from './box';
import type { DeckLayer } from './layers';
import type { MeshMaterial } from './materials';
import type { Vector3 } from './vector3';

/** What a solid depicts. The solids of a footing (base, pier and standoff) share one part. */
export type DeckPart =
  | { kind: 'member'; member: Member }
  | { kind: 'footing'; footing: Footing }
  | { kind: 'landing_pad'; pad: LandingPad };

/** Consecutive vertices, and the consecutive triangles that use them. */
export interface MeshRange {
  firstVertex: number;
  vertexCount: number;
  firstTriangle: number;
  triangleCount: number;
}

/** One closed surface. */
export interface MeshSolid extends MeshRange {
  /** Null in the context mesh, and for a handrail bracket. */
  part: DeckPart | null;
  boundsMm: Box;
}

export interface MeshGroup<Layer extends string = DeckLayer> extends MeshRange {
  layer: Layer;
  material: MeshMaterial;
  solids: MeshSolid[];
}

/** Faces share no vertices, so the three normals of a triangle are equal. */
export interface MeshBuffers {
  /** x, y and z of each vertex. */
  positionsMm: Float32Array;
  /** The outward unit normal of each vertex. */
  normals: Float32Array;
  /**
   * Four per vertex: its offsets from the center of its face, along and across the grain, and then
   * half of the face's extent in the same two directions.
   */
  faceCoordinatesMm: Float32Array;
  /** Three vertex indexes per triangle, counterclockwise seen from outside. */
  indexes: Uint32Array;
}

export interface Mesh<Layer extends string = DeckLayer> extends MeshBuffers {
  /** One per layer and material that occurs. The groups of a layer are consecutive. */
  groups: MeshGroup<Layer>[];
  boundsMm: Box;
}

/** Reads one vertex from `positionsMm` or `normals`. */
export function readVector(values: Float32Array, vertexIndex: number): Vector3 {
  const offset = 3 * vertexIndex;
  return { x: values[offset], y: values[offset + 1], z: values[offset + 2] };
}

export function readTriangle(
  { positionsMm, indexes }: MeshBuffers,
  triangleIndex: number,
): [Vector3, Vector3, Vector3] {
  const offset = 3 * triangleIndex;
  return [
    readVector(positionsMm, indexes[offset]),
    readVector(positionsMm, indexes[offset + 1]),
    readVector(positionsMm, indexes[offset + 2]),
  ];
}

export function getLayerSolids({ groups }: Mesh, layers: readonly DeckLayer[]): MeshSolid[] {
  return groups.filter(({ layer }) => layers.includes(layer)).flatMap(({ solids }) => solids);
}
