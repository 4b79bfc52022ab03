import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

const DRAWING_PANE_RATIO = 1.5;

interface SplitViewProps {
  /** Stays in view while the form scrolls. Pass it only in a wide window. */
  pane: ReactElement | false | undefined;
  /** The pane's width as a multiple of the form's. */
  paneRatio?: number;
  children: ReactNode;
}

/** A form, with its drawing or result beside it. */
export function SplitView({
  pane,
  paneRatio = DRAWING_PANE_RATIO,
  children,
}: SplitViewProps): ReactElement {
  return (
    <View style={styles.row}>
      {pane && <View style={[styles.pane, { flex: paneRatio }]}>{pane}</View>}
      <View style={styles.form}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pane: { padding: SPACING.lg, paddingRight: 0 },
  form: { flex: 1 },
});
