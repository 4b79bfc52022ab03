import { Picker } from '@react-native-picker/picker';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useChoice, type Choice } from '../../hooks/useChoice';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ChoiceFieldProps, FieldLabelProps } from './field';
import { FieldFrame, INPUT_BOX_STYLE } from './FieldFrame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { FONTS, SPACING, TEXT_STYLES, useColors } from './theme';
import { Touchable } from './Touchable';

const PlatformPicker = memo(function PlatformPicker({
  optionLabels,
  selectedIndex,
  selectIndex,
  ...frameProps
}: Choice & FieldLabelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label } = frameProps;
  const boxStyle = [INPUT_BOX_STYLE, styles.box, { borderColor: colors.outline }];
  const isWheel = Platform.OS === 'ios';

  // Native pickers return values as strings, so items are identified by index.
  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      {...Platform.select({ android: { numberOfLines: 2 } })}
      selectedValue={String(selectedIndex)}
      onValueChange={(_itemValue, index) => selectIndex(index)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={{ color: colors.text }}
      style={!isWheel && [styles.dropDown, { color: colors.text, backgroundColor: colors.surface }]}
    >
      {optionLabels.map((optionLabel, index) => (
        <Picker.Item key={index} label={optionLabel} value={String(index)} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frameProps}>
      {isWheel ? (
        <Touchable
          aria-label={label}
          aria-valuetext={optionLabels[selectedIndex]}
          onPress={() => setIsWheelOpen(true)}
          style={boxStyle}
        >
          <AppText style={styles.selectedLabel}>{optionLabels[selectedIndex]}</AppText>
          <Icon name="unfold-more-horizontal" color="textSecondary" size={20} />
        </Touchable>
      ) : (
        <View style={boxStyle}>{picker}</View>
      )}
      {isWheelOpen && (
        <Sheet title={label} isDraggable={false} onClose={() => setIsWheelOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />
        </Sheet>
      )}
    </FieldFrame>
  );
});

/** The platform's picker: a drop-down list, or on iOS a wheel in a sheet. */
export function PickerField<T>({
  value,
  options,
  onChange,
  ...labelProps
}: ChoiceFieldProps<T>): ReactElement {
  return <PlatformPicker {...labelProps} {...useChoice(value, options, onChange)} />;
}

const VALUE_STYLE = { flex: 1, fontFamily: FONTS.medium, fontSize: TEXT_STYLES.heading.fontSize };

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACING.sm },
  dropDown: { ...VALUE_STYLE, minWidth: 0, alignSelf: 'stretch', borderWidth: 0 },
  selectedLabel: { ...VALUE_STYLE, padding: SPACING.xs },
});
