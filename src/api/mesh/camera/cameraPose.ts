import type { Size } from '../../drawing/viewport';
import { DEGREES_PER_RADIAN } from '../../geometry/angle';
import type { Point } from '../../geometry/point';
import type { Range } from '../../units/range';
import { getMaxProjection, type Box } from '../box';
import type { Ray } from '../pickSolid';
import {
  addScaledVector,
  crossVectors,
  dotVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../vector3';

export interface ViewDirection {
  /** 0 looks at the house from the yard; 90 looks from the right of the plan. */
  azimuthDeg: number;
  /** Positive from above. */
  elevationDeg: number;
  /** Vertical. A narrow one looks like a parallel projection. */
  fieldOfViewDeg: number;
}

export interface CameraPose extends ViewDirection {
  /** The center of the view and of the orbit. */
  targetMm: Vector3;
  /** The height of what is in view at the target's distance. */
  viewHeightMm: number;
}

interface CameraAxes {
  right: Vector3;
  up: Vector3;
  /** From the target toward the eye. */
  backward: Vector3;
}

export const PERSPECTIVE_FIELD_OF_VIEW_DEG = 30;
/** Android's depth buffer has 16 bits; with a closer near plane, joists show through the boards. */
const MIN_NEAR_TO_TARGET_RATIO = 0.2;
const DEPTH_MARGIN_MM = 100;

export function getCameraAxes({ azimuthDeg, elevationDeg }: ViewDirection): CameraAxes {
  const azimuthRad = azimuthDeg / DEGREES_PER_RADIAN;
  const elevationRad = elevationDeg / DEGREES_PER_RADIAN;
  const right = { x: Math.cos(azimuthRad), y: 0, z: -Math.sin(azimuthRad) };
  const backward = {
    x: Math.sin(azimuthRad) * Math.cos(elevationRad),
    y: Math.sin(elevationRad),
    z: Math.cos(azimuthRad) * Math.cos(elevationRad),
  };
  return { right, up: crossVectors(backward, right), backward };
}

/** The height in view per unit of distance from the eye. */
export function getHeightPerDistance({ fieldOfViewDeg }: ViewDirection): number {
  return 2 * Math.tan(fieldOfViewDeg / DEGREES_PER_RADIAN / 2);
}

export function getEyeDistanceMm(pose: CameraPose): number {
  return pose.viewHeightMm / getHeightPerDistance(pose);
}

export function getEyePosition(pose: CameraPose): Vector3 {
  return addScaledVector(pose.targetMm, getCameraAxes(pose).backward, getEyeDistanceMm(pose));
}

/** The near and far planes, as close around `boundsMm` as they can be. */
export function getDepthRangeMm(pose: CameraPose, boundsMm: Box): Range {
  const { backward } = getCameraAxes(pose);
  const eyeMm = dotVectors(getEyePosition(pose), backward);
  const nearestMm = eyeMm - getMaxProjection(boundsMm, backward);
  const farthestMm = eyeMm + getMaxProjection(boundsMm, scaleVector(backward, -1));
  const min = Math.max(
    nearestMm - DEPTH_MARGIN_MM,
    getEyeDistanceMm(pose) * MIN_NEAR_TO_TARGET_RATIO,
  );
  return { min, max: Math.max(farthestMm, min) + DEPTH_MARGIN_MM };
}

/** The point at the target's distance that appears at `screenPoint`. */
export function unprojectPoint(pose: CameraPose, size: Size, screenPoint: Point): Vector3 {
  const { right, up } = getCameraAxes(pose);
  const mmPerPoint = pose.viewHeightMm / size.height;
  const rightMm = (screenPoint.x - size.width / 2) * mmPerPoint;
  const upMm = (size.height / 2 - screenPoint.y) * mmPerPoint;
  return addScaledVector(addScaledVector(pose.targetMm, right, rightMm), up, upMm);
}

/** Starts at the closest near plane, so that it misses what is too close to be drawn. */
export function getScreenRay(pose: CameraPose, size: Size, screenPoint: Point): Ray {
  const eyeMm = getEyePosition(pose);
  const offsetMm = subtractVectors(unprojectPoint(pose, size, screenPoint), eyeMm);
  return {
    originMm: addScaledVector(eyeMm, offsetMm, MIN_NEAR_TO_TARGET_RATIO),
    direction: normalizeVector(offsetMm),
  };
}
