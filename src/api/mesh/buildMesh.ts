import { groupBy, sumBy } from '../collections';
import { getBoundingBox, mergeBoxes } from './box';
import type { Mesh, MeshRange, MeshSolid } from './mesh';
import { getSolidFaces } from './solidFaces';
import type { SolidDefinition } from './solidShape';
import { writeFace, type MeshWriter } from './writeFace';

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

function writeSolid(writer: MeshWriter, { shape, part }: SolidDefinition<string>): MeshSolid {
  const { vertexCount: firstVertex, triangleCount: firstTriangle } = writer;
  for (const face of getSolidFaces(shape)) writeFace(writer, face, shape.grainDirection);
  return {
    part: part ?? null,
    boundsMm: getBoundingBox(shape.startRingMm.concat(shape.endRingMm)),
    firstVertex,
    vertexCount: writer.vertexCount - firstVertex,
    firstTriangle,
    triangleCount: writer.triangleCount - firstTriangle,
  };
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
        const solids = groupDefinitions.map((definition) => writeSolid(writer, definition));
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
