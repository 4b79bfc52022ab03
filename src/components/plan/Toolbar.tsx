import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../common/theme';
import { Touchable } from '../common/Touchable';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Makes the button a toggle. */
  isChecked?: boolean;
  /** Marks a Premium action; pass `isLocked` from `usePremiumGate`. */
  isLocked?: boolean;
}

export function ToolButton({
  icon,
  label,
  onPress,
  isDisabled,
  isChecked,
  isLocked,
}: ToolButtonProps): ReactElement {
  const { t } = useTranslation();
  const { primarySoft } = useColors();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={isLocked ? t('common.lockedAction', { label }) : label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.toolButton, isChecked && { backgroundColor: primarySoft }]}
    >
      <View style={styles.icons}>
        <Icon name={icon} color="primary" size={22} />
        {isLocked && <Icon name="lock" color="accent" size={12} />}
      </View>
      <AppText variant="caption" style={styles.toolLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const { surface, border } = useColors();
  return (
    <View style={[styles.toolbar, { backgroundColor: surface, borderColor: border }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
  },
  toolButton: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  icons: { flexDirection: 'row', alignItems: 'flex-end' },
  toolLabel: { textAlign: 'center' },
});
