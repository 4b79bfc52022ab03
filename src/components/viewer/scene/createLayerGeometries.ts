import { BufferAttribute, BufferGeometry, Sphere, Vector3 } from 'three';

import { groupBy } from '../../../api/collections';
import { getBoxCenter, getBoxRadius } from '../../../api/mesh/box';
import { mergeRanges } from '../../../api/mesh/buildMesh';
import type { Mesh } from '../../../api/mesh/mesh';
import type { VertexFinishes } from '../../../api/mesh/vertexFinishes';

/** One geometry, and so one draw call, per layer. They are ranges of the same GPU buffers. */
export function createLayerGeometries<Layer extends string>(
  mesh: Mesh<Layer>,
  { finishes, solidIds }: VertexFinishes,
): { layer: Layer; geometry: BufferGeometry }[] {
  const index = new BufferAttribute(mesh.indexes, 1);
  const attributes = {
    position: new BufferAttribute(mesh.positionsMm, 3),
    normal: new BufferAttribute(mesh.normals, 3),
    faceCoordinatesMm: new BufferAttribute(mesh.faceCoordinatesMm, 4),
    finish: new BufferAttribute(finishes, 4, true),
    solidId: new BufferAttribute(solidIds, 1),
  };
  const center = new Vector3().copy(getBoxCenter(mesh.boundsMm));

  return [...groupBy(mesh.groups, ({ layer }) => layer)].map(([layer, groups]) => {
    const { firstTriangle, triangleCount } = mergeRanges(groups);
    const geometry = new BufferGeometry().setIndex(index);
    for (const [name, attribute] of Object.entries(attributes))
      geometry.setAttribute(name, attribute);
    geometry.setDrawRange(3 * firstTriangle, 3 * triangleCount);
    // Otherwise three computes it from every vertex, once per layer.
    geometry.boundingSphere = new Sphere(center, getBoxRadius(mesh.boundsMm));
    return { layer, geometry };
  });
}
