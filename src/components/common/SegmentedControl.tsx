import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChoice } from '../../hooks/useChoice';
import { useStableCallback } from '../../hooks/useStableCallback';
import { AppText } from './AppText';
import type { ChoiceFieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

interface SegmentProps {
  label: string;
  index: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

const Segment = memo(function Segment({
  label,
  index,
  isSelected,
  onSelect,
}: SegmentProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(index)}
      style={[
        styles.segment,
        isSelected && { backgroundColor: colors.primarySoft, borderColor: colors.primary },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'primary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

/** For two to four short options; use `PickerField` for more. */
export function SegmentedControl<T>({
  value,
  options,
  onChange,
  ...frameProps
}: ChoiceFieldProps<T> & { isLabelHidden?: boolean }): ReactElement {
  const colors = useColors();
  const { error, selectValue } = useChoice(value, onChange);
  const selectIndex = useStableCallback((index: number) => selectValue(options[index].value));
  return (
    <FieldFrame {...frameProps} error={error}>
      <View
        role="radiogroup"
        aria-label={frameProps.label}
        style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      >
        {options.map((option, index) => (
          <Segment
            key={String(option.value)}
            label={option.label}
            index={index}
            isSelected={option.value === value}
            onSelect={selectIndex}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.sm },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  label: { textAlign: 'center' },
});
