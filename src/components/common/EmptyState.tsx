import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SPACING } from './theme';

export const CENTERED_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  padding: SPACING.xl,
  gap: SPACING.md,
};

interface EmptyStateProps {
  icon?: IconName;
  /** A drawing to show instead of an icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={CENTERED_CONTENT_STYLE}>
      {icon && <Icon name={icon} color="textSecondary" size={48} />}
      {illustration}
      <AppText variant="title" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320, gap: SPACING.sm, marginTop: SPACING.sm },
});
