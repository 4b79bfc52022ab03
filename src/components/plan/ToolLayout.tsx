import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../common/theme';
import { Touchable } from '../common/Touchable';

/** Room for two lines, so that the canvas stays still as the message changes. */
const STATUS_HEIGHT = 52;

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

interface ToolLayoutProps {
  /** What to do next. */
  instruction: string;
  /** Replaces the instruction. */
  error: string | null;
  /** Shown at the end of the status line. */
  statusAction?: ReactNode;
  toolbar: ReactNode;
  children: ReactNode;
}

/** A drawing tool's screen: a status line, a canvas that takes all the free height, and a toolbar. */
export function ToolLayout({
  instruction,
  error,
  statusAction,
  toolbar,
  children,
}: ToolLayoutProps): ReactElement {
  const { failSoft, primarySoft } = useColors();
  return (
    <View style={styles.fill}>
      <View style={[styles.status, { backgroundColor: error ? failSoft : primarySoft }]}>
        <Icon
          name={error ? 'alert-octagon' : 'gesture-tap'}
          color={error ? 'fail' : 'primary'}
          size={20}
        />
        <AppText
          variant="label"
          role={error ? 'alert' : undefined}
          aria-live="polite"
          style={styles.message}
        >
          {error ?? instruction}
        </AppText>
        {statusAction}
      </View>
      {children}
      <Toolbar>{toolbar}</Toolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: { flex: 1, paddingHorizontal: SPACING.sm },
  status: {
    minHeight: STATUS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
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
