import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { KeyboardSafeScrollView, type KeyboardSafeScrollViewProps } from './KeyboardSafeScrollView';
import { MAX_CONTENT_WIDTH, SPACING } from './theme';

/** A screen's padded, scrolling, keyboard-safe content. */
export function FormScreen(props: KeyboardSafeScrollViewProps): ReactElement {
  return <KeyboardSafeScrollView contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.lg,
    gap: SPACING.lg,
  },
});
