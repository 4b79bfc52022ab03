import { DirectionalLight, HemisphereLight, type Camera } from 'three';

import { getBoxCenter, getBoxRadius, type Box } from '../../../api/mesh/box';
import { getCameraAxes, type ViewDirection } from '../../../api/mesh/camera/cameraPose';
import { addScaledVector } from '../../../api/mesh/vector3';
import { clampToRange } from '../../../api/units/range';

const SKY = { color: '#F1F5FF', groundColor: '#F4EEE6', intensity: 1.3 };
const SUN = { color: '#FFF8EE', intensity: 2.25, elevationDeg: 52, azimuthOffsetDeg: 68 };
const FILL = { color: '#FFFFFF', position: { x: -0.3, y: -0.55, z: 1 } };
/** From below, the fill light is brighter, because the sun reaches nothing that is in view. */
const FILL_INTENSITY = { min: 0.75, max: 2.1, perDegreeBelow: 0.045 };
const SHADOW_MAP_SIZE = 2048;
const SHADOW_BLUR_TEXELS = 3;
const SHADOW_NORMAL_BIAS_TEXELS = 2;

export function createSkyLight(): HemisphereLight {
  return new HemisphereLight(SKY.color, SKY.groundColor, SKY.intensity);
}

/** Shines across the line of sight of `view`, so that the deck's shadow falls where it is seen. */
export function createSun(deckBoundsMm: Box, view: ViewDirection): DirectionalLight {
  const centerMm = getBoxCenter(deckBoundsMm);
  const radiusMm = getBoxRadius(deckBoundsMm);
  const azimuthDeg = view.azimuthDeg - Math.sign(view.azimuthDeg) * SUN.azimuthOffsetDeg;
  const { backward } = getCameraAxes({ ...view, azimuthDeg, elevationDeg: SUN.elevationDeg });

  const sun = new DirectionalLight(SUN.color, SUN.intensity);
  sun.position.copy(addScaledVector(centerMm, backward, radiusMm));
  sun.target.position.copy(centerMm);
  sun.castShadow = true;
  const { shadow } = sun;
  shadow.autoUpdate = false;
  shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
  shadow.radius = SHADOW_BLUR_TEXELS;
  shadow.normalBias = (SHADOW_NORMAL_BIAS_TEXELS * 2 * radiusMm) / SHADOW_MAP_SIZE;
  // The far plane is a diameter behind the deck, to take in the ground that the shadow falls on.
  Object.assign(shadow.camera, {
    left: -radiusMm,
    right: radiusMm,
    top: radiusMm,
    bottom: -radiusMm,
    near: 0,
    far: 4 * radiusMm,
  });
  return sun;
}

/** Lights whatever the camera faces, off center, so that faces differ in shade and from below. */
export function attachFillLight(camera: Camera): DirectionalLight {
  const light = new DirectionalLight(FILL.color);
  light.position.copy(FILL.position);
  camera.add(light, light.target);
  return light;
}

export function getFillIntensity({ elevationDeg }: ViewDirection): number {
  return clampToRange(
    FILL_INTENSITY.min - elevationDeg * FILL_INTENSITY.perDegreeBelow,
    FILL_INTENSITY,
  );
}
