import {
  BackSide,
  Color,
  Mesh,
  PerspectiveCamera,
  Scene,
  Vector3,
  type MeshLambertMaterialParameters,
} from 'three';

import { mergeBoxes, type Box } from '../../../api/mesh/box';
import { getFailedCodes, type SceneContent } from '../../../api/mesh/buildSceneContent';
import {
  getCameraAxes,
  getDepthRangeMm,
  getEyePosition,
  type CameraPose,
} from '../../../api/mesh/camera/cameraPose';
import { getPresetDirection } from '../../../api/mesh/camera/viewPresets';
import { getContextOpacities } from '../../../api/mesh/context/contextOpacities';
import type { ContextLayer, DeckLayer } from '../../../api/mesh/layers';
import type { DeckPart, MeshSolid } from '../../../api/mesh/mesh';
import { getVertexFinishes } from '../../../api/mesh/vertexFinishes';
import { createLayerGeometries } from './createLayerGeometries';
import { createMaterial } from './createMaterial';
import { attachFillLight, createSkyLight, createSun, getFillIntensity } from './lights';
import { DECK_SHADER, GROUND_SHADER, HOUSE_SHADER, SOIL_SHADER } from './shaders';

export interface SceneAppearance {
  visibleLayers: readonly DeckLayer[];
  isContextVisible: boolean;
  selectedSolid: MeshSolid | null;
  backgroundColor: string;
  isDark: boolean;
}

export interface DeckScene {
  /** Each mesh in it is named for its layer. */
  scene: Scene;
  camera: PerspectiveCamera;
  /** Sets only uniforms and flags: it builds and uploads nothing. */
  prepareFrame: (appearance: SceneAppearance, pose: CameraPose, aspectRatio: number) => void;
  dispose: () => void;
}

interface ContextStyle {
  shader: string;
  maxOpacity: number;
  /** Multiplies the layer's colors in dark mode. The deck keeps its true colors. */
  darkTint: string;
  parameters?: MeshLambertMaterialParameters;
}

const HOUSE_STYLE: ContextStyle = { shader: HOUSE_SHADER, maxOpacity: 1, darkTint: '#9097A0' };
/** The ground is translucent, so that the footings show to their depth. */
const CONTEXT_STYLES: Record<ContextLayer, ContextStyle> = {
  soil: {
    shader: SOIL_SHADER,
    maxOpacity: 0.6,
    darkTint: '#B0B0B0',
    parameters: { side: BackSide, depthWrite: false },
  },
  ground: {
    shader: GROUND_SHADER,
    maxOpacity: 0.72,
    darkTint: '#66706E',
    parameters: { depthWrite: false },
  },
  house: HOUSE_STYLE,
  roof: HOUSE_STYLE,
};
/** Little light gets between the joists, and the contrast sets them off from below. */
const BOARD_UNDERSIDE_SHADE = 0.84;
const NO_SOLID_ID = -1;

function positionCamera(
  camera: PerspectiveCamera,
  pose: CameraPose,
  aspect: number,
  boundsMm: Box,
): void {
  const { min: near, max: far } = getDepthRangeMm(pose, boundsMm);
  Object.assign(camera, { fov: pose.fieldOfViewDeg, aspect, near, far });
  camera.position.copy(getEyePosition(pose));
  camera.up.copy(getCameraAxes(pose).up);
  camera.lookAt(new Vector3().copy(pose.targetMm));
  camera.updateProjectionMatrix();
}

export function createDeckScene(content: SceneContent): DeckScene {
  const { deckMesh, contextMesh, houseWalls } = content;
  const sceneBoundsMm = mergeBoxes([deckMesh.boundsMm, contextMesh.boundsMm]);
  const isFailed = (part: DeckPart): boolean => getFailedCodes(content, part).length > 0;
  const selectedSolidId = { value: NO_SOLID_ID };

  const deckObjects = createLayerGeometries(deckMesh, getVertexFinishes(deckMesh, isFailed)).map(
    ({ layer, geometry }) => {
      const undersideShade = { value: layer === 'boards' ? BOARD_UNDERSIDE_SHADE : 0 };
      const material = createMaterial(DECK_SHADER, {}, { selectedSolidId, undersideShade });
      return Object.assign(new Mesh(geometry, material), {
        name: layer,
        castShadow: true,
        receiveShadow: true,
      });
    },
  );
  const contextObjects = createLayerGeometries(
    contextMesh,
    getVertexFinishes(contextMesh, isFailed),
  ).map(({ layer, geometry }, renderOrder) => {
    const { shader, parameters } = CONTEXT_STYLES[layer];
    const material = createMaterial(shader, { transparent: true, ...parameters });
    return Object.assign(new Mesh(geometry, material), {
      name: layer,
      renderOrder,
      receiveShadow: true,
    });
  });

  const camera = new PerspectiveCamera();
  const fillLight = attachFillLight(camera);
  const sun = createSun(deckMesh.boundsMm, getPresetDirection('isometric', content));
  sun.shadow.needsUpdate = true;
  const background = new Color();
  const scene = Object.assign(new Scene(), { background });
  scene.add(camera, createSkyLight(), sun, sun.target, ...deckObjects, ...contextObjects);

  function showDeckLayers(visibleLayers: readonly DeckLayer[]): void {
    for (const object of deckObjects) {
      const isVisible = visibleLayers.includes(object.name);
      if (object.visible !== isVisible) sun.shadow.needsUpdate = true;
      object.visible = isVisible;
    }
  }

  function fadeContext({ isContextVisible, isDark }: SceneAppearance, pose: CameraPose): void {
    const opacities = getContextOpacities(houseWalls, pose);
    for (const object of contextObjects) {
      const { maxOpacity, darkTint } = CONTEXT_STYLES[object.name];
      object.visible = isContextVisible && opacities[object.name] > 0;
      object.material.opacity = maxOpacity * opacities[object.name];
      object.material.color.set(isDark ? darkTint : 'white');
    }
  }

  return {
    scene,
    camera,
    prepareFrame: (appearance, pose, aspectRatio) => {
      background.set(appearance.backgroundColor);
      selectedSolidId.value = appearance.selectedSolid?.firstVertex ?? NO_SOLID_ID;
      showDeckLayers(appearance.visibleLayers);
      fadeContext(appearance, pose);
      fillLight.intensity = getFillIntensity(pose);
      positionCamera(
        camera,
        pose,
        aspectRatio,
        appearance.isContextVisible ? sceneBoundsMm : deckMesh.boundsMm,
      );
    },
    dispose: () => {
      sun.dispose();
      for (const { geometry, material } of [...deckObjects, ...contextObjects]) {
        geometry.dispose();
        material.dispose();
      }
    },
  };
}
