import { isEdgeAdjoined, listSectionEdges, type SectionEdge } from '../drawing/sectionEdges';
import { getDotProduct, movePoint, type Point } from '../geometry/point';
import { offsetEdge } from '../geometry/reshapeRing';
import { setShapeDimension } from '../project/edits/shapeEdits';
import type { Project } from '../project/projectSchema';
import { previewEdit, previewReshape, reshapeSection, type OutlinePreview } from './outlinePreview';
import { findDragLink, listShapeResponses, type DragLink } from './shapeResponses';

const NO_SHIFT: Point = { x: 0, y: 0 };

export interface EdgeHandle {
  edge: SectionEdge;
  /** Its index in `listSectionEdges`, which a drag does not change. */
  edgeIndex: number;
  /** Null on a freehand outline, whose edge moves directly. */
  link: DragLink | null;
}

export interface EdgeDrag extends OutlinePreview {
  handle: EdgeHandle;
  /** The linked dimension's value, or how far a freehand edge has moved outward. */
  valueMm: number;
  /** Show `sections` moved by this, so that the edge follows the finger. */
  shift: Point;
}

/** The edges that can be dragged: all but those against the house or an earlier level. */
export function listEdgeHandles(project: Project): EdgeHandle[] {
  const { sections, shape } = project;
  const edges = listSectionEdges(sections);
  const responses = listShapeResponses(project);
  return edges.flatMap((edge, edgeIndex): EdgeHandle[] => {
    const sectionIndex = sections.findIndex(({ id }) => id === edge.sectionId);
    if (edge.isHouseEdge || isEdgeAdjoined(edge, sections.slice(0, sectionIndex))) return [];
    if (shape.type === 'freehand') return [{ edge, edgeIndex, link: null }];
    const sectionResponses = responses.filter(
      ({ dimension }) => dimension.sectionIndex === sectionIndex,
    );
    const link = findDragLink(sectionResponses, edges, edgeIndex);
    return link ? [{ edge, edgeIndex, link }] : [];
  });
}

function previewValue(project: Project, handle: EdgeHandle, valueMm: number): EdgeDrag | null {
  const { edge, link } = handle;
  const preview = link
    ? previewEdit(project, setShapeDimension(link.dimension, valueMm))
    : previewReshape(
        project,
        reshapeSection(project, edge, (ring, index) => offsetEdge(ring, index, valueMm)),
      );
  const shift = link
    ? movePoint(NO_SHIFT, link.shiftRate, valueMm - link.dimension.valueMm)
    : NO_SHIFT;
  return preview && { ...preview, handle, valueMm, shift };
}

export function getStartValueMm({ link }: EdgeHandle): number {
  return link?.dimension.valueMm ?? 0;
}

/** One step of a drag by `translation`. Past a limit, it stops at the last valid increment. */
export function dragEdge(
  project: Project,
  handle: EdgeHandle,
  translation: Point,
  incrementMm: number,
  previous: EdgeDrag | null,
): EdgeDrag | null {
  const outwardMm = getDotProduct(translation, handle.edge.outwardNormal);
  const startMm = getStartValueMm(handle);
  const targetCount = Math.round((startMm + outwardMm / (handle.link?.rate ?? 1)) / incrementMm);
  const previousCount = Math.round((previous?.valueMm ?? startMm) / incrementMm);
  if (previous && targetCount === previousCount) return previous;
  const target = previewValue(project, handle, targetCount * incrementMm);
  if (target) return target;

  const sign = Math.sign(targetCount - previousCount);
  let lastValid = previous;
  for (let count = previousCount + sign; count !== targetCount; count += sign) {
    const step = previewValue(project, handle, count * incrementMm);
    if (!step) break;
    lastValid = step;
  }
  return lastValid;
}
