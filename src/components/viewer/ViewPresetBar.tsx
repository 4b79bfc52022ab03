import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VIEW_PRESET_IDS, type ViewPresetId } from '../../api/mesh/camera/viewPresets';
import type { IconName } from '../common/Icon';
import { OptionBar } from './OptionBar';

interface ViewPresetBarProps {
  presetId: ViewPresetId;
  /** Also called for the current preset, to return to it after an orbit. */
  onSelect: (presetId: ViewPresetId) => void;
}

const PRESET_ICONS: Record<ViewPresetId, IconName> = {
  isometric: 'axis-arrow',
  top: 'arrow-collapse-down',
  front: 'home-outline',
  side: 'arrow-collapse-left',
  understructure: 'arrow-collapse-up',
};

export function ViewPresetBar({ presetId, onSelect }: ViewPresetBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionBar
      label={t('viewer.viewBar')}
      optionRole="radio"
      options={VIEW_PRESET_IDS.map((id) => ({
        label: t(`viewer.views.${id}`),
        icon: PRESET_ICONS[id],
        isChecked: id === presetId,
        onPress: () => onSelect(id),
      }))}
    />
  );
}
