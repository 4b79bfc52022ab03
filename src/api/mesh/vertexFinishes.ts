import { MATERIAL_COLORS, type MeshMaterial, type RgbColor } from './materials';
import type { DeckPart, Mesh } from './mesh';

export interface VertexFinishes {
  /** Four per vertex: red, green, blue, and the strength of the grain or of the siding's courses. */
  finishes: Uint8Array;
  /** For each vertex, the `firstVertex` of its solid. */
  solidIds: Float32Array;
}

const FAILED_COLOR: RgbColor = [235, 28, 36];
const FAILED_PATTERN_STRENGTH = 0.2;
/** Wood is not listed; its strength is 1. */
const PATTERN_STRENGTHS: Partial<Record<MeshMaterial, number>> = {
  composite: 0.55,
  concrete: 0,
  steel: 0,
  siding: 0.3,
  trim: 0,
  glass: 0,
  shingles: 0.25,
};
const MAX_BYTE = 255;

/** The four bytes as one word, so that a solid is painted with one `fill`. */
function packFinish(color: RgbColor, patternStrength: number): number {
  return new Uint32Array(Uint8Array.of(...color, patternStrength * MAX_BYTE).buffer)[0];
}

export function getVertexFinishes(
  mesh: Mesh<string>,
  isFailed: (part: DeckPart) => boolean,
): VertexFinishes {
  const vertexCount = mesh.positionsMm.length / 3;
  const packedFinishes = new Uint32Array(vertexCount);
  const solidIds = new Float32Array(vertexCount);
  const failedFinish = packFinish(FAILED_COLOR, FAILED_PATTERN_STRENGTH);
  for (const { material, solids } of mesh.groups) {
    const finish = packFinish(MATERIAL_COLORS[material], PATTERN_STRENGTHS[material] ?? 1);
    for (const solid of solids) {
      const { part, firstVertex } = solid;
      const endVertex = firstVertex + solid.vertexCount;
      packedFinishes.fill(part && isFailed(part) ? failedFinish : finish, firstVertex, endVertex);
      solidIds.fill(firstVertex, firstVertex, endVertex);
    }
  }
  return { finishes: new Uint8Array(packedFinishes.buffer), solidIds };
}
