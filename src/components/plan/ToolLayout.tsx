import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SPACING, useColors } from '../common/theme';
import { Toolbar } from './Toolbar';

/** Room for the longest message, so that the canvas stays still as the message changes. */
const STATUS_HEIGHTS = { normalText: 52, largeText: 80 };

interface ToolLayoutProps {
  /** What to do next. */
  instruction: string;
  /** Replaces the instruction. */
  error: string | null;
  /** Shown at the end of the status line. */
  statusAction?: ReactNode;
  toolbar: ReactNode;
  children: ReactNode;
}

/** A drawing tool's screen: a status line, a canvas that takes all the free height, and a toolbar. */
export function ToolLayout({
  instruction,
  error,
  statusAction,
  toolbar,
  children,
}: ToolLayoutProps): ReactElement {
  const { failSoft, primarySoft } = useColors();
  const minHeight =
    STATUS_HEIGHTS[useWindowDimensions().fontScale > 1 ? 'largeText' : 'normalText'];
  return (
    <View style={styles.fill}>
      <View style={[styles.status, { minHeight, backgroundColor: error ? failSoft : primarySoft }]}>
        <Icon
          name={error ? 'alert-octagon' : 'gesture-tap'}
          color={error ? 'fail' : 'primary'}
          size={20}
        />
        <AppText
          variant="label"
          role={error ? 'alert' : undefined}
          aria-live="polite"
          style={styles.message}
        >
          {error ?? instruction}
        </AppText>
        {statusAction}
      </View>
      {children}
      <Toolbar>{toolbar}</Toolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: { flex: 1, paddingHorizontal: SPACING.sm },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
