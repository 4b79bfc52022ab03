import { getConvexHull } from '../geometry/convexHull';
import { addPoints, type Point, type Point3 } from '../geometry/point';
import { getSignedArea } from '../geometry/polygon';
import type { Member } from '../model/member';
import { isSameLength } from '../units/tolerance';

/** A profile that projects to less than this is seen edge-on. */
const MIN_FACE_AREA_MM2 = 1;

/** A linear map from the model to the page. */
export type Projection = (point: Point3) => Point;

/** A member's outline in a view, with a positive signed area. */
export function getSilhouette({ type, profile }: Member, projectPoint: Projection): Point[] {
  const face = profile.pointsMm.map(projectPoint);
  const sweep = projectPoint(profile.extrusionMm);
  const areaMm2 = getSignedArea(face);
  const isFaceOn = isSameLength(sweep.x, 0) && isSameLength(sweep.y, 0);
  // A hull would fill a stringer's notches.
  const hasVisibleNotches = type === 'stringer' && Math.abs(areaMm2) > MIN_FACE_AREA_MM2;
  if (isFaceOn || hasVisibleNotches) return areaMm2 > 0 ? face : face.reverse();
  return getConvexHull([...face, ...face.map((point) => addPoints(point, sweep))]);
}

export function getPlanSilhouette(member: Member): Point[] {
  return getSilhouette(member, ({ x, y }) => ({ x, y }));
}
