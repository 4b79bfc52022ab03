import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../common/theme';
import { Touchable } from '../common/Touchable';

interface BarOption {
  label: string;
  icon: IconName;
  isChecked: boolean;
  onPress: () => void;
}

interface OptionBarProps {
  label: string;
  optionRole: 'switch' | 'radio';
  options: readonly BarOption[];
}

export function OptionBar({ label, optionRole, options }: OptionBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      role={optionRole === 'radio' ? 'radiogroup' : 'toolbar'}
      aria-label={label}
      style={[
        styles.bar,
        optionRole === 'switch' && styles.switches,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {options.map((option) => {
        const color = option.isChecked ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role={optionRole}
            aria-label={option.label}
            aria-checked={option.isChecked}
            onPress={option.onPress}
            style={[styles.option, option.isChecked && { backgroundColor: colors.primarySoft }]}
          >
            <Icon name={option.icon} color={color} size={20} />
            <AppText variant="caption" color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',

    padding: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    // Its borders overlap those of the header and the tab bar.
    marginVertical: -StyleSheet.hairlineWidth,
    zIndex: 1,
  },
  switches: { gap: SPACING.xs },
  option: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
