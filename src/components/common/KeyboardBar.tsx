import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import {
  KEYBOARD_BAR_HEIGHT,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET_SIZE,
  useColors,
} from './theme';

const KEY_CHARACTERS = { feet: "'", inches: '"', fraction: '/', space: ' ', minus: '-' };

export type SymbolKey = keyof typeof KEY_CHARACTERS;

interface KeyboardBarProps {
  symbolKeys: readonly SymbolKey[];
  onInsert: (character: string) => void;
}

/** The keys that a numeric keypad lacks, above that keypad. */
export function KeyboardBar({ symbolKeys, onInsert }: KeyboardBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // With a hardware keyboard there is no keypad to sit on, and the tabs must stay reachable.
  const closedOffset = -(TAB_BAR_HEIGHT + useSafeAreaInsets().bottom);
  return (
    <Portal>
      <KeyboardStickyView offset={{ closed: closedOffset }} style={styles.anchor}>
        <View role="toolbar" style={[styles.bar, { backgroundColor: colors.border }]}>
          <View style={styles.keys}>
            {symbolKeys.map((key) => (
              <Pressable
                key={key}
                role="button"
                aria-label={t(`fields.keys.${key}`)}
                onPress={() => onInsert(KEY_CHARACTERS[key])}
                style={({ pressed }) => [
                  styles.key,
                  { backgroundColor: pressed ? colors.primarySoft : colors.surface },
                ]}
              >
                <AppText variant="title" maxFontSizeMultiplier={1}>
                  {key === 'space' ? '␣' : KEY_CHARACTERS[key]}
                </AppText>
                <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
                  {t(`fields.keys.${key}`)}
                </AppText>
              </Pressable>
            ))}
          </View>
          <Button label={t('common.done')} onPress={Keyboard.dismiss} />
        </View>
      </KeyboardStickyView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: { height: KEYBOARD_BAR_HEIGHT, flexDirection: 'row', padding: SPACING.xs, gap: SPACING.xs },
  keys: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  key: {
    flex: 1,
    maxWidth: 2 * TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
