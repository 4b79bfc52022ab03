import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING, useColors } from './theme';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="textSecondary">{message ?? t('common.loading')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    gap: SPACING.md,
  },
});
