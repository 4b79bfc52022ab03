import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from './AppText';
import { CENTERED_CONTENT_STYLE } from './EmptyState';
import { useColors } from './theme';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible aria-busy style={CENTERED_CONTENT_STYLE}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="textSecondary">{message ?? t('common.loading')}</AppText>
    </View>
  );
}
