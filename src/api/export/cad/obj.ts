import { groupBy } from '../../collections';
import type { Mesh } from '../../mesh/mesh';
import { flattenText } from '../userText';
import { formatMaterialColor, listMeshMaterials } from './meshMaterials';
import { weldGroup, type WeldedGroup } from './weldGroup';

/** `firstPosition` and `firstNormal` are the group's first indexes in the file, counted from 1. */
function formatFaces(
  { positionIndexes, normalIndexes }: WeldedGroup,
  firstPosition: number,
  firstNormal: number,
): string {
  const formatCorner = (corner: number): string =>
    `${firstPosition + positionIndexes[corner]}//${firstNormal + normalIndexes[corner]}`;
  const faces: string[] = [];
  for (let corner = 0; corner < positionIndexes.length; corner += 3)
    faces.push(
      ['f', formatCorner(corner), formatCorner(corner + 1), formatCorner(corner + 2)].join(' '),
    );
  return faces.join('\n');
}

function listGroupStatements(mesh: Mesh): string[] {
  const statements: string[] = [];
  let firstPosition = 1;
  let firstNormal = 1;
  for (const [layer, groups] of groupBy(mesh.groups, (group) => group.layer)) {
    statements.push(`o ${layer}`, `g ${layer}`);
    for (const group of groups) {
      const welded = weldGroup(mesh, group);
      statements.push(
        `v ${welded.positions.join('\nv ')}`,
        `vn ${welded.normals.join('\nvn ')}`,
        `usemtl ${group.material}`,
        formatFaces(welded, firstPosition, firstNormal),
      );
      firstPosition += welded.positions.length;
      firstNormal += welded.normals.length;
    }
  }
  return statements;
}

/** The text of the .obj file and of its .mtl file, by file name. */
export function serializeObj(
  mesh: Mesh,
  projectName: string,
  fileStem: string,
): Record<string, string> {
  // OBJ declares no encoding, so only an ASCII `mtllib` resolves in every importer.
  const asciiStem = fileStem.replace(/[^\w-]/gu, '_');
  // The name is not last on its line, where a backslash would continue the comment.
  const comment = `# ${flattenText(projectName)} (Joistwright; meters, Y up)`;
  const materials = listMeshMaterials(mesh).map(
    (material) => `\nnewmtl ${material}\nKd ${formatMaterialColor(material)}\nd 1\nillum 1`,
  );
  return {
    [`${asciiStem}.obj`]: [
      comment,
      `mtllib ${asciiStem}.mtl`,
      ...listGroupStatements(mesh),
      '',
    ].join('\n'),
    [`${asciiStem}.mtl`]: [comment, ...materials, ''].join('\n'),
  };
}
