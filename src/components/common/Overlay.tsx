import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBackButton } from '../../hooks/useBackButton';
import { KEYBOARD_BAR_HEIGHT, useColors } from './theme';
import { Touchable } from './Touchable';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Where sheets, dialogs and the keyboard bar are drawn. They see the contexts above the host. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

interface OverlayProps {
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A modal layer over the screen, dismissed by its backdrop or Android's back button. It is not a
 * `Modal`, because iOS cannot present one of those while another is closing.
 *
 * `children` reach the host one render late, so a text input's state must live inside them.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const setOverlayCount = use(OverlayCountContext);

  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);

  useBackButton(onDismiss);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={KEYBOARD_BAR_HEIGHT}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <View style={styles.layer}>
          <Touchable aria-hidden onPress={onDismiss} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, justifyContent: 'center' },
});
