import type { Mesh, MeshGroup } from '../../mesh/mesh';
import { MM_PER_METER } from '../../units/conversion';

/** Hundredths of a millimeter. */
const POSITION_STEPS_PER_METER = 100_000;
const NORMAL_STEP_COUNT = 100_000;

/** A mesh group in which the faces of each solid share its corners, so that CAD sees it closed. */
export interface WeldedGroup {
  /** `x y z`, in meters. */
  positions: string[];
  normals: string[];
  /** One index per triangle corner. */
  positionIndexes: Uint32Array;
  normalIndexes: Uint32Array;
}

function formatVector(
  values: Float32Array,
  vertex: number,
  divisor: number,
  stepCount: number,
): string {
  const factor = stepCount / divisor;
  const x = Math.round(values[3 * vertex] * factor) / stepCount;
  const y = Math.round(values[3 * vertex + 1] * factor) / stepCount;
  const z = Math.round(values[3 * vertex + 2] * factor) / stepCount;
  return [x, y, z].join(' ');
}

/** The first vertex from `firstVertex` on whose vector equals that of `vertex`. */
function findEqualVertex(values: Float32Array, firstVertex: number, vertex: number): number {
  const x = values[3 * vertex];
  const y = values[3 * vertex + 1];
  const z = values[3 * vertex + 2];
  for (let other = firstVertex; other < vertex; other++)
    if (values[3 * other] === x && values[3 * other + 1] === y && values[3 * other + 2] === z)
      return other;
  return vertex;
}

/** Lists each solid's distinct vectors, and gives each triangle corner its index in that list. */
function indexVectors(
  { indexes }: Mesh,
  group: MeshGroup,
  values: Float32Array,
  formatVertex: (vertex: number) => string,
): [string[], Uint32Array] {
  const vectors: string[] = [];
  const indexByVertex = new Uint32Array(group.vertexCount);
  for (const { firstVertex, vertexCount } of group.solids) {
    for (let vertex = firstVertex; vertex < firstVertex + vertexCount; vertex++) {
      const equalVertex = findEqualVertex(values, firstVertex, vertex);
      if (equalVertex === vertex) {
        indexByVertex[vertex - group.firstVertex] = vectors.length;
        vectors.push(formatVertex(vertex));
      } else {
        indexByVertex[vertex - group.firstVertex] = indexByVertex[equalVertex - group.firstVertex];
      }
    }
  }
  const corners = indexes.subarray(
    3 * group.firstTriangle,
    3 * (group.firstTriangle + group.triangleCount),
  );
  return [vectors, corners.map((vertex) => indexByVertex[vertex - group.firstVertex])];
}

export function weldGroup(mesh: Mesh, group: MeshGroup): WeldedGroup {
  const [positions, positionIndexes] = indexVectors(mesh, group, mesh.positionsMm, (vertex) =>
    formatVector(mesh.positionsMm, vertex, MM_PER_METER, POSITION_STEPS_PER_METER),
  );
  const [normals, normalIndexes] = indexVectors(mesh, group, mesh.normals, (vertex) =>
    formatVector(mesh.normals, vertex, 1, NORMAL_STEP_COUNT),
  );
  return { positions, normals, positionIndexes, normalIndexes };
}
