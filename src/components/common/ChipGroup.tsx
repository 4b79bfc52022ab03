import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { TONES } from './Banner';
import type { FieldOption } from './field';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

interface ChipOption<T> extends FieldOption<T> {
  /** Shown in place of the label. */
  icon?: IconName;
  /** Marks a level or a stair that fails a check. */
  isFailing?: boolean;
}

interface ChipGroupProps<T> {
  label: string;
  value: T;
  options: readonly ChipOption<T>[];
  onChange: (value: T) => void;
}

/** Chooses which of several things a screen shows. Unlike `SegmentedControl`, it wraps. */
export function ChipGroup<T>({ label, value, options, onChange }: ChipGroupProps<T>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={
              option.isFailing ? t('common.failingOption', { label: option.label }) : option.label
            }
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}
          >
            {option.isFailing && (
              <Icon name={TONES.fail.icon} color={isSelected ? color : 'fail'} size={18} />
            )}
            {option.icon ? (
              <Icon name={option.icon} color={color} />
            ) : (
              <AppText variant="bodyStrong" color={color}>
                {option.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
});
