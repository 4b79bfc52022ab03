import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RADIUS, SPACING, useColors } from './theme';

export function PremiumBadge(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentSoft }]}>
      <Icon name="lock" color="accent" size={12} />
      <AppText variant="caption" color="accent">
        {t('common.premium')}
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
});
