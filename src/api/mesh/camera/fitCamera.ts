import type { Size } from '../../drawing/viewport';
import { getMaxProjection, type Box } from '../box';
import { addScaledVector, scaleVector, type Vector3 } from '../vector3';
import {
  getCameraAxes,
  getHeightPerDistance,
  type CameraPose,
  type ViewDirection,
} from './cameraPose';

const WIDTH_FILL_FRACTION = 0.92;
/** In points. The camera toolbar floats over the top of the view. */
const TOP_MARGIN = 66;
const BOTTOM_MARGIN = 18;
const MIN_HEIGHT_FILL_FRACTION = 0.5;

function getExtentMm(boxes: readonly Box[], direction: Vector3): number {
  return boxes.reduce((maxMm, box) => Math.max(maxMm, getMaxProjection(box, direction)), -Infinity);
}

/**
 * The closest pose that shows all of `boxes`, which must not be empty. They are centered, and then
 * lowered into any spare room by at most `maxDropFraction` of the view's height.
 */
export function fitCamera(
  direction: ViewDirection,
  boxes: readonly Box[],
  size: Size,
  maxDropFraction = 0,
): CameraPose {
  const { right, up, backward } = getCameraAxes(direction);
  const heightPerDistance = getHeightPerDistance(direction);

  /** Moves two opposite planes of the view frustum in until they touch; the eye is where they meet. */
  function fitAxis(axis: Vector3, spanPerDistance: number): { centerMm: number; eyeMm: number } {
    const tilt = scaleVector(backward, spanPerDistance / 2);
    const positiveMm = getExtentMm(boxes, addScaledVector(tilt, axis, 1));
    const negativeMm = getExtentMm(boxes, addScaledVector(tilt, axis, -1));
    return {
      centerMm: (positiveMm - negativeMm) / 2,
      eyeMm: (positiveMm + negativeMm) / spanPerDistance,
    };
  }

  const horizontal = fitAxis(
    right,
    heightPerDistance * (size.width / size.height) * WIDTH_FILL_FRACTION,
  );
  const heightFillFraction = Math.max(
    1 - (TOP_MARGIN + BOTTOM_MARGIN) / size.height,
    MIN_HEIGHT_FILL_FRACTION,
  );
  const vertical = fitAxis(up, heightPerDistance * heightFillFraction);
  const depthMm =
    (getExtentMm(boxes, backward) - getExtentMm(boxes, scaleVector(backward, -1))) / 2;
  const eyeMm = Math.max(horizontal.eyeMm, vertical.eyeMm);
  const viewHeightMm = (eyeMm - depthMm) * heightPerDistance;
  const spareHeightMm = (eyeMm - vertical.eyeMm) * heightPerDistance * heightFillFraction;
  const marginOffsetMm = ((TOP_MARGIN - BOTTOM_MARGIN) / 2) * (viewHeightMm / size.height);
  const dropMm = marginOffsetMm + Math.min(spareHeightMm / 2, viewHeightMm * maxDropFraction);
  const centerMm = addScaledVector(
    scaleVector(right, horizontal.centerMm),
    up,
    vertical.centerMm + dropMm,
  );
  return {
    ...direction,
    targetMm: addScaledVector(centerMm, backward, depthMm),
    viewHeightMm,
  };
}
