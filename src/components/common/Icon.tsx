import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import { useColors, type ColorToken } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible label. */
export const Icon = memo(function Icon({
  name,
  color = 'text',
  size = 24,
}: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
});
