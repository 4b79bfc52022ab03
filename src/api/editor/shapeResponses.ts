// Links the edges of a shape to its dimensions. Every outline is linear in its dimensions, so one
// trial change of each shows which edges it moves, for any shape.
import { produce } from 'immer';

import { findMinBy } from '../collections';
import { listSectionEdges, type SectionEdge } from '../drawing/sectionEdges';
import { addPoints, getDotProduct, subtractPoints, type Point } from '../geometry/point';
import { getBounds } from '../geometry/polygon';
import { setShapeDimension } from '../project/edits/shapeEdits';
import type { Project } from '../project/projectSchema';
import { generateGeometry } from '../project/shapes/generateGeometry';
import { getShapeDimensions, type ShapeDimension } from '../project/shapes/shapeDimensions';
import { isLessThan, isSameLength } from '../units/tolerance';

/** What one more millimeter of a dimension does. The lists follow `listSectionEdges`. */
export interface ShapeResponse {
  dimension: ShapeDimension;
  edgeMoves: Point[];
  lengthChangesMm: number[];
  /** How far the right and front sides of the whole deck move. */
  growth: Point;
}

export interface DimensionLink {
  dimension: ShapeDimension;
  /** Millimeters of the edge's outward move, or of its length, for each millimeter of the dimension. */
  rate: number;
}

export interface DragLink extends DimensionLink {
  /** The shift of the preview, per millimeter of the dimension, that holds the opposite side still. */
  shiftRate: Point;
}

export function listShapeResponses(project: Project): ShapeResponse[] {
  const edges = listSectionEdges(project.sections);
  const bounds = getBounds(edges.map(({ start }) => start));
  return getShapeDimensions(project.shape).flatMap((dimension) => {
    const { shape } = produce(project, setShapeDimension(dimension, dimension.valueMm + 1));
    if (shape.type === 'freehand') return [];
    const trialEdges = listSectionEdges(
      generateGeometry(shape).map((geometry, index) => ({
        ...project.sections[index],
        ...geometry,
      })),
    );
    const { maxX, maxY } = getBounds(trialEdges.map(({ start }) => start));
    return {
      dimension,
      edgeMoves: trialEdges.map(({ start }, index) => subtractPoints(start, edges[index].start)),
      lengthChangesMm: trialEdges.map(({ lengthMm }, index) => lengthMm - edges[index].lengthMm),
      growth: { x: maxX - bounds.maxX, y: maxY - bounds.maxY },
    };
  });
}

/** Of the candidates that affect the edge, the first that affects the fewest edges. */
function findMostLocal<Candidate extends { rates: number[] }>(
  candidates: readonly Candidate[],
  edgeIndex: number,
): Candidate | undefined {
  const isAffected = (rate: number): boolean => !isSameLength(rate, 0);
  return findMinBy(
    candidates.filter(({ rates }) => isAffected(rates[edgeIndex])),
    ({ rates }) => rates.filter(isAffected).length,
  );
}

/** The dimension that dragging an edge changes. */
export function findDragLink(
  responses: readonly ShapeResponse[],
  edges: readonly SectionEdge[],
  edgeIndex: number,
): DragLink | null {
  const { outwardNormal } = edges[edgeIndex];
  const candidates = responses.map(({ dimension, edgeMoves, growth }) => {
    // Shapes grow to the right and the front, so a left or back edge moves only relative to those sides.
    const shiftRate = {
      x: isLessThan(outwardNormal.x, 0) ? -growth.x : 0,
      y: isLessThan(outwardNormal.y, 0) ? -growth.y : 0,
    };
    const rates = edgeMoves.map((move, index) =>
      getDotProduct(addPoints(move, shiftRate), edges[index].outwardNormal),
    );
    return { dimension, shiftRate, rates };
  });
  const link = findMostLocal(candidates, edgeIndex);
  return link
    ? { dimension: link.dimension, rate: link.rates[edgeIndex], shiftRate: link.shiftRate }
    : null;
}

/** The dimension that typing an edge's length changes. */
export function findLengthLink(
  responses: readonly ShapeResponse[],
  edgeIndex: number,
): DimensionLink | null {
  const candidates = responses.map(({ dimension, lengthChangesMm }) => ({
    dimension,
    rates: lengthChangesMm,
  }));
  // On a tie, a leg or an arm changes, and the main depth and width keep what was typed for them.
  const link = findMostLocal(candidates.reverse(), edgeIndex);
  return link ? { dimension: link.dimension, rate: link.rates[edgeIndex] } : null;
}
