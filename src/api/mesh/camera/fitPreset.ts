import type { Size } from '../../drawing/viewport';
import type { SceneContent } from '../buildSceneContent';
import { DECK_LAYERS } from '../layers';
import { getLayerSolids } from '../mesh';
import type { CameraPose } from './cameraPose';
import { fitCamera } from './fitCamera';
import { getPresetDirection, VIEW_PRESETS, type ViewPresetId } from './viewPresets';

/** Makes room for the house above the deck. */
const HOUSE_DROP_FRACTION = 0.06;

/** Leaves room for the layers that the user hid, so that showing one again cuts nothing off. */
export function fitPreset(presetId: ViewPresetId, content: SceneContent, size: Size): CameraPose {
  const { hiddenLayers, isContextVisible } = VIEW_PRESETS[presetId];
  const layers = DECK_LAYERS.filter((layer) => !hiddenLayers.includes(layer));
  const boxes = getLayerSolids(content.deckMesh, layers).map(({ boundsMm }) => boundsMm);
  const dropFraction = isContextVisible && content.houseWalls.length > 0 ? HOUSE_DROP_FRACTION : 0;
  return fitCamera(getPresetDirection(presetId, content), boxes, size, dropFraction);
}
