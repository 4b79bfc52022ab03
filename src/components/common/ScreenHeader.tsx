import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { NotSavedBanner } from './NotSavedBanner';
import { SPACING, useColors } from './theme';

interface ScreenHeaderProps {
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function ScreenHeader({ leading, actions, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  return (
    <>
      <View
        style={[
          styles.header,
          { paddingTop, backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {leading ?? (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <View style={styles.title}>{children}</View>
        {actions}
      </View>
      <NotSavedBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, borderBottomWidth: 1 },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
