import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { RADIUS, SPACING, useColors } from './theme';

interface CardProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, style, children }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {title !== undefined && (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.md, borderWidth: 1 },
});
