import {
  memo,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { FieldLabelProps } from './field';
import { FieldFrame, INPUT_BOX_STYLE } from './FieldFrame';
import { KeyboardBar, type SymbolKey } from './KeyboardBar';
import { FONTS, MAX_FONT_SCALE, SPACING, TEXT_STYLES, useColors } from './theme';

interface TextEntryProps extends TextInputProps, FieldLabelProps {
  ref?: Ref<TextInput>;
  preview?: string;
  error?: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Selects the numeric keypad, with these keys and Done above it. */
  symbolKeys?: readonly SymbolKey[];
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
}

/** A labeled, controlled input. `TextField` and `NumberField` add parsing and committing. */
export const TextEntry = memo(function TextEntry({
  label,
  isLabelHidden,
  hint,
  preview,
  error,
  value,
  onChangeText,
  onBlur,
  symbolKeys,
  trailing,
  ...inputProps
}: TextEntryProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const selectionRef = useRef<{ start: number; end: number } | null>(null);

  // Android's back button hides the keyboard without the blur that commits the text.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => subscription.remove();
  }, [isFocused]);

  function insertCharacter(character: string): void {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    selectionRef.current = { start: start + 1, end: start + 1 };
    onChangeText(value.slice(0, start) + character + value.slice(end));
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.fail : validBorderColor;
  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      preview={preview}
      error={error}
    >
      <View
        style={[
          INPUT_BOX_STYLE,
          { borderColor, outlineColor: borderColor, backgroundColor: colors.surface },
          isFocused && styles.focusedBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          onSelectionChange={({ nativeEvent }) => {
            selectionRef.current = nativeEvent.selection;
          }}
          inputMode={symbolKeys ? 'decimal' : 'text'}
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {isFocused && symbolKeys && (
        <KeyboardBar symbolKeys={symbolKeys} onInsert={insertCharacter} />
      )}
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  focusedBox: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACING.md,
    fontFamily: FONTS.medium,
    fontSize: TEXT_STYLES.heading.fontSize,
    // The box draws the focus outline.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
