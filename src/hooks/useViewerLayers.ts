import { useMemo, useState } from 'react';

import { DECK_LAYERS, type DeckLayer } from '../api/mesh/layers';

interface ViewerLayers {
  visibleLayers: readonly DeckLayer[];
  toggleLayer: (layer: DeckLayer) => void;
  /** These are hidden only until the next call; those that the user hid stay hidden. */
  setPresetHiddenLayers: (layers: readonly DeckLayer[]) => void;
}

export function useViewerLayers(): ViewerLayers {
  const [userHiddenLayers, setUserHiddenLayers] = useState<readonly DeckLayer[]>([]);
  const [presetHiddenLayers, setPresetHiddenLayers] = useState<readonly DeckLayer[]>([]);
  const visibleLayers = useMemo(
    () =>
      DECK_LAYERS.filter(
        (layer) => !userHiddenLayers.includes(layer) && !presetHiddenLayers.includes(layer),
      ),
    [userHiddenLayers, presetHiddenLayers],
  );

  function toggleLayer(layer: DeckLayer): void {
    if (visibleLayers.includes(layer)) {
      setUserHiddenLayers([...userHiddenLayers, layer]);
    } else {
      setUserHiddenLayers(userHiddenLayers.filter((hiddenLayer) => hiddenLayer !== layer));
      setPresetHiddenLayers(presetHiddenLayers.filter((hiddenLayer) => hiddenLayer !== layer));
    }
  }

  return { visibleLayers, toggleLayer, setPresetHiddenLayers };
}
