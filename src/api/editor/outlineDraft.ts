import { getWallLines } from '../drawing/houseWalls';
import { DEGREES_PER_RADIAN, FULL_TURN_DEG } from '../geometry/angle';
import type { Rings } from '../geometry/halfPlane';
import { getRingEdges, type OutlineVertex } from '../geometry/outline';
import { EDGE_LENGTH_RANGE_MM } from '../geometry/outlineLimits';
import {
  getDistance,
  getDotProduct,
  movePoint,
  subtractPoints,
  type Point,
} from '../geometry/point';
import { getRings, getRingSegments } from '../geometry/polygon';
import { getDistanceToSegment, type Segment } from '../geometry/segment';
import { validateOutline } from '../geometry/validateOutline';
import { applyEdit, type ProjectEdit } from '../project/applyEdit';
import { createEdgeIds, replaceOutline } from '../project/edits/outlineEdits';
import type { ProjectError } from '../project/projectError';
import type { Project } from '../project/projectSchema';
import { isSameLength } from '../units/tolerance';
import type { SnapTargets } from './snapping';

const MIN_CORNER_COUNT = 3;
const RIGHT_ANGLE_DEG = 90;

/** An outline that is being drawn. */
export interface OutlineDraft {
  points: readonly Point[];
  isClosed: boolean;
}

export const EMPTY_DRAFT: OutlineDraft = { points: [], isClosed: false };

/** What stays while one section is redrawn. */
export interface DraftSurroundings {
  wallLines: Segment[];
  /** The other levels, and the section's own pool opening. */
  rings: Rings;
}

export type DraftStatus =
  | { kind: 'open' }
  | { kind: 'invalid'; error: ProjectError; faultyEdges: Segment[] }
  | { kind: 'valid'; edit: ProjectEdit };

function isSamePoint(first: Point, second: Point): boolean {
  return isSameLength(getDistance(first, second), 0);
}

export function canCloseDraft({ points, isClosed }: OutlineDraft): boolean {
  return !isClosed && points.length >= MIN_CORNER_COUNT;
}

/** Adding the first point again closes the outline; adding the last one again changes nothing. */
export function addDraftPoint(draft: OutlineDraft, point: Point): OutlineDraft {
  const { points, isClosed } = draft;
  const lastPoint = points.at(-1);
  if (isClosed || (lastPoint && isSamePoint(point, lastPoint))) return draft;
  if (lastPoint && isSamePoint(point, points[0])) return { points, isClosed: canCloseDraft(draft) };
  return { points: [...points, point], isClosed };
}

/** 0° runs right along the house and 90° away from it. An empty draft starts at the origin. */
export function addDraftEdge(
  draft: OutlineDraft,
  lengthMm: number,
  angleDeg: number,
): OutlineDraft {
  const start = draft.points.at(-1) ?? { x: 0, y: 0 };
  const angle = angleDeg / DEGREES_PER_RADIAN;
  const end = movePoint(start, { x: Math.cos(angle), y: Math.sin(angle) }, lengthMm);
  return addDraftPoint(addDraftPoint(draft, start), end);
}

/** The angle that `addDraftEdge` takes, to the nearest whole degree. */
export function getEdgeAngleDeg(start: Point, end: Point): number {
  const angleDeg = Math.round(Math.atan2(end.y - start.y, end.x - start.x) * DEGREES_PER_RADIAN);
  return (angleDeg + FULL_TURN_DEG) % FULL_TURN_DEG;
}

/** A right turn from the last edge. */
export function proposeEdgeAngleDeg({ points }: OutlineDraft): number {
  const [start, end] = points.slice(-2);
  return end ? (getEdgeAngleDeg(start, end) + RIGHT_ANGLE_DEG) % FULL_TURN_DEG : 0;
}

/** Takes back the last step: the closing edge, or else the last point. */
export function removeDraftPoint({ points, isClosed }: OutlineDraft): OutlineDraft {
  return { points: isClosed ? points : points.slice(0, -1), isClosed: false };
}

export function getDraftSurroundings({ sections }: Project, sectionId: string): DraftSurroundings {
  return {
    wallLines: getWallLines(sections, EDGE_LENGTH_RANGE_MM.max),
    rings: sections.flatMap((section) =>
      section.id === sectionId ? section.holes : getRings(section),
    ),
  };
}

export function getDraftSnapTargets(
  { points }: OutlineDraft,
  { wallLines, rings }: DraftSurroundings,
): SnapTargets {
  return {
    points: [...points, ...rings.flat(), ...wallLines.flatMap(({ start, end }) => [start, end])],
    edges: [
      ...wallLines,
      ...rings.flatMap(getRingSegments),
      ...getRingSegments(points).slice(0, -1),
    ],
    neighbors: points.slice(-1),
    alignmentPoints: points.slice(0, -1),
  };
}

/** Flags the edges that lie on a wall and have the deck on its outer side. */
function markHouseEdges(
  outline: readonly OutlineVertex[],
  wallLines: readonly Segment[],
): OutlineVertex[] {
  return getRingEdges(outline).map(({ start, end, direction }, index) => ({
    ...outline[index],
    isHouseEdge: wallLines.some(
      (wall) =>
        getDotProduct(direction, subtractPoints(wall.end, wall.start)) > 0 &&
        [start, end].every((point) => isSameLength(getDistanceToSegment(point, wall), 0)),
    ),
  }));
}

export function getDraftStatus(
  project: Project,
  sectionId: string,
  { points, isClosed }: OutlineDraft,
): DraftStatus {
  const edgeIds = createEdgeIds(project, sectionId, points.length);
  const ring = points.map(({ x, y }, index) => ({
    x,
    y,
    edgeId: edgeIds[index],
    isHouseEdge: false,
  }));
  const createInvalidStatus = (error: ProjectError): DraftStatus => ({
    kind: 'invalid',
    error,
    faultyEdges: getRingEdges(ring).filter(({ id }) => error.edgeIds.includes(id)),
  });

  const outline = validateOutline(ring);
  if (!outline.ok) {
    const { code, edgeIds: faultyIds } = outline.error;
    // The closing edge of an open outline is provisional, so its faults are not reported yet.
    const isDrawnFault = faultyIds.length > 0 && !faultyIds.includes(edgeIds[edgeIds.length - 1]);
    const isReported = isClosed || isDrawnFault || code === 'too_many_vertices';
    return isReported ? createInvalidStatus(outline.error) : { kind: 'open' };
  }
  if (!isClosed) return { kind: 'open' };
  const { wallLines } = getDraftSurroundings(project, sectionId);
  const edit = replaceOutline(sectionId, markHouseEdges(outline.value, wallLines));
  const result = applyEdit(project, edit);
  return result.ok ? { kind: 'valid', edit } : createInvalidStatus(result.error);
}
