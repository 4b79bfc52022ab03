import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { KEYBOARD_BAR_HEIGHT, SPACING } from './theme';

/** Room between the focused field and the keyboard, for the field's message and the key bar. */
const KEYBOARD_CLEARANCE = KEYBOARD_BAR_HEIGHT + 2 * SPACING.xxl;

export interface KeyboardSafeScrollViewProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused field above the keyboard. A list takes it as `renderScrollComponent`. */
export function KeyboardSafeScrollView(props: KeyboardSafeScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    />
  );
}
