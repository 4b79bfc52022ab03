import { getSignedDistance, type Segment } from '../../geometry/segment';
import { clampToRange } from '../../units/range';
import { getEyeDistanceMm, getEyePosition, type CameraPose } from '../camera/cameraPose';
import type { ContextLayer } from '../layers';

/** The values between which a layer fades. */
interface Fade {
  hidden: number;
  opaque: number;
}

/** Of the sine of the angle between a wall and the eye, which is negative behind the wall. */
const HOUSE_FADE: Fade = { hidden: -0.16, opaque: -0.03 };
const MIN_HOUSE_OPACITY = 0.12;
const ROOF_FADE_DEG: Fade = { hidden: 78, opaque: 62 };
const GROUND_FADE_DEG: Fade = { hidden: 0, opaque: 6 };
const SOIL_FADE_DEG: Fade = { hidden: 8, opaque: 0 };

function getOpacity(value: number, { hidden, opaque }: Fade): number {
  return clampToRange((value - hidden) / (opaque - hidden), { min: 0, max: 1 });
}

/**
 * Fades whatever would hide the deck: the house from behind, its eaves from above and the ground from
 * below. The soil shows the grade in a level view, where the ground is seen edge-on.
 */
export function getContextOpacities(
  walls: readonly Segment[],
  pose: CameraPose,
): Record<ContextLayer, number> {
  const { x, z } = getEyePosition(pose);
  const wallDistanceMm = Math.min(...walls.map((wall) => getSignedDistance({ x, y: z }, wall)));
  const houseOpacity = getOpacity(wallDistanceMm / getEyeDistanceMm(pose), HOUSE_FADE);
  return {
    soil: getOpacity(Math.abs(pose.elevationDeg), SOIL_FADE_DEG),
    ground: getOpacity(pose.elevationDeg, GROUND_FADE_DEG),
    house: Math.max(houseOpacity, MIN_HOUSE_OPACITY),
    roof: houseOpacity * getOpacity(pose.elevationDeg, ROOF_FADE_DEG),
  };
}
