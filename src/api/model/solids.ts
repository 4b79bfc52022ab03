// The shapes that decking, stairs and guards are cut to. A side profile is a ring whose x runs
// along the local x axis and whose y is the height above grade. A slope is the fall per unit of x.
import { DEGREES_PER_RADIAN } from '../geometry/angle';
import { CONTACT_TOLERANCE_MM } from '../geometry/halfPlane';
import type { LocalAxes } from '../geometry/localAxes';
import type { Point, Point3 } from '../geometry/point';
import { getBounds, type Bounds } from '../geometry/polygon';
import type { Range } from '../units/range';
import { SQUARE_CUTS, type ExtrudedProfile, type UnmarkedMember } from './member';

export type Solid = Pick<
  UnmarkedMember,
  'lengthMm' | 'cutAnglesDeg' | 'startMm' | 'endMm' | 'profile'
>;

export function getModelPoint(axes: LocalAxes, x: number, y: number, z: number): Point3 {
  const { origin, xAxis, yAxis } = axes;
  return { x: origin.x + xAxis.x * x + yAxis.x * y, y: origin.y + xAxis.y * x + yAxis.y * y, z };
}

export function getSlopeAngleDeg(slope: number): number {
  return Math.atan(slope) * DEGREES_PER_RADIAN;
}

/** Sweeps a side profile along the local y axis. */
export function extrudeSideProfile(
  axes: LocalAxes,
  sideProfile: readonly Point[],
  minY: number,
  maxY: number,
): ExtrudedProfile {
  return {
    pointsMm: sideProfile.map((point) => getModelPoint(axes, point.x, minY, point.y)),
    extrusionMm: { x: axes.yAxis.x * (maxY - minY), y: axes.yAxis.y * (maxY - minY), z: 0 },
  };
}

/** The angle off square of the widest cut that reaches `endX`. */
function getEndCutDeg(ring: readonly Point[], endX: number): number {
  let widthMm = CONTACT_TOLERANCE_MM;
  let setbackMm = 0;
  let start = ring[ring.length - 1];
  for (const end of ring) {
    const edgeWidthMm = Math.abs(end.y - start.y);
    if (
      edgeWidthMm > widthMm &&
      Math.min(Math.abs(start.x - endX), Math.abs(end.x - endX)) < CONTACT_TOLERANCE_MM
    ) {
      widthMm = edgeWidthMm;
      setbackMm = Math.abs(end.x - start.x);
    }
    start = end;
  }
  return setbackMm < CONTACT_TOLERANCE_MM ? 0 : getSlopeAngleDeg(setbackMm / widthMm);
}

/** A level piece whose grain runs along the local x axis, from its local plan ring. */
export function createLevelSolid(
  axes: LocalAxes,
  ring: readonly Point[],
  bottomMm: number,
  heightMm: number,
): Solid {
  const { minX, minY, maxX, maxY } = getBounds(ring);
  return {
    lengthMm: maxX - minX,
    cutAnglesDeg: [getEndCutDeg(ring, minX), getEndCutDeg(ring, maxX)],
    startMm: getModelPoint(axes, minX, (minY + maxY) / 2, bottomMm + heightMm / 2),
    endMm: getModelPoint(axes, maxX, (minY + maxY) / 2, bottomMm + heightMm / 2),
    profile: {
      pointsMm: ring.map((point) => getModelPoint(axes, point.x, point.y, bottomMm)),
      extrusionMm: { x: 0, y: 0, z: heightMm },
    },
  };
}

/** A plumb piece with a square foot. Its top is at `heightsMm.max` at `minX` and falls by `slope`. */
export function createPlumbSolid(
  axes: LocalAxes,
  { minX, minY, maxX, maxY }: Bounds,
  heightsMm: Range,
  slope = 0,
): Solid {
  const { min: bottomMm, max: topMm } = heightsMm;
  const lengthMm = topMm - bottomMm;
  const startMm = getModelPoint(axes, (minX + maxX) / 2, (minY + maxY) / 2, bottomMm);
  const endMm = { x: startMm.x, y: startMm.y, z: topMm };
  if (slope === 0) {
    const pointsMm = [
      getModelPoint(axes, minX, minY, bottomMm),
      getModelPoint(axes, maxX, minY, bottomMm),
      getModelPoint(axes, maxX, maxY, bottomMm),
      getModelPoint(axes, minX, maxY, bottomMm),
    ];
    const profile = { pointsMm, extrusionMm: { x: 0, y: 0, z: lengthMm } };
    return { lengthMm, cutAnglesDeg: SQUARE_CUTS, startMm, endMm, profile };
  }
  const sideProfile = [
    { x: minX, y: bottomMm },
    { x: maxX, y: bottomMm },
    { x: maxX, y: topMm - slope * (maxX - minX) },
    { x: minX, y: topMm },
  ];
  const profile = extrudeSideProfile(axes, sideProfile, minY, maxY);
  return { lengthMm, cutAnglesDeg: [0, getSlopeAngleDeg(slope)], startMm, endMm, profile };
}

/** A sloping piece with two plumb cuts. `heightsMm` is the extent of the cut at `minX`. */
export function createSlopedSolid(
  axes: LocalAxes,
  { minX, minY, maxX, maxY }: Bounds,
  heightsMm: Range,
  slope: number,
): Solid {
  const { min: bottomMm, max: topMm } = heightsMm;
  const fallMm = slope * (maxX - minX);
  const angleDeg = getSlopeAngleDeg(slope);
  const sideProfile = [
    { x: minX, y: bottomMm },
    { x: maxX, y: bottomMm - fallMm },
    { x: maxX, y: topMm - fallMm },
    { x: minX, y: topMm },
  ];
  return {
    lengthMm: (maxX - minX + slope * (fallMm + topMm - bottomMm)) / Math.hypot(1, slope),
    cutAnglesDeg: [angleDeg, angleDeg],
    startMm: getModelPoint(axes, minX, (minY + maxY) / 2, (bottomMm + topMm) / 2),
    endMm: getModelPoint(axes, maxX, (minY + maxY) / 2, (bottomMm + topMm) / 2 - fallMm),
    profile: extrudeSideProfile(axes, sideProfile, minY, maxY),
  };
}

/** A level, square-cut piece whose grain runs along the local y axis, over `spanMm`. */
export function createCrosswiseSolid(
  axes: LocalAxes,
  sideProfile: readonly Point[],
  spanMm: Range,
): Solid {
  const { minX, minY: bottomMm, maxX, maxY: topMm } = getBounds(sideProfile);
  return {
    lengthMm: spanMm.max - spanMm.min,
    cutAnglesDeg: SQUARE_CUTS,
    startMm: getModelPoint(axes, (minX + maxX) / 2, spanMm.min, (bottomMm + topMm) / 2),
    endMm: getModelPoint(axes, (minX + maxX) / 2, spanMm.max, (bottomMm + topMm) / 2),
    profile: extrudeSideProfile(axes, sideProfile, spanMm.min, spanMm.max),
  };
}
