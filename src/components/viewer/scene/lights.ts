import { DirectionalLight, HemisphereLight, type Camera } from 'three';

import { getBoxCenter, getBoxRadius, type Box } from '../../../api/mesh/box';
import { getCameraAxes, type ViewDirection } from '../../../api/mesh/camera/cameraPose';
import { addScaledVector } from '../../../api/mesh/vector3';

const SKY = { color: '#F1F5FF', groundColor: '#CFC6B8', intensity: 1.55 };
const SUN = { color: '#FFF5E4', intensity: 1.75, elevationDeg: 52, azimuthOffsetDeg: 68 };
const FILL = { color: '#FFFFFF', intensity: 0.6, position: { x: -0.45, y: -0.1, z: 1 } };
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
export function attachFillLight(camera: Camera): void {
  const light = new DirectionalLight(FILL.color, FILL.intensity);
  light.position.copy(FILL.position);
  camera.add(light, light.target);
}
