import { getRegionEdges, type OutlineEdge } from '../../../geometry/outline';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  movePoint,
  type Point,
} from '../../../geometry/point';
import { isPointInRegion } from '../../../geometry/polygon';
import { getDistanceToSegment, getSignedDistance } from '../../../geometry/segment';
import { ACTUAL_SIZES } from '../../../lumber/sizes';
import type { Section } from '../../../project/sectionSchema';
import { POSITION_TOLERANCE_MM, type FrameSettings } from '../frameSettings';
import type { Post } from './placePosts';

function findInsideCenter(
  post: Post,
  section: Section,
  edges: readonly OutlineEdge[],
  settings: FrameSettings,
): Point {
  const { thicknessMm, depthMm } = ACTUAL_SIZES[settings.structure.postSize];
  const nearEdges = edges.filter((edge) => {
    const distanceMm = getDistanceToSegment(post.center, edge);
    return (
      distanceMm < depthMm &&
      distanceMm <= getSignedDistance(post.center, edge) + POSITION_TOLERANCE_MM
    );
  });
  let center = post.center;
  // Twice, because moving away from one edge of a corner can move toward the other.
  for (const edge of [...nearEdges, ...nearEdges]) {
    const reachMm =
      (Math.abs(getDotProduct(post.direction, edge.inwardNormal)) * thicknessMm +
        Math.abs(getCrossProduct(post.direction, edge.inwardNormal)) * depthMm) /
      2;
    center = movePoint(
      center,
      edge.inwardNormal,
      Math.max(0, reachMm - getSignedDistance(center, edge)),
    );
  }
  const isStillUnderBeam = getDistance(center, post.center) <= (depthMm + settings.beamWidthMm) / 2;
  return nearEdges.length > 0 && isStillUnderBeam && isPointInRegion(center, section)
    ? center
    : post.center;
}

/** Moves each post that stands under an edge or a corner, in place, until its faces are inside the outline. */
export function movePostsInside(
  posts: readonly Post[],
  section: Section,
  settings: FrameSettings,
): void {
  const edges = getRegionEdges(section);
  for (const post of posts) post.center = findInsideCenter(post, section, edges, settings);
}
