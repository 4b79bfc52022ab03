import earcut from 'earcut';

import type { Point3 } from '../../src/api/geometry/point';
import type { ExtrudedProfile, Member } from '../../src/api/model/member';

type Vector = [number, number, number];

/** A triangular prism: its six corners and four edge directions. */
interface Prism {
  corners: Vector[];
  edges: Vector[];
}

const MAX_PENETRATION_MM = 0.2;
const AXES: Vector[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

const convertToVector = ({ x, y, z }: Point3): Vector => [x, y, z];
const addVectors = (a: Vector, b: Vector, scale = 1): Vector => [
  a[0] + scale * b[0],
  a[1] + scale * b[1],
  a[2] + scale * b[2],
];
const getDot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const getCross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

function splitIntoPrisms({ pointsMm, extrusionMm }: ExtrudedProfile): Prism[] {
  const points = pointsMm.map(convertToVector);
  const extrusion = convertToVector(extrusionMm);
  const magnitudes = extrusion.map(Math.abs);
  const droppedAxis = magnitudes.indexOf(Math.max(...magnitudes));
  const indexes = earcut(
    points.flatMap((point) => point.filter((_, axis) => axis !== droppedAxis)),
  );
  return Array.from({ length: indexes.length / 3 }, (_, triangleIndex) => {
    const base = indexes
      .slice(3 * triangleIndex, 3 * triangleIndex + 3)
      .map((index) => points[index]);
    return {
      corners: [...base, ...base.map((corner) => addVectors(corner, extrusion))],
      edges: [
        ...base.map((corner, index) => addVectors(base[(index + 1) % 3], corner, -1)),
        extrusion,
      ],
    };
  });
}

function getExtent(corners: Vector[], axis: Vector): [number, number] {
  const positions = corners.map((corner) => getDot(corner, axis) / Math.hypot(...axis));
  return [Math.min(...positions), Math.max(...positions)];
}

function areExtentsApart(first: [number, number], second: [number, number]): boolean {
  return Math.min(first[1] - second[0], second[1] - first[0]) < MAX_PENETRATION_MM;
}

/** The separating axis test. */
function arePrismsColliding(first: Prism, second: Prism): boolean {
  const edges = [...first.edges, ...second.edges];
  return edges.every((edge, index) =>
    edges.slice(0, index).every((other) => {
      const axis = getCross(edge, other);
      return (
        Math.hypot(...axis) < 1e-6 ||
        !areExtentsApart(getExtent(first.corners, axis), getExtent(second.corners, axis))
      );
    }),
  );
}

/** The pairs of members whose solids intersect, of which at least one is selected. */
export function findCollisions(
  members: readonly Member[],
  isSelected: (member: Member) => boolean,
): string[] {
  const solids = members.map((member) => {
    const prisms = splitIntoPrisms(member.profile);
    const corners = prisms.flatMap((prism) => prism.corners);
    return { member, prisms, extents: AXES.map((axis) => getExtent(corners, axis)) };
  });
  return solids.flatMap((first, index) =>
    solids
      .slice(0, index)
      .filter(
        ({ extents }) =>
          !extents.some((extent, axis) => areExtentsApart(extent, first.extents[axis])),
      )
      .filter(({ member }) => isSelected(member) || isSelected(first.member))
      .filter(({ prisms }) =>
        prisms.some((prism) => first.prisms.some((other) => arePrismsColliding(prism, other))),
      )
      .map(
        ({ member }) =>
          `${first.member.type} ${first.member.id} intersects ${member.type} ${member.id}`,
      ),
  );
}
