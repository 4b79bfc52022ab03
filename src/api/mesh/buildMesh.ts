import { groupBy, sumBy } from '../collections';
import { getBoundingBox, mergeBoxes } from './box';
import type { Mesh, MeshRange, MeshSolid } from './mesh';
import { getSolidFaces } from './solidFaces';
import type { SolidDefinition, SolidShape } from './solidShape';
import { findTranslationMm, writeTranslatedCopy } from './translatedCopy';
import { writeFace, type MeshWriter } from './writeFace';

/** A solid whose faces were computed. Copies are never copied, so rounding does not add up. */
interface Template {
  shape: SolidShape;
  range: MeshRange;
}

/** Enough for parts that alternate, such as the bases and piers of footings. */
const MAX_TEMPLATE_COUNT = 4;

function createWriter(definitions: readonly SolidDefinition<string>[]): MeshWriter {
  // A ring of n corners makes n quadrilaterals, and two caps of n - 2 triangles each.
  const cornerCount = sumBy(definitions, ({ shape }) => shape.startRingMm.length);
  const vertexCount = 6 * cornerCount;
  const triangleCount = 4 * (cornerCount - definitions.length);
  return {
    positionsMm: new Float32Array(3 * vertexCount),
    normals: new Float32Array(3 * vertexCount),
    faceCoordinatesMm: new Float32Array(4 * vertexCount),
    indexes: new Uint32Array(3 * triangleCount),
    vertexCount: 0,
    triangleCount: 0,
  };
}

/** Copies one of `templates` if it can, and otherwise adds `shape` to them. */
function writeShape(writer: MeshWriter, shape: SolidShape, templates: Template[]): MeshRange {
  const { vertexCount: firstVertex, triangleCount: firstTriangle } = writer;
  for (const template of templates) {
    const offsetMm = findTranslationMm(template.shape, shape);
    if (!offsetMm) continue;
    writeTranslatedCopy(writer, template.range, offsetMm);
    return { ...template.range, firstVertex, firstTriangle };
  }
  for (const face of getSolidFaces(shape)) writeFace(writer, face, shape.grainDirection);
  const range = {
    firstVertex,
    vertexCount: writer.vertexCount - firstVertex,
    firstTriangle,
    triangleCount: writer.triangleCount - firstTriangle,
  };
  templates.unshift({ shape, range });
  templates.splice(MAX_TEMPLATE_COUNT);
  return range;
}

function writeSolids(
  writer: MeshWriter,
  definitions: readonly SolidDefinition<string>[],
): MeshSolid[] {
  const templates: Template[] = [];
  return definitions.map(({ shape, part = null }) => ({
    part,
    boundsMm: getBoundingBox(shape.startRingMm.concat(shape.endRingMm)),
    ...writeShape(writer, shape, templates),
  }));
}

/** `ranges` must be consecutive and not empty. */
export function mergeRanges(ranges: readonly MeshRange[]): MeshRange {
  return {
    firstVertex: ranges[0].firstVertex,
    vertexCount: sumBy(ranges, ({ vertexCount }) => vertexCount),
    firstTriangle: ranges[0].firstTriangle,
    triangleCount: sumBy(ranges, ({ triangleCount }) => triangleCount),
  };
}

/** Triangulates the solids into one set of buffers, in the order of `layers`. */
export function buildMesh<Layer extends string>(
  layers: readonly Layer[],
  definitions: readonly SolidDefinition<Layer>[],
): Mesh<Layer> {
  const writer = createWriter(definitions);
  const definitionsByLayer = groupBy(definitions, ({ layer }) => layer);
  const groups = layers.flatMap((layer) =>
    [...groupBy(definitionsByLayer.get(layer) ?? [], ({ material }) => material)].map(
      ([material, groupDefinitions]) => {
        const solids = writeSolids(writer, groupDefinitions);
        return { layer, material, solids, ...mergeRanges(solids) };
      },
    ),
  );
  return {
    positionsMm: writer.positionsMm,
    normals: writer.normals,
    faceCoordinatesMm: writer.faceCoordinatesMm,
    indexes: writer.indexes.slice(0, 3 * writer.triangleCount),
    groups,
    boundsMm: mergeBoxes(
      groups.map(({ solids }) => mergeBoxes(solids.map(({ boundsMm }) => boundsMm))),
    ),
  };
}
