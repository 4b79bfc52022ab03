import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from './AppText';
import { SPACING, useColors } from './theme';

interface TableRowProps {
  columnTitles: readonly string[];
  /** Relative widths. */
  columnWeights: readonly number[];
  /** Omit for the header row. */
  cells?: readonly string[];
}

function arePropsEqual(first: TableRowProps, second: TableRowProps): boolean {
  return (['columnTitles', 'columnWeights', 'cells'] as const).every((key) =>
    shallow(first[key], second[key]),
  );
}

/** A short name, then right-aligned figures. A screen reader hears each with its column's title. */
export const TableRow = memo(function TableRow({
  columnTitles,
  columnWeights,
  cells,
}: TableRowProps): ReactElement {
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
          style={[{ flex: columnWeights[index] }, index > 0 && styles.figure]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  bodyRow: { borderTopWidth: 1 },
  figure: { textAlign: 'right' },
});
