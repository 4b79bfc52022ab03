import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ROW_STYLE } from './RowLabel';
import { RADIUS, SPACING, useColors, type ColorToken } from './theme';
import { Touchable } from './Touchable';

export const TONES = {
  info: { icon: 'information', color: 'primary', softColor: 'primarySoft' },
  pass: { icon: 'check-circle', color: 'pass', softColor: 'passSoft' },
  warn: { icon: 'alert', color: 'warn', softColor: 'warnSoft' },
  fail: { icon: 'alert-octagon', color: 'fail', softColor: 'failSoft' },
} satisfies Record<string, { icon: IconName; color: ColorToken; softColor: ColorToken }>;

export type BannerTone = keyof typeof TONES;

interface BannerProps {
  tone: BannerTone;
  message: string;
  /** A `bar` is solid and spans the screen; an `inline` banner sits among other content. */
  variant?: 'inline' | 'bar';
  actionLabel?: string;
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

export function Banner({
  tone,
  message,
  variant = 'inline',
  actionLabel,
  onPress,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { icon, color, softColor } = TONES[tone];
  const isBar = variant === 'bar';
  const foreground = isBar ? 'onPrimary' : color;
  const content = (
    <View
      role="alert"
      aria-live="polite"
      accessible={!onPress}
      style={[ROW_STYLE, styles[variant], { backgroundColor: colors[isBar ? color : softColor] }]}
    >
      <Icon name={icon} color={foreground} size={20} />
      <AppText variant="label" color={isBar ? 'onPrimary' : 'text'} style={styles.message}>
        {message}
      </AppText>
      {actionLabel !== undefined && (
        <AppText variant="bodyStrong" color={foreground}>
          {actionLabel}
        </AppText>
      )}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={message} accessibilityHint={actionLabel} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  inline: { padding: SPACING.md, borderRadius: RADIUS.sm },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  message: { flex: 1 },
});
