import { listSectionEdges, type SectionEdge } from '../drawing/sectionEdges';
import { EDGE_LENGTH_RANGE_MM } from '../geometry/outlineLimits';
import { stretchEdge } from '../geometry/reshapeRing';
import type { ProjectEdit } from '../project/applyEdit';
import { setGeometry } from '../project/edits/outlineEdits';
import { setShapeDimension } from '../project/edits/shapeEdits';
import type { Project } from '../project/projectSchema';
import type { ShapeDimensionKey } from '../project/shapes/shapeDimensions';
import { clampToRange, type Range } from '../units/range';
import { reshapeSection } from './outlinePreview';
import { findLengthLink, listShapeResponses } from './shapeResponses';

/** How a typed length for one edge changes the project. */
export interface EdgeLengthInput {
  rangeMm: Range;
  /** The shape's dimension that changes; null on a freehand outline. */
  dimensionKey: ShapeDimensionKey | null;
  createEdit: (lengthMm: number) => ProjectEdit;
}

export function setFreehandEdgeLength(
  project: Project,
  edge: SectionEdge,
  lengthMm: number,
): ProjectEdit {
  const section = reshapeSection(project, edge, (ring, index) =>
    stretchEdge(ring, index, lengthMm),
  );
  return setGeometry(section.id, section);
}

export function getEdgeLengthInput(project: Project, edge: SectionEdge): EdgeLengthInput {
  const edgeIndex = listSectionEdges(project.sections).findIndex(
    ({ sectionId, id }) => sectionId === edge.sectionId && id === edge.id,
  );
  const link = findLengthLink(listShapeResponses(project), edgeIndex);
  if (!link) {
    return {
      rangeMm: EDGE_LENGTH_RANGE_MM,
      dimensionKey: null,
      createEdit: (lengthMm) => setFreehandEdgeLength(project, edge, lengthMm),
    };
  }
  const { dimension, rate } = link;
  const limitsMm = [dimension.rangeMm.min, dimension.rangeMm.max].map((limitMm) =>
    clampToRange(edge.lengthMm + (limitMm - dimension.valueMm) * rate, EDGE_LENGTH_RANGE_MM),
  );
  return {
    rangeMm: { min: Math.min(...limitsMm), max: Math.max(...limitsMm) },
    dimensionKey: dimension.key,
    createEdit: (lengthMm) =>
      setShapeDimension(dimension, dimension.valueMm + (lengthMm - edge.lengthMm) / rate),
  };
}
