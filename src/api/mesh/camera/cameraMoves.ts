import type { Size } from '../../drawing/viewport';
import { FULL_TURN_DEG } from '../../geometry/angle';
import type { Point } from '../../geometry/point';
import { clampToRange, type Range } from '../../units/range';
import {
  addScaledVector,
  dotVectors,
  interpolateVectors,
  subtractVectors,
  type Vector3,
} from '../vector3';
import {
  getCameraAxes,
  getHeightPerDistance,
  PERSPECTIVE_FIELD_OF_VIEW_DEG,
  unprojectPoint,
  type CameraPose,
} from './cameraPose';

/** Which angle an orbit may change: both, only the azimuth, or only the elevation. */
export const ORBIT_MODES = ['free', 'azimuth', 'elevation'] as const;
export type OrbitMode = (typeof ORBIT_MODES)[number];

const ORBIT_DEG_PER_POINT = 0.4;
const ELEVATION_RANGE_DEG: Range = { min: -90, max: 90 };
const MIN_VIEW_HEIGHT_MM = 300;
const MAX_VIEW_HEIGHT_IN_DECK_RADII = 12;

/** The deck follows the finger. Leaving a flat view brings the perspective back gradually. */
export function orbitCamera(pose: CameraPose, drag: Point, mode: OrbitMode): CameraPose {
  const turnDeg = mode === 'elevation' ? 0 : -drag.x * ORBIT_DEG_PER_POINT;
  const tiltDeg = mode === 'azimuth' ? 0 : drag.y * ORBIT_DEG_PER_POINT;
  return {
    ...pose,
    azimuthDeg: pose.azimuthDeg + turnDeg,
    elevationDeg: clampToRange(pose.elevationDeg + tiltDeg, ELEVATION_RANGE_DEG),
    fieldOfViewDeg: Math.min(
      pose.fieldOfViewDeg + Math.abs(tiltDeg),
      PERSPECTIVE_FIELD_OF_VIEW_DEG,
    ),
  };
}

export function panCamera(pose: CameraPose, size: Size, drag: Point): CameraPose {
  const newCenter = { x: size.width / 2 - drag.x, y: size.height / 2 - drag.y };
  return { ...pose, targetMm: unprojectPoint(pose, size, newCenter) };
}

/** Magnifies by `scale`, keeping what is at `focalPoint` in the same screen position. */
export function zoomCamera(
  pose: CameraPose,
  size: Size,
  { scale, focalPoint }: { scale: number; focalPoint: Point },
  deckRadiusMm: number,
): CameraPose {
  const viewHeightMm = clampToRange(pose.viewHeightMm / scale, {
    min: MIN_VIEW_HEIGHT_MM,
    max: deckRadiusMm * MAX_VIEW_HEIGHT_IN_DECK_RADII,
  });
  const focusMm = unprojectPoint(pose, size, focalPoint);
  const targetMm = interpolateVectors(focusMm, pose.targetMm, viewHeightMm / pose.viewHeightMm);
  return { ...pose, targetMm, viewHeightMm };
}

/** Moves the target to the depth of `pointMm` without changing the image. */
export function refocusCamera(pose: CameraPose, pointMm: Vector3): CameraPose {
  const { backward } = getCameraAxes(pose);
  const offsetMm = dotVectors(subtractVectors(pointMm, pose.targetMm), backward);
  return {
    ...pose,
    targetMm: addScaledVector(pose.targetMm, backward, offsetMm),
    viewHeightMm: pose.viewHeightMm - offsetMm * getHeightPerDistance(pose),
  };
}

/** Turns the shorter way around. */
export function interpolatePoses(start: CameraPose, end: CameraPose, fraction: number): CameraPose {
  const interpolateValues = (first: number, second: number): number =>
    first + (second - first) * fraction;
  const turnCount = Math.round((start.azimuthDeg - end.azimuthDeg) / FULL_TURN_DEG);
  return {
    azimuthDeg: interpolateValues(start.azimuthDeg - turnCount * FULL_TURN_DEG, end.azimuthDeg),
    elevationDeg: interpolateValues(start.elevationDeg, end.elevationDeg),
    fieldOfViewDeg: interpolateValues(start.fieldOfViewDeg, end.fieldOfViewDeg),
    targetMm: interpolateVectors(start.targetMm, end.targetMm, fraction),
    viewHeightMm: interpolateValues(start.viewHeightMm, end.viewHeightMm),
  };
}
