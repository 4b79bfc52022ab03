import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChoice, type Choice } from '../../hooks/useChoice';
import { AppText } from './AppText';
import type { ChoiceFieldProps, FieldLabelProps } from './field';
import { FieldFrame } from './FieldFrame';
import { RADIUS, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

const Segments = memo(function Segments({
  optionLabels,
  selectedIndex,
  selectIndex,
  ...frameProps
}: Choice & FieldLabelProps): ReactElement {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.primarySoft, borderColor: colors.primary };
  return (
    <FieldFrame {...frameProps}>
      <View
        role="radiogroup"
        aria-label={frameProps.label}
        style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      >
        {optionLabels.map((label, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => selectIndex(index)}
            style={[styles.segment, index === selectedIndex && selectedStyle]}
          >
            <AppText
              variant="bodyStrong"
              color={index === selectedIndex ? 'primary' : 'textSecondary'}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
});

/** For two to four short options; use `PickerField` for more. */
export function SegmentedControl<T>({
  value,
  options,
  onChange,
  ...labelProps
}: ChoiceFieldProps<T>): ReactElement {
  return <Segments {...labelProps} {...useChoice(value, options, onChange)} />;
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.sm },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',

    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  label: { textAlign: 'center' },
});
