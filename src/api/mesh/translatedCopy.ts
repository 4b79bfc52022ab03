// Most joists, boards, balusters and footings repeat the one before, and copying its faces is
// several times faster than computing them.
import { LENGTH_TOLERANCE_MM } from '../units/tolerance';
import type { MeshRange } from './mesh';
import type { SolidShape } from './solidShape';
import { dotVectors, subtractVectors, type Vector3 } from './vector3';
import type { MeshWriter } from './writeFace';

const MIN_SAME_GRAIN_COSINE = 0.999999;

function isRingTranslated(
  source: readonly Vector3[],
  ring: readonly Vector3[],
  offsetMm: Vector3,
): boolean {
  return ring.every(
    ({ x, y, z }, index) =>
      Math.hypot(
        x - source[index].x - offsetMm.x,
        y - source[index].y - offsetMm.y,
        z - source[index].z - offsetMm.z,
      ) < LENGTH_TOLERANCE_MM,
  );
}

/** The offset that moves `source` onto `shape`, or null when there is none. */
export function findTranslationMm(source: SolidShape, shape: SolidShape): Vector3 | null {
  const offsetMm = subtractVectors(shape.startRingMm[0], source.startRingMm[0]);
  const isTranslated =
    source.startRingMm.length === shape.startRingMm.length &&
    dotVectors(source.grainDirection, shape.grainDirection) > MIN_SAME_GRAIN_COSINE &&
    isRingTranslated(source.startRingMm, shape.startRingMm, offsetMm) &&
    isRingTranslated(source.endRingMm, shape.endRingMm, offsetMm);
  return isTranslated ? offsetMm : null;
}

export function writeTranslatedCopy(
  writer: MeshWriter,
  source: MeshRange,
  { x, y, z }: Vector3,
): void {
  const { positionsMm, indexes, vertexCount: firstVertex, triangleCount: firstTriangle } = writer;
  const start = source.firstVertex;
  const end = start + source.vertexCount;
  writer.normals.copyWithin(3 * firstVertex, 3 * start, 3 * end);
  writer.faceCoordinatesMm.copyWithin(4 * firstVertex, 4 * start, 4 * end);
  for (let from = 3 * start, to = 3 * firstVertex; from < 3 * end; from += 3, to += 3) {
    positionsMm[to] = positionsMm[from] + x;
    positionsMm[to + 1] = positionsMm[from + 1] + y;
    positionsMm[to + 2] = positionsMm[from + 2] + z;
  }
  const vertexShift = firstVertex - start;
  const endIndex = 3 * (source.firstTriangle + source.triangleCount);
  for (let from = 3 * source.firstTriangle, to = 3 * firstTriangle; from < endIndex; from++, to++)
    indexes[to] = indexes[from] + vertexShift;
  writer.vertexCount += source.vertexCount;
  writer.triangleCount += source.triangleCount;
}
