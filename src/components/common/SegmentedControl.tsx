import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChoice } from '../../hooks/useChoice';
import { AppText } from './AppText';
import type { ChoiceFieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

/** For two to four short options; use `PickerField` for more. */
export function SegmentedControl<T>({
  value,
  options,
  onChange,
  ...frameProps
}: ChoiceFieldProps<T> & { isLabelHidden?: boolean }): ReactElement {
  const colors = useColors();
  const { error, selectValue } = useChoice(value, onChange);
  return (
    <FieldFrame {...frameProps} error={error}>
      <View
        role="radiogroup"
        aria-label={frameProps.label}
        style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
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
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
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
