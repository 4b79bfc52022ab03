import { getRegionEdges, type OutlineEdge } from '../../../geometry/outline';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  interpolatePoints,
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
  // With no post the base holds the beam itself, so it stays centered under a beam along the edge.
  const { thicknessMm, depthMm } = settings.hasPosts
    ? ACTUAL_SIZES[settings.structure.postSize]
    : { thicknessMm: settings.beamWidthMm, depthMm: settings.beamWidthMm };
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
  const shiftMm = getDistance(center, post.center);
  if (shiftMm === 0) return center;
  // Any further and the post would no longer be under its beam.
  const limitedCenter = interpolatePoints(
    post.center,
    center,
    Math.min(1, (depthMm * Math.SQRT1_2) / shiftMm),
  );
  return isPointInRegion(limitedCenter, section) ? limitedCenter : post.center;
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
