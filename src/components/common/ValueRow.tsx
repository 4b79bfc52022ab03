import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from './theme';

interface ValueRowProps {
  label: string;
  value: string;
  isStrong?: boolean;
}

export function ValueRow({ label, value, isStrong }: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={isStrong ? 'heading' : 'body'}
        color={isStrong ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isStrong ? 'heading' : 'bodyStrong'}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  label: { flex: 1 },
});
