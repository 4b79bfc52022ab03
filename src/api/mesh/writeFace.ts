import earcut from 'earcut';

import type { MeshBuffers } from './mesh';
import {
  crossVectors,
  dotVectors,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from './vector3';

/** Preallocated buffers, and how much of them is filled. */
export interface MeshWriter extends MeshBuffers {
  vertexCount: number;
  triangleCount: number;
}

export interface Face {
  /** Counterclockwise seen from outside. */
  cornersMm: readonly Vector3[];
  normal: Vector3;
  isConvex: boolean;
}

const MIN_END_GRAIN_COSINE = 0.999;

function getCrossGrainAxis({ cornersMm, normal }: Face, grainDirection: Vector3): Vector3 {
  const isEndGrain = Math.abs(dotVectors(normal, grainDirection)) > MIN_END_GRAIN_COSINE;
  return normalizeVector(
    isEndGrain ? subtractVectors(cornersMm[1], cornersMm[0]) : crossVectors(normal, grainDirection),
  );
}

// Runs for every vertex of the deck, so its loops allocate nothing and call nothing.
function writeVertices(writer: MeshWriter, face: Face, grainDirection: Vector3): void {
  const { positionsMm, normals, faceCoordinatesMm, vertexCount: firstVertex } = writer;
  const { cornersMm, normal } = face;
  const across = getCrossGrainAxis(face, grainDirection);
  const { x: acrossX, y: acrossY, z: acrossZ } = across;
  const { x: alongX, y: alongY, z: alongZ } = crossVectors(across, normal);
  const { x: normalX, y: normalY, z: normalZ } = normal;
  const endVertex = firstVertex + cornersMm.length;
  let minAlongMm = Infinity;
  let maxAlongMm = -Infinity;
  let minAcrossMm = Infinity;
  let maxAcrossMm = -Infinity;

  for (let vertex = firstVertex; vertex < endVertex; vertex++) {
    const { x, y, z } = cornersMm[vertex - firstVertex];
    const offset = 3 * vertex;
    positionsMm[offset] = x;
    positionsMm[offset + 1] = y;
    positionsMm[offset + 2] = z;
    normals[offset] = normalX;
    normals[offset + 1] = normalY;
    normals[offset + 2] = normalZ;
    const alongMm = x * alongX + y * alongY + z * alongZ;
    const acrossMm = x * acrossX + y * acrossY + z * acrossZ;
    faceCoordinatesMm[4 * vertex] = alongMm;
    faceCoordinatesMm[4 * vertex + 1] = acrossMm;
    if (alongMm < minAlongMm) minAlongMm = alongMm;
    if (alongMm > maxAlongMm) maxAlongMm = alongMm;
    if (acrossMm < minAcrossMm) minAcrossMm = acrossMm;
    if (acrossMm > maxAcrossMm) maxAcrossMm = acrossMm;
  }

  const halfLengthMm = (maxAlongMm - minAlongMm) / 2;
  const halfWidthMm = (maxAcrossMm - minAcrossMm) / 2;
  const centerAlongMm = minAlongMm + halfLengthMm;
  const centerAcrossMm = minAcrossMm + halfWidthMm;
  for (let offset = 4 * firstVertex; offset < 4 * endVertex; offset += 4) {
    faceCoordinatesMm[offset] -= centerAlongMm;
    faceCoordinatesMm[offset + 1] -= centerAcrossMm;
    faceCoordinatesMm[offset + 2] = halfLengthMm;
    faceCoordinatesMm[offset + 3] = halfWidthMm;
  }
  writer.vertexCount = endVertex;
}

function writeTriangleFan(writer: MeshWriter, firstVertex: number): void {
  const { indexes, vertexCount } = writer;
  for (let vertex = firstVertex + 2; vertex < vertexCount; vertex++) {
    const offset = 3 * writer.triangleCount++;
    indexes[offset] = firstVertex;
    indexes[offset + 1] = vertex - 1;
    indexes[offset + 2] = vertex;
  }
}

function writeConcaveTriangles(writer: MeshWriter, firstVertex: number): void {
  const coordinatesMm = writer.faceCoordinatesMm.subarray(4 * firstVertex, 4 * writer.vertexCount);
  const indexes = earcut(coordinatesMm, null, 4).map((corner) => firstVertex + corner);
  writer.indexes.set(indexes, 3 * writer.triangleCount);
  writer.triangleCount += indexes.length / 3;
}

export function writeFace(writer: MeshWriter, face: Face, grainDirection: Vector3): void {
  const firstVertex = writer.vertexCount;
  writeVertices(writer, face, grainDirection);
  if (face.isConvex) writeTriangleFan(writer, firstVertex);
  else writeConcaveTriangles(writer, firstVertex);
}
