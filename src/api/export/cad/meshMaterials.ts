import { MATERIAL_COLORS, type MeshMaterial } from '../../mesh/materials';
import type { Mesh } from '../../mesh/mesh';

const MAX_COLOR_CHANNEL = 255;

/** `r g b`, each from 0 to 1. */
export function formatMaterialColor(material: MeshMaterial): string {
  return MATERIAL_COLORS[material]
    .map((channel) => (channel / MAX_COLOR_CHANNEL).toFixed(3))
    .join(' ');
}

export function listMeshMaterials({ groups }: Mesh): MeshMaterial[] {
  return [...new Set(groups.map(({ material }) => material))];
}
