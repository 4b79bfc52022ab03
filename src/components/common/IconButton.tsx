import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { SPACING, TOUCH_TARGET_SIZE, type ColorToken } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
  /** Marks a Premium action; pass `isLocked` from `usePremiumGate`. */
  isLocked?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  isLocked,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={isLocked ? t('common.lockedAction', { label }) : label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock" color="accent" size={14} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lock: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
