import type { DrawingSource } from '../../drawing/drawing';
import { getExtentMm } from '../../drawing/elevationDimensions';
import { getWallLines } from '../../drawing/houseWalls';
import { getDirection, getNormal, type Point } from '../../geometry/point';
import { getRings, isPointInRegion } from '../../geometry/polygon';
import { getBoundingBox } from '../../mesh/box';
import { listDeckSolids } from '../../mesh/buildDeckMesh';
import { getCameraAxes } from '../../mesh/camera/cameraPose';
import { getPresetDirection } from '../../mesh/camera/viewPresets';
import type { MeshMaterial } from '../../mesh/materials';
import { getSolidFaces } from '../../mesh/solidFaces';
import { convertPlanPoint, dotVectors, type Vector3 } from '../../mesh/vector3';
import type { Member } from '../../model/member';
import { sortBackToFront, type ProjectedSolid } from './sortSolids';

export interface ShadedFace {
  ring: Point[];
  material: MeshMaterial;
  /** From 0, black, to 1, the material's own color. */
  brightness: number;
}

/** In page coordinates, back to front. */
export interface Isometric {
  shadows: Point[][];
  walls: Point[][];
  faces: ShadedFace[];
}

const WALL_ABOVE_DECK_MM = 1300;
/** Keeps the top of a pad that is flush with the ground. */
const CUT_MARGIN_MM = 0.1;
/** How much of a face's brightness is ambient, from above, and from the viewer's left. */
const LIGHT = { ambient: 0.78, top: 0.26, side: 0.12 };
/** Lumber runs along these, so solids that are apart on the page are mostly apart across one. */
const EDGE_DIRECTIONS: readonly Vector3[] = [
  { x: 0, y: 1, z: 0 },
  { x: 1, y: 0, z: 0 },
  { x: 0, y: 0, z: 1 },
  { x: 1, y: 0, z: 1 },
  { x: 1, y: 0, z: -1 },
];

/** The height below which a solid is hidden: by the boards for a guard post, or else by the ground. */
function getCutHeightMm(member: Member | null, { project }: DrawingSource): number {
  if (member?.type !== 'guard_post') return 0;
  return (
    project.sections.find((section) => isPointInRegion(member.startMm, section))?.elevationMm ?? 0
  );
}

function projectSolids(
  source: DrawingSource,
  projectPoint: (point: Vector3) => Point,
): ProjectedSolid[] {
  const pageAxes = EDGE_DIRECTIONS.map((direction) =>
    getNormal(getDirection({ x: 0, y: 0 }, projectPoint(direction))),
  );
  return listDeckSolids(source.model).flatMap(({ shape, material, part }) => {
    const member = part?.kind === 'member' ? part.member : null;
    if (member?.type === 'blocking') return [];
    const minHeightMm = getCutHeightMm(member, source) - CUT_MARGIN_MM;
    const cutRing = (ring: Vector3[]): Vector3[] =>
      ring.map((corner) => (corner.y < minHeightMm ? { ...corner, y: minHeightMm } : corner));
    const isCut = !member || member.type === 'guard_post';
    const visibleShape = isCut
      ? { ...shape, startRingMm: cutRing(shape.startRingMm), endRingMm: cutRing(shape.endRingMm) }
      : shape;
    const cornersMm = [...visibleShape.startRingMm, ...visibleShape.endRingMm];
    const boundsMm = getBoundingBox(cornersMm);
    if (boundsMm.max.y <= minHeightMm) return [];
    const pagePoints = cornersMm.map(projectPoint);
    return {
      material,
      memberType: member?.type ?? null,
      faces: getSolidFaces(visibleShape),
      cornersMm,
      boundsMm,
      pageExtentsMm: pageAxes.map((axis) => getExtentMm(pagePoints, axis)),
    };
  });
}

/** The deck in parallel projection, from the corner that the 3D tab opens on. */
export function drawIsometric(source: DrawingSource): Isometric {
  const { project, model } = source;
  const { sections } = project;
  const wallLines = getWallLines(sections);
  const { right, up, backward } = getCameraAxes(
    getPresetDirection('isometric', {
      houseWalls: wallLines,
      stairOpenings: model.stairs.map(({ opening }) => opening),
    }),
  );
  const projectPoint = (point: Vector3): Point => ({
    x: dotVectors(point, right),
    y: -dotVectors(point, up),
  });
  const projectPlanPoints = (points: readonly Point[], heightMm: number): Point[] =>
    points.map((point) => projectPoint(convertPlanPoint(point, heightMm)));
  const wallTopMm =
    Math.max(...sections.map(({ elevationMm }) => elevationMm)) + WALL_ABOVE_DECK_MM;
  const isFacingEye = (normal: Vector3): boolean => dotVectors(normal, backward) > 0;

  return {
    shadows: [...sections.flatMap(getRings), ...model.stairs.map(({ footprint }) => footprint)].map(
      (ring) => projectPlanPoints(ring, 0),
    ),
    walls: wallLines
      .filter(({ start, end }) =>
        isFacingEye(convertPlanPoint(getNormal(getDirection(start, end)), 0)),
      )
      .map(({ start, end }) => [
        ...projectPlanPoints([start, end], 0),
        ...projectPlanPoints([end, start], wallTopMm),
      ]),
    faces: sortBackToFront(projectSolids(source, projectPoint), backward).flatMap(
      ({ faces, material }) =>
        faces
          .filter(({ normal }) => isFacingEye(normal))
          .map(({ cornersMm, normal }) => ({
            ring: cornersMm.map(projectPoint),
            material,
            brightness:
              LIGHT.ambient + LIGHT.top * normal.y - LIGHT.side * dotVectors(normal, right),
          })),
    ),
  };
}
