import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A centered dialog, shown while it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactElement {
  return (
    <Overlay onDismiss={onDismiss}>
      <View role="dialog" style={styles.dialog}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
          <Card title={title}>{children}</Card>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, maxHeight: '85%', alignSelf: 'center' },
});
