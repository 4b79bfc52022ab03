import { readTriangle, readVector, type Mesh, type MeshSolid } from '../../src/api/mesh/mesh';
import {
  crossVectors,
  dotVectors,
  subtractVectors,
  type Vector3,
} from '../../src/api/mesh/vector3';

/** The 32-bit positions of a sliver can round it inside out by up to this area. */
const AREA_TOLERANCE_MM2 = 1;

function listTriangleIndexes({ firstTriangle, triangleCount }: MeshSolid): number[] {
  return Array.from({ length: triangleCount }, (_, index) => firstTriangle + index);
}

/** Negative for a solid that is inside out. */
export function getSolidVolumeMm3(mesh: Mesh<string>, solid: MeshSolid): number {
  return listTriangleIndexes(solid).reduce((sum, triangleIndex) => {
    const [first, second, third] = readTriangle(mesh, triangleIndex).map((corner) =>
      subtractVectors(corner, solid.boundsMm.min),
    );
    return sum + dotVectors(first, crossVectors(second, third)) / 6;
  }, 0);
}

/** Every edge is used as often in one direction as in the other. */
function isSolidClosed(mesh: Mesh<string>, solid: MeshSolid): boolean {
  const getKey = ({ x, y, z }: Vector3): string => `${x},${y},${z}`;
  const edges = listTriangleIndexes(solid).flatMap((triangleIndex) =>
    readTriangle(mesh, triangleIndex)
      .map(getKey)
      .map((key, index, keys) => [key, keys[(index + 1) % 3]]),
  );
  const forwardEdges = edges.map(([start, end]) => `${start} ${end}`).sort();
  const backwardEdges = edges.map(([start, end]) => `${end} ${start}`).sort();
  return forwardEdges.every((edge, index) => edge === backwardEdges[index]);
}

function hasMatchingNormals(mesh: Mesh<string>, solid: MeshSolid): boolean {
  return listTriangleIndexes(solid).every((triangleIndex) => {
    const [first, second, third] = readTriangle(mesh, triangleIndex);
    const doubleArea = crossVectors(subtractVectors(second, first), subtractVectors(third, first));
    const normal = readVector(mesh.normals, mesh.indexes[3 * triangleIndex]);
    const isUnit = Math.abs(dotVectors(normal, normal) - 1) < 1e-5;
    return isUnit && dotVectors(doubleArea, normal) / 2 > -AREA_TOLERANCE_MM2;
  });
}

/** One message for each solid that is open, has no volume, or has a normal against its winding. */
export function findMeshDefects(mesh: Mesh<string>): string[] {
  return mesh.groups.flatMap(({ layer, material, solids }) =>
    solids.flatMap((solid) => {
      const name = solid.part?.kind === 'member' ? solid.part.member.mark : `${layer} ${material}`;
      return [
        ...(isSolidClosed(mesh, solid) ? [] : [`${name} is not closed`]),
        ...(getSolidVolumeMm3(mesh, solid) > 0 ? [] : [`${name} has no positive volume`]),
        ...(hasMatchingNormals(mesh, solid) ? [] : [`${name} has a wrong normal`]),
      ];
    }),
  );
}
