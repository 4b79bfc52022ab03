import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING, useColors } from './theme';

interface TableRowProps {
  columnTitles: readonly string[];
  /** Omit for the header row. */
  cells?: readonly string[];
}

/** A short name, then right-aligned figures. A screen reader hears each with its column's title. */
export function TableRow({ columnTitles, cells }: TableRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-hidden={!cells}
      aria-label={cells?.map((cell, index) => `${columnTitles[index]}: ${cell}`).join(', ')}
      style={[styles.row, { borderColor: useColors().border }, cells && styles.bodyRow]}
    >
      {(cells ?? columnTitles).map((text, index) => (
        <AppText
          key={index}
          variant={cells ? 'label' : 'caption'}
          color={cells ? 'text' : 'textSecondary'}
          style={index === 0 ? styles.name : styles.figure}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  bodyRow: { borderTopWidth: 1 },
  name: { flex: 1 },
  figure: { flex: 2, textAlign: 'right' },
});
