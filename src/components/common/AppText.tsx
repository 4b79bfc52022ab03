import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, useColors, type ColorToken } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorToken;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  // Inter's tabular set also widens the hyphen, which looks wrong between words.
  const hasFigures = typeof textProps.children !== 'string' || /\d/.test(textProps.children);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], hasFigures && styles.figures, { color: colors[color] }, style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
