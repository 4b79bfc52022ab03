import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import type { FieldLabelProps } from './field';
import { FONTS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from './theme';

/** The bordered box of a text input or a picker. */
export const INPUT_BOX_STYLE: ViewStyle = {
  minHeight: TOUCH_TARGET_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  borderWidth: 1,
  borderRadius: RADIUS.sm,
};

interface FieldFrameProps extends FieldLabelProps {
  /** How the typed text is being read; replaces the hint. */
  preview?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  preview,
  error,
  children,
}: FieldFrameProps): ReactElement {
  const message = error ?? preview ?? hint;
  const validColor = preview ? 'primary' : 'textSecondary';

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {message !== undefined && (
        <AppText
          variant="caption"
          color={error ? 'fail' : validColor}
          role={error ? 'alert' : undefined}
          style={!error && preview !== undefined && styles.preview}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  preview: { fontFamily: FONTS.bold, fontSize: 14 },
});
