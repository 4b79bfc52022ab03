import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DECK_LAYERS, type DeckLayer } from '../../api/mesh/layers';
import { OptionBar } from './OptionBar';

interface LayerBarProps {
  visibleLayers: readonly DeckLayer[];
  onToggle: (layer: DeckLayer) => void;
}

export function LayerBar({ visibleLayers, onToggle }: LayerBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionBar
      label={t('viewer.layerBar')}
      optionRole="switch"
      options={DECK_LAYERS.map((layer) => ({
        label: t(`viewer.layers.${layer}`),
        icon: visibleLayers.includes(layer) ? 'eye-outline' : 'eye-off-outline',
        isChecked: visibleLayers.includes(layer),
        onPress: () => onToggle(layer),
      }))}
    />
  );
}
