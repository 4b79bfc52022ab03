import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { keepLengthsTogether } from './keepLengthsTogether';
import { MAX_FONT_SCALE, TEXT_STYLES, useColors, type ColorToken } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorToken;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  // Inter's tabular set also widens the hyphen, which looks wrong between words.
  const hasFigures = typeof children !== 'string' || /\d/.test(children);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        hasFigures && styles.figures,
        textProps.adjustsFontSizeToFit && styles.fitted,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? keepLengthsTogether(children) : children}
    </Text>
  );
});

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  // With a line height, iOS can shrink text that fits: https://github.com/react/react-native/issues/52642
  fitted: { lineHeight: undefined },
});
