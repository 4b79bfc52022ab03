// The painter's algorithm. Sorting by depth alone fails for long boards, so each two solids that
// overlap on the page are ordered by a plane that separates them.
import { findMinBy } from '../../collections';
import type { Box } from '../../mesh/box';
import type { MeshMaterial } from '../../mesh/materials';
import { dotVectors, type Vector3 } from '../../mesh/vector3';
import type { Face } from '../../mesh/writeFace';
import type { MemberType } from '../../model/member';
import type { Range } from '../../units/range';

export interface ProjectedSolid {
  material: MeshMaterial;
  memberType: MemberType | null;
  faces: Face[];
  cornersMm: Vector3[];
  boundsMm: Box;
  /** What it covers of the page, along a few directions. The first is the page's x. */
  pageExtentsMm: Range[];
}

/** Solids that interpenetrate by less than this merely touch. */
const TOUCH_TOLERANCE_MM = 0.5;
const BOX_AXES = ['y', 'x', 'z'] as const;

function isOverlappingOnPage(first: ProjectedSolid, second: ProjectedSolid): boolean {
  for (let index = 1; index < first.pageExtentsMm.length; index++) {
    const own = first.pageExtentsMm[index];
    const other = second.pageExtentsMm[index];
    if (own.max - other.min < TOUCH_TOLERANCE_MM || other.max - own.min < TOUCH_TOLERANCE_MM)
      return false;
  }
  return true;
}

/** The face of `solid` that `other` is farthest outside of. The gap is negative when none clears it. */
function findSeparatingFace(
  solid: ProjectedSolid,
  other: ProjectedSolid,
): { normal: Vector3; gapMm: number } {
  let best = { normal: solid.faces[0].normal, gapMm: -Infinity };
  for (const { normal, cornersMm } of solid.faces) {
    let nearestMm = Infinity;
    for (const corner of other.cornersMm)
      nearestMm = Math.min(nearestMm, dotVectors(corner, normal));
    const gapMm = nearestMm - dotVectors(cornersMm[0], normal);
    if (gapMm > best.gapMm && isSupportingPlane(solid, cornersMm[0], normal))
      best = { normal, gapMm };
    if (best.gapMm > -TOUCH_TOLERANCE_MM) break;
  }
  return best;
}

/** False for a face inside a notch, whose plane cuts through its own solid. */
function isSupportingPlane(
  { cornersMm }: ProjectedSolid,
  pointMm: Vector3,
  normal: Vector3,
): boolean {
  const limitMm = dotVectors(pointMm, normal) + TOUCH_TOLERANCE_MM;
  return cornersMm.every((corner) => dotVectors(corner, normal) <= limitMm);
}

/** No plane separates a stringer from the boards in its notches. */
function isCarrying(stringer: ProjectedSolid, { memberType }: ProjectedSolid): boolean {
  return stringer.memberType === 'stringer' && (memberType === 'tread' || memberType === 'riser');
}

function isBehind(first: ProjectedSolid, second: ProjectedSolid, towardEye: Vector3): boolean {
  for (const axis of BOX_AXES) {
    if (first.boundsMm.max[axis] - second.boundsMm.min[axis] < TOUCH_TOLERANCE_MM)
      return towardEye[axis] > 0;
    if (second.boundsMm.max[axis] - first.boundsMm.min[axis] < TOUCH_TOLERANCE_MM)
      return towardEye[axis] < 0;
  }
  if (isCarrying(first, second)) return true;
  if (isCarrying(second, first)) return false;
  const own = findSeparatingFace(first, second);
  if (own.gapMm > -TOUCH_TOLERANCE_MM) return dotVectors(own.normal, towardEye) > 0;
  const other = findSeparatingFace(second, first);
  return own.gapMm >= other.gapMm
    ? dotVectors(own.normal, towardEye) > 0
    : dotVectors(other.normal, towardEye) < 0;
}

interface SolidNode {
  solid: ProjectedSolid;
  /** The solids that it hides part of, and that are yet to be painted. */
  hiddenNodes: SolidNode[];
  isPainted: boolean;
}

/** Sweeps across the page, so that only solids that share some of its width are compared. */
function linkSolids(solids: readonly ProjectedSolid[], towardEye: Vector3): SolidNode[] {
  const nodes = [...solids]
    .sort((first, second) => first.pageExtentsMm[0].min - second.pageExtentsMm[0].min)
    .map((solid): SolidNode => ({ solid, hiddenNodes: [], isPainted: false }));
  nodes.forEach((node, index) => {
    const rightMm = node.solid.pageExtentsMm[0].max;
    for (let otherIndex = index + 1; otherIndex < nodes.length; otherIndex++) {
      const other = nodes[otherIndex];
      if (other.solid.pageExtentsMm[0].min >= rightMm) break;
      if (!isOverlappingOnPage(node.solid, other.solid)) continue;
      if (isBehind(node.solid, other.solid, towardEye)) other.hiddenNodes.push(node);
      else node.hiddenNodes.push(other);
    }
  });
  return nodes;
}

/** Seen from above, painting a tall solid over a low one that should hide it is the least wrong. */
function getReorderCostMm({ solid, hiddenNodes }: SolidNode): number {
  const hidden = hiddenNodes[hiddenNodes.length - 1].solid;
  return hidden.memberType === 'stringer' ? Infinity : solid.boundsMm.max.y - hidden.boundsMm.max.y;
}

/** Orders the solids so that each is painted after those that it hides. */
export function sortBackToFront(
  solids: readonly ProjectedSolid[],
  towardEye: Vector3,
): ProjectedSolid[] {
  const ordered: ProjectedSolid[] = [];
  // A depth-first search with its own stack, because a chain of solids can be thousands long.
  for (const root of linkSolids(solids, towardEye)) {
    const stack = root.isPainted ? [] : [root];
    while (stack.length > 0) {
      const node = stack[stack.length - 1];
      const hidden = node.hiddenNodes.at(-1);
      if (!hidden) {
        node.isPainted = true;
        ordered.push(node.solid);
        stack.pop();
      } else if (hidden.isPainted) {
        node.hiddenNodes.pop();
      } else if (stack.includes(hidden)) {
        // These solids hide one another in a cycle, so one link has to go.
        const cheapest = findMinBy(stack.slice(stack.indexOf(hidden)), getReorderCostMm) ?? node;
        cheapest.hiddenNodes.pop();
        stack.length = stack.indexOf(cheapest) + 1;
      } else {
        stack.push(hidden);
      }
    }
  }
  return ordered;
}
