import type { ReactElement } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePendingEntry } from '../../hooks/usePendingEntry';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every tappable control. A press first commits any text that is being typed. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const pendingEntry = usePendingEntry();

  function handlePress(): void {
    const isAccepted = pendingEntry.commit();
    Keyboard.dismiss();
    // Refused text stops one press, so that its error is seen before the user moves on.
    if (isAccepted) onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
