import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { FONTS, RADIUS, SPACING, useColors } from './theme';

interface BadgeProps {
  label: string;
  color: 'primary' | 'accent' | 'pass' | 'warn' | 'fail';
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${color}Soft`] }]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
  },
  label: { fontFamily: FONTS.medium },
});
