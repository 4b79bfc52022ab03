import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PremiumBadge } from './PremiumBadge';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors, type ColorToken } from './theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySoft', foreground: 'primary' },
  danger: { background: 'fail', foreground: 'onPrimary' },
  text: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

interface ButtonProps {
  label: string;
  /** Read by screen readers where several buttons have the same label. */
  accessibleLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Marks a Premium action; pass `isLocked` from `usePremiumGate`. */
  isLocked?: boolean;
}

export function Button({
  label,
  accessibleLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isLocked = false,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={isLocked ? t('common.lockedAction', { label: accessibleLabel }) : accessibleLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={20} />}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
      {isLocked && <PremiumBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
