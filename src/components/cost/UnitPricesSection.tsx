import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { SPACING } from '../common/theme';

export function UnitPricesSection({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {t('cost.unitPrices')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('cost.unitPricesNote')}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
