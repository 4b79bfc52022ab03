import XmlBuilder from 'fast-xml-builder';
import { groupBy } from '../../collections';
import type { MeshMaterial } from '../../mesh/materials';
import type { Mesh, MeshGroup } from '../../mesh/mesh';
import { flattenText } from '../userText';
import { formatMaterialColor, listMeshMaterials } from './meshMaterials';
import { weldGroup } from './weldGroup';

/** A key that starts with `$` is an attribute. */
type XmlElement = Record<string, unknown>;

function createSource(id: string, vectors: readonly string[]): XmlElement {
  return {
    $id: id,
    float_array: { $id: `${id}-array`, $count: 3 * vectors.length, '#text': vectors.join(' ') },
    technique_common: {
      accessor: {
        $source: `#${id}-array`,
        $count: vectors.length,
        $stride: 3,
        param: ['X', 'Y', 'Z'].map((axis) => ({ $name: axis, $type: 'float' })),
      },
    },
  };
}

function getGeometryId({ layer, material }: MeshGroup): string {
  return `${layer}-${material}`;
}

function createGeometry(mesh: Mesh, group: MeshGroup): XmlElement {
  const id = getGeometryId(group);
  const { positions, normals, positionIndexes, normalIndexes } = weldGroup(mesh, group);
  const indexPairs = new Uint32Array(2 * positionIndexes.length);
  positionIndexes.forEach((positionIndex, corner) => {
    indexPairs[2 * corner] = positionIndex;
    indexPairs[2 * corner + 1] = normalIndexes[corner];
  });
  return {
    $id: id,
    mesh: {
      source: [createSource(`${id}-positions`, positions), createSource(`${id}-normals`, normals)],
      vertices: {
        $id: `${id}-vertices`,
        input: { $semantic: 'POSITION', $source: `#${id}-positions` },
      },
      triangles: {
        $material: group.material,
        $count: group.triangleCount,
        input: [
          { $semantic: 'VERTEX', $source: `#${id}-vertices`, $offset: 0 },
          { $semantic: 'NORMAL', $source: `#${id}-normals`, $offset: 1 },
        ],
        p: indexPairs.join(' '),
      },
    },
  };
}

function createEffect(material: MeshMaterial): XmlElement {
  const lambert = { diffuse: { color: `${formatMaterialColor(material)} 1` } };
  return { $id: `${material}-effect`, profile_COMMON: { technique: { $sid: 'common', lambert } } };
}

function createLayerNodes(mesh: Mesh): XmlElement[] {
  return [...groupBy(mesh.groups, ({ layer }) => layer)].map(([layer, groups]) => ({
    $id: layer,
    $name: layer,
    instance_geometry: groups.map((group) => ({
      $url: `#${getGeometryId(group)}`,
      bind_material: {
        technique_common: {
          instance_material: { $symbol: group.material, $target: `#${group.material}` },
        },
      },
    })),
  }));
}

/** COLLADA 1.4.1, with one node per layer. */
export function serializeDae(mesh: Mesh, projectName: string, createdAt: string): string {
  const materials = listMeshMaterials(mesh);
  const builder = new XmlBuilder({
    attributeNamePrefix: '$',
    ignoreAttributes: false,
    suppressEmptyNode: true,
    format: true,
  });
  return builder.build({
    '?xml': { $version: '1.0', $encoding: 'UTF-8' },
    COLLADA: {
      $xmlns: 'http://www.collada.org/2005/11/COLLADASchema',
      $version: '1.4.1',
      asset: {
        contributor: { authoring_tool: 'Joistwright' },
        created: createdAt,
        modified: createdAt,
        title: flattenText(projectName),
        unit: { $name: 'meter', $meter: 1 },
        up_axis: 'Y_UP',
      },
      library_effects: { effect: materials.map(createEffect) },
      library_materials: {
        material: materials.map((material) => ({
          $id: material,
          $name: material,
          instance_effect: { $url: `#${material}-effect` },
        })),
      },
      library_geometries: { geometry: mesh.groups.map((group) => createGeometry(mesh, group)) },
      library_visual_scenes: { visual_scene: { $id: 'deck', node: createLayerNodes(mesh) } },
      scene: { instance_visual_scene: { $url: '#deck' } },
    },
  });
}
