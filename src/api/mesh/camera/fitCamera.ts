import { getMaxProjection, type Box } from '../box';
import { addScaledVector, scaleVector, type Vector3 } from '../vector3';
import {
  getCameraAxes,
  getHeightPerDistance,
  type CameraPose,
  type ViewDirection,
  type ViewSize,
} from './cameraPose';

const WIDTH_FILL_FRACTION = 0.92;
/** Leaves room for the controls that float over the top and bottom of the view. */
const HEIGHT_FILL_FRACTION = 0.74;

function getExtentMm(boxes: readonly Box[], direction: Vector3): number {
  return boxes.reduce((maxMm, box) => Math.max(maxMm, getMaxProjection(box, direction)), -Infinity);
}

/** The closest pose that shows all of `boxes`, centered. `boxes` must not be empty. */
export function fitCamera(
  direction: ViewDirection,
  boxes: readonly Box[],
  size: ViewSize,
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
  const vertical = fitAxis(up, heightPerDistance * HEIGHT_FILL_FRACTION);
  const depthMm =
    (getExtentMm(boxes, backward) - getExtentMm(boxes, scaleVector(backward, -1))) / 2;
  const centerMm = addScaledVector(scaleVector(right, horizontal.centerMm), up, vertical.centerMm);
  return {
    ...direction,
    targetMm: addScaledVector(centerMm, backward, depthMm),
    viewHeightMm: (Math.max(horizontal.eyeMm, vertical.eyeMm) - depthMm) * heightPerDistance,
  };
}
