import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { SPACING, TOUCH_TARGET_SIZE, type ColorToken } from './theme';

/** The container of a `RowLabel` and the icons or controls beside it. */
export const ROW_STYLE: ViewStyle = {
  minHeight: TOUCH_TARGET_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
};

interface RowLabelProps {
  label: string;
  hint?: string;
  color?: ColorToken;
}

export function RowLabel({ label, hint, color }: RowLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText color={color}>{label}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
