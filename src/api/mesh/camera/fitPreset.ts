import type { SceneContent } from '../buildSceneContent';
import { DECK_LAYERS } from '../layers';
import { getLayerSolids } from '../mesh';
import type { CameraPose, ViewSize } from './cameraPose';
import { fitCamera } from './fitCamera';
import { getPresetDirection, VIEW_PRESETS, type ViewPresetId } from './viewPresets';

/** Leaves room for the layers that the user hid, so that showing one again cuts nothing off. */
export function fitPreset(
  presetId: ViewPresetId,
  content: SceneContent,
  size: ViewSize,
): CameraPose {
  const layers = DECK_LAYERS.filter(
    (layer) => !VIEW_PRESETS[presetId].hiddenLayers.includes(layer),
  );
  const boxes = getLayerSolids(content.deckMesh, layers).map(({ boundsMm }) => boundsMm);
  return fitCamera(getPresetDirection(presetId, content), boxes, size);
}
