import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { ROW_STYLE, RowLabel } from './RowLabel';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function RadioRow({
  label,
  hint,
  isSelected,
  onPress,
  children,
}: RadioRowProps): ReactElement {
  const colors = useColors();
  const borderColor = isSelected ? colors.primary : colors.border;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[ROW_STYLE, styles.row, { borderColor, backgroundColor: colors.surface }]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'outline'}
      />
      <RowLabel label={label} hint={hint} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, borderWidth: 2, borderRadius: RADIUS.md },
});
